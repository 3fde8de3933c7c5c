"""Indexa Capital's fund transactions. The file has amounts but no prices, fees or row ids."""

from plusvalo.domain.assets import AssetType
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.formats import TableFormat
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import remove_sign, set_figures
from plusvalo.statements.rules.fund_transfers import classify_fund_operation, pair_fund_transfers
from plusvalo.statements.rules.legs import Leg

_LAYOUT = TableLayout(
    required={
        "date": "Fecha operación",
        "value_date": "Fecha valor",
        "name": "Inversión",
        "isin": "Código ISIN",
        "type": "Tipo",
        "quantity": "Participaciones",
        "amount": "Importe",
        "withholding": "Retenciones",
    },
    numeric_keys=("quantity", "amount", "withholding"),
)
_CASH_LAYOUT = TableLayout(
    required={"date": "Fecha", "type": "Movimiento", "amount": "Importe", "balance": "Saldo"}
)


def _parse_transactions(table: Table) -> list[StatementRow]:
    legs: list[Leg] = []
    rows = [_parse_record(record, legs) for record in table.records]
    return rows + pair_fund_transfers(legs)


def _parse_record(record: Record, legs: list[Leg]) -> StatementRow:
    row = record.row
    row.description = record.get_text("type")
    # Sources differ on which column is the trade date. Booking and settlement both follow it.
    dates = (row.trade_date, record.read_timestamp("value_date")[0])
    row.trade_date = min(filter(None, dates), default=None)
    row.asset = record.read_asset(AssetType.FUND)
    set_figures(
        row,
        quantity=record.read_decimal("quantity"),
        amount=record.read_decimal("amount"),
        currency=record.find_unit("amount") or "EUR",
    )
    row.spanish_withholding = remove_sign(record.read_decimal("withholding")) or None
    classify_fund_operation(row, legs)
    return row


FORMATS = (
    TableFormat(kind="transactions", layout=_LAYOUT, parse_table=_parse_transactions),
    TableFormat(kind="cash", layout=_CASH_LAYOUT, parse_table=None),
)
