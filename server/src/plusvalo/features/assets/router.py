from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from plusvalo.core.pagination import Page, PageDependency
from plusvalo.features.assets import service
from plusvalo.features.assets.schemas import AssetInput, AssetMerge, AssetResponse
from plusvalo.features.assets.search import search_assets
from plusvalo.features.auth.dependencies import NewIdDependency
from plusvalo.features.ledger import reader
from plusvalo.features.ledger.dependencies import SnapshotDependency, WriterDependency

router = APIRouter(prefix="/assets", tags=["assets"])


@router.get("")
def list_assets(
    snapshot: SnapshotDependency,
    page: PageDependency,
    query: Annotated[str, Query(max_length=200)] = "",
) -> Page[AssetResponse]:
    assets = search_assets(snapshot.ledger, query)
    return page.build_page(assets, AssetResponse.model_validate)


@router.post("", status_code=HTTPStatus.CREATED)
def create_asset(
    body: AssetInput, new_id: NewIdDependency, writer: WriterDependency
) -> AssetResponse:
    """Create an asset, or return the user's asset with the same ISIN or coin symbol."""
    return AssetResponse.model_validate(service.get_or_create_asset(writer, new_id, body))


@router.get("/{asset_id}")
def get_asset(asset_id: UUID, snapshot: SnapshotDependency) -> AssetResponse:
    return AssetResponse.model_validate(reader.get_asset(snapshot.ledger, asset_id))


@router.put("/{asset_id}")
def update_asset(asset_id: UUID, body: AssetInput, writer: WriterDependency) -> AssetResponse:
    return AssetResponse.model_validate(service.update_asset(writer, asset_id, body))


@router.delete("/{asset_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_asset(asset_id: UUID, writer: WriterDependency) -> None:
    service.delete_unused_asset(writer, asset_id)


@router.post("/{asset_id}/merge")
def merge_asset(asset_id: UUID, body: AssetMerge, writer: WriterDependency) -> AssetResponse:
    merged_asset = service.merge_assets(writer, asset_id, body.target_asset_id)
    return AssetResponse.model_validate(merged_asset)
