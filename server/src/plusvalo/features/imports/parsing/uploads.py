"""Checks an upload against the limits and creates its batch."""

from collections.abc import Sequence
from urllib.parse import unquote
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.errors import PayloadTooLargeError, ServiceUnavailableError
from plusvalo.features.imports.models import ImportBatchRecord
from plusvalo.features.imports.parsing.job import ImportJob, Upload
from plusvalo.features.imports.parsing.worker import LEASE_DURATION, ImportWorker
from plusvalo.features.imports.values import BatchSummary, ImportFile, ImportStatus
from plusvalo.features.rate_limits.service import RateLimit, enforce_rate_limit
from plusvalo.statements.errors import StatementErrorCode
from plusvalo.statements.limits import MAX_FILE_BYTES, MAX_FILE_MEGABYTES

MAX_FILE_COUNT = 200
MAX_UPLOAD_BYTES = 3 * MAX_FILE_BYTES
# Leaves room for the multipart headers of MAX_FILE_COUNT files.
MAX_UPLOAD_BODY_BYTES = MAX_UPLOAD_BYTES + 1_000_000
_MAX_QUEUED_BYTES = 8 * MAX_UPLOAD_BYTES
_MAX_FILE_NAME_LENGTH = 200

_UPLOAD_LIMIT = RateLimit("imports", max_request_count=600)
_AI_UPLOAD_LIMIT = RateLimit("ai_imports", max_request_count=30)


def read_uploads(files: Sequence[UploadFile]) -> list[Upload]:
    if len(files) > MAX_FILE_COUNT:
        raise PayloadTooLargeError(
            "too_many_files",
            f"The request has {len(files)} files, expected at most {MAX_FILE_COUNT}",
            max_files=MAX_FILE_COUNT,
        )
    # React Native percent-encodes the name of a file part.
    uploads = [
        Upload(unquote(file.filename or "")[:_MAX_FILE_NAME_LENGTH], file.file.read())
        for file in files
    ]
    if any(len(upload.content) > MAX_FILE_BYTES for upload in uploads):
        raise PayloadTooLargeError(
            StatementErrorCode.FILE_TOO_LARGE,
            f"A file is larger than {MAX_FILE_MEGABYTES} MB",
            max_megabytes=MAX_FILE_MEGABYTES,
        )
    return uploads


def start_import(
    session: Session, context: AppContext, worker: ImportWorker, portfolio_id: UUID, job: ImportJob
) -> ImportBatchRecord:
    is_ai_import = job.broker == "ai"
    if is_ai_import and context.providers.statement_extractor is None:
        raise ServiceUnavailableError(
            StatementErrorCode.AI_IMPORT_UNAVAILABLE, "No language model is configured"
        )
    if worker.get_queued_byte_count() > _MAX_QUEUED_BYTES:
        raise ServiceUnavailableError("import_queue_full", "Too many files are waiting to be read")
    now = context.clock.get_now()
    rate_limit = _AI_UPLOAD_LIMIT if is_ai_import else _UPLOAD_LIMIT
    enforce_rate_limit(session, rate_limit, str(job.user_id), now)
    batch = ImportBatchRecord(
        id=job.batch_id,
        user_id=job.user_id,
        portfolio_id=portfolio_id,
        status=ImportStatus.PARSING,
        created_at=now,
        lease_expires_at=now + LEASE_DURATION,
        files=[ImportFile(upload.name) for upload in job.uploads],
        summary=BatchSummary(selected_broker=job.broker),
    )
    session.add(batch)
    # The job reads the batch in a session of its own.
    session.commit()
    worker.submit_job(job)
    return batch
