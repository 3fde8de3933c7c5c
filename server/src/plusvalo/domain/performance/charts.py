"""Daily series cut to a range and reduced to the points that a chart draws."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Literal

import numpy as np
from dateutil.relativedelta import relativedelta

from plusvalo.domain.performance.arrays import (
    IntArray,
    build_ordinals,
    calculate_ratio,
    convert_to_cents,
    round_price,
    round_rate,
    select_chart_indexes,
)
from plusvalo.domain.performance.prices import MAX_PRICE_AGE_DAYS, CloseSeries, PriceHistory
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.performance.series import DailySeries, Period
from plusvalo.domain.transactions import Trade
from plusvalo.domain.values import ZERO

TradeSide = Literal["buy", "sell"]


class ChartRange(StrEnum):
    ONE_MONTH = "1M"
    SIX_MONTHS = "6M"
    YEAR_TO_DATE = "YTD"
    ONE_YEAR = "1Y"
    ALL = "ALL"

    def get_start_date(self, today: date) -> date:
        """Return the day whose close is the baseline of the range."""
        return {
            ChartRange.ONE_MONTH: today - relativedelta(months=1),
            ChartRange.SIX_MONTHS: today - relativedelta(months=6),
            ChartRange.YEAR_TO_DATE: date(today.year - 1, 12, 31),
            ChartRange.ONE_YEAR: today - relativedelta(years=1),
            ChartRange.ALL: date.min,
        }[self]


@dataclass(frozen=True, slots=True)
class PerformancePoint:
    date: date
    value_eur: Decimal
    net_contributions_eur: Decimal
    return_rate: Decimal


@dataclass(frozen=True, slots=True)
class BenchmarkReturns:
    """An index's return in euros since the start of the range, at each point of the chart."""

    name: str
    return_rate: Decimal
    return_rates: list[Decimal]


@dataclass(frozen=True, slots=True)
class PerformanceChart:
    points: list[PerformancePoint]
    period: Period | None
    benchmarks: list[BenchmarkReturns]


@dataclass(frozen=True, slots=True)
class PriceChartPoint:
    date: date
    close: Decimal


@dataclass(frozen=True, slots=True)
class TradeMarker:
    """One day's purchases or sales: the units traded, at their mean price on the chart's scale."""

    date: date
    type: TradeSide
    quantity: Decimal
    unit_price: Decimal


@dataclass(frozen=True, slots=True)
class PriceChart:
    currency: str
    points: list[PriceChartPoint]
    change_rate: Decimal | None
    trades: list[TradeMarker]


def build_performance_chart(
    series: DailySeries | None,
    benchmark_closes: Mapping[str, CloseSeries],
    rates: ValuationRates,
    start_date: date,
    max_point_count: int,
) -> PerformanceChart:
    """Chart `series` from `start_date`. A benchmark that does not cover the range is left out."""
    if series is None:
        return PerformanceChart([], None, [])
    start = series.get_index(start_date)
    returns = np.cumprod(np.concatenate(([1.0], series.growth_factors[start + 1 :]))) - 1
    points = [
        PerformancePoint(
            series.get_date(start + offset),
            convert_to_cents(series.values_eur[start + offset]),
            convert_to_cents(series.net_contributions_eur[start + offset]),
            round_rate(returns[offset]),
        )
        for offset in select_chart_indexes(series.values_eur[start:], max_point_count)
    ]
    ordinals = np.array([point.date.toordinal() for point in points], dtype=np.int64)
    benchmarks = [
        BenchmarkReturns(name, return_rates[-1], return_rates)
        for name, closes in benchmark_closes.items()
        if (return_rates := _calculate_benchmark_returns(closes, ordinals, rates))
    ]
    return PerformanceChart(points, series.measure_period(start_date, date.max), benchmarks)


def _calculate_benchmark_returns(
    closes: CloseSeries, ordinals: IntArray, rates: ValuationRates
) -> list[Decimal]:
    close_ordinals, closes_eur = closes.build_daily_observations(ordinals, "EUR", rates)
    is_stale = (ordinals - close_ordinals)[[0, -1]] > MAX_PRICE_AGE_DAYS
    if is_stale.any() or np.isnan(closes_eur).any():
        return []
    return [round_rate(rate) for rate in closes_eur / closes_eur[0] - 1]


def build_price_chart(
    prices: PriceHistory,
    trades: Iterable[Trade],
    currency: str,
    rates: ValuationRates,
    start_date: date,
    today: date,
    max_point_count: int,
) -> PriceChart:
    """Chart the price per unit held `today`, in `currency`, from `start_date`."""
    ordinals = build_ordinals(max(start_date, min(prices.find_first_date() or today, today)), today)
    factors = prices.build_adjustment_factors(ordinals)
    later_factors = np.append(np.cumprod(factors[:0:-1])[::-1], 1.0)
    closes = prices.build_daily_prices(ordinals, currency, rates) * later_factors
    is_known = ~np.isnan(closes)
    ordinals, closes = ordinals[is_known], closes[is_known]
    points = [
        PriceChartPoint(date.fromordinal(int(ordinals[index])), round_price(closes[index]))
        for index in select_chart_indexes(closes, max_point_count)
    ]
    change_rate = None
    if len(points) > 1:
        change_rate = calculate_ratio(points[-1].close - points[0].close, points[0].close)
    visible_trades = (trade for trade in trades if start_date <= trade.trade_date <= today)
    markers = _build_markers(prices, visible_trades, currency, rates, today)
    return PriceChart(currency, points, change_rate, markers)


def _build_markers(
    prices: PriceHistory, trades: Iterable[Trade], currency: str, rates: ValuationRates, today: date
) -> list[TradeMarker]:
    totals: defaultdict[tuple[date, TradeSide], tuple[Decimal, Decimal]]
    totals = defaultdict(lambda: (ZERO, ZERO))
    for trade in trades:
        day = trade.trade_date
        if amount := rates.convert_amount(trade.get_gross_amount(), trade.currency, currency, day):
            quantity, total_amount = totals[day, trade.type]
            totals[day, trade.type] = (quantity + trade.quantity, total_amount + amount)
    return [
        TradeMarker(
            day, side, quantity, round_price(prices.adjust_price(amount / quantity, day, today))
        )
        for (day, side), (quantity, amount) in totals.items()
    ]
