from datetime import datetime

import httpx2
from pydantic_settings import BaseSettings, SettingsConfigDict

from plusvalo.providers.errors import ProviderError
from plusvalo.providers.receipts.app_store import AppStoreAdapter, AppStoreSettings
from plusvalo.providers.receipts.google_play import GooglePlayAdapter, GooglePlaySettings
from plusvalo.providers.receipts.protocol import Purchase, Store


class ReceiptSettings(BaseSettings):
    """Reads APP_STORE_* and GOOGLE_PLAY_*. A store is configured completely or not at all."""

    model_config = SettingsConfigDict(env_nested_delimiter="_", env_nested_max_split=1)

    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None


class StoreReceiptValidator:
    """Passes each receipt to its store's adapter. A store without settings accepts nothing."""

    def __init__(self, client: httpx2.Client, settings: ReceiptSettings) -> None:
        self._app_store = AppStoreAdapter(settings.app_store) if settings.app_store else None
        self._google_play = (
            GooglePlayAdapter(client, settings.google_play) if settings.google_play else None
        )

    def validate_receipt(self, store: Store, receipt: str, now: datetime) -> Purchase:
        if store == Store.APP_STORE:
            return self._get_app_store().verify_transaction(receipt)
        return self._get_google_play().fetch_purchase(receipt, now)

    def parse_app_store_notification(self, signed_payload: str) -> Purchase | None:
        return self._get_app_store().parse_notification(signed_payload)

    def acknowledge_purchase(self, purchase: Purchase, now: datetime) -> None:
        self._get_google_play().acknowledge_purchase(purchase, now)

    def _get_app_store(self) -> AppStoreAdapter:
        if self._app_store is None:
            raise ProviderError("The APP_STORE_* settings are not set")
        return self._app_store

    def _get_google_play(self) -> GooglePlayAdapter:
        if self._google_play is None:
            raise ProviderError("The GOOGLE_PLAY_* settings are not set")
        return self._google_play
