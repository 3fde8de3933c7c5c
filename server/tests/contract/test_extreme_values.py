"""Transactions with the smallest and largest accepted values leave every route working."""

import os
from random import Random

import pytest

from plusvalo.features.alerts.jobs import evaluate_alerts
from tests.support.sample_account import YEAR, list_get_requests

HISTORY_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "2"))
DECIMALS = ["0", "0.000000000000000001", "0.01", "3", "999999999999999.999999999999999999"]
DATES = ["1950-01-01", "2024-02-29", "2025-12-31", f"{YEAR}-11-20", f"{YEAR}-12-15"]
DECIMAL_FIELDS = ["quantity", "targetQuantity", "unitPrice", "amount", "fees"]
TRANSACTION_TYPES = [
    *["buy", "sell", "split"] * 4,
    *["dividend", "dividend_reversal", "deposit", "withdrawal", "fee", "staking_reward"],
    *["asset_exchange", "spin_off", "custody_transfer", "bonus_shares"],
    *["rights_sale", "capital_return"],
]


def build_extreme_body(random, values):
    """Return the fields of all transaction types. The API ignores those that `type` lacks."""
    asset_ids = random.sample([values["asset_id"], values["target_asset_id"]], 2)
    return {field: random.choice(DECIMALS) for field in DECIMAL_FIELDS} | {
        "type": random.choice(TRANSACTION_TYPES),
        "tradeDate": random.choice(DATES),
        "currency": random.choice(["EUR", "USD", "GBX"]),
        "assetId": asset_ids[0],
        "targetAssetId": asset_ids[1],
        "portfolioId": values["portfolio_id"],
        "targetPortfolioId": values["target_portfolio_id"],
        "newUnits": random.choice([1, 3, 1_000_000]),
        "oldUnits": random.choice([1, 7, 1_000_000]),
        "costFraction": random.choice(["0", "0.5", "1"]),
        "eurRate": random.choice([None, *DECIMALS[1:]]),
    }


@pytest.mark.parametrize("seed", range(HISTORY_COUNT))
def test_extreme_history_causes_no_server_error(api, context, account, caplog, seed):
    random, user, values = Random(seed), account.user, account.get_parameter_values()
    write_paths = [f"/portfolios/{values['portfolio_id']}/transactions"] * 20
    write_paths += ["/sale-simulations", "/purchase-checks"] * 3 + ["/summaries"]

    responses = [user.post(path, json=build_extreme_body(random, values)) for path in write_paths]
    for path, params in list_get_requests(api, values):
        responses.append(user.get(path.format(**values), params=params))
    evaluate_alerts(context)

    assert [response.url.path for response in responses if response.is_server_error] == []
    assert "ERROR" not in caplog.text
