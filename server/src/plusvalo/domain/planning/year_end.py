"""Losses that a sale would realise today, and carried losses that expire with the year."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import accumulate
from uuid import UUID

import numpy as np

from plusvalo.domain.performance.prices import Price
from plusvalo.domain.planning.search import find_first_integer
from plusvalo.domain.planning.simulator import HypotheticalSale, SaleSimulator
from plusvalo.domain.tax.arithmetic import use_high_precision
from plusvalo.domain.tax.assessment import Assessment
from plusvalo.domain.tax.offsets import CarriedLoss, LossGroup, compute_savings_base
from plusvalo.domain.tax.position import Position
from plusvalo.domain.tax.results import ZERO_EUR, Sale
from plusvalo.domain.tax.totals import sum_lines
from plusvalo.domain.transactions import Trade
from plusvalo.domain.values import CENT, ZERO, round_quantity

# Each simulation visits every open lot, so their number per asset is bounded.
_MAX_SIMULATION_COUNT = 12


@dataclass(frozen=True, slots=True)
class PricedHolding:
    """`quantities` are the units that each portfolio holds, before its ownership fraction."""

    asset_id: UUID
    quantities: Mapping[UUID, Decimal]
    price: Price
    eur_rate: Decimal


@dataclass(frozen=True, slots=True)
class LossSale:
    """`orders`, one per portfolio, give `sales`, which lower the gains by `deductible_loss_eur`."""

    holding: PricedHolding
    orders: Sequence[HypotheticalSale]
    sales: Sequence[Sale]
    deductible_loss_eur: Decimal


@dataclass(frozen=True, slots=True)
class ExpiringLoss:
    """The loss would absorb `amount_eur` of gains, once further gains reach `required_gain_eur`.

    The two differ when the year has a net loss, or when the limit between the groups applies.
    """

    origin_year: int
    group: LossGroup
    amount_eur: Decimal
    required_gain_eur: Decimal


@use_high_precision
def find_best_loss_sale(simulator: SaleSimulator, holding: PricedHolding) -> LossSale | None:
    """Return the sale of `holding` with the largest deductible loss, or None if none has a loss."""
    position = simulator.calculation.replay.positions[holding.asset_id]
    best_sale = None
    best_loss_eur = ZERO_EUR
    for quantity, max_loss_eur in _rank_quantities(
        position, holding.price.value / holding.eur_rate
    ):
        if max_loss_eur <= float(best_loss_eur):
            break
        orders = _divide_among_portfolios(simulator, holding, quantity)
        sales = simulator.execute_sales(holding.asset_id, orders)
        loss_eur = -sum_lines(sales).taxable_gain_eur
        if loss_eur > best_loss_eur and all(sale.amounts for sale in sales):
            best_sale, best_loss_eur = LossSale(holding, orders, sales, loss_eur), loss_eur
    return best_sale


@use_high_precision
def list_expiring_losses(assessment: Assessment) -> list[ExpiringLoss]:
    return [
        ExpiringLoss(
            loss.origin_year, loss.group, loss.amount_eur, _find_required_gain(assessment, loss)
        )
        for loss in assessment.savings_base.expired_losses
    ]


def _rank_quantities(position: Position, price_eur: Decimal) -> list[tuple[Decimal, float]]:
    """Return the most promising quantities, each with its loss if no purchase deferred any of it.

    That loss is linear between the ends of lots and of pending losses, so its maximum lies on one
    of them. It only ranks the candidates, for which floats suffice. The whole position is always
    a candidate, because no earlier purchase can defer its loss.
    """
    lots, pending = position.queue.lots, position.pending.losses
    lot_ends = list(accumulate((lot.quantity for lot in lots), initial=ZERO))
    pending_ends = list(accumulate((loss.quantity for loss in pending), initial=ZERO))
    lot_losses = accumulate((lot.cost_eur - lot.quantity * price_eur for lot in lots), initial=ZERO)
    releases = accumulate((loss.loss_eur for loss in pending), initial=ZERO)

    quantities = sorted(end for end in {*lot_ends, *pending_ends} if 0 < end <= lot_ends[-1])
    if not quantities:
        return []
    points = np.array(quantities, float)
    released = np.interp(points, np.array(pending_ends, float), np.array(list(releases), float))
    released[-1] = sum(loss.loss_eur for loss in pending)
    realised = np.interp(points, np.array(lot_ends, float), np.array(list(lot_losses), float))

    *partial_sales, whole_sale = zip(
        quantities, (realised + released).round(2).tolist(), strict=True
    )
    partial_sales.sort(key=lambda candidate: -candidate[1])
    candidates = [*partial_sales[: _MAX_SIMULATION_COUNT - 1], whole_sale]
    return sorted(candidates, key=lambda candidate: -candidate[1])


def _divide_among_portfolios(
    simulator: SaleSimulator, holding: PricedHolding, owned_quantity: Decimal
) -> list[HypotheticalSale]:
    """Return the orders that sell `owned_quantity` of the user's share, oldest portfolio first."""
    orders: list[HypotheticalSale] = []
    remaining = owned_quantity
    for portfolio_id, held_quantity in holding.quantities.items():
        ownership = simulator.calculation.scope.portfolios[portfolio_id].ownership_fraction
        quantity = min(held_quantity, round_quantity(remaining / ownership))
        if quantity > 0:
            remaining -= quantity * ownership
            trade = Trade(
                type="sell",
                asset_id=holding.asset_id,
                trade_date=simulator.calculation.today,
                quantity=quantity,
                unit_price=holding.price.value,
                currency=holding.price.currency,
            )
            orders.append(HypotheticalSale(portfolio_id, trade))
    return orders


def _find_required_gain(assessment: Assessment, loss: CarriedLoss) -> Decimal:
    """Return the least further gain with which none of `loss` expires."""
    totals, earlier_losses = assessment.totals, assessment.earlier_losses

    def is_loss_used(cent_count: int) -> bool:
        balances = {
            LossGroup.GAINS: totals.taxable_gain_eur + cent_count * CENT,
            LossGroup.INCOME: totals.net_income_eur,
        }
        base = compute_savings_base(assessment.year, balances, earlier_losses, {})
        return all(expired.group != loss.group for expired in base.expired_losses)

    all_losses_eur = abs(totals.taxable_gain_eur) + abs(totals.net_income_eur)
    all_losses_eur += sum(earlier_loss.amount_eur for earlier_loss in earlier_losses)
    sufficient_gain_eur = all_losses_eur / assessment.savings_base.cross_offset_rate
    return find_first_integer(0, int(sufficient_gain_eur / CENT), is_loss_used) * CENT
