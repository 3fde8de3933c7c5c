"""A signed-in user of the API under test."""

from datetime import timedelta
from functools import partialmethod

from plusvalo.domain.languages import Language
from plusvalo.features.auth.sessions import create_session_token
from plusvalo.features.users.models import Plan
from plusvalo.features.users.service import get_or_create_user, get_user


def parse_success(response):
    assert response.is_success, response.text
    return response.json()


def get_refusal(response):
    return response.status_code, response.json()["code"]


class ApiUser:
    def __init__(self, client, context, email):
        self.client = client
        self.context = context
        self.email = email
        with context.session_factory.begin() as session:
            self.id = get_or_create_user(
                session, email, Language.SPANISH, context.clock.get_now()
            ).id
            self.token = create_session_token(session, context, self.id)

    def request(self, method, path, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def get_json(self, path, **params):
        return parse_success(self.get(path, params=params or None))

    def post_json(self, path, body=None):
        return parse_success(self.post(path, json=body))

    def set_plan(self, plan):
        with self.context.session_factory.begin() as session:
            record = get_user(session, self.id)
            record.plan = Plan(plan)
            record.plan_expires_at = self.context.clock.get_now() + timedelta(days=365)

    def create_portfolio(self, **fields):
        return self.post_json("/portfolios", {"name": "Main", "kind": "real", **fields})["id"]

    def create_asset(self, **fields):
        body = {"type": "share", "name": "Example SA", "currency": "EUR", **fields}
        return self.post_json("/assets", body)["id"]

    def post_transaction(self, portfolio_id, body):
        return self.post(f"/portfolios/{portfolio_id}/transactions", json=body)

    def create_transaction(self, portfolio_id, body):
        return parse_success(self.post_transaction(portfolio_id, body))["id"]


def build_trade_body(trade_type, asset_id, trade_date, quantity, unit_price, **fields):
    return {
        "type": trade_type,
        "assetId": asset_id,
        "tradeDate": trade_date,
        "quantity": quantity,
        "unitPrice": unit_price,
        "currency": "EUR",
        **fields,
    }
