import re
from decimal import Decimal
from typing import get_args

import pytest

from plusvalo.domain.transactions import TransactionType
from tests.support.importer import Importer

MANUAL_RATE = {"currency": "USD", "eurRate": "1.085"}
GENERATED_FIELDS = (
    "id",
    "portfolioId",
    "assetId",
    "targetAssetId",
    "targetPortfolioId",
    "importBatchId",
    "source",
)


def create_portfolios(user):
    user.set_plan("pro")
    return user.create_portfolio(name="Principal"), user.create_portfolio(name="Otro bróker")


def create_every_transaction_type(user, portfolio_id, target_portfolio_id):
    share_id = user.create_asset(name='=Acme; "A", Inc', isin="US0378331005", currency="USD")
    fund_id = user.create_asset(type="fund", name="Fondo Ñandú")
    target_fund_id = user.create_asset(type="fund", name="Fondo destino")
    spin_off_id = user.create_asset(name="Filial", ticker="FIL")
    buyer_id = user.create_asset(name="Compradora", ticker="COM")
    coin_id = user.create_asset(type="crypto", name="Ether", ticker="ETH")
    share, euros = {"assetId": share_id}, {"currency": "EUR"}
    share_cash = share | MANUAL_RATE
    fund_purchase = euros | {"assetId": fund_id, "quantity": "12.345678", "unitPrice": "1234.5"}
    fund_transfer = {"assetId": fund_id, "targetAssetId": target_fund_id, "marketValueEur": "6200"}
    exchange = {"assetId": spin_off_id, "targetAssetId": buyer_id}
    fees = {"fees": "2.5", "feeCurrency": "EUR", "executionTime": "15:30:00", "orderId": "A-1"}
    spin_off = {"targetAssetId": spin_off_id, "targetQuantity": "8", "costFraction": "0.125"}
    bodies = [
        ("deposit", MANUAL_RATE | {"amount": "50000"}),
        ("buy", share_cash | fees | {"quantity": "100", "unitPrice": "10.123"}),
        ("buy", fund_purchase),
        ("sell", share_cash | {"quantity": "3", "unitPrice": "33.33", "grossAmount": "100"}),
        ("dividend", share_cash | {"amount": "20", "foreignWithholding": "3"}),
        ("dividend_reversal", share_cash | {"amount": "20", "foreignWithholding": "3"}),
        ("interest", euros | {"amount": "10", "spanishWithholding": "1.9"}),
        ("fee", euros | {"amount": "4", "kind": "custody"}),
        ("split", share | {"newUnits": 3, "oldUnits": 2}),
        ("bonus_shares", share | {"quantity": "2"}),
        ("rights_sale", share_cash | {"amount": "6", "fees": "1"}),
        ("capital_return", share_cash | {"amount": "7"}),
        ("spin_off", share | spin_off),
        ("asset_exchange", exchange | {"quantity": "8", "targetQuantity": "4"}),
        ("fund_transfer", fund_transfer | {"quantity": "5", "targetQuantity": "61.5"}),
        (
            "staking_reward",
            euros | {"assetId": coin_id, "quantity": "0.00001", "unitPrice": "2000"},
        ),
        ("custody_transfer", share | {"quantity": "10", "targetPortfolioId": target_portfolio_id}),
        ("withdrawal", euros | {"amount": "100"}),
    ]
    assert {transaction_type for transaction_type, _ in bodies} == set(get_args(TransactionType))
    for day, (transaction_type, fields) in enumerate(bodies, start=1):
        body = {"type": transaction_type, "tradeDate": f"2025-03-{day:02d}", **fields}
        user.create_transaction(portfolio_id, body)


def normalize_value(value):
    return Decimal(value) if re.fullmatch(r"[0-9]+(\.[0-9]+)?", str(value)) else value


def list_entered_fields(user, portfolio_id):
    return [
        {
            name: normalize_value(value)
            for name, value in item.items()
            if name not in GENERATED_FIELDS
        }
        for item in user.get_json(f"/portfolios/{portfolio_id}/transactions")["items"]
    ]


@pytest.mark.parametrize("language", ["es", "en"])
def test_export_imports_back_without_loss(user, other_user, store_rates, language):
    store_rates("USD", {f"2025-03-{day:02d}": "1.5" for day in range(1, 20)})
    source_id, target_id = create_portfolios(user)
    create_every_transaction_type(user, source_id, target_id)
    user.patch("/account", json={"language": language})
    copy_id, _ = create_portfolios(other_user)

    export = user.get_json(f"/portfolios/{source_id}/export")
    Importer(other_user, copy_id).import_files(export["content"].encode())

    assert list_entered_fields(other_user, copy_id) == list_entered_fields(user, source_id)


def test_file_name_has_no_path_characters(user):
    portfolio_id = user.create_portfolio(name="../Niños: 50/50")

    export = user.get_json(f"/portfolios/{portfolio_id}/export")

    assert export["fileName"] == "plusvalo-niños-50-50-2026-12-15.csv"


def test_read_only_portfolio_is_exported_after_a_lapse(user):
    _, second_portfolio_id = create_portfolios(user)
    user.set_plan("free")

    assert user.get(f"/portfolios/{second_portfolio_id}/export").status_code == 200


def test_portfolio_of_another_user_is_not_found(user, other_user):
    assert other_user.get(f"/portfolios/{user.create_portfolio()}/export").status_code == 404
