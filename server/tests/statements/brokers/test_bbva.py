import pytest

from tests.support.broker_pdfs import build_bbva_trade
from tests.support.statement_files import build_pdf, format_fields, parse_rows, parse_valid_row


@pytest.mark.parametrize(
    ("side", "total", "expected"), [("COMPRA", "2.015,00", "buy"), ("VENTA", "1.985,00", "sell")]
)
def test_share_trade_excludes_the_currency_fee_that_is_not_charged(side, total, expected):
    row = parse_valid_row(build_pdf(build_bbva_trade(side, total)))
    assert (
        format_fields(row, "type trade_date asset.name quantity amount currency fees fee_currency")
        == f"{expected} 2025-03-14 NUBE INC 1000 2200 USD 15 EUR"
    )


@pytest.mark.parametrize(("side", "expected"), [("SUSCRIPCIÓN", "buy"), ("REEMBOLSO", "sell")])
def test_fund_order(side, expected):
    page = [
        f"CARTA DE AVISO POR OPERACIONES DE FONDOS {side} EN EFECTIVO",
        "CODIGO CUENTA VALOR: NOMBRE DEL FONDO ES0122222031 NUMERO PARTICIPACIONES",
        {20: "0000 0000 00 0000", 150: "INDICE 500 FI", 300: "40,5000000", 400: "EUR/EUR"},
        "FECHA EJECUCIÓN\n04-03-2025",
        {20: f"{side} EFECTIVO", 200: "EUR", 300: "30,000000", 400: "1.215,00"},
    ]
    row = parse_valid_row(build_pdf(page))
    assert (
        format_fields(row, "type trade_date asset.type asset.isin quantity unit_price amount")
        == f"{expected} 2025-03-04 fund ES0122222031 40.5 30 1215"
    )


def test_dividend_stays_gross_when_fees_consume_the_payment():
    page = [
        "CARTA DE AVISO POR OPERACIONES VALORES\nABONO DE DIVIDENDOS",
        {20: "VALOR (US0000000011)\nACC.NUBE INC", 300: "FECHA VENCIMIENTO\n04/06/2025"},
        "IMPORTE EFECTIVO USD 5 0,50000000 2,50",
        "RETENCION EN ORIGEN USD -0,38",
        "CONTRAVALOR EUR SUBTOTAL EN ORIGEN EUR 2,12 0,80000000 1,70",
        "CONTRAVALOR EUR IMPORTE EFECTIVO EUR 2,50 0,80000000 2,00",
        "COMISION BANCARIA Mínimo EUR -1,14",
        "I. V. A. % S/comisión bancaria EUR 1,14 21,0000% -0,24",
        "RETENCION EUR 1,70 19,0000% -0,32",
        "IMPORTE TOTAL EUR 0,00",
    ]
    dividend, fee = parse_rows(build_pdf(page))
    assert (
        format_fields(dividend, "trade_date amount foreign_withholding spanish_withholding error")
        == "2025-06-04 2 0.3 0.32 None"
    )
    assert format_fields(fee, "type amount") == "fee 1.38"


def test_custody_notice_is_one_fee_and_no_trades():
    page = [
        "CARTA DE CARGO POR OPERACIONES VALORES\nADMINISTRACION DE DEPOSITOS",
        "PERÍODO LIQUIDACIÓN: 01/07/24 - 31/12/24",
        "ACC.NUBE INC T 1.100,00 USD 1,1000 1.000,00 Mínimo 10,00",
        "I. V. A. 21,00 % S/comisión bancaria 2,10",
        {20: "IMPORTE TOTAL", 400: "12,10"},
    ]
    assert (
        format_fields(parse_valid_row(build_pdf(page)), "fee_kind trade_date amount")
        == "custody 2024-12-31 12.1"
    )
