"""Verification and rotation of the encryption keys."""

from typing import Any

from sqlalchemy import Column, LargeBinary, delete, func, select, text, type_coerce, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plusvalo.core.encryption import APPLICATION_NAME_PREFIX, KEY_ID_LENGTH, Encrypted, get_keyring
from plusvalo.features.keys.models import KeyPurpose, UsedKeyRecord
from plusvalo.schema import load_metadata

_ROTATION_BATCH_SIZE = 2000


def verify_keys(session: Session) -> None:
    """Raise RuntimeError unless the configured keys can read all stored data."""
    keyring = get_keyring()
    for record in session.scalars(select(UsedKeyRecord)):
        if record.purpose == KeyPurpose.LOOKUP and record.key_id != keyring.lookup_key_id:
            raise RuntimeError(
                "LOOKUP_KEY differs from the key that this database was written with"
            )
        if record.purpose == KeyPurpose.ENCRYPTION and record.key_id not in keyring.ciphers:
            raise RuntimeError(f"ENCRYPTION_KEYS lacks the key with id {record.key_id.hex()}")
    current_keys = [
        {"purpose": KeyPurpose.LOOKUP, "key_id": keyring.lookup_key_id},
        {"purpose": KeyPurpose.ENCRYPTION, "key_id": keyring.primary_key_id},
    ]
    session.execute(insert(UsedKeyRecord).values(current_keys).on_conflict_do_nothing())


def rotate_encryption_key(session: Session) -> int:
    """Re-encrypt every value under the primary key and return the number of values changed.

    Each batch is committed, so the API can keep running and an interrupted rotation can resume.
    """
    verify_keys(session)
    _require_one_primary_key(session)
    value_count = 0
    for table in load_metadata().sorted_tables:
        for column in table.columns:
            if isinstance(column.type, Encrypted):
                while batch_count := _reencrypt_batch(session, column):
                    value_count += batch_count
                    session.commit()
    session.execute(
        delete(UsedKeyRecord).where(
            UsedKeyRecord.purpose == KeyPurpose.ENCRYPTION,
            UsedKeyRecord.key_id != get_keyring().primary_key_id,
        )
    )
    session.commit()
    return value_count


def _require_one_primary_key(session: Session) -> None:
    """Refuse to retire a key that a running process still encrypts new values with."""
    application_names = session.scalars(
        text("SELECT application_name FROM pg_stat_activity WHERE datname = current_database()")
    )
    own_name = get_keyring().get_application_name()
    for name in application_names:
        if name.startswith(APPLICATION_NAME_PREFIX) and name != own_name:
            raise RuntimeError(
                f"The process {name} has another first key in ENCRYPTION_KEYS. Restart it first"
            )


def _reencrypt_batch(session: Session, column: Column[Any]) -> int:
    keyring = get_keyring()
    key_columns = list(column.table.primary_key)
    stored_bytes = type_coerce(column, LargeBinary)
    rows = session.execute(
        select(stored_bytes, *key_columns)
        .where(func.substring(stored_bytes, 1, KEY_ID_LENGTH) != keyring.primary_key_id)
        .limit(_ROTATION_BATCH_SIZE)
        .with_for_update(key_share=True)
    ).all()
    for stored, *key_values in rows:
        reencrypted = keyring.encrypt_bytes(keyring.decrypt_bytes(stored))
        session.execute(
            update(column.table)
            .where(*(key == value for key, value in zip(key_columns, key_values, strict=True)))
            .values({column: type_coerce(reencrypted, LargeBinary)})
        )
    return len(rows)
