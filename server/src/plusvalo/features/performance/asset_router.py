from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from plusvalo.core.pagination import Page, PageDependency
from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.domain.performance.charts import ChartRange
from plusvalo.features.assets.search import search_assets
from plusvalo.features.auth.dependencies import UserDependency
from plusvalo.features.ledger.reader import get_asset
from plusvalo.features.market_data import news
from plusvalo.features.market_data.jobs import backfill_market_data
from plusvalo.features.market_data.schemas import NewsItemResponse
from plusvalo.features.market_data.user_data import load_followed_asset_ids
from plusvalo.features.performance.dependencies import (
    DEFAULT_MAX_POINT_COUNT,
    ChartRangeQuery,
    MaxPointCountQuery,
    TrackerDependency,
)
from plusvalo.features.performance.responses import build_asset_overview, build_quoted_asset
from plusvalo.features.performance.schemas import (
    AssetOverviewResponse,
    PriceChartResponse,
    QuotedAssetResponse,
)

router = APIRouter()


@router.get("/assets/{asset_id}/overview")
def get_asset_overview(
    asset_id: UUID, tracker: TrackerDependency, user: UserDependency, session: SessionDependency
) -> AssetOverviewResponse:
    asset = get_asset(tracker.ledger, asset_id)
    is_followed = asset.id in load_followed_asset_ids(session, user.id)
    return build_asset_overview(tracker, asset.id, is_followed)


@router.get("/prices")
def get_prices(
    asset_id: Annotated[UUID, Query(alias="assetId")],
    tracker: TrackerDependency,
    chart_range: ChartRangeQuery = ChartRange.ONE_YEAR,
    max_point_count: MaxPointCountQuery = DEFAULT_MAX_POINT_COUNT,
) -> PriceChartResponse:
    asset = get_asset(tracker.ledger, asset_id)
    chart = tracker.build_price_chart(asset.id, chart_range, max_point_count)
    return PriceChartResponse.model_validate(chart)


@router.get("/follows")
def list_follows(
    tracker: TrackerDependency,
    user: UserDependency,
    session: SessionDependency,
    page: PageDependency,
) -> Page[QuotedAssetResponse]:
    followed_ids = load_followed_asset_ids(session, user.id)
    return page.build_page(
        [asset for asset in search_assets(tracker.ledger, "") if asset.id in followed_ids],
        lambda asset: build_quoted_asset(tracker, asset.id, tracker.find_quote(asset.id)),
    )


@router.get("/news")
def list_news(
    tracker: TrackerDependency,
    user: UserDependency,
    session: SessionDependency,
    context: ContextDependency,
    page: PageDependency,
    background_tasks: BackgroundTasks,
    asset_id: Annotated[UUID | None, Query(alias="assetId")] = None,
) -> Page[NewsItemResponse]:
    """Return the headlines on one asset or, without `assetId`, on all held and followed ones."""
    if asset_id is None:
        asset_ids = load_followed_asset_ids(session, user.id) | tracker.list_held_asset_ids()
        assets = [asset for asset in tracker.ledger.assets.values() if asset.id in asset_ids]
    else:
        assets = [get_asset(tracker.ledger, asset_id)]
    # Fetches the feeds of a language that the user has just chosen.
    background_tasks.add_task(backfill_market_data, context, user.id)
    return news.list_news(session, assets, user.language, page)
