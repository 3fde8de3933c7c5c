"""Consults the stores. No database connection is held during a call to a store."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from plusvalo.context import AppContext
from plusvalo.core.errors import ApiError, ServiceUnavailableError
from plusvalo.features.billing.subscriptions import store_purchase
from plusvalo.features.rate_limits.service import RateLimit, enforce_rate_limit
from plusvalo.features.users.models import UserRecord
from plusvalo.features.users.service import get_user
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.receipts.protocol import InvalidReceiptError, Purchase, Store

logger = logging.getLogger(__name__)

_RECEIPT_LIMIT = RateLimit("receipts", max_request_count=60)


def redeem_receipt(context: AppContext, user_id: UUID, store: Store, receipt: str) -> UserRecord:
    """Validate `receipt`, bind it to `user_id` and return the user with the resulting plan."""
    now = context.clock.get_now()
    with context.session_factory.begin() as session:
        enforce_rate_limit(session, _RECEIPT_LIMIT, str(user_id), now)
    with _convert_store_errors():
        purchase = context.providers.receipt_validator.validate_receipt(store, receipt, now)
    with context.session_factory.begin() as session:
        user = get_user(session, user_id)
        store_purchase(session, purchase, now, sender_id=user_id)
    acknowledge_stored_purchase(context, purchase)
    return user


def apply_app_store_notification(context: AppContext, signed_payload: str) -> None:
    with _convert_store_errors():
        purchase = context.providers.receipt_validator.parse_app_store_notification(signed_payload)
    if purchase is not None:
        with context.session_factory.begin() as session:
            store_purchase(session, purchase, context.clock.get_now())


def acknowledge_stored_purchase(context: AppContext, purchase: Purchase) -> None:
    """Acknowledge `purchase` if the store expects it. The polling job retries a failure."""
    if not purchase.needs_acknowledgement:
        return
    try:
        context.providers.receipt_validator.acknowledge_purchase(purchase, context.clock.get_now())
    except (ProviderError, InvalidReceiptError) as error:
        logger.warning("A purchase was not acknowledged: %s", error)


@contextmanager
def _convert_store_errors() -> Iterator[None]:
    try:
        yield
    except InvalidReceiptError as error:
        raise ApiError("invalid_receipt", str(error)) from error
    except ProviderError as error:
        logger.error("A receipt was not validated: %s", error)
        raise ServiceUnavailableError("store_unavailable", str(error)) from error
