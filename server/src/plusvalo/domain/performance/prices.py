"""The price of an asset on any day.

A source's close applies for MAX_PRICE_AGE_DAYS. Without one, the most recent of the last close,
the last manual price and the last trade price applies; on one date they rank in that order.
A price that predates a split, a bonus issue or a spin-off is adjusted for it.
"""

from bisect import bisect_right
from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from enum import StrEnum
from operator import attrgetter
from typing import NamedTuple

import numpy as np

from plusvalo.domain.performance.arrays import FloatArray, IntArray, fill_forward
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.performance.rounding import convert_to_decimal

MAX_PRICE_AGE_DAYS = 7


class PriceOrigin(StrEnum):
    SOURCE = "source"
    MANUAL = "manual"
    TRADE = "trade"


@dataclass(frozen=True, slots=True)
class Price:
    value: Decimal
    currency: str
    price_date: date
    origin: PriceOrigin

    def is_stale(self, today: date) -> bool:
        return (today - self.price_date).days > MAX_PRICE_AGE_DAYS


class Observation(NamedTuple):
    """`price` applies from the day `ordinal`, which is after its date for a derived price."""

    ordinal: int
    price: Price


class DailyObservations(NamedTuple):
    """The latest observation on each day. Before the first, the ordinal is -inf and price NaN."""

    ordinals: FloatArray
    prices: FloatArray


class _Adjustment(NamedTuple):
    ordinal: int
    numerator: Decimal
    denominator: Decimal


@dataclass(frozen=True, slots=True, eq=False)
class CloseSeries:
    """A source's unadjusted closes in date order."""

    currency: str
    ordinals: IntArray
    closes: FloatArray

    def find_observation(self, ordinal: int) -> Observation | None:
        index = int(self.ordinals.searchsorted(ordinal, side="right")) - 1
        if index < 0:
            return None
        close_ordinal = int(self.ordinals[index])
        close = convert_to_decimal(self.closes[index])
        price = Price(close, self.currency, date.fromordinal(close_ordinal), PriceOrigin.SOURCE)
        return Observation(close_ordinal, price)

    def build_daily_observations(
        self, ordinals: IntArray, currency: str, rates: ValuationRates
    ) -> DailyObservations:
        closes = fill_forward(self.ordinals, self.closes, ordinals, np.nan)
        return DailyObservations(
            fill_forward(self.ordinals, self.ordinals, ordinals, -np.inf),
            closes * rates.build_conversion_factors(self.currency, currency, ordinals),
        )


EMPTY_CLOSE_SERIES = CloseSeries("EUR", np.empty(0, np.int64), np.empty(0, np.float64))


class _PriceList:
    """Prices in any currency, at most one a day, appended in date order."""

    def __init__(self) -> None:
        self.ordinals: list[int] = []
        self._prices: list[Price] = []

    def append_price(self, ordinal: int, price: Price) -> None:
        if self.ordinals and self.ordinals[-1] == ordinal:
            self._prices[-1] = price
        else:
            self.ordinals.append(ordinal)
            self._prices.append(price)

    def find_observation(self, ordinal: int) -> Observation | None:
        index = bisect_right(self.ordinals, ordinal) - 1
        return None if index < 0 else Observation(self.ordinals[index], self._prices[index])

    def build_daily_observations(
        self, ordinals: IntArray, currency: str, rates: ValuationRates
    ) -> DailyObservations:
        prices = np.full(len(ordinals), np.nan)
        for price_currency in {price.currency for price in self._prices}:
            values = [
                float(price.value) if price.currency == price_currency else np.nan
                for price in self._prices
            ]
            factors = rates.build_conversion_factors(price_currency, currency, ordinals)
            converted_prices = fill_forward(self.ordinals, values, ordinals, np.nan) * factors
            prices = np.where(np.isnan(prices), converted_prices, prices)
        latest_ordinals = fill_forward(self.ordinals, self.ordinals, ordinals, -np.inf)
        return DailyObservations(latest_ordinals, prices)


class PriceHistory:
    """One asset's prices within a tax scope. Trades and adjustments are recorded in date order."""

    def __init__(
        self, closes: CloseSeries = EMPTY_CLOSE_SERIES, manual_prices: Iterable[Price] = ()
    ) -> None:
        self._closes = closes
        self._manual_prices = _PriceList()
        self._trade_prices = _PriceList()
        self._ranked_origins = (closes, self._manual_prices, self._trade_prices)
        self._adjustments: list[_Adjustment] = []
        for price in sorted(manual_prices, key=attrgetter("price_date")):
            self._manual_prices.append_price(price.price_date.toordinal(), price)

    def record_trade_price(self, day: date, price: Price) -> None:
        """Apply `price` from `day`. A value of zero, as in a gift of shares, is not a price."""
        if price.value > 0:
            self._trade_prices.append_price(day.toordinal(), price)

    def record_adjustment(self, day: date, numerator: Decimal, denominator: Decimal) -> None:
        """From `day` on, multiply earlier prices by `numerator` / `denominator`."""
        self._adjustments.append(_Adjustment(day.toordinal(), numerator, denominator))

    def adjust_price(self, value: Decimal, start_date: date, end_date: date) -> Decimal:
        """Restate `value`, a price per unit of `start_date`, per unit of `end_date`."""
        for ordinal, numerator, denominator in self._adjustments:
            if start_date.toordinal() < ordinal <= end_date.toordinal():
                value = value * numerator / denominator
        return value

    def find_first_date(self) -> date | None:
        ordinals = [origin.ordinals[0] for origin in self._ranked_origins if len(origin.ordinals)]
        return date.fromordinal(int(min(ordinals))) if ordinals else None

    def find_price(self, day: date) -> Price | None:
        close = self._closes.find_observation(day.toordinal())
        if close is not None and not close.price.is_stale(day):
            observation: Observation | None = close
        else:
            found = [origin.find_observation(day.toordinal()) for origin in self._ranked_origins]
            observation = max(filter(None, found), key=attrgetter("ordinal"), default=None)
        if observation is None:
            return None
        ordinal, price = observation
        if not self._adjustments:
            return price
        return replace(price, value=self.adjust_price(price.value, date.fromordinal(ordinal), day))

    def build_daily_prices(
        self, ordinals: IntArray, currency: str, rates: ValuationRates
    ) -> FloatArray:
        """Return `find_price` for each of `ordinals`, in `currency` at that day's rate."""
        price_ordinals, prices = self._closes.build_daily_observations(ordinals, currency, rates)
        is_uncovered = ordinals - price_ordinals > MAX_PRICE_AGE_DAYS
        for origin in (self._manual_prices, self._trade_prices):
            if origin.ordinals and is_uncovered.any():
                candidates = origin.build_daily_observations(ordinals, currency, rates)
                is_preferred = is_uncovered & (candidates.ordinals > price_ordinals)
                price_ordinals = np.where(is_preferred, candidates.ordinals, price_ordinals)
                prices = np.where(is_preferred, candidates.prices, prices)
        for ordinal, numerator, denominator in self._adjustments:
            is_adjusted = (price_ordinals < ordinal) & (ordinals >= ordinal)
            prices[is_adjusted] *= float(numerator / denominator)
        return prices

    def build_adjustment_factors(self, ordinals: IntArray) -> FloatArray:
        """Return for each of `ordinals` the factor that restates the previous day's price."""
        factors = np.ones(len(ordinals))
        for ordinal, numerator, denominator in self._adjustments:
            factors[ordinals == ordinal] *= float(numerator / denominator)
        return factors
