from datetime import timedelta
from decimal import Decimal
from random import Random

import pytest

from plusvalo.domain.performance.prices import Price, PriceOrigin
from plusvalo.domain.planning.simulator import SaleSimulator
from plusvalo.domain.planning.year_end import (
    PricedHolding,
    find_best_loss_sale,
    list_expiring_losses,
)
from tests.support.tax_history import HistoryBuilder
from tests.support.tax_random_history import generate_history


def find_loss_sale(history, asset_id, unit_price):
    holdings = history.compute_holdings()
    quantities = {key: holdings.get_quantity(key, asset_id) for key in history.portfolios}
    price = Price(Decimal(unit_price), "EUR", history.today, PriceOrigin.MANUAL)
    holding = PricedHolding(asset_id, quantities, price, Decimal(1))
    return find_best_loss_sale(SaleSimulator(history.calculate_tax()), holding)


def generate_recent_trades(random):
    """Return a history of whole units in the last 200 days, and the quantity that it holds."""
    history, held_quantity = HistoryBuilder(), 0
    for offset in sorted(random.sample(range(200), 8), reverse=True):
        day, quantity = history.today - timedelta(days=offset), random.randint(1, 6)
        is_sale = quantity <= held_quantity and random.random() < 0.35
        (history.add_sale if is_sale else history.add_purchase)(
            day, quantity, random.randint(5, 15)
        )
        held_quantity += -quantity if is_sale else quantity
    return history, held_quantity


def compute_deductible_loss(history, quantity, unit_price):
    history.add_sale(history.today, quantity, unit_price)
    loss = -history.list_sales()[-1].taxable_gain_eur
    history.transactions.pop()
    return loss


def test_no_other_quantity_has_a_larger_deductible_loss():
    for seed in range(150):
        history, held_quantity = generate_recent_trades(Random(seed))
        losses = [compute_deductible_loss(history, index + 1, 9) for index in range(held_quantity)]

        sale = find_loss_sale(history, history.asset_id, 9)

        assert (sale.deductible_loss_eur if sale else 0) == max([0, *losses]), f"{seed=}"


@pytest.mark.parametrize("seed", range(20))
def test_combined_sales_equal_the_report_after_saving_them(seed):
    history = generate_history(seed)
    loss_sales = list(filter(None, (find_loss_sale(history, key, 25) for key in history.assets)))
    sales = [sale for loss_sale in loss_sales for sale in loss_sale.sales]

    effect = SaleSimulator(history.calculate_tax()).assess_sales(sales)
    for loss_sale in loss_sales:
        for order in loss_sale.orders:
            history.add_details(*order)

    assert sales
    assert effect.after == history.assess_year(2026)


@pytest.mark.parametrize(
    ("group", "gain", "expected"), [("gains", -100, 600), ("income", 0, Decimal("1999.98"))]
)
def test_required_gain_counts_this_years_loss_and_the_limit_between_groups(group, gain, expected):
    history = HistoryBuilder()
    history.add_filed_loss(2022, group, 500)
    history.add_gain(2026, gain)

    (loss,) = list_expiring_losses(history.assess_year(2026))

    assert (loss.amount_eur, loss.required_gain_eur) == (500, expected)
