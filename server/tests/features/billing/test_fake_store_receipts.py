from datetime import timedelta

import httpx2
import pytest

from dev.receipts import FakeReceiptValidator
from plusvalo import production
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.receipts.protocol import InvalidReceiptError, Store


@pytest.fixture
def fake_receipt(clock):
    return f"fake-store:annual:{int(clock.get_now().timestamp() * 1000)}"


@pytest.fixture
def create_production_validator(settings, store_client, monkeypatch):
    def create_validator(store_environment):
        environment = store_environment | {
            "DATABASE_URL": settings.database_url,
            "SESSION_SECRET": settings.session_secret.get_secret_value(),
            "ENCRYPTION_KEYS": settings.encryption_keys[0].get_secret_value(),
            "LOOKUP_KEY": settings.lookup_key.get_secret_value(),
            "SMTP_HOST": "localhost",
            "SMTP_SENDER": "hello@plusvalo.test",
        }
        for name, value in environment.items():
            monkeypatch.setenv(name, str(value))
        monkeypatch.setattr(httpx2, "Client", lambda: store_client)
        monkeypatch.setattr(production, "configure_logging", lambda: None)
        return production.create_production_context().providers.receipt_validator

    return create_validator


def test_development_validator_gives_a_seven_day_trial(fake_receipt, clock):
    now = clock.get_now()

    purchase = FakeReceiptValidator().validate_receipt(Store.APP_STORE, fake_receipt, now)

    assert (purchase.is_trial, purchase.expires_at) == (True, now + timedelta(days=7))


@pytest.mark.parametrize("store", Store)
def test_production_with_stores_refuses_the_fake_receipt(
    create_production_validator, store_environment, fake_receipt, clock, store
):
    validator = create_production_validator(store_environment)

    with pytest.raises(InvalidReceiptError):
        validator.validate_receipt(store, fake_receipt, clock.get_now())


@pytest.mark.parametrize("store", Store)
def test_production_without_stores_refuses_the_fake_receipt(
    create_production_validator, fake_receipt, clock, store
):
    validator = create_production_validator({})

    with pytest.raises(ProviderError, match="settings are not set"):
        validator.validate_receipt(store, fake_receipt, clock.get_now())
