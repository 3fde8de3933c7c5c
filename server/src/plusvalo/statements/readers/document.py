"""A file's content, independent of its file type."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from functools import cached_property
from typing import NamedTuple

from plusvalo.statements.limits import MAX_LINE_COUNT, build_row_limit_error


class NumericCell(str):
    """The text of a workbook's number cell. Its decimal mark is always a point."""

    __slots__ = ()


class SheetRow(NamedTuple):
    line_number: int
    cells: list[str]


# The non-blank rows of a CSV file, an HTML page or a worksheet.
Sheet = list[SheetRow]


class PdfLine(NamedTuple):
    """The words at one height of a page. `left` is the first word's x coordinate in points."""

    line_number: int
    page_number: int
    left: float
    text: str


@dataclass(frozen=True)
class Document:
    """Either `sheets` or `pdf_lines` is filled."""

    sheets: list[Sheet] = field(default_factory=list)
    pdf_lines: list[PdfLine] = field(default_factory=list)
    has_unread_pages: bool = False

    @cached_property
    def pdf_text(self) -> str:
        return "\n".join(line.text for line in self.pdf_lines)


def build_sheet(rows: Iterable[list[str]]) -> Sheet:
    """Number `rows` from 1 and drop the blank ones."""
    sheet: Sheet = []
    for line_number, cells in enumerate(rows, start=1):
        if any(cells):
            sheet.append(SheetRow(line_number, cells))
        if len(sheet) > MAX_LINE_COUNT:
            raise build_row_limit_error()
    return sheet
