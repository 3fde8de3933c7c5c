"""The cash movements of Inversis. A security appears only as `NAME @ units`, with no ISIN."""

from decimal import Decimal

from plusvalo.statements.assets import build_asset_reference
from plusvalo.statements.errors import InvalidRowError, RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import LabelClassifier
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.numbers import parse_decimal
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import set_figures
from plusvalo.statements.rules.cash import CashKind, CashRows

# In the seven-cell layout the amount's header spans a C or A marker and the amount.
LAYOUT = TableLayout(
    required={
        "date": "Fecha operación",
        "value_date": "Fecha valor",
        "type": "Tipo de operación",
        "concept": "Concepto",
        "amount": "Importe|Cargo/Abono Importe|Cargo/Abono",
    },
    optional={"currency": "Divisa"},
    relative={"marked_amount": ("amount", 1)},
    relative_header_regex="",
    numeric_keys=("amount", "marked_amount"),
    ignored_labels=frozenset({"saldo inicio", "saldo final"}),
)

_MAX_CONCEPT_LENGTH = 30
_KINDS = LabelClassifier[CashKind | SkipReason](
    {
        # These rows lack the ISIN and often the units, and fund transfers never appear.
        r"^(suscripcion|reembolso) iic": SkipReason.IN_TRADE_REPORT,
        r"\brf\b": SkipReason.BOND,
        r"^abono de dividendo": CashKind.DIVIDEND,
        r"^liquidac.* intereses": CashKind.INTEREST,
        r"^cargo retencion": CashKind.INTEREST_WITHHOLDING,
        r"^abono promocion": CashKind.REWARD,
        r"^comision.* custodia": CashKind.CUSTODY_FEE,
        r"^comision|^iva sobre|^suscripcion premium": CashKind.OTHER_FEE,
        r"^transf|^bizum|^apertura|^(abono|cargo) por traspaso|^compra comercio": CashKind.TRANSFER,
    }
)


def parse_movements(table: Table) -> list[StatementRow]:
    cash_rows = CashRows()
    return cash_rows.merge_rows([_parse_record(record, cash_rows) for record in table.records])


def _parse_record(record: Record, cash_rows: CashRows) -> StatementRow:
    row = record.row
    row.description = record.get_text("type")
    amount = _read_amount(record)
    currency = record.read_currency("currency") or "EUR"
    concept = record.get_text("concept")
    name, _, units = (part.strip() for part in concept.partition("@"))
    label = record.get_label("type")
    if label.startswith(("compra rv", "venta de valores")):
        row.type = "buy" if label.startswith("compra") else "sell"
        row.asset = build_asset_reference(name=name)
        set_figures(row, quantity=_parse_units(row, units), amount=amount, currency=currency)
        if len(concept) == _MAX_CONCEPT_LENGTH:
            row.set_error(RowErrorCode.QUANTITY_TRUNCATED)
        return row
    kind = _KINDS.classify_text(label)
    if kind in (CashKind.DIVIDEND, SkipReason.IN_TRADE_REPORT, SkipReason.BOND):
        row.asset = build_asset_reference(name=name.upper().removeprefix("ANUL."))
    cash_rows.add_row(row, kind, amount, currency)
    if kind is CashKind.DIVIDEND:
        row.set_error(RowErrorCode.GROSS_AMOUNT_REQUIRED)
    return row


def _read_amount(record: Record) -> Decimal | None:
    marker = record.get_label("amount")
    if marker not in ("a", "c"):
        return record.read_decimal("amount")
    amount = record.read_decimal("marked_amount")
    return -abs(amount) if amount and marker == "c" else amount


def _parse_units(row: StatementRow, text: str) -> Decimal | None:
    try:
        return parse_decimal(text, lambda: ".") if text else None
    except InvalidRowError:
        row.set_error(RowErrorCode.QUANTITY_TRUNCATED)
        return None
