"""Loads a user's ledger, decrypting only the transactions that the cache lacks."""

from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from itertools import groupby
from operator import itemgetter
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.errors import NotFoundError, UnauthorizedError
from plusvalo.domain.assets import Asset
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.ordering import merge_transactions, sort_transactions
from plusvalo.domain.portfolios import Portfolio
from plusvalo.domain.transactions import Transaction
from plusvalo.features.ledger.cache import LedgerSnapshot
from plusvalo.features.ledger.models import AssetRecord, PortfolioRecord, TransactionRecord
from plusvalo.features.users.models import UserRecord

# Key in `Session.info`. What such a session reads may be rolled back, so it is never cached.
HAS_LEDGER_WRITE = "has_ledger_write"

_FETCH_ROW_COUNT = 2000
# In the order of the fields of `Transaction`.
_TRANSACTION_COLUMNS = (
    TransactionRecord.id,
    TransactionRecord.portfolio_id,
    TransactionRecord.sequence,
    TransactionRecord.details,
    TransactionRecord.import_batch_id,
    TransactionRecord.original_details,
)


def load_ledger(session: Session, context: AppContext, user_id: UUID) -> LedgerSnapshot:
    """Return the user's current ledger.

    Every write increments the revision in its own database transaction. An unchanged revision
    before and after reading the rows therefore proves that they are one consistent state.
    """
    # Waiting for a connection or a row lock must not happen under the load lock.
    session.connection()
    session.flush()
    with context.ledger_cache.get_load_lock(user_id):
        cached = context.ledger_cache.get_snapshot(user_id)
        snapshot = cached
        revision = _read_revision(session, user_id)
        while snapshot is None or snapshot.revision != revision:
            snapshot = _read_snapshot(session, user_id, revision, cached)
            revision = _read_revision(session, user_id)
        if snapshot is not cached and not session.info.get(HAS_LEDGER_WRITE):
            context.ledger_cache.store_snapshot(snapshot)
        return snapshot


def iterate_ledgers(session: Session, user_ids: Collection[UUID]) -> Iterator[tuple[UUID, Ledger]]:
    """Yield each user's ledger, from three queries in all and without the cache.

    Only one user's transactions are in memory at a time. `session` must be REPEATABLE READ for
    the three queries to see one state.
    """
    portfolios, assets = _read_portfolios(session, user_ids), _read_assets(session, user_ids)
    query = (
        select(PortfolioRecord.user_id, *_TRANSACTION_COLUMNS)
        .join_from(PortfolioRecord, TransactionRecord)
        .where(PortfolioRecord.user_id.in_(user_ids))
        .order_by(PortfolioRecord.user_id)
    )
    with session.execute(query.execution_options(yield_per=_FETCH_ROW_COUNT)) as rows:
        for user_id, user_rows in groupby(rows, key=itemgetter(0)):
            user_portfolios = portfolios.pop(user_id)
            transactions = _build_transactions((row[1:] for row in user_rows), user_portfolios)
            yield user_id, Ledger(user_portfolios, assets[user_id], sort_transactions(transactions))
    for user_id, user_portfolios in portfolios.items():
        yield user_id, Ledger(user_portfolios, assets[user_id], transactions=[])


def _read_revision(session: Session, user_id: UUID) -> int:
    revision = session.scalar(select(UserRecord.ledger_revision).filter_by(id=user_id))
    if revision is None:
        raise UnauthorizedError
    return revision


def _read_snapshot(
    session: Session, user_id: UUID, revision: int, cached: LedgerSnapshot | None
) -> LedgerSnapshot:
    portfolios = _read_portfolios(session, [user_id])[user_id]
    assets = _read_assets(session, [user_id])[user_id]
    ledger = Ledger(portfolios, assets, _read_transactions(session, portfolios, cached))
    previous = cached.group_results if cached else {}
    group_results = {key: previous[key] for key in ledger.list_scope_ids() if key in previous}
    return LedgerSnapshot(user_id, revision, ledger, group_results=group_results)


def _read_portfolios(
    session: Session, user_ids: Collection[UUID]
) -> dict[UUID, dict[UUID, Portfolio]]:
    portfolios: dict[UUID, dict[UUID, Portfolio]] = {user_id: {} for user_id in user_ids}
    for user_id, portfolio in session.execute(
        select(PortfolioRecord.user_id, PortfolioRecord.portfolio)
        .where(PortfolioRecord.user_id.in_(user_ids))
        .order_by(PortfolioRecord.sequence)
    ):
        portfolios[user_id][portfolio.id] = portfolio
    return portfolios


def _read_assets(session: Session, user_ids: Collection[UUID]) -> dict[UUID, dict[UUID, Asset]]:
    assets: dict[UUID, dict[UUID, Asset]] = {user_id: {} for user_id in user_ids}
    for user_id, asset in session.execute(
        select(AssetRecord.user_id, AssetRecord.asset)
        .where(AssetRecord.user_id.in_(user_ids))
        .order_by(AssetRecord.id)
    ):
        assets[user_id][asset.id] = asset
    return assets


def _read_transactions(
    session: Session, portfolios: Mapping[UUID, Portfolio], cached: LedgerSnapshot | None
) -> list[Transaction]:
    is_owned = TransactionRecord.portfolio_id.in_(portfolios.keys())
    is_changed = TransactionRecord.revision > (cached.revision if cached else 0)
    query = select(*_TRANSACTION_COLUMNS).where(is_owned, is_changed)
    with session.execute(query.execution_options(yield_per=_FETCH_ROW_COUNT)) as rows:
        changed = _build_transactions(rows, portfolios)
    if cached is None:
        return sort_transactions(changed)
    changed_ids = {transaction.id for transaction in changed}
    replaced = [item for item in cached.ledger.transactions if item.id in changed_ids]
    transactions = merge_transactions(cached.ledger.transactions, changed, replaced)
    stored_count = session.scalar(select(func.count()).where(is_owned))
    if stored_count == len(transactions):
        return transactions
    stored_ids = set(session.scalars(select(TransactionRecord.id).where(is_owned)))
    deleted = [item for item in transactions if item.id not in stored_ids]
    return merge_transactions(transactions, added=[], removed=deleted)


def _build_transactions(
    rows: Iterable[Sequence[Any]], portfolios: Mapping[UUID, Portfolio]
) -> list[Transaction]:
    """All rows of a portfolio share its id object, which saves memory and comparisons."""
    return [
        Transaction(transaction_id, portfolios[portfolio_id].id, *other_fields)
        for transaction_id, portfolio_id, *other_fields in rows
    ]


def get_portfolio(ledger: Ledger, portfolio_id: UUID) -> Portfolio:
    if portfolio_id not in ledger.portfolios:
        raise NotFoundError("Portfolio", portfolio_id)
    return ledger.portfolios[portfolio_id]


def get_asset(ledger: Ledger, asset_id: UUID) -> Asset:
    if asset_id not in ledger.assets:
        raise NotFoundError("Asset", asset_id)
    return ledger.assets[asset_id]


def get_transaction(ledger: Ledger, transaction_id: UUID) -> Transaction:
    transaction = ledger.find_transaction(transaction_id)
    if transaction is None:
        raise NotFoundError("Transaction", transaction_id)
    return transaction
