"""Hypothetical sales compared with the same sales saved in seeded random histories."""

from datetime import timedelta
from decimal import Decimal
from random import Random

import pytest

from plusvalo.domain.planning.sale_queries import find_first_deductible_date, find_quantity_for_cash
from plusvalo.domain.planning.simulator import HypotheticalSale, SaleSimulator
from tests.support.tax_history import HistoryBuilder
from tests.support.tax_random_history import generate_decimal, generate_history


def build_sale(history, quantity, unit_price, **fields):
    transaction = history.build_transaction(
        "sell", history.today, quantity=quantity, unit_price=unit_price, **fields
    )
    return HypotheticalSale(transaction.portfolio_id, transaction.details)


def generate_sale(random, history):
    calculation = history.calculate_tax()
    quantity, portfolio_id, asset_id = random.choice(
        [
            (quantity, portfolio_id, asset_id)
            for asset_id in history.assets
            for portfolio_id, quantity in calculation.get_held_quantities(asset_id).items()
            if quantity >= 1
        ]
    )
    return build_sale(
        history,
        min(quantity, generate_decimal(random, 1, 60)),
        generate_decimal(random, 5, 90),
        portfolio_id=portfolio_id,
        asset_id=asset_id,
        currency=random.choice(["EUR", "USD"]),
        fees=1,
    )


def simulate_sale(simulator, sale):
    return simulator.assess_sales([simulator.execute_sale(sale)])


@pytest.mark.parametrize("seed", range(100))
def test_simulation_equals_the_report_after_saving_the_sale(seed):
    history = generate_history(seed)
    sale = generate_sale(Random(seed), history)
    tax_before = history.assess_year(2026).tax_eur

    effect = simulate_sale(SaleSimulator(history.calculate_tax()), sale)
    history.add_details(*sale)

    assert effect.after == history.assess_year(2026)
    assert effect.tax_change_eur == effect.after.tax_eur - tax_before


@pytest.mark.parametrize("seed", range(30))
def test_quantity_for_cash_reaches_the_amount_without_a_spare_unit(seed):
    history = generate_history(seed)
    sale = generate_sale(Random(seed), history)
    simulator = SaleSimulator(history.calculate_tax())
    cash = round(simulate_sale(simulator, sale).cash_after_tax_eur * Decimal("0.6"), 2)

    quantity = find_quantity_for_cash(simulator, sale, cash)

    surplus = simulate_sale(simulator, sale.replace_quantity(quantity)).cash_after_tax_eur - cash
    assert 0 <= surplus <= (Decimal("0.02") if quantity % 1 else sale.trade.unit_price)


@pytest.mark.parametrize(
    ("has_one_year_window", "expected"), [(False, "2027-03-01"), (True, "2028-01-01")]
)
def test_first_deductible_date_follows_the_latest_purchase(has_one_year_window, expected):
    history = HistoryBuilder(today="2026-12-31", has_one_year_window=has_one_year_window)
    history.add_purchase("2020-01-10", 10, 10)
    history.add_purchase(history.today - timedelta(days=20), 10, 8)
    history.add_purchase(history.today, 10, 8)
    simulator = SaleSimulator(history.calculate_tax())

    assert str(find_first_deductible_date(simulator, build_sale(history, 10, 8))) == expected
