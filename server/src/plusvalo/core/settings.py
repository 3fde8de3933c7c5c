"""Settings that every process needs. Each provider declares its own beside its adapter."""

from typing import Annotated

from pydantic import BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

Secret = Annotated[SecretStr, Field(min_length=32)]


def split_on_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """The first of `encryption_keys` encrypts and all decrypt. `lookup_key` never rotates."""

    session_secret: Secret
    encryption_keys: Annotated[
        list[Secret], NoDecode, Field(min_length=1), BeforeValidator(split_on_commas)
    ]
    lookup_key: Secret
    # The scheduler's four concurrent jobs need a pool of at least that size.
    database_pool_size: int = Field(default=12, ge=4)
    cached_transaction_limit: int = Field(default=200_000, ge=1)
    hourly_codes_per_address: int = Field(default=5, ge=1)
    hourly_codes_per_client: int = Field(default=60, ge=1)
