from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from plusvalo.core.schemas import TextLine
from plusvalo.dependencies import ContextDependency
from plusvalo.domain.transactions import TradeDate
from plusvalo.features.auth.dependencies import DetachedUserDependency
from plusvalo.features.ledger.dependencies import WriterDependency
from plusvalo.features.market_data import search, user_data
from plusvalo.features.market_data.schemas import ListingSearchResponse, ManualPriceInput

router = APIRouter(tags=["market data"])


@router.get("/listings")
def search_listings(
    query: Annotated[TextLine, Query(max_length=100)],
    user: DetachedUserDependency,
    context: ContextDependency,
) -> ListingSearchResponse:
    """Search shares, ETFs, funds and coins by name, ticker or ISIN."""
    return search.search_listings(context, user.id, query)


@router.put("/assets/{asset_id}/manual-prices/{price_date}", status_code=HTTPStatus.NO_CONTENT)
def save_manual_price(
    asset_id: UUID, price_date: TradeDate, body: ManualPriceInput, writer: WriterDependency
) -> None:
    user_data.save_manual_price(writer, asset_id, price_date, body.value)


@router.delete("/assets/{asset_id}/manual-prices/{price_date}", status_code=HTTPStatus.NO_CONTENT)
def delete_manual_price(asset_id: UUID, price_date: TradeDate, writer: WriterDependency) -> None:
    user_data.delete_manual_price(writer, asset_id, price_date)


@router.put("/follows/{asset_id}", status_code=HTTPStatus.NO_CONTENT)
def follow_asset(asset_id: UUID, writer: WriterDependency) -> None:
    user_data.follow_asset(writer, asset_id)


@router.delete("/follows/{asset_id}", status_code=HTTPStatus.NO_CONTENT)
def unfollow_asset(asset_id: UUID, writer: WriterDependency) -> None:
    user_data.unfollow_asset(writer, asset_id)
