"""The open lots of one asset, oldest first (art. 37.2), and their use as replacement units."""

from bisect import insort
from collections import deque
from collections.abc import Iterator
from copy import copy
from datetime import date
from decimal import Decimal
from operator import attrgetter

from plusvalo.domain.tax.arithmetic import EPSILON
from plusvalo.domain.tax.lots import Lot, rescale_lots
from plusvalo.domain.tax.orders import Order
from plusvalo.domain.tax.results import Replacement, Window
from plusvalo.domain.values import ONE, ZERO

_get_order_index = attrgetter("order.index")


class LotQueue:
    """Every lot enters and leaves each internal queue once, so a replay takes linear time.

    `matched_quantity` counts the matched units of open lots and of scheduled purchases.
    A unit scale is the number of units that one unit of the start of the history has become.
    """

    def __init__(self) -> None:
        self.lots: deque[Lot] = deque()
        self.quantity = ZERO
        self.matched_quantity = ZERO
        self._unit_scale = self._scheduled_unit_scale = ONE
        # Open lots that may still have unmatched units, in the order of `lots`.
        self._candidates: deque[Lot] = deque()
        # Purchases that the replay has not reached, each with the unit scale of its date.
        self._scheduled: deque[tuple[Lot, Decimal]] = deque()
        # The order whose lot was closed last, that date, and the last such date of another order.
        self._last_closed_order: Order | None = None
        self._last_closing_date = self._previous_closing_date = date.min
        self._partly_removed_lot: Lot | None = None

    def copy(self) -> "LotQueue":
        """Return an independent copy of a queue that has no scheduled purchase left."""
        queue = copy(self)
        queue.lots = deque(lot.copy() for lot in self.lots)
        queue._candidates = deque(lot for lot in queue.lots if lot.is_purchase)
        queue._scheduled = deque()
        return queue

    def schedule_purchase(self, lot: Lot) -> None:
        """Register a purchase before the replay, so that earlier sales can match its units."""
        self._scheduled.append((lot, self._scheduled_unit_scale))

    def schedule_rescaling(self, ratio: Decimal) -> None:
        """Register a `rescale_units` that precedes the purchases scheduled next."""
        self._scheduled_unit_scale *= ratio

    def append_lot(self, lot: Lot) -> None:
        """Add a lot that is newer than all others."""
        self.lots.append(lot)
        self.quantity += lot.quantity
        if lot.is_purchase:
            self._candidates.append(lot)
        if self._scheduled and self._scheduled[0][0] is lot:
            self._scheduled.popleft()

    def insert_lots(self, lots: list[Lot]) -> None:
        """Add lots that come from another asset and keep their acquisition dates."""
        for lot in lots:
            insort(self.lots, lot, key=_get_order_index)
            self.quantity += lot.quantity
            self.matched_quantity += lot.matched_quantity
            if lot.is_purchase:
                insort(self._candidates, lot, key=_get_order_index)

    def remove_oldest(self, quantity: Decimal, day: date) -> list[Lot]:
        """Remove and return the oldest `quantity` units, or all units if there are fewer."""
        lots, candidates = self.lots, self._candidates
        removed_lots: list[Lot] = []
        remaining = quantity
        self._partly_removed_lot = None
        while lots and remaining:
            lot = lots[0]
            if lot.quantity > remaining:
                self._partly_removed_lot = lot
                lot, remaining = lot.remove_units(remaining), ZERO
            else:
                remaining -= lots.popleft().quantity
                if lot.order is not self._last_closed_order:
                    self._previous_closing_date = self._last_closing_date
                self._last_closed_order, self._last_closing_date = lot.order, day
                if candidates and candidates[0] is lot:
                    candidates.popleft()
            removed_lots.append(lot)
            if lot.matched_quantity:
                self.matched_quantity -= lot.matched_quantity
        self.quantity = self.quantity - quantity if lots else ZERO
        return removed_lots

    def rescale_units(self, total_quantity: Decimal, ratio: Decimal) -> None:
        """Turn each unit into `ratio` units; the open lots then add up to `total_quantity`."""
        rescale_lots(list(self.lots), total_quantity)
        self.quantity = total_quantity if self.lots else ZERO
        self.matched_quantity *= ratio
        self._unit_scale *= ratio

    def list_available_quantities(self, window: Window) -> list[Decimal]:
        """Return, for each open lot, the units that a sale with `window` could match."""
        if window.start is None or self._is_single_purchase(window.start):
            return [ZERO] * len(self.lots)
        return [
            lot.quantity - lot.matched_quantity
            if lot.is_purchase and lot.order.trade_date >= window.start
            else ZERO
            for lot in self.lots
        ]

    def match_replacements(
        self, quantity: Decimal, window: Window
    ) -> tuple[tuple[Replacement, ...], Decimal]:
        """Match `quantity` units of the latest removal; also return how many are left unmatched."""
        replacements: list[Replacement] = []
        tolerance = quantity * EPSILON
        remaining = quantity
        for lot, units_per_sold_unit in self._iterate_replacement_lots(window):
            available = lot.quantity - lot.matched_quantity
            if units_per_sold_unit != ONE:
                available /= units_per_sold_unit
            if available <= tolerance:
                continue
            shortfall = remaining - available
            if shortfall < ZERO:
                lot.matched_quantity += remaining * units_per_sold_unit
            else:
                lot.matched_quantity = lot.quantity
            if shortfall <= tolerance:
                replacements.append(Replacement(lot.order.fills, remaining))
                remaining = ZERO
                break
            replacements.append(Replacement(lot.order.fills, available))
            remaining = shortfall
        self.matched_quantity += quantity - remaining
        return tuple(replacements), remaining

    def _iterate_replacement_lots(self, window: Window) -> Iterator[tuple[Lot, Decimal]]:
        """Yield earlier purchases, later purchases, then the remainder of the partly sold lot.

        Each lot comes with the number of its units that equal one sold unit. The caller asks for
        the next lot only once the previous one is exhausted, which then leaves its queue.
        """
        remainder_lot = None
        if window.start is not None and not self._is_single_purchase(window.start):
            candidates = self._candidates
            while candidates and candidates[0].order.trade_date < window.start:
                candidates.popleft()
            if candidates and candidates[0] is self._partly_removed_lot:
                remainder_lot = candidates[0]
            index = 0 if remainder_lot is None else 1
            while len(candidates) > index:
                yield candidates[index], ONE
                del candidates[index]
        scheduled = self._scheduled
        while scheduled and scheduled[0][0].order.trade_date <= window.block_until:
            lot, unit_scale = scheduled[0]
            yield lot, ONE if unit_scale == self._unit_scale else unit_scale / self._unit_scale
            scheduled.popleft()
        if remainder_lot is not None:
            yield remainder_lot, ONE

    def _is_single_purchase(self, window_start: date) -> bool:
        """Return whether all units held since `window_start` come from one purchase."""
        if not self.lots or self.lots[0].order is not self.lots[-1].order:
            return False
        if self._last_closed_order is self.lots[0].order:
            return self._previous_closing_date < window_start
        return self._last_closing_date < window_start
