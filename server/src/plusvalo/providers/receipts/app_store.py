"""App Store signed transactions and Server Notifications V2."""

from dataclasses import replace
from typing import Annotated, Literal
from uuid import UUID

from cryptography import x509
from pydantic import AwareDatetime, BaseModel, BeforeValidator, Field, FilePath
from pydantic_settings import NoDecode

from plusvalo.core.settings import split_on_commas
from plusvalo.domain.values import JSON_CONFIG
from plusvalo.providers.receipts.apple_signatures import SignedPayload, verify_signed_payload
from plusvalo.providers.receipts.protocol import InvalidReceiptError, Purchase, Renewal, Store

_STATUS_GRACE_PERIOD = 4
_STATUS_REVOKED = 5


class AppStoreSettings(BaseModel):
    bundle_id: str
    apple_id: int
    root_certificate_path: FilePath
    product_ids: Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)]
    environments: Annotated[
        list[Literal["Production", "Sandbox"]], NoDecode, BeforeValidator(split_on_commas)
    ] = Field(default=["Production"])


class _Transaction(SignedPayload):
    bundle_id: str
    environment: str
    product_id: str
    type: str
    original_transaction_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None
    is_upgraded: bool = False
    offer_discount_type: str | None = None
    app_account_token: UUID | None = None


class _RenewalInfo(SignedPayload):
    original_transaction_id: str
    auto_renew_status: int
    grace_period_expires_date: AwareDatetime | None = None


class _NotificationData(BaseModel):
    model_config = JSON_CONFIG

    bundle_id: str
    environment: str
    app_apple_id: int | None = None
    status: int | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class _Notification(SignedPayload):
    data: _NotificationData | None = None


class AppStoreAdapter:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._root = x509.load_der_x509_certificate(settings.root_certificate_path.read_bytes())

    def verify_transaction(self, signed_transaction: str) -> Purchase:
        transaction = self._read_transaction(signed_transaction)
        if not self._is_plan(transaction):
            raise InvalidReceiptError(f"productId={transaction.product_id} is not a plan")
        return _build_purchase(transaction)

    def parse_notification(self, signed_payload: str) -> Purchase | None:
        data = verify_signed_payload(signed_payload, _Notification, self._root).data
        if data is None or data.signed_transaction_info is None:
            return None
        self._verify_app(data.bundle_id, data.environment)
        if data.environment == "Production" and data.app_apple_id != self._settings.apple_id:
            raise InvalidReceiptError(f"appAppleId={data.app_apple_id} is another app")
        transaction = self._read_transaction(data.signed_transaction_info)
        if not self._is_plan(transaction):
            return None
        purchase = _build_purchase(transaction)
        # In the statuses "expired" and "billing retry", `expires_at` has already passed.
        return replace(
            purchase,
            expires_at=None if data.status == _STATUS_REVOKED else purchase.expires_at,
            renewal=self._read_renewal(data, purchase.subscription_id),
        )

    def _read_transaction(self, signed_transaction: str) -> _Transaction:
        transaction = verify_signed_payload(signed_transaction, _Transaction, self._root)
        self._verify_app(transaction.bundle_id, transaction.environment)
        return transaction

    def _read_renewal(self, data: _NotificationData, subscription_id: str) -> Renewal | None:
        if data.signed_renewal_info is None:
            return None
        info = verify_signed_payload(data.signed_renewal_info, _RenewalInfo, self._root)
        if info.original_transaction_id != subscription_id:
            raise InvalidReceiptError("signedRenewalInfo belongs to another subscription")
        is_in_grace_period = data.status == _STATUS_GRACE_PERIOD
        return Renewal(
            observed_at=info.signed_date,
            is_auto_renewing=info.auto_renew_status == 1,
            grace_period_ends_at=info.grace_period_expires_date if is_in_grace_period else None,
        )

    def _verify_app(self, bundle_id: str, environment: str) -> None:
        if bundle_id != self._settings.bundle_id:
            raise InvalidReceiptError(f"bundleId={bundle_id} is another app")
        if environment not in self._settings.environments:
            raise InvalidReceiptError(f"environment={environment} is not accepted")

    def _is_plan(self, transaction: _Transaction) -> bool:
        return (
            transaction.type == "Auto-Renewable Subscription"
            and transaction.product_id in self._settings.product_ids
        )


def _build_purchase(transaction: _Transaction) -> Purchase:
    has_access = transaction.revocation_date is None and not transaction.is_upgraded
    return Purchase(
        store=Store.APP_STORE,
        subscription_id=transaction.original_transaction_id,
        product_id=transaction.product_id,
        purchased_at=transaction.purchase_date,
        observed_at=transaction.signed_date,
        expires_at=transaction.expires_date if has_access else None,
        is_trial=transaction.offer_discount_type == "FREE_TRIAL",
        account_id=transaction.app_account_token,
    )
