from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import text

from plusvalo.context import create_context
from plusvalo.core.encryption import APPLICATION_NAME_PREFIX
from plusvalo.features.keys.service import rotate_encryption_key
from plusvalo.schema import load_metadata
from tests.support.api_user import ApiUser
from tests.support.filled_account import fill_account
from tests.support.importer import wait_until
from tests.support.live_api import TIMEOUT_SECONDS

NEW_KEY = SecretStr("a-second-key-of-at-least-32-characters")


@pytest.fixture
def run_api(api, context):
    """Return a context manager that runs the API with changed settings and yields a user."""
    context.engine.dispose()

    @contextmanager
    def run_with_settings(**changes):
        settings = context.settings.model_copy(update=changes)
        api.state.context = create_context(settings, context.providers, context.clock)
        try:
            with TestClient(api) as client:
                yield ApiUser(client, api.state.context, "ana@example.com")
        finally:
            api.state.context.engine.dispose()

    return run_with_settings


def read_decrypted_rows(context):
    """Return every table's rows, except those that each `run_api` adds."""
    with context.engine.connect() as connection:
        return {
            table.name: connection.execute(table.select().order_by(*table.primary_key)).all()
            for table in load_metadata().sorted_tables
            if table.name not in ("used_keys", "auth_sessions")
        }


def count_primary_keys_in_use(context):
    query = text("""
        SELECT count(DISTINCT application_name) FROM pg_stat_activity
        WHERE datname = current_database() AND starts_with(application_name, :prefix)
    """)
    with context.engine.connect() as connection:
        return connection.scalar(query, {"prefix": APPLICATION_NAME_PREFIX})


def test_all_data_is_readable_without_the_old_key_after_a_rotation(run_api, settings):
    with run_api() as user:
        fill_account(user)
        expected_rows = read_decrypted_rows(user.context)

    with run_api(encryption_keys=[NEW_KEY, *settings.encryption_keys]) as user:
        wait_until(lambda: count_primary_keys_in_use(user.context) == 1)
        with user.context.session_factory() as session:
            rotate_encryption_key(session)

    with run_api(encryption_keys=[NEW_KEY]) as user:
        assert read_decrypted_rows(user.context) == expected_rows


def test_rotation_is_refused_while_a_process_writes_with_the_old_key(
    user, settings, start_production
):
    keys = ",".join(key.get_secret_value() for key in (NEW_KEY, *settings.encryption_keys))

    process = start_production(["plusvalo.rotate_keys"], ENCRYPTION_KEYS=keys)

    assert process.wait(TIMEOUT_SECONDS) != 0
    assert "has another first key in ENCRYPTION_KEYS" in process.read_log()


def test_wrong_encryption_key_stops_the_production_api(user, start_production):
    process = start_production(ENCRYPTION_KEYS=NEW_KEY.get_secret_value())

    assert process.wait(TIMEOUT_SECONDS) != 0
    assert "RuntimeError: ENCRYPTION_KEYS lacks the key" in process.read_log()


def test_wrong_lookup_key_stops_the_startup(run_api):
    with run_api():
        pass

    with pytest.raises(RuntimeError, match="LOOKUP_KEY differs"), run_api(lookup_key=NEW_KEY):
        pass
