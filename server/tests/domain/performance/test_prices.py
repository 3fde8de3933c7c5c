from datetime import date
from decimal import Decimal

import numpy as np
import pytest
from hypothesis import given, strategies

from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.performance.arrays import build_ordinals
from plusvalo.domain.performance.prices import Price, PriceHistory, PriceOrigin
from plusvalo.domain.performance.rates import ValuationRates
from tests.support.tracker_builder import build_close_series


def get_current_price(builder):
    price = builder.build_holding().quote.price
    return price.value, price.price_date.isoformat(), price.origin


def test_asset_without_a_source_has_its_last_trade_price_and_date(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_sale("2025-03-03", 1, 105)

    assert get_current_price(builder) == (105, "2025-03-03", "trade")


def test_manual_price_replaces_the_trade_price_of_its_date(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_manual_price("2025-01-02", 103)

    assert get_current_price(builder) == (103, "2025-01-02", "manual")


def test_later_trade_replaces_a_manual_price(builder):
    builder.add_manual_price("2025-01-02", 103)
    builder.add_buy("2025-06-02", 10, 140)

    assert get_current_price(builder) == (140, "2025-06-02", "trade")


def test_recent_close_has_priority_over_later_manual_and_trade_prices(builder):
    builder.set_closes({"2025-12-24": 100})
    builder.add_buy("2025-12-30", 10, 60)
    builder.add_manual_price("2025-12-31", 70)

    assert get_current_price(builder) == (100, "2025-12-24", "source")


def test_stale_close_is_used_and_counted(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.set_closes({"2025-12-22": 119, "2025-12-23": 120})

    valuation = builder.build_valuation()

    assert (valuation.value_eur, valuation.stale_price_count) == (1200, 1)
    assert valuation.day_change_rate is None


def test_manual_price_replaces_a_stale_close(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.set_closes({"2025-06-02": 120})
    builder.add_manual_price("2025-12-01", 15)

    assert get_current_price(builder) == (15, "2025-12-01", "manual")


def test_purchase_at_zero_is_no_price(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_buy("2025-03-03", 1, 0)

    assert builder.build_valuation().value_eur == 1100


def test_gross_amount_prices_a_trade_without_a_unit_price(builder):
    builder.add_buy("2025-01-02", 8, 0, gross_amount=100)

    assert get_current_price(builder) == (Decimal("12.5"), "2025-01-02", "trade")


def test_close_in_pence_is_converted_to_the_currency_of_the_asset(builder):
    builder.set_rates("GBP", {"2025-12-31": "0.8"})
    builder.add_buy("2025-01-02", 10, 28)
    builder.set_closes({"2025-12-31": 2400}, "GBX")

    holding = builder.build_holding()

    assert (holding.quote.price.value, holding.quote.price.currency) == (30, "EUR")
    assert holding.value_eur == 300


DATES = strategies.dates(date(2025, 1, 5), date(2025, 2, 20))
VALUE_BY_DATE = strategies.dictionaries(DATES, strategies.integers(1, 500), max_size=4)


@given(VALUE_BY_DATE, VALUE_BY_DATE, VALUE_BY_DATE, VALUE_BY_DATE)
def test_daily_prices_equal_the_price_found_for_each_day(closes, manual, trades, splits):
    prices = PriceHistory(
        build_close_series({day.isoformat(): close for day, close in closes.items()}),
        [Price(Decimal(value), "EUR", day, PriceOrigin.MANUAL) for day, value in manual.items()],
    )
    for day, value in sorted(trades.items()):
        prices.record_trade_price(day, Price(Decimal(value), "EUR", day, PriceOrigin.TRADE))
    for day, new_units in sorted(splits.items()):
        prices.record_adjustment(day, Decimal(1), Decimal(new_units))
    ordinals = build_ordinals(date(2025, 1, 1), date(2025, 3, 5))

    daily_prices = prices.build_daily_prices(ordinals, "EUR", ValuationRates(FxRateTable({})))

    found_prices = (prices.find_price(date.fromordinal(ordinal)) for ordinal in ordinals)
    expected = [float(price.value) if price else np.nan for price in found_prices]
    assert list(daily_prices) == pytest.approx(expected, nan_ok=True)
