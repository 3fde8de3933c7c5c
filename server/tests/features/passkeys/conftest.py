from dataclasses import replace

import pytest

from plusvalo.features.passkeys.relying_party import PasskeySettings, create_relying_party
from tests.support.software_authenticator import SoftwareAuthenticator


@pytest.fixture
def passkey_domain():
    return "plusvalo.test"


@pytest.fixture
def providers(providers, passkey_domain, monkeypatch):
    monkeypatch.setenv("PASSKEY_DOMAIN", passkey_domain)
    monkeypatch.setenv("PASSKEY_APPLE_APP_IDS", "TEAM123456.com.plusvalo.app")
    monkeypatch.setenv("PASSKEY_ANDROID_FINGERPRINTS", ":".join(["ff"] * 32))
    return replace(providers, relying_party=create_relying_party(PasskeySettings()))


@pytest.fixture
def authenticator():
    return SoftwareAuthenticator("https://plusvalo.test")
