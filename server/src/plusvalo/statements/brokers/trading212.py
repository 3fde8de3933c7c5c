"""Trading 212's history. The set and order of columns vary, and `Total` is net of fees and tax."""

from decimal import Decimal

from plusvalo.domain.values import CENT, ZERO, round_to_cents
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import LabelClassifier
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.formats import TableFormat
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import convert_minor_units, set_figures
from plusvalo.statements.rules.cash import CashKind, CashRows
from plusvalo.statements.rules.corporate_actions import pair_corporate_actions
from plusvalo.statements.rules.legs import Leg, append_leg, set_delivery
from plusvalo.statements.rules.withholding import (
    SPANISH_RATE,
    USUAL_SOURCE_RATES,
    TaxOrigin,
    set_withholding,
)

_FEE_COLUMNS = (
    "Currency conversion fee",
    "Transaction fee",
    "Finra fee",
    "Stamp duty",
    "Stamp duty reserve tax",
    "French transaction tax",
)
_PRICE = "Price / share"
_TOTAL = "Total"
_WITHHOLDING = "Withholding tax"
_OPTIONAL_MONEY_COLUMNS = (_PRICE, _WITHHOLDING, *_FEE_COLUMNS)

_LAYOUT = TableLayout(
    required={"date": "Time", "action": "Action", _TOTAL: _TOTAL},
    optional={
        "isin": "ISIN",
        "ticker": "Ticker",
        "name": "Name",
        "id": "ID",
        "quantity": "No. of shares",
        "rate": "Exchange rate",
        **{name: name for name in _OPTIONAL_MONEY_COLUMNS},
        **{f"{name} currency": f"Currency ({name})" for name in (_TOTAL, *_OPTIONAL_MONEY_COLUMNS)},
    },
    numeric_keys=("quantity", "rate", _PRICE, _TOTAL),
    is_utc=True,
)

_CASH_KINDS = LabelClassifier[CashKind | SkipReason](
    {
        r"^dividend.* return of capital": CashKind.CAPITAL_RETURN,
        r"^dividend": CashKind.DIVIDEND,
        r"\binterest\b": CashKind.INTEREST,
        r"^spending cashback": CashKind.REWARD,
        r"^(deposit|withdrawal|card (debit|credit|refund))$": CashKind.TRANSFER,
        r"^currency conversion": SkipReason.CURRENCY_CONVERSION,
    }
)


def _parse_history(table: Table) -> list[StatementRow]:
    cash_rows = CashRows()
    legs: list[Leg] = []
    rows = [_parse_record(record, cash_rows, legs) for record in table.records]
    return cash_rows.merge_rows(rows) + pair_corporate_actions(legs)


def _parse_record(record: Record, cash_rows: CashRows, legs: list[Leg]) -> StatementRow:
    row = record.row
    row.description = record.get_text("action")
    row.asset = record.read_asset()
    action = record.get_label("action")
    if identifier := record.get_identifier("id"):
        # An id can be reused for another action or day.
        row.row_id = f"{identifier}:{action}:{row.trade_date}"
    kind = _CASH_KINDS.classify_text(action)
    if kind is None:
        _read_unit_movement(record, action, legs)
        return row
    total, currency = _read_money(record, _TOTAL)
    if total and action in ("withdrawal", "card debit"):
        total = -abs(total)
    cash_rows.add_row(row, kind, total, currency)
    if kind in (CashKind.DIVIDEND, CashKind.INTEREST) and row.amount:
        _add_withholding(record, row.amount)
    return row


def _read_money(record: Record, column: str) -> tuple[Decimal | None, str | None]:
    amount = record.read_decimal(column)
    if amount is None:
        return None, None
    return amount, record.read_currency(f"{column} currency") or record.find_unit(column)


def _read_unit_movement(record: Record, action: str, legs: list[Leg]) -> None:
    row = record.row
    unit_price, currency = _read_money(record, _PRICE)
    quantity = record.read_decimal("quantity")
    set_figures(row, quantity=quantity, unit_price=unit_price, currency=currency)
    if action.endswith((" buy", " sell")):
        row.type = "buy" if action.endswith("buy") else "sell"
        _read_fees(record, currency)
    elif action in ("stock split close", "stock split open"):
        append_leg(legs, row, is_incoming=action.endswith("open"))
    elif action in ("transfer in", "transfer out"):
        set_delivery(row, is_incoming=action.endswith("in"))
    elif action == "stock split":
        row.type = "split"
        row.set_error(RowErrorCode.SPLIT_RATIO_REQUIRED)
    elif action in ("stock distribution", "spin off"):
        row.set_error(RowErrorCode.UNKNOWN_CORPORATE_ACTION)
    else:
        row.set_error(RowErrorCode.UNKNOWN_TYPE, value=row.description)


def _read_rate(record: Record, price_currency: str | None) -> Decimal | None:
    """Return units of the price's currency (pounds, not pence) per unit of the total's."""
    return convert_minor_units(record.read_decimal("rate"), price_currency)[0]


def _read_fees(record: Record, price_currency: str | None) -> None:
    """Sum the fee columns, converting at the row's own rate where their currencies differ."""
    row = record.row
    fees_by_currency: dict[str | None, Decimal] = {}
    for column in filter(record.get_text, _FEE_COLUMNS):
        fee, currency = convert_minor_units(*_read_money(record, column))
        if fee:
            fees_by_currency[currency] = fees_by_currency.get(currency, ZERO) + abs(fee)
    if len(fees_by_currency) > 1 and row.currency in fees_by_currency:
        total_currency = _read_money(record, _TOTAL)[1]
        if rate := _read_rate(record, price_currency):
            converted_fees = round_to_cents(fees_by_currency.pop(row.currency) / rate)
            fees_by_currency[total_currency] = converted_fees + fees_by_currency.get(
                total_currency, ZERO
            )
    if len(fees_by_currency) > 1 or None in fees_by_currency:
        row.set_error(RowErrorCode.MISSING_VALUE, field="fees")
    elif fees_by_currency:
        row.fee_currency, row.fees = fees_by_currency.popitem()


def _add_withholding(record: Record, net_amount: Decimal) -> None:
    """Make the payment gross, in the currency of its withholding."""
    row = record.row
    withholding, currency = convert_minor_units(*_read_money(record, _WITHHOLDING))
    if not withholding:
        return
    withholding = abs(withholding)
    if currency == row.currency:
        row.amount = net_amount + withholding
    else:
        unit_price, price_currency = convert_minor_units(*_read_money(record, _PRICE))
        quantity = record.read_decimal("quantity")
        if not quantity or not unit_price or price_currency != currency:
            row.set_error(RowErrorCode.GROSS_AMOUNT_REQUIRED)
            return
        row.amount = _find_gross_amount(round_to_cents(abs(quantity * unit_price)), withholding)
        row.currency = currency
    # The broker is no Spanish withholding agent, so only an issuer can withhold Spanish tax.
    set_withholding(row, withholding, TaxOrigin.FOREIGN if row.type == "interest" else None)


def _find_gross_amount(payment: Decimal, withholding: Decimal) -> Decimal:
    """`payment` is net, unless `withholding` is a usual rate of it and not of their sum."""

    def compute_deviation(gross_amount: Decimal) -> Decimal:
        rates = (*USUAL_SOURCE_RATES, SPANISH_RATE)
        return min(abs(round_to_cents(gross_amount * rate) - withholding) for rate in rates)

    deviation = compute_deviation(payment)
    is_gross = deviation <= CENT and deviation < compute_deviation(payment + withholding)
    return payment if is_gross else payment + withholding


FORMATS = (TableFormat(kind="history", layout=_LAYOUT, parse_table=_parse_history),)
