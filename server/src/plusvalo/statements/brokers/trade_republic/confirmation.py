"""Trade confirmations: one PDF for each execution."""

from plusvalo.statements.assets import ISIN_REGEX
from plusvalo.statements.brokers.trade_republic.assets import build_asset
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.notices import (
    DATE_REGEX,
    NUMBER_REGEX,
    Notice,
    parse_spanish_decimal,
    split_notices,
)
from plusvalo.statements.readers.document import Document
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import check_gross_amount, derive_fees, set_figures
from plusvalo.statements.rules.products import classify_product_name

TITLE_REGEX = r"(LIQUIDACIÓN DE VALORES.*)"

_POSITION_REGEX = (
    rf"^POSICIÓN CANTIDAD.*\n(?:.*\n)??(.+?) ({NUMBER_REGEX})(?: tít\.)?"
    rf" ({NUMBER_REGEX}) [A-Z]{{3}} ({NUMBER_REGEX}) ([A-Z]{{3}})$"
)
_BOND_POSITION_REGEX = rf"^POSICIÓN .*\n.* {NUMBER_REGEX} ?% {NUMBER_REGEX} [A-Z]{{3}}$"
_BOOKING_REGEX = rf"^RESERVA\n.*\n.* ({NUMBER_REGEX}) [A-Z]{{3}}$"


def parse_confirmations(document: Document) -> list[StatementRow]:
    return [_parse_confirmation(notice) for notice in split_notices(document, TITLE_REGEX)]


def _parse_confirmation(notice: Notice) -> StatementRow:
    row = notice.row
    row.description = notice.get_text(TITLE_REGEX)
    row.row_id = notice.get_text(r"EJECUCIÓN (\S+)") or None
    row.order_id = notice.get_text(r"ORDEN (\S+)") or None
    execution_date = notice.read_date(rf"\bel (?:día )?({DATE_REGEX})")
    row.trade_date = execution_date or notice.read_date(rf"FECHA ({DATE_REGEX})")
    row.execution_time = notice.read_time(r"a las (\d\d:\d\d)")
    _read_direction(notice)
    position = notice.find_match(_POSITION_REGEX)
    if position is None:
        row.skip_reason = SkipReason.BOND if notice.find_match(_BOND_POSITION_REGEX) else None
        row.set_error(RowErrorCode.UNREADABLE_ROW)
        return row
    quantity, unit_price, amount = map(parse_spanish_decimal, position.group(2, 3, 4))
    set_figures(row, quantity=quantity, unit_price=unit_price, amount=amount, currency=position[5])
    row.asset = build_asset(notice.get_text(rf"ISIN: ?({ISIN_REGEX})"), position[1])
    row.skip_reason = classify_product_name(position[1])
    check_gross_amount(row)
    row.spanish_withholding = notice.read_amount(rf"^Retención.* ({NUMBER_REGEX}) EUR$")
    last_total_regex = rf"(?s:.*)^TOTAL ({NUMBER_REGEX}) [A-Z]{{3}}$"
    derive_fees(
        row, row.amount, notice.read_amount(_BOOKING_REGEX) or notice.read_amount(last_total_regex)
    )
    return row


def _read_direction(notice: Notice) -> None:
    row = notice.row
    side = notice.get_text(r"(?:Order ?|^)(Compra|Venta|Vender)")
    booked_amount = notice.get_text(_BOOKING_REGEX)
    if side:
        row.type = "buy" if side == "Compra" else "sell"
    elif row.description.endswith(("INVERSIÓN", "SAVEBACK")) or booked_amount.startswith("-"):
        row.type = "buy"
    elif booked_amount:
        row.type = "sell"
    else:
        row.set_error(RowErrorCode.DIRECTION_REQUIRED)
