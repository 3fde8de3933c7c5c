import re
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from plusvalo.domain.alerts.values import AlertKind
from plusvalo.domain.languages import Language
from plusvalo.features.alerts.jobs import evaluate_alerts
from plusvalo.features.alerts.models import AlertRecord
from plusvalo.features.push.delivery import (
    RECEIPT_DELAY,
    RETRY_DELAY,
    check_push_receipts,
    send_pushes,
)
from plusvalo.features.push.messages import build_push_message
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.push import PushResult
from tests.support.api_user import ApiUser, get_refusal

TOKEN = "ExponentPushToken[phone]"


@pytest.fixture
def sender(investor, providers):
    """The push service of an investor with a registered phone and a rule at 120 EUR."""
    register_token(investor.user)
    investor.create_price_rule("120")
    return providers.push_sender


def register_token(user, token=TOKEN):
    return user.put("/push-token", json={"token": token})


def push_crossing(investor):
    investor.evaluate_sessions("100", "125")
    send_pushes(investor.context)


def test_push_is_in_the_users_language_and_identifies_the_alert(investor, sender):
    investor.user.patch("/account", json={"language": "en"})

    push_crossing(investor)

    [message], [alert] = sender.messages, investor.evaluate_feed()
    assert (message.token, message.title) == (TOKEN, "Price alert")
    assert message.body == "An asset has reached the price you set."
    assert message.data == {
        "alertId": alert["id"],
        "kind": "price_above",
        "assetId": investor.asset_id,
    }


@pytest.mark.parametrize("kind", AlertKind)
def test_every_language_has_its_own_text_without_figures(kind):
    alert = AlertRecord(id=uuid4(), kind=kind)

    messages = [build_push_message(TOKEN, language, alert, False) for language in Language]

    assert len({message.body for message in messages}) == 8
    assert not any(re.search(r"[\d{]", message.title + message.body) for message in messages)


def test_simultaneous_alerts_of_one_kind_share_a_push_that_opens_the_list(investor, sender):
    investor.create_price_rule("121")

    push_crossing(investor)

    assert [message.data for message in sender.messages] == [{}]


def test_each_signed_in_device_gets_the_push(investor, sender, client, context):
    register_token(ApiUser(client, context, investor.user.email), "ExpoPushToken[tablet]")

    push_crossing(investor)

    assert {message.token for message in sender.messages} == {TOKEN, "ExpoPushToken[tablet]"}


@pytest.mark.parametrize("path", ["/push-token", "/auth/session"])
def test_device_that_opts_out_or_signs_out_gets_no_push(investor, sender, path):
    assert investor.user.delete(path).is_success

    push_crossing(investor)

    assert sender.messages == []


def test_expired_session_gets_no_push(investor, sender):
    investor.advance_days(90)

    push_crossing(investor)

    assert sender.messages == []


def test_device_used_by_another_account_gets_no_push_of_the_first(investor, sender, other_user):
    register_token(other_user)

    push_crossing(investor)

    assert sender.messages == []


def test_malformed_token_is_refused(user):
    assert get_refusal(register_token(user, "abc")) == (422, "invalid_request")


def test_alert_is_listed_during_an_outage_and_pushed_after_it(investor, sender, context):
    sender.is_failing = True
    with pytest.raises(ProviderError):
        push_crossing(investor)
    assert investor.evaluate_kinds() == ["price_above"]

    sender.is_failing = False
    context.clock.advance_time(RETRY_DELAY)
    send_pushes(context)

    assert len(sender.messages) == 1


def test_sent_push_is_not_repeated(investor, sender, context):
    push_crossing(investor)

    context.clock.advance_time(timedelta(hours=1))
    send_pushes(context)

    assert len(sender.messages) == 1


def test_push_is_dropped_after_a_day(investor, sender, context):
    investor.evaluate_sessions("125")

    investor.advance_days(1)
    send_pushes(context)

    assert sender.messages == []


def test_unregistered_ticket_removes_the_device(investor, sender):
    sender.unregistered_tokens.add(TOKEN)

    push_crossing(investor)
    push_crossing(investor)

    assert len(sender.messages) == 1


@pytest.mark.parametrize(("is_registered_again", "expected_count"), [(False, 1), (True, 2)])
def test_unregistered_receipt_removes_the_device_unless_it_registered_again(
    investor, sender, context, is_registered_again, expected_count
):
    push_crossing(investor)
    sender.receipts["ticket-0"] = PushResult(is_device_unregistered=True)
    context.clock.advance_time(RECEIPT_DELAY)
    if is_registered_again:
        register_token(investor.user)

    check_push_receipts(context)
    push_crossing(investor)

    assert len(sender.messages) == expected_count


def test_alerts_are_listed_on_a_server_without_push(investor, sender, context):
    unconfigured_context = replace(context, providers=replace(context.providers, push_sender=None))
    investor.store_closes("125")

    evaluate_alerts(unconfigured_context)
    send_pushes(unconfigured_context)

    assert len(investor.user.get_json("/alerts")["items"]) == 1
