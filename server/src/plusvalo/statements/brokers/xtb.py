"""XTB's cash operations. Type labels are translated, so the English comment is read first.

No export states an instrument's currency, so a trade is recorded at its cash amount in the
account's currency.
"""

import re
from collections import defaultdict, deque
from decimal import Decimal
from itertools import pairwise

from plusvalo.domain.assets import AssetType
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import LabelClassifier, normalize_label
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.numbers import find_currency
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.formats import TableFormat
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import is_close, set_figures, sum_amounts
from plusvalo.statements.rules.cash import CashKind, CashRows

_LAYOUT = TableLayout(
    required={
        "date": "Time",
        "id": "ID",
        "type": "Type",
        "ticker": "Symbol|Ticker",
        "comment": "Comment",
        "amount": "Amount",
    },
    optional={"name": "Instrument", "category": "Category"},
    numeric_keys=("amount",),
)
_POSITIONS_LAYOUT = TableLayout(
    required={"date": "Open Time", "price": "Open Price", "quantity": "Volume", "type": "Type"}
)

_NUMBER_REGEX = r"\d{1,12}(?:\.\d{1,12})?"
# In `3/7.5`, 3 is the fill and 7.5 the whole order.
_TRADE_PATTERN = re.compile(
    rf"(open|close) buy (?:\S+ )?({_NUMBER_REGEX})(?:/{_NUMBER_REGEX})? @ ({_NUMBER_REGEX})",
    re.IGNORECASE,
)
_EURO_MARKET_SUFFIXES = (".ES", ".DE", ".FR", ".NL", ".IT", ".PT", ".BE", ".FI")
_ASSET_TYPE_BY_CATEGORY = {"stock": AssetType.SHARE, "etf": AssetType.ETF}
_PREAMBLE_ROW_COUNT = 15
_PRICE_TOLERANCE = Decimal("0.0005")

_KINDS_BY_COMMENT = LabelClassifier[CashKind | SkipReason](
    {
        r"^(profit|swap|rollover) of position": SkipReason.DERIVATIVE,
        r"\bwht\b": CashKind.DIVIDEND_WITHHOLDING,
        r"\bshr$": CashKind.DIVIDEND,
        r"^free funds interest tax": CashKind.INTEREST_WITHHOLDING,
        r"^free funds interest": CashKind.INTEREST,
        r"^transfer from \d+ to \d+": SkipReason.INTERNAL_TRANSFER,
    }
)
_KINDS_BY_TYPE = LabelClassifier[CashKind | SkipReason](
    {
        r"cfd|^swap|^rollover|^close trade|^dividend equivalent": SkipReason.DERIVATIVE,
        r"^dividen[dt]$": CashKind.DIVIDEND,
        r"^withholding tax": CashKind.DIVIDEND_WITHHOLDING,
        r"^free funds interests? tax": CashKind.INTEREST_WITHHOLDING,
        r"^free funds interest": CashKind.INTEREST,
        r"^(deposito?|withdrawal|retirada)$": CashKind.TRANSFER,
        r"^(subaccount )?transfer$": SkipReason.INTERNAL_TRANSFER,
        r"ftt|^stamp duty": CashKind.TRANSACTION_TAX,
        r"^(commission|sec fee)$": CashKind.COMMISSION,
    }
)


def _parse_cash_operations(table: Table) -> list[StatementRow]:
    cash_rows = CashRows()
    currency = _find_stated_currency(table) or _infer_currency(table)
    trades: list[tuple[Record, re.Match[str]]] = []
    profits_by_position: defaultdict[object, deque[Record]] = defaultdict(deque)
    for record in table.records:
        row = record.row
        row.description = record.get_text("type")
        row.asset = record.read_asset(_ASSET_TYPE_BY_CATEGORY.get(record.get_label("category")))
        row.row_id = record.get_identifier("id")
        is_cfd = record.get_label("category") == "cfd"
        if not is_cfd and (match := _match_trade(record)):
            trades.append((record, match))
            continue
        cash_rows.add_row(row, _classify_record(record), record.read_decimal("amount"), currency)
        if not is_cfd and record.get_text("comment").lower().startswith("profit of position"):
            profits_by_position[_get_position_key(record)].append(record)
    for record, match in trades:
        _read_trade(record, match, currency, profits_by_position[_get_position_key(record)])
    return cash_rows.merge_rows([record.row for record in table.records])


def _match_trade(record: Record) -> re.Match[str] | None:
    return _TRADE_PATTERN.fullmatch(" ".join(record.get_text("comment").split()))


def _get_position_key(record: Record) -> object:
    return record.get_label("ticker"), record.row.trade_date


def _classify_record(record: Record) -> CashKind | SkipReason | None:
    type_kind = _KINDS_BY_TYPE.classify_text(record.get_text("type"))
    if record.get_label("category") == "cfd" or type_kind is SkipReason.DERIVATIVE:
        return SkipReason.DERIVATIVE
    if record.get_label("type") in ("spin off", "spinoff"):
        # Its comment looks like a dividend's, but the cash may also be the sale of a fraction.
        record.row.set_error(RowErrorCode.UNKNOWN_CORPORATE_ACTION)
        return None
    return _KINDS_BY_COMMENT.classify_text(record.get_text("comment")) or type_kind


def _read_trade(
    record: Record, match: re.Match[str], currency: str | None, profit_records: deque[Record]
) -> None:
    row = record.row
    row.type = "buy" if match[1].lower() == "open" else "sell"
    # A purchase and a sale can share an id.
    row.row_id = row.derive_row_id(row.type)
    amount = record.read_decimal("amount")
    must_match_price = currency == "EUR" and _is_euro_market(record)
    if row.type == "sell" and profit_records and not _matches_price(amount, match):
        # Some exports book a sale as its original cost plus a separate row for the profit.
        profit_record = profit_records.popleft()
        profit_record.row.skip_reason = SkipReason.MERGED
        amount = sum_amounts(amount, profit_record.read_decimal("amount"))
        must_match_price = True
    set_figures(row, quantity=Decimal(match[2]), amount=amount, currency=currency)
    if _matches_price(amount, match):
        row.unit_price = Decimal(match[3])
    elif must_match_price:
        row.set_error(RowErrorCode.AMOUNT_MISMATCH)
    if amount and (amount > 0) == (row.type == "buy"):
        row.set_error(RowErrorCode.AMOUNT_MISMATCH)


def _is_euro_market(record: Record) -> bool:
    return record.get_text("ticker").upper().endswith(_EURO_MARKET_SUFFIXES)


def _matches_price(amount: Decimal | None, match: re.Match[str]) -> bool:
    """Return whether `amount` is the comment's quantity × price, with no currency conversion."""
    gross_amount = Decimal(match[2]) * Decimal(match[3])
    return amount is not None and is_close(abs(amount), gross_amount, _PRICE_TOLERANCE)


def _find_stated_currency(table: Table) -> str | None:
    """Return the value beneath a `Currency` cell at the top of a sheet."""
    for sheet in table.sheets:
        for row, next_row in pairwise(sheet[:_PREAMBLE_ROW_COUNT]):
            for label, value in zip(row.cells, next_row.cells, strict=False):
                if normalize_label(label) == "currency" and (currency := find_currency(value)):
                    return currency
    return None


def _infer_currency(table: Table) -> str | None:
    """Return the currency whose market's purchases needed no conversion; by default, the euro."""
    euro_results: list[bool] = []
    dollar_results: list[bool] = []
    for record in table.records:
        match = _match_trade(record)
        if match is None or match[1].lower() != "open":
            continue
        is_unconverted = _matches_price(record.read_decimal("amount"), match)
        if _is_euro_market(record):
            euro_results.append(is_unconverted)
        elif record.get_text("ticker").upper().endswith(".US"):
            dollar_results.append(is_unconverted)
    if not any(euro_results) and sum(dollar_results) * 2 > len(dollar_results):
        return "USD"
    return None if euro_results and not any(euro_results) else "EUR"


FORMATS = (
    TableFormat(
        kind="cash_operations",
        layout=_LAYOUT,
        parse_table=_parse_cash_operations,
        is_newest_first=True,
    ),
    TableFormat(kind="positions", layout=_POSITIONS_LAYOUT, parse_table=None),
)
