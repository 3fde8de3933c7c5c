import pytest

from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.performance.history import MarketPrices
from plusvalo.domain.performance.tracker import Tracker
from tests.support.tax_random_history import generate_history


@pytest.mark.parametrize("seed", range(20))
def test_tracker_of_one_asset_gives_the_quote_of_the_whole_ledger(seed):
    history = generate_history(seed, transaction_count=30)
    ledger = Ledger(history.portfolios, history.assets, history.transactions)
    arguments = (ledger, MarketPrices(), FxRateTable(history.fixings), history.today)

    quotes = [Tracker(*arguments, asset_id).find_quote(asset_id) for asset_id in history.assets]

    assert quotes == list(map(Tracker(*arguments).find_quote, history.assets))
