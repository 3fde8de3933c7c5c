from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

MADRID = ZoneInfo("Europe/Madrid")


class Clock:
    """The only source of the current time."""

    def get_now(self) -> datetime:
        return datetime.now(UTC)

    def get_today(self) -> date:
        return self.get_now().astimezone(MADRID).date()
