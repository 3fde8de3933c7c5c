from datetime import datetime
from enum import StrEnum
from uuid import UUID

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.assets import AssetType
from plusvalo.domain.values import PositiveDecimal


class ProviderStatus(StrEnum):
    AVAILABLE = "available"
    UNAVAILABLE = "unavailable"
    NOT_CONFIGURED = "not_configured"


class ListingResponse(ApiModel):
    """`assetId` is the user's asset. Without one, the other fields are a body for POST /assets."""

    asset_id: UUID | None = None
    quote_source_id: str | None
    type: AssetType
    name: str
    ticker: str | None
    isin: str | None
    currency: str


class ListingSearchResponse(ApiModel):
    items: list[ListingResponse]
    provider_status: ProviderStatus


class ManualPriceInput(ApiModel):
    """`value` is in the asset's currency."""

    value: PositiveDecimal


class NewsItemResponse(ApiModel):
    id: UUID
    title: str
    url: str
    publisher: str | None
    published_at: datetime
    asset_id: UUID
    asset_name: str
