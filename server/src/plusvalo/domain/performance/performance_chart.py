"""A portfolio's value and return, beside the returns of the indexes."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

import numpy as np

from plusvalo.domain.performance.arrays import IntArray
from plusvalo.domain.performance.charts import select_chart_indexes
from plusvalo.domain.performance.prices import MAX_PRICE_AGE_DAYS, CloseSeries
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.performance.rounding import convert_to_cents, round_rate
from plusvalo.domain.performance.series import DailySeries, Period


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
    start_index = series.get_index(start_date)
    returns = np.cumprod(np.concatenate(([1.0], series.growth_factors[start_index + 1 :]))) - 1
    points = [
        PerformancePoint(
            series.get_date(start_index + offset),
            convert_to_cents(series.values_eur[start_index + offset]),
            convert_to_cents(series.net_contributions_eur[start_index + offset]),
            round_rate(returns[offset]),
        )
        for offset in select_chart_indexes(series.values_eur[start_index:], max_point_count)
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
