import pytest

from tests.support.api_user import get_refusal


def test_apple_association_file_lists_the_app(client):
    response = client.get("/.well-known/apple-app-site-association")

    assert response.headers["content-type"] == "application/json"
    assert response.json() == {"webcredentials": {"apps": ["TEAM123456.com.plusvalo.app"]}}


def test_android_asset_links_list_the_signing_certificate(client):
    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.plusvalo.app",
        "sha256_cert_fingerprints": [":".join(["FF"] * 32)],
    }


@pytest.mark.parametrize("passkey_domain", [""])
@pytest.mark.parametrize("path", ["/auth/passkey/options", "/passkeys/options"])
def test_passkeys_are_unavailable_without_a_domain(user, path):
    assert get_refusal(user.post(path)) == (503, "passkeys_unavailable")
