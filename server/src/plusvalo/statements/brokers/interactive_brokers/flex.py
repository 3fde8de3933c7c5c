"""Flex queries. The user chooses the sections and columns; each section has its own header row."""

from plusvalo.domain.assets import AssetType
from plusvalo.statements.brokers.interactive_brokers.corporate_actions import (
    parse_corporate_actions,
)
from plusvalo.statements.brokers.interactive_brokers.records import (
    SKIP_REASONS_BY_ASSET_CLASS,
    add_cash_record,
    classify_symbol,
    read_figures,
    set_commission,
    set_side,
)
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import LabelClassifier, normalize_header
from plusvalo.statements.fields.layouts import (
    HEADER_SEARCH_ROW_COUNT,
    TableLayout,
    build_missing_columns_error,
)
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.readers.document import Sheet
from plusvalo.statements.rows import Broker, StatementRow
from plusvalo.statements.rules.amounts import check_gross_amount, sum_amounts
from plusvalo.statements.rules.cancellations import apply_cancellations
from plusvalo.statements.rules.cash import CashKind, CashRows

_COMMON_COLUMNS = {
    "isin": "ISIN",
    "ticker": "Symbol",
    "category": "AssetClass",
    "level": "LevelOfDetail",
    "timestamp": "DateTime|Date/Time",
}
_TRADES_LAYOUT = TableLayout(
    required={
        "quantity": "Quantity",
        "price": "TradePrice",
        "currency": "CurrencyPrimary",
        "commission": "IBCommission",
    },
    optional={
        **_COMMON_COLUMNS,
        "date": "TradeDate",
        "side": "Buy/Sell",
        "name": "Description",
        "subcategory": "SubCategory",
        "amount": "TradeMoney",
        "commission_currency": "IBCommissionCurrency",
        "taxes": "Taxes",
        "id": "TradeID",
        "order_id": "IBOrderID",
    },
    numeric_keys=("quantity", "price", "amount", "commission"),
)
_CASH_LAYOUT = TableLayout(
    required={
        "type": "Type",
        "description": "Description",
        "amount": "Amount",
        "currency": "CurrencyPrimary",
    },
    optional={
        **_COMMON_COLUMNS,
        "date": "SettleDate",
        "id": "TransactionID",
    },
    numeric_keys=("amount",),
)
_ACTIONS_LAYOUT = TableLayout(
    required={
        "date": "DateTime|Date/Time",
        "description": "ActionDescription",
        "quantity": "Quantity",
    },
    optional={"category": "AssetClass", "currency": "CurrencyPrimary", "amount": "Proceeds"},
    numeric_keys=("quantity", "amount"),
)
_CASH_KINDS = LabelClassifier(
    {
        r"dividends$": CashKind.DIVIDEND,
        r"withholding": CashKind.DIVIDEND_WITHHOLDING,
        r"^broker interest": CashKind.INTEREST,
        r"fees$": CashKind.OTHER_FEE,
        r"^deposits": CashKind.TRANSFER,
    }
)
# From the finest to the coarsest. Rows of a coarser level repeat those of a finer one.
_DETAIL_LEVELS = ("execution", "detail", "order", "summary")


def is_flex_query(sheet: Sheet) -> bool:
    return any(_is_header(row.cells) for row in sheet[:HEADER_SEARCH_ROW_COUNT])


def parse_flex_query(sheet: Sheet) -> list[StatementRow]:
    cash_rows = CashRows()
    cancellations: list[StatementRow] = []
    rows: list[StatementRow] = []
    for section in _split_sections(sheet):
        header = section[0].cells
        if _ACTIONS_LAYOUT.is_header(header):
            rows += parse_corporate_actions(Table(_ACTIONS_LAYOUT, [section]).records)
        # One column identifies a section, so that any other column that it lacks is reported.
        elif {"side", "price"} & _TRADES_LAYOUT.map_columns(header).keys():
            records = _read_records(_TRADES_LAYOUT, section)
            rows += [_parse_trade(record, cancellations) for record in records]
        elif "amount" in _CASH_LAYOUT.map_columns(header):
            records = _read_records(_CASH_LAYOUT, section)
            rows += [_parse_cash_record(record, cash_rows) for record in records]
    apply_cancellations(rows, cancellations)
    return cash_rows.merge_rows(rows)


def _is_header(cells: list[str]) -> bool:
    return not {"currencyprimary", "tradeprice", "clientaccountid"}.isdisjoint(
        map(normalize_header, cells)
    )


def _split_sections(sheet: Sheet) -> list[Sheet]:
    sections: list[Sheet] = []
    for row in sheet:
        if _is_header(row.cells):
            sections.append([row])
        # Optional records mark the beginning and the end of a file, an account or a section.
        elif sections and row.cells[0] not in ("BOF", "BOA", "BOS", "EOS", "EOA", "EOF"):
            sections[-1].append(row)
    return sections


def _read_records(layout: TableLayout, section: Sheet) -> list[Record]:
    """Read the fields common to trades and cash, skipping summaries where there are details."""
    if columns := layout.find_missing_columns(section):
        raise build_missing_columns_error(Broker.INTERACTIVE_BROKERS, columns)
    records = Table(layout, [section]).records
    levels = {record.get_label("level") for record in records}
    finest_level = next((level for level in _DETAIL_LEVELS if level in levels), "")
    for record in records:
        row = record.row
        row.row_id = record.get_identifier("id")
        timestamp_date, row.execution_time = record.read_timestamp("timestamp")
        row.trade_date = timestamp_date or row.trade_date
        is_etf = record.get_label("subcategory") == "etf"
        row.asset = record.read_asset(AssetType.ETF if is_etf else None)
        if record.get_label("level") not in ("", finest_level):
            row.skip_reason = SkipReason.REPEATED_IN_FILE
    return records


def _parse_cash_record(record: Record, cash_rows: CashRows) -> StatementRow:
    row = record.row
    row.description = record.get_text("type")
    kind = row.skip_reason or _CASH_KINDS.classify_text(row.description)
    add_cash_record(cash_rows, record, kind, record.read_currency("currency"))
    return row


def _parse_trade(record: Record, cancellations: list[StatementRow]) -> StatementRow:
    row = record.row
    row.description = record.get_text("side")
    row.order_id = record.get_identifier("order_id")
    quantity = read_figures(record)
    row.skip_reason = row.skip_reason or _classify_instrument(record)
    if row.skip_reason:
        return row
    check_gross_amount(row)
    set_side(row, quantity, cancellations)
    currency = record.read_currency("commission_currency") or row.currency
    commission, taxes = record.read_decimal("commission"), record.read_decimal("taxes")
    if commission is None or (taxes and currency != row.currency):
        row.set_error(RowErrorCode.MISSING_VALUE, field="fees")
    else:
        set_commission(row, sum_amounts(commission, taxes), currency)
    return row


def _classify_instrument(record: Record) -> SkipReason | None:
    if record.has_column("category"):
        return SKIP_REASONS_BY_ASSET_CLASS.classify_text(record.get_text("category"))
    if record.has_column("isin") and record.row.asset is None and record.row.error is None:
        return SkipReason.CURRENCY_TRADE
    return classify_symbol(record.get_text("ticker"))
