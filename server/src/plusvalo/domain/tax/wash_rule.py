"""The two-month rule (art. 33.5, letters e, f and g): a repurchase defers a loss."""

from collections import deque
from datetime import date
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache

from dateutil.relativedelta import relativedelta

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.tax.arithmetic import ZERO_EUR
from plusvalo.domain.tax.lot_queue import LotQueue
from plusvalo.domain.tax.orders import Order
from plusvalo.domain.tax.pending_losses import LotLoss, PendingLossQueue, remove_first_units
from plusvalo.domain.tax.results import Release, WashResult, Window
from plusvalo.domain.values import ZERO


class WindowRule(StrEnum):
    TWO_MONTHS = "two_months"  # Letter f: listed securities.
    ONE_YEAR = "one_year"  # Letter g: unlisted securities.
    ONE_YEAR_AFTER = "one_year_after"  # Letter e: other property, applied to crypto.


def get_window_rule(asset: Asset) -> WindowRule:
    if asset.type == AssetType.CRYPTO:
        return WindowRule.ONE_YEAR_AFTER
    return WindowRule.ONE_YEAR if asset.has_one_year_window else WindowRule.TWO_MONTHS


@lru_cache(maxsize=16_384)
def compute_window(rule: WindowRule, sale_date: date) -> Window:
    """The window runs from date to date, clamped to the last day of the month."""
    length = relativedelta(months=2 if rule == WindowRule.TWO_MONTHS else 12)
    start = None if rule == WindowRule.ONE_YEAR_AFTER else sale_date - length
    return Window(start, sale_date + length)


def apply_wash_rule(
    sale: Order, losses: list[LotLoss], rule: WindowRule, lots: LotQueue, pending: PendingLossQueue
) -> WashResult | None:
    """Test `sale`, whose units have just left `lots` and whose losing lots are `losses`."""
    if not losses and not pending.losses:
        return None
    window = compute_window(rule, sale.trade_date)
    loss_quantity, loss_eur = _sum_losses(losses)
    # With losses pending, a repurchase also makes the gaining units no definitive sale.
    tested_quantity = sale.quantity if pending.losses else loss_quantity

    replacements, unmatched_quantity = lots.match_replacements(tested_quantity, window)

    # Each unmatched unit is a definitive sale and releases the loss of one pending unit.
    releases: tuple[Release, ...] = ()
    if unmatched_quantity and pending.losses:
        is_definitive_exit = not replacements and not lots.quantity
        released_quantity = pending.quantity if is_definitive_exit else unmatched_quantity
        releases = _group_by_sale(pending.remove_oldest(released_quantity))

    # As many losing units as were matched are deferred, starting from the newest.
    matched_quantity = tested_quantity - unmatched_quantity
    deferred, deferred_quantity, deferred_loss_eur = losses, loss_quantity, loss_eur
    if matched_quantity < loss_quantity:
        deferred = remove_first_units(deque(reversed(losses)), matched_quantity)[::-1]
        deferred_quantity, deferred_loss_eur = _sum_losses(deferred)
    if deferred:
        pending.append_losses(deferred, deferred_quantity)

    return WashResult(
        window,
        loss_quantity,
        loss_eur,
        unmatched_quantity,
        replacements,
        deferred_quantity,
        deferred_loss_eur,
        releases,
    )


def _sum_losses(losses: list[LotLoss]) -> tuple[Decimal, Decimal]:
    """Return the total quantity and the total loss."""
    quantity, loss_eur = ZERO, ZERO_EUR
    for loss in losses:
        quantity += loss.quantity
        loss_eur += loss.loss_eur
    return quantity, loss_eur


def _group_by_sale(losses: list[LotLoss]) -> tuple[Release, ...]:
    releases: list[Release] = []
    for loss in losses:
        origin, quantity, loss_eur = loss.sale.fills[0], loss.sold_quantity, loss.loss_eur
        if releases and releases[-1].origin is origin:
            previous = releases.pop()
            quantity += previous.quantity
            loss_eur += previous.loss_eur
        releases.append(Release(origin, quantity, loss_eur))
    return tuple(releases)
