"""The report formats that a broker's module declares."""

import re
from abc import ABC, abstractmethod
from collections.abc import Callable
from dataclasses import dataclass

from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.tables import Table
from plusvalo.statements.limits import check_row_count
from plusvalo.statements.readers.document import Document, Sheet
from plusvalo.statements.rows import StatementRow


@dataclass(frozen=True, kw_only=True)
class ReportFormat(ABC):
    """`kind`, `date_tolerance_days` and `is_secondary` are described in `ParsedStatement`."""

    kind: str
    date_tolerance_days: int = 0
    is_secondary: bool = False
    # The row order assumed when the dates do not show it.
    is_newest_first: bool = False

    @property
    def is_supported(self) -> bool:
        """False for a report that is recognised only to tell the user that it is the wrong one."""
        return True

    @abstractmethod
    def matches_document(self, document: Document) -> bool: ...

    @abstractmethod
    def parse_document(self, document: Document) -> list[StatementRow]: ...


@dataclass(frozen=True, kw_only=True)
class TableFormat(ReportFormat):
    """A table in a CSV file, an HTML page or a workbook, recognised by its header."""

    layout: TableLayout
    parse_table: Callable[[Table], list[StatementRow]] | None

    @property
    def is_supported(self) -> bool:
        return self.parse_table is not None

    def matches_document(self, document: Document) -> bool:
        return any(self.layout.find_header_index(sheet) is not None for sheet in document.sheets)

    def parse_document(self, document: Document) -> list[StatementRow]:
        return self.parse_table(Table(self.layout, document.sheets)) if self.parse_table else []


@dataclass(frozen=True, kw_only=True)
class SheetFormat(ReportFormat):
    """A sheet that one header does not identify, such as one with several tables."""

    matches_sheet: Callable[[Sheet], bool]
    parse_sheet: Callable[[Sheet], list[StatementRow]]
    # Used only to name the columns that a damaged file lacks.
    layout: TableLayout | None = None

    def matches_document(self, document: Document) -> bool:
        return any(map(self.matches_sheet, document.sheets))

    def parse_document(self, document: Document) -> list[StatementRow]:
        sheets = filter(self.matches_sheet, document.sheets)
        rows = [row for sheet in sheets for row in self.parse_sheet(sheet)]
        check_row_count(len(rows))
        return rows


@dataclass(frozen=True, kw_only=True)
class PdfFormat(ReportFormat):
    """A PDF whose first pages match every regular expression of `markers`."""

    markers: tuple[str, ...]
    parse_pdf: Callable[[Document], list[StatementRow]] | None

    @property
    def is_supported(self) -> bool:
        return self.parse_pdf is not None

    def matches_document(self, document: Document) -> bool:
        return all(re.search(marker, document.pdf_text) for marker in self.markers)

    def parse_document(self, document: Document) -> list[StatementRow]:
        return self.parse_pdf(document) if self.parse_pdf else []
