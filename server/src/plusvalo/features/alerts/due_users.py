"""Selects the users whose alerts can have changed since their last evaluation."""

from dataclasses import dataclass
from datetime import date, datetime
from itertools import starmap
from uuid import UUID

from sqlalchemy import BigInteger, case, cast, func, or_, select
from sqlalchemy.orm import Session

from plusvalo.features.alerts.models import AlertStateRecord
from plusvalo.features.ledger.models import AssetRecord
from plusvalo.features.market_data.models import QuoteSourceRecord
from plusvalo.features.users.models import Plan, UserRecord


@dataclass(frozen=True, slots=True)
class DueUser:
    """`price_revision` grows with any close of the user's assets, and is None without Pro.

    `are_notices_due` is False when only prices changed, which no loss-sale notice depends on.
    """

    id: UUID
    ledger_revision: int
    price_revision: int | None
    are_notices_due: bool
    is_anomaly_feed_active: bool
    evaluation_count: int

    @property
    def is_pro(self) -> bool:
        return self.price_revision is not None


def list_due_users(session: Session, now: datetime, today: date) -> list[DueUser]:
    """Return the due users in one query, those who changed their ledger first."""
    source_revisions = (
        select(AssetRecord.user_id, func.sum(QuoteSourceRecord.revision).label("total"))
        .join(QuoteSourceRecord, QuoteSourceRecord.id == AssetRecord.quote_source_id)
        .group_by(AssetRecord.user_id)
        .subquery()
    )
    is_pro = (UserRecord.plan != Plan.FREE) & (UserRecord.plan_expires_at > now)
    price_revision = case((is_pro, cast(func.coalesce(source_revisions.c.total, 0), BigInteger)))
    has_new_prices = price_revision.is_distinct_from(AlertStateRecord.price_revision)
    evaluated_revision = func.coalesce(AlertStateRecord.ledger_revision, 0)
    has_new_ledger = UserRecord.ledger_revision != evaluated_revision
    are_notices_due = or_(has_new_ledger, (AlertStateRecord.due_date <= today).is_(True))
    rows = session.execute(
        select(
            UserRecord.id,
            UserRecord.ledger_revision,
            price_revision,
            are_notices_due,
            func.coalesce(AlertStateRecord.is_anomaly_feed_active, True),
            func.coalesce(AlertStateRecord.evaluation_count, 0),
        )
        .select_from(UserRecord)
        .outerjoin(AlertStateRecord, AlertStateRecord.user_id == UserRecord.id)
        .outerjoin(source_revisions, source_revisions.c.user_id == UserRecord.id)
        .where(or_(are_notices_due, has_new_prices))
        .order_by(has_new_ledger.desc())
    )
    return list(starmap(DueUser, rows))
