"""The production MarketDataProvider: the sources that the operator's TOML file describes."""

import os
from collections.abc import Callable, Mapping, Sequence
from datetime import date, timedelta
from decimal import Decimal
from http import HTTPStatus

import httpx2

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.languages import Language
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.config import (
    MarketDataConfig,
    MarketDataSettings,
    load_market_data_config,
)
from plusvalo.providers.market_data.endpoint import Endpoint, build_listing_placeholders
from plusvalo.providers.market_data.news import parse_news_items
from plusvalo.providers.market_data.protocol import Listing, MarketDataProvider, NewsFeed
from plusvalo.providers.market_data.source import PriceSource


class ConfiguredMarketDataProvider:
    def __init__(
        self, client: httpx2.Client, config: MarketDataConfig, environment: Mapping[str, str]
    ) -> None:
        self.refresh_interval = timedelta(minutes=config.refresh_interval_minutes)
        self.benchmarks: Sequence[Listing] = [
            Listing(quote_source_id=item.quote_source_id, name=name, currency=item.currency)
            for name, item in config.benchmarks.items()
        ]
        self._sources = {
            name: PriceSource(name, source, Endpoint(client, source, environment))
            for name, source in config.sources.items()
        }
        self._news_config = config.news
        self._news_endpoint = Endpoint(client, config.news, environment) if config.news else None

    def search_listings(self, query: str) -> list[Listing]:
        # A query such as ".." would change the path of the URL, since dots are not encoded.
        if not any(character.isalnum() for character in query):
            return []
        return self._search_sources(query, lambda _listing: True, is_interactive=True)

    def find_listing(self, asset: Asset) -> Listing | None:
        """Prefer a listing that states the ISIN, then one in the asset's currency."""
        query = (asset.ticker or asset.name) if asset.type == AssetType.CRYPTO else asset.isin
        if query is None or not query.isalnum():
            return None
        listings = self._search_sources(
            query, lambda listing: _is_same_instrument(asset, listing), is_interactive=False
        )
        return min(
            listings,
            key=lambda listing: (listing.isin != asset.isin, listing.currency != asset.currency),
            default=None,
        )

    def fetch_closes(
        self, listing: Listing, start_date: date | None, end_date: date
    ) -> dict[date, Decimal]:
        source_name = listing.quote_source_id.partition(":")[0]
        if source_name not in self._sources:
            raise ProviderError(f"Source {source_name} is not configured")
        return self._sources[source_name].fetch_closes(listing, start_date, end_date)

    def fetch_news(self, listing: Listing, language: Language, etag: str | None) -> NewsFeed:
        if self._news_config is None or self._news_endpoint is None:
            return NewsFeed([])
        values = build_listing_placeholders(listing) | {"language": language.value}
        response = self._news_endpoint.fetch_response(self._news_config.url, values, etag=etag)
        if response.status_code == HTTPStatus.NOT_MODIFIED:
            return NewsFeed([], etag)
        return NewsFeed(parse_news_items(response.content), response.headers.get("ETag"))

    def _search_sources(
        self, query: str, is_match: Callable[[Listing], bool], is_interactive: bool
    ) -> list[Listing]:
        """Return the matches of every source. A source's error is raised only if there are none."""
        listings: list[Listing] = []
        errors: list[ProviderError] = []
        for source in self._sources.values():
            try:
                listings += filter(is_match, source.search_listings(query, is_interactive))
            except ProviderError as error:
                errors.append(error)
        if errors and not listings:
            raise errors[0]
        return listings


def _is_same_instrument(asset: Asset, listing: Listing) -> bool:
    """Test a result of searching for `asset`. Some sources search by ISIN but do not return it."""
    if asset.type == AssetType.CRYPTO:
        has_symbol = (listing.ticker or "").upper() == (asset.ticker or asset.name).upper()
        return listing.type == AssetType.CRYPTO and has_symbol
    return listing.type != AssetType.CRYPTO and listing.isin in (asset.isin, None)


def create_market_data_provider(
    client: httpx2.Client, settings: MarketDataSettings
) -> MarketDataProvider | None:
    """Return None when no file is configured. An invalid file raises, which stops the startup."""
    if settings.market_data_config_path is None:
        return None
    config = load_market_data_config(settings.market_data_config_path)
    return ConfiguredMarketDataProvider(client, config, os.environ)
