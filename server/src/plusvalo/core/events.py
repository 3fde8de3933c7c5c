"""Change notifications between processes, through PostgreSQL's NOTIFY."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from plusvalo.core.schemas import ApiModel

EVENT_CHANNEL = "plusvalo_events"


class EventTopic(StrEnum):
    LEDGER = "ledger"
    IMPORTS = "imports"
    PRICES = "prices"
    ALERTS = "alerts"
    PLAN = "plan"
    SUMMARIES = "summaries"
    SESSION_ENDED = "session_ended"


class Event(ApiModel):
    """`user_id` None addresses every user. For SESSION_ENDED, `resource_id` None means all."""

    topic: EventTopic
    user_id: UUID | None
    resource_id: UUID | None


def publish_event(
    session: Session, topic: EventTopic, user_id: UUID | None, resource_id: UUID | None = None
) -> None:
    """Queue an event, which PostgreSQL delivers only if `session` commits."""
    event = Event(topic=topic, user_id=user_id, resource_id=resource_id)
    session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
