from decimal import Decimal

from plusvalo.domain.portfolios import PortfolioKind


def test_average_cost_is_weighted_and_includes_fees(builder):
    builder.add_buy("2025-01-02", 10, 100, fees=5)
    builder.add_buy("2025-02-03", 30, 120, fees=15)
    builder.set_closes({"2025-12-31": 130})

    holding = builder.build_holding()

    assert (holding.cost_eur, holding.average_cost) == (4620, Decimal("115.5"))
    assert (holding.value_eur, holding.unrealised_gain_eur) == (5200, 580)


def test_partial_sale_keeps_the_average_cost(builder):
    builder.add_buy("2025-03-01", 10, 100)
    builder.add_buy("2025-04-01", 10, 120)
    builder.add_sale("2025-05-01", 15, 130)

    holding = builder.build_holding()

    assert (holding.quantity, holding.average_cost, holding.unrealised_gain_eur) == (5, 110, 100)


def test_reopened_position_starts_a_new_average_cost(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_sale("2025-02-03", 10, 150)
    builder.add_buy("2025-06-02", 4, 80)

    assert builder.build_holding().average_cost == 80


def test_closed_position_leaves_only_its_gain(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_sale("2025-02-03", 10, 150, fees=2, spanish_withholding=95)

    valuation = builder.build_valuation()

    assert (valuation.holdings, valuation.value_eur, valuation.total_gain_eur) == ([], 0, 403)


def test_foreign_holding_has_cost_at_the_purchase_rate_and_value_at_the_current_rate(builder):
    builder.asset_id = builder.add_asset(currency="USD")
    builder.set_rates("USD", {"2025-01-02": "1.25", "2025-12-31": "1.10"})
    builder.add_buy("2025-01-02", 10, 100, currency="USD", fees=4, fee_currency="EUR")
    builder.set_closes({"2025-12-31": 121}, "USD")

    holding = builder.build_holding()

    assert (holding.cost_eur, holding.value_eur) == (804, 1100)
    assert holding.average_cost == Decimal("100.5")


def test_holding_without_any_rate_has_no_value(builder):
    builder.asset_id = builder.add_asset(currency="TWD")
    builder.add_buy("2025-01-02", 10, 700, currency="TWD")

    valuation = builder.build_valuation()

    assert (valuation.value_eur, valuation.xirr, valuation.total_gain_eur) == (None, None, None)
    assert valuation.missing_rate_currencies == ["TWD"]
    assert builder.build_series() is None


def test_value_counts_the_holdings_that_it_leaves_out(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_buy("2025-01-02", 10, 0, asset_id=builder.add_asset())

    valuation = builder.build_valuation()

    assert (valuation.value_eur, valuation.unvalued_holding_count) == (1000, 1)


def test_manual_rate_values_a_currency_that_the_ecb_does_not_publish(builder):
    builder.asset_id = builder.add_asset(currency="TWD")
    builder.add_buy("2025-01-02", 10, 700, currency="TWD", eur_rate=35)

    assert builder.build_valuation().value_eur == 200


def test_transaction_tax_listed_before_its_purchase_adds_to_the_cost(builder):
    builder.add_transaction("fee", "2025-01-02", kind="transaction_tax", amount=2)
    builder.add_buy("2025-01-02", 10, 100)

    assert builder.build_holding().cost_eur == 1002


def test_capital_return_reduces_the_cost(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_transaction("capital_return", "2025-03-03", amount=50)

    assert builder.build_holding().average_cost == 95


def test_staking_reward_is_a_gain_and_no_contribution(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_transaction("staking_reward", "2025-03-03", quantity=1, unit_price=100)

    valuation = builder.build_valuation()

    assert (valuation.net_contributions_eur, valuation.total_gain_eur) == (1000, 100)


def test_day_change_on_a_sunday_is_that_of_friday(builder):
    builder.add_buy("2025-01-02", 10, 90)
    builder.set_closes({"2025-06-05": 100, "2025-06-06": 102})

    valuation = builder.build_valuation("2025-06-08")

    assert (valuation.day_change_eur, valuation.day_change_rate) == (20, Decimal("0.02"))


def test_day_change_ignores_units_bought_in_the_session(builder):
    builder.add_buy("2025-01-02", 10, 90)
    builder.add_buy("2025-06-06", 90, 102)
    builder.set_closes({"2025-06-05": 100, "2025-06-06": 102})

    assert builder.build_valuation("2025-06-06").day_change_eur == 20


def test_split_is_no_day_change(builder):
    builder.add_buy("2025-01-02", 10, 90)
    builder.add_split("2025-06-06", 4, 1)
    builder.set_closes({"2025-06-05": 100, "2025-06-06": 26})

    assert builder.build_valuation("2025-06-06").day_change_eur == 40


def test_day_change_is_unknown_without_closes(builder):
    builder.add_buy("2025-12-30", 10, 90)
    builder.add_buy("2025-12-31", 10, 95)

    assert builder.build_valuation().day_change_rate is None


def test_allocation_divides_the_value_by_asset_type_and_cash(builder):
    builder.add_transaction("deposit", "2025-01-02", amount=1000)
    builder.add_buy("2025-01-02", 3, 100)
    builder.add_buy("2025-01-02", 5, 100, asset_id=builder.add_asset("etf"))

    allocation = builder.build_valuation().build_allocation()

    assert [(item.type, item.weight) for item in allocation] == [
        ("etf", Decimal("0.5")),
        ("share", Decimal("0.3")),
        ("cash", Decimal("0.2")),
    ]


def test_simulated_portfolio_changes_neither_the_total_nor_its_prices(builder):
    simulated_id = builder.add_portfolio(kind=PortfolioKind.SIMULATED, include_in_tax=False)
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_buy("2025-06-02", 10, 500, portfolio_id=simulated_id)

    tracker = builder.build_tracker()

    assert tracker.get_valuation().value_eur == 1000
    assert tracker.find_quote(builder.asset_id).price.value == 100
