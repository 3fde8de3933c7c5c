import pytest

from plusvalo.statements.parse import extract_text_lines, parse_statement
from plusvalo.statements.rows import Broker
from tests.support.broker_pdfs import PDF_PAGES
from tests.support.broker_reports import CSV_REPORTS, HTML_REPORTS
from tests.support.statement_files import build_pdf, build_text, build_workbook, get_rejection

TABULAR_REPORTS = CSV_REPORTS | HTML_REPORTS


@pytest.mark.parametrize("kind", TABULAR_REPORTS)
def test_table_is_detected_from_its_content(kind):
    statement = parse_statement(TABULAR_REPORTS[kind])
    assert statement.report_kind == kind
    assert not any(row.error for row in statement.rows)


@pytest.mark.parametrize("kind", PDF_PAGES)
def test_pdf_is_detected_from_its_content(kind):
    assert parse_statement(build_pdf(PDF_PAGES[kind])).report_kind == kind


def test_wrong_broker_says_which_one_the_file_is_from():
    error = get_rejection(CSV_REPORTS["kraken_ledger"], Broker.XTB)
    assert (error.code, error.params) == (
        "wrong_broker",
        {"selectedBroker": "xtb", "detectedBroker": "kraken"},
    )


@pytest.mark.parametrize(
    ("header", "broker"),
    [
        ("Producto,Symbol/ISIN,Cantidad,Precio de,Valor local,Valor en EUR", "degiro"),
        ("Fecha de operación;Fecha de valor;Concepto;Importe;Divisa", "myinvestor"),
        ("Fecha;Movimiento;Importe;Saldo", "indexa_capital"),
        ("Date acquired,Date sold,Symbol,Quantity,Cost basis,Gross proceeds,Gross PnL", "revolut"),
        ("Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency", "revolut"),
        ("Instrument,Ticker,Type,Volume,Open Price,Open Time (UTC),Close Price", "xtb"),
    ],
)
def test_report_that_cannot_support_the_tax_is_the_wrong_report(header, broker):
    error = get_rejection(build_text(header))
    assert (error.code, error.params) == ("wrong_report", {"broker": broker})


def test_missing_column_is_named():
    error = get_rejection(CSV_REPORTS["degiro_transactions"].replace(b"Precio", b"Otra"))
    assert (error.code, error.params) == (
        "missing_columns",
        {"broker": "degiro", "columns": "Precio"},
    )


def test_unknown_brokers_file_is_not_taken_for_the_template():
    content = build_text(
        "Date,Type,Currency,Security,Nominal,Net,Charges", "2025-03-14,Buy,EUR,X,1,9,1"
    )
    assert get_rejection(content).code == "unknown_format"


@pytest.mark.parametrize(
    "content",
    [b"Valor;Neto\n\nNube;1.5", build_workbook([["Valor", "Neto"], ["Nube", 1.5]])],
    ids=["csv", "workbook"],
)
def test_text_of_an_unknown_table_is_extracted(content):
    assert extract_text_lines(content) == ["Valor\tNeto", "Nube\t1.5"]


def test_free_text_keeps_its_decimal_commas():
    lines = ["Operaciones, cuenta principal", "03/03/2025 Compra Nube 10 45,20 2,00"]

    assert extract_text_lines("\n".join(lines).encode()) == lines
