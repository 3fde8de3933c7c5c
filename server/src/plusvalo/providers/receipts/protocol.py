from dataclasses import dataclass, replace
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class InvalidReceiptError(Exception):
    """The store did not issue the receipt for this app's plans. The message is safe to log."""


@dataclass(frozen=True, kw_only=True)
class Renewal:
    observed_at: datetime
    is_auto_renewing: bool
    grace_period_ends_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class Purchase:
    """A subscription as its store described it at `observed_at`.

    `expires_at` is None when the store grants no access, as after a refund. `account_id` is the
    user that the app named at purchase. `needs_polling` is True while the state can change
    without a notification.
    """

    store: Store
    subscription_id: str
    product_id: str
    purchased_at: datetime
    observed_at: datetime
    expires_at: datetime | None
    is_trial: bool
    account_id: UUID | None = None
    renewal: Renewal | None = None
    replaced_subscription_id: str | None = None
    needs_acknowledgement: bool = False
    needs_polling: bool = False

    def get_access_end(self) -> datetime | None:
        if self.expires_at and self.renewal and self.renewal.grace_period_ends_at:
            return max(self.expires_at, self.renewal.grace_period_ends_at)
        return self.expires_at

    def is_older_than(self, other: "Purchase") -> bool:
        return (self.purchased_at, self.observed_at) < (other.purchased_at, other.observed_at)


def merge_purchases(stored: Purchase, received: Purchase) -> Purchase:
    """Return the latest state of one subscription, whatever the order of arrival.

    A receipt signed before a refund stays valid, so it must never replace a later state.
    """
    renewals = [purchase.renewal for purchase in (received, stored) if purchase.renewal]
    return replace(
        stored if received.is_older_than(stored) else received,
        renewal=max(renewals, key=lambda renewal: renewal.observed_at, default=None),
    )


class ReceiptValidator(Protocol):
    """Methods raise InvalidReceiptError, or ProviderError if the store cannot be consulted."""

    def validate_receipt(self, store: Store, receipt: str, now: datetime) -> Purchase:
        """`receipt` is an App Store signed transaction or a Google Play purchase token."""

    def parse_app_store_notification(self, signed_payload: str) -> Purchase | None:
        """Return None for a notification that concerns no plan."""

    def acknowledge_purchase(self, purchase: Purchase, now: datetime) -> None:
        """Confirm delivery of a purchase that has `needs_acknowledgement`."""
