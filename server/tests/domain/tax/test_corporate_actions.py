import pytest

from plusvalo.domain.tax.gains import list_sold_lots
from tests.support.tax_history import HistoryBuilder


@pytest.fixture
def history():
    return HistoryBuilder()


def test_reverse_split_keeps_the_cost(history):
    history.add_purchase("2024-01-10", 5, 10)
    history.add_purchase("2024-02-10", 15, 20)
    history.add_transaction("split", "2025-01-10", new_units=1, old_units=10)
    history.add_sale("2025-03-10", 2, 200)

    assert history.compute_totals(2025).gain_eur == 50


def test_split_lots_add_up_to_the_exact_total(history):
    for day in ("2024-01-10", "2024-02-10", "2024-03-10"):
        history.add_purchase(day, 10, 10)
    history.add_purchase("2024-04-10", 30, 10)
    history.add_transaction("split", "2025-01-10", new_units=1, old_units=3)
    history.add_sale("2025-03-10", 10, 40)

    assert len(list_sold_lots(history.list_sales()[0])) == 3
    assert history.list_open_lots() == [("2024-04-10", 10, 300)]


@pytest.mark.parametrize(
    ("new_units", "held_quantity"), [(1, "3.333333333333333333"), (2, "6.666666666666666667")]
)
def test_split_across_portfolios_leaves_no_residual_lot(history, new_units, held_quantity):
    history.add_transaction("split", "2025-01-10", new_units=new_units, old_units=3)
    for portfolio_id in [history.add_portfolio(ownership) for ownership in ("1", "1", "0.5")]:
        history.add_purchase("2024-01-10", 10, 10, portfolio_id=portfolio_id)
        history.add_sale("2025-03-10", held_quantity, 60, portfolio_id=portfolio_id)

    assert history.list_open_lots() == []
    assert history.compute_totals(2025).cost_eur == 250


def test_split_that_two_brokers_report_applies_once(history):
    history.add_purchase("2024-01-10", 10, 10)
    for portfolio_id, day in [(None, "2025-01-10"), (history.add_portfolio(), "2025-01-13")]:
        history.add_transaction("split", day, new_units=4, old_units=1, portfolio_id=portfolio_id)

    assert history.list_open_lots() == [("2024-01-10", 40, 100)]


def test_cost_survives_a_split_that_rounds_a_lot_to_zero(history):
    history.add_purchase("2024-01-10", "0.000000000000000001", 0, fees=7)
    history.add_transaction("split", "2024-02-10", new_units=1, old_units=1000)
    history.add_transaction("split", "2024-03-10", new_units=2, old_units=1)
    history.add_purchase("2024-04-10", 1, 10)
    history.add_sale("2025-03-10", 1, 20)

    assert history.compute_totals(2025).gain_eur == 3


def test_fund_transfer_defers_the_gain_until_the_redemption():
    history = HistoryBuilder("fund")
    target = {"target_asset_id": history.add_asset("fund"), "target_quantity": 30}
    history.add_purchase("2023-01-10", 100, 10)
    history.add_transaction(
        "fund_transfer", "2024-05-10", quantity=100, market_value_eur=1500, **target
    )
    history.add_sale("2025-03-10", 30, 0, gross_amount=1600, asset_id=target["target_asset_id"])

    assert [history.compute_totals(year).gain_eur for year in (2024, 2025)] == [0, 600]


def test_transferred_lots_are_sorted_into_the_target_by_their_dates():
    history = HistoryBuilder("fund")
    target_id = history.add_asset("fund")
    history.add_purchase("2021-01-10", 10, 10)
    history.add_purchase("2022-01-10", 7, 50, asset_id=target_id)
    history.add_purchase("2023-01-10", 10, 20)
    history.add_transaction(
        "fund_transfer", "2024-05-10", quantity=15, target_asset_id=target_id, target_quantity=6
    )

    assert history.list_open_lots() == [("2023-01-10", 5, 100)]
    assert history.list_open_lots(target_id) == [
        ("2021-01-10", 4, 100),
        ("2022-01-10", 7, 350),
        ("2023-01-10", 2, 100),
    ]


def test_asset_exchange_keeps_the_cost(history):
    target_id = history.add_asset()
    history.add_purchase("2023-01-10", 50, 4)
    history.add_transaction(
        "asset_exchange", "2024-05-10", quantity=50, target_asset_id=target_id, target_quantity=5
    )
    history.add_sale("2025-03-10", 5, 18, asset_id=target_id)

    assert history.compute_totals(2025).gain_eur == -110


def test_exchange_between_merged_assets_converts_each_unit_once(history):
    second_id = history.add_portfolio()
    history.add_purchase("2023-01-10", 50, 4)
    history.add_purchase("2023-02-10", 100, 5, portfolio_id=second_id)
    for portfolio_id, quantity in [(history.portfolio_id, 50), (second_id, 100)]:
        history.add_transaction(
            "asset_exchange",
            "2024-05-10",
            portfolio_id=portfolio_id,
            quantity=quantity,
            target_asset_id=history.asset_id,
            target_quantity=quantity // 10,
        )

    assert history.list_open_lots() == [("2023-01-10", 5, 200), ("2023-02-10", 10, 500)]


@pytest.mark.parametrize("second_report_date", ["2024-05-10", "2024-05-28"])
def test_spin_off_that_two_portfolios_report_moves_the_cost_once(history, second_report_date):
    second_id, target_id = history.add_portfolio(), history.add_asset()
    terms = {"target_asset_id": target_id, "cost_fraction": "0.2"}
    history.add_purchase("2023-01-10", 100, 10)
    history.add_purchase("2023-02-10", 50, 30, portfolio_id=second_id)
    history.add_transaction("spin_off", "2024-05-10", target_quantity=20, **terms)
    history.add_transaction(
        "spin_off", second_report_date, target_quantity=10, portfolio_id=second_id, **terms
    )

    assert history.list_open_lots() == [("2023-01-10", 100, 800), ("2023-02-10", 50, 1200)]
    assert history.list_open_lots(target_id) == [("2023-01-10", 20, 200), ("2023-02-10", 10, 300)]


def test_later_spin_off_of_the_same_company_moves_cost_again(history):
    terms = {"target_asset_id": history.add_asset(), "target_quantity": 5, "cost_fraction": "0.5"}
    history.add_purchase("2022-01-10", 100, 10)
    history.add_transaction("spin_off", "2023-05-10", **terms)
    history.add_transaction("spin_off", "2024-05-10", **terms)

    assert history.list_open_lots() == [("2022-01-10", 100, 250)]


def test_spin_off_between_merged_assets_only_adds_units(history):
    terms = {"target_asset_id": history.asset_id, "target_quantity": 20, "cost_fraction": "0.2"}
    history.add_purchase("2023-01-10", 100, 10)
    history.add_transaction("spin_off", "2024-05-10", **terms)

    assert history.list_open_lots() == [("2023-01-10", 120, 1000)]


def test_custody_transfer_leaves_the_lots_unchanged(history):
    history.add_purchase("2023-01-10", 10, 10)
    history.add_transaction(
        "custody_transfer", "2024-05-10", quantity=4, target_portfolio_id=history.add_portfolio()
    )

    assert history.list_open_lots() == [("2023-01-10", 10, 100)]


def test_bonus_shares_share_the_cost_and_date_of_the_open_lots(history):
    history.add_purchase("2001-03-05", 900, 10)
    history.add_transaction("bonus_shares", "2007-05-09", quantity=600)
    history.add_purchase("2011-09-14", 500, 5)
    history.add_sale("2025-03-10", 1600, 10)

    assert history.compute_totals(2025).gain_eur == 6500
    assert history.compute_totals(2007).gross_income_eur == 0


def test_rights_reduce_the_cost_before_2017_and_are_a_gain_since(history):
    history.add_purchase("2005-01-10", 100, 20)
    history.add_transaction("rights_sale", "2011-05-10", amount=300)
    history.add_transaction("rights_sale", "2025-02-10", amount=400, spanish_withholding=76)
    history.add_sale("2025-09-10", 100, 22)

    gains = [(sale.kind, sale.amounts.gain_eur) for sale in history.list_sales()]

    assert gains == [("rights", 400), ("units", 500)]
    assert history.compute_totals(2025).gains_withholding_eur == 76


def test_rights_above_the_cost_were_a_gain_before_2017(history):
    history.add_purchase("2005-01-10", 100, 2)
    history.add_transaction("rights_sale", "2016-12-30", amount=305, fees=5)

    assert history.compute_totals(2016).gain_eur == 100


def test_capital_return_reduces_each_units_cost_and_its_excess_is_income(history):
    history.add_purchase("2020-01-10", 100, 1)
    history.add_purchase("2021-01-10", 100, 10)
    history.add_transaction("capital_return", "2025-05-10", amount=300)

    assert history.list_open_lots() == [("2020-01-10", 100, 0), ("2021-01-10", 100, 850)]
    assert history.compute_totals(2025).capital_return_income_eur == 50


def test_foreign_capital_return_counts_at_the_rate_of_its_day(history):
    history.add_purchase("2020-01-10", 10, 100, currency="USD", eur_rate="1.25")
    history.add_transaction("capital_return", "2024-05-10", amount=200, currency="USD", eur_rate=1)
    history.add_sale("2025-05-10", 10, 80, currency="USD", eur_rate=1)

    totals = history.compute_totals(2025)

    # 800 euros were paid, and 200 + 800 received.
    assert (totals.gain_eur, totals.fx_diff_eur) == (0, 200)


def test_capital_return_with_a_missing_rate_makes_the_cost_unknown(history):
    history.add_purchase("2020-01-10", 10, 100)
    history.add_transaction("capital_return", "2024-05-10", amount=200, currency="ARS")

    assert history.list_open_lots() == [("2020-01-10", 10, None)]


def test_staking_reward_is_income_and_a_lot_at_that_cost():
    history = HistoryBuilder("crypto")
    history.add_transaction("staking_reward", "2025-02-10", quantity="0.5", unit_price=200)
    history.add_sale("2025-09-10", "0.5", 260)

    totals = history.compute_totals(2025)

    assert (totals.staking_rewards_eur, totals.gain_eur) == (100, 30)


def test_crypto_swap_realises_the_gain_and_opens_a_lot_at_market_value():
    history = HistoryBuilder("crypto")
    target_id = history.add_asset("crypto")
    history.add_purchase("2024-02-10", 1, 900)
    history.add_sale("2025-09-10", 1, 1000)
    history.add_purchase("2025-09-10", 4, 250, asset_id=target_id)

    assert history.compute_totals(2025).gain_eur == 100
    assert history.list_open_lots(target_id) == [("2025-09-10", 4, 1000)]
