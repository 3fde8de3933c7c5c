from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from plusvalo.features.passkeys.challenges import delete_expired_challenges
from plusvalo.features.passkeys.models import PasskeyChallengeRecord
from tests.support.api_user import get_refusal, parse_success
from tests.support.software_authenticator import register_passkey

VERIFY_PATH = "/auth/passkey/verify"


@pytest.fixture(autouse=True)
def passkey_id(user, authenticator):
    return parse_success(register_passkey(user, authenticator))["id"]


def build_sign_in_body(client, authenticator):
    challenge = parse_success(client.post("/auth/passkey/options"))
    credential = authenticator.get_credential(challenge["options"])
    return {"challengeId": challenge["challengeId"], "credential": credential}


def sign_in(client, authenticator):
    return client.post(VERIFY_PATH, json=build_sign_in_body(client, authenticator))


def test_passkey_signs_in_its_user(client, user, authenticator):
    token = parse_success(sign_in(client, authenticator))["token"]

    account = client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()
    assert account["email"] == user.email


def test_sign_in_records_the_time_of_use(client, user, authenticator):
    sign_in(client, authenticator)

    assert user.get_json("/passkeys")["items"][0]["lastUsedAt"] == "2026-12-15T12:00:00Z"


def test_replayed_request_is_refused(client, authenticator):
    body = build_sign_in_body(client, authenticator)
    parse_success(client.post(VERIFY_PATH, json=body))

    assert get_refusal(client.post(VERIFY_PATH, json=body)) == (422, "passkey_challenge_expired")


def test_assertion_replayed_against_a_new_challenge_is_refused(client, authenticator):
    old_credential = build_sign_in_body(client, authenticator)["credential"]
    body = build_sign_in_body(client, authenticator) | {"credential": old_credential}

    assert get_refusal(client.post(VERIFY_PATH, json=body)) == (422, "invalid_passkey")


def test_failed_verification_consumes_the_challenge(client, authenticator):
    body = build_sign_in_body(client, authenticator)
    client.post(VERIFY_PATH, json=body | {"credential": {}})

    assert get_refusal(client.post(VERIFY_PATH, json=body)) == (422, "passkey_challenge_expired")


def test_challenge_expires_after_five_minutes(client, clock, authenticator):
    body = build_sign_in_body(client, authenticator)
    clock.advance_time(timedelta(minutes=5))

    assert get_refusal(client.post(VERIFY_PATH, json=body)) == (422, "passkey_challenge_expired")


def test_job_deletes_expired_challenges(client, context, clock, authenticator):
    challenge_id = build_sign_in_body(client, authenticator)["challengeId"]
    clock.advance_time(timedelta(minutes=5))

    delete_expired_challenges(context)

    with context.session_factory() as session:
        assert session.get(PasskeyChallengeRecord, challenge_id) is None


def test_registration_challenge_does_not_sign_in(client, user, authenticator):
    challenge = user.post_json("/passkeys/options")
    credential = authenticator.get_credential(challenge["options"] | {"rpId": "plusvalo.test"})
    body = {"challengeId": challenge["challengeId"], "credential": credential}

    assert get_refusal(client.post(VERIFY_PATH, json=body)) == (422, "passkey_challenge_expired")


def test_sign_count_must_increase(client, authenticator):
    authenticator.sign_count = 5
    parse_success(sign_in(client, authenticator))

    assert get_refusal(sign_in(client, authenticator)) == (422, "invalid_passkey")


@pytest.mark.parametrize(
    ("attribute", "value", "expected_code"),
    [
        ("origin", "https://other.test", "invalid_passkey"),
        ("verifies_user", False, "invalid_passkey"),
        ("private_key", ec.generate_private_key(ec.SECP256R1()), "invalid_passkey"),
        ("user_handle", b"another user", "unknown_passkey"),
        ("credential_id", b"unregistered", "unknown_passkey"),
    ],
)
def test_invalid_assertion_is_refused(client, authenticator, attribute, value, expected_code):
    setattr(authenticator, attribute, value)

    assert get_refusal(sign_in(client, authenticator)) == (422, expected_code)


@pytest.mark.parametrize(
    "field", ["clientDataJSON", "authenticatorData", "signature", "userHandle"]
)
@pytest.mark.parametrize("value", ["A", "MQ"])
def test_malformed_assertion_is_refused(client, authenticator, field, value):
    body = build_sign_in_body(client, authenticator)
    body["credential"]["response"][field] = value

    assert client.post(VERIFY_PATH, json=body).status_code == 422


def test_removed_passkey_does_not_sign_in(client, user, authenticator, passkey_id):
    user.delete(f"/passkeys/{passkey_id}")

    assert get_refusal(sign_in(client, authenticator)) == (422, "unknown_passkey")
