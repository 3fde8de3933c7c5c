import pytest

from tests.support.api_user import build_trade_body
from tests.support.fake_market_data_provider import LISTED_ISIN


@pytest.fixture
def asset_id(user, market_data):
    market_data.add_listing({"2025-12-15": "100", "2026-12-14": "125", "2026-12-15": "120"})
    return user.create_asset(isin=LISTED_ISIN)


@pytest.fixture
def portfolio_id(user, asset_id):
    """A portfolio that bought 10 units at 100 exactly one year ago. They now close at 120."""
    portfolio_id = user.create_portfolio()
    body = build_trade_body("buy", asset_id, "2025-12-15", "10", "100")
    user.create_transaction(portfolio_id, body)
    return portfolio_id
