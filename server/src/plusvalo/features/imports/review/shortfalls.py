"""Finds the new transactions that a portfolio's holdings cannot cover."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import replace
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.holdings import Holdings, Shortfall, remove_repeated_splits
from plusvalo.domain.transactions import (
    AssetConversion,
    BonusShares,
    CustodyTransfer,
    SpinOff,
    Split,
    Trade,
    Transaction,
)
from plusvalo.domain.values import ZERO


def find_rejected_transactions(
    transactions: Sequence[Transaction], new_ids: Collection[UUID]
) -> dict[UUID, Shortfall]:
    """Return the members of `new_ids` to leave out of the sorted `transactions` of one scope.

    Each has the shortfall that it causes: its own, or that of a later stored transaction.
    """
    holdings = Holdings()
    rejected: dict[UUID, Shortfall] = {}
    reductions_by_asset: defaultdict[UUID, list[tuple[UUID, Decimal | None]]] = defaultdict(list)
    for transaction in remove_repeated_splits(transactions):
        shortfall = holdings.apply_transaction(transaction)
        if transaction.id not in new_ids:
            if shortfall:
                causes = _pop_causes(reductions_by_asset[shortfall.asset_id], shortfall)
                rejected |= dict.fromkeys(causes, shortfall)
        elif shortfall:
            rejected[transaction.id] = shortfall
            _remove_received_units(holdings, transaction)
        else:
            match details := transaction.details:
                case Trade(type="sell") | AssetConversion() | CustodyTransfer():
                    reductions_by_asset[details.asset_id].append((transaction.id, details.quantity))
                case Split() if details.new_units < details.old_units:
                    reductions_by_asset[details.asset_id].append((transaction.id, None))
    return rejected


def _pop_causes(reductions: list[tuple[UUID, Decimal | None]], shortfall: Shortfall) -> list[UUID]:
    """Remove and return the latest `reductions` that add up to the missing quantity.

    A reverse split has no quantity and explains the whole shortfall.
    """
    causes: list[UUID] = []
    missing_quantity = shortfall.missing_quantity
    while reductions and (missing_quantity > 0 or not causes):
        transaction_id, quantity = reductions.pop()
        causes.append(transaction_id)
        missing_quantity -= quantity or missing_quantity
    return causes


def _remove_received_units(holdings: Holdings, rejected: Transaction) -> None:
    """Take back the units that `rejected` added, so that one replay rejects a whole chain."""
    match details := rejected.details:
        case AssetConversion() | SpinOff():
            asset_id, quantity = details.target_asset_id, details.target_quantity
        case BonusShares():
            asset_id, quantity = details.asset_id, details.quantity
        case _:
            return
    removal = Trade(
        type="sell",
        trade_date=details.trade_date,
        asset_id=asset_id,
        quantity=quantity,
        unit_price=ZERO,
        currency="EUR",
    )
    holdings.apply_transaction(replace(rejected, details=removal))
