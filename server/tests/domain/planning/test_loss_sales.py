from datetime import timedelta
from decimal import Decimal
from random import Random

import pytest

from plusvalo.domain.performance.prices import Price, PriceOrigin
from plusvalo.domain.planning.loss_sales import (
    PricedHolding,
    find_best_loss_sale,
)
from plusvalo.domain.planning.simulator import SaleSimulator
from tests.support.tax_history import HistoryBuilder
from tests.support.tax_random_history import generate_history


def find_loss_sale(history, asset_id, unit_price, currency="EUR"):
    """Today's rate of `currency` must be 1."""
    calculation = history.calculate_tax()
    price = Price(Decimal(unit_price), currency, history.today, PriceOrigin.MANUAL)
    holding = PricedHolding(asset_id, calculation.get_held_quantities(asset_id), price, Decimal(1))
    return find_best_loss_sale(SaleSimulator(calculation), holding)


def list_quantities(loss_sale):
    return [order.trade.quantity for order in loss_sale.orders]


def generate_recent_trades(random):
    """Return whole units traded in USD during the last 200 days, in two portfolios (one joint)."""
    history = HistoryBuilder()
    history.add_rates("USD", {history.today.isoformat(): 1})
    held_quantities = {history.portfolio_id: 0, history.add_portfolio(ownership="0.5"): 0}
    for offset in sorted(random.sample(range(200), 8), reverse=True):
        portfolio_id, quantity = random.choice(list(held_quantities)), random.randint(1, 6)
        is_sale = quantity <= held_quantities[portfolio_id] and random.random() < 0.35
        held_quantities[portfolio_id] += -quantity if is_sale else quantity
        history.add_transaction(
            "sell" if is_sale else "buy",
            history.today - timedelta(days=offset),
            portfolio_id=portfolio_id,
            quantity=quantity,
            unit_price=random.randint(5, 15),
            currency="USD",
            eur_rate=random.choice(["0.625", "1", "1.25"]),
        )
    return history


def iterate_all_deductible_losses(history, unit_price):
    """Save a sale of each whole quantity in turn, emptying the older portfolio first."""
    before = history.calculate_tax()
    gain_before = before.assess_year(2026).totals.taxable_gain_eur
    for portfolio_id, held_quantity in before.get_held_quantities(history.asset_id).items():
        saved_count = len(history.transactions)
        for quantity in range(1, int(held_quantity) + 1):
            del history.transactions[saved_count:]
            history.add_sale(
                history.today, quantity, unit_price, portfolio_id=portfolio_id, currency="USD"
            )
            yield gain_before - history.compute_totals(2026).taxable_gain_eur


def test_no_other_quantity_has_a_larger_deductible_loss():
    for seed in range(150):
        history = generate_recent_trades(Random(seed))

        sale = find_loss_sale(history, history.asset_id, 9, "USD")

        expected = max([0, *iterate_all_deductible_losses(history, 9)])
        assert (sale.deductible_loss_eur if sale else 0) == expected, f"{seed=}"


def test_whole_shares_are_sold_although_bonus_shares_made_the_lots_fractional():
    history = HistoryBuilder()
    history.add_purchase("2020-01-10", 100, 20)
    history.add_purchase("2021-01-10", 200, 2)
    history.add_transaction("bonus_shares", "2022-01-10", quantity=10)

    # The losing lot has 103.33 units.
    assert list_quantities(find_loss_sale(history, history.asset_id, 10)) == [103]


def test_exchange_loss_of_a_share_is_deductible_despite_a_recent_purchase():
    history = HistoryBuilder()
    history.add_rates("USD", {"2020-01-10": "0.8", "2026-12-01": 1, "2026-12-15": 1})
    history.add_purchase("2020-01-10", 4, 96, currency="USD")
    history.add_purchase("2020-01-10", 6, 96, currency="USD")
    history.add_purchase("2026-12-01", 10, 70, currency="USD")

    sale = find_loss_sale(history, history.asset_id, 100, "USD")

    # A gain of 40 and an exchange difference of −240.
    assert (list_quantities(sale), sale.deductible_loss_eur) == ([10], 200)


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
