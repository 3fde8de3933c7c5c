"""The order in which transactions take effect."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Sequence
from datetime import date, time
from itertools import groupby
from operator import attrgetter

from plusvalo.domain.transactions import Transaction

_get_trade_date = attrgetter("details.trade_date")


def sort_transactions(transactions: Iterable[Transaction]) -> list[Transaction]:
    """Sort by trade date, then execution time where known, then entry order.

    A split comes before the other transactions of its day.
    """
    by_entry_order = sorted(transactions, key=_get_date_and_sequence)
    result: list[Transaction] = []
    for _, group in groupby(by_entry_order, key=_get_trade_date):
        day_transactions = list(group)
        result += _sort_day(day_transactions) if len(day_transactions) > 1 else day_transactions
    return result


def merge_transactions(
    sorted_transactions: Sequence[Transaction],
    added: Sequence[Transaction],
    removed: Sequence[Transaction] = (),
) -> list[Transaction]:
    """Return `sorted_transactions` without `removed` and with `added`.

    Only the dates that the two span are sorted again. A removal can change the order of its day.
    """
    changed_dates = list(map(_get_trade_date, [*added, *removed]))
    if not changed_dates:
        return list(sorted_transactions)
    start_index = bisect_left(sorted_transactions, min(changed_dates), key=_get_trade_date)
    end_index = bisect_right(sorted_transactions, max(changed_dates), key=_get_trade_date)
    removed_ids = {transaction.id for transaction in removed}
    kept = [
        transaction
        for transaction in sorted_transactions[start_index:end_index]
        if transaction.id not in removed_ids
    ]
    return [
        *sorted_transactions[:start_index],
        *sort_transactions([*kept, *added]),
        *sorted_transactions[end_index:],
    ]


def _get_date_and_sequence(transaction: Transaction) -> tuple[date, int]:
    return transaction.details.trade_date, transaction.sequence


def _sort_day(transactions: list[Transaction]) -> list[Transaction]:
    """Sort one day's `transactions`, given in entry order.

    A transaction with no execution time stays after all those entered before it.
    """
    latest_time = time.min
    sort_keys: list[tuple[bool, time, int]] = []
    for index, transaction in enumerate(transactions):
        details = transaction.details
        effective_time = latest_time if details.execution_time is None else details.execution_time
        latest_time = max(latest_time, effective_time)
        sort_keys.append((details.type != "split", effective_time, index))
    return [transactions[index] for _, _, index in sorted(sort_keys)]
