"""Revolut's statements of shares and of crypto. Neither has an ISIN or a row id."""

from plusvalo.statements.brokers.revolut import crypto, stocks
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.formats import TableFormat

_CLOSED_POSITIONS_LAYOUT = TableLayout(
    required={
        "date": "Date sold",
        "purchase_date": "Date acquired",
        "cost": "Cost basis",
        "result": "Gross PnL",
    }
)
_BANK_STATEMENT_LAYOUT = TableLayout(
    required={"date": "Started Date", "type": "Type", "product": "Product"}
)

FORMATS = (
    TableFormat(kind="stocks", layout=stocks.LAYOUT, parse_table=stocks.parse_stocks),
    TableFormat(kind="crypto", layout=crypto.LAYOUT, parse_table=crypto.parse_crypto),
    TableFormat(kind="closed_positions", layout=_CLOSED_POSITIONS_LAYOUT, parse_table=None),
    TableFormat(kind="bank_statement", layout=_BANK_STATEMENT_LAYOUT, parse_table=None),
)
