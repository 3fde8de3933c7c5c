"""The transaction export. The cash moved by a row is amount + fee + tax.

The file does not name the account's branch, and only the Spanish one withholds Spanish tax.
"""

from dataclasses import replace
from decimal import Decimal

from plusvalo.domain.values import ZERO
from plusvalo.statements.assets import get_asset_key
from plusvalo.statements.brokers.trade_republic.assets import build_asset
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import LabelClassifier, normalize_label
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import (
    check_gross_amount,
    remove_sign,
    set_figures,
    sum_amounts,
)
from plusvalo.statements.rules.cancellations import apply_cancellations
from plusvalo.statements.rules.cash import CashKind, CashRows, derive_cash_row
from plusvalo.statements.rules.corporate_actions import pair_corporate_actions
from plusvalo.statements.rules.legs import Leg, append_leg, set_delivery
from plusvalo.statements.rules.rights import is_subscription_right
from plusvalo.statements.rules.withholding import infer_interest_tax_origin, set_withholding

_COLUMNS = "date category type asset_class name symbol shares price amount fee tax currency"
LAYOUT = TableLayout(
    required={name: name for name in _COLUMNS.split()},
    optional={"datetime": "datetime", "id": "transaction_id"},
    numeric_keys=("shares", "price", "amount", "fee", "tax"),
    is_utc=True,
)

_SKIP_REASON_BY_ASSET_CLASS = {"bond": SkipReason.BOND, "derivative": SkipReason.DERIVATIVE}
_IPO_LABEL = "ipo subscription"
_CASH_KINDS = LabelClassifier[CashKind | SkipReason](
    {
        r"^dividend$": CashKind.DIVIDEND,
        r"^interest payment$": CashKind.INTEREST,
        r"^benefits saveback|^stockperk": CashKind.REWARD,
        r"^card ordering fee": CashKind.OTHER_FEE,
        r"^(customer|transfer|card) |^manual cash transfer": CashKind.TRANSFER,
        _IPO_LABEL: SkipReason.INTERNAL_TRANSFER,
    }
)


def parse_transactions(table: Table) -> list[StatementRow]:
    cash_rows = CashRows()
    legs: list[Leg] = []
    cancellations: list[StatementRow] = []
    for record in table.records:
        _read_identity(record)
        category = record.get_label("category")
        if record.get_label("type") in ("buy", "sell"):
            _read_trade(record)
        elif category in ("corporate action", "delivery"):
            _read_unit_movement(record, legs, cancellations)
        else:
            _read_cash_movement(record, cash_rows)
    rows = [record.row for record in table.records]
    apply_cancellations(rows, cancellations)
    _move_subscription_fees(rows)
    tax_rows = _read_sale_taxes(table.records)
    return cash_rows.merge_rows(rows) + tax_rows + pair_corporate_actions(legs)


def _read_identity(record: Record) -> None:
    row = record.row
    row.description = record.get_text("type")
    row.row_id = record.get_identifier("id")
    row.execution_time = record.read_timestamp("datetime")[1]
    asset_class = record.get_label("asset_class")
    row.asset = build_asset(record.get_text("symbol"), record.get_text("name"), asset_class)
    row.skip_reason = _SKIP_REASON_BY_ASSET_CLASS.get(asset_class)


def _read_trade(record: Record) -> None:
    row = record.row
    row.type = "buy" if record.get_label("type") == "buy" else "sell"
    set_figures(
        row,
        quantity=record.read_decimal("shares"),
        unit_price=record.read_decimal("price"),
        amount=record.read_decimal("amount"),
        currency=record.read_currency("currency"),
    )
    check_gross_amount(row)
    # On a purchase, `tax` is the financial transaction tax, which is part of the cost.
    fee_keys = ("fee", "tax") if row.type == "buy" else ("fee",)
    row.fees = sum_amounts(*(remove_sign(record.read_decimal(key)) for key in fee_keys)) or None


def _read_sale_taxes(records: list[Record]) -> list[StatementRow]:
    """Set the Spanish withholding of the sales, and return an error row for each other `tax`."""
    is_foreign_branch = any(
        record.row.type == "interest" and record.row.foreign_withholding for record in records
    )
    tax_rows: list[StatementRow] = []
    for record in records:
        row = record.row
        if row.type != "sell" or row.skip_reason or not (tax := record.read_decimal("tax")):
            continue
        if tax < 0 and not is_foreign_branch and _is_subject_to_withholding(record):
            row.spanish_withholding = -tax
        else:
            tax_row = replace(derive_cash_row(row, "tax", abs(tax)), asset=row.asset)
            tax_row.set_error(RowErrorCode.UNMATCHED_WITHHOLDING)
            tax_rows.append(tax_row)
    return tax_rows


def _is_subject_to_withholding(sale: Record) -> bool:
    """Spain withholds tax on sales of funds and subscription rights, not of shares or ETFs."""
    if sale.get_label("asset_class") == "fund":
        return "etf" not in sale.get_label("name").split()
    return sale.row.asset is not None and is_subscription_right(sale.row.asset)


def _read_unit_movement(record: Record, legs: list[Leg], cancellations: list[StatementRow]) -> None:
    row = record.row
    shares = record.read_decimal("shares") or ZERO
    row.quantity = abs(shares) or None
    row.currency = record.read_currency("currency")
    label = record.get_label("type")
    if row.skip_reason:
        return
    if label in ("merger", "migration"):
        append_leg(legs, row, is_incoming=shares > 0)
    elif label in ("bonus issue", "bonus issue cancelled"):
        row.type = "bonus_shares"
        if shares < 0:
            cancellations.append(row)
    elif record.get_label("category") == "delivery":
        set_delivery(row, is_incoming=shares > 0)
    elif "split" in label:
        row.type = "split"
        row.set_error(RowErrorCode.SPLIT_RATIO_REQUIRED)
    else:
        row.set_error(RowErrorCode.UNKNOWN_CORPORATE_ACTION)


def _read_cash_movement(record: Record, cash_rows: CashRows) -> None:
    row = record.row
    amount, fee, tax = map(record.read_decimal, ("amount", "fee", "tax"))
    currency = record.read_currency("currency")
    kind = row.skip_reason or _CASH_KINDS.classify_text(row.description)
    if kind in (CashKind.DIVIDEND, CashKind.INTEREST):
        cash_rows.add_row(row, kind, amount, currency)
        cash_rows.add_fee(row, fee)
        if tax and tax * (amount or ZERO) < 0:
            set_withholding(row, abs(tax), infer_interest_tax_origin(row, abs(tax)))
        elif tax:
            row.skip_reason = None
            row.set_error(RowErrorCode.UNMATCHED_WITHHOLDING)
        return
    if record.get_label("type") == "tax optimization":
        row.set_error(RowErrorCode.UNMATCHED_WITHHOLDING)
    elif record.get_label("type") == _IPO_LABEL and fee:
        row.fees = -fee
    total = None if amount is fee is tax is None else sum_amounts(amount, fee, tax)
    cash_rows.add_row(row, kind, total, currency)


def _move_subscription_fees(rows: list[StatementRow]) -> None:
    """Add the fee of an IPO's prepayment to the purchase that it results in."""
    fees_by_asset: dict[str | None, Decimal] = {}
    for row in rows:
        if row.fees and normalize_label(row.description) == _IPO_LABEL:
            key = get_asset_key(row.asset)
            fees_by_asset[key] = fees_by_asset.get(key, ZERO) + row.fees
            row.fees = None
    for row in rows:
        if row.type == "buy" and row.amount is None:
            fees = fees_by_asset.pop(get_asset_key(row.asset), None)
            row.fees = sum_amounts(row.fees, fees) or None
