from contextlib import ExitStack
from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import uuid4

import httpx2
import hypothesis
import pytest
import stamina
from fastapi.testclient import TestClient
from sqlalchemy import MetaData, NullPool, create_engine

from dev.clock import FixedClock
from dev.databases import create_temporary_database, migrate_database
from dev.emails import InMemoryEmailSender
from dev.passkeys import create_development_relying_party
from dev.receipts import FakeReceiptValidator
from dev.settings import create_development_settings
from plusvalo.app import create_api
from plusvalo.context import Providers, create_context
from plusvalo.domain.fx_rates import FxRate
from plusvalo.features.fx_rates.service import store_fx_rates
from tests.support.api_user import ApiUser
from tests.support.fake_market_data_provider import ScriptedMarketDataProvider
from tests.support.fake_push_sender import FakePushSender
from tests.support.fake_rate_provider import FakeRateProvider
from tests.support.fake_summarizer import ScriptedSummarizer
from tests.support.live_api import serve_in_thread
from tests.support.production_process import API_COMMAND, build_environment, run_production_process
from tests.support.scripted_server import run_scripted_server
from tests.support.smtp_server import run_smtp_server

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def disable_retry_delays():
    with stamina.set_testing(True, attempts=10, cap=True):
        yield


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def database_tables(database_url):
    """The migrated tables, each after the tables that it references."""
    metadata = MetaData()
    metadata.reflect(create_engine(database_url, poolclass=NullPool))
    return [table for table in metadata.sorted_tables if table.name != "alembic_version"]


@pytest.fixture
def settings(database_url):
    return create_development_settings(database_url)


@pytest.fixture
def clock():
    return FixedClock(datetime(2026, 12, 15, 12, tzinfo=UTC))


@pytest.fixture
def market_data():
    return ScriptedMarketDataProvider()


@pytest.fixture
def providers(market_data):
    return Providers(
        email_sender=InMemoryEmailSender(),
        fx_rate_provider=FakeRateProvider(),
        receipt_validator=FakeReceiptValidator(),
        relying_party=create_development_relying_party(),
        summarizer=ScriptedSummarizer(),
        push_sender=FakePushSender(),
        market_data_provider=market_data,
    )


@pytest.fixture
def context(settings, providers, clock, database_tables):
    """A context with empty tables and caches."""
    context = create_context(settings, providers, clock)
    with context.engine.begin() as connection:
        for table in reversed(database_tables):
            connection.execute(table.delete())
    yield context
    context.engine.dispose()


@pytest.fixture
def second_context(context, settings, providers, clock):
    """The context of another process on the same database."""
    second_context = create_context(settings, providers, clock)
    yield second_context
    second_context.engine.dispose()


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def client(api, context):
    api.state.context = context
    with TestClient(api, client=("127.0.0.1", 50000)) as test_client:
        yield test_client


@pytest.fixture
def live_client(api, context):
    """A client over a socket. A test module uses it by returning it from its own `client`."""
    api.state.context = context
    with serve_in_thread(api) as socket_client:
        yield socket_client


@pytest.fixture
def user(client, context):
    return ApiUser(client, context, "ana@example.com")


@pytest.fixture
def other_user(client, context):
    return ApiUser(client, context, "bruno@example.com")


@pytest.fixture
def pro_user(client, context):
    user = ApiUser(client, context, "carmen@example.com")
    user.set_plan("pro")
    return user


@pytest.fixture
def store_rates(context):
    """Return a function that stores fixings: `store_rates("USD", {"2025-03-03": "1.10"})`."""

    def store_currency_rates(currency, rate_by_date):
        rates = [
            FxRate(date.fromisoformat(day), currency, Decimal(rate))
            for day, rate in rate_by_date.items()
        ]
        with context.session_factory.begin() as session:
            store_fx_rates(session, rates)

    return store_currency_rates


@pytest.fixture(scope="session")
def http_client():
    with httpx2.Client(trust_env=False) as client:
        yield client


@pytest.fixture
def scripted_server():
    with run_scripted_server() as server:
        yield server


@pytest.fixture
def mailbox():
    with run_smtp_server() as smtp_mailbox:
        yield smtp_mailbox


@pytest.fixture
def start_production(context, mailbox, scripted_server, tmp_path):
    """Return a function that starts a production process. `scripted_server` is its ECB."""
    environment = build_environment(context.settings, mailbox.port, scripted_server.url)
    with ExitStack() as stack:

        def start_process(command=API_COMMAND, **variables):
            log_path = tmp_path / f"{uuid4()}.log"
            return stack.enter_context(
                run_production_process(command, environment | variables, log_path)
            )

        yield start_process
