"""Reading batches and their rows, and ending a batch without a commit."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.errors import ConflictError, NotFoundError
from plusvalo.core.events import EventTopic, publish_event
from plusvalo.core.pagination import PageRequest
from plusvalo.features.imports.models import ImportBatchRecord, ImportRowRecord
from plusvalo.features.imports.schemas import ImportRowFilter, ImportSelectionResponse
from plusvalo.features.imports.values import (
    CommitLog,
    ErrorDetails,
    ImportRowResolution,
    ImportRowStatus,
    ImportStatus,
)

_UNCOMMITTED_BATCH_RETENTION = timedelta(days=30)
_INTERRUPTED_ERROR = ErrorDetails(
    "import_interrupted", message="The server stopped while it was reading the files"
)


def get_batch(
    session: Session, user_id: UUID, batch_id: UUID, *, for_update: bool = False
) -> ImportBatchRecord:
    query = select(ImportBatchRecord).filter_by(id=batch_id, user_id=user_id)
    batch = session.scalar(query.with_for_update() if for_update else query)
    if batch is None:
        raise NotFoundError("Import", batch_id)
    return batch


def require_status(batch: ImportBatchRecord, *expected_statuses: ImportStatus) -> None:
    if batch.status not in expected_statuses:
        raise ConflictError(
            "import_status_conflict",
            f"Import {batch.id} has status {batch.status}, "
            f"expected {' or '.join(expected_statuses)}",
            status=batch.status,
        )


def list_batches(
    session: Session, user_id: UUID, portfolio_id: UUID | None, page: PageRequest
) -> Sequence[ImportBatchRecord]:
    """Return the batches of `page`, newest first, and the one after it if there is one."""
    query = select(ImportBatchRecord).filter_by(user_id=user_id)
    if portfolio_id is not None:
        query = query.filter_by(portfolio_id=portfolio_id)
    query = query.order_by(ImportBatchRecord.sequence.desc())
    return session.scalars(query.offset(page.offset).limit(page.limit + 1)).all()


def get_row(session: Session, batch_id: UUID, row_index: int) -> ImportRowRecord:
    record = session.get(ImportRowRecord, (batch_id, row_index))
    if record is None:
        raise NotFoundError("Import row", row_index)
    return record


def list_rows(
    session: Session, batch_id: UUID, row_filter: ImportRowFilter | None, page: PageRequest
) -> Sequence[ImportRowRecord]:
    """Return the rows of `page` and the one after it. Skipped rows are listed only on request."""
    condition: ColumnElement[bool]
    match row_filter:
        case None:
            condition = ImportRowRecord.status != ImportRowStatus.SKIPPED
        case ImportRowFilter.PENDING:
            condition = ImportRowRecord.resolution == ImportRowResolution.PENDING
        case ImportRowFilter.ATTENTION:
            condition = ImportRowRecord.needs_attention.is_(True)
        case _:
            condition = ImportRowRecord.status == ImportRowStatus(row_filter)
    query = select(ImportRowRecord).filter_by(batch_id=batch_id).where(condition)
    query = query.order_by(ImportRowRecord.row_index)
    return session.scalars(query.offset(page.offset).limit(page.limit + 1)).all()


def load_selection(session: Session, batch: ImportBatchRecord) -> ImportSelectionResponse:
    rows = session.execute(
        select(ImportRowRecord.row_index, ImportRowRecord.status, ImportRowRecord.is_selected)
        .filter_by(batch_id=batch.id, resolution=ImportRowResolution.PENDING)
        .order_by(ImportRowRecord.row_index)
    ).all()
    return ImportSelectionResponse(
        review_revision=batch.review_revision,
        selected_indexes=[index for index, _, is_selected in rows if is_selected],
        new_indexes=[index for index, status, _ in rows if status == ImportRowStatus.NEW],
        duplicate_indexes=[
            index for index, status, _ in rows if status == ImportRowStatus.DUPLICATE
        ],
    )


def discard_batch(session: Session, batch: ImportBatchRecord) -> None:
    """Delete the rows of `batch`. Its entry stays in the history."""
    session.execute(delete(ImportRowRecord).filter_by(batch_id=batch.id))
    batch.status = ImportStatus.DISCARDED
    batch.summary = replace(batch.summary, count_by_resolution={}, pending_error_count=0)
    batch.asset_choices, batch.asset_matches, batch.commit_log = {}, {}, CommitLog()
    publish_event(session, EventTopic.IMPORTS, batch.user_id, batch.id)


def fail_parsing_batches(
    session: Session, *conditions: ColumnElement[bool], error: ErrorDetails = _INTERRUPTED_ERROR
) -> None:
    """Mark the parsing batches that meet `conditions` as failed.

    A locked batch is skipped: a live process is storing its result or discarding it.
    """
    batch_ids = (
        select(ImportBatchRecord.id)
        .where(ImportBatchRecord.status == ImportStatus.PARSING, *conditions)
        .with_for_update(skip_locked=True)
    )
    failed_batches = session.execute(
        update(ImportBatchRecord)
        .where(ImportBatchRecord.id.in_(batch_ids))
        .values(status=ImportStatus.FAILED, error=error)
        .returning(ImportBatchRecord.user_id, ImportBatchRecord.id)
    )
    for user_id, batch_id in failed_batches.all():
        publish_event(session, EventTopic.IMPORTS, user_id, batch_id)


def fail_abandoned_batches(session: Session, user_id: UUID, now: datetime) -> None:
    """Fail the user's batches whose process has stopped renewing their lease."""
    fail_parsing_batches(
        session, ImportBatchRecord.user_id == user_id, ImportBatchRecord.lease_expires_at < now
    )


def delete_expired_batches(context: AppContext) -> None:
    """Delete the old batches that hold no transactions, with their rows."""
    with context.session_factory.begin() as session:
        session.execute(
            delete(ImportBatchRecord).where(
                ImportBatchRecord.status != ImportStatus.COMMITTED,
                ImportBatchRecord.created_at
                < context.clock.get_now() - _UNCOMMITTED_BATCH_RETENTION,
            )
        )
