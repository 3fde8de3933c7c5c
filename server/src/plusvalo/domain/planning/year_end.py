"""Losses that a sale would realise today, and carried losses that expire with the year."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.performance.prices import Price
from plusvalo.domain.planning.loss_estimates import list_promising_quantities
from plusvalo.domain.planning.sale_queries import get_quantity_step
from plusvalo.domain.planning.search import find_first_integer
from plusvalo.domain.planning.simulator import HypotheticalSale, SaleSimulator
from plusvalo.domain.tax.arithmetic import ZERO_EUR, use_high_precision
from plusvalo.domain.tax.assessment import Assessment
from plusvalo.domain.tax.offsets import CarriedLoss, LossGroup, compute_savings_base
from plusvalo.domain.tax.results import Sale
from plusvalo.domain.tax.totals import sum_lines
from plusvalo.domain.tax.wash_rule import compute_window, get_window_rule
from plusvalo.domain.transactions import Trade
from plusvalo.domain.values import CENT, ZERO, round_quantity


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
    window = compute_window(get_window_rule(position.asset), simulator.calculation.today)
    step = get_quantity_step(position.asset, sum(holding.quantities.values(), ZERO))
    price_eur = holding.price.value / holding.eur_rate
    best_sale = None
    best_loss_eur = ZERO_EUR
    for quantity in list_promising_quantities(position, price_eur, window, step):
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
