from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx2
import pytest
from sqlalchemy import NullPool, create_engine, text

from dev.clock import FixedClock
from dev.databases import connect_to_server
from plusvalo.core.clock import Clock
from tests.support.api_user import ApiUser, get_refusal
from tests.support.importer import Batch, Importer, build_row, build_template, wait_until

ROW_INDEXES = [0, 1]
# A commit writes these tables in this order: with INSERT, with COPY and with UPDATE.
COMMIT_TABLES = ["assets", "transactions", "import_rows"]


@pytest.fixture
def clock():
    """A production process checks sessions against the real time."""
    return FixedClock(Clock().get_now())


@pytest.fixture
def batch(user):
    rows = [build_row("buy", "2025-03-03", "10", "5"), build_row("sell", "2025-06-02", "4", "6")]
    return Importer(user).upload_files(build_template(*rows))


@pytest.fixture
def admin_engine(database_url):
    return create_engine(database_url, poolclass=NullPool)


@contextmanager
def pause_commit(admin_engine, batch, table_name):
    """Yield the future of a commit request that is about to write `table_name`."""
    waiting_query = text(
        f"SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = '{table_name}'::regclass"
    )
    with ThreadPoolExecutor() as executor, admin_engine.connect() as connection:
        connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        future = executor.submit(batch.post_commit, ROW_INDEXES)
        wait_until(lambda: connection.scalar(waiting_query))
        yield future


def drop_api_connections(admin_engine):
    with admin_engine.connect() as connection:
        connection.execute(
            text("""
                SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
                WHERE datname = current_database() AND starts_with(application_name, 'plusvalo')
            """)
        )


def read_import_state(user, batch):
    """Return the batch's status, the number of assets and the number of transactions."""
    counts = [len(user.get_json(path)["items"]) for path in ("/assets", "/transactions")]
    return batch.get_summary()["status"], *counts


def test_commit_of_a_killed_process_writes_nothing_and_can_be_repeated(
    user, context, batch, admin_engine, start_production
):
    process = start_production()
    device = ApiUser(process.connect_client(), context, user.email)

    with pause_commit(admin_engine, Batch(device, batch.id), COMMIT_TABLES[-1]) as commit:
        process.kill()
        assert isinstance(commit.exception(), httpx2.TransportError)

    assert read_import_state(user, batch) == ("review", 0, 0)
    batch.post_commit(ROW_INDEXES)
    assert read_import_state(user, batch) == ("committed", 1, 2)


@pytest.mark.parametrize("table_name", COMMIT_TABLES)
def test_commit_that_loses_its_connection_writes_nothing_and_can_be_repeated(
    user, batch, admin_engine, table_name
):
    with pause_commit(admin_engine, batch, table_name) as commit:
        drop_api_connections(admin_engine)

    assert get_refusal(commit.result()) == (503, "service_unavailable")
    assert read_import_state(user, batch) == ("review", 0, 0)
    batch.post_commit(ROW_INDEXES)
    assert read_import_state(user, batch) == ("committed", 1, 2)


def test_dropped_idle_connections_fail_no_request(user, admin_engine):
    user.create_portfolio()

    drop_api_connections(admin_engine)

    assert len(user.get_json("/portfolios")["items"]) == 1


@pytest.mark.parametrize("market_data", [None])
def test_cached_ledger_is_not_served_after_a_failover_that_lost_a_write(user, admin_engine):
    user.create_asset()
    user.get_json("/assets")

    drop_api_connections(admin_engine)
    with admin_engine.begin() as connection:
        connection.execute(text("DELETE FROM assets"))

    assert user.get_json("/assets")["items"] == []


def test_api_answers_503_while_the_database_refuses_connections(user, admin_engine, database_url):
    statement = f"ALTER DATABASE {admin_engine.url.database} ALLOW_CONNECTIONS"
    with connect_to_server(database_url) as connection:
        connection.execute(text(f"{statement} false"))
        try:
            user.context.engine.dispose()
            response = user.get("/portfolios")
        finally:
            connection.execute(text(f"{statement} true"))

    assert get_refusal(response) == (503, "service_unavailable")
    assert user.get("/portfolios").status_code == 200
