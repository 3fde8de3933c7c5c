"""Seeded price series. A close depends on the seed, the anchors and its date, never on today."""

import zlib
from collections.abc import Iterable, Mapping
from datetime import date
from decimal import Decimal

import numpy as np

from plusvalo.domain.assets import AssetType
from plusvalo.domain.performance.arrays import FloatArray, build_ordinals
from plusvalo.domain.transactions import Split

_EPOCH = date(1945, 1, 1)
_DAYS_PER_YEAR = 365
_ANNUAL_DRIFT = 0.06
_MARKET_VOLATILITY = 0.09
_OWN_VOLATILITY = {
    AssetType.SHARE: 0.13,
    AssetType.ETF: 0.04,
    AssetType.FUND: 0.03,
    AssetType.CRYPTO: 0.3,
    None: 0.05,
}
_SATURDAY = 5


def generate_closes(
    seed: str,
    asset_type: AssetType | None,
    anchor_prices: Mapping[date, float],
    splits: Iterable[Split],
    start_date: date,
    end_date: date,
) -> dict[date, Decimal]:
    """Return unadjusted closes that equal `anchor_prices` on their dates."""
    ordinals = build_ordinals(_EPOCH, max(end_date, *anchor_prices))
    log_prices = np.arange(len(ordinals)) * _ANNUAL_DRIFT / _DAYS_PER_YEAR
    log_prices += _generate_walk("market", _MARKET_VOLATILITY, len(ordinals))
    log_prices += _generate_walk(seed, _OWN_VOLATILITY[asset_type], len(ordinals))
    for split in splits:
        is_after_split = ordinals >= split.trade_date.toordinal()
        log_prices[is_after_split] += np.log(split.old_units / split.new_units)

    anchor_dates = sorted(anchor_prices)
    anchor_indexes = [(day - _EPOCH).days for day in anchor_dates]
    offsets = np.log([anchor_prices[day] for day in anchor_dates]) - log_prices[anchor_indexes]
    prices = np.exp(log_prices + np.interp(np.arange(len(ordinals)), anchor_indexes, offsets))

    days = map(date.fromordinal, range(start_date.toordinal(), end_date.toordinal() + 1))
    return {
        day: Decimal(f"{prices[(day - _EPOCH).days]:.5g}")
        for day in days
        if asset_type == AssetType.CRYPTO or day.weekday() < _SATURDAY
    }


def _generate_walk(seed: str, annual_volatility: float, day_count: int) -> FloatArray:
    # Unlike `default_rng`, RandomState yields the same stream in every NumPy version.
    generator = np.random.RandomState(zlib.crc32(seed.encode()))
    return np.cumsum(generator.normal(0, annual_volatility / _DAYS_PER_YEAR**0.5, day_count))
