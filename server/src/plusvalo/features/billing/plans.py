"""Derives a user's plan from their subscriptions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from plusvalo.core.events import EventTopic, publish_event
from plusvalo.features.billing.models import SubscriptionRecord
from plusvalo.features.billing.schemas import SubscriptionResponse
from plusvalo.features.users.models import Plan, UserRecord
from plusvalo.providers.receipts.protocol import Purchase


def update_plan(session: Session, user_id: UUID) -> None:
    # FOR NO KEY UPDATE, which does not wait for the foreign key locks of concurrent receipts.
    user = session.get_one(
        UserRecord, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    purchase = _find_longest_purchase(session, user_id)
    if purchase is None:
        plan, expires_at = Plan.FREE, None
    else:
        plan = Plan.TRIAL if purchase.is_trial else Plan.PRO
        expires_at = purchase.get_access_end()
    if (user.plan, user.plan_expires_at) != (plan, expires_at):
        user.plan, user.plan_expires_at = plan, expires_at
        publish_event(session, EventTopic.PLAN, user_id)


def build_subscription_response(
    session: Session, user: UserRecord, now: datetime
) -> SubscriptionResponse:
    purchase = _find_longest_purchase(session, user.id)
    renewal = purchase.renewal if purchase else None
    return SubscriptionResponse(
        plan=user.get_effective_plan(now),
        plan_expires_at=user.plan_expires_at,
        store=purchase.store if purchase else None,
        is_auto_renewing=renewal.is_auto_renewing if renewal else None,
    )


def _find_longest_purchase(session: Session, user_id: UUID) -> Purchase | None:
    """Return the user's purchase whose access ends last."""
    query = select(SubscriptionRecord.purchase).filter_by(user_id=user_id, is_replaced=False)
    purchase_by_access_end = {
        access_end: purchase
        for purchase in session.scalars(query)
        if purchase and (access_end := purchase.get_access_end())
    }
    return purchase_by_access_end[max(purchase_by_access_end)] if purchase_by_access_end else None
