"""Kraken's ledger and trades. Only the ledger says in which asset a fee was paid."""

from plusvalo.statements.brokers.kraken import ledger, trades
from plusvalo.statements.formats import TableFormat

FORMATS = (
    TableFormat(kind="ledger", layout=ledger.LAYOUT, parse_table=ledger.parse_ledger),
    TableFormat(
        kind="trades", layout=trades.LAYOUT, parse_table=trades.parse_trades, is_secondary=True
    ),
)
