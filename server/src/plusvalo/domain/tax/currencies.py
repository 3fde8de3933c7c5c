"""The exchange rate that applies to a transaction."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple

from plusvalo.domain.fx_rates import (
    MAJOR_CURRENCY_BY_MINOR_UNIT,
    MAX_FALLBACK_DAYS,
    FxRate,
    FxRateTable,
)
from plusvalo.domain.tax.issues import Issue, IssueKind
from plusvalo.domain.transactions import Transaction
from plusvalo.domain.values import ONE


class RateSource(StrEnum):
    EURO = "euro"
    ECB = "ecb"
    PREVIOUS_FIXING = "previous_fixing"
    MANUAL = "manual"
    MISSING = "missing"


class AppliedRate(NamedTuple):
    """`is_provisional` is True when a fixing that is not published yet will replace `eur_rate`."""

    currency: str
    eur_rate: Decimal | None
    source: RateSource
    fixing_date: date | None = None
    is_provisional: bool = False


_EURO_RATE = AppliedRate("EUR", ONE, RateSource.EURO)
_FRIDAY = 5


@dataclass(frozen=True, slots=True)
class RateResolver:
    """Two resolvers are equal if they have the same table object and date."""

    fx_rates: FxRateTable
    today: date

    def resolve_rate(
        self, currency: str, day: date, manual_rate: Decimal | None = None
    ) -> AppliedRate:
        """Return `manual_rate`, else the ECB's fixing for `day`, else a missing rate."""
        if currency == "EUR":
            return _EURO_RATE
        if manual_rate is not None:
            return AppliedRate(currency, manual_rate, RateSource.MANUAL)
        fixing = self.fx_rates.find_rate(currency, day)
        if fixing is None:
            return AppliedRate(currency, None, RateSource.MISSING)
        if fixing.fixing_date == day:
            return AppliedRate(currency, fixing.eur_rate, RateSource.ECB, day)
        return AppliedRate(
            currency,
            fixing.eur_rate,
            RateSource.PREVIOUS_FIXING,
            fixing.fixing_date,
            is_provisional=self._is_newer_fixing_expected(fixing, day),
        )

    def _is_newer_fixing_expected(self, fixing: FxRate, day: date) -> bool:
        """Return whether `fixing` is the newest one although a weekday follows it up to `day`."""
        last_weekday = day - timedelta(days=max(0, day.isoweekday() - _FRIDAY))
        if last_weekday <= fixing.fixing_date or (self.today - day).days > MAX_FALLBACK_DAYS:
            return False
        newest_fixing = self.fx_rates.find_rate(fixing.currency, max(day, self.today))
        return newest_fixing is None or newest_fixing == fixing


def list_rate_issues(rate: AppliedRate, transaction: Transaction) -> tuple[Issue, ...]:
    if rate.eur_rate is None:
        return (Issue(IssueKind.MISSING_RATE, transaction, rate.currency),)
    if rate.is_provisional:
        return (Issue(IssueKind.UNPUBLISHED_RATE, transaction, rate.currency),)
    return ()


def convert_denomination(amount: Decimal, currency: str, target_currency: str) -> Decimal | None:
    """Convert between units of one currency, such as GBX and GBP; None for two currencies."""
    if currency == target_currency:
        return amount
    if MAJOR_CURRENCY_BY_MINOR_UNIT.get(currency) == target_currency:
        return amount / 100
    if MAJOR_CURRENCY_BY_MINOR_UNIT.get(target_currency) == currency:
        return amount * 100
    return None
