"""ECB reference rates. A rate is units of a currency per euro: amount_eur = amount / eur_rate."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from plusvalo.domain.values import ONE

MAX_FALLBACK_DAYS = 7

# Quotation units that are one hundredth of a currency.
MAJOR_CURRENCY_BY_MINOR_UNIT = {"GBX": "GBP", "ZAC": "ZAR", "ILA": "ILS"}

_FALLBACK_OFFSETS = [timedelta(days=day_count) for day_count in range(MAX_FALLBACK_DAYS + 1)]


@dataclass(frozen=True, slots=True)
class FxRate:
    fixing_date: date
    currency: str
    eur_rate: Decimal


class FxRateTable:
    """Fixings by currency and date. `revision` changes whenever a stored fixing does."""

    def __init__(self, fixings: Mapping[str, Mapping[date, Decimal]], revision: int = 0) -> None:
        self.fixings = fixings
        self.revision = revision

    def find_rate(self, currency: str, day: date) -> FxRate | None:
        """Return the fixing of `day`, else the latest within MAX_FALLBACK_DAYS, else None."""
        if currency == "EUR":
            return FxRate(day, currency, ONE)
        major_currency = MAJOR_CURRENCY_BY_MINOR_UNIT.get(currency)
        rate_by_date = self.fixings.get(major_currency or currency, {})
        for offset in _FALLBACK_OFFSETS:
            fixing_date = day - offset
            eur_rate = rate_by_date.get(fixing_date)
            if eur_rate is not None:
                return FxRate(fixing_date, currency, eur_rate * 100 if major_currency else eur_rate)
        return None
