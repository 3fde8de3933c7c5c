"""Array types of the daily series, and conversions of their floats to Decimal.

A day is a proleptic Gregorian ordinal (`date.toordinal`). A missing value is NaN.
"""

import math
from collections.abc import Mapping
from datetime import date
from decimal import Decimal

import numpy as np
from numpy.typing import ArrayLike, NDArray

from plusvalo.domain.values import ZERO, round_to_cents

FloatArray = NDArray[np.float64]
IntArray = NDArray[np.int64]

_RATE_DECIMAL_PLACES = 6
_PRICE_SIGNIFICANT_DIGITS = 10


def build_ordinals(start_date: date, end_date: date) -> IntArray:
    """Return every day from `start_date` to `end_date`, both included."""
    return np.arange(start_date.toordinal(), end_date.toordinal() + 1, dtype=np.int64)


def fill_forward(
    known_ordinals: ArrayLike, values: ArrayLike, ordinals: IntArray, initial_value: float
) -> FloatArray:
    """Return for each of `ordinals` the latest of `values` on or before it, else `initial_value`.

    `known_ordinals` must be sorted.
    """
    padded_values = np.concatenate(([initial_value], np.asarray(values, dtype=np.float64)))
    return padded_values[np.searchsorted(known_ordinals, ordinals, side="right")]


def fill_balances(balance_by_date: Mapping[date, Decimal], ordinals: IntArray) -> FloatArray:
    """Return the balance on each of `ordinals`. `balance_by_date` must be in date order."""
    known_ordinals = [day.toordinal() for day in balance_by_date]
    return fill_forward(known_ordinals, list(map(float, balance_by_date.values())), ordinals, 0.0)


def convert_to_decimal(value: float) -> Decimal:
    """Return the shortest Decimal that round-trips to `value`; infinity becomes the maximum."""
    return Decimal(repr(float(value if math.isfinite(value) else np.nan_to_num(value))))


def convert_to_cents(amount: float) -> Decimal:
    return round_to_cents(convert_to_decimal(amount))


def round_rate(rate: float | Decimal) -> Decimal:
    return convert_to_decimal(round(float(rate), _RATE_DECIMAL_PLACES)) + ZERO


def round_price(price: float | Decimal) -> Decimal:
    """Round to significant digits, since a coin can cost a millionth of a cent."""
    return convert_to_decimal(float(f"{price:.{_PRICE_SIGNIFICANT_DIGITS}g}"))


def calculate_ratio(numerator: Decimal | None, denominator: Decimal | None) -> Decimal | None:
    """Return the rounded quotient, or None if an operand is None or `denominator` is not > 0."""
    if numerator is None or denominator is None or denominator <= 0:
        return None
    return round_rate(numerator / denominator)


def select_chart_indexes(values: FloatArray, max_count: int) -> list[int]:
    """Return at most `max_count` sorted indexes: both ends, and each bucket's extremes."""
    if len(values) <= max_count:
        return list(range(len(values)))
    indexes = {0, len(values) - 1}
    for bucket in np.array_split(np.arange(1, len(values) - 1), (max_count - 2) // 2):
        indexes.add(int(bucket[values[bucket].argmin()]))
        # The last maximum, so that a constant bucket contributes both of its ends.
        indexes.add(int(bucket[::-1][values[bucket][::-1].argmax()]))
    return sorted(indexes)
