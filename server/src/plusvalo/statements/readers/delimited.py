import csv
import io
import re
from itertools import islice

from plusvalo.statements.errors import StatementError, StatementErrorCode
from plusvalo.statements.readers.document import Sheet, build_sheet

_DELIMITERS = ",;\t|"
_SAMPLE_LENGTH = 20_000
_SAMPLE_ROW_COUNT = 50
_MIN_HEADER_LABEL_COUNT = 3
_LABEL_PATTERN = re.compile(r"\W*[^\W\d]\D*")


def read_delimited_text(text: str) -> Sheet:
    delimiter = _choose_delimiter(text)
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    try:
        sheet = build_sheet(_clean_cells(cells, delimiter) for cells in reader)
    except csv.Error as error:
        raise StatementError(
            StatementErrorCode.CORRUPT_FILE, f"Malformed CSV at line {reader.line_num}"
        ) from error
    if text.count('"') % 2:
        _check_closed_quotes(sheet)
    return sheet


def split_single_column(sheet: Sheet) -> Sheet:
    """Split a CSV file that Excel opened with another delimiter, leaving each line in column A."""
    if not sheet or any(any(row.cells[1:]) for row in sheet):
        return sheet
    return read_delimited_text("\n".join(row.cells[0] for row in sheet))


def _clean_cells(cells: list[str], delimiter: str) -> list[str]:
    # When Excel saves a line that it had left in column A, it quotes the line as one cell.
    if len(cells) == 1 and delimiter in cells[0] and '"' in cells[0]:
        cells = next(csv.reader(cells, delimiter=delimiter))
    return list(map(str.strip, cells))


def _choose_delimiter(text: str) -> str:
    """Return the delimiter that yields the longest header; `csv.Sniffer` fails on title rows."""

    def count_header_labels(delimiter: str) -> int:
        reader = csv.reader(io.StringIO(text[:_SAMPLE_LENGTH], newline=""), delimiter=delimiter)
        label_counts = (
            sum(1 for cell in cells if _LABEL_PATTERN.fullmatch(cell))
            for cells in islice(reader, _SAMPLE_ROW_COUNT)
        )
        return max(label_counts, default=0)

    delimiter = max(_DELIMITERS, key=count_header_labels)
    # Text with no header is not a table, and its commas may be decimal marks.
    is_free_text = delimiter == "," and count_header_labels(delimiter) < _MIN_HEADER_LABEL_COUNT
    return "\t" if is_free_text else delimiter


def _check_closed_quotes(sheet: Sheet) -> None:
    """Reject an unclosed quote, which makes the following rows part of one cell."""
    for row in sheet:
        if any("\n" in cell or "\r" in cell for cell in row.cells):
            raise StatementError(
                StatementErrorCode.CORRUPT_FILE, f"Unclosed quote at line {row.line_number}"
            )
