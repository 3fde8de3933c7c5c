"""Deferred losses of one asset that wait for a definitive sale (art. 33.5, last paragraph)."""

from bisect import insort
from collections import deque
from collections.abc import Iterable
from dataclasses import dataclass, replace
from decimal import Decimal
from operator import attrgetter

from plusvalo.domain.tax.arithmetic import EPSILON, round_amount
from plusvalo.domain.tax.orders import Order
from plusvalo.domain.values import ZERO

_get_sale_index = attrgetter("sale.index")


@dataclass(slots=True)
class LotLoss:
    """The loss of `sold_quantity` units of one lot in `sale`.

    `quantity` is the same number of units after later splits and conversions. Copies of a queue
    share their losses, so a loss is replaced and never changed.
    """

    sale: Order
    sold_quantity: Decimal
    quantity: Decimal
    loss_eur: Decimal

    def split_units(self, quantity: Decimal) -> tuple["LotLoss", "LotLoss"]:
        """Return the loss of `quantity` units and the remainder, which add up exactly."""
        sold_quantity = self.sold_quantity * quantity / self.quantity
        loss_eur = round_amount(self.loss_eur * quantity / self.quantity)
        remainder = LotLoss(
            self.sale,
            self.sold_quantity - sold_quantity,
            self.quantity - quantity,
            self.loss_eur - loss_eur,
        )
        return LotLoss(self.sale, sold_quantity, quantity, loss_eur), remainder

    def rescale_units(self, ratio: Decimal) -> "LotLoss":
        return replace(self, quantity=self.quantity * ratio)


def remove_first_units(losses: deque[LotLoss], quantity: Decimal) -> list[LotLoss]:
    """Remove and return the first `quantity` units of `losses`, or all if there are fewer."""
    removed_losses: list[LotLoss] = []
    tolerance = quantity * EPSILON
    remaining = quantity
    while losses and losses[0].quantity <= remaining + tolerance:
        remaining -= losses[0].quantity
        removed_losses.append(losses.popleft())
    if losses and remaining > tolerance:
        part, losses[0] = losses[0].split_units(remaining)
        removed_losses.append(part)
    return removed_losses


class PendingLossQueue:
    """Losses in the order of their sales and, within a sale, of its lots."""

    def __init__(self, losses: Iterable[LotLoss] = ()) -> None:
        self.losses = deque(losses)
        self.quantity = sum((loss.quantity for loss in self.losses), ZERO)

    def append_losses(self, losses: Iterable[LotLoss], total_quantity: Decimal) -> None:
        """Add the losses of the newest sale."""
        self.losses += losses
        self.quantity += total_quantity

    def insert_losses(self, losses: Iterable[LotLoss]) -> None:
        """Add losses that come from another asset and keep their age."""
        for loss in losses:
            insort(self.losses, loss, key=_get_sale_index)
            self.quantity += loss.quantity

    def remove_oldest(self, quantity: Decimal) -> list[LotLoss]:
        removed_losses = remove_first_units(self.losses, quantity)
        self.quantity = self.quantity - quantity if self.losses else ZERO
        return removed_losses

    def rescale_units(self, ratio: Decimal) -> None:
        self.losses = deque(loss.rescale_units(ratio) for loss in self.losses)
        self.quantity *= ratio
