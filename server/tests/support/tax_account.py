"""A user with one portfolio and one asset, for tests of the tax and planning routes."""

from tests.support.api_user import build_trade_body, parse_success


def select_fields(body, *names):
    return tuple(body[name] for name in names)


class TaxAccount:
    """Requests default to `portfolio_id`, `asset_id` and euros."""

    def __init__(self, user):
        self.user = user
        self.portfolio_id = user.create_portfolio()
        self.asset_id = user.create_asset()

    def add_trade(self, trade_type, day, quantity, unit_price, portfolio_id=None, **fields):
        body = build_trade_body(trade_type, self.asset_id, day, str(quantity), str(unit_price))
        return self.user.create_transaction(portfolio_id or self.portfolio_id, body | fields)

    def add_purchase(self, day, quantity, unit_price, **fields):
        return self.add_trade("buy", day, quantity, unit_price, **fields)

    def add_sale(self, day, quantity, unit_price, **fields):
        return self.add_trade("sell", day, quantity, unit_price, **fields)

    def add_payment(self, payment_type, day, amount, **fields):
        body = {"type": payment_type, "tradeDate": day, "amount": str(amount), "currency": "EUR"}
        return self.user.create_transaction(self.portfolio_id, body | fields)

    def add_gain(self, year, amount):
        """Realise `amount`, which may be negative, on an asset of its own."""
        asset_id = self.user.create_asset(name=f"Gain of {amount} in {year}")
        self.add_purchase(f"{year}-01-10", 1, 100_000, assetId=asset_id)
        self.add_sale(f"{year}-06-10", 1, 100_000 + amount, assetId=asset_id)

    def set_price(self, value, asset_id=None, day="2026-12-14"):
        path = f"/assets/{asset_id or self.asset_id}/manual-prices/{day}"
        self.user.put(path, json={"value": str(value)}).raise_for_status()

    def put_filed_losses(self, year, gains=None, income=None, **params):
        body = {"gainsLossEur": gains, "incomeLossEur": income}
        return self.user.put(f"/filed-losses/{year}", json=body, params=params)

    def get_report(self, year, **params):
        return self.user.get_json(f"/tax-reports/{year}", **params)

    def list_items(self, path, **params):
        return self.user.get_json(path, **params)["items"]

    def post_trade_terms(self, path, **fields):
        body = {"portfolioId": self.portfolio_id, "assetId": self.asset_id, **fields}
        return self.user.post(path, json=body)

    def simulate_sale(self, **fields):
        return parse_success(self.post_trade_terms("/sale-simulations", **fields))

    def check_purchase(self, **fields):
        return parse_success(self.post_trade_terms("/purchase-checks", **fields))
