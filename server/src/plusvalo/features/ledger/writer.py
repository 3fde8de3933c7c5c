"""The only code that writes portfolios, assets and transactions."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, delete, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.bulk_insert import copy_rows
from plusvalo.core.encryption import compute_lookup_hash
from plusvalo.core.events import EventTopic, publish_event
from plusvalo.domain.assets import Asset
from plusvalo.domain.ledger import Ledger, select_related_transactions
from plusvalo.domain.ordering import merge_transactions
from plusvalo.domain.portfolios import Portfolio
from plusvalo.domain.transactions import Transaction, get_asset_ids
from plusvalo.features.ledger.models import AssetRecord, PortfolioRecord, TransactionRecord
from plusvalo.features.ledger.reader import HAS_LEDGER_WRITE, load_ledger
from plusvalo.features.ledger.validation import validate_details, validate_ledger
from plusvalo.features.users.models import UserRecord


@dataclass
class LedgerWriter:
    """Validates and stores changes under the user's row lock. `ledger` includes those made."""

    session: Session
    user_id: UUID
    revision: int
    today: date
    ledger: Ledger

    def save_portfolio(self, portfolio: Portfolio) -> None:
        portfolios = {**self.ledger.portfolios, portfolio.id: portfolio}
        self.ledger = replace(self.ledger, portfolios=portfolios)
        validate_ledger(self.ledger)
        self.session.merge(
            PortfolioRecord(id=portfolio.id, user_id=self.user_id, portfolio=portfolio)
        )
        self.session.flush()

    def delete_portfolio(self, portfolio_id: UUID) -> None:
        portfolios = dict(self.ledger.portfolios)
        del portfolios[portfolio_id]
        removed = [item for item in self.ledger.transactions if item.portfolio_id == portfolio_id]
        transactions = merge_transactions(self.ledger.transactions, added=[], removed=removed)
        self.ledger = Ledger(portfolios, self.ledger.assets, transactions)
        validate_ledger(self.ledger)
        self.session.execute(delete(PortfolioRecord).filter_by(id=portfolio_id))

    def save_assets(self, assets: Collection[Asset]) -> None:
        """Insert or update `assets`. The caller ensures that their identities are unique."""
        if not assets:
            return
        saved_assets = {asset.id: asset for asset in assets}
        self.ledger = replace(self.ledger, assets={**self.ledger.assets, **saved_assets})
        statement = insert(AssetRecord)
        self.session.execute(
            statement.on_conflict_do_update(
                index_elements=[AssetRecord.id], set_=statement.excluded
            ),
            [build_asset_row(self.user_id, asset) for asset in assets],
            execution_options={"render_nulls": True},
        )

    def delete_asset(self, asset_id: UUID) -> None:
        """Delete an asset. The caller ensures that no transaction names it."""
        assets = dict(self.ledger.assets)
        del assets[asset_id]
        self.ledger = replace(self.ledger, assets=assets)
        self.session.execute(delete(AssetRecord).filter_by(id=asset_id))

    def write_transactions(
        self, saved: Sequence[Transaction] = (), deleted_ids: Collection[UUID] = ()
    ) -> None:
        """Insert or replace `saved` and delete `deleted_ids`, as one validated change."""
        for transaction in saved:
            validate_details(self.ledger, transaction.details, self.today)
        changed_ids = {transaction.id for transaction in saved}.union(deleted_ids)
        removed = [item for item in self.ledger.transactions if item.id in changed_ids]
        transactions = merge_transactions(self.ledger.transactions, saved, removed)
        self.ledger = replace(self.ledger, transactions=transactions)
        self._validate_affected_assets([*saved, *removed])
        if removed:
            removed_ids = literal([transaction.id for transaction in removed], ARRAY(Uuid))
            self.session.execute(
                delete(TransactionRecord).where(TransactionRecord.id == any_(removed_ids)),
                execution_options={"synchronize_session": False},
            )
        rows = (build_transaction_row(transaction, self.revision) for transaction in saved)
        copy_rows(self.session, TransactionRecord, rows)

    def _validate_affected_assets(self, changed: Sequence[Transaction]) -> None:
        """A change can reorder its day, so every asset traded on that day is affected."""
        dates = {item.details.trade_date for item in changed}
        same_day = [item for item in self.ledger.transactions if item.details.trade_date in dates]
        asset_ids = {
            asset_id for item in [*changed, *same_day] for asset_id in get_asset_ids(item.details)
        }
        related = select_related_transactions(self.ledger.transactions, asset_ids)
        validate_ledger(replace(self.ledger, transactions=related))


def build_asset_row(user_id: UUID, asset: Asset) -> dict[str, object]:
    identity = asset.get_identity()
    return {
        "id": asset.id,
        "user_id": user_id,
        "identity_hash": compute_lookup_hash(str(user_id), identity) if identity else None,
        "quote_source_id": asset.quote_source_id,
        "asset": asset,
    }


def build_transaction_row(transaction: Transaction, revision: int) -> dict[str, object]:
    return {
        "id": transaction.id,
        "portfolio_id": transaction.portfolio_id,
        "sequence": transaction.sequence,
        "revision": revision,
        "details": transaction.details,
        "import_batch_id": transaction.import_batch_id,
        "original_details": transaction.original_details,
    }


def lock_ledger(session: Session, context: AppContext, user_id: UUID) -> LedgerWriter:
    """Take the user's row lock until `session` ends, and increment the ledger's revision.

    Every write that can change a figure starts here, because the revision invalidates the cache.
    """
    session.execute(select(UserRecord.id).filter_by(id=user_id).with_for_update(key_share=True))
    snapshot = load_ledger(session, context, user_id)
    revision = snapshot.revision + 1
    session.info[HAS_LEDGER_WRITE] = True
    session.execute(update(UserRecord).filter_by(id=user_id).values(ledger_revision=revision))
    publish_event(session, EventTopic.LEDGER, user_id)
    return LedgerWriter(session, user_id, revision, context.clock.get_today(), snapshot.ledger)
