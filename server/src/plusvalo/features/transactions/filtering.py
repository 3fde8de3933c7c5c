from dataclasses import dataclass
from uuid import UUID

from plusvalo.domain.ledger import Ledger
from plusvalo.domain.transactions import (
    CustodyTransfer,
    Transaction,
    TransactionType,
    get_asset_ids,
)
from plusvalo.features.assets.search import search_assets
from plusvalo.features.ledger.reader import get_asset, get_portfolio


@dataclass(frozen=True, kw_only=True)
class TransactionFilter:
    """`query` matches the name, ticker or ISIN of the transaction's asset."""

    query: str
    types: list[TransactionType]
    asset_id: UUID | None
    year: int | None


def filter_transactions(
    ledger: Ledger, criteria: TransactionFilter, portfolio_id: UUID | None
) -> list[Transaction]:
    """Return the matching transactions, newest first."""
    matches = list(reversed(ledger.transactions))
    if portfolio_id is not None:
        portfolio = get_portfolio(ledger, portfolio_id)
        matches = [item for item in matches if _affects_portfolio(item, portfolio.id)]
    if criteria.types:
        matches = [item for item in matches if item.details.type in criteria.types]
    if criteria.year is not None:
        matches = [item for item in matches if item.details.trade_date.year == criteria.year]
    if criteria.asset_id is not None:
        matches = _filter_by_assets(matches, {get_asset(ledger, criteria.asset_id).id})
    if criteria.query.strip():
        assets = search_assets(ledger, criteria.query)
        matches = _filter_by_assets(matches, {asset.id for asset in assets})
    return matches


def _affects_portfolio(transaction: Transaction, portfolio_id: UUID) -> bool:
    """A custody transfer is stored in its source portfolio, and also adds units to its target."""
    details = transaction.details
    return transaction.portfolio_id == portfolio_id or (
        isinstance(details, CustodyTransfer) and details.target_portfolio_id == portfolio_id
    )


def _filter_by_assets(transactions: list[Transaction], asset_ids: set[UUID]) -> list[Transaction]:
    return [item for item in transactions if not asset_ids.isdisjoint(get_asset_ids(item.details))]
