"""Stores validated purchases and binds each subscription to one user."""

from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plusvalo.core.encryption import compute_lookup_hash
from plusvalo.core.errors import ConflictError
from plusvalo.features.billing.models import SubscriptionRecord
from plusvalo.features.billing.plans import update_plan
from plusvalo.features.users.models import UserRecord
from plusvalo.providers.receipts.protocol import Purchase, Store, merge_purchases

RETRY_INTERVAL = timedelta(minutes=5)
_ACTIVE_POLL_INTERVAL = timedelta(days=1)
_SUSPENDED_POLL_INTERVAL = timedelta(hours=1)


def store_purchase(
    session: Session, purchase: Purchase, now: datetime, sender_id: UUID | None = None
) -> None:
    """Merge `purchase` into its subscription and update the plans that depend on it.

    `sender_id` is the user who sent the receipt, and None when the store is the source.
    """
    record = _lock_subscription(session, purchase.store, purchase.subscription_id, now)
    previous_owner_ids = [record.user_id]
    if purchase.replaced_subscription_id:
        replaced = _lock_subscription(
            session, purchase.store, purchase.replaced_subscription_id, now
        )
        replaced.is_replaced, replaced.next_poll_at = True, None
        previous_owner_ids.append(replaced.user_id)

    candidate_ids = [_find_named_user_id(session, record, purchase), *previous_owner_ids, sender_id]
    record.user_id = next(filter(None, candidate_ids), None)
    if sender_id is not None and record.user_id != sender_id:
        raise ConflictError("purchase_already_linked", "The purchase belongs to another user")

    # The row can outlive its user, so only the foreign key may name them.
    merged = replace(merge_purchases(record.purchase or purchase, purchase), account_id=None)
    record.purchase = merged
    record.next_poll_at = None if record.is_replaced else _get_next_poll_time(merged, now)
    for user_id in sorted(filter(None, {record.user_id, *previous_owner_ids})):
        update_plan(session, user_id)


def release_revoked_subscriptions(session: Session, user_id: UUID) -> None:
    """Detach the user's revoked App Store subscriptions, so that they outlast account deletion.

    Otherwise a new account could redeem a transaction that was signed before its refund.
    """
    for record in session.scalars(select(SubscriptionRecord).filter_by(user_id=user_id)):
        purchase = record.purchase
        if purchase and purchase.store == Store.APP_STORE and purchase.expires_at is None:
            record.user_id = None


def _lock_subscription(
    session: Session, store: Store, subscription_id: str, now: datetime
) -> SubscriptionRecord:
    """Return the subscription's row, created if new and locked until the commit."""
    subscription_hash = compute_lookup_hash("subscription", store, subscription_id)
    return session.scalars(
        insert(SubscriptionRecord)
        .values(subscription_hash=subscription_hash, updated_at=now)
        .on_conflict_do_update(
            index_elements=[SubscriptionRecord.subscription_hash], set_={"updated_at": now}
        )
        .returning(SubscriptionRecord)
    ).one()


def _find_named_user_id(
    session: Session, record: SubscriptionRecord, purchase: Purchase
) -> UUID | None:
    """Return `purchase.account_id`, unless that user is deleted or `purchase` is outdated."""
    if purchase.account_id is None or (record.purchase and purchase.is_older_than(record.purchase)):
        return None
    return session.scalar(select(UserRecord.id).filter_by(id=purchase.account_id))


def _get_next_poll_time(purchase: Purchase, now: datetime) -> datetime | None:
    if not purchase.needs_polling:
        return None
    if purchase.expires_at is None:
        return now + _SUSPENDED_POLL_INTERVAL
    if purchase.needs_acknowledgement or purchase.expires_at <= now:
        return now + RETRY_INTERVAL
    return min(purchase.expires_at, now + _ACTIVE_POLL_INTERVAL)
