"""Estimates the deductible loss of every quantity at once, to choose the one to simulate.

The estimates are floats and are never reported: the engine computes the chosen sale.
"""

import math
from collections.abc import Iterable
from decimal import Decimal
from itertools import accumulate, chain

import numpy as np
from numpy.typing import NDArray

from plusvalo.domain.tax.arithmetic import EPSILON
from plusvalo.domain.tax.gains import SaleGains, includes_fx_diff_in_gain
from plusvalo.domain.tax.orders import Order
from plusvalo.domain.tax.position import Position
from plusvalo.domain.tax.results import Window
from plusvalo.domain.tax.wash_rule import compute_window, get_window_rule

FloatArray = NDArray[np.float64]

_GRID_INTERVAL_COUNT = 2_000
_FLOAT_TOLERANCE_EUR = 1e-6


def estimate_best_step_count(
    position: Position, largest_sale: Order, eur_rate: Decimal, step: Decimal
) -> int:
    """Return the fewest multiples of `step` with the largest loss, or zero if none has a loss.

    A count whose quantity exceeds that of `largest_sale` stands for that whole sale.
    """
    step_counts = _list_step_counts(position, largest_sale.quantity, step)
    quantities = np.array(step_counts, np.float64) * float(step)
    quantities[-1] = float(largest_sale.quantity)
    losses = _estimate_losses(position, largest_sale, eur_rate, quantities)
    return step_counts[np.argmax(losses >= losses.max() - _FLOAT_TOLERANCE_EUR)]


def _list_step_counts(position: Position, max_quantity: Decimal, step: Decimal) -> list[int]:
    """Return an even grid, and the counts on both sides of the end of each lot and pending loss.

    Without recent purchases the loss is linear between those ends, so its maximum is at one.
    """
    max_count = math.ceil(max_quantity / step)
    counts = {*range(0, max_count, 1 + max_count // _GRID_INTERVAL_COUNT), max_count}
    lot_ends = accumulate(lot.quantity for lot in position.queue.lots)
    pending_ends = accumulate(loss.quantity for loss in position.pending.losses)
    end_counts = [end / step for end in chain(lot_ends, pending_ends) if end < max_quantity]
    return sorted(counts.union(map(math.floor, end_counts), map(math.ceil, end_counts)))


def _estimate_losses(
    position: Position, sale: Order, eur_rate: Decimal, quantities: FloatArray
) -> FloatArray:
    """Return the deductible loss of selling each of `quantities` at the price of `sale`."""
    asset, lots, pending = position.asset, position.queue.lots, position.pending.losses
    gains = SaleGains(sale, eur_rate, lots)
    lot_quantities = _build_array(lot.quantity for lot in lots)
    lot_losses = -_build_array(gains.compute_lot_gains(includes_fx_diff=True))
    tested_losses = -_build_array(gains.compute_lot_gains(includes_fx_diff_in_gain(asset)))
    window = compute_window(get_window_rule(asset), sale.trade_date)
    replacements = _estimate_replacements(position, window, lot_quantities, quantities)

    is_losing = tested_losses > float(EPSILON)
    losing_quantities, losing_amounts = lot_quantities * is_losing, tested_losses * is_losing
    losing_units = _sum_first_units(quantities, lot_quantities, losing_quantities)
    deferred = _sum_first_units(losing_units, losing_quantities, losing_amounts)
    deferred -= _sum_first_units(losing_units - replacements, losing_quantities, losing_amounts)

    is_whole_position = quantities == float(position.queue.quantity)
    released = _sum_first_units(
        np.where(is_whole_position, np.inf, quantities - replacements),
        _build_array(loss.quantity for loss in pending),
        _build_array(loss.loss_eur for loss in pending),
    )
    return _sum_first_units(quantities, lot_quantities, lot_losses) - deferred + released


def _estimate_replacements(
    position: Position, window: Window, lot_quantities: FloatArray, quantities: FloatArray
) -> FloatArray:
    """Return the replacement units still held after each sale. They are the last of their lots."""
    available = _build_array(position.queue.list_available_quantities(window))
    part_quantities = np.column_stack([lot_quantities - available, available]).ravel()
    part_amounts = np.column_stack([np.zeros_like(available), available]).ravel()
    return float(available.sum()) - _sum_first_units(quantities, part_quantities, part_amounts)


def _sum_first_units(
    unit_counts: FloatArray, part_quantities: FloatArray, part_amounts: FloatArray
) -> FloatArray:
    """Return, for each of `unit_counts`, the amount of that many first units of the parts."""
    ends = np.cumulative_sum(part_quantities, include_initial=True)
    return np.interp(unit_counts, ends, np.cumulative_sum(part_amounts, include_initial=True))


def _build_array(values: Iterable[Decimal]) -> FloatArray:
    return np.fromiter(values, np.float64)
