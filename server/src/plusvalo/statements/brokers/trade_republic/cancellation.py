"""The notice of a cancelled dividend. Only its German version is evidenced."""

from plusvalo.statements.assets import ISIN_REGEX
from plusvalo.statements.brokers.trade_republic.assets import build_asset
from plusvalo.statements.errors import RowErrorCode
from plusvalo.statements.fields.notices import DATE_REGEX, NUMBER_REGEX, Notice, split_notices
from plusvalo.statements.readers.document import Document
from plusvalo.statements.rows import StatementRow

TITLE = "STORNO DIVIDENDE"

_BOOKING_LINE_REGEX = r"^BUCHUNG\n.*\n.*"


def parse_cancellations(document: Document) -> list[StatementRow]:
    return [_parse_cancellation(notice) for notice in split_notices(document, TITLE)]


def _parse_cancellation(notice: Notice) -> StatementRow:
    row = notice.row
    row.description, row.type, row.currency = TITLE, "dividend_reversal", "EUR"
    row.asset = build_asset(notice.get_text(rf"ISIN: ?({ISIN_REGEX})"), "")
    row.trade_date = notice.read_date(rf"{_BOOKING_LINE_REGEX} ({DATE_REGEX})")
    row.amount = notice.read_amount(rf"{_BOOKING_LINE_REGEX} ({NUMBER_REGEX}) EUR$")
    # The net euros match the CSV's row. The taxes above them mix currencies and German levies.
    row.set_error(RowErrorCode.GROSS_AMOUNT_REQUIRED)
    return row
