from http import HTTPStatus

from fastapi import APIRouter

from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.features.auth.dependencies import DetachedUserDependency, UserDependency
from plusvalo.features.billing.plans import build_subscription_response
from plusvalo.features.billing.schemas import (
    AppStoreNotification,
    ReceiptInput,
    SubscriptionResponse,
)
from plusvalo.features.billing.service import apply_app_store_notification, redeem_receipt
from plusvalo.features.users.schemas import AccountResponse, build_account_response
from plusvalo.features.users.service import get_user

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/subscription")
def get_subscription(
    user: UserDependency, session: SessionDependency, context: ContextDependency
) -> SubscriptionResponse:
    return build_subscription_response(session, get_user(session, user.id), context.clock.get_now())


@router.post("/receipts")
def submit_receipt(
    body: ReceiptInput, user: DetachedUserDependency, context: ContextDependency
) -> AccountResponse:
    record = redeem_receipt(context, user.id, body.store, body.receipt)
    return build_account_response(record, context.clock.get_now())


@router.post("/app-store-notifications", status_code=HTTPStatus.NO_CONTENT)
def receive_app_store_notification(body: AppStoreNotification, context: ContextDependency) -> None:
    """Called by Apple. The payload's signature is the only authentication."""
    apply_app_store_notification(context, body.signed_payload)
