"""A portfolio's daily value, contributions and time-weighted return."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

import numpy as np

from plusvalo.domain.performance.arrays import FloatArray, IntArray, build_ordinals, fill_balances
from plusvalo.domain.performance.history import PortfolioHistory
from plusvalo.domain.performance.prices import PriceHistory
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.performance.rounding import convert_to_cents, round_rate

_MIN_CAPITAL_EUR = 0.005
_MAX_INCOME_TO_CAPITAL_RATIO = 0.5


@dataclass(frozen=True, slots=True)
class Period:
    """end value = start value + net contributions + gain. `return_rate` is time-weighted."""

    start_value_eur: Decimal
    end_value_eur: Decimal
    net_contributions_eur: Decimal
    gain_eur: Decimal
    return_rate: Decimal


@dataclass(frozen=True, slots=True, eq=False)
class DailySeries:
    """End-of-day figures from `start_date`, the day before the first transaction, to today.

    `net_contributions_eur` is cumulative. A growth factor is 1 + that day's return.
    """

    start_date: date
    values_eur: FloatArray
    net_contributions_eur: FloatArray
    growth_factors: FloatArray

    def get_index(self, day: date) -> int:
        """Return the index of `day`, clamped to the series."""
        return min(max((day - self.start_date).days, 0), len(self.values_eur) - 1)

    def get_date(self, index: int) -> date:
        return self.start_date + timedelta(days=index)

    def measure_period(self, start_date: date, end_date: date) -> Period:
        """Return the change from the end of `start_date` to the end of `end_date`."""
        start_index, end_index = self.get_index(start_date), self.get_index(end_date)
        start_value, end_value = map(convert_to_cents, self.values_eur[[start_index, end_index]])
        before, after = map(convert_to_cents, self.net_contributions_eur[[start_index, end_index]])
        return Period(
            start_value_eur=start_value,
            end_value_eur=end_value,
            net_contributions_eur=after - before,
            gain_eur=end_value - start_value - (after - before),
            return_rate=round_rate(self.growth_factors[start_index + 1 : end_index + 1].prod() - 1),
        )


def build_daily_series(
    history: PortfolioHistory,
    prices: Mapping[UUID, PriceHistory],
    rates: ValuationRates,
    today: date,
    current_value_eur: Decimal,
) -> DailySeries | None:
    """Return the series, or None without transactions.

    Its last value is `current_value_eur`, the sum of the rounded holdings, so that a chart ends
    on the figure shown beside it.
    """
    if history.first_date is None:
        return None
    start_date = history.first_date - timedelta(days=1)
    ordinals = build_ordinals(start_date, today)
    values, opening_values = _build_values(history, prices, rates, ordinals)
    inflows = _scatter_amounts(history.cash.inflows_eur, ordinals)
    outflows = _scatter_amounts(history.cash.outflows_eur, ordinals)
    income = _scatter_amounts(history.cash.net_income_eur, ordinals)

    # A day has two subperiods: prices move, and then its transactions take place.
    previous_values = _shift_one_day(values)
    price_factors = _calculate_growth(opening_values - previous_values, previous_values)
    capital = opening_values + inflows
    transaction_gains = values + outflows - capital
    # A dividend or fee that reaches an almost empty portfolio belongs to the capital it once held.
    peak_capital = np.maximum.accumulate(np.where(values > 0, capital, 0))
    is_late_income = np.abs(income) > _MAX_INCOME_TO_CAPITAL_RATIO * capital
    capital = np.where(is_late_income, peak_capital, capital)
    growth_factors = price_factors * _calculate_growth(transaction_gains, capital)

    values[-1] = float(current_value_eur)
    return DailySeries(start_date, values, np.cumsum(inflows - outflows), growth_factors)


def calculate_closing_value(
    history: PortfolioHistory, prices: Mapping[UUID, PriceHistory], rates: ValuationRates, day: date
) -> Decimal:
    """Return the portfolio's value in euros at the end of `day`."""
    values, _ = _build_values(history, prices, rates, build_ordinals(day, day))
    return convert_to_cents(values[0])


def _build_values(
    history: PortfolioHistory,
    prices: Mapping[UUID, PriceHistory],
    rates: ValuationRates,
    ordinals: IntArray,
) -> tuple[FloatArray, FloatArray]:
    """Return each day's value after and before its transactions, both at that day's prices."""
    values = np.zeros(len(ordinals))
    opening_values = np.zeros(len(ordinals))
    for asset_id, position in history.positions.items():
        quantities = fill_balances(position.quantity_history, ordinals)
        prices_eur = np.nan_to_num(prices[asset_id].build_daily_prices(ordinals, "EUR", rates))
        factors = prices[asset_id].build_adjustment_factors(ordinals)
        opening_quantities = _shift_one_day(quantities) / np.where(factors > 0, factors, 1)
        position_values = quantities * prices_eur
        values += position_values
        opening_values += np.where(
            factors > 0, opening_quantities * prices_eur, _shift_one_day(position_values)
        )
    for currency, balance_by_date in history.cash.balance_history.items():
        balances = fill_balances(balance_by_date, ordinals)
        factors = rates.build_conversion_factors(currency, "EUR", ordinals)
        values += balances * factors
        opening_values += _shift_one_day(balances) * factors
    return values, opening_values


def _scatter_amounts(amount_by_date: Mapping[date, Decimal], ordinals: IntArray) -> FloatArray:
    amounts = np.zeros(len(ordinals))
    first_ordinal = int(ordinals[0])
    for day, amount in amount_by_date.items():
        amounts[day.toordinal() - first_ordinal] = float(amount)
    return amounts


def _shift_one_day(values: FloatArray) -> FloatArray:
    return np.concatenate(([0.0], values[:-1]))


def _calculate_growth(gains: FloatArray, capital: FloatArray) -> FloatArray:
    """Return 1 + `gains` / `capital`, at least 0, and 1 on the days with no capital."""
    returns = np.zeros(len(gains))
    np.divide(gains, capital, out=returns, where=capital > _MIN_CAPITAL_EUR)
    return np.maximum(1 + returns, 0.0)
