from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import Protocol

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.languages import Language


@dataclass(frozen=True, slots=True, kw_only=True)
class Listing:
    """An instrument as one source quotes it. `type` is None for an index.

    `quote_source_id` is `<source>:<symbol>`. `currency` is that of the closes, and can be a minor
    unit such as GBX.
    """

    quote_source_id: str
    name: str
    currency: str
    type: AssetType | None = None
    ticker: str | None = None
    isin: str | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class NewsItem:
    id: str
    title: str
    url: str
    publisher: str | None = None
    published_at: datetime | None = None


@dataclass(frozen=True, slots=True)
class NewsFeed:
    items: Sequence[NewsItem]
    etag: str | None = None


class MarketDataProvider(Protocol):
    """Prices, search and news. Each method raises ProviderError when its source fails."""

    refresh_interval: timedelta
    benchmarks: Sequence[Listing]

    def search_listings(self, query: str) -> list[Listing]:
        """Search by name, ticker or ISIN. A user is waiting, so it does not retry."""

    def find_listing(self, asset: Asset) -> Listing | None:
        """Return the listing with the asset's ISIN or, for a coin, its symbol."""

    def fetch_closes(
        self, listing: Listing, start_date: date | None, end_date: date
    ) -> dict[date, Decimal]:
        """Return positive, unadjusted closes. A `start_date` of None means the whole history."""

    def fetch_news(self, listing: Listing, language: Language, etag: str | None) -> NewsFeed:
        """Return the current headlines, or no items if the feed still has `etag`."""
