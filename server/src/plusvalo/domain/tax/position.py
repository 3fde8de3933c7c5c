"""One asset's state during a replay: its open lots and its pending deferred losses."""

from dataclasses import replace
from datetime import date
from decimal import Decimal

from plusvalo.domain.assets import Asset
from plusvalo.domain.tax.arithmetic import EPSILON, round_amount
from plusvalo.domain.tax.corporate_actions import Rescaling
from plusvalo.domain.tax.currencies import AppliedRate, convert_denomination
from plusvalo.domain.tax.gains import SaleGains, includes_fx_diff_in_gain
from plusvalo.domain.tax.issues import Issue, IssueKind, has_unknown_amount
from plusvalo.domain.tax.lot_queue import LotQueue
from plusvalo.domain.tax.lots import Lot, rescale_lots
from plusvalo.domain.tax.orders import Order
from plusvalo.domain.tax.pending_losses import PendingLossQueue
from plusvalo.domain.tax.results import OpenLot, Sale, SaleKind
from plusvalo.domain.tax.wash_rule import apply_wash_rule, get_window_rule
from plusvalo.domain.values import ZERO, round_quantity

_QUANTITY_TOLERANCE_FACTOR = 1 + EPSILON


class Position:
    def __init__(self, asset: Asset) -> None:
        self.asset = asset
        self.queue = LotQueue()
        self.pending = PendingLossQueue()
        self._window_rule = get_window_rule(asset)
        self._includes_fx_diff = includes_fx_diff_in_gain(asset)

    def copy(self) -> "Position":
        """Return an independent copy of a position whose replay has finished."""
        position = Position(self.asset)
        position.queue = self.queue.copy()
        position.pending = PendingLossQueue(self.pending.losses)
        return position

    def has_unknown_cost(self) -> bool:
        return any(has_unknown_amount(lot.issues) for lot in self.queue.lots if lot.issues)

    def list_open_lots(self) -> list[OpenLot]:
        return [
            OpenLot(
                purchase=lot.order.fills[0],
                rate=lot.order.rate,
                quantity=lot.quantity,
                cost=lot.cost,
                cost_eur=None if has_unknown_amount(lot.issues) else round_amount(lot.cost_eur),
            )
            for lot in self.queue.lots
            if lot.quantity
        ]

    def sell_units(self, order: Order) -> Sale:
        """Sell the oldest units (art. 37.2) and apply the two-month rule."""
        issues = list(order.issues)
        if order.quantity > self.queue.quantity * _QUANTITY_TOLERANCE_FACTOR:
            issues.append(Issue(IssueKind.MISSING_PURCHASE, order.fills[0]))
        lots = self.queue.remove_oldest(order.quantity, order.trade_date)
        for lot in lots:
            if lot.issues:
                issues += lot.issues

        eur_rate = order.rate.eur_rate
        amounts, losses = None, []
        if eur_rate is not None and not (issues and has_unknown_amount(issues)):
            gains = SaleGains(order, eur_rate, lots)
            amounts, losses = gains.amounts, gains.list_losses(self._includes_fx_diff)
        wash = apply_wash_rule(order, losses, self._window_rule, self.queue, self.pending)
        return Sale(SaleKind.UNITS, order, lots, amounts, wash, tuple(issues))

    def rescale_units(self, rescaling: Rescaling) -> None:
        """Apply a split or a bonus issue: lots keep their cost and date (art. 37.1.a and 37.2)."""
        total_quantity = rescaling.quantity_after
        # The lots exceed the holdings while a portfolio has yet to report its part of a spin-off.
        if difference := self.queue.quantity - rescaling.quantity_before:
            total_quantity = max(
                ZERO, total_quantity + round_quantity(difference * rescaling.ratio)
            )
        self.queue.rescale_units(total_quantity, rescaling.ratio)
        self.pending.rescale_units(rescaling.ratio)

    def convert_units(
        self, quantity: Decimal, target: "Position", target_quantity: Decimal, day: date
    ) -> None:
        """Move the oldest units to `target` with their cost and date (arts. 94.1.a and 37.3).

        Pending losses follow the replacement units that block them, so they stay as far as such
        units remain in this asset or are about to be bought.
        """
        lots = self.queue.remove_oldest(quantity, day)
        loss_quantity = max(ZERO, self.pending.quantity - self.queue.matched_quantity)
        if self.queue.quantity:
            loss_quantity = min(loss_quantity, sum((lot.matched_quantity for lot in lots), ZERO))
        losses = self.pending.remove_oldest(loss_quantity)

        rescale_lots(lots, target_quantity)
        target.queue.insert_lots(lots)
        ratio = target_quantity / quantity
        target.pending.insert_losses(loss.rescale_units(ratio) for loss in losses)

    def spin_off_cost(
        self, cost_fraction: Decimal, target: "Position", target_quantity: Decimal
    ) -> None:
        """Move `cost_fraction` of each lot's cost, with its date, to new lots of `target`."""
        new_lots: list[Lot] = []
        for lot in self.queue.lots:
            new_lot = replace(
                lot,
                is_purchase=False,
                cost=lot.cost * cost_fraction,
                cost_eur=lot.cost_eur * cost_fraction,
                matched_quantity=ZERO,
            )
            lot.cost -= new_lot.cost
            lot.cost_eur -= new_lot.cost_eur
            new_lots.append(new_lot)
        rescale_lots(new_lots, target_quantity)
        target.queue.insert_lots(new_lots)

    def reduce_cost(
        self, amount: Decimal, rate: AppliedRate, issues: tuple[Issue, ...]
    ) -> tuple[Decimal | None, tuple[Issue, ...]]:
        """Subtract an equal share of `amount` from each unit's cost, down to zero (art. 33.3.a).

        `issues` are those of `rate`. Return the euros that exceeded the cost, or None if they are
        unknown, and the issues that this result depends on.
        """
        lots = self.queue.lots
        all_issues = issues + tuple(dict.fromkeys(issue for lot in lots for issue in lot.issues))
        for lot in lots:
            lot.issues += issues
        if rate.eur_rate is None:
            return None, all_issues
        excess_eur = amount / rate.eur_rate
        if self.queue.quantity:
            for lot in lots:
                share = amount * lot.quantity / self.queue.quantity
                excess_eur -= _reduce_lot_cost(lot, share, rate.currency, rate.eur_rate)
        return None if has_unknown_amount(all_issues) else round_amount(excess_eur), all_issues


def _reduce_lot_cost(lot: Lot, amount: Decimal, currency: str, eur_rate: Decimal) -> Decimal:
    """Reduce the cost of `lot` by up to `amount`, and return the reduction in euros."""
    reduction_eur = min(lot.cost_eur, amount / eur_rate)
    reduction = convert_denomination(amount, currency, lot.order.rate.currency)
    if reduction is None:
        reduction = lot.cost * reduction_eur / lot.cost_eur if lot.cost_eur else ZERO
    lot.cost = max(ZERO, lot.cost - reduction)
    lot.cost_eur -= reduction_eur
    return reduction_eur
