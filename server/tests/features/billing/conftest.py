from dataclasses import replace

import httpx2
import pytest

from plusvalo.providers.receipts.validator import ReceiptSettings, StoreReceiptValidator
from tests.support.app_store_signer import TRUSTED_ROOT
from tests.support.fake_stores import APP_ID, APPLE_ID, FakeAppStore, FakeGooglePlay


@pytest.fixture
def app_store(clock):
    return FakeAppStore(clock)


@pytest.fixture
def google_play():
    return FakeGooglePlay()


@pytest.fixture
def store_client(google_play):
    return httpx2.Client(transport=httpx2.MockTransport(google_play.handle_request))


@pytest.fixture
def store_environment(google_play, tmp_path):
    (tmp_path / "root.cer").write_bytes(TRUSTED_ROOT.certificate_der)
    (tmp_path / "key.json").write_text(google_play.build_key_file())
    return {
        "APP_STORE_BUNDLE_ID": APP_ID,
        "APP_STORE_APPLE_ID": APPLE_ID,
        "APP_STORE_PRODUCT_IDS": "pro.monthly,pro.annual",
        "APP_STORE_ROOT_CERTIFICATE_PATH": tmp_path / "root.cer",
        "GOOGLE_PLAY_PACKAGE_NAME": APP_ID,
        "GOOGLE_PLAY_PRODUCT_IDS": "pro",
        "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH": tmp_path / "key.json",
    }


@pytest.fixture
def providers(providers, store_environment, store_client, monkeypatch):
    for name, value in store_environment.items():
        monkeypatch.setenv(name, str(value))
    validator = StoreReceiptValidator(store_client, ReceiptSettings())
    return replace(providers, receipt_validator=validator)
