"""No route's number of SQL statements depends on how many rows the account has."""

import threading
from contextlib import contextmanager

import pytest
from sqlalchemy import event

from tests.support.api_user import build_trade_body
from tests.support.sample_account import YEAR, SampleAccount, list_get_requests

BACKGROUND_THREAD_PREFIXES = ("market-data", "import")


@contextmanager
def record_statements(engine):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        if not threading.current_thread().name.startswith(BACKGROUND_THREAD_PREFIXES):
            statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


class QueryCounter:
    """Sends requests with empty caches, and keeps the number of statements of each route."""

    def __init__(self, account):
        self.user = account.user
        self.values = account.get_parameter_values()
        self.count_by_route = {}

    def send_request(self, method, path, **options):
        self.user.context.clear_caches()
        with record_statements(self.user.context.engine) as statements:
            response = self.user.request(method, path.format(**self.values), **options)
        assert response.is_success, f"{method} {path}: {response.text}"
        self.count_by_route[f"{method} {path}"] = len(statements)
        return response


def count_read_queries(account, api):
    counter = QueryCounter(account)
    for path, params in list_get_requests(api, counter.values):
        counter.send_request("GET", path, params=params)
    return counter.count_by_route


def count_write_queries(account, imported_asset_count):
    counter = QueryCounter(account)
    values, send_request = counter.values, counter.send_request
    trade = build_trade_body("buy", values["asset_id"], f"{YEAR}-12-10", "1", "9")
    sale = {"portfolioId": values["portfolio_id"], "assetId": values["asset_id"], "quantity": "1"}
    batch = account.upload_new_assets(imported_asset_count)
    selection = {"rowIndexes": [row["index"] for row in batch.list_rows()]}
    values["import_id"] = batch.id

    send_request("POST", "/imports/{import_id}/commit", json=selection)
    send_request("POST", "/imports/{import_id}/undo")
    response = send_request("POST", "/portfolios/{portfolio_id}/transactions", json=trade)
    values["transaction_id"] = response.json()["id"]
    send_request("PUT", "/transactions/{transaction_id}", json=trade | {"quantity": "2"})
    send_request("DELETE", "/transactions/{transaction_id}")
    send_request("POST", "/sale-simulations", json=sale)
    send_request("PUT", "/assets/{asset_id}/manual-prices/{price_date}", json={"value": "9"})
    send_request("POST", "/assets", json={"type": "share", "name": "New", "currency": "EUR"})
    send_request("POST", "/portfolios", json={"name": "New", "kind": "real"})
    send_request("DELETE", "/portfolios/{portfolio_id}")
    send_request("DELETE", "/account")
    return counter.count_by_route


@pytest.fixture
def create_account(store_rates):
    store_rates("USD", {f"{YEAR}-12-15": "1.10"})

    def create_sample_account(user, asset_count):
        user.set_plan("pro")
        account = SampleAccount(user)
        account.add_assets(asset_count)
        return account

    return create_sample_account


@pytest.fixture
def small_account(create_account, user):
    return create_account(user, 1)


@pytest.fixture
def large_account(create_account, other_user):
    account = create_account(other_user, 1)
    for asset_count in (1, 4):
        account.add_assets(asset_count)
    return account


def test_query_count_of_each_get_route_is_constant(api, small_account, large_account):
    assert count_read_queries(large_account, api) == count_read_queries(small_account, api)


def test_query_count_of_each_main_write_is_constant(small_account, large_account):
    assert count_write_queries(large_account, 6) == count_write_queries(small_account, 1)
