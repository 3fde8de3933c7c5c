"""Dividend payments in euros, and their totals."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from plusvalo.domain.performance.history import PortfolioHistory
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.transactions import Income
from plusvalo.domain.values import ZERO, round_to_cents

_Key = TypeVar("_Key", bound=Hashable)


@dataclass(frozen=True, slots=True)
class DividendAmounts:
    gross_eur: Decimal
    withholding_eur: Decimal

    @property
    def net_eur(self) -> Decimal:
        return self.gross_eur - self.withholding_eur


@dataclass(frozen=True, slots=True)
class DividendPayment(DividendAmounts):
    """A reversal has negative amounts."""

    payment_date: date
    asset_id: UUID | None


def sum_payments(payments: Sequence[DividendAmounts]) -> DividendAmounts:
    return DividendAmounts(
        round_to_cents(sum((payment.gross_eur for payment in payments), ZERO)),
        round_to_cents(sum((payment.withholding_eur for payment in payments), ZERO)),
    )


def group_payments(
    payments: Iterable[DividendPayment], get_key: Callable[[DividendPayment], _Key]
) -> defaultdict[_Key, list[DividendPayment]]:
    groups: defaultdict[_Key, list[DividendPayment]] = defaultdict(list)
    for payment in payments:
        groups[get_key(payment)].append(payment)
    return groups


def list_received_dividends(
    history: PortfolioHistory, rates: ValuationRates
) -> list[DividendPayment]:
    """Return the payments in date order, without those whose currency has no rate."""
    payments = []
    for dividend in history.dividends:
        rate = rates.find_rate(dividend.currency, dividend.trade_date, dividend.eur_rate)
        if rate is None:
            continue
        sign = 1 if isinstance(dividend, Income) else -1
        withholding = dividend.spanish_withholding + dividend.foreign_withholding
        gross_eur = round_to_cents(sign * dividend.amount / rate)
        withholding_eur = round_to_cents(sign * withholding / rate)
        payments.append(
            DividendPayment(gross_eur, withholding_eur, dividend.trade_date, dividend.asset_id)
        )
    return payments
