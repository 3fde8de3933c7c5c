"""Gives a user at least one row in every table that can hold their data."""

from sqlalchemy import select

from plusvalo.features.alerts.jobs import evaluate_alerts
from tests.support.api_user import build_trade_body, parse_success
from tests.support.importer import ISIN, Importer, build_row, build_template
from tests.support.software_authenticator import SoftwareAuthenticator, register_passkey

# Every name and amount of the account contains one of these.
SECRET_WORD = "Zarzamora"
SECRET_AMOUNT = "73519.27"


def fill_account(user, plan_id="annual"):
    """Each user of one test needs their own `plan_id`, because a receipt is bound to one user."""
    purchased_at_milliseconds = int(user.context.clock.get_now().timestamp() * 1000)
    receipt = f"fake-store:{plan_id}:{purchased_at_milliseconds}"
    user.post_json("/billing/receipts", {"store": "app_store", "receipt": receipt})
    _add_credentials(user)
    asset_id = _add_ledger(user)
    _add_inputs(user, asset_id)
    _add_alerts_and_summary(user, asset_id)


def read_stored_rows(context, tables):
    """Return the rows of reflected `tables` as PostgreSQL holds them, by table name."""
    with context.engine.connect() as connection:
        return {table.name: set(connection.execute(select(table))) for table in tables}


def is_user_owned(table):
    parent_tables = {key.column.table for key in table.foreign_keys} - {table}
    return table.name == "users" or any(map(is_user_owned, parent_tables))


def _send_json(user, method, path, body=None):
    response = user.request(method, path, json=body)
    assert response.is_success, response.text


def _add_credentials(user):
    [origin] = user.context.providers.relying_party.origins
    parse_success(register_passkey(user, SoftwareAuthenticator(origin), SECRET_WORD))
    _send_json(user, "POST", "/passkeys/options")
    _send_json(user, "POST", "/auth/code", {"email": user.email})
    _send_json(user, "PUT", "/push-token", {"token": f"ExpoPushToken[{SECRET_WORD}{user.email}]"})


def _add_ledger(user):
    portfolio_id = user.create_portfolio(name=SECRET_WORD)
    asset_id = user.create_asset(name=SECRET_WORD, isin=ISIN)
    trade = build_trade_body("buy", asset_id, "2025-03-03", "0.00000001", SECRET_AMOUNT)
    user.create_transaction(portfolio_id, trade)
    row = build_row("buy", "2025-04-01", "2", SECRET_AMOUNT, {"Name": SECRET_WORD})
    Importer(user, portfolio_id).import_files(build_template(row))
    return asset_id


def _add_inputs(user, asset_id):
    fire_inputs = {
        "annualSpend": SECRET_AMOUNT,
        "monthlySaving": SECRET_AMOUNT,
        "realReturn": "0.04",
        "withdrawalRate": "0.04",
    }
    filed_losses = {"gainsLossEur": SECRET_AMOUNT, "incomeLossEur": None}
    _send_json(user, "PUT", "/fire-inputs", fire_inputs)
    _send_json(user, "PUT", f"/follows/{asset_id}")
    _send_json(user, "PUT", "/filed-losses/2024", filed_losses)


def _add_alerts_and_summary(user, asset_id):
    price_path = f"/assets/{asset_id}/manual-prices/{user.context.clock.get_today()}"
    rule = {"kind": "price_above", "assetId": asset_id, "threshold": f"1{SECRET_AMOUNT}"}
    _send_json(user, "POST", "/alert-rules", rule)
    _send_json(user, "PUT", price_path, {"value": f"2{SECRET_AMOUNT}"})
    evaluate_alerts(user.context)
    _send_json(user, "POST", "/summaries")
