"""The arrays of the daily series.

A day is a proleptic Gregorian ordinal (`date.toordinal`). A missing value is NaN.
"""

from collections.abc import Mapping
from datetime import date
from decimal import Decimal

import numpy as np
from numpy.typing import ArrayLike, NDArray

FloatArray = NDArray[np.float64]
IntArray = NDArray[np.int64]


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
