from datetime import timedelta

import pytest

from plusvalo.core.events import EVENT_CHANNEL, Event, EventTopic
from tests.support.api_user import ApiUser, get_refusal
from tests.support.app_store_signer import AppStoreSigner, CertifiedKey
from tests.support.fake_stores import get_plan

PERIOD_END = "2027-01-14T12:00:00Z"


def submit_receipt(user, receipt):
    return user.post("/billing/receipts", json={"store": "app_store", "receipt": receipt})


@pytest.mark.parametrize(
    ("fields", "expected_plan"),
    [
        ({}, ("pro", PERIOD_END)),
        ({"offerType": 1, "offerDiscountType": "FREE_TRIAL"}, ("trial", PERIOD_END)),
        ({"offerType": 1, "offerDiscountType": "PAY_UP_FRONT"}, ("pro", PERIOD_END)),
        ({"revocationDate": 1_797_336_000_000}, ("free", None)),
        ({"isUpgraded": True}, ("free", None)),
    ],
)
def test_transaction_sets_the_plan(user, app_store, fields, expected_plan):
    account = submit_receipt(user, app_store.sign_transaction(**fields)).json()

    assert (account["plan"], account["planExpiresAt"]) == get_plan(user) == expected_plan


def test_purchase_lifts_the_portfolio_limit_until_it_expires(user, app_store, clock):
    body = {"name": "Further", "kind": "real"}
    user.create_portfolio()
    submit_receipt(user, app_store.sign_transaction())
    assert user.post("/portfolios", json=body).status_code == 201

    clock.advance_time(timedelta(days=30))

    assert get_refusal(user.post("/portfolios", json=body)) == (403, "pro_required")


def test_plan_change_publishes_an_event(user, app_store, context):
    with context.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.exec_driver_sql(f"LISTEN {EVENT_CHANNEL}")
        submit_receipt(user, app_store.sign_transaction())
        [message] = connection.connection.driver_connection.notifies(timeout=30, stop_after=1)

    event = Event.model_validate_json(message.payload)
    assert (event.topic, event.user_id) == (EventTopic.PLAN, user.id)


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "coins"},
        {"type": "Consumable"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"signedDate": 10**30},
        {"signedDate": "0001-01-01T00:00:00+10:00"},
    ],
)
def test_transaction_with_an_invalid_field_is_refused(user, app_store, fields):
    response = submit_receipt(user, app_store.sign_transaction(**fields))

    assert get_refusal(response) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    "chain_options",
    [
        {"root": CertifiedKey("Root")},
        {"leaf_oid": None},
        {"intermediate_oid": None},
        {"leaf_expiry_year": 2026},
    ],
    ids=["untrusted root", "unmarked leaf", "unmarked intermediate", "expired leaf"],
)
def test_untrusted_chain_is_refused(user, app_store, chain_options):
    app_store.signer = AppStoreSigner(**chain_options)

    response = submit_receipt(user, app_store.sign_transaction())

    assert get_refusal(response) == (422, "invalid_receipt")


def test_modified_payload_is_refused(user, app_store):
    header, _, signature = app_store.sign_transaction().split(".")
    _, other_payload, _ = app_store.sign_transaction(productId="pro.annual").split(".")

    response = submit_receipt(user, f"{header}.{other_payload}.{signature}")

    assert get_refusal(response) == (422, "invalid_receipt")


@pytest.mark.parametrize("receipt", ["text", "a.b.c", "eyJhbGciOiJub25lIn0.e30."])
def test_malformed_receipt_is_refused(user, receipt):
    assert get_refusal(submit_receipt(user, receipt)) == (422, "invalid_receipt")


def test_purchase_is_bound_to_its_first_user(user, other_user, app_store):
    submit_receipt(user, app_store.sign_transaction())

    response = submit_receipt(other_user, app_store.sign_transaction())

    assert get_refusal(response) == (409, "purchase_already_linked")
    assert get_plan(other_user) == ("free", None)


def test_purchase_that_names_another_user_is_refused(user, other_user, app_store):
    response = submit_receipt(other_user, app_store.sign_transaction(appAccountToken=str(user.id)))

    assert get_refusal(response) == (409, "purchase_already_linked")


def test_new_period_bought_by_another_user_moves_the_subscription(
    user, other_user, app_store, clock
):
    first_receipt = app_store.sign_transaction(appAccountToken=str(user.id))
    submit_receipt(user, first_receipt)
    clock.advance_time(timedelta(days=40))
    app_store.period_start = clock.get_now()

    submit_receipt(other_user, app_store.sign_transaction(appAccountToken=str(other_user.id)))

    assert get_refusal(submit_receipt(user, first_receipt)) == (409, "purchase_already_linked")
    assert get_plan(other_user) == ("pro", "2027-02-23T12:00:00Z")


def test_purchase_is_restored_after_account_deletion(client, context, user, app_store):
    receipt = app_store.sign_transaction(appAccountToken=str(user.id))
    submit_receipt(user, receipt)
    user.delete("/account")
    new_user = ApiUser(client, context, user.email)

    submit_receipt(new_user, receipt)

    assert get_plan(new_user) == ("pro", PERIOD_END)
