from datetime import date
from decimal import Decimal

import pytest

from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.tax.currencies import RateResolver
from plusvalo.domain.tax.gains import list_sold_lots
from tests.support.tax_history import HistoryBuilder, parse_decimals


@pytest.fixture
def history():
    history = HistoryBuilder()
    history.add_rates("USD", {"2025-01-10": "1.2", "2025-06-10": "1.1"})
    history.add_rates("GBP", {"2025-01-10": "0.8", "2025-06-10": "0.5"})
    return history


def get_gain_and_fx_diff(history):
    amounts = history.list_sales()[0].amounts
    return amounts.gain_eur, amounts.fx_diff_eur


def test_each_of_the_three_sums_is_rounded_first(history):
    history.add_purchase("2025-01-10", 1, 1300, currency="USD")
    history.add_sale("2025-06-10", 1, 1375, currency="USD")

    assert get_gain_and_fx_diff(history) == parse_decimals("68.18", "98.49")


def test_different_currencies_give_no_exchange_difference(history):
    history.add_purchase("2025-01-10", 1, 800, currency="GBP")
    history.add_sale("2025-06-10", 1, 1210, currency="USD")

    assert get_gain_and_fx_diff(history) == (100, 0)


def test_only_lots_in_the_sale_currency_have_an_exchange_difference(history):
    history.add_purchase("2025-01-10", 1, 1320, currency="USD")
    history.add_purchase("2025-01-10", 1, 1100)
    history.add_sale("2025-06-10", 2, 1430, currency="USD")

    lots = list_sold_lots(history.list_sales()[0])

    assert [lot.amounts for lot in lots] == [(1300, 1100, 100, 100), (1300, 1100, 200, 0)]


def test_pence_and_pounds_are_one_currency(history):
    history.add_purchase("2025-01-10", 100, 400, currency="GBX")
    history.add_sale("2025-06-10", 100, 5, currency="GBP")

    assert get_gain_and_fx_diff(history) == (1000 - 800, 800 - 500)


def test_fee_in_another_currency_is_converted_on_its_day(history):
    history.add_purchase("2025-01-10", 1, 1198, currency="USD", fees=10, fee_currency="EUR")
    history.add_sale("2025-06-10", 1, 1331, currency="USD", fees=5, fee_currency="GBP")

    # Cost 1,198 + 12 USD and proceeds 1,331 − 11 USD.
    assert history.list_sales()[0].amounts == parse_decimals("1200", "1008.33", "100", "91.67")


def test_manual_rate_also_converts_a_fee_in_the_trade_currency(history):
    terms = {"currency": "ARS", "fee_currency": "ARS", "eur_rate": 1000}
    history.add_purchase("2025-01-10", 1, 50_000, fees=1000, **terms)

    assert history.list_open_lots() == [("2025-01-10", 1, 51)]


@pytest.mark.parametrize(
    ("purchase_fields", "sale_fields"),
    [
        pytest.param({"currency": "ARS"}, {}, id="purchase"),
        pytest.param({}, {"currency": "ARS"}, id="sale"),
        pytest.param({"fees": 5, "fee_currency": "ARS"}, {}, id="fee"),
    ],
)
def test_missing_rate_leaves_the_sale_out_of_the_totals(history, purchase_fields, sale_fields):
    history.add_purchase("2025-01-10", 1, 100, **purchase_fields)
    history.add_purchase("2025-01-11", 1, 200)
    history.add_sale("2025-06-10", 1, 500, **sale_fields)
    history.add_sale("2025-06-11", 1, 230)

    assert history.list_sales()[0].amounts is None
    assert history.compute_totals(2025).gain_eur == 30


def test_open_lot_with_a_missing_rate_has_no_euro_cost(history):
    history.add_purchase("2025-01-10", 1, 100, currency="ARS")

    assert history.list_open_lots() == [("2025-01-10", 1, None)]


@pytest.mark.parametrize(
    ("day", "manual_rate", "expected"),
    [
        (10, None, (Decimal("1.2"), "ecb")),
        (17, None, (Decimal("1.2"), "previous_fixing")),
        (18, None, (None, "missing")),
        (10, Decimal("1.5"), (Decimal("1.5"), "manual")),
    ],
)
def test_rate_is_marked_with_its_source(history, day, manual_rate, expected):
    rates = RateResolver(FxRateTable(history.fixings), history.today)

    rate = rates.resolve_rate("USD", date(2025, 1, day), manual_rate)

    assert (rate.eur_rate, rate.source) == expected


@pytest.mark.parametrize(
    ("fixing_days", "day", "today", "expected"),
    [
        pytest.param([10], 13, 13, True, id="Monday before the fixing"),
        pytest.param([10, 13], 13, 13, False, id="Monday after the fixing"),
        pytest.param([10], 12, 12, False, id="Sunday with Friday's fixing"),
        pytest.param([9], 11, 11, True, id="Saturday without Friday's fixing"),
        pytest.param([10, 14], 13, 14, False, id="holiday followed by a fixing"),
        pytest.param([10], 13, 31, False, id="discontinued currency"),
    ],
)
def test_rate_is_provisional_while_its_fixing_can_still_come(fixing_days, day, today, expected):
    fixings = {date(2025, 1, fixing_day): Decimal("1.2") for fixing_day in fixing_days}
    rates = RateResolver(FxRateTable({"USD": fixings}), date(2025, 1, today))

    assert rates.resolve_rate("USD", date(2025, 1, day)).is_provisional == expected
