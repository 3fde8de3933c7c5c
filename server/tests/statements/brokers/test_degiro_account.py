import pytest

from plusvalo.statements.parse import parse_statement
from plusvalo.statements.rows import Broker
from tests.support.broker_pdfs import PDF_PAGES
from tests.support.broker_reports import CSV_REPORTS, build_degiro_account
from tests.support.statement_files import (
    build_pdf,
    build_text,
    format_fields,
    get_statuses,
    parse_active_rows,
    parse_valid_row,
)


def build_line(description, amount, product="NUBE,US0000000011", day="17-06-2025"):
    return f'{day},07:00,16-06-2025,{product},"{description}",,EUR,{amount},EUR,0,'


def test_commission_is_part_of_its_trade():
    trade, _ = parse_active_rows(CSV_REPORTS["degiro_account"])
    assert format_fields(trade, "type quantity unit_price fees error") == "buy 1500 2.125 2 None"


def test_dividend_has_its_withholding_and_its_value_date():
    _, dividend = parse_active_rows(CSV_REPORTS["degiro_account"])
    assert (
        format_fields(dividend, "trade_date amount spanish_withholding") == "2025-06-16 100.5 19.1"
    )


def test_reversed_and_rebooked_dividend_keeps_each_withholding():
    content = build_degiro_account(
        build_line("Dividendo", -100, day="20-06-2025"),
        build_line("Retención del dividendo", 30, day="20-06-2025"),
        build_line("Retención del dividendo", -30),
        build_line("Dividendo", 100),
        build_line("Dividendo", 40),
        build_line("Retención del dividendo", -6),
    )
    assert {
        format_fields(row, "type amount foreign_withholding") for row in parse_active_rows(content)
    } == {
        "dividend 40 6",
        "dividend 100 30",
        "dividend_reversal 100 30",
    }


def test_split_rows_are_one_split_and_no_sale():
    content = build_degiro_account(
        build_line("AJUSTE POR SPLIT: 4.000 Nube @ 2,5 EUR (US0000000011)", -10000),
        build_line("AJUSTE POR SPLIT: 1.000 Nube @ 10 EUR (US0000000011)", 10000),
    )
    assert format_fields(parse_valid_row(content), "type new_units old_units") == "split 4 1"


def test_transaction_tax_names_its_asset():
    row = parse_valid_row(build_degiro_account(build_line("Spanish Transaction Tax", -2)))
    assert (
        format_fields(row, "type fee_kind asset.isin amount")
        == "fee transaction_tax US0000000011 2"
    )


@pytest.mark.parametrize(
    ("description", "amount", "expected"),
    [
        ("Comisión de conectividad con el mercado 2025 (Xetra)", -2.5, "fee"),
        ("flatex Deposit", 500, "deposit"),
        ("Ingreso", 500, "deposit"),
        ("Processed Flatex Withdrawal", -500, "withdrawal"),
        ("Flatex Interest Income", 1.5, "interest"),
        ("Flatex Interest Income", 0, "zero_amount"),
        ("Flatex Interest", -1.5, "fee"),
        ("Ingreso Cambio de Divisa", 9, "currency_conversion"),
        ("Transferir a su Cuenta de Efectivo: 9 EUR", "", "internal_transfer"),
        ("Conversión fondos del mercado monetario: Compra 0,5 @ 99 EUR", "", "internal_transfer"),
        ("Costes de transacción y/o externos de DEGIRO", -1, "in_trade_report"),
        ("ESCISIÓN: Compra 5 Nube@0 EUR (US0000000011)", 0, "unknown_corporate_action"),
        ("Algo nuevo", 3, "unknown_type"),
    ],
)
def test_description_classification(description, amount, expected):
    assert get_statuses(build_degiro_account(build_line(description, amount))) == [expected]


@pytest.mark.parametrize(
    "header",
    [
        "Date,Time,Value date,Product,ISIN,Description,FX,Change,,Balance,,Order Id",
        "Data,Hora,Data Valor,Produto,ISIN,Descrição,T.,Mudança,,Saldo,,ID da Ordem",
        "Datum,Tijd,Valutadatum,Product,ISIN,Omschrijving,FX,Mutatie,,Saldo,,Order Id",
    ],
)
def test_named_column_is_the_currency_and_the_next_one_the_amount(header):
    row = parse_valid_row(build_text(header, build_line("Dividend", 7.5)))
    assert format_fields(row, "type amount currency") == "dividend 7.5 EUR"


def test_pdf_trade_whose_description_and_product_both_wrap():
    row = parse_valid_row(build_pdf(PDF_PAGES["degiro_account"]))
    assert format_fields(row, "type quantity unit_price amount fees") == "buy 1500 2.125 3187.5 2"


@pytest.mark.parametrize("kind", ["degiro_transactions", "degiro_account"])
def test_either_report_is_accepted_when_the_broker_is_selected(kind):
    assert parse_statement(CSV_REPORTS[kind], Broker.DEGIRO).report_kind == kind


def test_commission_with_no_amount_is_not_merged_as_zero():
    prefix = "03-02-2025,09:05,03-02-2025,CAÑADA SA,ES0111111014"
    content = build_degiro_account(
        f"{prefix},Costes de transacción y/o externos de DEGIRO,,EUR,,EUR,0,a1",
        f"{prefix},Compra 10 Cañada@2 EUR (ES0111111014),,EUR,-20,EUR,0,a1",
    )
    assert get_statuses(content) == ["buy", "missing_value"]
