"""ledgers.csv: one row for each balance change. The rows of one trade share a `refid`."""

from collections import defaultdict
from dataclasses import replace

from plusvalo.domain.values import ZERO
from plusvalo.statements.brokers.kraken.exchanges import Side, set_exchange
from plusvalo.statements.brokers.kraken.symbols import normalize_asset_code
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import LabelClassifier
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.cash import CashKind, CashRows
from plusvalo.statements.rules.coins import require_market_value, resolve_wallet_transfers
from plusvalo.statements.rules.legs import Leg, append_leg

LAYOUT = TableLayout(
    required={
        "date": "time",
        **{name: name for name in ("txid", "refid", "type", "asset", "amount", "fee")},
    },
    optional={"subtype": "subtype"},
    numeric_keys=("amount", "fee"),
)

_TRADE_TYPES = ("trade", "spend", "receive")
_REWARD_LABELS = ("staking", "reward", "earn reward")
_SKIP_REASONS = LabelClassifier(
    {
        r"^earn (\w*allocat\w+|migration)$|^transfer (spot|staking)(to|from)(spot|staking)$": (
            SkipReason.INTERNAL_TRANSFER
        ),
        r"^(margin|rollover)\b": SkipReason.DERIVATIVE,
    }
)


def parse_ledger(table: Table) -> list[StatementRow]:
    cash_rows = CashRows()
    legs: list[Leg] = []
    rows = [record.row for record in table.records]
    sides_by_reference: defaultdict[str, list[Side]] = defaultdict(list)
    for record in table.records:
        side = _read_side(record)
        if side.row.skip_reason:
            continue
        if record.get_label("type") in _TRADE_TYPES:
            sides_by_reference[record.get_text("refid").lower()].append(side)
        elif side.is_fiat:
            _read_cash_movement(record, side, cash_rows)
        else:
            rows += _read_coin_movement(record, side, legs)
    for sides in sides_by_reference.values():
        _merge_trade(sides)
    resolve_wallet_transfers(legs)
    return cash_rows.merge_rows(rows)


def _read_side(record: Record) -> Side:
    row = record.row
    row.description = f"{record.get_label('type')} {record.get_label('subtype')}".strip()
    row.row_id = record.get_identifier("txid")
    row.skip_reason = _SKIP_REASONS.classify_text(row.description)
    if not record.get_text("txid") and row.description in ("deposit", "withdrawal"):
        row.skip_reason = SkipReason.REPEATED_IN_FILE
    amount, fee = record.read_decimal("amount"), record.read_decimal("fee")
    if amount is None or fee is None:
        row.set_error(RowErrorCode.MISSING_VALUE, field="amount" if amount is None else "fees")
    return Side(row, normalize_asset_code(record.get_text("asset")), amount or ZERO, fee or ZERO)


def _read_cash_movement(record: Record, side: Side, cash_rows: CashRows) -> None:
    kind = None
    if side.row.description in _REWARD_LABELS:
        kind = CashKind.INTEREST
    elif record.get_label("type") in ("deposit", "withdrawal"):
        kind = CashKind.TRANSFER
    cash_rows.add_row(side.row, kind, side.amount, side.ticker)
    cash_rows.add_fee(side.row, side.fee)


def _read_coin_movement(record: Record, side: Side, legs: list[Leg]) -> list[StatementRow]:
    """Type the row of `side`, and return the disposal of the coins paid as a transfer's fee."""
    row = side.row
    side.set_coin_fields()
    if row.description in _REWARD_LABELS and side.amount > 0:
        row.type = "staking_reward"
        require_market_value(row)
    elif record.get_label("type") in ("deposit", "withdrawal"):
        row.fee_quantity = None
        append_leg(legs, row, is_incoming=side.amount > 0)
        if side.fee > 0:
            sale = replace(row, row_id=row.derive_row_id("fee"), type="sell", quantity=side.fee)
            require_market_value(sale)
            return [sale]
    else:
        row.set_error(RowErrorCode.UNKNOWN_TYPE, value=row.description)
    return []


def _merge_trade(sides: list[Side]) -> None:
    """Add up the rows of each asset: an order funded from two wallets has several on one side."""
    side_by_ticker: dict[str, Side] = {}
    for side in sides:
        # KFEE is a credit that pays fees. It has no value of its own.
        if side.ticker == "KFEE":
            side.row.skip_reason = SkipReason.ZERO_AMOUNT
        elif (total := side_by_ticker.setdefault(side.ticker, side)) is not side:
            total.amount += side.amount
            total.fee += side.fee
            total.row.error = total.row.error or side.row.error
            side.row.skip_reason = SkipReason.MERGED
    match list(side_by_ticker.values()):
        case [first, second] if first.amount * second.amount < 0:
            set_exchange(first, second)
        case unpaired_sides:
            for side in unpaired_sides:
                _set_unpaired(side)


def _set_unpaired(side: Side) -> None:
    """Handle a side with no single counterpart, as in a conversion of several small balances."""
    if side.is_fiat:
        side.row.amount, side.row.currency = abs(side.amount), side.ticker
        side.row.set_error(RowErrorCode.MISSING_VALUE, field="asset")
    else:
        side.set_coin_fields()
        side.row.type = "buy" if side.amount > 0 else "sell"
        require_market_value(side.row)
