"""Search over the user's assets and the provider's listings."""

import logging
from threading import BoundedSemaphore
from uuid import UUID, uuid4

from plusvalo.context import AppContext
from plusvalo.core.errors import TooManyRequestsError
from plusvalo.core.result_cache import ResultCache
from plusvalo.domain.assets import Asset
from plusvalo.domain.ledger import Ledger
from plusvalo.features.assets.search import search_assets
from plusvalo.features.ledger.reader import load_ledger
from plusvalo.features.market_data.closes import store_listings
from plusvalo.features.market_data.schemas import (
    ListingResponse,
    ListingSearchResponse,
    ProviderStatus,
)
from plusvalo.features.rate_limits.service import RateLimit, enforce_rate_limit
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.protocol import Listing, MarketDataProvider

logger = logging.getLogger(__name__)

_MAX_RESULT_COUNT = 50
_CACHED_QUERY_COUNT = 1000
_SEARCH_LIMIT = RateLimit("listing_search", max_request_count=600)
# A search occupies a request thread while it waits, so only a few may wait at once.
_SEARCH_SEMAPHORE = BoundedSemaphore(10)


def search_listings(context: AppContext, user_id: UUID, query: str) -> ListingSearchResponse:
    """Return the user's matching assets and then, if the provider answers, its listings."""
    provider = context.providers.market_data_provider
    listings: list[Listing] = []
    status = ProviderStatus.NOT_CONFIGURED
    if provider is not None:
        try:
            with context.session_factory.begin() as session:
                enforce_rate_limit(session, _SEARCH_LIMIT, str(user_id), context.clock.get_now())
            listings = _search_provider(context, provider, query)
            status = ProviderStatus.AVAILABLE
        except (ProviderError, TooManyRequestsError) as error:
            logger.warning("Searching listings failed: %s", error)
            status = ProviderStatus.UNAVAILABLE
    with context.session_factory.begin() as session:
        ledger = load_ledger(session, context, user_id).ledger
        store_listings(session, listings)
    items = _merge_results(ledger, query, listings)
    return ListingSearchResponse(items=items, provider_status=status)


def _search_provider(
    context: AppContext, provider: MarketDataProvider, query: str
) -> list[Listing]:
    cache = context.shared_cache.get_or_compute(
        "listing_searches", lambda: ResultCache(_CACHED_QUERY_COUNT)
    )
    current_hour = context.clock.get_now().replace(minute=0, second=0, microsecond=0)
    if not _SEARCH_SEMAPHORE.acquire(blocking=False):
        raise ProviderError("Too many searches are waiting for the provider")
    try:
        listings = cache.get_or_compute(
            query.casefold(), lambda: provider.search_listings(query), version=current_hour
        )
    finally:
        _SEARCH_SEMAPHORE.release()
    exact_first = sorted(listings, key=lambda listing: not _is_exact_match(listing, query))
    return exact_first[:_MAX_RESULT_COUNT]


def _is_exact_match(listing: Listing, query: str) -> bool:
    texts = (listing.name, listing.ticker, listing.isin)
    return query.casefold() in (text.casefold() for text in texts if text)


def _merge_results(ledger: Ledger, query: str, listings: list[Listing]) -> list[ListingResponse]:
    """Replace each listing of an instrument that the user has by the user's asset."""
    asset_by_key = {
        key: asset
        for asset in ledger.assets.values()
        for key in (asset.quote_source_id, asset.get_identity())
        if key
    }
    own_assets = search_assets(ledger, query)[:_MAX_RESULT_COUNT]
    new_items: list[ListingResponse] = []
    for listing in listings:
        item = ListingResponse.model_validate(listing)
        candidate = Asset(id=uuid4(), **item.model_dump(by_alias=False, exclude={"asset_id"}))
        keys = (listing.quote_source_id, candidate.get_identity())
        if matches := [asset_by_key[key] for key in keys if key in asset_by_key]:
            own_assets.append(matches[0])
        else:
            new_items.append(item)
    own_items = [
        ListingResponse.model_validate(asset).model_copy(update={"asset_id": asset.id})
        for asset in dict.fromkeys(own_assets)
    ]
    return own_items + new_items
