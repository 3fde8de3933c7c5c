import pytest

from tests.support.broker_pdfs import ING_FOOTER, PDF_PAGES, build_ing_trade
from tests.support.statement_files import build_pdf, format_fields, get_statuses, parse_valid_row


def test_trade_is_dated_by_its_execution_and_counts_its_fills_once():
    row = parse_valid_row(build_pdf(PDF_PAGES["ing_notice"]))
    assert (
        format_fields(row, "type trade_date asset.isin quantity unit_price fees")
        == "buy 2025-03-14 ES0111111014 100 12 7"
    )


def test_foreign_sale_has_its_price_in_pounds_and_its_fees_in_euros():
    page = build_ing_trade(
        "10|THAMES PLC|GB0000000011|LONDRES|Venta|25,00 GBP|300,00 EUR|3,00 EUR|0,00 EUR|0,00 EUR"
        "|1,50 EUR|295,50 EUR",
        "03/03/2025 04/03/2025 09:05 10 Limitada 25,00 GBP 03/03/2025 18:00 1,200 EUR 300,00 EUR",
    )
    assert (
        format_fields(
            parse_valid_row(build_pdf(page)), "type unit_price amount currency fees fee_currency"
        )
        == "sell 25 None GBP 4.5 EUR"
    )


def test_fills_on_different_days_need_review():
    page = [*PDF_PAGES["ing_notice"], "03/03/2025 17/03/2025 09:00 1 Limitada 12,00 EUR"]
    assert get_statuses(build_pdf(page)) == ["ambiguous_date"]


@pytest.mark.parametrize("label", ["Retención", "Retención en destino"])
def test_dividend_has_both_withholdings(label):
    page = [
        "Abono de Dividendos",
        "Fecha 30/09/2025",
        {20: "Fecha valor\n04/06/2025", 400: "Importe euros\n68,85 €"},
        {20: "Valor: NUBE INC(NUB)", 400: "Mercado: NASDAQ"},
        {20: "Importe total bruto:", 200: "100,00 €"},
        {20: "Retención en origen:", 200: "15,00 €"},
        {20: f"{label}:", 200: "16,15 €"},
        {20: "Importe total neto:", 200: "68,85 €"},
        "Gastos: 0,00 € Comisiones: 0,00 €",
        ING_FOOTER,
    ]
    row = parse_valid_row(build_pdf(page))
    assert (
        format_fields(row, "trade_date asset.ticker amount foreign_withholding spanish_withholding")
        == "2025-06-04 NUB 100 15 16.15"
    )
