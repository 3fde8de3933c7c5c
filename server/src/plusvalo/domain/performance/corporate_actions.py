"""Transactions that change units without moving cash. None of them changes a scope's value."""

from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.assets import Asset
from plusvalo.domain.holdings import CORPORATE_ACTION_TOLERANCE
from plusvalo.domain.performance.history import NO_COST, Cost, PortfolioHistory, Position
from plusvalo.domain.performance.prices import Price, PriceHistory, PriceOrigin
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.transactions import (
    AssetConversion,
    BonusShares,
    CustodyTransfer,
    SpinOff,
    Split,
)
from plusvalo.domain.values import ONE, ZERO


class CorporateActionReplay:
    def __init__(
        self,
        portfolios: Mapping[UUID, PortfolioHistory],
        prices: Mapping[UUID, PriceHistory],
        assets: Mapping[UUID, Asset],
        rates: ValuationRates,
    ) -> None:
        self._portfolios = portfolios
        self._prices = prices
        self._assets = assets
        self._rates = rates
        self._last_reports: dict[tuple[UUID, UUID | None], tuple[UUID, date]] = {}
        self.unit_changes: list[Split | AssetConversion] = []

    def apply_split(self, split: Split) -> None:
        for position in self._list_open_positions(split.asset_id):
            position.set_quantity(split.trade_date, split.scale_quantity(position.quantity))
        self._prices[split.asset_id].record_adjustment(
            split.trade_date, Decimal(split.old_units), Decimal(split.new_units)
        )
        self.unit_changes.append(split)

    def apply_bonus_shares(self, portfolio_id: UUID, bonus: BonusShares) -> None:
        position = self._portfolios[portfolio_id].positions[bonus.asset_id]
        if position.quantity > 0 and self._register_report(portfolio_id, bonus):
            self._prices[bonus.asset_id].record_adjustment(
                bonus.trade_date, position.quantity, position.quantity + bonus.quantity
            )
        position.add_units(bonus.trade_date, bonus.quantity, NO_COST)

    def apply_conversion(self, portfolio_id: UUID, conversion: AssetConversion) -> None:
        day = conversion.trade_date
        positions = self._portfolios[portfolio_id].positions
        cost = positions[conversion.asset_id].remove_units(day, conversion.quantity)
        if (value_eur := conversion.market_value_eur) is not None:
            for asset_id, quantity in (
                (conversion.asset_id, conversion.quantity),
                (conversion.target_asset_id, conversion.target_quantity),
            ):
                price = Price(value_eur / quantity, "EUR", day, PriceOrigin.TRADE)
                self._prices[asset_id].record_trade_price(day, price)
        else:
            self._derive_target_price(conversion, conversion.quantity)
        self._add_target_units(portfolio_id, conversion, cost)
        if conversion.type == "asset_exchange":
            self.unit_changes.append(conversion)

    def apply_spin_off(self, portfolio_id: UUID, spin_off: SpinOff) -> None:
        position = self._portfolios[portfolio_id].positions[spin_off.asset_id]
        if self._register_report(portfolio_id, spin_off):
            self._derive_target_price(spin_off, position.quantity * spin_off.cost_fraction)
            self._prices[spin_off.asset_id].record_adjustment(
                spin_off.trade_date, ONE - spin_off.cost_fraction, ONE
            )
        self._add_target_units(portfolio_id, spin_off, position.remove_cost(spin_off.cost_fraction))

    def apply_custody_transfer(self, portfolio_id: UUID, transfer: CustodyTransfer) -> None:
        """Move the units at their cost. Their market value is a flow of both portfolios."""
        day = transfer.trade_date
        source = self._portfolios[portfolio_id]
        target = self._portfolios[transfer.target_portfolio_id]
        target.first_date = target.first_date or day
        cost = source.positions[transfer.asset_id].remove_units(day, transfer.quantity)
        target.positions[transfer.asset_id].add_units(day, transfer.quantity, cost)
        price = self._prices[transfer.asset_id].find_price(day)
        if value_eur := self._calculate_value(price, transfer.quantity, "EUR", day):
            source.cash.record_flow(day, -value_eur)
            target.cash.record_flow(day, value_eur)

    def _list_open_positions(self, asset_id: UUID) -> list[Position]:
        positions = (history.positions.get(asset_id) for history in self._portfolios.values())
        return [position for position in positions if position and position.quantity > 0]

    def _register_report(self, portfolio_id: UUID, action: BonusShares | SpinOff) -> bool:
        """Return False if another portfolio has already reported `action`."""
        key = (action.asset_id, action.target_asset_id if isinstance(action, SpinOff) else None)
        reporter_id, report_date = self._last_reports.get(key, (portfolio_id, date.min))
        is_recent = action.trade_date - report_date <= CORPORATE_ACTION_TOLERANCE
        if is_recent and reporter_id != portfolio_id:
            return False
        self._last_reports[key] = (portfolio_id, action.trade_date)
        return True

    def _calculate_value(
        self, price: Price | None, quantity: Decimal, currency: str, day: date
    ) -> Decimal | None:
        if price is None:
            return None
        return self._rates.convert_amount(quantity * price.value, price.currency, currency, day)

    def _derive_target_price(
        self, action: AssetConversion | SpinOff, source_quantity: Decimal
    ) -> None:
        """Price the target so that its value grows by that of `source_quantity` source units."""
        day = action.trade_date
        price = self._prices[action.asset_id].find_price(day)
        if price is None or source_quantity == 0:
            return
        target_prices = self._prices[action.target_asset_id]
        value, quantity = source_quantity * price.value, action.target_quantity
        held_positions = self._list_open_positions(action.target_asset_id)
        held_quantity = sum((position.quantity for position in held_positions), ZERO)
        target_price = target_prices.find_price(day)
        if held_value := self._calculate_value(target_price, held_quantity, price.currency, day):
            value, quantity = value + held_value, quantity + held_quantity
        target_prices.record_trade_price(
            day, Price(value / quantity, price.currency, price.price_date, PriceOrigin.TRADE)
        )

    def _add_target_units(
        self, portfolio_id: UUID, action: AssetConversion | SpinOff, cost: Cost
    ) -> None:
        currency = self._assets[action.asset_id].currency
        target_currency = self._assets[action.target_asset_id].currency
        amount = cost.amount
        if target_currency == "EUR":
            amount = cost.amount_eur
        elif amount is not None:
            amount = self._rates.convert_amount(
                amount, currency, target_currency, action.trade_date
            )
        position = self._portfolios[portfolio_id].positions[action.target_asset_id]
        position.add_units(action.trade_date, action.target_quantity, Cost(amount, cost.amount_eur))
