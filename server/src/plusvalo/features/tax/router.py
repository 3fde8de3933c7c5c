from functools import partial
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from plusvalo.core.errors import ApiError
from plusvalo.core.pagination import Page, PageDependency
from plusvalo.features.auth.dependencies import UserDependency
from plusvalo.features.ledger.dependencies import SnapshotDependency, WriterDependency
from plusvalo.features.ledger.reader import get_asset, get_transaction
from plusvalo.features.ledger.validation import require_editable_portfolio
from plusvalo.features.tax import filed_losses, report_router
from plusvalo.features.tax.dependencies import (
    CalculationDependency,
    CalculationLoaderDependency,
    PortfolioIdQuery,
    YearPath,
)
from plusvalo.features.tax.filed_loss_schemas import FiledLossInput, FiledLossResponse
from plusvalo.features.tax.line_responses import build_open_lot_response
from plusvalo.features.tax.line_schemas import OpenLotResponse, WashWindowResponse
from plusvalo.features.tax.service import resolve_scope_id
from plusvalo.features.tax.window_responses import WindowFilter, build_window_page

router = APIRouter(tags=["tax"])
router.include_router(report_router.router)


@router.get("/wash-windows")
def list_wash_windows(
    snapshot: SnapshotDependency,
    load_calculation: CalculationLoaderDependency,
    page: PageDependency,
    portfolio_id: PortfolioIdQuery = None,
    asset_id: Annotated[UUID | None, Query(alias="assetId")] = None,
    transaction_id: Annotated[UUID | None, Query(alias="transactionId")] = None,
    import_id: Annotated[UUID | None, Query(alias="importId")] = None,
    active_only: Annotated[bool, Query(alias="activeOnly")] = False,
) -> Page[WashWindowResponse]:
    """List the active windows by their last day, then the others, newest sale first.

    `transactionId` and `importId` select sales, in the tax scope that they belong to.
    """
    ledger = snapshot.ledger
    if asset_id is not None:
        get_asset(ledger, asset_id)
    if transaction_id is not None:
        portfolio_id = get_transaction(ledger, transaction_id).portfolio_id
    elif import_id is not None:
        imported = (item for item in ledger.transactions if item.import_batch_id == import_id)
        portfolio_id = next((item.portfolio_id for item in imported), portfolio_id)
    window_filter = WindowFilter(asset_id, transaction_id, import_id, active_only)
    return build_window_page(load_calculation(portfolio_id), window_filter, page)


@router.get("/assets/{asset_id}/lots")
def list_open_lots(
    asset_id: UUID,
    snapshot: SnapshotDependency,
    calculation: CalculationDependency,
    page: PageDependency,
) -> Page[OpenLotResponse]:
    """List the asset's open lots in the order in which FIFO sells them."""
    position = calculation.replay.positions[get_asset(snapshot.ledger, asset_id).id]
    return page.build_page(position.list_open_lots(), partial(build_open_lot_response, calculation))


@router.get("/filed-losses")
def list_filed_losses(
    calculation: CalculationDependency, page: PageDependency
) -> Page[FiledLossResponse]:
    """List, newest first, each past year whose losses can reach a report, entered or not."""
    build_item = partial(filed_losses.build_filed_loss_response, calculation)
    return page.build_page(filed_losses.list_filed_loss_years(calculation), build_item)


@router.put("/filed-losses/{year}", status_code=HTTPStatus.NO_CONTENT)
def save_filed_losses(
    year: YearPath,
    body: FiledLossInput,
    user: UserDependency,
    writer: WriterDependency,
    portfolio_id: PortfolioIdQuery = None,
) -> None:
    if year >= writer.today.year:
        raise ApiError("tax_year_not_ended", f"year {year} has no filed return yet", year=str(year))
    scope_id = resolve_scope_id(writer.ledger, portfolio_id)
    if scope_id is not None:
        require_editable_portfolio(writer.ledger, user, scope_id)
    filed_losses.store_filed_losses(writer, scope_id, year, body)
