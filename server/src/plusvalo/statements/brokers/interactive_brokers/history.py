"""The transaction history. Amounts are in the base currency; prices are in the security's."""

from plusvalo.statements.assets import build_asset_reference
from plusvalo.statements.brokers.interactive_brokers.records import (
    add_cash_record,
    classify_symbol,
    complete_assets,
    find_described_asset,
    set_commission,
    set_side,
)
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import LabelClassifier, normalize_label
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.numbers import find_currency
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import is_close, set_figures
from plusvalo.statements.rules.cancellations import apply_cancellations
from plusvalo.statements.rules.cash import CashKind, CashRows

LAYOUT = TableLayout(
    required={
        "date": "Date",
        "description": "Description",
        "type": "Transaction Type",
        "ticker": "Symbol",
        "quantity": "Quantity",
        "price": "Price",
        "amount": "Gross Amount",
        "commission": "Commission",
        "net_amount": "Net Amount",
    },
    optional={"price_currency": "Price Currency"},
    numeric_keys=("quantity", "price", "amount", "commission"),
)

_SUMMARY_ROW_COUNT = 50
_CASH_KINDS = LabelClassifier[CashKind | SkipReason](
    {
        r"^(dividend|payment in lieu)$": CashKind.DIVIDEND,
        r"withholding": CashKind.DIVIDEND_WITHHOLDING,
        r"^(credit|debit) interest": CashKind.INTEREST,
        r"^other fee|^sales tax": CashKind.OTHER_FEE,
        r"^(deposit|withdrawal)$": CashKind.TRANSFER,
        r"^forex trade": SkipReason.CURRENCY_TRADE,
    }
)


def parse_history(table: Table) -> list[StatementRow]:
    base_currency = _find_base_currency(table)
    cash_rows = CashRows()
    cancellations: list[StatementRow] = []
    for record in table.records:
        row = record.row
        row.description = record.get_text("type")
        if record.get_label("type").partition(" ")[0] in ("buy", "sell"):
            _read_trade(record, base_currency, cancellations)
            continue
        row.asset = find_described_asset(record.get_text("description")) or record.read_asset()
        kind = _CASH_KINDS.classify_text(row.description)
        if kind is None and record.get_label("description").startswith("fx translations"):
            kind = SkipReason.CURRENCY_CONVERSION
        add_cash_record(cash_rows, record, kind, base_currency)
    rows = complete_assets([record.row for record in table.records])
    apply_cancellations(rows, cancellations)
    return cash_rows.merge_rows(rows)


def _find_base_currency(table: Table) -> str | None:
    for sheet in table.sheets:
        for _, cells in sheet[:_SUMMARY_ROW_COUNT]:
            if len(cells) > 3 and normalize_label(cells[2]) in ("base currency", "divisa base"):
                return find_currency(cells[3])
    return None


def _read_trade(
    record: Record, base_currency: str | None, cancellations: list[StatementRow]
) -> None:
    row = record.row
    ticker, name = record.get_text("ticker"), record.get_text("description")
    row.asset = build_asset_reference("", ticker, name)
    quantity, price, amount = map(record.read_decimal, ("quantity", "price", "amount"))
    price_currency = record.read_currency("price_currency")
    if price_currency not in (None, base_currency):
        set_figures(row, quantity=quantity, unit_price=price, currency=price_currency)
    else:
        is_base_price = (
            quantity and price and amount and is_close(abs(quantity * price), abs(amount))
        )
        unit_price = price if is_base_price else None
        set_figures(
            row, quantity=quantity, unit_price=unit_price, amount=amount, currency=base_currency
        )
    row.skip_reason = classify_symbol(ticker) or classify_symbol(name)
    if row.skip_reason is None:
        set_side(row, quantity, cancellations)
        # Unlike the commission, the net amount includes any transaction tax.
        net_amount = record.read_decimal("net_amount")
        if amount is None or net_amount is None:
            row.set_error(RowErrorCode.MISSING_VALUE, field="fees")
        else:
            set_commission(row, net_amount - amount, base_currency)
