from plusvalo.statements.errors import StatementError, StatementErrorCode

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_PAGE_COUNT = 300
# Readers stop early at this count. It leaves room for titles, headers and wrapped rows.
MAX_LINE_COUNT = 3 * MAX_ROW_COUNT


def build_row_limit_error(max_row_count: int = MAX_ROW_COUNT) -> StatementError:
    return StatementError(
        StatementErrorCode.TOO_MANY_ROWS,
        f"The import has more than {max_row_count} rows",
        {"maxRows": str(max_row_count)},
    )


def check_row_count(row_count: int, max_row_count: int = MAX_ROW_COUNT) -> None:
    if row_count > max_row_count:
        raise build_row_limit_error(max_row_count)
