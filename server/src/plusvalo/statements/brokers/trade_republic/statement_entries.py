"""Reassembly of the account statement's rows, whose cells wrap and interleave across lines."""

import re
from dataclasses import dataclass

from plusvalo.statements.fields.dates import MONTH_BY_NAME
from plusvalo.statements.readers.document import PdfLine

_DESCRIPTION_START_REGEX = r"(?:Buy|Sell) trade|Savings plan execution|Ejecución |Cash Dividend"

_HEADER_PATTERN = re.compile(r"FECHA TIPO DESCRIPCIÓN")
_WRAPPED_HEADER_PATTERN = re.compile(r"(?:(?:ENTRADA|SALIDA|DE|DINERO) ?)+")
_FOOTER_PATTERN = re.compile(r"Trade Republic Bank GmbH(?:,|$| www)|Creado en \d|Página \d")
_SECTION_END = "RESUMEN DEL BALANCE"
# A line that starts further right of the header than this, in points, has no part of the date.
_DATE_COLUMN_WIDTH = 15
_DAY_PATTERN = re.compile(r"\d\d?")
_YEAR_PATTERN = re.compile(r"20\d\d")
_MAX_DATE_LINE_COUNT = 6


@dataclass(frozen=True, slots=True)
class Entry:
    """One row of the statement. `lines` hold its text without the date."""

    line_number: int
    date_text: str
    lines: list[str]


@dataclass(slots=True)
class _TableLine:
    line_number: int
    starts_in_date_column: bool
    words: list[str]

    def get_date_word(self, index: int = 0) -> str:
        return self.words[index] if self.starts_in_date_column and index < len(self.words) else ""


def find_entries(pdf_lines: list[PdfLine]) -> list[Entry]:
    lines = _find_table_lines(pdf_lines)
    date_text_by_index: dict[int, str] = {}
    for index in range(len(lines)):
        if date_text := _remove_date(lines[index : index + _MAX_DATE_LINE_COUNT]):
            date_text_by_index[index] = date_text
    texts = [" ".join(line.words) for line in lines]
    start_indexes = [_find_start_index(texts, index) for index in date_text_by_index]
    # Text before the first date stays in the first entry, where it causes an error if it is a row.
    boundaries = [0, *start_indexes[1:], len(lines)]
    return [
        Entry(
            lines[date_index].line_number,
            date_text,
            texts[boundaries[index] : boundaries[index + 1]],
        )
        for index, (date_index, date_text) in enumerate(date_text_by_index.items())
    ]


def _find_table_lines(pdf_lines: list[PdfLine]) -> list[_TableLine]:
    """Return the lines between each page's table header and its footer."""
    lines: list[_TableLine] = []
    header_left: float | None = None
    is_in_table = False
    for line in pdf_lines:
        if line.text.startswith(_SECTION_END):
            break
        if _HEADER_PATTERN.match(line.text):
            header_left, is_in_table = line.left, True
        elif _FOOTER_PATTERN.match(line.text):
            is_in_table = False
        elif header_left is not None and not _WRAPPED_HEADER_PATTERN.fullmatch(line.text):
            starts_in_date_column = line.left < header_left + _DATE_COLUMN_WIDTH
            table_line = _TableLine(line.line_number, starts_in_date_column, line.text.split())
            # A page that does not repeat the header resumes the table at its first date.
            is_in_table = is_in_table or _is_day(table_line.get_date_word())
            if is_in_table:
                lines.append(table_line)
    return lines


def _remove_date(lines: list[_TableLine]) -> str | None:
    """Remove and return the date that starts in the first of `lines`, if one does."""
    day_line = lines[0]
    if not _is_day(day_line.get_date_word()):
        return None
    month_line = day_line if _is_month(day_line.get_date_word(1)) else None
    if month_line and _YEAR_PATTERN.fullmatch(day_line.get_date_word(2)):
        return _remove_first_words(day_line, day_line, day_line)
    for line in lines[1:]:
        word = line.get_date_word()
        if month_line and _YEAR_PATTERN.fullmatch(word):
            return _remove_first_words(day_line, month_line, line)
        if _is_day(word) and (month_line is None or _is_month(line.get_date_word(1))):
            break
        if month_line is None and _is_month(word):
            month_line = line
            if _YEAR_PATTERN.fullmatch(line.get_date_word(1)):
                return _remove_first_words(day_line, line, line)
    return _remove_interleaved_date(day_line) if month_line is day_line else None


def _remove_interleaved_date(line: _TableLine) -> str | None:
    """Handle a row whose lines were joined, which leaves its year inside the description."""
    year = next(filter(_YEAR_PATTERN.fullmatch, line.words), None)
    if year is None:
        return None
    line.words.remove(year)
    return f"{_remove_first_words(line, line)} {year}"


def _is_day(word: str) -> bool:
    return _DAY_PATTERN.fullmatch(word) is not None


def _is_month(word: str) -> bool:
    return word.lower().rstrip(".") in MONTH_BY_NAME


def _remove_first_words(*lines: _TableLine) -> str:
    return " ".join(line.words.pop(0) for line in lines)


def _find_start_index(texts: list[str], date_index: int) -> int:
    """Return the first line of a row. A vertically centred description can start above the date."""
    for index in range(date_index - 1, max(date_index - 3, -1), -1):
        if "€" in texts[index]:
            break
        if re.match(_DESCRIPTION_START_REGEX, texts[index]):
            return index
    return date_index
