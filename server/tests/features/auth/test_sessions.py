from datetime import timedelta

import jwt

from tests.support.api_user import ApiUser


def test_sign_out_revokes_the_token(user):
    user.delete("/auth/session")

    assert user.get("/account").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(user, client, context):
    second_device = ApiUser(client, context, user.email)

    user.delete("/auth/session")

    assert second_device.get("/account").status_code == 200


def test_revoking_all_sessions_signs_out_other_devices(user, client, context):
    second_device = ApiUser(client, context, user.email)

    user.delete("/auth/sessions")

    assert second_device.get("/account").status_code == 401


def test_session_expires_after_ninety_days(user, clock):
    clock.advance_time(timedelta(days=90))

    assert user.get("/account").status_code == 401


def test_token_signed_with_another_secret_is_refused(user):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    other_key = jwt.Key.load("another-secret-of-at-least-32-bytes", "HS256")
    user.token = jwt.encode(claims, other_key, "HS256")

    assert user.get("/account").status_code == 401


def test_expired_plan_is_reported_as_free(pro_user, client, context, clock):
    clock.advance_time(timedelta(days=365))

    assert ApiUser(client, context, pro_user.email).get_json("/account")["plan"] == "free"


def test_language_can_be_changed(user):
    user.patch("/account", json={"language": "eu"})

    assert user.get_json("/account")["language"] == "eu"
