from decimal import Decimal
from uuid import uuid4

import pytest

from plusvalo.statements.details import build_details
from tests.support.broker_reports import CSV_REPORTS, build_trading212_history
from tests.support.statement_files import (
    build_text,
    format_fields,
    get_statuses,
    parse_active_rows,
    parse_rows,
    parse_valid_row,
)


def build_line(action, cells):
    return f"{action},2025-03-14 15:30:00,GB0000000011,THA,Thames,e1,{cells}"


def test_trade_keeps_the_price_currency_and_the_fee_currency():
    trade, _ = parse_rows(CSV_REPORTS["trading212_history"])
    assert (
        format_fields(trade, "type quantity unit_price currency fees fee_currency")
        == "buy 2 55 USD 0.15 EUR"
    )


def test_fees_in_two_currencies_are_added_at_the_rate_in_pence():
    content = build_trading212_history(
        build_line("Limit buy", "100,800,GBX,80,1006.5,EUR,,,1.5,EUR,4,GBP")
    )
    assert (
        format_fields(parse_valid_row(content), "unit_price currency fees fee_currency")
        == "8 GBP 6.5 EUR"
    )


def test_currency_in_the_header_and_a_time_with_an_offset():
    content = build_text(
        "Action,Time (UTC),ISIN,No. of shares,Price / share,"
        "Currency (Price / share),Total (GBP),Transaction fee (GBP)",
        "Market sell,2025-03-14T15:30:00+00:00,US0000000011,2,55,USD,84,0.5",
    )
    assert (
        format_fields(parse_valid_row(content), "type execution_time fees fee_currency")
        == "sell 15:30:00 0.5 GBP"
    )


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ("10,8.5,USD,Not available,77,EUR,15,USD", "100 USD 15"),
        ("10,10,USD,Not available,77,EUR,15,USD", "100 USD 15"),
        ("10,7.8,USD,Not available,71,EUR,22,USD", "100 USD 22"),
        ("10,8.5,EUR,1,85,EUR,15,EUR", "100 EUR 15"),
        ("10,8.5,USD,1.1,77,EUR,0,USD", "77 EUR None"),
    ],
)
def test_dividend_is_made_gross(cells, expected):
    content = build_trading212_history(build_line("Dividend (Dividend)", cells))
    assert (
        format_fields(parse_valid_row(content), "amount currency foreign_withholding") == expected
    )


def test_interest_is_made_gross_and_its_withholding_is_foreign():
    content = build_trading212_history(build_line("Interest on cash", ",,,,8.30,EUR,1.70,EUR"))
    row = parse_valid_row(content)
    assert format_fields(row, "amount foreign_withholding spanish_withholding") == "10 1.7 None"


def test_split_rows_in_either_order():
    content = build_trading212_history(
        build_line("Stock split open", "7.5,20,USD,1,150,USD"),
        build_line("Stock split close", "2.5,60,USD,1,150,USD"),
    )
    assert format_fields(parse_valid_row(content), "type new_units old_units") == "split 3 1"


def test_split_that_the_broker_rounded_up_adds_the_difference():
    content = build_trading212_history(
        build_line("Stock split close", "2,10,USD,1,20,USD"),
        build_line("Stock split open", "0.6666667,30,USD,1,20,USD"),
    )
    split, rounding = (build_details(row, uuid4()) for row in parse_active_rows(content))
    assert split.scale_quantity(Decimal(2)) + rounding.quantity == Decimal("0.6666667")


def test_card_use_is_cash_with_no_merchant():
    content = build_trading212_history(
        "Card debit,2025-03-14 15:30:00,,,,c1,,,,,-9.5,EUR,,,,,,,Farmacia,HEALTH",
        "Spending cashback,2025-03-15 01:00:00,,,,c2,,,,,0.1,EUR",
    )
    assert get_statuses(content) == ["withdrawal", "deposit", "reward"]
    assert "Farmacia" not in repr(parse_rows(content))
