"""Detects regular purchases of a similar size, to predict the next one."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from itertools import count, pairwise
from typing import NamedTuple
from uuid import UUID

from dateutil.relativedelta import relativedelta

from plusvalo.domain.transactions import Trade, Transaction

_HISTORY_LENGTH = timedelta(days=400)
_AMOUNT_TOLERANCE = Decimal("0.1")
# Up to two one-off purchases may follow the last instalment.
_RECENT_PURCHASE_COUNT = 3
# Statements are imported late, so an instalment this far overdue does not end the plan.
_MAX_IMPORT_DELAY = timedelta(days=35)


class _Schedule(NamedTuple):
    """The last `instalment_count` purchases must be `min_gap_days` to `max_gap_days` apart."""

    interval: relativedelta
    min_gap_days: int
    max_gap_days: int
    instalment_count: int


_SCHEDULES = [
    _Schedule(relativedelta(days=1), 1, 4, 8),
    _Schedule(relativedelta(weeks=1), 5, 9, 4),
    _Schedule(relativedelta(weeks=2), 11, 19, 4),
    _Schedule(relativedelta(months=1), 25, 36, 3),
    _Schedule(relativedelta(months=2), 56, 66, 3),
    _Schedule(relativedelta(months=3), 86, 97, 3),
]


def predict_next_instalments(transactions: Sequence[Transaction], today: date) -> dict[UUID, date]:
    """Return, by asset, the next date of each savings plan in sorted `transactions`."""
    purchases_by_asset: defaultdict[UUID, list[Trade]] = defaultdict(list)
    first_date = today - _HISTORY_LENGTH
    for transaction in reversed(transactions):
        details = transaction.details
        if details.trade_date < first_date:
            break
        if details.type == "buy":
            purchases_by_asset[details.asset_id].append(details)
    return {
        asset_id: next_date
        for asset_id, purchases in purchases_by_asset.items()
        if (next_date := _predict_next_instalment(purchases, today))
    }


def _predict_next_instalment(purchases: list[Trade], today: date) -> date | None:
    """`purchases` are those of one asset, newest first."""
    for reference in purchases[:_RECENT_PURCHASE_COUNT]:
        dates = sorted({trade.trade_date for trade in purchases if _is_similar(trade, reference)})
        for schedule in _SCHEDULES:
            is_running = today - (dates[-1] + schedule.interval) <= _MAX_IMPORT_DELAY
            if is_running and _matches_schedule(dates, schedule):
                future_dates = (dates[-1] + schedule.interval * step for step in count(1))
                return next(day for day in future_dates if day >= today)
    return None


def _is_similar(trade: Trade, reference: Trade) -> bool:
    amount = reference.get_gross_amount()
    is_similar_amount = abs(trade.get_gross_amount() - amount) <= amount * _AMOUNT_TOLERANCE
    return is_similar_amount or trade.quantity == reference.quantity


def _matches_schedule(dates: list[date], schedule: _Schedule) -> bool:
    return len(dates) >= schedule.instalment_count and all(
        schedule.min_gap_days <= (later - earlier).days <= schedule.max_gap_days
        for earlier, later in pairwise(dates[-schedule.instalment_count :])
    )
