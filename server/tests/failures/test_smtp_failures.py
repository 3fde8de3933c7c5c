from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from plusvalo.providers.email import SmtpEmailSender, SmtpSettings
from tests.support.api_user import get_refusal
from tests.support.importer import wait_until
from tests.support.live_api import TIMEOUT_SECONDS

EMAIL = "new@example.com"
# More than the API has worker threads (40) or database connections.
CONCURRENT_REQUEST_COUNT = 45


@pytest.fixture
def smtp_settings(mailbox):
    return SmtpSettings(
        host="127.0.0.1",
        port=mailbox.port,
        security="none",
        sender="codes@plusvalo.test",
        timeout_seconds=TIMEOUT_SECONDS,
    )


@pytest.fixture
def providers(providers, smtp_settings):
    return replace(providers, email_sender=SmtpEmailSender(smtp_settings))


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code):
    return client.post("/auth/code/verify", json={"email": EMAIL, "code": code})


def test_hanging_server_times_out(client, mailbox, smtp_settings):
    smtp_settings.timeout_seconds = 0.1
    mailbox.resume_event.clear()

    assert get_refusal(request_code(client)) == (503, "email_unavailable")


@pytest.mark.parametrize(
    "reply",
    ["550 No such user", "421 Closing", "<html>", b"\xff\xfe\x00", "2" * 100_000],
    ids=["refusal", "shutdown", "html", "binary", "oversized"],
)
def test_refusal_or_invalid_reply_is_reported(client, mailbox, reply):
    mailbox.reply = reply

    assert get_refusal(request_code(client)) == (503, "email_unavailable")


def test_api_answers_while_deliveries_hang(client, user, mailbox):
    mailbox.resume_event.clear()
    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        for index in range(CONCURRENT_REQUEST_COUNT):
            executor.submit(request_code, client, f"user{index}@example.com")
        wait_until(lambda: len(mailbox.messages) == CONCURRENT_REQUEST_COUNT)

        response = user.get("/portfolios")
        mailbox.resume_event.set()

    assert response.status_code == 200


def test_failed_deliveries_do_not_lock_the_address_out(client, mailbox, settings):
    settings.hourly_codes_per_address = 1
    mailbox.reply = "451 Try again"
    request_code(client)

    mailbox.reply = "250 OK"

    assert request_code(client).status_code == 204
    assert verify_code(client, mailbox.get_last_code()).status_code == 200


def test_failed_delivery_keeps_the_earlier_code_valid(client, mailbox):
    request_code(client)
    delivered_code = mailbox.get_last_code()

    mailbox.reply = "451 Try again"
    request_code(client)

    assert verify_code(client, delivered_code).status_code == 200
