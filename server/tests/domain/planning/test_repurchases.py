from dataclasses import replace
from datetime import date
from random import Random

import pytest

from plusvalo.domain.planning.repurchases import check_purchase, find_replacement_purchases
from tests.support.tax_history import HistoryBuilder
from tests.support.tax_random_history import YEARS, generate_decimal, generate_history


def build_purchase(history, day, quantity, **fields):
    return history.build_transaction("buy", day, quantity=quantity, unit_price=8, **fields)


@pytest.fixture
def history():
    history = HistoryBuilder()
    history.add_purchase("2020-01-10", 200, 10)
    history.add_sale("2026-05-10", 100, 8)
    return history


@pytest.mark.parametrize("seed", range(60))
def test_check_equals_the_change_after_saving_the_purchase(seed):
    history = generate_history(seed)
    before = history.calculate_tax()
    quantity = generate_decimal(Random(seed), 1, 30)
    asset_id = before.replay.sales[-1].asset_id
    purchase = build_purchase(history, history.today, quantity, asset_id=asset_id)

    effect = check_purchase(before, purchase)
    history.transactions.append(purchase)

    expected = {}
    for year in YEARS:
        old, new = before.assess_year(year), history.assess_year(year)
        if (gain_increase := new.totals.taxable_gain_eur - old.totals.taxable_gain_eur) > 0:
            expected[year] = (gain_increase, new.tax_eur - old.tax_eur)
    assert {
        item.year: (item.deferred_loss_eur + item.cancelled_release_eur, item.tax_change_eur)
        for item in effect.years
    } == expected


def test_first_safe_date_follows_all_overlapping_windows(history):
    history.add_sale("2026-06-10", 100, 8)

    effect = check_purchase(history.calculate_tax(), build_purchase(history, "2026-03-20", 1))

    assert [sale.block_until for sale in effect.sales] == [date(2026, 7, 10)]
    assert effect.first_safe_date == date(2026, 8, 11)


def test_backdated_purchase_before_a_loss_sale_defers_it(history):
    effect = check_purchase(history.calculate_tax(), build_purchase(history, "2026-04-20", 10))

    assert effect.deferred_loss_eur == 20


def test_edit_that_leaves_a_later_sale_without_units_still_gets_an_answer(history):
    stored = history.add_purchase("2026-06-01", 100, 8)
    history.add_sale("2026-11-10", 200, 12)
    edited = replace(build_purchase(history, "2026-06-01", 10), id=stored.id)

    assert check_purchase(history.calculate_tax(), edited).deferred_loss_eur == 20


def test_only_added_purchases_that_are_matched_are_found(history):
    calculation = history.calculate_tax()
    added = [
        build_purchase(history, "2026-06-01", 60, order_id="A"),
        build_purchase(history, "2026-06-01", 60, order_id="A"),
        build_purchase(history, "2026-06-02", 10),
        build_purchase(history, "2026-09-01", 10),
    ]

    found_ids = find_replacement_purchases(
        calculation.scope, history.assets, calculation.rates, added
    )

    assert found_ids == {added[0].id, added[1].id}
