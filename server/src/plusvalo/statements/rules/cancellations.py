from collections import defaultdict
from datetime import date

from plusvalo.statements.assets import get_asset_key
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.rows import StatementRow


def apply_cancellations(rows: list[StatementRow], cancellations: list[StatementRow]) -> None:
    """Skip each of `cancellations` together with the latest equal row that is not after it.

    A cancellation has the type of the row that it reverses. One with no such row becomes an error.
    """
    if not cancellations:
        return
    cancellation_ids = set(map(id, cancellations))
    originals_by_key: defaultdict[object, list[StatementRow]] = defaultdict(list)
    for row in rows:
        if id(row) not in cancellation_ids:
            originals_by_key[_get_key(row)].append(row)
    for cancellation in cancellations:
        candidates = [
            row
            for row in originals_by_key[_get_key(cancellation)]
            if row.skip_reason is None and _get_date(row) <= _get_date(cancellation)
        ]
        if candidates:
            original = max(candidates, key=_get_date)
            original.skip_reason = cancellation.skip_reason = SkipReason.CANCELLED
        else:
            cancellation.set_error(RowErrorCode.UNMATCHED_CANCELLATION)
        cancellation.type = None


def _get_key(row: StatementRow) -> object:
    return row.type, get_asset_key(row.asset), row.quantity, row.unit_price


def _get_date(row: StatementRow) -> date:
    return row.trade_date or date.min
