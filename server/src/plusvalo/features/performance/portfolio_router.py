from uuid import UUID

from fastapi import APIRouter

from plusvalo.core.pagination import PageDependency
from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.domain.performance.charts import ChartRange
from plusvalo.domain.performance.performance_chart import build_performance_chart
from plusvalo.features.auth.dependencies import UserDependency
from plusvalo.features.ledger import reader
from plusvalo.features.performance import responses
from plusvalo.features.performance.dependencies import (
    DEFAULT_MAX_POINT_COUNT,
    ChartRangeQuery,
    MaxPointCountQuery,
    TrackerDependency,
)
from plusvalo.features.performance.schemas import (
    HoldingListResponse,
    PerformanceResponse,
    PeriodListResponse,
    PortfolioListResponse,
    PortfolioSummaryResponse,
    ValuationResponse,
)
from plusvalo.features.performance.service import load_benchmark_closes

router = APIRouter(prefix="/portfolios")


@router.get("")
def list_portfolios(
    tracker: TrackerDependency, user: UserDependency, page_request: PageDependency
) -> PortfolioListResponse:
    page = page_request.build_page(
        list(tracker.ledger.portfolios),
        lambda portfolio_id: responses.build_portfolio_summary(tracker, user, portfolio_id),
    )
    totals = ValuationResponse.model_validate(tracker.get_valuation())
    return PortfolioListResponse(items=page.items, next_cursor=page.next_cursor, totals=totals)


@router.get("/{portfolio_id}")
def get_portfolio(
    portfolio_id: UUID, tracker: TrackerDependency, user: UserDependency
) -> PortfolioSummaryResponse:
    portfolio = reader.get_portfolio(tracker.ledger, portfolio_id)
    return responses.build_portfolio_summary(tracker, user, portfolio.id)


@router.get("/{portfolio_id}/holdings")
def list_holdings(portfolio_id: UUID, tracker: TrackerDependency) -> HoldingListResponse:
    portfolio = reader.get_portfolio(tracker.ledger, portfolio_id)
    return responses.build_holding_list(tracker, portfolio.id)


@router.get("/{portfolio_id}/performance")
def get_performance(
    portfolio_id: UUID,
    tracker: TrackerDependency,
    session: SessionDependency,
    context: ContextDependency,
    chart_range: ChartRangeQuery = ChartRange.ALL,
    max_point_count: MaxPointCountQuery = DEFAULT_MAX_POINT_COUNT,
) -> PerformanceResponse:
    portfolio = reader.get_portfolio(tracker.ledger, portfolio_id)
    chart = build_performance_chart(
        tracker.get_series(portfolio.id),
        load_benchmark_closes(session, context),
        tracker.rates,
        chart_range.get_start_date(tracker.today),
        max_point_count,
    )
    return PerformanceResponse.model_validate(chart)


@router.get("/{portfolio_id}/periods")
def list_periods(portfolio_id: UUID, tracker: TrackerDependency) -> PeriodListResponse:
    """Return each year and month, newest first."""
    portfolio = reader.get_portfolio(tracker.ledger, portfolio_id)
    return responses.build_period_list(tracker, portfolio.id)
