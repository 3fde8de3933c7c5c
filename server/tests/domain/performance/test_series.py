from datetime import date
from decimal import Decimal

import pytest

from plusvalo.domain.performance.periods import analyse_years
from plusvalo.domain.performance.series import Period


def test_purchase_before_the_first_close_is_valued_at_its_trade_price(builder):
    builder.add_buy("2025-06-02", 10, 100)
    builder.set_closes({"2025-06-04": 110})

    assert list(builder.build_series("2025-06-04").values_eur) == [0, 1000, 1000, 1100]


def test_time_weighted_return_does_not_depend_on_the_money_added(builder):
    builder.add_buy("2025-01-02", 1, 100)
    builder.add_buy("2025-06-02", 99, 200)
    builder.add_manual_price("2025-12-31", 150)

    period = builder.measure_history()

    assert (period.gain_eur, period.return_rate) == (15_000 - 19_900, Decimal("0.5"))


def test_partial_sale_does_not_change_the_return(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_sale("2025-06-02", 6, 120)
    builder.add_manual_price("2025-12-31", 130)

    assert builder.measure_history().return_rate == Decimal("0.3")


def test_return_skips_the_time_between_closing_and_reopening(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_sale("2025-03-03", 10, 110)
    builder.add_buy("2025-09-01", 5, 50)
    builder.add_manual_price("2025-12-31", 60)

    assert builder.measure_history().return_rate == Decimal("1.1") * Decimal("1.2") - 1


def test_return_includes_a_round_trip_within_one_day(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_sale("2025-01-02", 10, 105)

    assert builder.measure_history().return_rate == Decimal("0.05")


def test_return_includes_net_dividends(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_transaction("dividend", "2025-06-02", amount=100, spanish_withholding=19)

    assert builder.measure_history().return_rate == Decimal("0.081")


def test_return_includes_the_move_of_the_exchange_rate(builder):
    builder.set_rates("USD", {"2025-01-02": "1.25", "2025-06-02": "1"})
    builder.add_buy("2025-01-02", 10, 100, currency="USD")

    assert builder.measure_history().return_rate == Decimal("0.25")


@pytest.mark.parametrize("sold_quantity", ["10", "9.999"])
@pytest.mark.parametrize(("transaction_type", "expected"), [("dividend", "0.02"), ("fee", "-0.02")])
def test_payment_to_an_emptied_portfolio_is_measured_against_its_former_capital(
    builder, sold_quantity, transaction_type, expected
):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_sale("2025-06-02", sold_quantity, 100)
    builder.add_transaction(transaction_type, "2025-06-20", amount=20)

    assert builder.measure_history().return_rate == Decimal(expected)


def test_analysis_separates_money_added_from_gain(builder):
    builder.add_buy("2024-12-02", 10, 100)
    builder.add_manual_price("2024-12-31", 110)
    builder.add_buy("2025-01-15", 10, 110)
    builder.add_manual_price("2025-01-31", 121)

    latest, earliest = analyse_years(builder.build_series("2025-02-10"), date(2025, 2, 10))

    assert earliest.months == {12: Period(0, 1100, 1000, 100, Decimal("0.1"))}
    assert list(latest.months.items()) == [
        (2, Period(2420, 2420, 0, 0, 0)),
        (1, Period(1100, 2420, 1100, 220, Decimal("0.1"))),
    ]
    assert (latest.year, latest.total) == (2025, Period(1100, 2420, 1100, 220, Decimal("0.1")))
