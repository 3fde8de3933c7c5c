"""Matches trades that one report lists as whole orders and another as their fills."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Mapping
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from plusvalo.features.imports.duplicates.records import Candidate, RowQuery

RecordId = TypeVar("RecordId")


def group_trade_quantities(
    records: Iterable[tuple[RecordId, Candidate | RowQuery]],
) -> dict[Hashable, dict[RecordId, Decimal]]:
    """Return the quantity of each trade's last record, by date, asset and type."""
    groups: defaultdict[Hashable, dict[RecordId, Decimal]] = defaultdict(dict)
    for record_id, item in records:
        fingerprint = item.fingerprint
        if fingerprint.type in ("buy", "sell") and fingerprint.quantity:
            key = fingerprint.trade_date, item.asset_id, fingerprint.type
            groups[key][record_id] = fingerprint.quantity
    return groups


def match_order_totals(
    quantity_by_row_index: Mapping[int, Decimal], quantity_by_transaction_id: Mapping[UUID, Decimal]
) -> dict[int, list[UUID]]:
    """Return, by row index, the transactions that hold the units of each row.

    The arguments are one day's purchases, or sales, of one asset. Equal quantities are left to the
    one-to-one rules. The others match only if both sides have the same total.
    """
    ids_by_quantity: defaultdict[Decimal, list[UUID]] = defaultdict(list)
    for transaction_id, quantity in quantity_by_transaction_id.items():
        ids_by_quantity[quantity].append(transaction_id)
    row_indexes: list[int] = []
    for row_index, quantity in quantity_by_row_index.items():
        if ids_by_quantity[quantity]:
            ids_by_quantity[quantity].pop()
        else:
            row_indexes.append(row_index)
    transaction_ids = [item for items in ids_by_quantity.values() for item in items]
    is_balanced = sum(quantity_by_row_index.values()) == sum(quantity_by_transaction_id.values())
    if not (is_balanced and row_indexes and transaction_ids):
        return {}
    # Undo keeps a transaction only if another batch links to it, so one row takes them all.
    first_index, *other_indexes = row_indexes
    return {first_index: transaction_ids} | dict.fromkeys(other_indexes, transaction_ids[:1])
