"""Builds a history in memory and runs the tax calculation on it."""

from dataclasses import replace
from datetime import date
from decimal import Decimal
from itertools import count
from uuid import UUID

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.ordering import sort_transactions
from plusvalo.domain.portfolios import Portfolio
from plusvalo.domain.tax.calculation import calculate_tax
from plusvalo.domain.tax.offsets import LossGroup
from plusvalo.domain.transactions import DETAILS_ADAPTER, Transaction

IMPORT_ID = UUID(int=2**100)


def parse_decimals(*values):
    return tuple(map(Decimal, values))


class HistoryBuilder:
    """Transactions default to `portfolio_id`, `asset_id` and euros."""

    def __init__(self, asset_type="share", today="2026-12-15", **asset_fields):
        self._ids = (UUID(int=number) for number in count(1))
        self.today = date.fromisoformat(today)
        self.portfolios = {}
        self.assets = {}
        self.transactions = []
        self.fixings = {}
        self.filed_losses = {}
        self.portfolio_id = self.add_portfolio()
        self.asset_id = self.add_asset(asset_type, **asset_fields)

    def add_portfolio(self, ownership="1", **fields):
        portfolio = Portfolio(
            id=next(self._ids), name="Portfolio", ownership_fraction=Decimal(ownership), **fields
        )
        self.portfolios[portfolio.id] = portfolio
        return portfolio.id

    def add_asset(self, asset_type="share", **fields):
        asset = Asset(
            id=next(self._ids), type=AssetType(asset_type), name="Asset", currency="EUR", **fields
        )
        self.assets[asset.id] = asset
        return asset.id

    def add_rates(self, currency, rate_by_date):
        self.fixings[currency] = {
            date.fromisoformat(day): Decimal(rate) for day, rate in rate_by_date.items()
        }

    def add_filed_loss(self, year, group, amount):
        self.filed_losses[year, LossGroup(group)] = Decimal(amount)

    def build_transaction(self, transaction_type, day, portfolio_id=None, import_id=None, **fields):
        defaults = {"asset_id": self.asset_id, "currency": "EUR"}
        details = DETAILS_ADAPTER.validate_python(
            {"type": transaction_type, "trade_date": day, **defaults, **fields}
        )
        transaction_id = next(self._ids)
        portfolio_id = portfolio_id or self.portfolio_id
        return Transaction(transaction_id, portfolio_id, transaction_id.int, details, import_id)

    def add_transaction(self, transaction_type, day, **fields):
        self.transactions.append(self.build_transaction(transaction_type, day, **fields))
        return self.transactions[-1]

    def add_details(self, portfolio_id, details, **changes):
        transaction_id = next(self._ids)
        details = replace(details, **changes)
        self.transactions.append(
            Transaction(transaction_id, portfolio_id, transaction_id.int, details)
        )

    def add_purchase(self, day, quantity, unit_price, **fields):
        return self.add_transaction("buy", day, quantity=quantity, unit_price=unit_price, **fields)

    def add_sale(self, day, quantity, unit_price, **fields):
        return self.add_transaction("sell", day, quantity=quantity, unit_price=unit_price, **fields)

    def add_gain(self, year, amount):
        """Realise `amount`, which may be negative, on an asset of its own."""
        asset_id = self.add_asset()
        self.add_purchase(f"{year}-01-10", 1, 1_000_000, asset_id=asset_id)
        self.add_sale(f"{year}-06-10", 1, 1_000_000 + Decimal(amount), asset_id=asset_id)

    def add_net_income(self, year, amount):
        if amount > 0:
            self.add_transaction("dividend", f"{year}-05-05", amount=amount)
        else:
            self.add_transaction("fee", f"{year}-05-05", kind="custody", amount=-amount)

    def build_scope(self, scope_id=None):
        ledger = Ledger(self.portfolios, self.assets, sort_transactions(self.transactions))
        return ledger.build_scope(scope_id)

    def calculate_tax(self, scope_id=None):
        scope, fx_rates = self.build_scope(scope_id), FxRateTable(self.fixings)
        return calculate_tax(scope, self.assets, fx_rates, self.filed_losses, self.today, [])

    def assess_year(self, year):
        return self.calculate_tax().assess_year(year)

    def compute_totals(self, year):
        return self.assess_year(year).totals

    def list_sales(self):
        return self.calculate_tax().replay.sales

    def list_open_lots(self, asset_id=None):
        """Return (purchase date, quantity, cost in euros) for each open lot."""
        position = self.calculate_tax().replay.positions[asset_id or self.asset_id]
        return [
            (lot.purchase.details.trade_date.isoformat(), lot.quantity, lot.cost_eur)
            for lot in position.list_open_lots()
        ]
