"""The entry point of this package: every performance figure of one user on one day."""

from collections import Counter
from collections.abc import Collection, Iterator, Sequence
from dataclasses import replace
from datetime import date
from decimal import Decimal
from operator import attrgetter
from uuid import UUID

from plusvalo.domain.assets import Asset
from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.performance.charts import ChartRange
from plusvalo.domain.performance.dividend_forecast import forecast_dividends
from plusvalo.domain.performance.dividends import (
    DividendPayment,
    group_payments,
    list_received_dividends,
    sum_payments,
)
from plusvalo.domain.performance.history import MarketPrices, PortfolioHistory, ScopeHistory
from plusvalo.domain.performance.price_chart import PriceChart, build_price_chart
from plusvalo.domain.performance.prices import PriceHistory
from plusvalo.domain.performance.quotes import (
    DayChange,
    Quote,
    find_day_change,
    find_quote,
    select_pricing_transactions,
)
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.performance.replay import replay_scope
from plusvalo.domain.performance.series import (
    DailySeries,
    build_daily_series,
    calculate_closing_value,
)
from plusvalo.domain.performance.valuation import (
    Holding,
    Valuation,
    value_portfolios,
    value_position,
)
from plusvalo.domain.portfolios import PortfolioKind
from plusvalo.domain.transactions import Trade
from plusvalo.domain.values import ZERO


class Tracker:
    """Replays `ledger` once and memoizes valuations and series.

    A `portfolio_id` of None means all portfolios but the simulated ones. With `quoted_asset_ids`,
    only the transactions that their quotes need are replayed, and no other figure is meaningful.
    """

    def __init__(
        self,
        ledger: Ledger,
        market_prices: MarketPrices,
        fx_rates: FxRateTable,
        today: date,
        quoted_asset_ids: Collection[UUID] | None = None,
    ) -> None:
        self.rates = ValuationRates(fx_rates, ledger.transactions)
        if quoted_asset_ids is not None:
            transactions = select_pricing_transactions(
                ledger.transactions, quoted_asset_ids, market_prices, today
            )
            ledger = replace(ledger, transactions=transactions)
        self.ledger = ledger
        self.market_prices = market_prices
        self.today = today
        self.transaction_counts = Counter(map(attrgetter("portfolio_id"), ledger.transactions))
        self._scopes = {
            scope_id: replay_scope(
                ledger.build_scope(scope_id), ledger.assets, market_prices, self.rates, today
            )
            for scope_id in ledger.list_scope_ids()
        }
        self._valuations: dict[UUID | None, Valuation] = {}
        self._series: dict[UUID, DailySeries | None] = {}

    def get_valuation(self, portfolio_id: UUID | None = None) -> Valuation:
        if portfolio_id not in self._valuations:
            histories = list(map(self._get_history, self._select_portfolio_ids(portfolio_id)))
            holdings = self._list_holdings(portfolio_id)
            self._valuations[portfolio_id] = value_portfolios(histories, holdings, self.today)
        return self._valuations[portfolio_id]

    def get_series(self, portfolio_id: UUID) -> DailySeries | None:
        """Return the daily series, or None if the portfolio is unused or cannot be valued."""
        value_eur = self.get_valuation(portfolio_id).value_eur
        if value_eur is None:
            return None
        if portfolio_id not in self._series:
            history, prices = self._get_history(portfolio_id), self._get_scope(portfolio_id).prices
            self._series[portfolio_id] = build_daily_series(
                history, prices, self.rates, self.today, value_eur
            )
        return self._series[portfolio_id]

    def calculate_closing_value(self, portfolio_id: UUID | None, day: date) -> Decimal:
        """Return the value in euros at the end of `day`."""
        value_eur = ZERO
        for selected_id in self._select_portfolio_ids(portfolio_id):
            history, prices = self._get_history(selected_id), self._get_scope(selected_id).prices
            value_eur += calculate_closing_value(history, prices, self.rates, day)
        return value_eur

    def iterate_session_changes(
        self, portfolio_id: UUID | None, session_date: date
    ) -> Iterator[tuple[Asset, DayChange]]:
        """Yield the change of each position whose asset has a close on `session_date`."""
        for selected_id in self._select_portfolio_ids(portfolio_id):
            prices = self._get_scope(selected_id).prices
            for asset_id, position in self._get_history(selected_id).positions.items():
                change = find_day_change(position, prices[asset_id], self.rates, session_date)
                if change and change.move.session_date == session_date:
                    yield self.ledger.assets[asset_id], change

    def list_held_asset_ids(self) -> set[UUID]:
        """Return the assets that any portfolio holds, simulated ones included."""
        return {
            asset_id
            for history in map(self._get_history, self.ledger.portfolios)
            for asset_id, position in history.positions.items()
            if position.quantity > 0
        }

    def get_price_history(self, asset_id: UUID, portfolio_id: UUID | None = None) -> PriceHistory:
        """Without `portfolio_id`, prefer a taxed portfolio's trades and a simulated one's last."""
        if portfolio_id is not None:
            return self._get_scope(portfolio_id).prices[asset_id]
        portfolios = sorted(
            self.ledger.portfolios.values(),
            key=lambda item: (not item.include_in_tax, item.kind == PortfolioKind.SIMULATED),
        )
        for portfolio in portfolios:
            if asset_id in self._get_history(portfolio.id).positions:
                return self._get_scope(portfolio.id).prices[asset_id]
        return self.market_prices.build_price_history(asset_id)

    def find_quote(self, asset_id: UUID, portfolio_id: UUID | None = None) -> Quote | None:
        """Return the asset's current price, using the trades of the portfolio's tax scope."""
        prices = self.get_price_history(asset_id, portfolio_id)
        return find_quote(prices, self.ledger.assets[asset_id].currency, self.rates, self.today)

    def build_price_chart(
        self, asset_id: UUID, chart_range: ChartRange, max_point_count: int
    ) -> PriceChart:
        trades = (
            details
            for transaction in self.ledger.transactions
            if isinstance(details := transaction.details, Trade) and details.asset_id == asset_id
        )
        quote = self.find_quote(asset_id)
        return build_price_chart(
            self.get_price_history(asset_id),
            trades,
            quote.price.currency if quote else self.ledger.assets[asset_id].currency,
            self.rates,
            chart_range.get_start_date(self.today),
            self.today,
            max_point_count,
        )

    def list_dividends(self, portfolio_id: UUID | None = None) -> list[DividendPayment]:
        """Return the payments received, newest first."""
        payments = [
            payment
            for selected_id in self._select_portfolio_ids(portfolio_id)
            for payment in list_received_dividends(self._get_history(selected_id), self.rates)
        ]
        return sorted(payments, key=attrgetter("payment_date"), reverse=True)

    def forecast_dividends(self, portfolio_id: UUID | None = None) -> list[DividendPayment]:
        """Return the next twelve months' payments, one per date and asset, nearest first."""
        payments = [
            payment
            for selected_id in self._select_portfolio_ids(portfolio_id)
            for payment in forecast_dividends(
                self._get_scope(selected_id), selected_id, self.rates, self.today
            )
        ]
        payments.sort(key=attrgetter("payment_date"))
        groups = group_payments(payments, lambda item: (item.payment_date, item.asset_id))
        totals = {key: sum_payments(group) for key, group in groups.items()}
        return [
            DividendPayment(total.gross_eur, total.withholding_eur, payment_date, asset_id)
            for (payment_date, asset_id), total in totals.items()
        ]

    def _select_portfolio_ids(self, portfolio_id: UUID | None) -> Sequence[UUID]:
        if portfolio_id is not None:
            return [portfolio_id]
        portfolios = self.ledger.portfolios.values()
        return [item.id for item in portfolios if item.kind != PortfolioKind.SIMULATED]

    def _get_scope(self, portfolio_id: UUID) -> ScopeHistory:
        return self._scopes[self.ledger.get_scope_id(portfolio_id)]

    def _get_history(self, portfolio_id: UUID) -> PortfolioHistory:
        return self._get_scope(portfolio_id).portfolios[portfolio_id]

    def _list_holdings(self, portfolio_id: UUID | None) -> list[Holding]:
        if portfolio_id is None:
            valuations = map(self.get_valuation, self._select_portfolio_ids(None))
            return [holding for valuation in valuations for holding in valuation.holdings]
        assets, prices = self.ledger.assets, self._get_scope(portfolio_id).prices
        return [
            value_position(
                portfolio_id, assets[asset_id], position, prices[asset_id], self.rates, self.today
            )
            for asset_id, position in self._get_history(portfolio_id).positions.items()
            if position.quantity > 0
        ]
