from datetime import date
from decimal import Decimal

import pytest

from plusvalo.statements.errors import RowError
from tests.support.broker_reports import build_template
from tests.support.statement_files import build_text, parse_rows, parse_valid_row


def parse_deposits(*cells, header="Date;Amount"):
    return parse_rows(
        build_text(f"{header};Type;Currency", *(f"{text};Deposit;EUR" for text in cells))
    )


def parse_purchases(*quantities):
    """Parse a file whose prices have a decimal comma."""
    lines = (f"2025-03-14;Compra;ES0111111014;;{quantity};9,50;;EUR" for quantity in quantities)
    return parse_rows(build_template(*lines))


@pytest.mark.parametrize(
    "text",
    [
        "1234.5",
        "1234,5",
        "1.234,50",
        "1,234.50",
        "1 234,5",
        "1'234.5",
        "1.234,50 €",
        "EUR 1234.5",
        "+1234.5",
        "1.2345E+03",
    ],
)
def test_number_spellings(text):
    [row] = parse_deposits(f"2025-03-14;{text}")
    assert row.amount == Decimal("1234.5")


@pytest.mark.parametrize(
    "text", ["NaN", "Infinity", "#REF!", "1,2,3", "12 34", "1.23457E+11", "9" * 16]
)
def test_invalid_number_is_named(text):
    [row] = parse_deposits(f"2025-03-14;{text}")
    assert row.error == RowError("invalid_number", {"value": text, "column": "Amount"})


@pytest.mark.parametrize(("evidence", "expected"), [("2,5", "1234"), ("2.5", "1.234")])
def test_other_numbers_decide_an_ambiguous_one(evidence, expected):
    row, _ = parse_deposits("2025-03-14;1.234", f"2025-03-15;{evidence}")
    assert row.amount == Decimal(expected)


@pytest.mark.parametrize("evidence", [["7"], ["2,5", "2.5"]])
def test_ambiguous_number_with_absent_or_conflicting_evidence_is_named(evidence):
    row, *_ = parse_deposits("2025-03-14;1.234", *(f"2025-03-15;{text}" for text in evidence))
    assert row.error == RowError("ambiguous_number", {"value": "1.234", "column": "Amount"})


@pytest.mark.parametrize(
    ("text", "other_text", "expected"),
    [
        ("1.500", "40", Decimal(1500)),
        ("1,234", "40", Decimal("1.234")),
        ("1,500", "2,250", Decimal("1.5")),
    ],
)
def test_other_columns_decide_an_ambiguous_quantity(text, other_text, expected):
    row, _ = parse_purchases(text, other_text)
    assert row.quantity == expected


def test_zero_padded_fraction_among_integers_is_ambiguous():
    row, _ = parse_purchases("1,500", "40")
    assert row.error == RowError("ambiguous_number", {"value": "1,500", "column": "Cantidad"})


@pytest.mark.parametrize(
    ("cells", "expected"), [("BTC.;", "BTC"), ("SOL.;Crypto", "SOL"), ("BA.;Share", "BA.")]
)
def test_final_period_is_removed_from_the_ticker_of_a_coin_only(cells, expected):
    content = build_text(
        "Date;Type;Ticker;Asset type;Quantity;Price;Currency", f"2025-03-14;Buy;{cells};1;9;EUR"
    )
    assert parse_valid_row(content).asset.ticker == expected


@pytest.mark.parametrize(
    "text",
    [
        "2025-03-14",
        "2025/3/14",
        "20250314",
        "14/03/2025",
        "14.3.25",
        "3/14/2025",
        "14-mar-25",
        "14 de marzo de 2025",
        "March 14, 2025",
        "45730",
        "2025-03-14T23:30:00-05:00",
    ],
)
def test_date_spellings(text):
    [row] = parse_deposits(f"{text};5")
    assert row.trade_date == date(2025, 3, 14)


@pytest.mark.parametrize("text", ["31/02/2025", "2025-13-01", "ayer", "14/03", "0001-01-01"])
def test_invalid_date_is_named(text):
    [row] = parse_deposits(f"{text};5")
    assert (row.error.code, row.error.params) == ("invalid_date", {"value": text})


@pytest.mark.parametrize(("evidence", "expected_month"), [("25/12/2025", 4), ("12/25/2025", 3)])
def test_other_dates_decide_an_ambiguous_one(evidence, expected_month):
    row, _ = parse_deposits("03/04/2025;5", f"{evidence};5")
    assert row.trade_date.month == expected_month


def test_spanish_header_puts_the_day_first():
    [row] = parse_deposits("03/04/2025;5", header="Fecha;Importe")
    assert row.trade_date == date(2025, 4, 3)


def test_ambiguous_date_under_an_english_header_is_named():
    [row] = parse_deposits("03/04/2025;5")
    assert (row.error.code, row.error.params) == ("ambiguous_date", {"value": "03/04/2025"})
