"""MyInvestor and its custodian, Inversis. The operations list is the main report."""

from plusvalo.statements.brokers.myinvestor import movements, operations, orders
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.formats import TableFormat

# A fund order placed after the cut-off time is executed on the next business day.
_ORDER_DELAY_DAYS = 5

# MyInvestor's own list of movements has no type column.
_UNTYPED_MOVEMENTS_LAYOUT = TableLayout(
    required={
        "date": "Fecha de operación|Fecha operación",
        "value_date": "Fecha de valor|Fecha valor",
        "concept": "Concepto|Movimiento",
        "amount": "Importe",
    }
)

FORMATS = (
    TableFormat(
        kind="operations",
        layout=operations.LAYOUT,
        parse_table=operations.parse_operations,
        date_tolerance_days=_ORDER_DELAY_DAYS,
    ),
    TableFormat(
        kind="orders",
        layout=orders.LAYOUT,
        parse_table=orders.parse_orders,
        date_tolerance_days=_ORDER_DELAY_DAYS,
        is_newest_first=True,
        is_secondary=True,
    ),
    TableFormat(
        kind="movements",
        layout=movements.LAYOUT,
        parse_table=movements.parse_movements,
        is_secondary=True,
    ),
    TableFormat(kind="untyped_movements", layout=_UNTYPED_MOVEMENTS_LAYOUT, parse_table=None),
)
