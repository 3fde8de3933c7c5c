from concurrent.futures import ThreadPoolExecutor

from tests.support.api_user import build_trade_body, get_refusal

EXCEEDS_HOLDINGS = (409, "quantity_exceeds_holdings")


def build_sale_body(asset_id, quantity, trade_date="2025-06-02"):
    return build_trade_body("sell", asset_id, trade_date, quantity, "120")


def build_transfer_body(asset_id, target_portfolio_id):
    return {
        "type": "custody_transfer",
        "assetId": asset_id,
        "tradeDate": "2025-04-01",
        "quantity": "10",
        "targetPortfolioId": target_portfolio_id,
    }


def test_sale_above_holdings_is_refused_naming_asset_and_date(
    user, portfolio_id, asset_id, purchase_id
):
    response = user.post_transaction(portfolio_id, build_sale_body(asset_id, "10.5"))

    assert get_refusal(response) == EXCEEDS_HOLDINGS
    assert response.json()["params"] == {
        "assetId": asset_id,
        "assetName": "Telefónica",
        "date": "2025-06-02",
        "missingQuantity": "0.5",
    }


def test_sale_before_the_purchase_is_refused(user, portfolio_id, asset_id, purchase_id):
    response = user.post_transaction(portfolio_id, build_sale_body(asset_id, "1", "2025-02-28"))

    assert get_refusal(response) == EXCEEDS_HOLDINGS


def test_backdated_sale_that_uncovers_a_later_sale_is_refused(
    user, portfolio_id, asset_id, sale_id
):
    response = user.post_transaction(portfolio_id, build_sale_body(asset_id, "1", "2025-04-01"))

    assert get_refusal(response) == EXCEEDS_HOLDINGS


def test_deleting_a_sold_purchase_is_refused(user, purchase_id, sale_id):
    assert get_refusal(user.delete(f"/transactions/{purchase_id}")) == EXCEEDS_HOLDINGS


def test_moving_a_sold_purchase_to_another_asset_is_refused(user, purchase_id, sale_id):
    body = build_trade_body("buy", user.create_asset(), "2025-03-01", "10", "100")

    assert get_refusal(user.put(f"/transactions/{purchase_id}", json=body)) == EXCEEDS_HOLDINGS


def test_refused_write_changes_nothing(user, purchase_id, sale_id):
    expected = user.get_json("/transactions")

    user.delete(f"/transactions/{purchase_id}")

    assert user.get_json("/transactions") == expected


def test_holdings_are_checked_per_portfolio(user, second_portfolio_id, asset_id, purchase_id):
    response = user.post_transaction(second_portfolio_id, build_sale_body(asset_id, "1"))

    assert get_refusal(response) == EXCEEDS_HOLDINGS


def test_transferred_units_can_be_sold_in_the_target(
    user, portfolio_id, second_portfolio_id, asset_id, purchase_id
):
    user.create_transaction(portfolio_id, build_transfer_body(asset_id, second_portfolio_id))

    response = user.post_transaction(second_portfolio_id, build_sale_body(asset_id, "10"))

    assert response.status_code == 201


def test_custody_transfer_to_another_tax_scope_is_refused(
    user, portfolio_id, asset_id, purchase_id
):
    user.set_plan("pro")
    body = build_transfer_body(asset_id, user.create_portfolio(kind="other"))

    response = user.post_transaction(portfolio_id, body)

    assert get_refusal(response) == (409, "custody_transfer_outside_scope")


def test_deleting_the_source_of_a_custody_transfer_with_sold_units_is_refused(
    user, portfolio_id, second_portfolio_id, asset_id, purchase_id
):
    user.create_transaction(portfolio_id, build_transfer_body(asset_id, second_portfolio_id))
    user.create_transaction(second_portfolio_id, build_sale_body(asset_id, "10"))

    assert get_refusal(user.delete(f"/portfolios/{portfolio_id}")) == EXCEEDS_HOLDINGS


def test_only_one_of_several_concurrent_sales_gets_the_last_units(
    user, portfolio_id, asset_id, purchase_id
):
    body = build_sale_body(asset_id, "10")

    with ThreadPoolExecutor(8) as executor:
        futures = [executor.submit(user.post_transaction, portfolio_id, body) for _ in range(8)]

    assert sorted(future.result().status_code for future in futures) == [201] + [409] * 7


def test_deletion_that_moves_another_assets_sale_before_its_purchase_is_refused(
    user, portfolio_id, asset_id
):
    def create_trade(trade_type, traded_id, trade_date, **fields):
        body = build_trade_body(trade_type, traded_id, trade_date, "1", "9", **fields)
        return user.create_transaction(portfolio_id, body)

    earlier_purchase_id = create_trade("buy", asset_id, "2025-01-02")
    other_id = create_trade("buy", user.create_asset(), "2025-03-03", executionTime="15:00")
    # Without a time, the sale follows the 15:00 trade and thus the 10:00 purchase.
    create_trade("sell", asset_id, "2025-03-03")
    create_trade("buy", asset_id, "2025-03-03", executionTime="10:00")
    assert user.delete(f"/transactions/{earlier_purchase_id}").is_success

    response = user.delete(f"/transactions/{other_id}")

    assert get_refusal(response) == (409, "quantity_exceeds_holdings")
