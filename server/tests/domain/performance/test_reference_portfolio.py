"""One year of a mixed portfolio, compared with figures calculated here from its statement."""

from datetime import date
from decimal import Decimal
from itertools import pairwise
from math import prod

import pytest

from plusvalo.domain.performance.periods import analyse_years

TODAY = date(2025, 12, 31)
# Shares × price / USD rate, plus fund units × price, plus cash.
FINAL_VALUE_EUR = 30 * 44 / 1.10 + 20 * 66 + 184
# Each contribution in euros, and the portfolio's value just after it.
CONTRIBUTIONS = [
    (date(2025, 1, 2), 1000, 10 * 100 / 1.25 + 200),
    # Implied: the fund costs 1,000 and the cash is 200.
    (date(2025, 2, 3), 800, 10 * 110 / 1.25 + 100 * 10),
    # The cash is a net dividend of 34 and a sale of 350, less this withdrawal.
    (date(2025, 10, 1), -200, 30 * 35 / 1.00 + 20 * 60 + 184),
]


@pytest.fixture
def history(builder):
    builder.asset_id = builder.add_asset(currency="USD")
    old_fund_id, new_fund_id = builder.add_asset("fund"), builder.add_asset("fund")
    builder.set_rates("USD", {"2025-01-02": "1.25", "2025-10-01": "1.00", "2025-12-31": "1.10"})
    closes_before_split = {"2025-01-02": 100, "2025-02-03": 110, "2025-05-30": 120}
    closes_after_split = {"2025-06-02": 30, "2025-10-01": 35, "2025-12-30": 42, "2025-12-31": 44}
    builder.set_closes(closes_before_split | closes_after_split, "USD")
    builder.set_closes({"2025-02-03": 10, "2025-07-31": 12}, asset_id=old_fund_id)
    builder.set_closes({"2025-12-30": 65, "2025-12-31": 66}, asset_id=new_fund_id)

    builder.add_transaction("deposit", "2025-01-02", amount=1000)
    builder.add_buy("2025-01-02", 10, 100, currency="USD")
    builder.add_buy("2025-02-03", 100, 10, asset_id=old_fund_id)
    builder.add_transaction(
        "dividend", "2025-04-01", amount=50, foreign_withholding="7.5", currency="USD"
    )
    builder.add_split("2025-06-02", 4, 1)
    transfer = {"quantity": 100, "target_asset_id": new_fund_id, "target_quantity": 20}
    builder.add_transaction("fund_transfer", "2025-08-01", asset_id=old_fund_id, **transfer)
    builder.add_sale("2025-10-01", 10, 35, currency="USD")
    builder.add_transaction("withdrawal", "2025-10-01", amount=200)
    return builder


def test_value_is_the_holdings_in_euros_plus_cash(history):
    assert float(history.build_valuation().value_eur) == pytest.approx(FINAL_VALUE_EUR)


def test_cost_follows_the_split_the_sale_and_the_transfer(history):
    assert history.build_valuation().cost_eur == 800 * 30 / 40 + 1000


def test_day_change_includes_the_move_of_the_exchange_rate(history):
    expected = 30 * (44 / 1.10 - 42 / 1.00) + 20 * (66 - 65)

    assert float(history.build_valuation().day_change_eur) == pytest.approx(expected)


def test_contributions_compounded_at_the_xirr_give_the_value(history):
    growth = 1 + float(history.build_valuation().xirr)

    value = sum(amount * growth ** ((TODAY - day).days / 365) for day, amount, _ in CONTRIBUTIONS)

    assert value == pytest.approx(FINAL_VALUE_EUR)


def test_time_weighted_return_chains_the_periods_between_contributions(history):
    periods = pairwise([*CONTRIBUTIONS, (TODAY, 0, FINAL_VALUE_EUR)])
    growth = prod((end - amount) / start for (_, _, start), (_, amount, end) in periods)

    assert float(history.measure_history().return_rate) == pytest.approx(growth - 1, abs=1e-6)


def test_monthly_gains_come_from_prices_rates_and_income_only(history):
    (year,) = analyse_years(history.build_series(), TODAY)

    gains = {month: float(period.gain_eur) for month, period in year.months.items()}

    assert gains == pytest.approx(
        dict.fromkeys(range(1, 13), 0)
        | {
            2: 10 * (110 - 100) / 1.25,
            4: (50 - 7.5) / 1.25,
            5: 10 * (120 - 110) / 1.25,
            7: 100 * (12 - 10),
            10: 40 * (35 / 1.00 - 30 / 1.25),
            12: 30 * (44 / 1.10 - 35 / 1.00) + 20 * (66 - 60),
        }
    )


def test_forecast_is_for_the_split_units_still_held_at_the_current_rate(history):
    (payment,) = history.build_tracker().forecast_dividends()

    # 50 USD on 40 of today's units, for 30 units at 1.10, with 15% withheld.
    assert (payment.payment_date, payment.gross_eur, payment.withholding_eur) == (
        date(2026, 4, 1),
        Decimal("34.09"),
        Decimal("5.11"),
    )
