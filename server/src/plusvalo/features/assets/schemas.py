from typing import Annotated
from uuid import UUID

from pydantic import Field

from plusvalo.core.schemas import ApiModel, TextLine
from plusvalo.domain.assets import AssetType
from plusvalo.domain.values import CountryCode, CurrencyCode, Isin


class AssetInput(ApiModel):
    """In an update, an omitted field keeps its value."""

    type: AssetType
    name: Annotated[TextLine, Field(max_length=200)]
    currency: CurrencyCode
    isin: Isin | None = None
    ticker: Annotated[TextLine, Field(max_length=30)] | None = None
    country: CountryCode | None = None
    has_one_year_window: bool | None = None
    quote_source_id: Annotated[TextLine, Field(max_length=200)] | None = None


class AssetMerge(ApiModel):
    target_asset_id: UUID


class AssetResponse(ApiModel):
    id: UUID
    type: AssetType
    name: str
    currency: str
    isin: str | None
    ticker: str | None
    country: str | None
    has_one_year_window: bool | None
    quote_source_id: str | None
