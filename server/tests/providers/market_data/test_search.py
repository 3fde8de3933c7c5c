from uuid import uuid4

import pytest

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.protocol import Listing

ISIN = "IE00B4L5Y983"
ETF = Asset(id=uuid4(), type=AssetType.ETF, name="World", currency="EUR", isin=ISIN)


def build_result(symbol="WRLD.AS", **fields):
    return {"symbol": symbol, "name": "World", "type": "etf", "currency": "EUR", **fields}


def test_search_returns_listings_and_encodes_the_query(server, create_provider):
    server.queue_response([build_result(isin=ISIN, ticker="WRLD")])

    listings = create_provider().search_listings("a/b & c?")

    assert server.requests[0].path == "/search/a%2Fb%20%26%20c%3F?key=secret-key"
    assert listings == [
        Listing(
            quote_source_id="main:WRLD.AS",
            name="World",
            currency="EUR",
            type=AssetType.ETF,
            ticker="WRLD",
            isin=ISIN,
        )
    ]


@pytest.mark.parametrize(("code", "expected"), [("GBp", "GBX"), ("ZAc", "ZAC"), ("gbp", "GBP")])
def test_currency_keeps_its_unit(server, create_provider, code, expected):
    server.queue_response([build_result(currency=code)])

    assert create_provider().search_listings("world")[0].currency == expected


def test_unsupported_and_incomplete_results_are_skipped(server, create_provider):
    server.queue_response([build_result(type="bond"), build_result(currency=None), None])

    assert create_provider().search_listings("world") == []


def test_query_without_letters_or_digits_is_not_sent(server, create_provider):
    assert create_provider().search_listings("..") == []
    assert server.requests == []


def test_search_continues_past_a_failing_source_without_retrying(server, create_provider):
    server.queue_response("", 429)
    server.queue_response([build_result()])

    (listing,) = create_provider(source_names=("first", "second")).search_listings("world")

    assert listing.quote_source_id == "second:WRLD.AS"


def test_search_fails_instead_of_waiting_for_the_request_limit(server, create_provider):
    server.queue_response([])
    provider = create_provider(requests_per_minute=1)
    provider.search_listings("world")

    with pytest.raises(ProviderError, match="requests_per_minute"):
        provider.search_listings("world")


def test_lookup_by_isin_prefers_the_currency_of_the_asset(server, create_provider):
    server.queue_response(
        [
            build_result("OTHER.AS", isin="IE00BK5BQT80"),
            build_result("WRLD.L", isin=ISIN, currency="USD"),
            build_result("WRLD.AS", isin=ISIN),
        ]
    )

    assert create_provider().find_listing(ETF).quote_source_id == "main:WRLD.AS"


def test_lookup_rejects_another_isin(server, create_provider):
    server.queue_response([build_result(isin="IE00BK5BQT80")])

    assert create_provider().find_listing(ETF) is None


def test_lookup_of_a_coin_needs_a_coin_with_exactly_its_symbol(server, create_provider):
    coin = Asset(id=uuid4(), type=AssetType.CRYPTO, name="Bitcoin", currency="EUR", ticker="BTC")
    server.queue_response(
        [
            build_result("BTC.US", ticker="BTC"),
            build_result("wrapped", ticker="WBTC", type="crypto"),
            build_result("bitcoin", ticker="btc", type="crypto"),
        ]
    )

    assert create_provider().find_listing(coin).quote_source_id == "main:bitcoin"
