"""Typed access to the rows of a table.

A value with two readings (`1.234`, `03/04/2025`) is decided by the other values of its column or
file. Where they give no evidence, the row gets an error that names the value.
"""

from collections.abc import Iterable
from datetime import date, time
from decimal import Decimal
from functools import cached_property, lru_cache

from plusvalo.domain.assets import AssetType
from plusvalo.statements.assets import build_asset_reference
from plusvalo.statements.errors import InvalidRowError, RowErrorCode
from plusvalo.statements.fields.dates import (
    DateOrder,
    find_date_orders,
    parse_time,
    parse_timestamp,
    parse_utc_timestamp,
)
from plusvalo.statements.fields.labels import normalize_label
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.numbers import (
    DecimalMark,
    find_currency,
    find_decimal_marks,
    parse_currency,
    parse_decimal,
)
from plusvalo.statements.limits import check_row_count
from plusvalo.statements.readers.document import Sheet, SheetRow
from plusvalo.statements.rows import AssetReference, StatementRow

_EMPTY_TEXTS = frozenset({"-", "--", "–", "—"})
_TOTAL_LABELS = ("total", "subtotal", "suma", "grand total")


class Record:
    """One data row. A `read_` method returns None for an empty cell or an unreadable one.

    An unreadable cell also sets the error of `row`, so that a parser keeps every other value.
    """

    __slots__ = ("_header_cells", "_index_by_key", "_table", "cells", "row")

    def __init__(
        self,
        table: "Table",
        header_cells: list[str],
        index_by_key: dict[str, int],
        sheet_row: SheetRow,
    ) -> None:
        self._table = table
        self._header_cells = header_cells
        self._index_by_key = index_by_key
        self.cells = sheet_row.cells
        self.row = StatementRow(line_number=sheet_row.line_number)

    def has_column(self, key: str) -> bool:
        return key in self._index_by_key

    def get_header(self, key: str) -> str:
        return self._header_cells[self._index_by_key[key]] if self.has_column(key) else ""

    def get_text(self, key: str) -> str:
        index = self._index_by_key.get(key)
        if index is None or index >= len(self.cells):
            return ""
        text = self.cells[index]
        return "" if text in _EMPTY_TEXTS else text

    def get_filled_keys(self) -> set[str]:
        return set(filter(self.get_text, self._index_by_key))

    def get_label(self, key: str) -> str:
        return normalize_label(self.get_text(key))

    def get_identifier(self, key: str) -> str | None:
        """Return an id, or None where Excel has rounded it to a form such as `5,3E+11`."""
        text = self.get_text(key).lower().removesuffix(".0")
        return text if text and "e+" not in text else None

    def find_unit(self, key: str) -> str | None:
        """Return the currency beside the number of column `key` or in its header: `Total (EUR)`."""
        text = self.get_text(key)
        if not text:
            return None
        return find_currency(text) or find_currency(self.get_header(key).partition("(")[2])

    def read_decimal(self, key: str) -> Decimal | None:
        text = self.get_text(key)
        try:
            return self._table.parse_decimal(key, text) if text else None
        except InvalidRowError as exception:
            self.row.set_error(exception.error.code, value=text, column=self.get_header(key))
            return None

    def read_currency(self, key: str) -> str | None:
        return self.row.parse_value(self.get_text(key), parse_currency)

    def read_timestamp(self, key: str) -> tuple[date | None, time | None]:
        return self.row.parse_value(self.get_text(key), self._table.parse_timestamp) or (None, None)

    def read_time(self, key: str) -> time | None:
        return self.row.parse_value(self.get_text(key), parse_time)

    def read_asset(self, asset_type: AssetType | None = None) -> AssetReference | None:
        """Return the asset that the columns `isin`, `ticker` and `name` refer to."""
        isin = self.get_text("isin")
        ticker, name = self.get_text("ticker"), self.get_text("name")
        asset = build_asset_reference(isin, ticker, name, asset_type)
        if isin and not (asset and asset.isin):
            self.row.set_error(RowErrorCode.INVALID_VALUE, value=isin)
        return asset

    def append_text(self, key: str, text: str) -> None:
        index = self._index_by_key[key]
        self.cells = self.cells + [""] * (index + 1 - len(self.cells))
        self.cells[index] = f"{self.cells[index]} {text}".strip()


class Table:
    """The `records` of every sheet that has the header of `layout`.

    `decimal_mark` is for a source that cannot have been saved again with another one, as a PDF.
    """

    def __init__(
        self, layout: TableLayout, sheets: list[Sheet], decimal_mark: DecimalMark | None = None
    ) -> None:
        self._decimal_mark = decimal_mark
        self.layout = layout
        self.sheets = sheets
        self.records: list[Record] = []
        self._marks_by_key: dict[str, set[DecimalMark]] = {}
        # Cells repeat. `typed` keeps a `NumericCell` apart from an equal text.
        self.parse_decimal = lru_cache(maxsize=4096, typed=True)(self._parse_decimal)
        self.parse_timestamp = lru_cache(maxsize=4096)(self._parse_timestamp)
        for sheet in sheets:
            header_index = layout.find_header_index(sheet)
            if header_index is not None:
                self._add_records(sheet[header_index:])
        check_row_count(len(self.records))
        for record in self.records:
            record.row.trade_date, execution_time = record.read_timestamp("date")
            record.row.execution_time = record.read_time("time") or execution_time

    @cached_property
    def _date_order(self) -> DateOrder | None:
        texts = [*self._get_column("date"), *self._get_column("value_date")]
        orders = find_date_orders(texts)
        if orders:
            return orders.pop() if len(orders) == 1 else None
        # Only English-language files with slashes and decimal points may put the month first.
        may_be_month_first = (
            any("/" in text for text in texts)
            and not normalize_label(self.records[0].get_header("date")).startswith("fecha")
            and self._find_marks(self.layout.numeric_keys) != {","}
        )
        return None if may_be_month_first else "day_first"

    def _parse_timestamp(self, text: str) -> tuple[date, time | None]:
        parse_text = parse_utc_timestamp if self.layout.is_utc else parse_timestamp
        return parse_text(text, self._date_order)

    def _parse_decimal(self, key: str, text: str) -> Decimal:
        """Parse `text`, a cell of column `key`."""
        return parse_decimal(text, lambda: self._decimal_mark or self._find_decimal_mark(key, text))

    def _find_decimal_mark(self, key: str, text: str) -> DecimalMark | None:
        """Return the decimal mark of the ambiguous `text` in column `key`, if the file shows it."""
        if marks := self._find_marks([key]):
            return marks.pop() if len(marks) == 1 else None
        if key in self.layout.decimal_comma_keys:
            return "," if "," in text else None
        marks = self._find_marks(self.layout.numeric_keys)
        if len(marks) != 1:
            return None
        [mark] = marks
        # Beside `40`, `1,500` is as likely a number in another locale as 1,5 padded with zeros.
        is_padded = mark in text and text.endswith("0")
        return None if is_padded and key in self._keys_with_integers else mark

    @cached_property
    def _keys_with_integers(self) -> set[str]:
        keys = self.layout.numeric_keys
        return {key for key in keys if any(map(str.isdecimal, self._get_column(key)))}

    def _find_marks(self, keys: Iterable[str]) -> set[DecimalMark]:
        marks: set[DecimalMark] = set()
        for key in keys:
            if key not in self._marks_by_key:
                self._marks_by_key[key] = find_decimal_marks(self._get_column(key))
            marks |= self._marks_by_key[key]
        return marks

    def _get_column(self, key: str) -> list[str]:
        return [record.get_text(key) for record in self.records]

    def _add_records(self, rows: Sheet) -> None:
        """Add `rows`, which start with a header. Concatenated exports contain further headers."""
        header_cells: list[str] = []
        index_by_key: dict[str, int] = {}
        column_count = 0
        for sheet_row in rows:
            record = Record(self, header_cells, index_by_key, sheet_row)
            has_date = any(map(str.isdigit, record.get_text("date")))
            if not has_date and self.layout.is_header(record.cells):
                header_cells = record.cells
                index_by_key = self.layout.map_columns(header_cells)
                column_count = max(len(header_cells), max(index_by_key.values()) + 1)
            elif not has_date and self._is_continuation(record):
                for key in filter(record.get_text, self.layout.wrapping_keys):
                    self.records[-1].append_text(key, record.get_text(key))
            elif not self._is_annotation(record, has_date):
                if any(record.cells[column_count:]) and not self.layout.allows_extra_cells:
                    record.row.set_error(RowErrorCode.UNREADABLE_ROW)
                self.records.append(record)

    def _is_continuation(self, record: Record) -> bool:
        filled_keys = record.get_filled_keys()
        return bool(self.records and filled_keys) and filled_keys <= set(self.layout.wrapping_keys)

    def _is_annotation(self, record: Record, has_date: bool) -> bool:
        """Return whether `record` is a note, a total or a balance instead of a transaction."""
        ignored_labels = self.layout.ignored_labels
        texts = list(filter(None, record.cells))
        if ignored_labels and not ignored_labels.isdisjoint(map(normalize_label, texts[:2])):
            return True
        if len(texts) == 1:
            # A lone cell can also be a truncated row, or a row with another delimiter.
            return not texts[0][0].isdigit() and sum(map(texts[0].count, ",;\t")) < 4
        return not has_date and normalize_label(texts[0]).startswith(_TOTAL_LABELS)
