"""Conversion of DEGIRO's PDF reports to the tables of their CSV versions.

Empty cells leave no trace in a line, so its cells are told apart by their form.
"""

import re
from collections.abc import Callable
from dataclasses import dataclass, field

from plusvalo.statements.assets import ISIN_REGEX
from plusvalo.statements.brokers.degiro import account, transactions
from plusvalo.statements.errors import RowError, RowErrorCode
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.notices import NUMBER_REGEX
from plusvalo.statements.fields.tables import Table
from plusvalo.statements.readers.document import Document, SheetRow
from plusvalo.statements.rows import StatementRow

_ROW_START_PATTERN = re.compile(r"(\d\d-\d\d-\d{4}) (\d\d:\d\d) (.*)")
_FOOTER_PATTERN = re.compile(r"DEGIRO B\.V\.|DEGIRO Bank Dutch|www\.degiro|Página \d")
_PRODUCT_ID_REGEX = rf"{ISIN_REGEX}|NLFLATEXACNT|[A-Z]{{6}}\.{{6}}"

_TRANSACTION_HEADER = "Fecha,Hora,Producto,ISIN,Venue,Número,Precio,,Valor local,AutoFX Fee,Fee"
_TRANSACTION_START_REGEX = (
    rf"(?P<name>.*?) ?(?P<isin>{_PRODUCT_ID_REGEX})(?: [A-Z]\w{{1,3}})?"
    rf"(?: (?P<venue>[A-Z]\w{{3}}))? (?P<quantity>{NUMBER_REGEX}) "
)
# `#` stands for a number.
_TRANSACTION_PATTERNS = [
    re.compile(_TRANSACTION_START_REGEX + figures.replace("#", NUMBER_REGEX))
    for figures in (
        # 2020: the currency precedes each number.
        r"(?P<currency>[A-Z]{3}) (?P<price>#) [A-Z]{3} (?P<amount>#) EUR #(?: #)?"
        r"(?: EUR (?P<fees>#))? EUR #",
        # 2021 to 2023: the currency follows each number.
        r"(?P<price>#) (?P<currency>[A-Z]{3}) (?P<amount>#) [A-Z]{3} # EUR(?: #)??"
        r"(?: (?P<fees>#) EUR)? # EUR",
        # 2026: euro columns have no currency. The rate is never negative, and a fee always is.
        r"(?P<price>#) (?P<currency>[A-Z]{3}) (?P<amount>#) [A-Z]{3} #(?: (?!-)#)?"
        r"(?: (?P<autofx_fee>#))?(?: (?P<fees>#))? #",
    )
]
_TRANSACTION_GROUPS = (
    "isin",
    "venue",
    "quantity",
    "price",
    "currency",
    "amount",
    "autofx_fee",
    "fees",
)

_ACCOUNT_HEADER = "Fecha,Hora,Fecha valor,Producto,ISIN,Descripción,Variación,"
_ACCOUNT_PATTERN = re.compile(
    rf"(?P<value_date>\S+) (?:(?P<name>.*?) ?(?<!\()(?P<isin>{_PRODUCT_ID_REGEX}) )?"
    rf"(?P<description>.*?)(?: (?P<currency>[A-Z]{{3}}) (?P<amount>{NUMBER_REGEX}))?"
    rf" [A-Z]{{3}} {NUMBER_REGEX}"
)
_TRADE_START_PATTERN = re.compile(r"(^|: )(Compra |Venta )?\d")


@dataclass(slots=True)
class _PdfRow:
    line_number: int
    page_number: int
    date_text: str
    time_text: str
    text: str
    wrapped_lines: list[str] = field(default_factory=list)


def parse_transactions_pdf(document: Document) -> list[StatementRow]:
    table = _build_table(document, transactions.LAYOUT, _TRANSACTION_HEADER, _split_transaction)
    return transactions.parse_transactions(table)


def parse_account_pdf(document: Document) -> list[StatementRow]:
    table = _build_table(document, account.LAYOUT, _ACCOUNT_HEADER, _split_account_row)
    return account.parse_account(table)


def _build_table(
    document: Document, layout: TableLayout, header: str, split_row: Callable[[_PdfRow], list[str]]
) -> Table:
    """`split_row` returns the cells after the date and the time, or none for an unreadable row."""
    sheet = [SheetRow(0, header.split(","))]
    unreadable_line_numbers: set[int] = set()
    for row in _find_rows(document):
        cells = split_row(row)
        if not cells:
            unreadable_line_numbers.add(row.line_number)
        sheet.append(
            SheetRow(row.line_number, [row.date_text, row.time_text, *(cells or [row.text])])
        )
    table = Table(layout, [sheet], decimal_mark=",")
    for record in table.records:
        if record.row.line_number in unreadable_line_numbers:
            record.row.error = RowError(RowErrorCode.UNREADABLE_ROW)
    return table


def _find_rows(document: Document) -> list[_PdfRow]:
    rows: list[_PdfRow] = []
    is_in_footer = False
    for line in document.pdf_lines:
        if match := _ROW_START_PATTERN.fullmatch(line.text):
            rows.append(_PdfRow(line.line_number, line.page_number, match[1], match[2], match[3]))
            is_in_footer = False
        elif _FOOTER_PATTERN.search(line.text):
            is_in_footer = True
        elif rows and not is_in_footer and rows[-1].page_number == line.page_number:
            rows[-1].wrapped_lines.append(line.text)
    return rows


def _split_transaction(row: _PdfRow) -> list[str]:
    for pattern in _TRANSACTION_PATTERNS:
        if match := pattern.fullmatch(row.text):
            groups = match.groupdict("")
            name = " ".join([groups["name"], *row.wrapped_lines])
            return [name, *(groups.get(key, "") for key in _TRANSACTION_GROUPS)]
    return []


def _split_account_row(row: _PdfRow) -> list[str]:
    match = _ACCOUNT_PATTERN.fullmatch(row.text)
    if match is None:
        return []
    groups = match.groupdict("")
    # A wrapped line mixes the product and the description. Only a trade's price is needed from it.
    if _TRADE_START_PATTERN.search(groups["description"]):
        groups["description"] = " ".join([groups["description"], *row.wrapped_lines])
    return list(groups.values())
