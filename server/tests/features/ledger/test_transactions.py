from uuid import uuid4

import pytest

from tests.support.api_user import build_trade_body, get_refusal

CASH_FIELDS = {"amount": "25.50", "currency": "EUR"}


def list_items(user, **params):
    return user.get_json("/transactions", **params)["items"]


@pytest.mark.parametrize(
    "fields",
    [
        {
            "type": "buy",
            "quantity": "0.00000001",
            "unitPrice": "9",
            "currency": "USD",
            "eurRate": "1.1",
        },
        {"type": "sell", "quantity": "4", "unitPrice": "9", "currency": "EUR", "fees": "1.5"},
        {"type": "dividend", **CASH_FIELDS, "spanishWithholding": "4.85"},
        {"type": "dividend_reversal", **CASH_FIELDS},
        {"type": "interest", **CASH_FIELDS},
        {"type": "deposit", **CASH_FIELDS},
        {"type": "withdrawal", **CASH_FIELDS},
        {"type": "fee", **CASH_FIELDS, "kind": "custody"},
        {"type": "rights_sale", **CASH_FIELDS},
        {"type": "capital_return", **CASH_FIELDS},
        {"type": "split", "newUnits": 3, "oldUnits": 1},
        {"type": "bonus_shares", "quantity": "2"},
        {"type": "staking_reward", "quantity": "0.5", "unitPrice": "3", "currency": "EUR"},
    ],
    ids=lambda fields: fields["type"],
)
def test_saved_transaction_reads_back_unchanged(user, portfolio_id, asset_id, purchase_id, fields):
    body = {"assetId": asset_id, "tradeDate": "2025-04-01", **fields}

    stored = user.get_json(f"/transactions/{user.create_transaction(portfolio_id, body)}")

    assert {name: stored[name] for name in fields} == fields


def test_total_amount_is_quantity_times_price(user, purchase_id):
    assert user.get_json(f"/transactions/{purchase_id}")["totalAmount"] == "1000.00"


def test_edit_replaces_the_details(user, asset_id, purchase_id):
    body = build_trade_body("buy", asset_id, "2025-02-01", "7", "100")

    user.put(f"/transactions/{purchase_id}", json=body)

    assert [(item["id"], item["quantity"]) for item in list_items(user)] == [(purchase_id, "7")]


def test_delete_removes_the_transaction(user, purchase_id, sale_id):
    user.delete(f"/transactions/{sale_id}")

    assert [item["id"] for item in list_items(user)] == [purchase_id]


def test_list_is_paged_newest_first(user, portfolio_id, purchase_id, sale_id):
    path = f"/portfolios/{portfolio_id}/transactions"

    first_page = user.get_json(path, limit=1)
    last_page = user.get_json(path, limit=1, cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["id"], last_page["items"][0]["id"]] == [sale_id, purchase_id]
    assert last_page["nextCursor"] is None


def test_list_filters_by_type(user, sale_id):
    assert [item["id"] for item in list_items(user, types=["sell"])] == [sale_id]


@pytest.mark.parametrize(("query", "expected_count"), [("TELEFONICA", 1), ("es017", 1), ("x", 0)])
def test_list_searches_the_asset(user, purchase_id, query, expected_count):
    assert len(list_items(user, query=query)) == expected_count


def test_retry_with_the_same_idempotency_key_is_written_once(user, portfolio_id, asset_id):
    body = build_trade_body("buy", asset_id, "2025-03-01", "10", "100")
    headers = {"Idempotency-Key": str(uuid4())}

    for _ in range(2):
        user.post(f"/portfolios/{portfolio_id}/transactions", json=body, headers=headers)

    assert len(list_items(user)) == 1


def test_manual_rate_is_discarded_for_euros(user, portfolio_id, asset_id):
    body = build_trade_body("buy", asset_id, "2025-03-01", "1", "1", eurRate="1.2")

    assert user.post_transaction(portfolio_id, body).json()["eurRate"] is None


@pytest.mark.parametrize("quantity", ["0", "-1", "NaN", "1e999999", "1,5", 0.1, None])
def test_invalid_quantity_is_refused_naming_the_field(user, portfolio_id, asset_id, quantity):
    body = build_trade_body("buy", asset_id, "2025-03-01", quantity, "100")

    response = user.post_transaction(portfolio_id, body)

    assert (response.status_code, response.json()["params"]["field"]) == (422, "quantity")


def test_future_trade_date_is_refused(user, portfolio_id, asset_id):
    body = build_trade_body("buy", asset_id, "2026-12-16", "1", "100")

    assert get_refusal(user.post_transaction(portfolio_id, body)) == (422, "trade_date_in_future")


def test_withholding_above_the_gross_amount_is_refused(user, portfolio_id):
    body = {
        "type": "interest",
        "tradeDate": "2025-04-01",
        **CASH_FIELDS,
        "spanishWithholding": "26",
    }

    response = user.post_transaction(portfolio_id, body)

    assert get_refusal(response) == (422, "withholding_exceeds_amount")


def test_fund_transfer_of_an_etf_is_refused(user, portfolio_id):
    etf_id, fund_id = user.create_asset(type="etf"), user.create_asset(type="fund")
    user.create_transaction(portfolio_id, build_trade_body("buy", etf_id, "2025-03-01", "1", "9"))
    body = {
        "type": "fund_transfer",
        "tradeDate": "2025-04-01",
        "assetId": etf_id,
        "quantity": "1",
        "targetAssetId": fund_id,
        "targetQuantity": "2",
    }

    response = user.post_transaction(portfolio_id, body)

    assert get_refusal(response) == (422, "fund_transfer_requires_funds")


def test_crypto_swap_is_a_sale_and_a_purchase_at_market_value(user, portfolio_id):
    bitcoin_id = user.create_asset(type="crypto", ticker="BTC")
    ether_id = user.create_asset(type="crypto", ticker="ETH")
    user.create_transaction(
        portfolio_id, build_trade_body("buy", bitcoin_id, "2025-03-01", "1", "900")
    )
    body = {
        "tradeDate": "2025-04-01",
        "assetId": bitcoin_id,
        "quantity": "1",
        "targetAssetId": ether_id,
        "targetQuantity": "30",
        "marketValueEur": "1000",
    }

    user.post_json(f"/portfolios/{portfolio_id}/crypto-swaps", body)

    assert [
        (item["type"], item["assetId"], item["totalAmount"]) for item in list_items(user)[:2]
    ] == [
        ("buy", ether_id, "1000.00"),
        ("sell", bitcoin_id, "1000.00"),
    ]


def test_custody_transfer_is_listed_in_its_target_portfolio(
    user, portfolio_id, second_portfolio_id, asset_id, purchase_id
):
    body = {"type": "custody_transfer", "assetId": asset_id, "tradeDate": "2025-04-01"}
    transfer_id = user.create_transaction(
        portfolio_id, body | {"quantity": "10", "targetPortfolioId": second_portfolio_id}
    )

    items = user.get_json("/transactions", portfolioId=second_portfolio_id)["items"]

    assert [item["id"] for item in items] == [transfer_id]
