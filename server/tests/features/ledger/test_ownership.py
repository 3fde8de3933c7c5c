import pytest

from tests.support.api_user import build_trade_body

DEPOSIT = {"type": "deposit", "tradeDate": "2025-03-01", "amount": "1", "currency": "EUR"}


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/portfolios/{portfolio_id}", {"name": "A", "kind": "real"}),
        ("DELETE", "/portfolios/{portfolio_id}", None),
        ("GET", "/portfolios/{portfolio_id}/transactions", None),
        ("POST", "/portfolios/{portfolio_id}/transactions", DEPOSIT),
        ("GET", "/assets/{asset_id}", None),
        ("PUT", "/assets/{asset_id}", {"type": "etf", "name": "A", "currency": "EUR"}),
        ("DELETE", "/assets/{asset_id}", None),
        ("GET", "/transactions?assetId={asset_id}", None),
        ("GET", "/transactions/{transaction_id}", None),
        ("PUT", "/transactions/{transaction_id}", DEPOSIT),
        ("DELETE", "/transactions/{transaction_id}", None),
    ],
)
def test_another_users_resource_is_not_found(
    other_user, portfolio_id, asset_id, purchase_id, method, path, body
):
    url = path.format(portfolio_id=portfolio_id, asset_id=asset_id, transaction_id=purchase_id)

    assert other_user.request(method, url, json=body).status_code == 404


def test_transaction_cannot_name_another_users_asset(other_user, asset_id):
    body = build_trade_body("buy", asset_id, "2025-03-01", "1", "1")

    assert other_user.post_transaction(other_user.create_portfolio(), body).status_code == 404


def test_asset_cannot_be_merged_into_another_users_asset(other_user, asset_id):
    path = f"/assets/{other_user.create_asset()}/merge"

    assert other_user.post(path, json={"targetAssetId": asset_id}).status_code == 404
