"""ING España's trade confirmations and dividend notices."""

import re
from decimal import Decimal

from plusvalo.statements.assets import ISIN_REGEX, build_asset_reference
from plusvalo.statements.errors import RowErrorCode
from plusvalo.statements.fields.notices import (
    DATE_REGEX,
    NUMBER_REGEX,
    Notice,
    parse_spanish_decimal,
    split_notices,
)
from plusvalo.statements.formats import PdfFormat
from plusvalo.statements.readers.document import Document
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import (
    check_gross_amount,
    derive_fees,
    set_figures,
    sum_amounts,
)
from plusvalo.statements.rules.cash import reconcile_income

_BANK_MARKER = r"(?i)ING BANK N\.?V\.?,? Sucursal en España"
_TITLE_REGEX = r"(Operaciones Cuenta de Valores|Abono de Dividendos)"
# A narrow cell can wrap its currency to the next line.
_SUMMARY_REGEX = (
    rf"^(?P<quantity>{NUMBER_REGEX}) (?P<name>.*?) ?(?P<isin>{ISIN_REGEX}) .*?"
    rf"(?P<side>Compra|Venta) (?P<price>{NUMBER_REGEX})(?: (?P<currency>[A-Z]{{3}}))?"
    rf" (?P<amount>{NUMBER_REGEX}) .*?(?P<total>{NUMBER_REGEX})(?: EUR)?$"
)
# A fill starts with the order's date, followed by the execution's.
_FILL_REGEX = (
    rf"^{DATE_REGEX}(?: \d\d:\d\d)? ({DATE_REGEX}) (\d\d:\d\d) ({NUMBER_REGEX}) \D*"
    rf"({NUMBER_REGEX}) ([A-Z]{{3}})"
)


def _parse_notices(document: Document) -> list[StatementRow]:
    rows: list[StatementRow] = []
    for notice in split_notices(document, _TITLE_REGEX):
        notice.row.description = notice.get_text(_TITLE_REGEX)
        is_dividend = notice.row.description.startswith("Abono")
        rows += _parse_dividend(notice) if is_dividend else _parse_trade(notice)
    return rows


def _parse_trade(notice: Notice) -> list[StatementRow]:
    row = notice.row
    summary = notice.find_match(_SUMMARY_REGEX)
    if summary is None:
        row.set_error(RowErrorCode.UNREADABLE_ROW)
        return [row]
    row.type = "buy" if summary["side"] == "Compra" else "sell"
    row.asset = build_asset_reference(summary["isin"], "", summary["name"])
    fills = re.findall(_FILL_REGEX, notice.text, re.MULTILINE)
    row.trade_date = notice.read_date(_FILL_REGEX)
    row.execution_time = notice.read_time(rf"^{DATE_REGEX}.*? {DATE_REGEX} (\d\d:\d\d)")
    execution_dates = sorted({fill[0] for fill in fills})
    if len(execution_dates) > 1:
        row.set_error(RowErrorCode.AMBIGUOUS_DATE, value=", ".join(execution_dates))
    quantity, unit_price, amount_eur, total_eur = map(
        parse_spanish_decimal, summary.group("quantity", "price", "amount", "total")
    )
    currency = summary["currency"] or (fills[0][4] if fills else None)
    # In a foreign trade, only the price is in the foreign currency.
    amount = amount_eur if currency == "EUR" else None
    set_figures(row, quantity=quantity, unit_price=unit_price, amount=amount, currency=currency)
    check_gross_amount(row)
    derive_fees(row, amount_eur, total_eur)
    row.fee_currency = "EUR"
    return [row]


def _parse_dividend(notice: Notice) -> list[StatementRow]:
    def read_amount(label: str) -> Decimal | None:
        return notice.read_amount(rf"{label}:\s({NUMBER_REGEX}) ?€")

    row = notice.row
    row.type, row.currency = "dividend", "EUR"
    row.trade_date = notice.read_date(rf"Fecha valor.*\n({DATE_REGEX})")
    security = notice.find_match(r"Valor: (.+?) ?(?:\(([^()]+)\))?(?: Mercado:|$)")
    row.asset = build_asset_reference("", security[2] or "", security[1]) if security else None
    row.amount = read_amount("Importe total bruto")
    row.foreign_withholding = read_amount("Retención en origen") or None
    row.spanish_withholding = read_amount("Retención(?: en destino)?") or None
    fees = sum_amounts(read_amount("Gastos"), read_amount("Comisiones"))
    return [row, *reconcile_income(row, fees, read_amount("Importe total neto"))]


FORMATS = (
    PdfFormat(kind="notice", markers=(_BANK_MARKER, _TITLE_REGEX), parse_pdf=_parse_notices),
    PdfFormat(kind="other", markers=(_BANK_MARKER,), parse_pdf=None),
)
