from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends, FastAPI, Request

from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.features.auth.dependencies import UserDependency
from plusvalo.features.imports import batches
from plusvalo.features.imports.corrections import ReviewEditor
from plusvalo.features.imports.models import ImportBatchRecord
from plusvalo.features.imports.parsing.worker import ImportWorker
from plusvalo.features.imports.values import ImportStatus
from plusvalo.features.ledger.reader import load_ledger
from plusvalo.features.ledger.validation import require_editable_portfolio


@asynccontextmanager
async def run_import_worker(app: FastAPI) -> AsyncIterator[None]:
    worker = ImportWorker(app.state.context)
    app.state.import_worker = worker
    worker.start_processing()
    yield
    worker.stop_processing()


async def _get_worker(request: Request) -> ImportWorker:
    return cast(ImportWorker, request.app.state.import_worker)


def _get_batch(
    import_id: UUID, user: UserDependency, session: SessionDependency
) -> ImportBatchRecord:
    return batches.get_batch(session, user.id, import_id)


def _open_editor(
    import_id: UUID, user: UserDependency, session: SessionDependency, context: ContextDependency
) -> ReviewEditor:
    batch = batches.get_batch(session, user.id, import_id, for_update=True)
    batches.require_status(batch, ImportStatus.REVIEW, ImportStatus.COMMITTED)
    snapshot = load_ledger(session, context, user.id)
    require_editable_portfolio(snapshot.ledger, user, batch.portfolio_id)
    return ReviewEditor(session, context, batch, snapshot.ledger, snapshot.revision)


WorkerDependency = Annotated[ImportWorker, Depends(_get_worker)]
BatchDependency = Annotated[ImportBatchRecord, Depends(_get_batch)]
EditorDependency = Annotated[ReviewEditor, Depends(_open_editor)]
