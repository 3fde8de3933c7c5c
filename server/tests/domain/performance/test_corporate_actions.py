from datetime import date
from decimal import Decimal

import pytest


@pytest.mark.parametrize(
    ("transaction_type", "fields"),
    [
        ("split", {"new_units": 3, "old_units": 1}),
        ("split", {"new_units": 1, "old_units": 3}),
        ("bonus_shares", {"quantity": 2}),
        ("fund_transfer", {"quantity": 10, "target_quantity": 7}),
        ("fund_transfer", {"quantity": 4, "target_quantity": 7}),
        ("fund_transfer", {"quantity": 4, "target_quantity": 7, "market_value_eur": 480}),
        ("asset_exchange", {"quantity": 10, "target_quantity": 1}),
        ("spin_off", {"cost_fraction": "0.25", "target_quantity": 3}),
        ("spin_off", {"cost_fraction": "1", "target_quantity": 3}),
    ],
)
def test_action_moves_neither_value_nor_cost_nor_return(builder, transaction_type, fields):
    builder.add_buy("2024-12-31", 10, 100)
    builder.add_manual_price("2025-03-03", 120)
    builder.add_transaction(
        transaction_type, "2025-06-02", target_asset_id=builder.add_asset(), **fields
    )

    valuation = builder.build_valuation()

    assert (valuation.value_eur, valuation.cost_eur) == (1200, 1000)
    assert valuation.xirr == builder.measure_history().return_rate == Decimal("0.2")


def test_split_between_two_closes_moves_neither_value_nor_return(builder):
    builder.add_buy("2025-06-05", 10, 100)
    builder.add_split("2025-06-07", 4, 1)
    builder.set_closes({"2025-06-06": 100, "2025-06-09": 25})

    series = builder.build_series("2025-06-09")

    assert list(series.values_eur) == [0, 1000, 1000, 1000, 1000, 1000]
    assert set(series.growth_factors) == {1}


@pytest.mark.parametrize(
    ("transaction_type", "fields"),
    [
        ("split", {"new_units": 2, "old_units": 1}),
        ("bonus_shares", {"quantity": 10}),
        ("spin_off", {"cost_fraction": "0.25", "target_quantity": 5}),
    ],
)
def test_action_reported_by_two_brokers_adjusts_the_price_once(builder, transaction_type, fields):
    target_id = builder.add_asset()
    report_dates = {builder.portfolio_id: "2025-06-02", builder.add_portfolio(): "2025-06-04"}
    for portfolio_id, report_date in report_dates.items():
        builder.add_buy("2025-01-02", 10, 100, portfolio_id=portfolio_id)
        builder.add_transaction(
            transaction_type, report_date, portfolio_id, target_asset_id=target_id, **fields
        )

    assert builder.build_tracker().get_valuation().value_eur == 2000


def test_transfer_into_a_fund_already_held_keeps_the_value(builder):
    target_id = builder.add_asset("fund")
    builder.add_buy("2025-01-02", 100, 10)
    builder.add_buy("2025-01-02", 10, 50, asset_id=target_id)
    builder.add_transaction(
        "fund_transfer", "2025-06-02", quantity=100, target_asset_id=target_id, target_quantity=30
    )

    assert builder.build_valuation().value_eur == 1500


def test_price_derived_from_a_transfer_keeps_the_date_of_the_original_price(builder):
    builder.add_buy("2025-01-02", 100, 10)
    fields = {"quantity": 100, "target_asset_id": builder.add_asset(), "target_quantity": 20}
    builder.add_transaction("fund_transfer", "2025-06-02", **fields)

    price = builder.build_holding().quote.price

    assert (price.value, price.price_date) == (50, date(2025, 1, 2))


def test_custody_transfer_is_a_flow_of_each_portfolio_at_market_value(builder):
    target_id = builder.add_portfolio()
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_manual_price("2025-03-03", 120)
    builder.add_transaction(
        "custody_transfer", "2025-06-02", quantity=4, target_portfolio_id=target_id
    )

    tracker = builder.build_tracker()

    target = tracker.get_valuation(target_id)
    assert (target.cost_eur, target.net_contributions_eur, target.total_gain_eur) == (400, 480, 0)
    assert tracker.get_valuation(builder.portfolio_id).total_gain_eur == 200
    assert tracker.get_valuation().net_contributions_eur == 1000
