from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest

from plusvalo.domain.holdings import Holdings, find_shortfalls, remove_repeated_splits
from plusvalo.domain.transactions import BonusShares, Split, Trade, Transaction
from tests.support.tax_history import HistoryBuilder

ASSET_ID, FIRST_PORTFOLIO_ID, SECOND_PORTFOLIO_ID = uuid4(), uuid4(), uuid4()


def build_transaction(details_class, portfolio_id=FIRST_PORTFOLIO_ID, day=1, **fields):
    details = details_class(trade_date=date(2025, 3, day), asset_id=ASSET_ID, **fields)
    return Transaction(uuid4(), portfolio_id, 0, details)


def build_purchase(quantity):
    return build_transaction(
        Trade, type="buy", quantity=Decimal(quantity), unit_price=Decimal(1), currency="EUR"
    )


def build_split(new_units, old_units, **fields):
    return build_transaction(
        Split, type="split", new_units=new_units, old_units=old_units, **fields
    )


def compute_quantity(*transactions):
    holdings = Holdings()
    for transaction in remove_repeated_splits(transactions):
        holdings.apply_transaction(transaction)
    return holdings.get_quantity(FIRST_PORTFOLIO_ID, ASSET_ID)


def test_three_lots_of_ten_are_exactly_ten_after_a_one_for_three_split():
    assert compute_quantity(*[build_purchase(10)] * 3, build_split(1, 3)) == 10


def test_split_in_one_portfolio_applies_to_the_whole_scope():
    split = build_split(2, 1, portfolio_id=SECOND_PORTFOLIO_ID)

    assert compute_quantity(build_purchase(10), split) == 20


@pytest.mark.parametrize(("second_day", "expected_quantity"), [(9, 20), (10, 40)])
def test_same_ratio_within_seven_days_applies_once(second_day, expected_quantity):
    splits = [build_split(2, 1, day=2), build_split(20, 10, day=second_day)]

    assert compute_quantity(build_purchase(10), *splits) == expected_quantity


def test_bonus_shares_need_a_holding():
    bonus = build_transaction(BonusShares, type="bonus_shares", quantity=Decimal(1))

    assert [shortfall.transaction for shortfall in find_shortfalls([bonus])] == [bonus]


def test_whole_holding_of_30_digits_can_be_sold():
    history, quantity = HistoryBuilder("crypto"), "123456789012.123456789012345611"
    history.add_purchase("2025-01-10", quantity, 1)
    history.add_sale("2025-02-10", quantity, 1)

    assert find_shortfalls(history.transactions) == []
