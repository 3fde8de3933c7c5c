from uuid import uuid4

import pytest

from plusvalo.statements.brokers.kraken.symbols import normalize_asset_code, split_pair
from plusvalo.statements.details import build_details
from tests.support.broker_reports import CSV_REPORTS, build_kraken_ledger
from tests.support.statement_files import (
    build_text,
    format_fields,
    get_statuses,
    parse_rows,
    parse_valid_row,
)


def build_ledger(*entries):
    """Each entry is `type,subtype,asset,amount,fee`. All share one refid."""
    lines = (f"L{index},T1,2025-03-14 15:30:00,{entry}" for index, entry in enumerate(entries))
    return build_text("txid,refid,time,type,subtype,asset,amount,fee", *lines)


@pytest.mark.parametrize("kind", ["kraken_ledger", "kraken_trades"])
def test_purchase_with_euros(kind):
    assert (
        format_fields(
            parse_valid_row(CSV_REPORTS[kind]), "type asset.ticker quantity amount currency fees"
        )
        == "buy BTC 0.02 1000 EUR 2.6"
    )


def test_ledger_with_wallet_and_subclass_columns():
    content = build_text(
        "txid,refid,time,type,subtype,aclass,subclass,asset,wallet,amount,fee,balance,amountusd",
        "L1,D1,2025-03-14 15:30:00,deposit,,currency,fiat,EUR,spot / main,500,0,500,540",
    )
    assert format_fields(parse_valid_row(content), "type amount currency") == "deposit 500 EUR"


def test_several_rows_on_one_side_are_added():
    content = build_ledger(
        "trade,,XETH,-0.1,0", "trade,,ETH.F,-0.9,0", "trade,,ZEUR,200,1", "trade,,ZEUR,1800,4"
    )
    assert format_fields(parse_valid_row(content), "type quantity amount fees") == "sell 1 2000 5"


def test_swap_is_a_sale_and_a_purchase_that_ask_for_one_value():
    sale, purchase = parse_rows(build_ledger("spend,,XXBT,-0.1,0", "receive,,XETH,3,0"))
    assert (
        format_fields(sale, "type asset.ticker amount error.code")
        == "sell BTC None market_value_required"
    )
    assert (
        format_fields(purchase, "type asset.ticker amount error.code")
        == "buy ETH None market_value_required"
    )
    assert sale.swap_id == purchase.swap_id is not None


@pytest.mark.parametrize(
    ("coins", "euros", "expected"), [(2, -100, "1.99 100"), (-2, 100, "2.01 100")]
)
def test_fee_in_coins_changes_the_units_and_not_the_cash(coins, euros, expected):
    row = parse_valid_row(build_ledger(f"trade,,SOL,{coins},0.01", f"trade,,ZEUR,{euros},0"))
    assert format_fields(build_details(row, uuid4()), "quantity gross_amount") == expected


@pytest.mark.parametrize(
    ("entries", "expected"),
    [
        (["staking,,DOT.S,0.5,0"], ["market_value_required"]),
        (["earn,reward,DOT,0.5,0.1"], ["market_value_required"]),
        (["earn,allocation,DOT,-5,0"], ["internal_transfer"]),
        (["withdrawal,,ZEUR,-100,1"], ["withdrawal", "fee"]),
        (["withdrawal,,XXBT,-1,0.001"], ["wallet_transfer", "market_value_required"]),
        (["deposit,,XXBT,1,0"], ["cost_required"]),
        (["transfer,,FLR,10,0"], ["unknown_type"]),
        (["rollover,,ZEUR,0,0.2"], ["derivative"]),
        (["trade,,ZEUR,-100,0", "trade,,ZUSD,110,0"], ["currency_trade"] * 2),
    ],
)
def test_ledger_classification(entries, expected):
    assert get_statuses(build_ledger(*entries)) == expected


def test_deposit_listed_twice_counts_once():
    line = "D1,2025-03-14 15:30:00,deposit,,currency,ZEUR,500,0,"
    assert get_statuses(build_kraken_ledger(f",{line}", f"L1,{line}")) == [
        "repeated_in_file",
        "deposit",
    ]


@pytest.mark.parametrize(
    ("pair", "expected"),
    [
        ("XBTUSDT", "BTC USDT"),
        ("XXBTZEUR", "BTC EUR"),
        ("XETHXXBT", "ETH BTC"),
        ("XTZEUR", "XTZ EUR"),
        ("USDTZUSD", "USDT USD"),
        ("XDGEUR", "DOGE EUR"),
        ("BTC/EUR", "BTC EUR"),
    ],
)
def test_pair_is_split_at_a_known_quote_asset(pair, expected):
    assert " ".join(split_pair(pair)) == expected


@pytest.mark.parametrize(
    ("code", "expected"), [("ZETA", "ZETA"), ("XBT.M", "BTC"), ("DOT28.S", "DOT"), ("API3", "API3")]
)
def test_asset_code_normalization(code, expected):
    assert normalize_asset_code(code) == expected
