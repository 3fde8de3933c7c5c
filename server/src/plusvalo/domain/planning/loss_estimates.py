"""Estimates the deductible loss of every quantity at once, to choose which ones to simulate.

The estimates are floats and are never reported: the engine computes the chosen sales.
"""

from collections.abc import Iterable
from decimal import Decimal
from itertools import accumulate

import numpy as np
from numpy.typing import NDArray

from plusvalo.domain.tax.position import Position
from plusvalo.domain.tax.results import Window

FloatArray = NDArray[np.float64]

_MAX_GRID_POINT_COUNT = 2_000
_HALF_CENT = 0.005


def list_promising_quantities(
    position: Position, price_eur: Decimal, window: Window, step: Decimal
) -> list[Decimal]:
    """Return the best quantity that ends a lot or a pending loss, then any better one on a grid.

    Without recent purchases the loss is linear between those ends, so its maximum is one of them.
    The grid holds multiples of `step`.
    """
    total_quantity = position.queue.quantity
    lot_ends = accumulate(lot.quantity for lot in position.queue.lots)
    pending_ends = accumulate(loss.quantity for loss in position.pending.losses)
    ends = sorted(end for end in {*lot_ends, *pending_ends} if 0 < end <= total_quantity)
    if not ends:
        return []
    step_counts = np.unique(
        np.linspace(0, float(total_quantity // step), _MAX_GRID_POINT_COUNT).round()
    )
    quantities = np.concatenate([_to_array(ends), step_counts * float(step)])
    losses = _estimate_losses(position, price_eur, window, quantities)
    end_losses, grid_losses = losses[: len(ends)], losses[len(ends) :]
    best_end = ends[_find_first_maximum(end_losses)]
    if grid_losses.max() <= end_losses.max() + _HALF_CENT:
        return [best_end]
    return [best_end, int(step_counts[_find_first_maximum(grid_losses)]) * step]


def _estimate_losses(
    position: Position, price_eur: Decimal, window: Window, quantities: FloatArray
) -> FloatArray:
    lots, pending = position.queue.lots, position.pending.losses
    lot_quantities = _to_array(lot.quantity for lot in lots)
    lot_losses = _to_array(lot.cost_eur - lot.quantity * price_eur for lot in lots)
    replacements = _estimate_replacements(position, window, lot_quantities, quantities)

    losing_quantities, losing_amounts = lot_quantities * (lot_losses > 0), lot_losses.clip(min=0)
    losing_units = _sum_first_units(quantities, lot_quantities, losing_quantities)
    deferred = _sum_first_units(losing_units, losing_quantities, losing_amounts)
    deferred -= _sum_first_units(losing_units - replacements, losing_quantities, losing_amounts)

    is_whole_position = quantities == float(position.queue.quantity)
    released = _sum_first_units(
        np.where(is_whole_position, np.inf, quantities - replacements),
        _to_array(loss.quantity for loss in pending),
        _to_array(loss.loss_eur for loss in pending),
    )
    return _sum_first_units(quantities, lot_quantities, lot_losses) - deferred + released


def _estimate_replacements(
    position: Position, window: Window, lot_quantities: FloatArray, quantities: FloatArray
) -> FloatArray:
    """Return the replacement units still held after each sale. They are the last of their lots."""
    available = _to_array(position.queue.list_available_quantities(window))
    part_quantities = np.column_stack([lot_quantities - available, available]).ravel()
    part_amounts = np.column_stack([np.zeros_like(available), available]).ravel()
    return float(available.sum()) - _sum_first_units(quantities, part_quantities, part_amounts)


def _sum_first_units(
    unit_counts: FloatArray, part_quantities: FloatArray, part_amounts: FloatArray
) -> FloatArray:
    """Return, for each of `unit_counts`, the amount of that many first units of the parts."""
    ends = np.cumulative_sum(part_quantities, include_initial=True)
    return np.interp(unit_counts, ends, np.cumulative_sum(part_amounts, include_initial=True))


def _find_first_maximum(losses: FloatArray) -> int:
    return int(np.argmax(losses >= losses.max() - _HALF_CENT))


def _to_array(values: Iterable[Decimal]) -> FloatArray:
    return np.fromiter(values, np.float64)
