"""Stored summaries and the free quota.

A pending summary reserves one of the quota. It releases it by failing, or when its lease expires
because its process has stopped.
"""

from datetime import date, datetime, time, timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.clock import MADRID
from plusvalo.core.errors import ForbiddenError, UnauthorizedError
from plusvalo.core.events import EventTopic, publish_event
from plusvalo.features.auth.sessions import CurrentUser
from plusvalo.features.rate_limits.service import RateLimit, enforce_rate_limit
from plusvalo.features.summaries.models import SummaryRecord
from plusvalo.features.summaries.schemas import (
    SummaryResponse,
    SummarySegment,
    SummaryStateResponse,
    SummaryStatus,
)
from plusvalo.features.users.models import UserRecord

FREE_MONTHLY_LIMIT = 3
LEASE_DURATION = timedelta(seconds=45)
# Pro and failures are outside the quota, but each call costs the operator money.
_RATE_LIMIT = RateLimit("summaries", max_request_count=60)


def reserve_summary(
    session: Session, context: AppContext, user: CurrentUser, summary_id: UUID
) -> SummaryRecord | None:
    """Store a pending summary. Return None if a repeated request has already stored it."""
    now = context.clock.get_now()
    # The user's row lock makes concurrent requests count one after another.
    if session.get(UserRecord, user.id, with_for_update={"key_share": True}) is None:
        raise UnauthorizedError
    if session.get(SummaryRecord, summary_id) is not None:
        return None
    _fail_expired_summaries(session, user.id, now)
    if _count_remaining_summaries(session, user, now) == 0:
        raise ForbiddenError(
            "summary_quota_exceeded",
            f"The free plan allows {FREE_MONTHLY_LIMIT} summaries a month",
            limit=FREE_MONTHLY_LIMIT,
        )
    enforce_rate_limit(session, _RATE_LIMIT, str(user.id), now)
    record = SummaryRecord(
        id=summary_id,
        user_id=user.id,
        status=SummaryStatus.PENDING,
        language=user.language,
        is_free=not user.is_pro,
        created_at=now,
        lease_expires_at=now + LEASE_DURATION,
    )
    session.add(record)
    publish_event(session, EventTopic.SUMMARIES, user.id)
    return record


def renew_lease(context: AppContext, summary_id: UUID) -> None:
    with context.session_factory.begin() as session:
        session.execute(
            update(SummaryRecord)
            .filter_by(id=summary_id)
            .values(lease_expires_at=context.clock.get_now() + LEASE_DURATION)
        )


def finish_summary(
    session: Session, summary: SummaryRecord, paragraphs: list[list[SummarySegment]] | None
) -> None:
    """Store `paragraphs`, or a failure if None, unless the summary has lost its reservation."""
    stored_status = session.scalar(
        update(SummaryRecord)
        .filter_by(id=summary.id, status=SummaryStatus.PENDING)
        .values(
            status=SummaryStatus.COMPLETED if paragraphs else SummaryStatus.FAILED,
            paragraphs=paragraphs,
        )
        .returning(SummaryRecord.status)
    )
    if stored_status == SummaryStatus.COMPLETED:
        is_obsolete = SummaryRecord.created_at < _get_month_start(summary.created_at)
        session.execute(delete(SummaryRecord).filter_by(user_id=summary.user_id).where(is_obsolete))
    publish_event(session, EventTopic.SUMMARIES, summary.user_id)


def load_summary_state(
    session: Session, context: AppContext, user: CurrentUser
) -> SummaryStateResponse:
    now = context.clock.get_now()
    _fail_expired_summaries(session, user.id, now)
    status_query = select(SummaryRecord.status).filter_by(user_id=user.id)
    # The status is read first: a client stops polling once it is no longer pending.
    return SummaryStateResponse(
        status=session.scalar(status_query.order_by(SummaryRecord.sequence.desc()).limit(1)),
        summary=find_latest_summary(session, user.id),
        remaining_count=_count_remaining_summaries(session, user, now),
        monthly_limit=FREE_MONTHLY_LIMIT,
        renewal_date=_get_renewal_date(now),
        is_available=context.providers.summarizer is not None,
    )


def find_latest_summary(session: Session, user_id: UUID) -> SummaryResponse | None:
    record = session.scalar(
        select(SummaryRecord)
        .filter_by(user_id=user_id, status=SummaryStatus.COMPLETED)
        .order_by(SummaryRecord.sequence.desc())
        .limit(1)
    )
    return SummaryResponse.model_validate(record) if record else None


def _fail_expired_summaries(session: Session, user_id: UUID, now: datetime) -> None:
    session.execute(
        update(SummaryRecord)
        .filter_by(user_id=user_id, status=SummaryStatus.PENDING)
        .where(SummaryRecord.lease_expires_at <= now)
        .values(status=SummaryStatus.FAILED)
    )


def _count_remaining_summaries(session: Session, user: CurrentUser, now: datetime) -> int | None:
    if user.is_pro:
        return None
    used_count = session.scalars(
        select(func.count()).where(
            SummaryRecord.user_id == user.id,
            SummaryRecord.is_free,
            SummaryRecord.status != SummaryStatus.FAILED,
            SummaryRecord.created_at >= _get_month_start(now),
        )
    ).one()
    return max(FREE_MONTHLY_LIMIT - used_count, 0)


def _get_month_start(now: datetime) -> datetime:
    return datetime.combine(now.astimezone(MADRID).date().replace(day=1), time.min, MADRID)


def _get_renewal_date(now: datetime) -> date:
    return _get_month_start(now).date() + relativedelta(months=1)
