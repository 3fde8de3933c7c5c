from datetime import date
from uuid import UUID

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.values import DecimalString


class DividendAmountsResponse(ApiModel):
    gross_eur: DecimalString
    withholding_eur: DecimalString
    net_eur: DecimalString


class DividendMonthResponse(DividendAmountsResponse):
    year: int
    month: int


class DividendAssetResponse(DividendAmountsResponse):
    asset_id: UUID | None
    asset_name: str | None


class DividendPaymentResponse(DividendAssetResponse):
    """A reversal has negative amounts."""

    date: date


class DividendYearResponse(DividendAmountsResponse):
    year: int
    months: list[DividendMonthResponse]
    assets: list[DividendAssetResponse]


class DividendForecastResponse(DividendAmountsResponse):
    """`months` starts at tomorrow's month. It has a 13th when a payment falls in that month."""

    months: list[DividendMonthResponse]
    payments: list[DividendPaymentResponse]


class DividendsResponse(ApiModel):
    years: list[DividendYearResponse]
    forecast: DividendForecastResponse
