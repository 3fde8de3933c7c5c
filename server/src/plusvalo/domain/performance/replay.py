"""One pass over a tax scope's transactions that yields positions, cash, flows and trade prices."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping
from datetime import date
from decimal import Decimal
from itertools import groupby
from operator import attrgetter
from typing import assert_never
from uuid import UUID

from plusvalo.domain.assets import Asset
from plusvalo.domain.ledger import TaxScope
from plusvalo.domain.performance.cash import CashAccount
from plusvalo.domain.performance.corporate_actions import CorporateActionReplay
from plusvalo.domain.performance.history import Cost, MarketPrices, PortfolioHistory, ScopeHistory
from plusvalo.domain.performance.prices import Price, PriceOrigin
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.transactions import (
    AssetConversion,
    BonusShares,
    CapitalReturn,
    CashTransfer,
    CustodyTransfer,
    DividendReversal,
    Fee,
    FeeKind,
    Income,
    RightsSale,
    SpinOff,
    Split,
    StakingReward,
    Trade,
    Transaction,
)
from plusvalo.domain.values import CENT

_CashDetails = Income | DividendReversal | CashTransfer | Fee | RightsSale | CapitalReturn
_MonetaryDetails = Trade | StakingReward | _CashDetails
_CashRecorder = Callable[[CashAccount, date, Decimal, str, Decimal], None]


def replay_scope(
    scope: TaxScope,
    assets: Mapping[UUID, Asset],
    market_prices: MarketPrices,
    rates: ValuationRates,
    today: date,
) -> ScopeHistory:
    """Replay the transactions of `scope` up to `today`."""
    replay = _Replay(scope, assets, market_prices, rates)
    for day, transactions in groupby(scope.transactions, key=attrgetter("details.trade_date")):
        if day > today:
            break
        replay.apply_day(day, transactions)
    portfolios = {
        portfolio_id: replay.portfolios[portfolio_id] for portfolio_id in scope.portfolios
    }
    return ScopeHistory(portfolios, replay.prices, replay.actions.unit_changes)


def _find_deposit_currencies(scope: TaxScope, rates: ValuationRates) -> dict[UUID, set[str]]:
    currencies: defaultdict[UUID, set[str]] = defaultdict(set)
    for transaction in scope.transactions:
        details = transaction.details
        if details.type == "deposit" and rates.find_rate(details.currency, details.trade_date):
            currencies[transaction.portfolio_id].add(details.currency)
    return currencies


class _Replay:
    def __init__(
        self,
        scope: TaxScope,
        assets: Mapping[UUID, Asset],
        market_prices: MarketPrices,
        rates: ValuationRates,
    ) -> None:
        self._assets = assets
        self._rates = rates
        self.portfolios: defaultdict[UUID, PortfolioHistory] = defaultdict(
            lambda: PortfolioHistory(CashAccount((), rates))
        )
        for portfolio_id, currencies in _find_deposit_currencies(scope, rates).items():
            self.portfolios[portfolio_id] = PortfolioHistory(CashAccount(currencies, rates))
        self.prices = {asset_id: market_prices.build_price_history(asset_id) for asset_id in assets}
        self.actions = CorporateActionReplay(self.portfolios, self.prices, assets, rates)

    def apply_day(self, day: date, transactions: Iterable[Transaction]) -> None:
        portfolio_ids: set[UUID] = set()
        transaction_taxes: list[tuple[UUID, Fee]] = []
        for transaction in transactions:
            portfolio_id, details = transaction.portfolio_id, transaction.details
            portfolio_ids.add(portfolio_id)
            self._apply_transaction(transaction)
            if isinstance(details, Fee) and details.kind == FeeKind.TRANSACTION_TAX:
                transaction_taxes.append((portfolio_id, details))
        # Applied last, since a statement may list the tax before its purchase.
        for portfolio_id, fee in transaction_taxes:
            self._change_cost(self.portfolios[portfolio_id], fee, fee.amount)
        for portfolio_id in portfolio_ids:
            history = self.portfolios[portfolio_id]
            history.first_date = history.first_date or day
            history.cash.close_day(day)

    def _apply_transaction(self, transaction: Transaction) -> None:
        portfolio_id = transaction.portfolio_id
        match details := transaction.details:
            case Trade():
                self._apply_trade(self.portfolios[portfolio_id], details)
            case StakingReward():
                self._apply_staking_reward(self.portfolios[portfolio_id], details)
            case Split():
                self.actions.apply_split(details)
            case BonusShares():
                self.actions.apply_bonus_shares(portfolio_id, details)
            case AssetConversion():
                self.actions.apply_conversion(portfolio_id, details)
            case SpinOff():
                self.actions.apply_spin_off(portfolio_id, details)
            case CustodyTransfer():
                self.actions.apply_custody_transfer(portfolio_id, details)
            case _:
                self._apply_cash_transaction(self.portfolios[portfolio_id], details)

    def _apply_trade(self, history: PortfolioHistory, trade: Trade) -> None:
        gross_amount = trade.get_gross_amount()
        fee_currency = trade.fee_currency or trade.currency
        position = history.positions[trade.asset_id]
        if trade.type == "buy":
            cost = self._convert_cost(trade, trade.asset_id, gross_amount, trade.currency)
            if trade.fees:
                fee_cost = self._convert_cost(trade, trade.asset_id, trade.fees, fee_currency)
                cost = cost.add_cost(fee_cost)
            position.add_units(trade.trade_date, trade.quantity, cost)
            amount = -gross_amount
        else:
            position.remove_units(trade.trade_date, trade.quantity)
            amount = gross_amount - trade.spanish_withholding
        self._record_cash(CashAccount.record_movement, history, trade, amount, trade.currency)
        if trade.fees:
            self._record_cash(
                CashAccount.record_movement, history, trade, -trade.fees, fee_currency
            )
        self._record_price(trade, _get_trade_price(trade))

    def _apply_staking_reward(self, history: PortfolioHistory, reward: StakingReward) -> None:
        value = reward.quantity * reward.unit_price
        cost = self._convert_cost(reward, reward.asset_id, value, reward.currency)
        history.positions[reward.asset_id].add_units(reward.trade_date, reward.quantity, cost)
        self._record_price(reward, reward.unit_price)

    def _apply_cash_transaction(self, history: PortfolioHistory, details: _CashDetails) -> None:
        record: _CashRecorder = CashAccount.record_income
        match details:
            case CashTransfer():
                record = CashAccount.record_transfer
                amount = details.amount if details.type == "deposit" else -details.amount
            case Income() | DividendReversal():
                amount = details.amount - details.spanish_withholding - details.foreign_withholding
                amount = amount if isinstance(details, Income) else -amount
                if details.type != "interest":
                    history.dividends.append(details)
            case Fee():
                amount = -details.amount
            case RightsSale():
                amount = details.amount - details.fees - details.spanish_withholding
            case CapitalReturn():
                amount = details.amount
                self._change_cost(history, details, -amount)
            case _:
                assert_never(details)
        self._record_cash(record, history, details, amount, details.currency)

    def _record_price(self, details: Trade | StakingReward, value: Decimal) -> None:
        price = Price(value, details.currency, details.trade_date, PriceOrigin.TRADE)
        self.prices[details.asset_id].record_trade_price(details.trade_date, price)

    def _record_cash(
        self,
        record: _CashRecorder,
        history: PortfolioHistory,
        details: _MonetaryDetails,
        amount: Decimal,
        currency: str,
    ) -> None:
        rate = self._find_rate(details, currency)
        if rate is None:
            history.missing_rate_currencies.add(currency)
        else:
            record(history.cash, details.trade_date, amount, currency, amount / rate)

    def _change_cost(
        self, history: PortfolioHistory, details: Fee | CapitalReturn, amount: Decimal
    ) -> None:
        """Add the signed `amount` to the cost of the open position that `details` names."""
        if details.asset_id is None:
            return
        position = history.positions.get(details.asset_id)
        if position is not None and position.quantity > 0:
            change = self._convert_cost(details, details.asset_id, amount, details.currency)
            position.cost = position.cost.add_cost(change)

    def _find_rate(self, details: _MonetaryDetails, currency: str) -> Decimal | None:
        manual_rate = details.eur_rate if currency == details.currency else None
        return self._rates.find_rate(currency, details.trade_date, manual_rate)

    def _convert_cost(
        self, details: _MonetaryDetails, asset_id: UUID, amount: Decimal, currency: str
    ) -> Cost:
        rate = self._find_rate(details, currency)
        amount_eur = None if rate is None else amount / rate
        asset_currency = self._assets[asset_id].currency
        if asset_currency == currency:
            return Cost(amount, amount_eur)
        asset_rate = self._find_rate(details, asset_currency)
        if amount_eur is None or asset_rate is None:
            return Cost(None, amount_eur)
        return Cost(amount_eur * asset_rate, amount_eur)


def _get_trade_price(trade: Trade) -> Decimal:
    """Return the price that `trade` implies.

    `unit_price` is the more precise figure when `gross_amount` differs from the product only by
    its rounding to cents.
    """
    gross_amount = trade.get_gross_amount()
    is_consistent = abs(trade.quantity * trade.unit_price - gross_amount) < CENT
    return trade.unit_price if is_consistent else gross_amount / trade.quantity
