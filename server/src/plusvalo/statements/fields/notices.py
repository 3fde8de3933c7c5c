"""Typed access to PDF notices: Spanish-language documents that each report one operation."""

import re
from datetime import date, time
from decimal import Decimal
from itertools import groupby

from plusvalo.statements.fields.dates import parse_date, parse_time
from plusvalo.statements.fields.numbers import parse_decimal
from plusvalo.statements.readers.document import Document
from plusvalo.statements.rows import StatementRow

# A complete number with a decimal comma. `parse_spanish_decimal` accepts whatever it matches.
NUMBER_REGEX = (
    r"(?<![\d.,])-?(?:[1-9]\d{0,2}(?:\.\d{3}){1,4}|\d{1,15})(?:,\d{1,18})?(?![\d]|[.,]\d)"
)
DATE_REGEX = r"\d\d[-/.]\d\d[-/.]\d{4}"


def parse_spanish_decimal(text: str) -> Decimal:
    return parse_decimal(text, lambda: ",")


class Notice:
    """A text and the `row` being read from it.

    Each method returns the first group of `pattern`, in which `^` and `$` match at every line. A
    `read_` method returns None when `pattern` is absent or its value is unreadable.
    """

    def __init__(self, line_number: int, text: str) -> None:
        self.text = text
        self.row = StatementRow(line_number=line_number)

    def find_match(self, pattern: str) -> re.Match[str] | None:
        return re.search(pattern, self.text, re.MULTILINE)

    def get_text(self, pattern: str) -> str:
        match = self.find_match(pattern)
        return match[1].strip() if match else ""

    def read_amount(self, pattern: str) -> Decimal | None:
        """Return the absolute value of a number."""
        value = self.row.parse_value(self.get_text(pattern), parse_spanish_decimal)
        return None if value is None else abs(value)

    def read_date(self, pattern: str) -> date | None:
        return self.row.parse_value(
            self.get_text(pattern), lambda text: parse_date(text, "day_first")
        )

    def read_time(self, pattern: str) -> time | None:
        return self.row.parse_value(self.get_text(pattern), parse_time)


def split_notices(document: Document, title_pattern: str) -> list[Notice]:
    """Start a notice at each page that matches `title_pattern`, since people merge their PDFs."""
    notices: list[Notice] = []
    for _, page in groupby(document.pdf_lines, key=lambda line: line.page_number):
        lines = list(page)
        text = "\n".join(line.text for line in lines)
        if re.search(title_pattern, text):
            notices.append(Notice(lines[0].line_number, text))
        elif notices:
            notices[-1].text += f"\n{text}"
    return notices
