"""Decimal precision and rounding of the tax calculation."""

from collections.abc import Callable, Sequence
from decimal import Decimal, localcontext
from functools import wraps
from typing import ParamSpec, TypeVar

from plusvalo.domain.values import CENT, HIGH_PRECISION, UNLIMITED_PRECISION, ZERO, round_quantity

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

# `rounded or ZERO_EUR` turns -0.00 into 0.00.
ZERO_EUR = Decimal("0.00")

# Divisions and 18-place quantities leave errors below this size: absolute for euro amounts,
# relative for quantities.
EPSILON = Decimal("1e-12")

_quantize_half_up = UNLIMITED_PRECISION.quantize


def use_high_precision(function: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Run `function` with enough digits to keep the cents of any valid amount."""

    @wraps(function)
    def call_function(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        with localcontext(HIGH_PRECISION):
            return function(*args, **kwargs)

    return call_function


def round_amount(amount: Decimal) -> Decimal:
    """Round half-up to cents. An exact 0.005 that a division left as 0.00499… still rounds up."""
    return _quantize_half_up(_quantize_half_up(amount, EPSILON), CENT) or ZERO_EUR


def allocate_cents(total: Decimal, exact_parts: Sequence[Decimal]) -> list[Decimal]:
    """Round `exact_parts` to cents so that they add up to `total`, their sum to within a cent.

    Running sums are rounded, so errors do not accumulate over many parts. The last non-zero part
    takes the remainder, so no part changes its sign.
    """
    if len(exact_parts) == 1:
        return [total]
    parts: list[Decimal] = []
    exact_sum = rounded_sum = ZERO
    remainder_index = -1
    for index, exact_part in enumerate(exact_parts):
        exact_sum += exact_part
        previous_sum, rounded_sum = rounded_sum, _quantize_half_up(exact_sum, CENT) or ZERO_EUR
        part = rounded_sum - previous_sum
        parts.append(part)
        if part:
            remainder_index = index
    parts[remainder_index] += total - rounded_sum
    return parts


def allocate_quantity(total: Decimal, weights: Sequence[Decimal]) -> list[Decimal]:
    """Divide `total` in proportion to `weights`; the last part takes the remainder.

    Running sums are rounded, so the first three of 10, 10, 10 and 30 units make exactly 10 after
    a 1-for-3 split.
    """
    total_weight = sum(weights, ZERO)
    parts: list[Decimal] = []
    running_weight = allocated = ZERO
    for weight in weights:
        running_weight += weight
        boundary = total
        if running_weight != total_weight:
            boundary = min(total, round_quantity(total * running_weight / total_weight))
        parts.append(boundary - allocated)
        allocated = boundary
    return parts
