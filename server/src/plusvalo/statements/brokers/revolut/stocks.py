"""The statement of shares and ETFs. Prices are rounded, and a total includes its commission."""

from collections import defaultdict
from decimal import Decimal

from plusvalo.domain.values import ZERO
from plusvalo.statements.assets import get_asset_key
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import LabelClassifier
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import set_figures
from plusvalo.statements.rules.cash import CashKind, CashRows
from plusvalo.statements.rules.corporate_actions import set_split
from plusvalo.statements.rules.ordering import sort_oldest_first

LAYOUT = TableLayout(
    required={
        "date": "Date",
        "ticker": "Ticker",
        "type": "Type",
        "quantity": "Quantity",
        "price": "Price per share",
        "amount": "Total Amount",
        "currency": "Currency",
    },
    optional={"rate": "FX Rate"},
    numeric_keys=("quantity", "price", "amount", "rate"),
    is_utc=True,
)

_CASH_KINDS = LabelClassifier[CashKind | SkipReason](
    {
        r"^dividend tax": CashKind.DIVIDEND_WITHHOLDING,
        r"^dividend$": CashKind.DIVIDEND,
        r"^transfer from revolut": SkipReason.INTERNAL_TRANSFER,
        r"^cash (top up|withdrawal)": CashKind.TRANSFER,
        r"^custody fee": CashKind.CUSTODY_FEE,
        r"^reward": CashKind.REWARD,
    }
)


def parse_stocks(table: Table) -> list[StatementRow]:
    cash_rows = CashRows()
    rows = [_parse_record(record, cash_rows) for record in table.records]
    return cash_rows.merge_rows(rows) + _derive_split_ratios(rows)


def _parse_record(record: Record, cash_rows: CashRows) -> StatementRow:
    row = record.row
    row.description = record.get_text("type")
    row.asset = record.read_asset()
    label = record.get_label("type")
    amount, currency = record.read_decimal("amount"), record.read_currency("currency")
    if label.partition(" ")[0] in ("buy", "sell"):
        row.type = "buy" if label.startswith("buy") else "sell"
        set_figures(row, quantity=record.read_decimal("quantity"), amount=amount, currency=currency)
    elif label == "stock split":
        # Signed until `_derive_split_ratios` has run: a reverse split removes units.
        row.type, row.quantity = "split", record.read_decimal("quantity")
    else:
        kind = _CASH_KINDS.classify_text(label)
        cash_rows.add_row(row, kind, amount, currency)
        if kind is CashKind.DIVIDEND:
            row.set_error(RowErrorCode.GROSS_AMOUNT_REQUIRED)
    return row


def _derive_split_ratios(rows: list[StatementRow]) -> list[StatementRow]:
    """A split states only the units added, so its ratio comes from the preceding `rows`."""
    additional_rows: list[StatementRow] = []
    holding_by_asset: defaultdict[str | None, Decimal] = defaultdict(Decimal)
    for row in sort_oldest_first(rows, is_newest_first=False):
        asset_key, change = get_asset_key(row.asset), row.quantity or ZERO
        holding = holding_by_asset[asset_key]
        holding_by_asset[asset_key] += -change if row.type == "sell" else change
        if row.type == "split":
            row.quantity = abs(change)
            additional_rows += set_split(row, holding, holding + change)
    return additional_rows
