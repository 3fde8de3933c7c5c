"""Commissions that a file lists in rows of their own. They are part of their trade's figures."""

from bisect import bisect
from collections import defaultdict

from plusvalo.statements.assets import get_asset_key
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import sum_amounts


def merge_commissions(rows: list[StatementRow], commissions: list[StatementRow]) -> None:
    """Add each commission to the nearest trade of its order, asset and day, if `rows` have one.

    `rows` are in the file's order.
    """
    fills_by_order: defaultdict[object, list[StatementRow]] = defaultdict(list)
    for row in rows:
        if row.type in ("buy", "sell"):
            fills_by_order[_get_order_key(row)].append(row)
    for commission in commissions:
        if fills := fills_by_order.get(_get_order_key(commission)):
            _merge_commission(commission, _find_nearest_fill(commission, fills))


def _get_order_key(row: StatementRow) -> object:
    return row.order_id, row.trade_date, get_asset_key(row.asset)


def _find_nearest_fill(commission: StatementRow, fills: list[StatementRow]) -> StatementRow:
    index = bisect(fills, commission.line_number, key=lambda fill: fill.line_number)
    return min(
        fills[max(index - 1, 0) : index + 1],
        key=lambda fill: (
            fill.execution_time != commission.execution_time,
            abs(fill.line_number - commission.line_number),
            # A file that is newest first lists a commission above its fill.
            fill.line_number < commission.line_number,
        ),
    )


def _merge_commission(commission: StatementRow, fill: StatementRow) -> None:
    commission.type, commission.skip_reason = None, SkipReason.MERGED
    if fill.fee_currency in (None, commission.currency):
        fill.fees = sum_amounts(fill.fees, commission.amount)
        fill.fee_currency = commission.currency
    else:
        # A trade has one fee currency, so the user states the sum.
        fill.set_error(RowErrorCode.MISSING_VALUE, field="fees")
