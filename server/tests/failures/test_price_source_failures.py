from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from plusvalo.features.market_data.closes import store_listings
from plusvalo.features.market_data.jobs import refresh_market_data
from plusvalo.providers.market_data import endpoint
from plusvalo.providers.market_data.adapter import ConfiguredMarketDataProvider
from plusvalo.providers.market_data.config import MarketDataConfig
from plusvalo.providers.market_data.protocol import Listing
from tests.support.api_user import build_trade_body
from tests.support.importer import wait_until
from tests.support.live_api import TIMEOUT_SECONDS

CLOSES = [{"date": "2026-12-14", "close": "12"}]
LISTING = Listing(quote_source_id="main:EXA", name="Example SA", currency="EUR")
# More than the API has worker threads (40) or database connections.
CONCURRENT_REQUEST_COUNT = 45


@pytest.fixture
def market_data(scripted_server, http_client):
    scripted_server.set_response(CLOSES)
    source = {
        "history": {
            "url": scripted_server.url + "/eod/{symbol}",
            "dates_path": "map(&date, @)",
            "closes_path": "map(&close, @)",
        },
        "search": {"url": scripted_server.url + "/search/{query}", "results_path": "@"},
    }
    return ConfiguredMarketDataProvider(http_client, MarketDataConfig(sources={"main": source}), {})


def buy_listed_asset(user):
    """Buy 10 units at 10 EUR of an asset whose closes are then fetched in the background."""
    with user.context.session_factory.begin() as session:
        store_listings(session, [LISTING])
    asset_id = user.create_asset(quoteSourceId=LISTING.quote_source_id)
    trade = build_trade_body("buy", asset_id, "2026-03-02", "10", "10")
    user.create_transaction(user.create_portfolio(), trade)


def get_total_value(user):
    return user.get_json("/portfolios")["totals"]["valueEur"]


def test_last_trade_price_applies_until_a_hanging_source_answers(user, scripted_server):
    scripted_server.resume_event.clear()
    buy_listed_asset(user)
    wait_until(lambda: scripted_server.requests)
    assert get_total_value(user) == "100.00"

    scripted_server.resume_event.set()

    assert wait_until(lambda: get_total_value(user) == "120.00")


@pytest.mark.parametrize(
    "content",
    ["<html>", b"\xff\xfe\x00", "[" * 100_000, [{"date": "yesterday", "close": "high"}]],
    ids=["html", "binary", "deeply nested", "wrong values"],
)
def test_last_trade_price_applies_until_the_source_sends_valid_closes(
    user, context, clock, scripted_server, caplog, content
):
    scripted_server.set_response(content)
    buy_listed_asset(user)
    wait_until(lambda: caplog.text)
    assert "Fetching the closes of main:EXA failed" in caplog.text
    assert get_total_value(user) == "100.00"

    scripted_server.set_response(CLOSES)
    clock.advance_time(timedelta(minutes=15))
    refresh_market_data(context)

    assert get_total_value(user) == "120.00"


def test_hanging_search_times_out_and_lists_own_assets(user, scripted_server, monkeypatch):
    monkeypatch.setattr(endpoint, "INTERACTIVE_TIMEOUT_SECONDS", 0.05)
    asset_id = user.create_asset()
    scripted_server.resume_event.clear()

    result = user.get_json("/listings", query="Example")

    assert result["providerStatus"] == "unavailable"
    assert [item["assetId"] for item in result["items"]] == [asset_id]


def test_api_answers_while_searches_hang(user, settings, scripted_server, monkeypatch):
    monkeypatch.setattr(endpoint, "INTERACTIVE_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    scripted_server.resume_event.clear()
    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        for index in range(CONCURRENT_REQUEST_COUNT):
            executor.submit(user.get_json, "/listings", query=f"company {index}")
        wait_until(lambda: len(scripted_server.requests) > 2 * settings.database_pool_size)

        response = user.get("/portfolios")
        scripted_server.resume_event.set()

    assert response.status_code == 200
