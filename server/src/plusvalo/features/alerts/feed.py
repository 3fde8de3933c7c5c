"""The in-app list of alerts."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.encryption import compute_lookup_hash
from plusvalo.core.errors import NotFoundError
from plusvalo.core.events import EventTopic, publish_event
from plusvalo.core.pagination import Page, PageRequest
from plusvalo.domain.alerts.values import Alert
from plusvalo.features.alerts.models import AlertRecord, AlertStateRecord
from plusvalo.features.alerts.schemas import AlertResponse, AlertStatusResponse
from plusvalo.features.ledger.models import AssetRecord, PortfolioRecord
from plusvalo.features.ledger.writer import LedgerWriter

# Longer than a one-year window can be announced, because the stored alert prevents a repeat.
_RETENTION = timedelta(days=450)


def load_alert_page(session: Session, user_id: UUID, page: PageRequest) -> Page[AlertResponse]:
    """Return the user's alerts, newest first."""
    rows = session.execute(
        select(AlertRecord, AssetRecord.asset, PortfolioRecord.portfolio)
        .outerjoin(AssetRecord, AssetRecord.id == AlertRecord.asset_id)
        .outerjoin(PortfolioRecord, PortfolioRecord.id == AlertRecord.portfolio_id)
        .where(AlertRecord.user_id == user_id)
        .order_by(AlertRecord.sequence.desc())
        .offset(page.offset)
        .limit(page.limit + 1)
    ).all()
    items = [
        AlertResponse(
            id=record.id,
            kind=record.kind,
            asset_id=record.asset_id,
            portfolio_id=record.portfolio_id,
            subject_name=subject.name if (subject := asset or portfolio) else None,
            is_read=record.is_read,
            created_at=record.created_at,
            **asdict(record.figures),
        )
        for record, asset, portfolio in rows[: page.limit]
    ]
    return Page(items=items, next_cursor=page.get_next_cursor(page.offset + len(rows)))


def load_alert_status(session: Session, user_id: UUID) -> AlertStatusResponse:
    unread_count = session.scalars(
        select(func.count()).where(AlertRecord.user_id == user_id, ~AlertRecord.is_read)
    ).one()
    state = session.get(AlertStateRecord, user_id)
    return AlertStatusResponse(
        unread_count=unread_count,
        is_anomaly_feed_active=state is None or state.is_anomaly_feed_active,
    )


def mark_alerts_read(session: Session, user_id: UUID, alert_id: UUID | None) -> None:
    """Mark the alert `alert_id` as read, or all of the user's alerts when it is None."""
    statement = update(AlertRecord).filter_by(user_id=user_id).values(is_read=True)
    if alert_id is None:
        session.execute(statement.filter_by(is_read=False))
    elif not session.scalar(statement.filter_by(id=alert_id).returning(AlertRecord.id)):
        raise NotFoundError("Alert", alert_id)
    publish_event(session, EventTopic.ALERTS, user_id)


def set_anomaly_feed_active(writer: LedgerWriter, is_active: bool) -> None:
    writer.session.merge(AlertStateRecord(user_id=writer.user_id, is_anomaly_feed_active=is_active))


def store_alerts(
    session: Session, alerts_by_user: Mapping[UUID, Sequence[Alert]], now: datetime
) -> list[AlertRecord]:
    """Insert the alerts that are not stored yet, and return them."""
    rows = [
        {
            "id": uuid4(),
            "user_id": user_id,
            "kind": alert.kind,
            "deduplication_hash": compute_lookup_hash(
                str(user_id), alert.kind, alert.deduplication_key
            ),
            "asset_id": alert.asset_id,
            "portfolio_id": alert.portfolio_id,
            "figures": alert.figures,
            "created_at": now,
        }
        for user_id, alerts in alerts_by_user.items()
        for alert in alerts
    ]
    if not rows:
        return []
    statement = insert(AlertRecord).on_conflict_do_nothing().returning(AlertRecord)
    records = list(session.scalars(statement, rows, execution_options={"render_nulls": True}))
    for user_id in {record.user_id for record in records}:
        publish_event(session, EventTopic.ALERTS, user_id)
    return records


def delete_old_alerts(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        cutoff = context.clock.get_now() - _RETENTION
        session.execute(delete(AlertRecord).where(AlertRecord.created_at < cutoff))
