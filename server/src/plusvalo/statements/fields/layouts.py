"""Descriptions of tables, and the search for their header rows."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cached_property

from plusvalo.statements.errors import MAX_PARAM_LENGTH, StatementError, StatementErrorCode
from plusvalo.statements.fields.labels import normalize_header, normalize_label
from plusvalo.statements.readers.document import Sheet
from plusvalo.statements.rows import Broker

HEADER_SEARCH_ROW_COUNT = 50


@dataclass(frozen=True, kw_only=True)
class TableLayout:
    """The columns of a table. Each maps a key to its header spellings, separated by `|`.

    The columns with the keys `date` and `time` are read into every row.
    """

    required: Mapping[str, str]
    optional: Mapping[str, str] = field(default_factory=dict)
    # Columns with no header of their own: the key of another column, and the offset from it.
    relative: Mapping[str, tuple[str, int]] = field(default_factory=dict)
    # The normalized header of such a column. Spreadsheets and pandas name empty headers.
    relative_header_regex: str = r"(unnamed|columna?|currency|divisa|moneda)? ?\d*"
    # The columns whose cells are evidence of the file's decimal mark.
    numeric_keys: tuple[str, ...] = ()
    # Columns written with a decimal comma, whatever mark the other columns use.
    decimal_comma_keys: tuple[str, ...] = ()
    # Columns whose long cells continue in an extra row.
    wrapping_keys: tuple[str, ...] = ()
    # Normalized cell texts that mark a row as no transaction, such as an opening balance.
    ignored_labels: frozenset[str] = frozenset()
    allows_extra_cells: bool = False
    # The broker writes times in UTC, so another offset comes from a program that saved the file.
    is_utc: bool = False

    @cached_property
    def _key_by_header(self) -> dict[str, str]:
        return {
            normalize_header(spelling): key
            for key, spellings in {**self.required, **self.optional}.items()
            for spelling in spellings.split("|")
        }

    def find_key(self, header_cell: str) -> str | None:
        """Return the key of `header_cell`, which may end with a unit, as `Total (EUR)` does."""
        return self._key_by_header.get(normalize_header(header_cell)) or self._key_by_header.get(
            normalize_header(header_cell.partition("(")[0])
        )

    def is_header(self, cells: list[str]) -> bool:
        return not self._find_missing_keys(cells)

    def find_header_index(self, sheet: Sheet) -> int | None:
        rows = sheet[:HEADER_SEARCH_ROW_COUNT]
        return next((index for index, row in enumerate(rows) if self.is_header(row.cells)), None)

    def find_missing_columns(self, sheet: Sheet) -> list[str]:
        """Return the required headers absent from the row of `sheet` most like a header."""
        candidates = (self._find_missing_keys(row.cells) for row in sheet[:HEADER_SEARCH_ROW_COUNT])
        return [self.required[key].partition("|")[0] for key in min(candidates, key=len)]

    def map_columns(self, header_cells: list[str]) -> dict[str, int]:
        """Return the index of each column of `header_cells` by key."""
        index_by_key: dict[str, int] = {}
        for index, cell in enumerate(header_cells):
            key = self.find_key(cell)
            if key in index_by_key:
                raise StatementError(
                    StatementErrorCode.DUPLICATE_COLUMN,
                    f"The header has two columns for {key!r}",
                    {"column": cell[:MAX_PARAM_LENGTH]},
                )
            if key is not None:
                index_by_key[key] = index
        for key, (anchor_key, offset) in self.relative.items():
            # An offset means nothing once the columns were reordered around the date.
            if index_by_key.get(anchor_key, -1) > index_by_key["date"]:
                index = index_by_key[anchor_key] + offset
                label = normalize_label("".join(header_cells[index : index + 1]))
                if re.fullmatch(self.relative_header_regex, label):
                    index_by_key[key] = index
        return index_by_key

    def _find_missing_keys(self, cells: list[str]) -> list[str]:
        keys = {self.find_key(cell) for cell in set(cells)}
        return [key for key in self.required if key not in keys]


def build_missing_columns_error(broker: Broker, columns: list[str]) -> StatementError:
    return StatementError(
        StatementErrorCode.MISSING_COLUMNS,
        f"The file resembles a report of {broker} but lacks the columns {columns}",
        {"broker": broker.value, "columns": ", ".join(columns)},
    )
