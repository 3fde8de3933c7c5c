"""A portfolio's cash, and the flows between the portfolio and its owner."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from decimal import Decimal

from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.values import ZERO


class CashAccount:
    """Balances in euros and in each of `deposit_currencies`; other currencies settle in euros.

    With no `deposit_currencies` the portfolio holds no cash: each payment is an inflow from the
    owner, and each receipt an outflow.
    """

    def __init__(self, deposit_currencies: Collection[str], rates: ValuationRates) -> None:
        self._rates = rates
        self.has_deposits = bool(deposit_currencies)
        currencies = ["EUR", *sorted(deposit_currencies)] if deposit_currencies else []
        self.balances = dict.fromkeys(currencies, ZERO)
        self.balance_history: defaultdict[str, dict[date, Decimal]] = defaultdict(dict)
        self.inflows_eur: defaultdict[date, Decimal] = defaultdict(Decimal)
        self.outflows_eur: defaultdict[date, Decimal] = defaultdict(Decimal)
        self.net_income_eur: defaultdict[date, Decimal] = defaultdict(Decimal)

    def record_flow(self, day: date, amount_eur: Decimal) -> None:
        """Record value that enters (`amount_eur` > 0) or leaves the portfolio."""
        if amount_eur > 0:
            self.inflows_eur[day] += amount_eur
        elif amount_eur < 0:
            self.outflows_eur[day] -= amount_eur

    def record_movement(
        self, day: date, amount: Decimal, currency: str, amount_eur: Decimal
    ) -> None:
        """Record a receipt (`amount` > 0) or a payment."""
        if not self.has_deposits:
            self.record_flow(day, -amount_eur)
        elif currency in self.balances:
            self.balances[currency] += amount
        else:
            self.balances["EUR"] += amount_eur

    def record_income(self, day: date, amount: Decimal, currency: str, amount_eur: Decimal) -> None:
        """Record a receipt (`amount` > 0) or a fee for which no units change hands."""
        self.record_movement(day, amount, currency, amount_eur)
        self.net_income_eur[day] += amount_eur

    def record_transfer(
        self, day: date, amount: Decimal, currency: str, amount_eur: Decimal
    ) -> None:
        """Record a deposit (`amount` > 0) or a withdrawal.

        Without deposits a withdrawal is ignored: the sale that funded it was already an outflow.
        """
        if self.has_deposits:
            self.record_movement(day, amount, currency, amount_eur)
            self.record_flow(day, amount_eur)

    def close_day(self, day: date) -> None:
        """Cover each overdraft from the other balances, then by an implied deposit."""
        for currency, balance in self.balances.items():
            if balance < 0:
                self.balances[currency] = ZERO
                self._cover_overdraft(day, -balance / self._get_rate(currency, day))
        for currency, balance in self.balances.items():
            self.balance_history[currency][day] = balance

    def get_balance_eur(self, day: date) -> Decimal:
        """Return the final balances at the rates of `day`."""
        balances = self.balances.items()
        return sum((balance / self._get_rate(code, day) for code, balance in balances), ZERO)

    def _cover_overdraft(self, day: date, overdraft_eur: Decimal) -> None:
        for currency, balance in self.balances.items():
            if balance > 0:
                rate = self._get_rate(currency, day)
                self.balances[currency] = max(balance - overdraft_eur * rate, ZERO)
                overdraft_eur = max(overdraft_eur - balance / rate, ZERO)
        self.record_flow(day, overdraft_eur)

    def _get_rate(self, currency: str, day: date) -> Decimal:
        rate = self._rates.find_rate(currency, day)
        if rate is None:
            raise ValueError(f"deposit_currencies contains {currency}, which has no rate")
        return rate
