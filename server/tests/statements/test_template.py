import csv
import io
from datetime import date
from decimal import Decimal
from typing import get_args
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.languages import Language
from plusvalo.domain.transactions import DETAILS_ADAPTER, TransactionType
from plusvalo.statements.details import build_details
from plusvalo.statements.template_writer import write_blank_template, write_template
from tests.support.broker_reports import build_template
from tests.support.statement_files import (
    build_text,
    build_workbook,
    format_fields,
    get_rejection,
    get_statuses,
    parse_rows,
    parse_valid_row,
)

SHARE = Asset(
    id=UUID(int=1),
    type=AssetType.SHARE,
    name='Cañada; "A"',
    currency="EUR",
    isin="ES0111111014",
    country="PT",
    has_one_year_window=True,
)
COIN = Asset(id=UUID(int=2), type=AssetType.CRYPTO, name="Solana", currency="EUR", ticker="SOL")
PORTFOLIO_ID = UUID(int=3)

# Each type takes the fields that it has.
ALL_FIELDS = {
    "trade_date": "2025-03-04",
    "execution_time": "09:30:15.250000",
    "asset_id": SHARE.id,
    "target_asset_id": COIN.id,
    "target_portfolio_id": PORTFOLIO_ID,
    "quantity": "1.234",
    "unit_price": "0.000000000000000001",
    "gross_amount": "1234.5",
    "amount": "100.125",
    "currency": "GBX",
    "eur_rate": "86.125",
    "fees": "2.5",
    "fee_currency": "EUR",
    "spanish_withholding": "16.15",
    "foreign_withholding": "15",
    "kind": "transaction_tax",
    "new_units": 1000,
    "old_units": 3,
    "target_quantity": "7",
    "market_value_eur": "900",
    "cost_fraction": "0.25",
    "order_id": "00123",
}


def build_transaction(transaction_type, **fields):
    return DETAILS_ADAPTER.validate_python({**ALL_FIELDS, "type": transaction_type, **fields})


def export_transactions(transactions, language=Language.SPANISH, share=SHARE):
    return write_template(
        transactions, {SHARE.id: share, COIN.id: COIN}, {PORTFOLIO_ID: "=Hijos"}, language
    )


def import_transaction(content):
    row = parse_valid_row(content)
    id_by_name = {SHARE.name: SHARE.id, COIN.name: COIN.id, "=Hijos": PORTFOLIO_ID}
    names = (
        row.asset and row.asset.name,
        row.target_asset and row.target_asset.name,
        row.target_portfolio_name,
    )
    return build_details(row, *(name and id_by_name[name] for name in names))


@pytest.mark.parametrize("language", [Language.SPANISH, Language.ENGLISH, Language.FRENCH])
@pytest.mark.parametrize("transaction_type", get_args(TransactionType))
def test_every_type_imports_back_without_loss(transaction_type, language):
    transaction = build_transaction(transaction_type)
    assert import_transaction(export_transactions([transaction], language)) == transaction


def test_absent_fields_import_back_as_absent():
    transaction = build_transaction(
        "buy",
        execution_time=None,
        gross_amount=None,
        eur_rate=None,
        fee_currency=None,
        order_id=None,
    )
    assert import_transaction(export_transactions([transaction])) == transaction


@given(st.integers(1, 10**15 - 1), st.integers(0, 18))
def test_any_quantity_imports_back_exactly(digits, decimal_places):
    transaction = build_transaction(
        "bonus_shares", quantity=Decimal(digits).scaleb(-decimal_places)
    )
    assert import_transaction(export_transactions([transaction])) == transaction


def test_asset_settings_import_back():
    asset = parse_valid_row(export_transactions([build_transaction("buy")])).asset
    assert (
        format_fields(asset, "type isin country has_one_year_window")
        == "share ES0111111014 PT True"
    )


def test_order_within_a_day_is_kept():
    types = ["buy", "sell", "dividend", "buy"]
    transactions = [build_transaction(name, execution_time=None) for name in types]
    assert get_statuses(export_transactions(transactions)) == types


@pytest.mark.parametrize("name", ["=SUM(A1)", "+34", "-", "@cmd", "'=1", "007", "1E5", "3/4"])
def test_text_that_a_spreadsheet_would_evaluate_is_escaped_and_restored(name):
    share = Asset(id=SHARE.id, type=AssetType.SHARE, name=name, currency="EUR")
    content = export_transactions([build_transaction("buy")], Language.ENGLISH, share)
    [cells] = csv.DictReader(io.StringIO(content.decode("utf-8-sig")))
    assert cells["Name"] == f"'{name}"
    assert parse_valid_row(content).asset.name == name


def test_blank_template_accepts_a_typed_row():
    content = write_blank_template(Language.SPANISH) + "4/3/25;venta;;btc;;-0,5;60.000 €".encode()
    assert (
        format_fields(
            parse_valid_row(content), "type trade_date asset.type quantity unit_price currency"
        )
        == "sell 2025-03-04 crypto 0.5 60000 EUR"
    )


def test_workbook_with_a_sheet_for_each_year():
    header = ["Fecha", "Tipo", "Importe", "Divisa", "Notas"]
    content = build_workbook(
        [header, [date(2024, 3, 4), "Ingreso", 1.125, "EUR", "nómina"], ["Total", None, 1.125]],
        [header, [date(2025, 3, 4), "Retirada", -20, "EUR"]],
    )
    assert [format_fields(row, "type amount error") for row in parse_rows(content)] == [
        "deposit 1.125 None",
        "withdrawal 20 None",
    ]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ("Regalo;ES0111111014;;1;9;;EUR", ("unknown_type", {"value": "Regalo"})),
        ("Compra;ES011;;1;9;;EUR", ("invalid_value", {"value": "ES011"})),
        ("Compra;ES0111111014;;-1;9;;EUR", ("invalid_value", {"value": "-1"})),
        ("Compra;ES0111111014;;1;$9;;EUR", ("invalid_value", {"value": "$9"})),
        ("Compra;;;1;9;;EUR", ("missing_value", {"field": "asset"})),
        ("Compra;ES0111111014;;1;;;EUR", ("missing_value", {"field": "unitPrice"})),
        ("Compra;ES0111111014;;1;9;;", ("missing_value", {"field": "currency"})),
    ],
)
def test_row_error_names_its_cause(cells, expected):
    [row] = parse_rows(build_template(f"2025-03-14;{cells}"))
    assert (row.error.code, row.error.params) == expected


def test_amount_that_may_include_the_fees_needs_review():
    content = build_text(
        "Date,Type,Ticker,Quantity,Price,Amount,Fees,Currency",
        "2025-03-14,Buy,NUB,100,10,1002,2,EUR",
    )
    assert get_statuses(content) == ["amount_mismatch"]


def test_unknown_fee_column_is_not_ignored():
    error = get_rejection(build_text("Fecha;Tipo;Divisa;Comisión del bróker"))
    assert (error.code, error.params) == ("unknown_column", {"column": "Comisión del bróker"})


def test_order_within_a_day_is_kept_when_the_newer_sheet_comes_first():
    def build_sheet(year):
        movements = (("03", "Ingreso"), ("03", "Retirada"), ("04", "Ingreso"))
        rows = ([f"{year}-{month}-14", row_type, 5, "EUR"] for month, row_type in movements)
        return [["Fecha", "Tipo", "Importe", "Divisa"], *rows]

    content = build_workbook(build_sheet(2025), build_sheet(2024))
    assert get_statuses(content) == ["deposit", "withdrawal", "deposit"] * 2
