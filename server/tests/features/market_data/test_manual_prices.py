import pytest
from sqlalchemy import text

from tests.support.api_user import build_trade_body, get_refusal


@pytest.fixture
def asset_id(user):
    asset_id = user.create_asset()
    body = build_trade_body("buy", asset_id, "2026-03-02", "10", "40")
    user.create_transaction(user.create_portfolio(), body)
    return asset_id


def put_price(user, asset_id, value, price_date="2026-12-15"):
    return user.put(f"/assets/{asset_id}/manual-prices/{price_date}", json={"value": value})


def get_total_value(user):
    return user.get_json("/portfolios")["totals"]["valueEur"]


def test_manual_price_values_the_holding_and_can_be_replaced(user, asset_id):
    put_price(user, asset_id, "45")
    assert get_total_value(user) == "450.00"

    put_price(user, asset_id, "46")
    assert get_total_value(user) == "460.00"


def test_deleting_the_manual_price_restores_the_trade_price(user, asset_id):
    put_price(user, asset_id, "45")

    user.delete(f"/assets/{asset_id}/manual-prices/2026-12-15")

    assert get_total_value(user) == "400.00"


@pytest.mark.parametrize(
    ("value", "price_date", "expected_code"),
    [
        ("45", "2026-12-16", "future_price_date"),
        ("45", "0001-01-01", "invalid_request"),
        ("0", "2026-12-15", "invalid_request"),
    ],
)
def test_invalid_manual_price_is_refused(user, asset_id, value, price_date, expected_code):
    assert get_refusal(put_price(user, asset_id, value, price_date)) == (422, expected_code)


def test_manual_price_is_stored_encrypted(user, asset_id, context):
    put_price(user, asset_id, "123456.78")

    with context.session_factory() as session:
        assert b"123456.78" not in session.scalar(text("SELECT price FROM manual_prices"))


def test_merge_keeps_the_follow_and_the_manual_prices(user, asset_id):
    target_id = user.create_asset(name="Target")
    user.put(f"/follows/{asset_id}")
    put_price(user, asset_id, "41", "2026-12-01")
    put_price(user, asset_id, "42")
    put_price(user, target_id, "43")

    user.post_json(f"/assets/{asset_id}/merge", {"targetAssetId": target_id})

    overview = user.get_json(f"/assets/{target_id}/overview")
    assert overview["isFollowed"]
    assert [price["value"] for price in overview["manualPrices"]] == ["43", "41"]
