"""Fixed-window rate limits, shared by all API processes."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.encryption import compute_lookup_hash
from plusvalo.core.errors import TooManyRequestsError
from plusvalo.features.rate_limits.models import RateLimitRecord


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta = timedelta(hours=1)


def _compute_subject_hash(subject: str) -> bytes:
    return compute_lookup_hash("rate limit", subject)


def enforce_rate_limit(session: Session, limit: RateLimit, subject: str, now: datetime) -> None:
    """Count one request by `subject` and refuse it past `limit`. A rollback undoes the count."""
    is_expired = RateLimitRecord.expires_at <= now
    new_expiry = now + limit.window
    request_count, expires_at = session.execute(
        insert(RateLimitRecord)
        .values(
            name=limit.name,
            subject_hash=_compute_subject_hash(subject),
            request_count=1,
            expires_at=new_expiry,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitRecord.name, RateLimitRecord.subject_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitRecord.request_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=RateLimitRecord.expires_at),
            },
        )
        .returning(RateLimitRecord.request_count, RateLimitRecord.expires_at)
    ).one()
    if request_count > limit.max_request_count:
        raise TooManyRequestsError(
            "rate_limited",
            f"Rate limit {limit.name} allows {limit.max_request_count} requests per {limit.window}",
            retry_after_minutes=math.ceil((expires_at - now) / timedelta(minutes=1)),
        )


def decrement_request_count(session: Session, limit: RateLimit, subject: str) -> None:
    """Undo the count of a request by `subject` that the server failed to serve."""
    session.execute(
        update(RateLimitRecord)
        .filter_by(name=limit.name, subject_hash=_compute_subject_hash(subject))
        .values(request_count=RateLimitRecord.request_count - 1)
    )


def delete_rate_limits(session: Session, subject: str) -> None:
    session.execute(delete(RateLimitRecord).filter_by(subject_hash=_compute_subject_hash(subject)))


def delete_expired_rate_limits(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        now = context.clock.get_now()
        session.execute(delete(RateLimitRecord).where(RateLimitRecord.expires_at <= now))
