from plusvalo.statements.errors import StatementError, StatementErrorCode

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_PAGE_COUNT = 300
# Readers stop early at this count. It leaves room for titles, headers and wrapped rows.
MAX_LINE_COUNT = 3 * MAX_ROW_COUNT


def check_row_count(row_count: int, limit: int = MAX_ROW_COUNT) -> None:
    if row_count > limit:
        raise StatementError(
            StatementErrorCode.TOO_MANY_ROWS,
            f"The file has more than {MAX_ROW_COUNT} rows",
            {"maxRows": str(MAX_ROW_COUNT)},
        )
