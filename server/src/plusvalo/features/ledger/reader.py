"""Loads a user's ledger, decrypting only the transactions that the cache lacks."""

from collections.abc import Collection
from itertools import starmap
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.errors import NotFoundError, UnauthorizedError
from plusvalo.domain.assets import Asset
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.ordering import merge_transactions
from plusvalo.domain.portfolios import Portfolio
from plusvalo.domain.transactions import Transaction
from plusvalo.features.ledger.cache import LedgerSnapshot
from plusvalo.features.ledger.models import AssetRecord, PortfolioRecord, TransactionRecord
from plusvalo.features.users.models import UserRecord

# Key in `Session.info`. What such a session reads may be rolled back, so it is never cached.
HAS_LEDGER_WRITE = "has_ledger_write"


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
            snapshot = LedgerSnapshot(user_id, revision, _read_ledger(session, user_id, cached))
            revision = _read_revision(session, user_id)
        if snapshot is not cached and not session.info.get(HAS_LEDGER_WRITE):
            context.ledger_cache.store_snapshot(snapshot)
        return snapshot


def _read_revision(session: Session, user_id: UUID) -> int:
    revision = session.scalar(select(UserRecord.ledger_revision).filter_by(id=user_id))
    if revision is None:
        raise UnauthorizedError
    return revision


def _read_ledger(session: Session, user_id: UUID, cached: LedgerSnapshot | None) -> Ledger:
    portfolio_query = select(PortfolioRecord.portfolio).order_by(PortfolioRecord.sequence)
    portfolios = {
        portfolio.id: portfolio
        for portfolio in session.scalars(portfolio_query.filter_by(user_id=user_id))
    }
    assets = session.scalars(
        select(AssetRecord.asset).filter_by(user_id=user_id).order_by(AssetRecord.id)
    )
    return Ledger(
        portfolios,
        {asset.id: asset for asset in assets},
        _read_transactions(session, portfolios.keys(), cached),
    )


def _read_transactions(
    session: Session, portfolio_ids: Collection[UUID], cached: LedgerSnapshot | None
) -> list[Transaction]:
    is_owned = TransactionRecord.portfolio_id.in_(portfolio_ids)
    changed_rows = session.execute(
        select(
            TransactionRecord.id,
            TransactionRecord.portfolio_id,
            TransactionRecord.sequence,
            TransactionRecord.details,
            TransactionRecord.import_batch_id,
            TransactionRecord.original_details,
        ).where(is_owned, TransactionRecord.revision > (cached.revision if cached else 0))
    )
    changed = list(starmap(Transaction, changed_rows))
    changed_ids = {transaction.id for transaction in changed}
    cached_transactions = cached.ledger.transactions if cached else []
    unchanged = [item for item in cached_transactions if item.id not in changed_ids]
    transactions = merge_transactions(unchanged, changed)
    stored_count = session.scalar(select(func.count()).where(is_owned))
    if stored_count == len(transactions):
        return transactions
    stored_ids = set(session.scalars(select(TransactionRecord.id).where(is_owned)))
    return [transaction for transaction in transactions if transaction.id in stored_ids]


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
