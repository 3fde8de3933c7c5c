from datetime import date, time
from itertools import groupby, pairwise

from plusvalo.statements.rows import StatementRow


def sort_oldest_first(rows: list[StatementRow], is_newest_first: bool) -> list[StatementRow]:
    """Sort `rows` by date, time and position in the file. Rows with no date go last.

    The file's direction is that of most of its consecutive rows, else `is_newest_first`.
    """
    rows = sorted(rows, key=lambda row: row.line_number)
    direction = _measure_direction([(row.trade_date, time.min) for row in rows if row.trade_date])
    if not direction and all(row.execution_time for row in rows):
        direction = _measure_direction([(_get_date(row), _get_time(row)) for row in rows])
    if direction < 0 or (direction == 0 and is_newest_first):
        # Unlike `reverse`, this keeps the order of the rows derived from one line.
        rows.sort(key=lambda row: -row.line_number)
    sorted_rows: list[StatementRow] = []
    for _, group in groupby(sorted(rows, key=_get_date), key=_get_date):
        day_rows = list(group)
        if all(row.execution_time for row in day_rows):
            day_rows.sort(key=_get_time)
        sorted_rows += day_rows
    return sorted_rows


def _measure_direction(timestamps: list[tuple[date, time]]) -> int:
    """Return the number of ascending steps minus the number of descending ones."""
    return sum((first < second) - (first > second) for first, second in pairwise(timestamps))


def _get_date(row: StatementRow) -> date:
    return row.trade_date or date.max


def _get_time(row: StatementRow) -> time:
    return row.execution_time or time.min
