"""Units that were acquired together, with their cost."""

from dataclasses import dataclass
from decimal import Decimal

from plusvalo.domain.tax.arithmetic import allocate_quantity
from plusvalo.domain.tax.issues import Issue
from plusvalo.domain.tax.orders import Order
from plusvalo.domain.values import ONE, ZERO


@dataclass(slots=True, eq=False)
class Lot:
    """Units acquired by `order`. `cost` is in the order's currency; neither cost is rounded.

    `cost_eur` has no meaning while `issues` holds a missing rate. `matched_quantity` units have
    already served as replacement units. Only a lot with `is_purchase` can serve as such.
    """

    order: Order
    is_purchase: bool
    quantity: Decimal
    cost: Decimal
    cost_eur: Decimal
    matched_quantity: Decimal
    issues: tuple[Issue, ...]

    def copy(self) -> "Lot":
        return Lot(
            self.order,
            self.is_purchase,
            self.quantity,
            self.cost,
            self.cost_eur,
            self.matched_quantity,
            self.issues,
        )

    def remove_units(self, quantity: Decimal) -> "Lot":
        """Remove and return `quantity` units, fewer than the lot has. Matched units go first."""
        cost = self.cost * quantity / self.quantity
        cost_eur = cost if self.cost_eur == self.cost else self.cost_eur * quantity / self.quantity
        matched_quantity = self.matched_quantity
        if matched_quantity:
            matched_quantity = min(matched_quantity, quantity)
            self.matched_quantity -= matched_quantity
        self.quantity -= quantity
        self.cost -= cost
        self.cost_eur -= cost_eur
        return Lot(
            self.order, self.is_purchase, quantity, cost, cost_eur, matched_quantity, self.issues
        )


def create_lot(order: Order, *, is_purchase: bool) -> Lot:
    """Cost includes the fees and taxes of the purchase (art. 35.1)."""
    cost = cost_eur = order.gross_amount + order.fees if order.fees else order.gross_amount
    if (eur_rate := order.rate.eur_rate) != ONE:
        cost_eur = ZERO if eur_rate is None else cost / eur_rate
    return Lot(order, is_purchase, order.quantity, cost, cost_eur, ZERO, order.issues)


def rescale_lots(lots: list[Lot], total_quantity: Decimal) -> None:
    """Change the quantities of `lots` in proportion, so that they add up to `total_quantity`."""
    quantities = allocate_quantity(total_quantity, [lot.quantity for lot in lots])
    for lot, quantity in zip(lots, quantities, strict=True):
        if lot.matched_quantity:
            lot.matched_quantity = min(quantity, lot.matched_quantity * quantity / lot.quantity)
        lot.quantity = quantity
