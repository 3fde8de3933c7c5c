from datetime import timedelta

import pytest
from sqlalchemy import select

from plusvalo.features.billing.jobs import delete_unclaimed_subscriptions
from plusvalo.features.billing.models import SubscriptionRecord
from tests.support.api_user import ApiUser, get_refusal
from tests.support.app_store_signer import AppStoreSigner, CertifiedKey
from tests.support.fake_stores import FakeAppStore, get_plan

SECOND_PERIOD_END = "2027-02-13T12:00:00Z"


def post_notification(client, signed_payload):
    return client.post("/billing/app-store-notifications", json={"signedPayload": signed_payload})


@pytest.fixture
def receipt_body(app_store):
    return {"store": "app_store", "receipt": app_store.sign_transaction()}


@pytest.fixture
def subscriber(user, receipt_body, clock):
    user.post_json("/billing/receipts", receipt_body)
    clock.advance_time(timedelta(days=1))
    return user


def sign_refund(app_store, status=5):
    transaction = app_store.sign_transaction(revocationDate=app_store.clock.get_now())
    return app_store.sign_notification(status=status, signedTransactionInfo=transaction)


def sign_grace_period(app_store, status=4):
    grace_period_end = app_store.period_start + timedelta(days=46)
    renewal_info = app_store.sign_renewal_info(gracePeriodExpiresDate=grace_period_end)
    return app_store.sign_notification(status=status, signedRenewalInfo=renewal_info)


def test_renewal_extends_the_plan(client, subscriber, app_store):
    app_store.period_start += timedelta(days=30)

    post_notification(client, app_store.sign_notification())

    assert get_plan(subscriber) == ("pro", SECOND_PERIOD_END)


def test_cancellation_keeps_the_paid_period(client, subscriber, app_store):
    renewal_info = app_store.sign_renewal_info(autoRenewStatus=0)

    post_notification(client, app_store.sign_notification(signedRenewalInfo=renewal_info))

    assert subscriber.get_json("/billing/subscription") == {
        "plan": "pro",
        "planExpiresAt": "2027-01-14T12:00:00Z",
        "store": "app_store",
        "isAutoRenewing": False,
    }


@pytest.mark.parametrize(("status", "expected_plan"), [(4, "pro"), (3, "free"), (2, "free")])
def test_only_a_grace_period_outlasts_expiry(
    client, subscriber, app_store, clock, status, expected_plan
):
    clock.advance_time(timedelta(days=30))

    post_notification(client, sign_grace_period(app_store, status))

    assert subscriber.get_json("/account")["plan"] == expected_plan


def test_restore_keeps_the_grace_period(client, subscriber, app_store, clock):
    clock.advance_time(timedelta(days=30))
    post_notification(client, sign_grace_period(app_store))
    clock.advance_time(timedelta(days=1))

    body = {"store": "app_store", "receipt": app_store.sign_transaction()}
    subscriber.post_json("/billing/receipts", body)

    assert get_plan(subscriber) == ("pro", "2027-01-30T12:00:00Z")


def test_refund_ends_the_plan(client, subscriber, app_store):
    post_notification(client, sign_refund(app_store))

    assert get_plan(subscriber) == ("free", None)


def test_receipt_signed_before_a_refund_gives_nothing(client, subscriber, app_store, receipt_body):
    post_notification(client, sign_refund(app_store))

    assert subscriber.post_json("/billing/receipts", receipt_body)["plan"] == "free"


def test_refund_outlasts_account_deletion(client, context, subscriber, app_store, receipt_body):
    post_notification(client, sign_refund(app_store))
    assert subscriber.delete("/account").status_code == 204
    new_user = ApiUser(client, context, subscriber.email)

    assert new_user.post_json("/billing/receipts", receipt_body)["plan"] == "free"


def test_redelivered_refund_does_not_undo_its_reversal(client, subscriber, app_store, clock):
    refund = sign_refund(app_store)
    post_notification(client, refund)
    clock.advance_time(timedelta(days=1))
    post_notification(client, app_store.sign_notification())

    post_notification(client, refund)

    assert get_plan(subscriber) == ("pro", "2027-01-14T12:00:00Z")


def test_refund_of_an_earlier_period_keeps_the_current_one(client, subscriber, app_store, clock):
    first_period_start = app_store.period_start
    app_store.period_start += timedelta(days=30)
    post_notification(client, app_store.sign_notification())
    clock.advance_time(timedelta(days=35))
    app_store.period_start = first_period_start

    post_notification(client, sign_refund(app_store, status=1))

    assert get_plan(subscriber) == ("pro", SECOND_PERIOD_END)


def test_notification_may_precede_the_receipt(client, user, app_store, receipt_body):
    app_store.period_start += timedelta(days=30)
    post_notification(client, app_store.sign_notification())

    user.post_json("/billing/receipts", receipt_body)

    assert get_plan(user) == ("pro", SECOND_PERIOD_END)


def test_notification_without_a_transaction_is_accepted(client, app_store, clock):
    payload = {"notificationType": "TEST", "signedDate": clock.get_now()}

    assert post_notification(client, app_store.signer.sign_payload(payload)).status_code == 204


@pytest.mark.parametrize(
    "fields", [{"bundleId": "com.example.other"}, {"appAppleId": 1}, {"environment": "Sandbox"}]
)
def test_notification_of_another_app_is_refused(client, app_store, fields):
    response = post_notification(client, app_store.sign_notification(**fields))

    assert get_refusal(response) == (422, "invalid_receipt")


def test_all_three_signatures_are_verified(client, app_store, clock):
    untrusted = FakeAppStore(clock)
    untrusted.signer = AppStoreSigner(root=CertifiedKey("Root"))
    payloads = [
        untrusted.sign_notification(
            signedTransactionInfo=app_store.sign_transaction(),
            signedRenewalInfo=app_store.sign_renewal_info(),
        ),
        app_store.sign_notification(signedTransactionInfo=untrusted.sign_transaction()),
        app_store.sign_notification(signedRenewalInfo=untrusted.sign_renewal_info()),
    ]

    assert [post_notification(client, payload).status_code for payload in payloads] == [422] * 3


def test_job_deletes_only_unclaimed_subscriptions(client, context, subscriber, app_store, clock):
    unclaimed = app_store.sign_notification(
        signedTransactionInfo=app_store.sign_transaction(originalTransactionId="2"),
        signedRenewalInfo=None,
    )
    assert post_notification(client, unclaimed).status_code == 204
    clock.advance_time(timedelta(days=400))

    delete_unclaimed_subscriptions(context)

    with context.session_factory() as session:
        assert session.scalars(select(SubscriptionRecord.user_id)).all() == [subscriber.id]
