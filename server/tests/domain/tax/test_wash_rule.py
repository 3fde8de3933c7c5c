from datetime import date
from decimal import Decimal

import pytest

from plusvalo.domain.tax.wash_rule import WindowRule, compute_window
from plusvalo.domain.tax.windows import list_wash_windows
from tests.support.tax_history import HistoryBuilder, parse_decimals


def build_loss_sale(asset_type="share", **fields):
    """Return a history in which 100 old units are sold on 10 May 2025 at a loss of 200."""
    history = HistoryBuilder(asset_type, **fields)
    history.add_purchase("2020-01-10", 100, 10)
    history.add_sale("2025-05-10", 100, 8)
    return history


def list_releases(history):
    return [sale.released_loss_eur for sale in history.list_sales()[1:]]


@pytest.mark.parametrize(
    ("sale_date", "start", "block_until"),
    [
        ("2026-12-31", "2026-10-31", "2027-02-28"),
        ("2023-12-31", "2023-10-31", "2024-02-29"),
        ("2025-04-30", "2025-02-28", "2025-06-30"),
    ],
)
def test_window_is_clamped_to_the_end_of_the_month(sale_date, start, block_until):
    window = compute_window(WindowRule.TWO_MONTHS, date.fromisoformat(sale_date))

    assert tuple(map(str, window)) == (start, block_until)


@pytest.mark.parametrize(
    ("asset_type", "has_one_year_window", "purchase_date", "expected"),
    [
        ("share", None, "2025-03-10", 200),
        ("share", None, "2025-03-09", 0),
        ("share", False, "2025-09-10", 0),
        ("share", True, "2024-05-10", 200),
        ("share", True, "2024-05-09", 0),
        ("share", True, "2026-05-10", 200),
        ("share", True, "2026-05-11", 0),
        ("crypto", None, "2025-05-09", 0),
        ("crypto", None, "2026-05-10", 200),
        ("crypto", None, "2026-05-11", 0),
    ],
)
def test_window_depends_on_the_asset(asset_type, has_one_year_window, purchase_date, expected):
    history = build_loss_sale(asset_type, has_one_year_window=has_one_year_window)
    history.add_purchase(purchase_date, 100, 8)

    assert history.compute_totals(2025).deferred_loss_eur == expected


def test_purchase_in_a_joint_portfolio_defers_at_the_ownership_fraction():
    history = build_loss_sale()
    history.add_purchase("2025-06-10", 100, 8, portfolio_id=history.add_portfolio("0.5"))

    assert history.compute_totals(2025).deferred_loss_eur == 100


def test_staking_reward_is_no_replacement():
    history = build_loss_sale("crypto")
    history.add_transaction("staking_reward", "2025-06-10", quantity=5, unit_price=8)

    assert history.compute_totals(2025).deferred_loss_eur == 0


def test_spin_off_shares_are_no_replacement():
    history = build_loss_sale()
    parent_id = history.add_asset()
    terms = {"target_asset_id": history.asset_id, "target_quantity": 20, "cost_fraction": "0.2"}
    history.add_purchase("2025-04-10", 100, 10, asset_id=parent_id)
    history.add_transaction("spin_off", "2025-05-01", asset_id=parent_id, **terms)

    assert history.compute_totals(2025).deferred_loss_eur == 0


@pytest.mark.parametrize(("asset_type", "expected"), [("share", 100), ("fund", 0), ("crypto", 0)])
def test_exchange_gain_offsets_the_tested_loss_of_funds_and_crypto(asset_type, expected):
    history = HistoryBuilder(asset_type)
    history.add_purchase("2020-01-10", 10, 100, currency="USD", eur_rate="1.25")
    history.add_sale("2025-05-10", 10, 90, currency="USD", eur_rate=1)
    history.add_purchase("2025-06-10", 10, 90, currency="USD", eur_rate=1)

    assert history.compute_totals(2025).deferred_loss_eur == expected


def test_last_release_takes_the_remainder_of_the_loss():
    history = HistoryBuilder()
    history.add_purchase("2020-01-10", 3, 100)
    history.add_sale("2025-05-10", 3, 0, gross_amount=200)
    history.add_purchase("2025-05-11", 3, 60)
    for day in ("2026-01-10", "2026-02-10", "2026-03-10"):
        history.add_sale(day, 1, 60)

    assert tuple(list_releases(history)) == parse_decimals("33.33", "33.34", "33.33")


def test_purchase_after_a_split_is_matched_in_the_units_of_the_sale():
    history = build_loss_sale()
    history.add_transaction("split", "2025-06-01", new_units=4, old_units=1)
    history.add_purchase("2025-06-10", 100, 2)
    history.add_sale("2026-01-10", 50, 2)

    assert history.compute_totals(2025).deferred_loss_eur == 50
    assert list_releases(history) == [25]


def test_rounded_split_quantity_leaves_no_unmatched_residue():
    history = build_loss_sale()
    history.add_transaction("split", "2025-06-01", new_units=1, old_units=3)
    history.add_purchase("2025-06-10", "33.333333333333333333", 24)

    assert history.list_sales()[0].wash.unmatched_quantity == 0


def test_pending_loss_is_spread_over_bonus_shares():
    history = build_loss_sale()
    history.add_purchase("2025-06-10", 100, 8)
    history.add_transaction("bonus_shares", "2025-09-01", quantity=25)
    history.add_sale("2026-01-10", 100, 9)

    assert list_releases(history) == [160]


def test_replacement_units_stay_used_after_a_split():
    history = build_loss_sale()
    history.add_purchase("2021-01-10", 100, 10)
    history.add_purchase("2025-05-01", 150, 8)
    history.add_transaction("split", "2025-05-15", new_units=2, old_units=1)
    history.add_sale("2025-05-20", 200, 4)

    # The first sale used 200 of the 300 new units.
    assert history.list_sales()[1].wash.deferred_quantity == 100


def test_pending_loss_follows_its_units_into_another_fund():
    history = build_loss_sale("fund")
    target_id = history.add_asset("fund")
    history.add_purchase("2025-06-10", 100, 8)
    history.add_transaction(
        "fund_transfer", "2025-09-01", quantity=40, target_asset_id=target_id, target_quantity=8
    )
    history.add_sale("2026-01-10", 2, 50, asset_id=target_id)
    history.add_sale("2026-02-10", 60, 9)

    assert list_releases(history) == [20, 120]


def test_pending_loss_stays_when_only_other_units_are_transferred():
    history = build_loss_sale("fund")
    target_id = history.add_asset("fund")
    history.add_purchase("2021-01-10", 50, 5)
    history.add_purchase("2025-06-10", 100, 8)
    history.add_transaction(
        "fund_transfer", "2025-09-01", quantity=50, target_asset_id=target_id, target_quantity=10
    )
    history.add_sale("2026-01-10", 10, 50, asset_id=target_id)
    history.add_sale("2026-02-10", 100, 9)

    assert list_releases(history) == [0, 200]


def test_recent_purchase_is_still_a_replacement_after_an_exchange():
    history = HistoryBuilder()
    target_id = history.add_asset()
    history.add_purchase("2020-01-10", 100, 10)
    history.add_purchase("2025-04-20", 50, 8)
    history.add_transaction(
        "asset_exchange", "2025-05-01", quantity=150, target_asset_id=target_id, target_quantity=15
    )
    history.add_sale("2025-05-10", 10, 80, asset_id=target_id)

    assert history.compute_totals(2025).deferred_loss_eur == 100


def test_purchase_is_not_the_single_one_once_units_were_transferred_in():
    history = HistoryBuilder("fund")
    target_id = history.add_asset("fund")
    history.add_purchase("2020-01-10", 100, 10)
    history.add_transaction(
        "fund_transfer", "2025-04-10", quantity=100, target_asset_id=target_id, target_quantity=10
    )
    history.add_purchase("2025-04-20", 5, 80, asset_id=target_id)
    history.add_sale("2025-05-10", 10, 80, asset_id=target_id)

    assert history.compute_totals(2025).deferred_loss_eur == 100


@pytest.mark.parametrize(
    ("today", "repurchased_quantity", "expected"),
    [
        ("2025-07-10", 0, ("open", 0, 200)),
        ("2025-07-11", 0, ("cleared", None, 0)),
        ("2025-07-01", 25, ("breached", 9, 150)),
        ("2025-07-01", 100, ("breached", 9, 0)),
        ("2025-07-11", 25, ("breached", None, 0)),
    ],
)
def test_window_status(today, repurchased_quantity, expected):
    history = build_loss_sale(today=today)
    if repurchased_quantity:
        history.add_purchase("2025-06-20", repurchased_quantity, 8)

    (window,) = list_wash_windows(history.list_sales(), history.today)

    assert (window.status, window.days_left, window.loss_at_stake_eur) == expected


def test_loss_below_half_a_cent_opens_no_window():
    history = HistoryBuilder()
    history.add_purchase("2020-01-10", 1, Decimal("10.003"))
    history.add_sale("2025-05-10", 1, 10)

    assert history.list_sales()[0].wash is None
