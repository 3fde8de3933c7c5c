"""Taxes on purchases that brokers report as separate fees."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.ledger import TaxScope
from plusvalo.domain.tax.currencies import (
    AppliedRate,
    RateResolver,
)
from plusvalo.domain.tax.issues import Issue, IssueKind
from plusvalo.domain.tax.orders import Order
from plusvalo.domain.transactions import Fee, FeeKind, Transaction
from plusvalo.domain.values import ZERO


def add_transaction_taxes(
    orders: Iterable[Order], scope: TaxScope, rates: RateResolver
) -> list[Issue]:
    """Add each transaction tax to the cost of that day's purchases of its asset (art. 35.1.b).

    Purchases in the tax's own portfolio take precedence. Return an issue for each tax that has
    no purchase.
    """
    taxes = [
        (transaction, fee)
        for transaction in scope.transactions
        if isinstance(fee := transaction.details, Fee) and fee.kind == FeeKind.TRANSACTION_TAX
    ]
    if not taxes:
        return []
    purchases_by_day: defaultdict[tuple[UUID | None, date], list[Order]] = defaultdict(list)
    for order in orders:
        if not order.is_sale:
            purchases_by_day[order.asset_id, order.trade_date].append(order)
    issues: list[Issue] = []
    for transaction, fee in taxes:
        purchases = purchases_by_day[fee.asset_id, fee.trade_date]
        if not purchases:
            issues.append(Issue(IssueKind.UNASSIGNED_TRANSACTION_TAX, transaction))
            continue
        portfolio_id = transaction.portfolio_id
        own_purchases = [
            order for order in purchases if order.fills[0].portfolio_id == portfolio_id
        ]
        rate = rates.resolve_rate(fee.currency, fee.trade_date, fee.eur_rate)
        amount = fee.amount * scope.get_ownership(portfolio_id)
        _distribute_fee(own_purchases or purchases, amount, rate, transaction)
    return issues


def _distribute_fee(
    orders: list[Order], amount: Decimal, rate: AppliedRate, transaction: Transaction
) -> None:
    """Divide `amount` among `orders` by euro value, or by quantity if one of them has no value."""
    weights = [
        order.gross_amount / order.rate.eur_rate if order.rate.eur_rate else ZERO
        for order in orders
    ]
    if not all(weights):
        weights = [order.quantity for order in orders]
    total_weight = sum(weights, ZERO)
    for order, weight in zip(orders, weights, strict=True):
        order.add_fee(amount * weight / total_weight, rate, transaction)
