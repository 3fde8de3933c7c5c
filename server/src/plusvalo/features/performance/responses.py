"""Builds the valuation responses from a Tracker."""

from datetime import date
from uuid import UUID

from plusvalo.domain.performance.periods import YearAnalysis, analyse_years
from plusvalo.domain.performance.prices import Price
from plusvalo.domain.performance.quotes import Quote
from plusvalo.domain.performance.tracker import Tracker
from plusvalo.domain.performance.valuation import Holding, sum_positions
from plusvalo.features.assets.schemas import AssetResponse
from plusvalo.features.auth.sessions import CurrentUser
from plusvalo.features.performance.schemas import (
    AllocationResponse,
    AssetOverviewResponse,
    HoldingListResponse,
    HoldingResponse,
    ManualPriceResponse,
    MonthPeriodResponse,
    PeriodListResponse,
    PeriodResponse,
    PortfolioPositionResponse,
    PortfolioSummaryResponse,
    PositionResponse,
    PriceResponse,
    QuotedAssetResponse,
    ValuationResponse,
    YearPeriodResponse,
)
from plusvalo.features.portfolios.service import build_portfolio_response


def build_portfolio_summary(
    tracker: Tracker, user: CurrentUser, portfolio_id: UUID
) -> PortfolioSummaryResponse:
    return PortfolioSummaryResponse(
        **dict(build_portfolio_response(tracker.ledger, user, portfolio_id)),
        **dict(ValuationResponse.model_validate(tracker.get_valuation(portfolio_id))),
        transaction_count=tracker.transaction_counts[portfolio_id],
    )


def build_price_response(price: Price, today: date) -> PriceResponse:
    return PriceResponse(
        value=price.value,
        currency=price.currency,
        date=price.price_date,
        origin=price.origin,
        is_stale=price.is_stale(today),
    )


def build_quoted_asset(
    tracker: Tracker, asset_id: UUID, quote: Quote | None
) -> QuotedAssetResponse:
    return QuotedAssetResponse(
        asset=AssetResponse.model_validate(tracker.ledger.assets[asset_id]),
        price=build_price_response(quote.price, tracker.today) if quote else None,
        day_change_rate=quote.day_change_rate if quote else None,
    )


def build_holding_list(tracker: Tracker, portfolio_id: UUID) -> HoldingListResponse:
    valuation = tracker.get_valuation(portfolio_id)
    items = [
        HoldingResponse(
            **dict(build_quoted_asset(tracker, holding.asset.id, holding.quote)),
            **dict(PositionResponse.model_validate(holding)),
            weight=valuation.get_weight(holding),
        )
        for holding in valuation.holdings
    ]
    return HoldingListResponse(
        items=items,
        next_cursor=None,
        cash_eur=valuation.cash_eur,
        allocation=list(map(AllocationResponse.model_validate, valuation.build_allocation())),
    )


def build_period_list(tracker: Tracker, portfolio_id: UUID) -> PeriodListResponse:
    series = tracker.get_series(portfolio_id)
    years = analyse_years(series, tracker.today) if series else []
    return PeriodListResponse(years=list(map(_build_year_period, years)))


def _build_year_period(analysis: YearAnalysis) -> YearPeriodResponse:
    months = [
        MonthPeriodResponse(**dict(PeriodResponse.model_validate(period)), month=month)
        for month, period in analysis.months.items()
    ]
    total = PeriodResponse.model_validate(analysis.total)
    return YearPeriodResponse(**dict(total), year=analysis.year, months=months)


def build_asset_overview(
    tracker: Tracker, asset_id: UUID, is_followed: bool
) -> AssetOverviewResponse:
    def list_holdings(portfolio_id: UUID | None) -> list[Holding]:
        holdings = tracker.get_valuation(portfolio_id).holdings
        return [holding for holding in holdings if holding.asset.id == asset_id]

    positions = [
        PortfolioPositionResponse(
            **dict(PositionResponse.model_validate(holding)),
            portfolio_id=portfolio.id,
            portfolio_name=portfolio.name,
            portfolio_kind=portfolio.kind,
        )
        for portfolio in tracker.ledger.portfolios.values()
        for holding in list_holdings(portfolio.id)
    ]
    manual_prices = [
        ManualPriceResponse(value=price.value, currency=price.currency, date=price.price_date)
        for price in tracker.market_prices.manual_prices.get(asset_id, ())
    ]
    real_holdings = list_holdings(None)
    total = PositionResponse.model_validate(sum_positions(real_holdings)) if real_holdings else None
    return AssetOverviewResponse(
        **dict(build_quoted_asset(tracker, asset_id, tracker.find_quote(asset_id))),
        is_followed=is_followed,
        total=total,
        positions=positions,
        manual_prices=manual_prices,
    )
