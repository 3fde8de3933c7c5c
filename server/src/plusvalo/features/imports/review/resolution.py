"""Ends the pending state of rows, and links them to the transactions that they report."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from sqlalchemy import ColumnElement, update
from sqlalchemy.orm import Session

from plusvalo.features.imports.duplicates.fingerprints import compute_row_fingerprint
from plusvalo.features.imports.models import ImportBatchRecord, ImportRowRecord
from plusvalo.features.imports.review.pipeline import Review
from plusvalo.features.imports.review.reviewed_row import ReviewedRow
from plusvalo.features.imports.review.row_transactions import list_opening_rows
from plusvalo.features.imports.review.store import build_row_condition, publish_row_counts
from plusvalo.features.imports.values import (
    ImportRowResolution,
    ImportRowStatus,
    ImportStatus,
    TransactionLink,
)


def finish_review(session: Session, batch: ImportBatchRecord, review: Review) -> None:
    """Update the counts. In a committed batch, a row that has become a duplicate is resolved."""
    if batch.status == ImportStatus.COMMITTED:
        resolve_items(session, batch, review, selected_items=[])
    publish_row_counts(session, batch)


def resolve_items(
    session: Session,
    batch: ImportBatchRecord,
    review: Review,
    selected_items: Sequence[ReviewedRow],
) -> None:
    """Resolve the imported rows and the duplicates, and link them to their transactions.

    The first commit also excludes the valid rows that the user left unselected.
    """
    selected_indexes = {item.index for item in selected_items}
    other_items = [item for item in review.items if item.index not in selected_indexes]
    unwritten_ids = {item.transaction_id for item in other_items}
    links = [link for item in selected_items for link in _generate_links(item)]
    excluded_indexes: list[int] = []
    for item in other_items:
        if item.duplicated_id and item.duplicated_id not in unwritten_ids:
            file_index = item.content.file_index
            links += [
                TransactionLink(transaction_id, file_index, fingerprint)
                for transaction_id in item.regrouped_ids or [item.duplicated_id]
                for fingerprint in item.fingerprints
            ]
            excluded_indexes.append(item.index)
        elif batch.status == ImportStatus.REVIEW and item.status is not ImportRowStatus.ERROR:
            excluded_indexes.append(item.index)
    if links:
        batch.commit_log = replace(batch.commit_log, links=batch.commit_log.links + links)
    for indexes, resolution in (
        (selected_indexes, ImportRowResolution.IMPORTED),
        (excluded_indexes, ImportRowResolution.EXCLUDED),
    ):
        resolve_rows(session, build_row_condition(batch.id, indexes), resolution)


def resolve_rows(
    session: Session, condition: ColumnElement[bool], resolution: ImportRowResolution
) -> None:
    """Give `resolution` to the pending rows that meet `condition`."""
    session.execute(
        update(ImportRowRecord)
        .where(condition, ImportRowRecord.resolution == ImportRowResolution.PENDING)
        .values(resolution=resolution, is_selected=resolution == ImportRowResolution.IMPORTED),
        execution_options={"synchronize_session": False},
    )


def _generate_links(item: ReviewedRow) -> Iterator[TransactionLink]:
    file_index = item.content.file_index
    for fingerprint in item.fingerprints:
        yield TransactionLink(item.transaction_id, file_index, fingerprint)
    for transaction, row in zip(item.transactions, list_opening_rows(item.content), strict=False):
        yield TransactionLink(transaction.id, file_index, compute_row_fingerprint(row))
