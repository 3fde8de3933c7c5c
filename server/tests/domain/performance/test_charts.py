from datetime import date
from decimal import Decimal

import numpy as np
import pytest
from hypothesis import given, strategies

from plusvalo.domain.performance.charts import ChartRange, select_chart_indexes
from plusvalo.domain.performance.performance_chart import build_performance_chart
from plusvalo.domain.performance.price_chart import TradeMarker
from tests.support.tracker_builder import build_close_series


def build_year_to_date_chart(builder, benchmark_closes):
    tracker = builder.build_tracker()
    series = tracker.get_series(builder.portfolio_id)
    return build_performance_chart(series, benchmark_closes, tracker.rates, date(2024, 12, 31), 20)


@given(strategies.lists(strategies.integers(0, 1000), min_size=21, max_size=200))
def test_reduction_keeps_both_ends_and_both_extremes(values):
    indexes = select_chart_indexes(np.array(values, dtype=float), 20)

    assert len(indexes) <= 20
    assert (indexes[0], indexes[-1]) == (0, len(values) - 1)
    assert {min(values), max(values)} <= {values[index] for index in indexes}


@pytest.mark.parametrize(
    ("chart_range", "expected"),
    [("1M", "2025-02-28"), ("6M", "2024-09-30"), ("YTD", "2024-12-31"), ("1Y", "2024-03-31")],
)
def test_range_starts_at_its_baseline_close(chart_range, expected):
    assert ChartRange(chart_range).get_start_date(date(2025, 3, 31)).isoformat() == expected


def test_return_starts_at_zero_on_the_first_day_of_the_range(builder):
    builder.add_buy("2024-01-02", 10, 50)
    builder.set_closes({"2024-12-31": 100, "2025-12-31": 110})

    points = build_year_to_date_chart(builder, {}).points

    assert (points[0].value_eur, points[0].return_rate) == (1000, 0)
    assert (points[-1].value_eur, points[-1].return_rate) == (1100, Decimal("0.1"))


def test_benchmark_return_is_in_euros(builder):
    builder.add_buy("2024-01-02", 10, 50)
    builder.set_rates("USD", {"2024-12-31": "1", "2025-12-31": "1.2"})
    closes = build_close_series({"2024-12-31": 5000, "2025-12-31": 6600}, "USD")

    chart = build_year_to_date_chart(builder, {"Index": closes})

    assert chart.benchmarks[0].return_rate == Decimal("0.1")
    assert len(chart.benchmarks[0].return_rates) == len(chart.points)


@pytest.mark.parametrize("dates", [("2025-06-02", "2025-12-31"), ("2024-12-31", "2025-06-02")])
def test_benchmark_that_does_not_cover_the_range_is_left_out(builder, dates):
    builder.add_buy("2024-01-02", 10, 50)
    closes = build_close_series(dict.fromkeys(dates, 5000))

    assert build_year_to_date_chart(builder, {"Index": closes}).benchmarks == []


def test_price_chart_and_its_markers_are_adjusted_for_splits(builder):
    builder.add_buy("2025-06-02", 1, 90)
    builder.add_buy("2025-06-02", 3, 110)
    builder.add_split("2025-06-03", 5, 1)
    builder.set_closes({"2025-06-02": 100, "2025-06-03": 22})

    chart = builder.build_tracker("2025-06-03").build_price_chart(
        builder.asset_id, ChartRange.ALL, 20
    )

    assert [point.close for point in chart.points] == [20, 22]
    assert chart.change_rate == Decimal("0.1")
    assert chart.trades == [TradeMarker(date(2025, 6, 2), "buy", 4, 21)]


def test_price_chart_of_an_asset_without_prices_is_empty(builder):
    chart = builder.build_tracker().build_price_chart(builder.asset_id, ChartRange.ALL, 20)

    assert (chart.points, chart.change_rate) == ([], None)
