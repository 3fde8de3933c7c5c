"""Fetches the closes of the listings in use."""

import logging
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, update

from plusvalo.context import AppContext
from plusvalo.features.ledger.models import AssetRecord
from plusvalo.features.market_data.closes import store_closes, store_listings
from plusvalo.features.market_data.linking import RETRY_DELAY
from plusvalo.features.market_data.models import PricePointRecord, QuoteSourceRecord
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.protocol import Listing, MarketDataProvider

logger = logging.getLogger(__name__)

# Recent closes are fetched again, because sources correct them.
_OVERLAP = timedelta(days=7)


def backfill_user_closes(context: AppContext, provider: MarketDataProvider, user_id: UUID) -> bool:
    """Fetch the user's listings that were never fetched. Return whether any close changed."""
    is_used = QuoteSourceRecord.id.in_(
        select(AssetRecord.quote_source_id).filter_by(user_id=user_id)
    )
    return _refresh_sources(context, provider, is_used, QuoteSourceRecord.next_refresh_at.is_(None))


def refresh_closes(context: AppContext, provider: MarketDataProvider) -> bool:
    """Fetch the benchmarks and linked listings that are due. Return whether any close changed."""
    with context.session_factory.begin() as session:
        store_listings(session, provider.benchmarks)
    is_used = or_(
        QuoteSourceRecord.id.in_([listing.quote_source_id for listing in provider.benchmarks]),
        QuoteSourceRecord.id.in_(select(AssetRecord.quote_source_id)),
    )
    is_due = or_(
        QuoteSourceRecord.next_refresh_at.is_(None),
        QuoteSourceRecord.next_refresh_at <= context.clock.get_now(),
    )
    return _refresh_sources(context, provider, is_used, is_due)


def _refresh_sources(
    context: AppContext,
    provider: MarketDataProvider,
    is_used: ColumnElement[bool],
    is_due: ColumnElement[bool],
) -> bool:
    query = select(QuoteSourceRecord).where(is_used, is_due)
    with context.session_factory() as session:
        records = session.scalars(query.order_by(QuoteSourceRecord.next_refresh_at.nulls_first()))
        listings = [record.build_listing() for record in records]
    has_changes = False
    for listing in listings:
        if not _claim_source(context, listing, is_due):
            continue
        try:
            has_changes |= update_closes(
                context, provider, listing, _find_start_date(context, listing)
            )
        except ProviderError as error:
            logger.warning("Fetching the closes of %s failed: %s", listing.quote_source_id, error)
    return has_changes


def _claim_source(context: AppContext, listing: Listing, is_due: ColumnElement[bool]) -> bool:
    """Postpone the listing by RETRY_DELAY. Return False if another worker did so first."""
    with context.session_factory.begin() as session:
        claimed_id = session.scalar(
            update(QuoteSourceRecord)
            .where(QuoteSourceRecord.id == listing.quote_source_id, is_due)
            .values(next_refresh_at=context.clock.get_now() + RETRY_DELAY)
            .returning(QuoteSourceRecord.id)
        )
    return claimed_id is not None


def _find_start_date(context: AppContext, listing: Listing) -> date | None:
    query = select(func.max(PricePointRecord.price_date))
    with context.session_factory() as session:
        last_date = session.scalar(query.filter_by(quote_source_id=listing.quote_source_id))
    return last_date - _OVERLAP if last_date else None


def update_closes(
    context: AppContext, provider: MarketDataProvider, listing: Listing, start_date: date | None
) -> bool:
    """Fetch and store the closes from `start_date`. Return whether any changed."""
    closes = provider.fetch_closes(listing, start_date, context.clock.get_today())
    with context.session_factory.begin() as session:
        session.execute(
            update(QuoteSourceRecord)
            .filter_by(id=listing.quote_source_id)
            .values(next_refresh_at=context.clock.get_now() + provider.refresh_interval)
        )
        return store_closes(session, listing.quote_source_id, closes)
