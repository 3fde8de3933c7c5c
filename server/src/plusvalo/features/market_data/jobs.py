"""The only callers of the provider apart from search, so that no screen waits for it."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from plusvalo.context import AppContext
from plusvalo.core.events import EventTopic, publish_event
from plusvalo.features.market_data.linking import link_assets
from plusvalo.features.market_data.news_refresh import delete_old_news, refresh_news
from plusvalo.features.market_data.price_refresh import backfill_user_closes, refresh_closes
from plusvalo.providers.market_data.protocol import MarketDataProvider

# A pool of its own: with a slow provider, backfills would occupy the threads that serve requests.
_BACKFILL_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="market-data")
# One queued backfill covers all of a user's writes, so a slow provider cannot grow the queue.
_queued_user_ids: set[UUID] = set()


def refresh_market_data(context: AppContext) -> None:
    """Link assets, and fetch the closes and news that are due. Safe to run concurrently."""
    provider = context.providers.market_data_provider
    if provider is None:
        return
    link_assets(context, provider, user_id=None)
    if refresh_closes(context, provider):
        publish_prices_event(context, user_id=None)
    if refresh_news(context, provider, user_id=None):
        publish_prices_event(context, user_id=None)
    delete_old_news(context)


async def backfill_market_data(context: AppContext, user_id: UUID) -> None:
    """Link the user's new assets and fetch their history and news. A background task."""
    provider = context.providers.market_data_provider
    if provider is not None and user_id not in _queued_user_ids:
        _queued_user_ids.add(user_id)
        future = _BACKFILL_EXECUTOR.submit(_run_backfill, context, provider, user_id)
        await asyncio.wrap_future(future)


def _run_backfill(context: AppContext, provider: MarketDataProvider, user_id: UUID) -> None:
    _queued_user_ids.discard(user_id)
    link_assets(context, provider, user_id)
    if backfill_user_closes(context, provider, user_id):
        publish_prices_event(context, user_id)
    if refresh_news(context, provider, user_id):
        publish_prices_event(context, user_id)


def publish_prices_event(context: AppContext, user_id: UUID | None) -> None:
    with context.session_factory.begin() as session:
        publish_event(session, EventTopic.PRICES, user_id)
