from datetime import date, time
from decimal import Decimal
from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st

from plusvalo.domain.ordering import merge_transactions, sort_transactions
from plusvalo.domain.transactions import CashTransfer, Split, Transaction


def build_deposit(sequence, day=1, hour=None):
    details = CashTransfer(
        type="deposit",
        trade_date=date(2025, 3, day),
        execution_time=None if hour is None else time(hour),
        amount=Decimal(1),
        currency="EUR",
    )
    return Transaction(uuid4(), uuid4(), sequence, details)


def get_sorted_sequences(*transactions):
    return [transaction.sequence for transaction in sort_transactions(transactions)]


def test_date_takes_precedence_over_entry_order():
    assert get_sorted_sequences(build_deposit(1, day=2), build_deposit(2, day=1)) == [2, 1]


def test_execution_time_takes_precedence_over_entry_order():
    assert get_sorted_sequences(build_deposit(1, hour=15), build_deposit(2, hour=9)) == [2, 1]


def test_transaction_without_a_time_follows_those_entered_before_it():
    assert get_sorted_sequences(build_deposit(2), build_deposit(1, hour=15)) == [1, 2]


def test_split_precedes_the_other_transactions_of_its_day():
    split = Split(
        type="split", trade_date=date(2025, 3, 1), asset_id=uuid4(), new_units=2, old_units=1
    )

    assert get_sorted_sequences(build_deposit(1), Transaction(uuid4(), uuid4(), 2, split)) == [2, 1]


@given(st.lists(st.tuples(st.integers(1, 5), st.none() | st.integers(9, 12))), st.integers(0, 20))
def test_merging_equals_sorting_everything(days_and_hours, stored_count):
    transactions = [build_deposit(index, *item) for index, item in enumerate(days_and_hours)]
    stored, added = transactions[:stored_count], transactions[stored_count:]

    assert merge_transactions(sort_transactions(stored), added) == sort_transactions(transactions)


def test_removal_sorts_its_day_again():
    removed = build_deposit(1, hour=15)
    kept = [build_deposit(2), build_deposit(3, hour=10)]

    assert merge_transactions(sort_transactions([removed, *kept]), [], [removed]) == kept
