from datetime import datetime, timedelta

from plusvalo.core.clock import Clock


class FixedClock(Clock):
    """A clock that moves only when told to."""

    def __init__(self, now: datetime) -> None:
        self.now = now

    def get_now(self) -> datetime:
        return self.now

    def advance_time(self, duration: timedelta) -> None:
        self.now += duration
