from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, File, Form, Query, UploadFile

from plusvalo.core.pagination import Page, PageDependency, PageRequest
from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.domain.languages import Language
from plusvalo.features.auth.dependencies import UserDependency
from plusvalo.features.imports import batches
from plusvalo.features.imports.commit import commit_batch
from plusvalo.features.imports.corrections import refresh_unresolved_rows
from plusvalo.features.imports.dependencies import (
    WorkerDependency,
    run_import_worker,
)
from plusvalo.features.imports.parsing import uploads
from plusvalo.features.imports.parsing.job import ImportJob
from plusvalo.features.imports.responses import build_batch_response, get_broker
from plusvalo.features.imports.review_router import router as review_router
from plusvalo.features.imports.schemas import (
    ImportCommitInput,
    ImportResponse,
    ImportTemplateResponse,
    UploadSettingsResponse,
)
from plusvalo.features.imports.undo import undo_batch
from plusvalo.features.imports.values import ImportBroker, ImportStatus
from plusvalo.features.ledger.dependencies import SnapshotDependency, WriterDependency
from plusvalo.features.ledger.reader import get_portfolio
from plusvalo.features.ledger.validation import require_editable_portfolio
from plusvalo.features.users.service import get_user
from plusvalo.statements.limits import MAX_FILE_BYTES
from plusvalo.statements.template_writer import write_blank_template

_RECENT_BATCHES = PageRequest(offset=0, limit=30)

router = APIRouter(tags=["imports"], lifespan=run_import_worker)
router.include_router(review_router)


@router.get("/upload-settings")
def get_upload_settings(
    user: UserDependency, session: SessionDependency, context: ContextDependency
) -> UploadSettingsResponse:
    recent_batches = batches.list_batches(session, user.id, None, _RECENT_BATCHES)
    brokers = (get_broker(batch) for batch in recent_batches if batch.status != ImportStatus.FAILED)
    return UploadSettingsResponse(
        is_ai_available=context.providers.statement_extractor is not None,
        recent_brokers=[broker for broker in dict.fromkeys(brokers) if broker],
        max_file_bytes=MAX_FILE_BYTES,
        max_file_count=uploads.MAX_FILE_COUNT,
        max_upload_bytes=uploads.MAX_UPLOAD_BYTES,
    )


@router.get("/import-template")
def get_import_template(
    _user: UserDependency, language: Language = Language.SPANISH
) -> ImportTemplateResponse:
    content = write_blank_template(language).decode()
    return ImportTemplateResponse(file_name="plusvalo.csv", content=content)


@router.post(
    "/portfolios/{portfolio_id}/imports",
    status_code=HTTPStatus.CREATED,
    max_body_size=uploads.MAX_UPLOAD_BODY_BYTES,
)
def create_import(
    portfolio_id: UUID,
    files: Annotated[list[UploadFile], File(alias="file", min_length=1)],
    user: UserDependency,
    session: SessionDependency,
    context: ContextDependency,
    snapshot: SnapshotDependency,
    worker: WorkerDependency,
    broker: Annotated[ImportBroker | None, Form()] = None,
) -> ImportResponse:
    """Start reading one or more `file` parts, which become one review."""
    require_editable_portfolio(snapshot.ledger, user, portfolio_id)
    job = ImportJob(uuid4(), user.id, broker, uploads.read_uploads(files))
    batch = uploads.start_import(session, context, worker, portfolio_id, job)
    return build_batch_response(batch, snapshot.revision)


@router.get("/imports")
def list_imports(
    user: UserDependency,
    session: SessionDependency,
    context: ContextDependency,
    snapshot: SnapshotDependency,
    page: PageDependency,
    portfolio_id: Annotated[UUID | None, Query(alias="portfolioId")] = None,
) -> Page[ImportResponse]:
    """List the import history, newest first."""
    if portfolio_id is not None:
        get_portfolio(snapshot.ledger, portfolio_id)
    batches.fail_abandoned_batches(session, user.id, context.clock.get_now())
    records = batches.list_batches(session, user.id, portfolio_id, page)
    return Page(
        items=[build_batch_response(batch, snapshot.revision) for batch in records[: page.limit]],
        next_cursor=page.get_next_cursor(page.offset + len(records)),
    )


@router.get("/imports/{import_id}")
def get_import(
    import_id: UUID,
    user: UserDependency,
    session: SessionDependency,
    context: ContextDependency,
) -> ImportResponse:
    batch = batches.get_batch(session, user.id, import_id)
    now = context.clock.get_now()
    if batch.status == ImportStatus.PARSING and batch.lease_expires_at < now:
        batches.fail_abandoned_batches(session, user.id, now)
        session.refresh(batch)
    return build_batch_response(batch, get_user(session, user.id).ledger_revision)


@router.post("/imports/{import_id}/commit")
def commit_import(
    import_id: UUID,
    body: ImportCommitInput,
    user: UserDependency,
    context: ContextDependency,
    writer: WriterDependency,
) -> ImportResponse:
    """Write the given rows, all or none. On a committed batch, write rows fixed since."""
    batch = batches.get_batch(writer.session, user.id, import_id, for_update=True)
    commit_batch(writer, context, user, batch, body)
    refresh_unresolved_rows(writer, context, batch.portfolio_id)
    return build_batch_response(batch, writer.revision)


@router.post("/imports/{import_id}/undo")
def undo_import(import_id: UUID, user: UserDependency, writer: WriterDependency) -> ImportResponse:
    batch = batches.get_batch(writer.session, user.id, import_id, for_update=True)
    undo_batch(writer, user, batch)
    return build_batch_response(batch, writer.revision)


@router.delete("/imports/{import_id}", status_code=HTTPStatus.NO_CONTENT)
def discard_import(import_id: UUID, user: UserDependency, session: SessionDependency) -> None:
    """Discard a batch that is not committed."""
    batch = batches.get_batch(session, user.id, import_id, for_update=True)
    batches.require_status(
        batch, *(item for item in ImportStatus if item != ImportStatus.COMMITTED)
    )
    batches.discard_batch(session, batch)
