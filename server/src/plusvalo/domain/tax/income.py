"""Lines of the income group (arts. 25 and 26), declared gross."""

from collections import defaultdict
from collections.abc import Hashable
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.ledger import TaxScope
from plusvalo.domain.tax.arithmetic import round_amount
from plusvalo.domain.tax.currencies import AppliedRate, RateResolver, list_rate_issues
from plusvalo.domain.tax.results import Payment, PaymentAmounts, PaymentKind
from plusvalo.domain.transactions import (
    DividendReversal,
    Fee,
    FeeKind,
    Income,
    StakingReward,
    Transaction,
)
from plusvalo.domain.values import ZERO

_PaymentDetails = Income | DividendReversal | StakingReward | Fee


def list_payments(scope: TaxScope, rates: RateResolver) -> list[Payment]:
    """Return the payments that do not depend on lots, in the order of their transactions.

    A reversal takes the rate of the equal dividend of that year, so that the two cancel exactly.
    """
    payments: list[Payment] = []
    dividend_rates: defaultdict[Hashable, list[AppliedRate]] = defaultdict(list)
    for transaction in scope.transactions:
        details = transaction.details
        if not isinstance(details, _PaymentDetails):
            continue
        # Of all fees, only those for custody are deductible (art. 26.1.a).
        if isinstance(details, Fee) and details.kind != FeeKind.CUSTODY:
            continue
        rate = rates.resolve_rate(details.currency, details.trade_date, details.eur_rate)
        if details.type == "dividend":
            dividend_rates[_get_dividend_key(transaction.portfolio_id, details)].append(rate)
        elif details.type == "dividend_reversal" and details.eur_rate is None:
            original_rates = dividend_rates[_get_dividend_key(transaction.portfolio_id, details)]
            rate = original_rates.pop() if original_rates else rate
        ownership = scope.get_ownership(transaction.portfolio_id)
        payments.append(_build_payment(transaction, details, rate, ownership))
    return payments


def _get_dividend_key(portfolio_id: UUID, details: Income | DividendReversal) -> Hashable:
    return portfolio_id, details.asset_id, details.trade_date.year, details.currency, details.amount


def _build_payment(
    transaction: Transaction, details: _PaymentDetails, rate: AppliedRate, ownership: Decimal
) -> Payment:
    withholdings = (ZERO, ZERO)
    if isinstance(details, StakingReward):
        kind, amount = PaymentKind.STAKING_REWARD, details.quantity * details.unit_price
    elif isinstance(details, Fee):
        kind, amount = PaymentKind.CUSTODY_FEE, details.amount
    else:
        kind, amount = PaymentKind(details.type), details.amount
        withholdings = (details.spanish_withholding, details.foreign_withholding)
    factor = -ownership if isinstance(details, DividendReversal | Fee) else ownership
    amounts = None
    if rate.eur_rate is not None:
        amounts = PaymentAmounts(
            *[round_amount(value * factor / rate.eur_rate) for value in (amount, *withholdings)]
        )
    issues = list_rate_issues(rate, transaction)
    return Payment(kind, transaction, details.asset_id, rate, amount * factor, amounts, issues)
