"""Encryption at rest (AES-256-GCM) and keyed hashes for lookups (HMAC-SHA-256).

A stored value is: key id (4 bytes), nonce (12 bytes), ciphertext with its tag.
"""

import hashlib
import hmac
import json
import os
from collections.abc import Sequence
from typing import Any, cast

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from pydantic import TypeAdapter
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from plusvalo.core.settings import Settings

APPLICATION_NAME_PREFIX = "plusvalo-key-"
KEY_ID_LENGTH = 4
_NONCE_LENGTH = 12
_HEADER_LENGTH = KEY_ID_LENGTH + _NONCE_LENGTH


def _derive_key(secret: str, purpose: str) -> bytes:
    return hmac.digest(secret.encode(), purpose.encode(), hashlib.sha256)


def _derive_key_id(secret: str) -> bytes:
    return _derive_key(secret, "key id")[:KEY_ID_LENGTH]


class Keyring:
    def __init__(self, encryption_secrets: Sequence[str], lookup_secret: str) -> None:
        self.ciphers = {
            _derive_key_id(secret): AESGCM(_derive_key(secret, "encryption"))
            for secret in encryption_secrets
        }
        self.primary_key_id = _derive_key_id(encryption_secrets[0])
        self.lookup_key = _derive_key(lookup_secret, "lookup")
        self.lookup_key_id = _derive_key_id(lookup_secret)

    def get_application_name(self) -> str:
        """Return a name for database connections that tells which key this process writes with."""
        return APPLICATION_NAME_PREFIX + self.primary_key_id.hex()

    def encrypt_bytes(self, plaintext: bytes) -> bytes:
        nonce = os.urandom(_NONCE_LENGTH)
        ciphertext = self.ciphers[self.primary_key_id].encrypt(nonce, plaintext, None)
        return self.primary_key_id + nonce + ciphertext

    def decrypt_bytes(self, stored: bytes) -> bytes:
        cipher = self.ciphers[stored[:KEY_ID_LENGTH]]
        return cipher.decrypt(stored[KEY_ID_LENGTH:_HEADER_LENGTH], stored[_HEADER_LENGTH:], None)


# Column types are created at import time, so the keyring is process-wide.
_keyring: Keyring | None = None


def configure_keyring(settings: Settings) -> None:
    global _keyring
    _keyring = Keyring(
        [key.get_secret_value() for key in settings.encryption_keys],
        settings.lookup_key.get_secret_value(),
    )


def get_keyring() -> Keyring:
    if _keyring is None:
        raise RuntimeError("configure_keyring has not been called")
    return _keyring


def compute_lookup_hash(*parts: str) -> bytes:
    """Return a keyed hash of `parts`, for finding a row without storing readable values."""
    return hmac.digest(get_keyring().lookup_key, json.dumps(parts).encode(), hashlib.sha256)


class Encrypted(TypeDecorator[Any]):
    """A column that stores a value of `value_type` as encrypted JSON.

    Fields at their default are omitted, so changing a default needs a data migration.
    """

    impl = LargeBinary
    cache_ok = True

    def __init__(self, value_type: object) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[object] = TypeAdapter(cast(type[object], value_type))

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes | None:
        if value is None:
            return None
        return get_keyring().encrypt_bytes(self._adapter.dump_json(value, exclude_defaults=True))

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> object:
        if value is None:
            return None
        return self._adapter.validate_json(get_keyring().decrypt_bytes(value))
