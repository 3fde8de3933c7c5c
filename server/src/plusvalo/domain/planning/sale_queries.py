"""Questions about a hypothetical sale that take several simulations to answer."""

import math
from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.planning.search import find_first_integer
from plusvalo.domain.planning.simulator import HypotheticalSale, SaleSimulator
from plusvalo.domain.tax.arithmetic import use_high_precision
from plusvalo.domain.values import ONE

# Every earlier purchase has left even a one-year window after this many days.
_MAX_WAIT_DAY_COUNT = 368
# Interpolation usually ends within three steps; a binary search finishes the irregular cases.
_MAX_INTERPOLATION_COUNT = 8


@use_high_precision
def find_quantity_for_cash(
    simulator: SaleSimulator, whole_holding: HypotheticalSale, cash_after_tax_eur: Decimal
) -> Decimal:
    """Return the quantity that leaves `cash_after_tax_eur`, or that of `whole_holding` if less."""
    trade = whole_holding.trade
    step = get_quantity_step(simulator.calculation.assets[trade.asset_id], trade.quantity)

    def get_quantity(step_count: int) -> Decimal:
        return min(step_count * step, trade.quantity)

    def compute_surplus(step_count: int) -> Decimal:
        sale = simulator.execute_sale(whole_holding.replace_quantity(get_quantity(step_count)))
        return simulator.assess_sales([sale]).cash_after_tax_eur - cash_after_tax_eur

    lower, lower_surplus = 0, -cash_after_tax_eur
    upper = math.ceil(trade.quantity / step)
    upper_surplus = compute_surplus(upper)
    for _ in range(_MAX_INTERPOLATION_COUNT):
        if upper_surplus <= 0 or upper - lower == 1:
            return get_quantity(upper)
        offset = math.ceil((upper - lower) * lower_surplus / (lower_surplus - upper_surplus))
        estimate = min(lower + offset, upper - 1)
        surplus = compute_surplus(estimate)
        if surplus < 0:
            lower, lower_surplus = estimate, surplus
        else:
            upper, upper_surplus = estimate, surplus
    return get_quantity(
        find_first_integer(lower + 1, upper, lambda step_count: compute_surplus(step_count) >= 0)
    )


def find_first_deductible_date(simulator: SaleSimulator, sale: HypotheticalSale) -> date:
    """Return the first day on which no purchase made so far would defer the loss of `sale`.

    The price and the exchange rate stay those of `sale`.
    """
    portfolio_id, trade = sale
    rates = simulator.calculation.rates
    eur_rate = rates.resolve_rate(trade.currency, trade.trade_date, trade.eur_rate).eur_rate

    def is_deductible(day_count: int) -> bool:
        later_trade = replace(
            trade, trade_date=trade.trade_date + timedelta(days=day_count), eur_rate=eur_rate
        )
        later_sale = HypotheticalSale(portfolio_id, later_trade)
        return not simulator.execute_sale(later_sale).deferred_loss_eur

    day_count = find_first_integer(0, _MAX_WAIT_DAY_COUNT, is_deductible)
    return trade.trade_date + timedelta(days=day_count)


def get_quantity_step(asset: Asset, held_quantity: Decimal) -> Decimal:
    """Shares and ETFs sell in whole units, unless the holding itself is fractional."""
    if asset.type == AssetType.CRYPTO:
        return Decimal("1e-8")
    is_whole = asset.type != AssetType.FUND and held_quantity == held_quantity.to_integral_value()
    return ONE if is_whole else Decimal("1e-4")
