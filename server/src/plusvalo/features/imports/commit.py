"""Writes the selected rows of a batch to the ledger, all or none."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import replace

from plusvalo.context import AppContext
from plusvalo.core.errors import ApiError, ConflictError
from plusvalo.domain.transactions import CustodyTransfer
from plusvalo.features.auth.sessions import CurrentUser
from plusvalo.features.imports.batches import require_status
from plusvalo.features.imports.models import ImportBatchRecord
from plusvalo.features.imports.review.loading import StoredRow, compute_review, load_pending_rows
from plusvalo.features.imports.review.pipeline import Review
from plusvalo.features.imports.review.resolution import finish_review, resolve_items
from plusvalo.features.imports.review.reviewed_row import ReviewedRow
from plusvalo.features.imports.review.store import publish_row_counts, store_review
from plusvalo.features.imports.schemas import ImportCommitInput
from plusvalo.features.imports.values import (
    ImportStatus,
)
from plusvalo.features.ledger.validation import require_editable_portfolio
from plusvalo.features.ledger.writer import LedgerWriter


def commit_batch(
    writer: LedgerWriter,
    context: AppContext,
    user: CurrentUser,
    batch: ImportBatchRecord,
    body: ImportCommitInput,
) -> None:
    """Import the pending rows among `body.row_indexes`. `batch` must be locked.

    A repeated request writes nothing, because its rows are no longer pending.
    """
    session = writer.session
    require_status(batch, ImportStatus.REVIEW, ImportStatus.COMMITTED)
    require_editable_portfolio(writer.ledger, user, batch.portfolio_id)
    stored_rows = load_pending_rows(session, batch.id)
    selected_indexes = set(body.row_indexes)
    if batch.status == ImportStatus.COMMITTED:
        selected_indexes &= stored_rows.keys()
        if not selected_indexes:
            return
    review = _repeat_review(writer, context, batch, stored_rows, body.review_revision)
    selected_items = _select_items(review, selected_indexes)
    _write_ledger(writer, user, batch, review, selected_items)
    resolve_items(session, batch, review, selected_items)
    batch.status = ImportStatus.COMMITTED
    batch.committed_at = batch.committed_at or context.clock.get_now()
    publish_row_counts(session, batch)


def _repeat_review(
    writer: LedgerWriter,
    context: AppContext,
    batch: ImportBatchRecord,
    stored_rows: Mapping[int, StoredRow],
    expected_revision: int | None,
) -> Review:
    """Review `stored_rows` under the user's lock, and refuse the commit if a status changed."""
    session = writer.session
    # Taking the lock incremented the revision.
    is_ledger_unchanged = batch.ledger_revision == writer.revision - 1
    repurchase_indexes = {
        index for index, row in stored_rows.items() if row.findings and row.findings.is_repurchase
    }
    review = compute_review(
        session,
        context,
        batch,
        writer.ledger,
        {index: row.content for index, row in stored_rows.items()},
        repurchase_indexes if is_ledger_unchanged else None,
    )
    is_stale = expected_revision not in (None, batch.review_revision) or any(
        item.status != stored_rows[item.index].status for item in review.items
    )
    store_review(session, batch, review, stored_rows)
    batch.ledger_revision = writer.revision
    if is_stale:
        finish_review(session, batch, review)
        # The new review must outlive the rollback that follows an error.
        session.commit()
        raise ConflictError("import_review_stale", f"The review of import {batch.id} has changed")
    return review


def _select_items(review: Review, selected_indexes: Collection[int]) -> list[ReviewedRow]:
    item_by_index = {item.index: item for item in review.items if item.error is None}
    for row_index in selected_indexes:
        if row_index not in item_by_index:
            raise ApiError(
                "import_row_not_importable",
                f"rowIndexes contains {row_index}, which has an error, is skipped or is unknown",
                row_index=row_index,
            )
    return [item_by_index[row_index] for row_index in sorted(selected_indexes)]


def _write_ledger(
    writer: LedgerWriter,
    user: CurrentUser,
    batch: ImportBatchRecord,
    review: Review,
    selected_items: Sequence[ReviewedRow],
) -> None:
    transactions = [transaction for item in selected_items for transaction in item.transactions]
    for transaction in transactions:
        if isinstance(details := transaction.details, CustodyTransfer):
            require_editable_portfolio(writer.ledger, user, details.target_portfolio_id)
    # Selecting a duplicate says that it is another transaction, so it completes nothing.
    separate_ids = {item.duplicated_id for item in selected_items}
    completed = {
        transaction_id: transaction
        for transaction_id, transaction in review.completed_transactions.items()
        if transaction_id not in separate_ids
    }
    replaced_details_by_id = {
        item.id: item.details for item in writer.ledger.transactions if item.id in completed
    }
    batch.commit_log = replace(
        batch.commit_log,
        replaced_details_by_id=replaced_details_by_id | batch.commit_log.replaced_details_by_id,
    )
    _save_assets(writer, review, selected_items)
    writer.write_transactions([*transactions, *completed.values()])


def _save_assets(
    writer: LedgerWriter, review: Review, selected_items: Sequence[ReviewedRow]
) -> None:
    """Create the assets of `selected_items`, and store what they and the duplicates taught."""
    stored_assets, matcher = writer.ledger.assets, review.matcher
    asset_ids = {
        matcher.get_asset_id(item.row.asset) for item in review.items if item.duplicated_id
    }
    asset_ids &= stored_assets.keys()
    for item in selected_items:
        asset_ids.add(matcher.get_asset_id(item.row.asset))
        asset_ids.add(matcher.get_asset_id(item.row.target_asset))
    assets = (matcher.assets[asset_id] for asset_id in asset_ids if asset_id)
    writer.save_assets([asset for asset in assets if asset != stored_assets.get(asset.id)])
