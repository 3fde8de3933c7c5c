from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from plusvalo.core.schemas import ApiModel
from plusvalo.features.users.models import Plan
from plusvalo.providers.receipts.protocol import Store


class ReceiptInput(ApiModel):
    store: Store
    # A purchase token becomes a URL path segment, so it must not be "." or "..".
    receipt: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-][!-~]*$", max_length=20_000)]


class AppStoreNotification(ApiModel):
    signed_payload: str


class SubscriptionResponse(ApiModel):
    """`isAutoRenewing` is null until the store has reported it."""

    plan: Plan
    plan_expires_at: datetime | None
    store: Store | None
    is_auto_renewing: bool | None
