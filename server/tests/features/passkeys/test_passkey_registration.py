import cbor2
import pytest
from webauthn.helpers import bytes_to_base64url

from tests.support.api_user import get_refusal
from tests.support.software_authenticator import build_registration_body, register_passkey


def test_registered_passkey_is_listed(user, authenticator):
    register_passkey(user, authenticator, "Pixel 9")

    [passkey] = user.get_json("/passkeys")["items"]
    assert (passkey["name"], passkey["lastUsedAt"]) == ("Pixel 9", None)


def test_options_exclude_registered_credentials(user, authenticator):
    register_passkey(user, authenticator)

    [excluded] = user.post_json("/passkeys/options")["options"]["excludeCredentials"]
    assert excluded["id"] == bytes_to_base64url(authenticator.credential_id)


def test_android_origin_is_derived_from_the_fingerprint(user, authenticator):
    # 32 bytes of 0xFF in unpadded base64url.
    authenticator.origin = "android:apk-key-hash:" + "_" * 42 + "8"

    assert register_passkey(user, authenticator).status_code == 201


@pytest.mark.parametrize(
    ("attribute", "value"),
    [("origin", "https://other.test"), ("verifies_user", False), ("credential_id", bytes(1024))],
    ids=["origin", "user verification", "credential id length"],
)
def test_invalid_credential_is_refused(user, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert get_refusal(register_passkey(user, authenticator)) == (422, "invalid_passkey")


@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("content", [b"", b"[]", cbor2.dumps({"fmt": "none", "authData": 1})])
def test_malformed_credential_is_refused(user, authenticator, field, content):
    body = build_registration_body(user, authenticator)
    body["credential"]["response"][field] = bytes_to_base64url(content)

    assert get_refusal(user.post("/passkeys", json=body)) == (422, "invalid_passkey")


def test_challenge_of_another_user_is_refused(user, other_user, authenticator):
    response = other_user.post("/passkeys", json=build_registration_body(user, authenticator))

    assert get_refusal(response) == (422, "passkey_challenge_expired")


def test_credential_id_belongs_to_one_user(user, other_user, authenticator):
    register_passkey(user, authenticator)

    response = register_passkey(other_user, authenticator)

    assert get_refusal(response) == (409, "passkey_already_registered")


def test_passkey_is_hidden_from_other_users(user, other_user, authenticator):
    passkey_id = register_passkey(user, authenticator).json()["id"]

    assert other_user.get_json("/passkeys")["items"] == []
    assert other_user.delete(f"/passkeys/{passkey_id}").status_code == 404
