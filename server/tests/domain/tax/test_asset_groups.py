"""Replaying assets separately, and reusing their results, changes no figure."""

from dataclasses import replace
from decimal import Decimal
from uuid import uuid4

import pytest

from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.tax.calculation import calculate_tax
from plusvalo.domain.tax.engine import replay_scope
from plusvalo.domain.tax.gains import list_sold_lots
from plusvalo.domain.tax.totals import sum_lines_by_year
from plusvalo.domain.transactions import replace_asset_ids
from tests.support.tax_history import HistoryBuilder
from tests.support.tax_random_history import generate_history


def generate_interleaved_history(seed):
    """Return two random histories in unrelated assets, and a payment that names no asset."""
    history, other = generate_history(seed, 40), generate_history(seed + 1000, 40)
    new_ids = {asset_id: uuid4() for asset_id in other.assets}
    for asset_id, new_id in new_ids.items():
        history.assets[new_id] = replace(other.assets[asset_id], id=new_id)
    for item in other.transactions:
        history.add_details(item.portfolio_id, replace_asset_ids(item.details, new_ids))
    history.add_transaction("interest", "2025-07-01", asset_id=None, amount=40)
    return history


def list_comparable_sales(replay):
    return [
        (sale.transaction, sale.amounts, sale.wash, list_sold_lots(sale)) for sale in replay.sales
    ]


def recalculate_tax(history, previous, fx_rates=None):
    return calculate_tax(
        history.build_scope(),
        history.assets,
        fx_rates or previous.rates.fx_rates,
        history.filed_losses,
        history.today,
        list(previous.group_results),
    )


@pytest.fixture
def history():
    """Ten units are sold with a loss of 200 euros."""
    history = HistoryBuilder()
    history.add_purchase("2024-01-10", 10, 100)
    history.add_sale("2025-06-10", 10, 80)
    return history


@pytest.mark.parametrize("seed", range(20))
def test_merged_groups_equal_one_replay_of_the_scope(seed):
    calculation = generate_interleaved_history(seed).calculate_tax()

    expected = replay_scope(calculation.scope, calculation.assets, calculation.rates)

    assert list_comparable_sales(calculation.replay) == list_comparable_sales(expected)
    assert calculation.replay.payments == expected.payments
    assert calculation.totals_by_year == sum_lines_by_year(expected.sales, expected.payments)


def test_new_purchase_replays_its_asset(history):
    previous = history.calculate_tax()

    history.add_purchase("2025-07-01", 10, 80)

    assert recalculate_tax(history, previous).assess_year(2025).totals.deferred_loss_eur == 200


def test_changed_window_length_replays_the_asset(history):
    history.add_purchase("2025-12-01", 10, 80)
    previous = history.calculate_tax()

    asset = history.assets[history.asset_id]
    history.assets[asset.id] = replace(asset, has_one_year_window=True)

    assert recalculate_tax(history, previous).assess_year(2025).totals.deferred_loss_eur == 200


def test_changed_ownership_replays_the_asset(history):
    previous = history.calculate_tax()

    portfolio = history.portfolios[history.portfolio_id]
    history.portfolios[portfolio.id] = replace(portfolio, ownership_fraction=Decimal("0.5"))

    assert recalculate_tax(history, previous).assess_year(2025).totals.gain_eur == -100


def test_new_rate_replays_the_asset(history):
    history.add_transaction("dividend", "2025-03-03", amount=110, currency="USD")
    previous = history.calculate_tax()

    history.add_rates("USD", {"2025-03-03": "1.10"})
    calculation = recalculate_tax(history, previous, FxRateTable(history.fixings))

    assert calculation.assess_year(2025).totals.dividends_eur == 100


def test_earlier_purchase_reaches_a_sale_through_two_transfers():
    history = HistoryBuilder("fund")
    second_id, third_id = history.add_asset("fund"), history.add_asset("fund")
    units = {"quantity": 10, "target_quantity": 10}
    history.add_purchase("2024-01-10", 10, 100)
    history.add_transaction("fund_transfer", "2024-03-01", target_asset_id=second_id, **units)
    history.add_transaction(
        "fund_transfer", "2024-06-01", asset_id=second_id, target_asset_id=third_id, **units
    )
    history.add_sale("2025-06-10", 10, 150, asset_id=third_id)
    previous = history.calculate_tax()

    history.add_purchase("2023-01-10", 10, 60)

    assert recalculate_tax(history, previous).assess_year(2025).totals.gain_eur == 900
