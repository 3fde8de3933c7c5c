"""Converts the floats of the daily series to Decimal, and rounds rates and prices."""

import math
from decimal import Decimal

import numpy as np

from plusvalo.domain.values import ZERO, round_to_cents

_RATE_DECIMAL_PLACES = 6
_PRICE_SIGNIFICANT_DIGITS = 10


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
