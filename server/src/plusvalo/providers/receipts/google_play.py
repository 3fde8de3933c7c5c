"""Subscriptions in the Google Play Developer API, version 3."""

from datetime import datetime
from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote
from uuid import UUID

import httpx2
from pydantic import AwareDatetime, BaseModel, BeforeValidator, Field, FilePath, ValidationError
from pydantic_settings import NoDecode

from plusvalo.core.settings import split_on_commas
from plusvalo.domain.values import JSON_CONFIG
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.http import send_request
from plusvalo.providers.receipts.google_auth import REQUEST_TIMEOUT_SECONDS, ServiceAccount
from plusvalo.providers.receipts.protocol import InvalidReceiptError, Purchase, Renewal, Store

_APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
_INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

# CANCELED means only that renewal is off.
_ENTITLED_STATES = ("ACTIVE", "IN_GRACE_PERIOD", "CANCELED")
_FINAL_STATES = ("EXPIRED", "PENDING_PURCHASE_CANCELED")


class GooglePlaySettings(BaseModel):
    package_name: str
    service_account_path: FilePath
    product_ids: Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)]
    accept_test_purchases: bool = False


class _Resource(BaseModel):
    model_config = JSON_CONFIG


class _AutoRenewingPlan(_Resource):
    auto_renew_enabled: bool = False


class _LineItem(_Resource):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: _AutoRenewingPlan = _AutoRenewingPlan()
    offer_phase: dict[str, object] = Field(default_factory=dict)


class _AccountIdentifiers(_Resource):
    obfuscated_external_account_id: str = ""

    def parse_account_id(self) -> UUID | None:
        try:
            return UUID(self.obfuscated_external_account_id)
        except ValueError:
            return None


class _OutOfAppContext(_Resource):
    expired_external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()


class _Subscription(_Resource):
    subscription_state: str
    acknowledgement_state: str = ""
    line_items: list[_LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: _AccountIdentifiers | None = None
    out_of_app_purchase_context: _OutOfAppContext = _OutOfAppContext()
    test_purchase: dict[str, object] | None = None


class GooglePlayAdapter:
    def __init__(self, client: httpx2.Client, settings: GooglePlaySettings) -> None:
        self._client = client
        self._settings = settings
        self._service_account = ServiceAccount(client, settings.service_account_path)

    def fetch_purchase(self, purchase_token: str, now: datetime) -> Purchase:
        path = f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        try:
            subscription = _Subscription.model_validate_json(self._call_api("GET", path, now))
        except ValidationError:
            raise ProviderError("Google Play's subscription has an unexpected shape") from None
        if subscription.test_purchase is not None and not self._settings.accept_test_purchases:
            raise InvalidReceiptError("testPurchase is set and accept_test_purchases is false")
        plan_items = [
            item
            for item in subscription.line_items
            if item.product_id in self._settings.product_ids
        ]
        if not plan_items:
            raise InvalidReceiptError("No productId in lineItems is a plan")
        # A deferred plan change lists both products, and the later one has no expiry yet.
        item = max(plan_items, key=lambda item: (item.expiry_time is not None, item.expiry_time))
        return _build_purchase(purchase_token, subscription, item, now)

    def acknowledge_purchase(self, purchase: Purchase, now: datetime) -> None:
        purchase_token = quote(purchase.subscription_id, safe="")
        path = f"subscriptions/{purchase.product_id}/tokens/{purchase_token}:acknowledge"
        self._call_api("POST", path, now, body={})

    def _call_api(self, method: str, path: str, now: datetime, body: object = None) -> bytes:
        request = self._client.build_request(
            method,
            f"{_APPLICATIONS_URL}/{self._settings.package_name}/purchases/{path}",
            headers={"Authorization": f"Bearer {self._service_account.get_access_token(now)}"},
            json=body,
        )
        response = send_request(self._client, request, timeout_seconds=REQUEST_TIMEOUT_SECONDS)
        if response.status_code in (HTTPStatus.OK, HTTPStatus.NO_CONTENT):
            return response.content
        message = f"Google Play answered HTTP {response.status_code}"
        if response.status_code in _INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(message)
        raise ProviderError(message)


def _build_purchase(
    purchase_token: str, subscription: _Subscription, item: _LineItem, now: datetime
) -> Purchase:
    state = subscription.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
    is_entitled = state in _ENTITLED_STATES
    is_unacknowledged = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    identifiers = (
        subscription.external_account_identifiers
        or subscription.out_of_app_purchase_context.expired_external_account_identifiers
    )
    return Purchase(
        store=Store.GOOGLE_PLAY,
        subscription_id=purchase_token,
        product_id=item.product_id,
        # The API always describes the current period, so the latest response wins.
        purchased_at=now,
        observed_at=now,
        expires_at=item.expiry_time if is_entitled else None,
        is_trial="freeTrial" in item.offer_phase,
        account_id=identifiers.parse_account_id(),
        renewal=Renewal(
            observed_at=now, is_auto_renewing=item.auto_renewing_plan.auto_renew_enabled
        ),
        replaced_subscription_id=subscription.linked_purchase_token if is_entitled else None,
        needs_acknowledgement=is_entitled and is_unacknowledged,
        needs_polling=state not in _FINAL_STATES,
    )
