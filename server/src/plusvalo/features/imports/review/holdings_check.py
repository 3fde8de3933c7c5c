"""Makes a review's default selection one that the ledger's holdings check accepts."""

from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from plusvalo.domain.holdings import Shortfall
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.ordering import merge_transactions
from plusvalo.domain.transactions import Transaction
from plusvalo.domain.values import format_decimal
from plusvalo.features.imports.duplicates.fingerprints import get_reference_key
from plusvalo.features.imports.review.reviewed_row import ReviewedRow
from plusvalo.features.imports.review.shortfalls import find_rejected_transactions
from plusvalo.features.imports.values import ErrorDetails, ExtractionFlag, ImportRowStatus

_SUPPLYING_TYPES = (None, "buy", "staking_reward", "bonus_shares", "split")


def check_holdings(
    items: Sequence[ReviewedRow], ledger: Ledger, portfolio_id: UUID
) -> list[Transaction]:
    """Turn the new rows that exceed holdings into errors, and return the scope's transactions."""
    scope_id = ledger.get_scope_id(portfolio_id)
    portfolio_ids = {key for key in ledger.portfolios if ledger.get_scope_id(key) == scope_id}
    new_items = {item.transaction_id: item for item in items if item.status is ImportRowStatus.NEW}
    transactions = merge_transactions(
        [item for item in ledger.transactions if item.portfolio_id in portfolio_ids],
        [transaction for item in new_items.values() for transaction in item.transactions],
    )
    if shortfalls := _find_row_shortfalls(transactions, new_items):
        _set_errors(items, shortfalls)
        transactions = _remove_rows(transactions, (new_items[key] for key in shortfalls))
    if flagged_items := [item for item in new_items.values() if item.flag]:
        for key in _find_row_shortfalls(_remove_rows(transactions, flagged_items), new_items):
            new_items[key].flag = ExtractionFlag.DEPENDS_ON_FLAGGED_ROW
    return transactions


def _find_row_shortfalls(
    transactions: list[Transaction], new_items: Mapping[UUID, ReviewedRow]
) -> dict[UUID, Shortfall]:
    """Repeat the check, because leaving a row out changes the holdings of later rows."""
    shortfalls: dict[UUID, Shortfall] = {}
    while rejected := find_rejected_transactions(transactions, new_items):
        shortfalls |= rejected
        transactions = _remove_rows(transactions, (new_items[key] for key in rejected))
    return shortfalls


def _remove_rows(
    transactions: list[Transaction], items: Iterable[ReviewedRow]
) -> list[Transaction]:
    removed_ids = {transaction.id for item in items for transaction in item.transactions}
    return [transaction for transaction in transactions if transaction.id not in removed_ids]


def _set_errors(items: Sequence[ReviewedRow], shortfalls: Mapping[UUID, Shortfall]) -> None:
    """Describe each shortfall, naming any earlier error row that could supply its units.

    Giving such units a cost instead of fixing that row would hold them twice.
    """
    error_item_by_key: dict[str, ReviewedRow] = {}
    for item in items:
        row = item.row
        if shortfall := shortfalls.get(item.transaction_id):
            earlier = error_item_by_key.get(get_reference_key(row.asset)) if row.asset else None
            item.error = _describe_shortfall(item.transaction_id, shortfall, earlier)
        supplied_asset = row.asset if row.type in _SUPPLYING_TYPES else row.target_asset
        if supplied_asset and item.status is ImportRowStatus.ERROR:
            error_item_by_key.setdefault(get_reference_key(supplied_asset), item)


def _describe_shortfall(
    rejected_id: UUID, shortfall: Shortfall, earlier_error_item: ReviewedRow | None
) -> ErrorDetails:
    if shortfall.transaction.id != rejected_id:
        code = "later_quantity_exceeds_holdings"
    elif shortfall.missing_quantity:
        code = "quantity_exceeds_holdings"
    else:
        code = "holding_required"
    params = {
        "missingQuantity": format_decimal(shortfall.missing_quantity),
        "date": shortfall.transaction.details.trade_date.isoformat(),
    }
    if earlier_error_item and earlier_error_item.row.trade_date:
        params["earlierErrorIndex"] = str(earlier_error_item.index)
        params["earlierErrorDate"] = earlier_error_item.row.trade_date.isoformat()
    return ErrorDetails(code, params)
