"""Accepts the receipts of the app's fake store: `fake-store:<plan id>:<epoch milliseconds>`."""

import re
from datetime import UTC, datetime, timedelta

from plusvalo.providers.receipts.protocol import InvalidReceiptError, Purchase, Renewal, Store

_RECEIPT_PATTERN = re.compile(r"fake-store:(monthly|annual):([0-9]{13})")
_TRIAL_DURATION = timedelta(days=7)
_PLAN_DURATIONS = {"monthly": timedelta(days=30), "annual": timedelta(days=365)}


class FakeReceiptValidator:
    """A receipt gives a trial for seven days. Restored after that, it gives one paid period."""

    def validate_receipt(self, store: Store, receipt: str, now: datetime) -> Purchase:
        match = _RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError(f"receipt does not match {_RECEIPT_PATTERN.pattern}")
        plan_id, epoch_milliseconds = match.groups()
        purchased_at = datetime.fromtimestamp(int(epoch_milliseconds) / 1000, UTC)
        trial_ends_at = purchased_at + _TRIAL_DURATION
        is_trial = now < trial_ends_at
        return Purchase(
            store=store,
            subscription_id=receipt,
            product_id=plan_id,
            purchased_at=purchased_at,
            observed_at=now,
            expires_at=trial_ends_at if is_trial else trial_ends_at + _PLAN_DURATIONS[plan_id],
            is_trial=is_trial,
            renewal=Renewal(observed_at=now, is_auto_renewing=is_trial),
        )

    def parse_app_store_notification(self, signed_payload: str) -> Purchase | None:
        raise InvalidReceiptError("The fake store sends no notifications")

    def acknowledge_purchase(self, purchase: Purchase, now: datetime) -> None:
        raise InvalidReceiptError("The fake store expects no acknowledgement")
