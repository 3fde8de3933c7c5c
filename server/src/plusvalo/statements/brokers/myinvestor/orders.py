"""The list of fund orders. Amounts are estimates, and the five-column form has no direction."""

from plusvalo.domain.assets import AssetType
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import set_figures
from plusvalo.statements.rules.fund_transfers import classify_fund_operation, pair_fund_transfers
from plusvalo.statements.rules.legs import Leg

LAYOUT = TableLayout(
    required={
        "date": "Fecha de la orden",
        "isin": "ISIN",
        "amount": "Importe estimado",
        "quantity": "Nº de participaciones|N° de participaciones",
        "status": "Estado",
    },
    optional={"type": "Tipo de operación"},
    numeric_keys=("amount",),
    decimal_comma_keys=("quantity",),
)

_UNEXECUTED_STATUSES = ("en curso", "rechazada", "cancelada", "anulada")


def parse_orders(table: Table) -> list[StatementRow]:
    legs: list[Leg] = []
    rows = [_parse_record(record, legs) for record in table.records]
    return rows + pair_fund_transfers(legs)


def _parse_record(record: Record, legs: list[Leg]) -> StatementRow:
    row = record.row
    row.description = record.get_text("type")
    row.asset = record.read_asset(AssetType.FUND)
    set_figures(
        row,
        quantity=record.read_decimal("quantity"),
        amount=record.read_decimal("amount"),
        currency=record.find_unit("amount"),
    )
    status = record.get_label("status")
    if status in _UNEXECUTED_STATUSES:
        row.skip_reason = SkipReason.NOT_EXECUTED
    elif status != "finalizada":
        row.set_error(RowErrorCode.INVALID_VALUE, value=record.get_text("status"))
    elif row.description:
        classify_fund_operation(row, legs)
    else:
        row.set_error(RowErrorCode.DIRECTION_REQUIRED)
    return row
