from datetime import date, time
from itertools import groupby, pairwise

from plusvalo.statements.assets import get_asset_key
from plusvalo.statements.rows import StatementRow


def sort_oldest_first(rows: list[StatementRow], is_newest_first: bool) -> list[StatementRow]:
    """Sort `rows` by date, time and position in the file. Rows with no date go last.

    The file's direction is that of most of its consecutive rows, else `is_newest_first`.
    """
    # Parsers append derived rows at the end; each repeats the line and the date of its source.
    source_rows = {
        (row.line_number, row.trade_date): row for row in rows if row.trade_date
    }.values()
    direction = _measure_direction([(_get_date(row), time.min) for row in source_rows])
    if not direction and all(row.execution_time for row in source_rows):
        direction = _measure_direction([(_get_date(row), _get_time(row)) for row in source_rows])
    is_reversed = direction < 0 or (direction == 0 and is_newest_first)
    rows = sorted(rows, key=lambda row: row.line_number, reverse=is_reversed)
    sorted_rows: list[StatementRow] = []
    for _, group in groupby(sorted(rows, key=_get_date), key=_get_date):
        day_rows = list(group)
        if all(row.execution_time for row in day_rows):
            day_rows.sort(key=_get_time)
        sorted_rows += day_rows
    return sorted_rows


def move_purchases_first(rows: list[StatementRow]) -> None:
    """Put a purchase before a sale of its asset in the same second, which files list either way."""
    first_sale_indexes: dict[object, int] = {}
    for index, row in enumerate(rows):
        if row.execution_time and row.execution_time.second:
            key = row.trade_date, row.execution_time, get_asset_key(row.asset)
            if row.type == "sell":
                first_sale_indexes.setdefault(key, index)
            elif row.type == "buy" and key in first_sale_indexes:
                sale_index = first_sale_indexes.pop(key)
                rows[sale_index], rows[index] = row, rows[sale_index]


def _measure_direction(timestamps: list[tuple[date, time]]) -> int:
    """Return the number of ascending steps minus the number of descending ones."""
    return sum((first < second) - (first > second) for first, second in pairwise(timestamps))


def _get_date(row: StatementRow) -> date:
    return row.trade_date or date.max


def _get_time(row: StatementRow) -> time:
    return row.execution_time or time.min
