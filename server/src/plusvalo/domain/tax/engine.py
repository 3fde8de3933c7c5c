"""Replays a tax scope's transactions, in order, into sales, payments and open positions."""

from collections import deque
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from functools import partial
from operator import attrgetter
from uuid import UUID

from plusvalo.domain.assets import Asset
from plusvalo.domain.ledger import TaxScope
from plusvalo.domain.tax.arithmetic import ZERO_EUR, round_amount, use_high_precision
from plusvalo.domain.tax.corporate_actions import compute_rescalings, sum_spin_off_quantities
from plusvalo.domain.tax.currencies import RateResolver, list_rate_issues
from plusvalo.domain.tax.income import list_payments
from plusvalo.domain.tax.issues import Issue
from plusvalo.domain.tax.lot_queue import LotQueue
from plusvalo.domain.tax.lots import Lot, create_lot
from plusvalo.domain.tax.orders import Order, build_order, build_orders
from plusvalo.domain.tax.position import Position
from plusvalo.domain.tax.results import (
    GainAmounts,
    Payment,
    PaymentAmounts,
    PaymentKind,
    Sale,
    SaleKind,
)
from plusvalo.domain.tax.transaction_taxes import add_transaction_taxes
from plusvalo.domain.transactions import (
    AssetConversion,
    CapitalReturn,
    RightsSale,
    SpinOff,
    StakingReward,
    Trade,
    Transaction,
)
from plusvalo.domain.values import ZERO

# Until this year a sale of rights reduced the cost of the shares (disposición transitoria 29).
_FIRST_YEAR_OF_RIGHTS_AS_GAIN = 2017


@dataclass(frozen=True, slots=True)
class ReplayResult:
    """`sales` and `payments` are sorted by date. `issues` are those that belong to neither.

    `positions` holds the final state of every asset; copy a position before changing it.
    """

    sales: Sequence[Sale]
    payments: Sequence[Payment]
    issues: Sequence[Issue]
    positions: Mapping[UUID, Position]


@use_high_precision
def replay_scope(
    scope: TaxScope,
    assets: Mapping[UUID, Asset],
    rates: RateResolver,
    exempt_purchase: Transaction | None = None,
) -> ReplayResult:
    """`exempt_purchase` opens its lot but is no replacement, which isolates its effect as one."""
    return _Replay(scope, assets, rates).apply_transactions(exempt_purchase)


class _Replay:
    def __init__(self, scope: TaxScope, assets: Mapping[UUID, Asset], rates: RateResolver) -> None:
        self._scope = scope
        self._rates = rates
        self._positions = {asset_id: Position(asset) for asset_id, asset in assets.items()}
        self._orders = build_orders(scope, rates)
        other_transactions = [
            item for item in scope.transactions if not isinstance(item.details, Trade)
        ]
        non_trade_scope = replace(scope, transactions=other_transactions)
        self._issues = add_transaction_taxes(filter(None, self._orders), non_trade_scope, rates)
        self._rescalings = compute_rescalings(scope, other_transactions)
        self._spin_off_quantities = sum_spin_off_quantities(non_trade_scope)
        self._payments = list_payments(non_trade_scope, rates)
        self._sales: list[Sale] = []

    def apply_transactions(self, exempt_purchase: Transaction | None) -> ReplayResult:
        purchases = self._schedule_purchases(exempt_purchase)
        for index, order in enumerate(self._orders):
            if order is None:
                self._apply_other_transaction(index, self._scope.transactions[index])
            elif order.is_sale:
                self._sales.append(self._positions[order.asset_id].sell_units(order))
            else:
                queue, lot = purchases.popleft()
                queue.append_lot(lot)
        self._payments.sort(key=attrgetter("transaction.details.trade_date"))
        return ReplayResult(self._sales, self._payments, self._issues, self._positions)

    def _schedule_purchases(
        self, exempt_purchase: Transaction | None
    ) -> deque[tuple[LotQueue, Lot]]:
        """Create every purchase's lot in advance, because a sale looks ahead for replacements."""
        purchases: deque[tuple[LotQueue, Lot]] = deque()
        for transaction, order in zip(self._scope.transactions, self._orders, strict=True):
            if order is None:
                if rescaling := self._rescalings.get(transaction.id):
                    self._positions[rescaling.asset_id].queue.schedule_rescaling(rescaling.ratio)
            elif not order.is_sale:
                queue = self._positions[order.asset_id].queue
                lot = create_lot(order, is_purchase=transaction is not exempt_purchase)
                purchases.append((queue, lot))
                if lot.is_purchase:
                    queue.schedule_purchase(lot)
        return purchases

    def _apply_other_transaction(self, index: int, transaction: Transaction) -> None:
        if rescaling := self._rescalings.get(transaction.id):
            self._positions[rescaling.asset_id].rescale_units(rescaling)
            return
        match details := transaction.details:
            case AssetConversion():
                ownership = self._scope.get_ownership(transaction.portfolio_id)
                self._positions[details.asset_id].convert_units(
                    details.quantity * ownership,
                    self._positions[details.target_asset_id],
                    details.target_quantity * ownership,
                    details.trade_date,
                )
            case SpinOff() if transaction.id in self._spin_off_quantities:
                self._positions[details.asset_id].spin_off_cost(
                    details.cost_fraction,
                    self._positions[details.target_asset_id],
                    self._spin_off_quantities[transaction.id],
                )
            case StakingReward():
                lot = create_lot(self._build_order(index, transaction, details), is_purchase=False)
                self._positions[details.asset_id].queue.append_lot(lot)
            case RightsSale():
                self._sell_rights(self._build_order(index, transaction, details))
            case CapitalReturn():
                self._return_capital(transaction, details)

    def _build_order(
        self, index: int, transaction: Transaction, details: StakingReward | RightsSale
    ) -> Order:
        ownership = self._scope.get_ownership(transaction.portfolio_id)
        return build_order(index, transaction, _convert_to_trade(details), ownership, self._rates)

    def _sell_rights(self, order: Order) -> None:
        """The whole amount is a gain (art. 37.1.a); before 2017, only its excess over the cost."""
        rate, issues = order.rate, order.issues
        gain_eur = None if rate.eur_rate is None else round_amount(order.proceeds / rate.eur_rate)
        if order.trade_date.year < _FIRST_YEAR_OF_RIGHTS_AS_GAIN and order.proceeds > 0:
            position = self._positions[order.asset_id]
            gain_eur, issues = position.reduce_cost(order.proceeds, rate, issues)
            if gain_eur == 0 and not order.spanish_withholding:
                return
        amounts = None if gain_eur is None else GainAmounts(gain_eur, ZERO_EUR, gain_eur, ZERO_EUR)
        self._sales.append(
            Sale(SaleKind.RIGHTS, order, lots=(), amounts=amounts, wash=None, issues=issues)
        )

    def _return_capital(self, transaction: Transaction, details: CapitalReturn) -> None:
        """The amount reduces the cost, and any excess is income (arts. 25.1.e and 33.3.a)."""
        rate = self._rates.resolve_rate(details.currency, details.trade_date, details.eur_rate)
        amount = details.amount * self._scope.get_ownership(transaction.portfolio_id)
        excess_eur, issues = self._positions[details.asset_id].reduce_cost(
            amount, rate, list_rate_issues(rate, transaction)
        )
        if excess_eur == 0:
            return
        self._payments.append(
            Payment(
                kind=PaymentKind.CAPITAL_RETURN,
                transaction=transaction,
                asset_id=details.asset_id,
                rate=rate,
                amount=amount,
                amounts=None if excess_eur is None else PaymentAmounts(excess_eur),
                issues=issues,
            )
        )


def _convert_to_trade(details: StakingReward | RightsSale) -> Trade:
    """A reward costs the market value declared as income (art. 43.1). Rights consume no units."""
    build_trade = partial(
        Trade,
        asset_id=details.asset_id,
        trade_date=details.trade_date,
        currency=details.currency,
        eur_rate=details.eur_rate,
    )
    if isinstance(details, StakingReward):
        return build_trade(type="buy", quantity=details.quantity, unit_price=details.unit_price)
    return build_trade(
        type="sell",
        quantity=ZERO,
        unit_price=ZERO,
        gross_amount=details.amount,
        fees=details.fees,
        spanish_withholding=details.spanish_withholding,
    )
