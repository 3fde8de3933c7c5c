from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from plusvalo.domain.transactions import Transaction, get_asset_ids, replace_asset_ids
from plusvalo.features.auth.sessions import CurrentUser
from plusvalo.features.imports.batches import discard_batch, require_status
from plusvalo.features.imports.models import ImportBatchRecord
from plusvalo.features.imports.values import ImportStatus
from plusvalo.features.ledger.validation import require_editable_portfolio
from plusvalo.features.ledger.writer import LedgerWriter


def undo_batch(writer: LedgerWriter, user: CurrentUser, batch: ImportBatchRecord) -> None:
    """Remove what `batch` wrote. A transaction that another committed batch holds passes to it."""
    if batch.status == ImportStatus.DISCARDED:
        return
    require_status(batch, ImportStatus.COMMITTED)
    require_editable_portfolio(writer.ledger, user, batch.portfolio_id)
    batch_id_by_transaction_id, ids_in_main_reports = _load_other_links(writer, batch)
    replaced_details_by_id = batch.commit_log.replaced_details_by_id
    saved: list[Transaction] = []
    deleted_ids: list[UUID] = []
    for transaction in writer.ledger.transactions:
        if transaction.import_batch_id == batch.id:
            if other_batch_id := batch_id_by_transaction_id.get(transaction.id):
                saved.append(replace(transaction, import_batch_id=other_batch_id))
            else:
                deleted_ids.append(transaction.id)
        elif (
            transaction.id in replaced_details_by_id
            and transaction.id not in ids_in_main_reports
            and transaction.original_details is None
        ):
            details = replaced_details_by_id[transaction.id]
            # The transaction's assets may have been merged into others since the commit.
            asset_ids = zip(get_asset_ids(details), get_asset_ids(transaction.details), strict=True)
            saved.append(replace(transaction, details=replace_asset_ids(details, dict(asset_ids))))
    writer.write_transactions(saved, deleted_ids)
    discard_batch(writer.session, batch)


def _load_other_links(
    writer: LedgerWriter, batch: ImportBatchRecord
) -> tuple[dict[UUID, UUID], set[UUID]]:
    """Return the other batch that holds each transaction, and the ids that a main report holds."""
    other_batches = writer.session.execute(
        select(ImportBatchRecord.id, ImportBatchRecord.files, ImportBatchRecord.commit_log)
        .filter_by(portfolio_id=batch.portfolio_id, status=ImportStatus.COMMITTED)
        .where(ImportBatchRecord.id != batch.id)
        .order_by(ImportBatchRecord.sequence)
    )
    batch_id_by_transaction_id: dict[UUID, UUID] = {}
    ids_in_main_reports: set[UUID] = set()
    for batch_id, files, commit_log in other_batches:
        for link in commit_log.links:
            batch_id_by_transaction_id.setdefault(link.transaction_id, batch_id)
            if files[link.file_index].get_report().is_main_report():
                ids_in_main_reports.add(link.transaction_id)
    return batch_id_by_transaction_id, ids_in_main_reports
