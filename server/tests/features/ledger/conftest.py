import pytest

from tests.support.api_user import build_trade_body


@pytest.fixture
def portfolio_id(user):
    return user.create_portfolio()


@pytest.fixture
def second_portfolio_id(user, portfolio_id):
    user.set_plan("pro")
    return user.create_portfolio(name="Second")


@pytest.fixture
def asset_id(user):
    return user.create_asset(name="Telefónica", isin="ES0178430E18")


@pytest.fixture
def purchase_id(user, portfolio_id, asset_id):
    """A purchase of 10 units at 100 on 2025-03-01."""
    return user.create_transaction(
        portfolio_id, build_trade_body("buy", asset_id, "2025-03-01", "10", "100")
    )


@pytest.fixture
def sale_id(user, portfolio_id, asset_id, purchase_id):
    """A sale of all 10 units at 120 on 2025-06-02."""
    return user.create_transaction(
        portfolio_id, build_trade_body("sell", asset_id, "2025-06-02", "10", "120")
    )
