"""The entry points: a file's bytes to rows, or to text for the AI import."""

from plusvalo.statements.detection import detect_format
from plusvalo.statements.errors import StatementError, StatementErrorCode
from plusvalo.statements.readers.file_types import read_document
from plusvalo.statements.rows import Broker, ParsedStatement
from plusvalo.statements.rules.ordering import move_purchases_first, sort_oldest_first
from plusvalo.statements.rules.rights import convert_rights

# Reading a PDF is slow, so the wrong document is rejected after its first pages.
_DETECTION_PAGE_COUNT = 2


def parse_statement(content: bytes, broker: Broker | None = None) -> ParsedStatement:
    """Parse `content`, or raise `StatementError`. A given `broker` must be the detected one."""
    document = read_document(content, page_limit=_DETECTION_PAGE_COUNT)
    detected_broker, report_format = detect_format(document, broker)
    rows = report_format.parse_document(
        read_document(content) if document.has_unread_pages else document
    )
    if not rows:
        raise StatementError(StatementErrorCode.NO_TRANSACTIONS, "The report has no transactions")
    rows = sort_oldest_first(rows, report_format.is_newest_first)
    # The template states each row's type and order; only a broker's rows need interpretation.
    if detected_broker is not Broker.PLUSVALO:
        move_purchases_first(rows)
        convert_rights(rows)
    for row in rows:
        if row.skip_reason:
            row.error = None
    return ParsedStatement(
        broker=detected_broker,
        report_kind=f"{detected_broker}_{report_format.kind}",
        rows=rows,
        date_tolerance_days=report_format.date_tolerance_days,
        is_secondary=report_format.is_secondary,
    )


def extract_text_lines(content: bytes) -> list[str]:
    """Return the non-blank lines of `content`, cells tab-separated, or raise `StatementError`."""
    document = read_document(content)
    return [line.text for line in document.pdf_lines] + [
        "\t".join(" ".join(cell.split()) for cell in row.cells).rstrip()
        for sheet in document.sheets
        for row in sheet
    ]
