"""Rules shared by the statements of crypto exchanges."""

from collections import defaultdict
from datetime import time
from decimal import Decimal

from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.legs import Leg, set_delivery


def require_market_value(row: StatementRow) -> None:
    """Mark a swap or a reward whose value in euros the file does not state."""
    row.unit_price = row.amount = None
    row.currency = "EUR"
    row.set_error(RowErrorCode.MARKET_VALUE_REQUIRED)


def resolve_wallet_transfers(legs: list[Leg]) -> None:
    """Keep coins sent to a wallet in the portfolio, and ask for the cost of any others received."""
    sent_quantity_by_coin: defaultdict[str | None, Decimal] = defaultdict(Decimal)
    for leg in sorted(
        legs, key=lambda leg: (leg.trade_date, leg.row.execution_time or time.min, leg.is_incoming)
    ):
        if leg.is_incoming and leg.quantity > sent_quantity_by_coin[leg.asset_key]:
            set_delivery(leg.row, is_incoming=True)
        else:
            leg.row.skip_reason = SkipReason.WALLET_TRANSFER
            sent_quantity_by_coin[leg.asset_key] += (
                -leg.quantity if leg.is_incoming else leg.quantity
            )
