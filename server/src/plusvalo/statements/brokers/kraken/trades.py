"""trades.csv: `vol` is in the base asset; `cost` and `fee` are in the quote asset."""

from dataclasses import replace

from plusvalo.domain.values import ZERO
from plusvalo.statements.brokers.kraken.exchanges import Side, set_exchange
from plusvalo.statements.brokers.kraken.symbols import split_pair
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.rows import StatementRow

LAYOUT = TableLayout(
    required={
        "date": "time",
        **{name: name for name in ("txid", "pair", "type", "cost", "fee", "vol")},
    },
    optional={"order_id": "ordertxid", "margin": "margin"},
    numeric_keys=("cost", "fee", "vol"),
    # The last column is a list of ledger ids that some files do not quote.
    allows_extra_cells=True,
)


def parse_trades(table: Table) -> list[StatementRow]:
    return [row for record in table.records for row in _parse_record(record)]


def _parse_record(record: Record) -> list[StatementRow]:
    row = record.row
    row.description = f"{record.get_text('type')} {record.get_text('pair')}"
    row.row_id, row.order_id = record.get_identifier("txid"), record.get_identifier("order_id")
    volume, cost, fee = map(record.read_decimal, ("vol", "cost", "fee"))
    tickers = split_pair(record.get_text("pair"))
    sign = {"buy": 1, "sell": -1}.get(record.get_label("type"))
    row.quantity = volume
    if sign is None:
        row.set_error(RowErrorCode.UNKNOWN_TYPE, value=record.get_text("type"))
    elif record.read_decimal("margin"):
        row.skip_reason = SkipReason.DERIVATIVE
    elif tickers is None:
        row.set_error(RowErrorCode.INVALID_VALUE, value=record.get_text("pair"))
    elif volume is None or cost is None or fee is None:
        row.set_error(RowErrorCode.UNREADABLE_ROW)
    else:
        quote_row = replace(row, row_id=row.derive_row_id("quote"))
        quote = Side(quote_row, tickers[1], -sign * abs(cost), fee)
        set_exchange(Side(row, tickers[0], sign * abs(volume), ZERO), quote)
        return [row] if quote.is_fiat else [row, quote_row]
    return [row]
