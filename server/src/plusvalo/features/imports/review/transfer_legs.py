"""Recognises the incoming side of a transfer that is already recorded from its outgoing side."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import timedelta
from decimal import Decimal
from itertools import chain
from uuid import UUID

from plusvalo.domain.transactions import AssetConversion, CustodyTransfer, Transaction
from plusvalo.features.imports.review.asset_matching import AssetMatcher
from plusvalo.features.imports.review.reviewed_row import ReviewedRow

_MAX_TRANSFER_DURATION = timedelta(days=45)


def mark_incoming_legs(
    items: Sequence[ReviewedRow],
    stored_transactions: Iterable[Transaction],
    portfolio_id: UUID,
    matcher: AssetMatcher,
) -> None:
    """Mark as duplicates the rows with no type whose units a transfer already delivers.

    The user would otherwise be asked for their cost, and the units would be held twice.
    """
    untyped_items = [item for item in items if item.row.type is None and not item.duplicated_id]
    if not untyped_items:
        return
    new_transactions = (item.transactions for item in items if not item.duplicated_id)
    transfers_by_units = _index_transfers(
        chain(stored_transactions, chain.from_iterable(new_transactions)), portfolio_id
    )
    for item in untyped_items:
        arrival_date = item.row.trade_date
        transfers = transfers_by_units[matcher.get_asset_id(item.row.asset), item.row.quantity]
        for transfer in transfers:
            departure_date = transfer.details.trade_date
            if arrival_date and abs(arrival_date - departure_date) <= _MAX_TRANSFER_DURATION:
                item.duplicated_id = transfer.id
                transfers.remove(transfer)
                break


def _index_transfers(
    transactions: Iterable[Transaction], portfolio_id: UUID
) -> defaultdict[tuple[UUID | None, Decimal | None], list[Transaction]]:
    """Return the transfers into `portfolio_id`, by the asset and quantity that they deliver."""
    transfers: defaultdict[tuple[UUID | None, Decimal | None], list[Transaction]]
    transfers = defaultdict(list)
    for transaction in transactions:
        match details := transaction.details:
            case AssetConversion() if transaction.portfolio_id == portfolio_id:
                transfers[details.target_asset_id, details.target_quantity].append(transaction)
            case CustodyTransfer() if details.target_portfolio_id == portfolio_id:
                transfers[details.asset_id, details.quantity].append(transaction)
    return transfers
