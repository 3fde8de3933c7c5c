"""The queue between stored alerts and the push service.

A job claims deliveries by postponing them, and holds no lock while it calls the service. After a
failure or a restart they become due again.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.domain.alerts.values import AlertKind
from plusvalo.features.alerts.models import AlertRecord
from plusvalo.features.auth.models import AuthSessionRecord
from plusvalo.features.push.messages import build_push_message
from plusvalo.features.push.models import PushDeliveryRecord, PushTokenRecord
from plusvalo.features.users.models import UserRecord
from plusvalo.providers.push import (
    MAX_MESSAGES_PER_REQUEST,
    MESSAGE_LIFETIME,
    PushMessage,
    PushResult,
)

RETRY_DELAY = timedelta(minutes=5)
RECEIPT_DELAY = timedelta(minutes=15)


def enqueue_pushes(session: Session, alerts: Sequence[AlertRecord], now: datetime) -> None:
    """Queue one message per device and kind, so that a market crash or an import sends few."""
    groups: defaultdict[UUID, dict[AlertKind, list[UUID]]] = defaultdict(dict)
    for alert in alerts:
        groups[alert.user_id].setdefault(alert.kind, []).append(alert.id)
    devices = session.execute(
        select(PushTokenRecord.user_id, PushTokenRecord.session_id)
        .join(AuthSessionRecord, AuthSessionRecord.id == PushTokenRecord.session_id)
        .where(PushTokenRecord.user_id.in_(list(groups)), AuthSessionRecord.expires_at > now)
        .with_for_update(read=True, key_share=True, of=PushTokenRecord)
    )
    session.add_all(
        PushDeliveryRecord(
            alert_id=alert_ids[0],
            session_id=session_id,
            is_grouped=len(alert_ids) > 1,
            due_at=now,
            expires_at=now + MESSAGE_LIFETIME,
        )
        for user_id, session_id in devices
        for alert_ids in groups[user_id].values()
    )


def send_pushes(context: AppContext) -> None:
    sender = context.providers.push_sender
    if sender is None:
        return
    is_unsent = PushDeliveryRecord.ticket_id.is_(None)
    while deliveries := _claim_deliveries(context, is_unsent, RETRY_DELAY):
        messages = _prepare_messages(context, [delivery.id for delivery in deliveries])
        tickets = sender.send_messages(list(messages.values()))
        _store_results(context, dict(zip(messages, tickets, strict=True)))


def check_push_receipts(context: AppContext) -> None:
    sender = context.providers.push_sender
    if sender is None:
        return
    is_sent = PushDeliveryRecord.ticket_id.is_not(None)
    while deliveries := _claim_deliveries(context, is_sent, RECEIPT_DELAY):
        ticket_ids = {item.id: item.ticket_id for item in deliveries if item.ticket_id}
        receipts = sender.fetch_receipts(list(ticket_ids.values()))
        results = {
            delivery_id: receipts[ticket_id]
            for delivery_id, ticket_id in ticket_ids.items()
            if ticket_id in receipts
        }
        _store_results(context, results)


def _claim_deliveries(
    context: AppContext, condition: ColumnElement[bool], delay: timedelta
) -> Sequence[PushDeliveryRecord]:
    """Delete the expired deliveries, then postpone a batch of due ones by `delay` and return it."""
    now = context.clock.get_now()
    with context.session_factory.begin() as session:
        is_expired = PushDeliveryRecord.expires_at <= now
        session.execute(delete(PushDeliveryRecord).where(condition, is_expired))
        deliveries = session.scalars(
            select(PushDeliveryRecord)
            .where(condition, PushDeliveryRecord.due_at <= now)
            .order_by(PushDeliveryRecord.due_at)
            .limit(MAX_MESSAGES_PER_REQUEST)
            .with_for_update(skip_locked=True)
        ).all()
        for delivery in deliveries:
            delivery.due_at = now + delay
        return deliveries


def _prepare_messages(context: AppContext, delivery_ids: Sequence[UUID]) -> dict[UUID, PushMessage]:
    """Set `sent_at`, and return the message of each delivery that still exists."""
    is_selected = PushDeliveryRecord.id.in_(delivery_ids)
    now = context.clock.get_now()
    with context.session_factory.begin() as session:
        session.execute(update(PushDeliveryRecord).where(is_selected).values(sent_at=now))
        rows = session.execute(
            select(PushDeliveryRecord, AlertRecord, PushTokenRecord.token, UserRecord.language)
            .join(AlertRecord, AlertRecord.id == PushDeliveryRecord.alert_id)
            .join(PushTokenRecord, PushTokenRecord.session_id == PushDeliveryRecord.session_id)
            .join(UserRecord, UserRecord.id == AlertRecord.user_id)
            .where(is_selected)
            .order_by(AlertRecord.sequence)
        )
        return {
            delivery.id: build_push_message(token, language, alert, delivery.is_grouped)
            for delivery, alert, token, language in rows
        }


def _store_results(context: AppContext, results: Mapping[UUID, PushResult]) -> None:
    """Delete unregistered devices, and keep only the deliveries that await a receipt."""
    unregistered_ids = [key for key, result in results.items() if result.is_device_unregistered]
    finished_ids = [key for key, result in results.items() if result.ticket_id is None]
    tickets = [
        {"delivery_id": delivery_id, "ticket_id": result.ticket_id}
        for delivery_id, result in results.items()
        if result.ticket_id is not None
    ]
    with context.engine.begin() as connection:
        connection.execute(
            delete(PushTokenRecord).where(
                PushDeliveryRecord.id.in_(unregistered_ids),
                PushDeliveryRecord.session_id == PushTokenRecord.session_id,
                # A token that was registered again after the send is valid.
                PushDeliveryRecord.sent_at >= PushTokenRecord.registered_at,
            )
        )
        is_finished = PushDeliveryRecord.id.in_(finished_ids)
        connection.execute(delete(PushDeliveryRecord).where(is_finished))
        if tickets:
            connection.execute(
                update(PushDeliveryRecord)
                .where(PushDeliveryRecord.id == bindparam("delivery_id"))
                .values(due_at=context.clock.get_now() + RECEIPT_DELAY),
                tickets,
            )
