"""Unusual daily moves and missing closes in a source's prices."""

from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

import numpy as np

from plusvalo.domain.alerts.market_calendar import count_trading_days
from plusvalo.domain.alerts.values import Alert, AlertFigures, AlertKind
from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.holdings import CORPORATE_ACTION_TOLERANCE
from plusvalo.domain.performance.arrays import FloatArray, IntArray
from plusvalo.domain.performance.prices import MAX_PRICE_AGE_DAYS, CloseSeries, PriceHistory
from plusvalo.domain.performance.rounding import round_rate
from plusvalo.domain.performance.tracker import Tracker

# A fund publishes its close days late, and a weekend may lie in between.
MAX_SESSION_AGE = timedelta(days=5)

_BASELINE_DAYS = 90
_MIN_BASELINE_RETURN_COUNT = 20
_MAX_STANDARD_DEVIATIONS = 3
# A money-market fund varies so little that the interest of a long weekend would be unusual.
_MIN_UNUSUAL_RETURN = 0.001
_MAX_MISSING_TRADING_DAYS = 3
# A listing without a close for longer than this has ended, which is no longer news.
_MAX_REPORTED_GAP = timedelta(days=30)
_SPLIT_RATIO_TOLERANCE = 0.04


def list_anomalies(tracker: Tracker, followed_ids: Collection[UUID]) -> list[Alert]:
    """Return the anomalies of the held and followed assets that have a price source."""
    held_ids = tracker.list_held_asset_ids()
    alerts: list[Alert | None] = []
    for asset_id, closes in tracker.market_prices.closes.items():
        if asset_id in held_ids or asset_id in followed_ids:
            asset = tracker.ledger.assets[asset_id]
            prices = tracker.get_price_history(asset_id)
            alerts.append(find_missing_price(asset, closes, tracker.today))
            alerts += list_unusual_moves(asset, closes, prices, tracker.today)
    # Only a holder has a split to record.
    return [
        alert
        for alert in alerts
        if alert and (alert.kind != AlertKind.POSSIBLE_SPLIT or alert.asset_id in held_ids)
    ]


def is_split_like(asset: Asset, change_rate: float) -> bool:
    """Return whether `change_rate` divides or multiplies the price by about a whole number."""
    if asset.type == AssetType.CRYPTO or change_rate <= -1:
        return False
    ratio = max(1 + change_rate, 1 / (1 + change_rate))
    return round(ratio) >= 2 and abs(ratio / round(ratio) - 1) <= _SPLIT_RATIO_TOLERANCE


def find_missing_price(asset: Asset, closes: CloseSeries, today: date) -> Alert | None:
    latest = closes.find_observation(today.toordinal())
    if latest is None or today - latest.price.price_date > _MAX_REPORTED_GAP:
        return None
    last_date = latest.price.price_date
    if count_trading_days(last_date, today, asset.type) <= _MAX_MISSING_TRADING_DAYS:
        return None
    return _build_alert(AlertKind.MISSING_PRICE, asset, AlertFigures(event_date=last_date))


def list_unusual_moves(
    asset: Asset, closes: CloseSeries, prices: PriceHistory, today: date
) -> list[Alert]:
    """Test each recent session against the returns of the _BASELINE_DAYS before it.

    Closes are unadjusted, and a user records a split late or never. A move that looks like a
    split is therefore POSSIBLE_SPLIT, or nothing if `prices` has a split near that date.
    """
    first_ordinal = (today - MAX_SESSION_AGE).toordinal()
    days = np.arange(first_ordinal - _BASELINE_DAYS - MAX_PRICE_AGE_DAYS, today.toordinal() + 1)
    split_ordinals = days[prices.build_adjustment_factors(days) != 1]
    ordinals, returns = _calculate_daily_returns(closes, days, split_ordinals)
    alerts = []
    for index in range(ordinals.searchsorted(first_ordinal), len(ordinals)):
        ordinal, change_rate = int(ordinals[index]), float(returns[index])
        baseline = returns[ordinals.searchsorted(ordinal - _BASELINE_DAYS) : index]
        if not _is_outlier(change_rate, baseline):
            continue
        figures = AlertFigures(
            event_date=date.fromordinal(ordinal), change_rate=round_rate(change_rate)
        )
        if not is_split_like(asset, change_rate):
            alerts.append(_build_alert(AlertKind.UNUSUAL_MOVE, asset, figures))
        elif not any(abs(split_ordinals - ordinal) <= CORPORATE_ACTION_TOLERANCE.days):
            alerts.append(_build_alert(AlertKind.POSSIBLE_SPLIT, asset, figures))
    return alerts


def _calculate_daily_returns(
    series: CloseSeries, days: IntArray, split_ordinals: IntArray
) -> tuple[IntArray, FloatArray]:
    """Return the sessions within `days` and their returns, except across a split or a long gap."""
    start_index, end_index = series.ordinals.searchsorted([days[0], days[-1] + 1])
    ordinals, closes = series.ordinals[start_index:end_index], series.closes[start_index:end_index]
    split_counts = split_ordinals.searchsorted(ordinals, side="right")
    is_daily = (
        (split_counts[1:] == split_counts[:-1])
        & (ordinals[1:] - ordinals[:-1] <= MAX_PRICE_AGE_DAYS)
        & (closes[:-1] > 0)
    )
    return ordinals[1:][is_daily], closes[1:][is_daily] / closes[:-1][is_daily] - 1


def _is_outlier(change_rate: float, baseline: FloatArray) -> bool:
    if len(baseline) < _MIN_BASELINE_RETURN_COUNT or abs(change_rate) < _MIN_UNUSUAL_RETURN:
        return False
    deviation = abs(change_rate - baseline.mean())
    return bool(deviation > _MAX_STANDARD_DEVIATIONS * baseline.std(ddof=1))


def _build_alert(kind: AlertKind, asset: Asset, figures: AlertFigures) -> Alert:
    return Alert(
        kind=kind,
        deduplication_key=f"{asset.quote_source_id}:{figures.event_date}",
        figures=figures,
        asset_id=asset.id,
    )
