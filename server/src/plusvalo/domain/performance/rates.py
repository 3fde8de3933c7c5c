"""Exchange rates for valuation.

Unlike a tax figure, a valuation uses the nearest known rate whatever its age.
"""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import date
from decimal import Decimal
from weakref import WeakKeyDictionary

import numpy as np

from plusvalo.domain.fx_rates import MAJOR_CURRENCY_BY_MINOR_UNIT, FxRateTable
from plusvalo.domain.performance.arrays import FloatArray, IntArray, fill_forward
from plusvalo.domain.transactions import Transaction
from plusvalo.domain.values import ONE


class _RateHistory:
    def __init__(self, rate_by_date: Mapping[date, Decimal]) -> None:
        self.dates = sorted(rate_by_date)
        self.rates = [rate_by_date[day] for day in self.dates]
        self.ordinals = np.array([day.toordinal() for day in self.dates], dtype=np.int64)
        self.float_rates = np.array(self.rates, dtype=np.float64)


# All users share the histories of one table, for as long as that table is in use.
_ECB_HISTORIES = WeakKeyDictionary[FxRateTable, dict[str, _RateHistory]]()


def _get_ecb_history(fx_rates: FxRateTable, currency: str) -> _RateHistory:
    histories = _ECB_HISTORIES.setdefault(fx_rates, {})
    if currency not in histories:
        major_currency = MAJOR_CURRENCY_BY_MINOR_UNIT.get(currency)
        fixings = fx_rates.fixings.get(major_currency or currency, {})
        if major_currency:
            fixings = {day: rate * 100 for day, rate in fixings.items()}
        histories[currency] = _RateHistory(fixings)
    return histories[currency]


class ValuationRates:
    """ECB fixings, completed by the manual rates of `transactions` where the ECB has none."""

    def __init__(self, fx_rates: FxRateTable, transactions: Iterable[Transaction] = ()) -> None:
        self._fx_rates = fx_rates
        self._histories: dict[str, _RateHistory] = {}
        self._manual_rates: defaultdict[str, dict[date, Decimal]] = defaultdict(dict)
        for transaction in transactions:
            details = transaction.details
            eur_rate = getattr(details, "eur_rate", None)
            currency = getattr(details, "currency", "EUR")
            if eur_rate is not None and fx_rates.find_rate(currency, details.trade_date) is None:
                self._manual_rates[currency][details.trade_date] = eur_rate

    def find_rate(
        self, currency: str, day: date, manual_rate: Decimal | None = None
    ) -> Decimal | None:
        """Return `manual_rate`, else the latest rate up to `day`, else the earliest, else None."""
        if currency == "EUR":
            return ONE
        if manual_rate is not None:
            return manual_rate
        history = self._get_history(currency)
        if not history.dates:
            return None
        return history.rates[max(bisect_right(history.dates, day) - 1, 0)]

    def convert_amount(
        self, amount: Decimal, currency: str, target_currency: str, day: date
    ) -> Decimal | None:
        """Return `amount` in `target_currency`, or None if either currency has no rate."""
        if currency == target_currency:
            return amount
        rate = self.find_rate(currency, day)
        target_rate = self.find_rate(target_currency, day)
        return None if rate is None or target_rate is None else amount * target_rate / rate

    def build_conversion_factors(
        self, currency: str, target_currency: str, ordinals: IntArray
    ) -> FloatArray:
        """Return the units of `target_currency` per unit of `currency` on each of `ordinals`."""
        if currency == target_currency:
            return np.ones(len(ordinals))
        return self._build_rates(target_currency, ordinals) / self._build_rates(currency, ordinals)

    def _build_rates(self, currency: str, ordinals: IntArray) -> FloatArray:
        if currency == "EUR":
            return np.ones(len(ordinals))
        history = self._get_history(currency)
        earliest_rate = history.float_rates[0] if history.dates else np.nan
        return fill_forward(history.ordinals, history.float_rates, ordinals, earliest_rate)

    def _get_history(self, currency: str) -> _RateHistory:
        if currency not in self._histories:
            history = _get_ecb_history(self._fx_rates, currency)
            if manual_rates := self._manual_rates.get(currency):
                fixings = dict(zip(history.dates, history.rates, strict=True))
                history = _RateHistory(manual_rates | fixings)
            self._histories[currency] = history
        return self._histories[currency]
