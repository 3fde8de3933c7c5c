from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from plusvalo.core.pagination import Page, PageDependency
from plusvalo.dependencies import SessionDependency
from plusvalo.features.imports import batches
from plusvalo.features.imports.dependencies import BatchDependency, EditorDependency
from plusvalo.features.imports.responses import build_row_response, list_asset_responses
from plusvalo.features.imports.schemas import (
    ImportAssetInput,
    ImportAssetResponse,
    ImportDismissalInput,
    ImportRowFilter,
    ImportRowInput,
    ImportRowResponse,
    ImportSelectionResponse,
    RowIndex,
)

router = APIRouter(prefix="/imports/{import_id}")


@router.get("/rows")
def list_import_rows(
    batch: BatchDependency,
    session: SessionDependency,
    page: PageDependency,
    status: ImportRowFilter | None = None,
) -> Page[ImportRowResponse]:
    """List rows in file order. Skipped rows are listed only with `status=skipped`."""
    records = batches.list_rows(session, batch.id, status, page)
    return Page(
        items=[build_row_response(batch, record) for record in records[: page.limit]],
        next_cursor=page.get_next_cursor(page.offset + len(records)),
    )


@router.patch("/rows", status_code=HTTPStatus.NO_CONTENT)
def correct_import_rows(
    error_code: Annotated[str, Query(alias="errorCode")],
    body: ImportRowInput,
    editor: EditorDependency,
) -> None:
    """Apply one correction to every pending row that has the error `errorCode`."""
    editor.correct_rows_with_error(error_code, body)


@router.get("/rows/{row_index}")
def get_import_row(
    row_index: RowIndex, batch: BatchDependency, session: SessionDependency
) -> ImportRowResponse:
    return build_row_response(batch, batches.get_row(session, batch.id, row_index))


@router.patch("/rows/{row_index}")
def correct_import_row(
    row_index: RowIndex, body: ImportRowInput, editor: EditorDependency
) -> ImportRowResponse:
    editor.correct_row(row_index, body)
    record = batches.get_row(editor.session, editor.batch.id, row_index)
    return build_row_response(editor.batch, record)


@router.get("/selection")
def get_import_selection(
    batch: BatchDependency, session: SessionDependency
) -> ImportSelectionResponse:
    return batches.load_selection(session, batch)


@router.get("/assets")
def list_import_assets(batch: BatchDependency, page: PageDependency) -> Page[ImportAssetResponse]:
    return page.build_page(list_asset_responses(batch), lambda response: response)


@router.put("/assets/{reference_id}", status_code=HTTPStatus.NO_CONTENT)
def choose_import_asset(
    reference_id: UUID, body: ImportAssetInput, editor: EditorDependency
) -> None:
    editor.choose_asset(reference_id, body)


@router.post("/dismissals", status_code=HTTPStatus.NO_CONTENT)
def dismiss_import_rows(body: ImportDismissalInput, editor: EditorDependency) -> None:
    editor.dismiss_rows(body.row_indexes)


@router.post("/refresh", status_code=HTTPStatus.NO_CONTENT)
def refresh_import(editor: EditorDependency) -> None:
    """Review the pending rows against the current ledger and prices."""
    editor.refresh_review()
