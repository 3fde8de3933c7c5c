import re
from datetime import timedelta

import pytest

from tests.support.api_user import get_refusal

EMAIL = "new@example.com"


@pytest.fixture
def request_code(client, providers):
    def request_and_read_code(email=EMAIL, **fields):
        assert client.post("/auth/code", json={"email": email, **fields}).status_code == 204
        return re.search(r"\d{6}", providers.email_sender.emails[0].body).group()

    return request_and_read_code


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def get_account(client, verification):
    headers = {"Authorization": f"Bearer {verification.json()['token']}"}
    return client.get("/account", headers=headers).json()


def submit_wrong_codes(client, correct_code, attempt_count):
    wrong_code = "000000" if correct_code != "000000" else "111111"
    for _ in range(attempt_count):
        assert get_refusal(verify_code(client, wrong_code)) == (422, "invalid_code")


def test_emailed_code_creates_a_free_account(client, request_code):
    account = get_account(client, verify_code(client, request_code()))

    assert (account["email"], account["plan"]) == (EMAIL, "free")


def test_case_and_spaces_in_the_address_select_the_same_account(client, request_code, user):
    code = request_code(f" {user.email.upper()} ")

    assert get_account(client, verify_code(client, code, user.email))["id"] == str(user.id)


def test_new_account_takes_the_language_of_the_request(client, request_code):
    assert get_account(client, verify_code(client, request_code(language="fr")))["language"] == "fr"


def test_email_is_in_the_language_of_the_request(request_code, providers):
    request_code(language="en")

    assert providers.email_sender.emails[0].subject == "Your Plusvalo sign-in code"


def test_code_is_single_use(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert get_refusal(verify_code(client, code)) == (422, "invalid_code")


def test_code_is_not_valid_for_another_address(client, request_code, user):
    assert get_refusal(verify_code(client, request_code(), user.email)) == (422, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 422)])
def test_code_expires_after_ten_minutes(client, clock, request_code, age_seconds, expected_status):
    code = request_code()
    clock.advance_time(timedelta(seconds=age_seconds))

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, request_code, wrong_attempt_count, expected_status):
    code = request_code()
    submit_wrong_codes(client, code, wrong_attempt_count)

    assert verify_code(client, code).status_code == expected_status


def test_known_and_unknown_addresses_get_the_same_answer(client, user):
    known = client.post("/auth/code", json={"email": user.email})
    unknown = client.post("/auth/code", json={"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_codes_are_rate_limited_per_address(client, settings, request_code):
    settings.hourly_codes_per_address = 1
    request_code()

    assert get_refusal(client.post("/auth/code", json={"email": EMAIL})) == (429, "rate_limited")


def test_codes_are_rate_limited_per_client(client, settings, request_code):
    settings.hourly_codes_per_client = 1
    request_code("first@example.com")

    assert get_refusal(client.post("/auth/code", json={"email": EMAIL})) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("203.0.113.1", "203.0.113.2", 204),
        ("203.0.113.1", "198.51.100.7, 203.0.113.1", 429),
        ("::ffff:203.0.113.1", "::ffff:203.0.113.2", 204),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_client_limit_counts_the_address_that_the_proxy_reports(
    live_client, settings, first_address, second_address, expected_status
):
    settings.hourly_codes_per_client = 1

    statuses = [
        live_client.post(
            "/auth/code", json={"email": EMAIL}, headers={"X-Forwarded-For": address}
        ).status_code
        for address in (first_address, second_address)
    ]

    assert statuses == [204, expected_status]


def test_rate_limit_resets_after_an_hour(client, settings, clock, request_code):
    settings.hourly_codes_per_address = 1
    request_code()
    clock.advance_time(timedelta(hours=1))

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 204


@pytest.mark.parametrize("email", ["", "no-at-sign", "a@example.com\nBcc: b@example.com"])
def test_malformed_address_is_refused(client, email):
    assert get_refusal(client.post("/auth/code", json={"email": email})) == (422, "invalid_request")
