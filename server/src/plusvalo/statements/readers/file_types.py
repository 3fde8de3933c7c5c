"""Selection of a reader by content: some brokers' `.xls` files are HTML.

The PDF, workbook and HTML readers are imported on first use, so that a parsing process loads only
the library that its file needs.
"""

import re

import charset_normalizer

from plusvalo.statements.errors import StatementError, StatementErrorCode
from plusvalo.statements.limits import MAX_FILE_BYTES, MAX_FILE_MEGABYTES
from plusvalo.statements.readers.delimited import read_delimited_text, split_single_column
from plusvalo.statements.readers.document import Document, Sheet

_WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
# In order of preference: UTF-8 text is also valid Windows-1252.
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_HTML_TABLE_PATTERN = re.compile(r"<table[\s>]", re.IGNORECASE)


def read_document(content: bytes, page_limit: int | None = None) -> Document:
    """Read `content`, or raise `StatementError`. `page_limit` applies to a PDF only."""
    if len(content) > MAX_FILE_BYTES:
        raise StatementError(
            StatementErrorCode.FILE_TOO_LARGE,
            f"The file has {len(content)} bytes; the limit is {MAX_FILE_BYTES}",
            {"maxMegabytes": str(MAX_FILE_MEGABYTES)},
        )
    if b"%PDF-" in content[:1024]:
        from plusvalo.statements.readers.pdf import read_pdf

        return read_pdf(content, page_limit)
    sheets = [sheet for sheet in map(split_single_column, _read_sheets(content)) if sheet]
    if not sheets:
        raise StatementError(StatementErrorCode.EMPTY_FILE, "The file is empty")
    return Document(sheets=sheets)


def _read_sheets(content: bytes) -> list[Sheet]:
    if content.startswith(_WORKBOOK_SIGNATURES):
        from plusvalo.statements.readers.workbook import read_workbook

        return read_workbook(content)
    text = _decode_text(content)
    if text.lstrip().startswith("<") and _HTML_TABLE_PATTERN.search(text):
        from plusvalo.statements.readers.html import read_html_tables

        return [read_html_tables(text)]
    return [read_delimited_text(text)]


def _decode_text(content: bytes) -> str:
    # The default `threshold` rejects tables, which are mostly digits and punctuation, as noise.
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=_ENCODINGS, threshold=10, preemptive_behaviour=False
    )
    match = min(matches, key=lambda match: _ENCODINGS.index(match.encoding), default=None)
    if match is None or "\x00" in str(match):
        raise StatementError(
            StatementErrorCode.UNSUPPORTED_FILE_TYPE, "The file is not CSV, Excel or PDF"
        )
    return str(match)
