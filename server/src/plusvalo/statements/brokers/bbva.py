"""BBVA's notices of share trades, fund orders, dividends and custody fees: one PDF each."""

from decimal import Decimal

from plusvalo.domain.assets import AssetType
from plusvalo.domain.transactions import FeeKind
from plusvalo.domain.values import round_to_cents
from plusvalo.statements.assets import ISIN_REGEX, build_asset_reference
from plusvalo.statements.errors import RowErrorCode
from plusvalo.statements.fields.notices import DATE_REGEX, NUMBER_REGEX, Notice, split_notices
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

_TITLE_REGEX = (
    r"(?:COMPRA|VENTA)\sDE\sVALORES[\s\S]{0,200}DATOS DE LA OPERACIÓN"
    r"|CARTA DE (?:AVISO|ABONO|CARGO) POR OPERACIONES"
)
_OPERATION_REGEX = (
    r"((?:COMPRA|VENTA)\sDE\sVALORES|(?:SUSCRIPCIÓN|REEMBOLSO) EN EFECTIVO"
    r"|ABONO DE DIVIDENDOS|ADMINISTRACION DE DEPOSITOS)"
)
_GROSS_LABEL = "IMPORTE EFECTIVO"
_TOTAL_LABEL = "IMPORTE TOTAL(?! GASTOS)"
_SPANISH_WITHHOLDING_LABEL = r"RETENCI[OÓ]N(?!\sEN\b)"


def _parse_notices(document: Document) -> list[StatementRow]:
    rows: list[StatementRow] = []
    for notice in split_notices(document, _TITLE_REGEX):
        row = notice.row
        rows.append(row)
        row.description = " ".join(notice.get_text(_OPERATION_REGEX).split())
        if row.description.endswith("VALORES"):
            _read_share_trade(notice)
        elif row.description.endswith("EFECTIVO"):
            _read_fund_order(notice)
        elif row.description.endswith("DIVIDENDOS"):
            rows += _read_dividend(notice)
        elif row.description.endswith("DEPOSITOS"):
            _read_custody_fee(notice)
        else:
            row.set_error(RowErrorCode.UNKNOWN_TYPE, value=notice.get_text("(CARTA DE .*)"))
    return rows


def _build_item_regex(label: str, currency: str) -> str:
    """Match a table item up to its currency. A label wraps over as many as three lines."""
    return rf"{label}(?:[^\d\n]*\n){{0,2}}?[^\n]*?\b{currency}\b"


def _read_item(notice: Notice, label: str, currency: str = "EUR") -> Decimal | None:
    """Return the last number of a table item, which is its IMPORTE."""
    return notice.read_amount(rf"{_build_item_regex(label, currency)}.*?({NUMBER_REGEX})$")


def _read_share_trade(notice: Notice) -> None:
    row = notice.row
    row.type = "buy" if row.description.startswith("COMPRA") else "sell"
    row.order_id = notice.get_text(r"^Nº de orden (\S+)") or None
    row.trade_date = notice.read_date(rf"^Fecha ejecución ({DATE_REGEX})")
    row.execution_time = notice.read_time(r"^Hora ejecución (\S+)")
    isin = notice.get_text(rf"^ISIN Valor ({ISIN_REGEX})")
    row.asset = build_asset_reference(
        isin, "", notice.get_text(r"^Valor (?:ACC\.)?(.+?)(?: -[A-Z]{3}-)?$")
    )
    currency = notice.get_text(r"^Cambio divisa \S+ ([A-Z]{3})/EUR") or "EUR"
    set_figures(
        row,
        quantity=notice.read_amount(r"^Nº de valores (\S+)"),
        unit_price=notice.read_amount(r"^Precio unitario (\S+)"),
        amount=_read_item(notice, _GROSS_LABEL, currency),
        currency=currency,
    )
    check_gross_amount(row)
    # GESTION DIVISA is listed among the fees but not charged, so the total decides.
    derive_fees(row, _read_item(notice, _GROSS_LABEL), _read_item(notice, _TOTAL_LABEL))
    row.fee_currency = "EUR"


def _read_fund_order(notice: Notice) -> None:
    row = notice.row
    row.type = "buy" if row.description.startswith("SUSCRIPCIÓN") else "sell"
    row.trade_date = notice.read_date(rf"FECHA EJECUCIÓN.*\n.*?({DATE_REGEX})")
    isin = notice.get_text(rf"NOMBRE DEL FONDO.*?({ISIN_REGEX})")
    name = notice.get_text(rf"^[\d -]*(.+?) {NUMBER_REGEX} [A-Z]{{3}}/[A-Z]{{3}}")
    row.asset = build_asset_reference(isin, "", name, AssetType.FUND)
    label = "(?:SUSCRIPCIÓN|REEMBOLSO) EFECTIVO"
    currency = notice.get_text(_build_item_regex(label, "([A-Z]{3})")) or "EUR"
    set_figures(
        row,
        quantity=notice.read_amount(rf"({NUMBER_REGEX}) [A-Z]{{3}}/[A-Z]{{3}}"),
        unit_price=notice.read_amount(rf"{label}.*?({NUMBER_REGEX}) {NUMBER_REGEX}$"),
        amount=_read_item(notice, label, currency),
        currency=currency,
    )
    check_gross_amount(row)
    row.spanish_withholding = _read_item(notice, _SPANISH_WITHHOLDING_LABEL, currency) or None
    row.fees = _read_item(notice, "COMISI[OÓ]N", currency) or None


def _read_dividend(notice: Notice) -> list[StatementRow]:
    """Read the dividend in euros at the bank's rate, and return the row of the bank's fees."""
    row = notice.row
    row.type, row.currency = "dividend", "EUR"
    row.trade_date = notice.read_date(rf"FECHA VENCIMIENTO.*\n.*?({DATE_REGEX})")
    isin = notice.get_text(rf"VALOR ?\( ?({ISIN_REGEX})")
    row.asset = build_asset_reference(
        isin, "", notice.get_text(rf"\bACC\.(.+?)(?: {NUMBER_REGEX}\b|$)")
    )
    row.amount = _read_item(notice, _GROSS_LABEL)
    row.spanish_withholding = _read_item(notice, _SPANISH_WITHHOLDING_LABEL) or None
    source_amount = _read_item(notice, _GROSS_LABEL, "[A-Z]{3}")
    source_tax = _read_item(notice, r"RETENCI[OÓ]N\sEN\sORIGEN", "[A-Z]{3}")
    if row.amount and source_amount and source_tax:
        row.foreign_withholding = round_to_cents(source_tax * row.amount / source_amount)
    fees = sum_amounts(
        _read_item(notice, r"COMISION\sBANCARIA"), _read_item(notice, r"I\. ?V\. ?A\.")
    )
    return reconcile_income(row, fees, _read_item(notice, _TOTAL_LABEL))


def _read_custody_fee(notice: Notice) -> None:
    row = notice.row
    row.type, row.fee_kind, row.currency = "fee", FeeKind.CUSTODY, "EUR"
    row.amount = notice.read_amount(rf"^{_TOTAL_LABEL}\D*?({NUMBER_REGEX})$")
    # The fee's value date is the last day of its period; the notice is dated some days later.
    period_end = notice.read_date(r"LIQUIDACIÓN: \S+ - (\S+)")
    row.trade_date = period_end or notice.read_date(r"\b(\d\d[-/]\d\d[-/](?:\d\d){1,2})\b")


FORMATS = (
    PdfFormat(kind="notice", markers=(_TITLE_REGEX,), parse_pdf=_parse_notices),
    PdfFormat(kind="other", markers=("BANCO BILBAO VIZCAYA ARGENTARIA",), parse_pdf=None),
)
