from datetime import timedelta

import pytest

from plusvalo.features.billing.jobs import poll_subscriptions
from tests.support.api_user import get_refusal
from tests.support.fake_stores import get_plan

PRO_PLAN = ("pro", "2027-01-14T12:00:00Z")
FREE_PLAN = ("free", None)


def submit_token(user, token="token-1"):
    return user.post("/billing/receipts", json={"store": "google_play", "receipt": token})


def poll_after(context, **duration):
    context.clock.advance_time(timedelta(**duration))
    poll_subscriptions(context)


@pytest.fixture
def subscriber(user, google_play):
    google_play.set_subscription()
    assert submit_token(user).status_code == 200
    return user


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [
        ("ACTIVE", PRO_PLAN),
        ("IN_GRACE_PERIOD", PRO_PLAN),
        ("CANCELED", PRO_PLAN),
        ("PENDING", FREE_PLAN),
        ("ON_HOLD", FREE_PLAN),
        ("PAUSED", FREE_PLAN),
        ("EXPIRED", FREE_PLAN),
        ("UNSPECIFIED", FREE_PLAN),
    ],
)
def test_state_sets_the_plan(user, google_play, state, expected_plan):
    google_play.set_subscription(state=state)

    assert submit_token(user).status_code == 200
    assert get_plan(user) == expected_plan


def test_empty_free_trial_object_means_trial(user, google_play):
    google_play.set_subscription(line_item={"offerPhase": {"freeTrial": {}}})

    assert submit_token(user).json()["plan"] == "trial"


@pytest.mark.parametrize(
    "options", [{"token": "other"}, {"line_item": {"productId": "coins"}}, {"testPurchase": {}}]
)
def test_token_without_a_paid_plan_is_refused(user, google_play, options):
    google_play.set_subscription(**options)

    assert get_refusal(submit_token(user)) == (422, "invalid_receipt")


@pytest.mark.parametrize("token", ["token-1?a", "token-1#a", "a/../token-1", ".."])
def test_token_cannot_change_the_request_path(subscriber, other_user, token):
    assert submit_token(other_user, token).status_code == 422


@pytest.mark.parametrize("status", [401, 403, 429, 500])
def test_store_failure_is_not_an_invalid_receipt(user, google_play, status):
    google_play.failure_statuses["GET"] = status

    assert get_refusal(submit_token(user)) == (503, "store_unavailable")


def test_access_token_is_reused_until_shortly_before_expiry(subscriber, google_play, clock):
    submit_token(subscriber)
    assert google_play.access_token_count == 1

    clock.advance_time(timedelta(minutes=57))
    submit_token(subscriber)
    assert google_play.access_token_count == 2


def test_purchase_is_acknowledged_once(subscriber, context, google_play):
    poll_after(context, days=1)

    assert google_play.acknowledged_tokens == ["token-1"]


def test_failed_acknowledgement_is_retried(user, context, google_play):
    google_play.set_subscription()
    google_play.failure_statuses["POST"] = 503
    assert submit_token(user).json()["plan"] == "pro"
    google_play.failure_statuses.clear()

    poll_after(context, minutes=5)

    assert google_play.acknowledged_tokens == ["token-1"]


def test_pending_purchase_is_acknowledged_only_once_paid(user, context, google_play):
    google_play.set_subscription(state="PENDING")
    submit_token(user)
    assert google_play.acknowledged_tokens == []
    google_play.set_subscription()

    poll_after(context, hours=1)

    assert google_play.acknowledged_tokens == ["token-1"]


def test_renewal_is_polled_at_expiry(user, context, google_play):
    google_play.set_subscription(line_item={"expiryTime": "2026-12-15T15:00:00Z"})
    submit_token(user)
    poll_after(context, hours=1)
    google_play.set_subscription()

    poll_after(context, hours=2)

    assert get_plan(user) == PRO_PLAN


def test_daily_poll_ends_a_revoked_plan(subscriber, context, google_play):
    google_play.set_subscription(state="EXPIRED")

    poll_after(context, days=1)

    assert get_plan(subscriber) == FREE_PLAN


def test_expired_subscription_is_not_polled(user, context, google_play):
    google_play.set_subscription(state="EXPIRED")
    submit_token(user)

    poll_after(context, days=2)

    assert google_play.read_count == 1


@pytest.mark.parametrize("status", [401, 403, 410, 500])
def test_failed_poll_keeps_the_plan(subscriber, context, google_play, status):
    google_play.failure_statuses["GET"] = status

    poll_after(context, days=1)

    assert get_plan(subscriber) == PRO_PLAN


def test_token_is_bound_to_its_first_user(subscriber, other_user):
    assert get_refusal(submit_token(other_user)) == (409, "purchase_already_linked")


def test_token_that_names_another_user_is_refused(user, other_user, google_play):
    identifiers = {"obfuscatedExternalAccountId": str(user.id)}
    google_play.set_subscription(externalAccountIdentifiers=identifiers)

    assert get_refusal(submit_token(other_user)) == (409, "purchase_already_linked")


def test_new_token_replaces_its_linked_token(subscriber, google_play):
    line_item = {"expiryTime": "2026-12-20T12:00:00Z"}
    google_play.set_subscription("token-2", line_item=line_item, linkedPurchaseToken="token-1")

    submit_token(subscriber, "token-2")

    assert get_plan(subscriber) == ("pro", "2026-12-20T12:00:00Z")


def test_new_token_belongs_to_the_user_of_its_linked_token(subscriber, other_user, google_play):
    google_play.set_subscription("token-2", linkedPurchaseToken="token-1")

    assert get_refusal(submit_token(other_user, "token-2")) == (409, "purchase_already_linked")


def test_replaced_token_gives_nothing(user, other_user, google_play):
    google_play.set_subscription("token-1")
    google_play.set_subscription("token-2", linkedPurchaseToken="token-1")
    submit_token(user, "token-2")

    assert submit_token(other_user, "token-1").json()["plan"] == "free"


def test_cancelled_plan_change_keeps_the_linked_token(subscriber, google_play):
    state = "PENDING_PURCHASE_CANCELED"
    google_play.set_subscription("token-2", state, linkedPurchaseToken="token-1")

    submit_token(subscriber, "token-2")

    assert get_plan(subscriber) == PRO_PLAN
