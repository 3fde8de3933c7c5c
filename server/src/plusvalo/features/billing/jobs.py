import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update

from plusvalo.context import AppContext
from plusvalo.features.billing.models import SubscriptionRecord
from plusvalo.features.billing.service import acknowledge_stored_purchase
from plusvalo.features.billing.subscriptions import RETRY_INTERVAL, store_purchase
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.receipts.protocol import InvalidReceiptError, Purchase

logger = logging.getLogger(__name__)

_POLL_BATCH_SIZE = 200
# Longer than the annual plan, so every receipt signed before the last update has expired.
_UNCLAIMED_RETENTION = timedelta(days=400)


def poll_subscriptions(context: AppContext) -> None:
    """Refresh the due subscriptions of a store that sends no notifications."""
    with context.session_factory() as session:
        due_rows = session.execute(
            select(SubscriptionRecord.subscription_hash, SubscriptionRecord.purchase)
            .where(SubscriptionRecord.next_poll_at <= context.clock.get_now())
            .where(SubscriptionRecord.user_id.is_not(None))
            .order_by(SubscriptionRecord.next_poll_at)
            .limit(_POLL_BATCH_SIZE)
        ).all()
    for subscription_hash, purchase in due_rows:
        if purchase is not None:
            _poll_subscription(context, subscription_hash, purchase)


def delete_unclaimed_subscriptions(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        session.execute(
            delete(SubscriptionRecord).where(
                SubscriptionRecord.user_id.is_(None),
                SubscriptionRecord.updated_at <= context.clock.get_now() - _UNCLAIMED_RETENTION,
            )
        )


def _poll_subscription(context: AppContext, subscription_hash: bytes, stored: Purchase) -> None:
    """A failed poll never downgrades a user: the plan lasts until its stored expiry."""
    now = context.clock.get_now()
    validator = context.providers.receipt_validator
    try:
        purchase = validator.validate_receipt(stored.store, stored.subscription_id, now)
    except InvalidReceiptError as error:
        logger.warning("A subscription is no longer polled: %s", error)
        _schedule_poll(context, subscription_hash, None)
    except ProviderError as error:
        logger.error("A subscription was not polled: %s", error)
        _schedule_poll(context, subscription_hash, now + RETRY_INTERVAL)
    else:
        with context.session_factory.begin() as session:
            store_purchase(session, purchase, now)
        acknowledge_stored_purchase(context, purchase)


def _schedule_poll(context: AppContext, subscription_hash: bytes, poll_at: datetime | None) -> None:
    with context.session_factory.begin() as session:
        session.execute(
            update(SubscriptionRecord)
            .filter_by(subscription_hash=subscription_hash)
            .values(next_poll_at=poll_at)
        )
