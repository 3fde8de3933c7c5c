"""A Tracker for `quoted_asset_ids` gives the same quotes as one of the whole ledger."""

import pytest

from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.performance.history import MarketPrices
from plusvalo.domain.performance.tracker import Tracker
from tests.support.tax_random_history import generate_history


@pytest.mark.parametrize("seed", range(20))
def test_quote_from_trade_prices_equals_that_of_the_whole_ledger(seed):
    history = generate_history(seed, transaction_count=30)
    ledger = Ledger(history.portfolios, history.assets, history.transactions)
    arguments = (ledger, MarketPrices(), FxRateTable(history.fixings), history.today)

    quotes = [Tracker(*arguments, [asset_id]).find_quote(asset_id) for asset_id in history.assets]

    assert quotes == list(map(Tracker(*arguments).find_quote, history.assets))


@pytest.mark.parametrize("action_date", ["2025-06-02", "2025-12-17", "2025-12-29"])
@pytest.mark.parametrize(
    ("transaction_type", "fields"),
    [
        ("split", {"new_units": 2, "old_units": 1}),
        ("bonus_shares", {"quantity": 10}),
        ("spin_off", {"cost_fraction": "0.25", "target_quantity": 5}),
    ],
)
def test_quote_from_closes_equals_that_of_the_whole_ledger(
    builder, action_date, transaction_type, fields
):
    builder.set_closes({"2025-12-16": 100, "2025-12-24": 60})
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_transaction(
        transaction_type, action_date, target_asset_id=builder.add_asset(), **fields
    )

    tracker = builder.build_tracker(quoted_asset_ids=[builder.asset_id])

    expected = builder.build_tracker().find_quote(builder.asset_id)
    assert tracker.find_quote(builder.asset_id) == expected
