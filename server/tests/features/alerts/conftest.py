from datetime import timedelta
from decimal import Decimal

import pytest

from plusvalo.features.alerts.jobs import evaluate_alerts
from plusvalo.features.market_data.closes import store_closes, store_listings
from plusvalo.providers.market_data.protocol import Listing
from tests.support.api_user import build_trade_body


class Investor:
    """A user who bought 10 shares at 100 EUR on 5 January 2026."""

    def __init__(self, user):
        self.user = user
        self.context = user.context
        self.portfolio_id = user.create_portfolio()
        self.asset_id = self.create_listed_asset("test:EXA")
        self.create_trade("buy", "2026-01-05", "10", "100")

    def create_listed_asset(self, source_id, **fields):
        with self.context.session_factory.begin() as session:
            store_listings(session, [Listing(quote_source_id=source_id, name="A", currency="EUR")])
        return self.user.create_asset(quoteSourceId=source_id, **fields)

    def create_trade(self, trade_type, trade_date, quantity, unit_price, asset_id=None):
        asset_id = asset_id or self.asset_id
        body = build_trade_body(trade_type, asset_id, trade_date, quantity, unit_price)
        return self.user.create_transaction(self.portfolio_id, body)

    def create_transaction(self, **fields):
        body = {"tradeDate": self.context.clock.get_today().isoformat(), **fields}
        return self.user.create_transaction(self.portfolio_id, body)

    def create_split(self, new_units):
        self.create_transaction(
            type="split", assetId=self.asset_id, newUnits=new_units, oldUnits="1"
        )

    def build_price_rule(self, threshold="120", kind="price_above"):
        return {"kind": kind, "assetId": self.asset_id, "threshold": threshold}

    def create_price_rule(self, threshold="120", kind="price_above"):
        return self.user.post_json("/alert-rules", self.build_price_rule(threshold, kind))["id"]

    def store_closes(self, *closes, source_id="test:EXA"):
        """Store one close per calendar day, the last one for today."""
        today = self.context.clock.get_today()
        close_by_date = {
            today - timedelta(days=age): Decimal(close) for age, close in enumerate(closes[::-1])
        }
        with self.context.session_factory.begin() as session:
            store_closes(session, source_id, close_by_date)

    def advance_days(self, day_count):
        self.context.clock.advance_time(timedelta(days=day_count))

    def evaluate_sessions(self, *closes):
        """Store each of `closes` on a new day, and evaluate after each."""
        for close in closes:
            self.advance_days(1)
            self.store_closes(close)
            evaluate_alerts(self.context)

    def evaluate_feed(self):
        evaluate_alerts(self.context)
        return self.user.get_json("/alerts")["items"]

    def evaluate_kinds(self):
        """Return the kinds in the feed after an evaluation, oldest first."""
        return [alert["kind"] for alert in reversed(self.evaluate_feed())]


@pytest.fixture
def investor(pro_user):
    return Investor(pro_user)


@pytest.fixture
def free_investor(user):
    return Investor(user)
