"""The state that replaying a tax scope's transactions produces."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from plusvalo.domain.performance.cash import CashAccount
from plusvalo.domain.performance.prices import (
    EMPTY_CLOSE_SERIES,
    CloseSeries,
    Price,
    PriceHistory,
)
from plusvalo.domain.transactions import AssetConversion, DividendReversal, Income, Split
from plusvalo.domain.values import ZERO


@dataclass(frozen=True, slots=True)
class MarketPrices:
    """The prices that do not come from transactions, by asset id."""

    closes: Mapping[UUID, CloseSeries] = field(default_factory=dict)
    manual_prices: Mapping[UUID, Sequence[Price]] = field(default_factory=dict)

    def has_recent_close(self, asset_id: UUID, today: date) -> bool:
        close = self.closes.get(asset_id, EMPTY_CLOSE_SERIES).find_observation(today.toordinal())
        return close is not None and not close.price.is_stale(today)

    def build_price_history(self, asset_id: UUID) -> PriceHistory:
        return PriceHistory(
            self.closes.get(asset_id, EMPTY_CLOSE_SERIES), self.manual_prices.get(asset_id, ())
        )


class Cost(NamedTuple):
    """A cost in the asset's currency and in euros. A part is None when it needs a missing rate."""

    amount: Decimal | None
    amount_eur: Decimal | None

    def add_cost(self, other: "Cost") -> "Cost":
        return Cost(
            _add_optional(self.amount, other.amount),
            _add_optional(self.amount_eur, other.amount_eur),
        )

    def scale_cost(self, factor: Decimal) -> "Cost":
        return Cost(*(None if part is None else part * factor for part in self))


def _add_optional(first: Decimal | None, second: Decimal | None) -> Decimal | None:
    """Return the sum, at least zero, or None if either operand is None."""
    return None if first is None or second is None else max(first + second, ZERO)


NO_COST = Cost(ZERO, ZERO)


@dataclass(slots=True)
class Position:
    """One portfolio's units of an asset at weighted average cost.

    `quantity_history` holds the quantity at the end of each day on which it changed.
    """

    quantity: Decimal = ZERO
    cost: Cost = NO_COST
    quantity_history: dict[date, Decimal] = field(default_factory=dict)

    def set_quantity(self, day: date, quantity: Decimal) -> None:
        self.quantity = self.quantity_history[day] = quantity

    def add_units(self, day: date, quantity: Decimal, cost: Cost) -> None:
        self.set_quantity(day, self.quantity + quantity)
        self.cost = self.cost.add_cost(cost)

    def remove_units(self, day: date, quantity: Decimal) -> Cost:
        """Remove at most the units held, and return their cost."""
        if quantity >= self.quantity:
            removed_cost, self.cost = self.cost, NO_COST
        else:
            removed_cost = self.remove_cost(quantity / self.quantity)
        self.set_quantity(day, max(self.quantity - quantity, ZERO))
        return removed_cost

    def remove_cost(self, fraction: Decimal) -> Cost:
        removed_cost = self.cost.scale_cost(fraction)
        self.cost = self.cost.scale_cost(1 - fraction)
        return removed_cost

    def get_closing_quantity(self, day: date) -> Decimal:
        """Return the quantity held at the end of `day`."""
        changes = reversed(self.quantity_history.items())
        return next((quantity for change_date, quantity in changes if change_date <= day), ZERO)


@dataclass(slots=True)
class PortfolioHistory:
    """`missing_rate_currencies` are those of the amounts that `cash` had to leave out."""

    cash: CashAccount
    first_date: date | None = None
    positions: defaultdict[UUID, Position] = field(default_factory=lambda: defaultdict(Position))
    dividends: list[Income | DividendReversal] = field(default_factory=list)
    missing_rate_currencies: set[str] = field(default_factory=set)


@dataclass(frozen=True, slots=True)
class ScopeHistory:
    """`unit_changes` are the splits and asset exchanges, in order."""

    portfolios: Mapping[UUID, PortfolioHistory]
    prices: Mapping[UUID, PriceHistory]
    unit_changes: Sequence[Split | AssetConversion]
