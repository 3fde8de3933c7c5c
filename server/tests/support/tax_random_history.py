"""Seeded random histories that pass the holdings check."""

from datetime import date, timedelta
from decimal import Decimal
from random import Random

from plusvalo.domain.holdings import Holdings
from tests.support.tax_history import HistoryBuilder

FIRST_DAY = date(2025, 1, 1)
YEARS = (2025, 2026)
_WEIGHT_BY_TYPE = {
    "buy": 36,
    "sell": 36,
    "dividend": 8,
    "split": 4,
    "fund_transfer": 6,
    "asset_exchange": 2,
    "spin_off": 2,
    "bonus_shares": 3,
    "custody_transfer": 3,
}


def generate_decimal(random, minimum, maximum, places=2):
    return Decimal(random.randint(minimum * 10**places, maximum * 10**places)).scaleb(-places)


def generate_history(seed, transaction_count=70):
    """Return two years in four assets, three portfolios (one joint) and two currencies."""
    random = Random(seed)
    history = HistoryBuilder()
    for asset_type in ("fund", "fund", "crypto"):
        history.add_asset(asset_type)
    history.add_portfolio()
    history.add_portfolio(ownership="0.5")
    day_count = (history.today - FIRST_DAY).days
    history.fixings["USD"] = {
        history.today - timedelta(days=offset): 1 + generate_decimal(random, 0, 30) / 100
        for offset in range(0, day_count + 7, 7)
    }
    holdings = Holdings()
    split_ratios = [(1, 3), (2, 3), (7, 2), (10, 1)]
    for offset in sorted(random.sample(range(day_count), transaction_count)):
        day = FIRST_DAY + timedelta(days=offset)
        transaction_type, fields = _generate_fields(random, history, holdings, split_ratios)
        holdings.apply_transaction(history.add_transaction(transaction_type, day, **fields))
    return history


def _generate_fields(random, history, holdings, split_ratios):
    """Return a type and the fields of all types; validation drops those that the type lacks."""
    (transaction_type,) = random.choices(list(_WEIGHT_BY_TYPE), list(_WEIGHT_BY_TYPE.values()))
    first_id, second_id, joint_id = history.portfolios
    portfolio_id = random.choice([first_id, first_id, second_id, joint_id])
    asset_id = random.choice(list(history.assets))
    held_quantity = holdings.get_quantity(portfolio_id, asset_id)
    if (
        held_quantity < Decimal("0.001")
        or (transaction_type == "split" and not split_ratios)
        or (transaction_type == "custody_transfer" and portfolio_id == joint_id)
    ):
        transaction_type = "buy"
    quantity = generate_decimal(random, 1, 40, places=random.choice([0, 3]))
    new_units, old_units = split_ratios.pop() if transaction_type == "split" else (1, 1)
    return transaction_type, {
        "portfolio_id": portfolio_id,
        "asset_id": asset_id,
        "quantity": quantity if transaction_type == "buy" else min(quantity, held_quantity),
        "unit_price": generate_decimal(random, 20, 90, places=3),
        "currency": random.choice(["EUR", "USD"]),
        "fees": generate_decimal(random, 0, 4),
        "amount": generate_decimal(random, 50, 400),
        "foreign_withholding": generate_decimal(random, 0, 20),
        "new_units": new_units,
        "old_units": old_units,
        "target_asset_id": random.choice(list(history.assets)),
        "target_quantity": generate_decimal(random, 1, 40, places=4),
        "target_portfolio_id": second_id if portfolio_id == first_id else first_id,
        "cost_fraction": generate_decimal(random, 0, 1),
    }
