from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

import numpy as np
import pytest

from plusvalo.domain.alerts.anomalies import find_missing_price, list_unusual_moves
from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.performance.prices import CloseSeries, PriceHistory

TODAY = date(2026, 12, 15)
SHARE = Asset(id=UUID(int=1), type=AssetType.SHARE, name="Example SA", currency="EUR")
COIN = replace(SHARE, type=AssetType.CRYPTO)
# The mean is 0 and the sample standard deviation is 1% * sqrt(90 / 89), so the limit is 3.02%.
BASELINE_RETURNS = [0.01, -0.01] * 45


def build_series(returns, last_date=TODAY):
    closes = 100 * np.cumprod([1, *(1 + rate for rate in returns)])
    ordinals = np.arange(last_date.toordinal() - len(returns), last_date.toordinal() + 1)
    return CloseSeries("EUR", ordinals, closes)


def list_move_kinds(returns, asset=SHARE, split=None, last_date=TODAY):
    series = build_series(returns, last_date)
    prices = PriceHistory(series)
    if split:
        split_date, new_units, old_units = split
        prices.record_adjustment(split_date, Decimal(old_units), Decimal(new_units))
    return [alert.kind for alert in list_unusual_moves(asset, series, prices, TODAY)]


def is_price_missing(last_date, today, asset=SHARE):
    series = build_series([], date.fromisoformat(last_date))
    return find_missing_price(asset, series, date.fromisoformat(today)) is not None


@pytest.mark.parametrize("change_rate", [0.031, -0.031, -0.4])
def test_move_beyond_three_standard_deviations_is_unusual(change_rate):
    assert list_move_kinds([*BASELINE_RETURNS, change_rate]) == ["unusual_move"]


@pytest.mark.parametrize("change_rate", [0.03, -0.03])
def test_move_within_three_standard_deviations_is_ordinary(change_rate):
    assert list_move_kinds([*BASELINE_RETURNS, change_rate]) == []


def test_returns_older_than_90_days_are_not_in_the_baseline():
    assert list_move_kinds([0.3, -0.3, *BASELINE_RETURNS, 0.04]) == ["unusual_move"]


def test_short_history_has_no_unusual_move():
    assert list_move_kinds([*BASELINE_RETURNS[:10], 0.2]) == []


def test_old_move_is_not_reported():
    assert list_move_kinds([*BASELINE_RETURNS, 0.2], last_date=TODAY - timedelta(days=6)) == []


def test_long_weekend_interest_of_a_money_market_fund_is_ordinary():
    assert list_move_kinds([0.0001] * 90 + [0.0005]) == []


def test_recorded_split_is_no_anomaly():
    assert list_move_kinds([*BASELINE_RETURNS, -1 / 3], split=(TODAY, 3, 2)) == []


def test_split_recorded_on_a_nearby_date_is_no_anomaly():
    split = (TODAY - timedelta(days=2), 4, 1)

    assert list_move_kinds([*BASELINE_RETURNS, -0.75], split=split) == []


def test_earlier_split_does_not_hide_an_unusual_move():
    returns = [*BASELINE_RETURNS, -0.9, *BASELINE_RETURNS[:20], 0.05]

    assert list_move_kinds(returns, split=(TODAY - timedelta(days=21), 10, 1)) == ["unusual_move"]


@pytest.mark.parametrize("change_rate", [-0.495, -0.9, 9.1])
def test_unrecorded_split_is_reported_as_a_possible_split(change_rate):
    assert list_move_kinds([*BASELINE_RETURNS, change_rate]) == ["possible_split"]


def test_halved_coin_is_no_split():
    assert list_move_kinds([*BASELINE_RETURNS, -0.5], COIN) == ["unusual_move"]


@pytest.mark.parametrize(
    ("last_date", "today"),
    [
        pytest.param("2026-11-06", "2026-11-12", id="weekend and three trading days"),
        pytest.param("2026-04-01", "2026-04-09", id="Easter"),
        pytest.param("2025-12-23", "2026-01-02", id="Christmas and New Year"),
        pytest.param("2025-01-10", "2026-11-13", id="delisted long ago"),
    ],
)
def test_price_is_not_missing(last_date, today):
    assert not is_price_missing(last_date, today)


def test_price_is_missing_after_four_trading_days():
    assert is_price_missing("2026-11-06", "2026-11-13")


def test_weekend_counts_for_a_coin():
    assert is_price_missing("2026-11-06", "2026-11-11", COIN)
