from decimal import Decimal

import pytest

from dev.market_data.provider import FakeMarketDataProvider
from plusvalo.features.market_data.jobs import refresh_market_data
from tests.support.api_user import build_trade_body


@pytest.fixture
def market_data():
    return FakeMarketDataProvider()


@pytest.fixture(autouse=True)
def attach_context(market_data, context):
    market_data.context = context


def test_fake_closes_pass_through_the_trade_prices_and_follow_a_split(user, market_data):
    portfolio_id, asset_id = user.create_portfolio(), user.create_asset(isin="XX0000000001")
    split = {"type": "split", "assetId": asset_id, "newUnits": 10, "oldUnits": 1}
    user.create_transaction(
        portfolio_id, build_trade_body("buy", asset_id, "2026-12-01", "2", "500")
    )
    user.create_transaction(portfolio_id, {**split, "tradeDate": "2026-12-08"})

    market_data.update_anchored_closes()

    points = user.get_json(f"/portfolios/{portfolio_id}/performance")["points"]
    values = [Decimal(point["valueEur"]) for point in points[1:]]
    assert values[0] == 1000
    assert 800 < min(values) < max(values) < 1200


def test_catalogue_result_has_a_price_and_labelled_news(user):
    (item,) = user.get_json("/listings", query="telefonica")["items"]

    asset_id = user.post_json("/assets", item)["id"]

    assert user.get_json(f"/assets/{asset_id}/overview")["price"]["date"] == "2026-12-15"
    news_items = user.get_json("/news", assetId=asset_id)["items"]
    assert {news_item["publisher"] for news_item in news_items} == {"Noticia ilustrativa"}


def test_performance_has_the_three_indices(user, context, store_rates):
    store_rates("USD", {"2026-12-01": "1.1"})
    portfolio_id = user.create_portfolio()
    body = build_trade_body("buy", user.create_asset(), "2026-12-01", "2", "500")
    user.create_transaction(portfolio_id, body)

    refresh_market_data(context)

    benchmarks = user.get_json(f"/portfolios/{portfolio_id}/performance")["benchmarks"]
    assert [item["name"] for item in benchmarks] == ["IBEX 35", "S&P 500", "MSCI World"]
