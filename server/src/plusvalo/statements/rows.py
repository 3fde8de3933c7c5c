"""The result of parsing a statement: flat rows that may be incomplete."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, time
from decimal import Decimal
from enum import StrEnum
from typing import TypeVar

from plusvalo.domain.assets import AssetType
from plusvalo.domain.transactions import FeeKind, TransactionType
from plusvalo.statements.errors import (
    InvalidRowError,
    RowError,
    RowErrorCode,
    SkipReason,
    build_row_error,
)

_Value = TypeVar("_Value")


class Broker(StrEnum):
    DEGIRO = "degiro"
    MYINVESTOR = "myinvestor"
    TRADE_REPUBLIC = "trade_republic"
    XTB = "xtb"
    ING = "ing"
    BBVA = "bbva"
    INDEXA_CAPITAL = "indexa_capital"
    TRADING212 = "trading212"
    REVOLUT = "revolut"
    INTERACTIVE_BROKERS = "interactive_brokers"
    KRAKEN = "kraken"
    PLUSVALO = "plusvalo"


@dataclass(frozen=True, slots=True, kw_only=True)
class AssetReference:
    """An asset as a file names it: by at least one of `isin`, `ticker` and `name`.

    `type` is inferred unless the file states it. Only the Plusvalo template states `country` and
    `has_one_year_window`.
    """

    type: AssetType
    isin: str | None = None
    ticker: str | None = None
    name: str | None = None
    country: str | None = None
    has_one_year_window: bool | None = None


@dataclass(slots=True, kw_only=True)
class StatementRow:
    """One transaction of a statement. Only `details.build_details` checks that it is complete.

    Figures are unsigned, and None where the file does not state them. `amount` is gross: before
    fees and withholding. A trade needs `unit_price` or `amount`.
    """

    line_number: int
    # The broker's label for the row. It never holds a merchant or a counterparty.
    description: str = ""
    # The broker's id for the row, comparable only within one `ParsedStatement.report_kind`.
    row_id: str | None = None
    order_id: str | None = None
    # Shared by the sale and the purchase of one crypto swap, which have the same market value.
    swap_id: str | None = None

    type: TransactionType | None = None
    trade_date: date | None = None
    execution_time: time | None = None
    asset: AssetReference | None = None
    quantity: Decimal | None = None
    unit_price: Decimal | None = None
    amount: Decimal | None = None
    currency: str | None = None
    eur_rate: Decimal | None = None
    fees: Decimal | None = None
    fee_currency: str | None = None
    # Units of `asset` paid as a fee: added to the units sold, subtracted from those received.
    fee_quantity: Decimal | None = None
    fee_kind: FeeKind | None = None
    spanish_withholding: Decimal | None = None
    foreign_withholding: Decimal | None = None
    new_units: int | None = None
    old_units: int | None = None
    target_asset: AssetReference | None = None
    target_quantity: Decimal | None = None
    market_value_eur: Decimal | None = None
    cost_fraction: Decimal | None = None
    target_portfolio_name: str | None = None

    error: RowError | None = None
    skip_reason: SkipReason | None = None

    def set_error(self, code: RowErrorCode, **params: str) -> None:
        """Record an error, unless the row already has one."""
        if self.error is None:
            self.error = build_row_error(code, params)

    def parse_value(self, text: str, parse_text: Callable[[str], _Value]) -> _Value | None:
        """Return `parse_text(text)`, or None if `text` is empty or its error has been recorded."""
        try:
            return parse_text(text) if text else None
        except InvalidRowError as exception:
            self.error = self.error or exception.error
            return None

    def derive_row_id(self, suffix: str) -> str | None:
        """Return the id of a further row that comes from the same line."""
        return f"{self.row_id}:{suffix}" if self.row_id else None


@dataclass(frozen=True, slots=True)
class ParsedStatement:
    """The `rows` of one file, oldest first.

    `report_kind` names the broker's report, such as `degiro_account`. Another report of the same
    account may date a trade up to `date_tolerance_days` away. A report with `is_secondary` repeats
    trades of the broker's main report with less detail.
    """

    broker: Broker
    report_kind: str
    rows: list[StatementRow]
    date_tolerance_days: int = 0
    is_secondary: bool = False
