"""Rates and weights are fractions. A figure is null when it needs a missing price or rate."""

from datetime import date
from uuid import UUID

from plusvalo.core.pagination import Page
from plusvalo.core.schemas import ApiModel
from plusvalo.domain.performance.price_chart import TradeSide
from plusvalo.domain.performance.prices import PriceOrigin
from plusvalo.domain.performance.valuation import AllocationType
from plusvalo.domain.portfolios import PortfolioKind
from plusvalo.domain.values import DecimalString
from plusvalo.features.assets.schemas import AssetResponse
from plusvalo.features.portfolios.schemas import PortfolioResponse


class ValuationResponse(ApiModel):
    """`cashEur` is null without recorded deposits, and `dayChangeRate` without recent closes."""

    value_eur: DecimalString | None
    cash_eur: DecimalString | None
    day_change_eur: DecimalString
    day_change_rate: DecimalString | None
    xirr: DecimalString | None
    net_contributions_eur: DecimalString
    total_gain_eur: DecimalString | None
    cost_eur: DecimalString
    unrealised_gain_eur: DecimalString
    unrealised_gain_rate: DecimalString | None
    holding_count: int
    unvalued_holding_count: int
    stale_price_count: int
    price_date: date | None
    missing_rate_currencies: list[str]


class PortfolioSummaryResponse(PortfolioResponse, ValuationResponse):
    transaction_count: int


class PortfolioListResponse(Page[PortfolioSummaryResponse]):
    """`totals` leaves out the simulated portfolios."""

    totals: ValuationResponse


class ManualPriceResponse(ApiModel):
    value: DecimalString
    currency: str
    date: date


class PriceResponse(ManualPriceResponse):
    origin: PriceOrigin
    is_stale: bool


class QuotedAssetResponse(ApiModel):
    asset: AssetResponse
    price: PriceResponse | None
    day_change_rate: DecimalString | None


class PositionResponse(ApiModel):
    """`averageCost` is in the asset's currency."""

    quantity: DecimalString
    average_cost: DecimalString | None
    cost_eur: DecimalString | None
    value_eur: DecimalString | None
    unrealised_gain_eur: DecimalString | None
    unrealised_gain_rate: DecimalString | None
    day_change_eur: DecimalString | None


class HoldingResponse(QuotedAssetResponse, PositionResponse):
    weight: DecimalString | None


class AllocationResponse(ApiModel):
    type: AllocationType
    value_eur: DecimalString
    weight: DecimalString


class HoldingListResponse(Page[HoldingResponse]):
    """Every holding, largest first, on one page so that the app can sort them."""

    cash_eur: DecimalString | None
    allocation: list[AllocationResponse]


class PortfolioPositionResponse(PositionResponse):
    portfolio_id: UUID
    portfolio_name: str
    portfolio_kind: PortfolioKind


class AssetOverviewResponse(QuotedAssetResponse):
    """`total` leaves out the simulated portfolios."""

    is_followed: bool
    total: PositionResponse | None
    positions: list[PortfolioPositionResponse]
    manual_prices: list[ManualPriceResponse]


class PeriodResponse(ApiModel):
    """end value = start value + net contributions + gain. `returnRate` is time-weighted."""

    start_value_eur: DecimalString
    end_value_eur: DecimalString
    net_contributions_eur: DecimalString
    gain_eur: DecimalString
    return_rate: DecimalString


class MonthPeriodResponse(PeriodResponse):
    month: int


class YearPeriodResponse(PeriodResponse):
    year: int
    months: list[MonthPeriodResponse]


class PeriodListResponse(ApiModel):
    years: list[YearPeriodResponse]


class PerformancePointResponse(ApiModel):
    """`netContributionsEur` is the total to date. `returnRate` starts at the first point."""

    date: date
    value_eur: DecimalString
    net_contributions_eur: DecimalString
    return_rate: DecimalString


class BenchmarkResponse(ApiModel):
    """`returnRates` has one value for each point of the chart, in euros."""

    name: str
    return_rate: DecimalString
    return_rates: list[DecimalString]


class PerformanceResponse(ApiModel):
    points: list[PerformancePointResponse]
    period: PeriodResponse | None
    benchmarks: list[BenchmarkResponse]


class PricePointResponse(ApiModel):
    date: date
    close: DecimalString


class TradeMarkerResponse(ApiModel):
    date: date
    type: TradeSide
    quantity: DecimalString
    unit_price: DecimalString


class PriceChartResponse(ApiModel):
    """Closes and unit prices are adjusted for the user's later splits."""

    currency: str
    points: list[PricePointResponse]
    change_rate: DecimalString | None
    trades: list[TradeMarkerResponse]
