"""The background job that turns a batch's uploaded files into its review."""

import logging
import traceback
from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from datetime import date, time
from functools import partial
from uuid import UUID

from sqlalchemy import select, update

from plusvalo.context import AppContext
from plusvalo.core.events import EventTopic, publish_event
from plusvalo.features.imports.batches import fail_parsing_batches
from plusvalo.features.imports.models import ImportBatchRecord
from plusvalo.features.imports.parsing.extraction import extract_rows
from plusvalo.features.imports.parsing.parser_pool import PARSER_POOL
from plusvalo.features.imports.review.loading import compute_review
from plusvalo.features.imports.review.store import publish_row_counts, store_review
from plusvalo.features.imports.values import (
    ErrorDetails,
    ImportBroker,
    ImportFile,
    ImportStatus,
    Report,
    RowContent,
)
from plusvalo.features.ledger.reader import load_ledger
from plusvalo.statements.errors import StatementError, StatementErrorCode
from plusvalo.statements.limits import check_row_count
from plusvalo.statements.rows import Broker

logger = logging.getLogger(__name__)

_AI_REPORT = Report(broker="ai", kind="ai")


@dataclass(frozen=True)
class Upload:
    name: str
    content: bytes


@dataclass(frozen=True)
class ImportJob:
    """`broker` None means that each file's format is detected."""

    batch_id: UUID
    user_id: UUID
    broker: ImportBroker | None
    uploads: Sequence[Upload]


@dataclass(frozen=True)
class _FileResult:
    file: ImportFile
    contents: Sequence[RowContent] = ()


class _JobCancelledError(Exception):
    """The batch was discarded, deleted or marked as failed while its job ran."""


def run_import_job(context: AppContext, job: ImportJob) -> None:
    """Leave the batch of `job` in review or failed."""
    try:
        _store_results(context, job, _read_uploads(context, job))
    except _JobCancelledError:
        logger.info("Import %s was cancelled", job.batch_id)
    except Exception as error:
        # An exception's message can quote the statement, so only its type and location are logged.
        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("Import %s failed with %s\n%s", job.batch_id, type(error).__name__, stack)
        details = ErrorDetails("import_failed", message="The import failed unexpectedly")
        with context.session_factory.begin() as session:
            fail_parsing_batches(session, ImportBatchRecord.id == job.batch_id, error=details)


def _read_uploads(context: AppContext, job: ImportJob) -> list[_FileResult]:
    results: list[_FileResult] = []
    row_count = 0
    for upload_index, upload in enumerate(job.uploads):
        report_progress = partial(_report_progress, context, job, upload_index)
        report_progress(0)
        try:
            report, contents = _read_upload(context, job.broker, upload, report_progress)
            # The first file was checked by its lines, without the rows derived from them.
            if row_count:
                check_row_count(row_count + len(contents))
        except StatementError as error:
            details = ErrorDetails(error.code, error.params, str(error))
            results.append(_FileResult(ImportFile(upload.name, error=details)))
        else:
            row_count += len(contents)
            results.append(_FileResult(ImportFile(upload.name, report), contents))
    return sorted(results, key=_get_file_order)


def _read_upload(
    context: AppContext,
    broker: ImportBroker | None,
    upload: Upload,
    report_progress: Callable[[float], None],
) -> tuple[Report, list[RowContent]]:
    if broker == "ai":
        extractor = context.providers.statement_extractor
        if extractor is None:
            raise StatementError(
                StatementErrorCode.AI_IMPORT_UNAVAILABLE, "No language model is configured"
            )
        lines = PARSER_POOL.extract_text_lines(upload.content)
        return _AI_REPORT, extract_rows(extractor, lines, report_progress)
    statement = PARSER_POOL.parse_statement(upload.content, Broker(broker) if broker else None)
    report = Report(
        statement.broker,
        statement.report_kind,
        statement.date_tolerance_days,
        statement.is_secondary,
    )
    return report, [RowContent(row) for row in statement.rows]


def _get_file_order(result: _FileResult) -> tuple[bool, date, time]:
    """Put main reports before the secondary ones that repeat them, and older files first."""
    if result.file.report is None:
        return True, date.max, time.max
    first_row = result.contents[0].source
    return (
        result.file.report.is_secondary,
        first_row.trade_date or date.min,
        first_row.execution_time or time.min,
    )


def _report_progress(
    context: AppContext, job: ImportJob, upload_index: int, file_fraction: float
) -> None:
    with context.session_factory.begin() as session:
        updated_id = session.scalar(
            update(ImportBatchRecord)
            .filter_by(id=job.batch_id, status=ImportStatus.PARSING)
            .values(progress=(upload_index + file_fraction) / len(job.uploads))
            .returning(ImportBatchRecord.id)
        )
        if updated_id is None:
            raise _JobCancelledError
        publish_event(session, EventTopic.IMPORTS, job.user_id, job.batch_id)


def _store_results(context: AppContext, job: ImportJob, results: Sequence[_FileResult]) -> None:
    contents = [
        replace(content, file_index=file_index) if file_index else content
        for file_index, result in enumerate(results)
        for content in result.contents
    ]
    with context.session_factory.begin() as session:
        query = select(ImportBatchRecord).filter_by(id=job.batch_id, status=ImportStatus.PARSING)
        batch = session.scalar(query.with_for_update())
        if batch is None:
            raise _JobCancelledError
        batch.files = [result.file for result in results]
        batch.progress = 1
        if contents:
            batch.status = ImportStatus.REVIEW
            snapshot = load_ledger(session, context, job.user_id)
            review = compute_review(
                session, context, batch, snapshot.ledger, dict(enumerate(contents))
            )
            store_review(session, batch, review, stored_rows={})
            batch.ledger_revision = snapshot.revision
        else:
            batch.status = ImportStatus.FAILED
            batch.error = results[0].file.error
        publish_row_counts(session, batch)
