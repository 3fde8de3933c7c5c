"""Builds a Tracker from transactions in the API's format, without a database."""

from datetime import date
from decimal import Decimal
from uuid import uuid4

import numpy as np

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.ordering import sort_transactions
from plusvalo.domain.performance.history import MarketPrices
from plusvalo.domain.performance.prices import CloseSeries, Price, PriceOrigin
from plusvalo.domain.performance.tracker import Tracker
from plusvalo.domain.portfolios import Portfolio
from plusvalo.domain.transactions import DETAILS_ADAPTER, Transaction


def build_close_series(close_by_date, currency="EUR"):
    days = sorted(close_by_date)
    return CloseSeries(
        currency,
        np.array([date.fromisoformat(day).toordinal() for day in days], dtype=np.int64),
        np.array([close_by_date[day] for day in days], dtype=np.float64),
    )


class TrackerBuilder:
    """Starts with one portfolio and one share in euros, which are the defaults of each method."""

    def __init__(self):
        self.portfolios = {}
        self.assets = {}
        self.transactions = []
        self.closes = {}
        self.manual_prices = {}
        self.fixings = {}
        self.portfolio_id = self.add_portfolio()
        self.asset_id = self.add_asset()

    def add_portfolio(self, **fields):
        portfolio = Portfolio(id=uuid4(), name="Main", **fields)
        self.portfolios[portfolio.id] = portfolio
        return portfolio.id

    def add_asset(self, asset_type="share", currency="EUR"):
        asset = Asset(id=uuid4(), type=AssetType(asset_type), name="Example", currency=currency)
        self.assets[asset.id] = asset
        return asset.id

    def add_transaction(self, transaction_type, trade_date, portfolio_id=None, **fields):
        defaults = {"asset_id": self.asset_id, "currency": "EUR"}
        details = DETAILS_ADAPTER.validate_python(
            {"type": transaction_type, "trade_date": trade_date, **defaults, **fields}
        )
        self.transactions.append(
            Transaction(uuid4(), portfolio_id or self.portfolio_id, len(self.transactions), details)
        )

    def add_buy(self, trade_date, quantity, unit_price, **fields):
        self.add_transaction("buy", trade_date, quantity=quantity, unit_price=unit_price, **fields)

    def add_sale(self, trade_date, quantity, unit_price, **fields):
        self.add_transaction("sell", trade_date, quantity=quantity, unit_price=unit_price, **fields)

    def add_split(self, trade_date, new_units, old_units, **fields):
        self.add_transaction(
            "split", trade_date, new_units=new_units, old_units=old_units, **fields
        )

    def add_manual_price(self, price_date, value):
        price = Price(Decimal(value), "EUR", date.fromisoformat(price_date), PriceOrigin.MANUAL)
        self.manual_prices.setdefault(self.asset_id, []).append(price)

    def set_closes(self, close_by_date, currency="EUR", asset_id=None):
        self.closes[asset_id or self.asset_id] = build_close_series(close_by_date, currency)

    def set_rates(self, currency, rate_by_date):
        self.fixings[currency] = {
            date.fromisoformat(day): Decimal(rate) for day, rate in rate_by_date.items()
        }

    def build_tracker(self, today="2025-12-31", quoted_asset_ids=None):
        return Tracker(
            Ledger(self.portfolios, self.assets, sort_transactions(self.transactions)),
            MarketPrices(self.closes, self.manual_prices),
            FxRateTable(self.fixings),
            date.fromisoformat(today),
            quoted_asset_ids,
        )

    def build_valuation(self, today="2025-12-31"):
        return self.build_tracker(today).get_valuation(self.portfolio_id)

    def build_holding(self, today="2025-12-31"):
        (holding,) = self.build_valuation(today).holdings
        return holding

    def build_series(self, today="2025-12-31"):
        return self.build_tracker(today).get_series(self.portfolio_id)

    def measure_history(self, today="2025-12-31"):
        return self.build_series(today).measure_period(date.min, date.max)
