"""Fetches the headlines of each listing in use, in the languages of its users."""

import logging
from datetime import timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import and_, delete, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from plusvalo.context import AppContext
from plusvalo.domain.languages import Language
from plusvalo.features.ledger.models import AssetRecord
from plusvalo.features.market_data.models import NewsFeedRecord, NewsItemRecord, QuoteSourceRecord
from plusvalo.features.users.models import UserRecord
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.protocol import Listing, MarketDataProvider, NewsFeed

logger = logging.getLogger(__name__)


_RETENTION = timedelta(days=60)


def refresh_news(context: AppContext, provider: MarketDataProvider, user_id: UUID | None) -> bool:
    """Fetch the user's new feeds or, without `user_id`, all that are due.

    Return whether any headline was added.
    """
    has_changes = False
    for listing, language in _list_due_feeds(context, user_id):
        feed_record = _claim_feed(context, listing, language, provider.refresh_interval)
        if feed_record is None:
            continue
        try:
            feed = provider.fetch_news(listing, language, feed_record.etag)
        except ProviderError as error:
            logger.warning("Fetching the news of %s failed: %s", listing.quote_source_id, error)
        else:
            has_changes |= _store_feed(context, listing, language, feed)
    return has_changes


def delete_old_news(context: AppContext) -> None:
    is_old = NewsItemRecord.published_at < context.clock.get_now() - _RETENTION
    with context.session_factory.begin() as session:
        session.execute(delete(NewsItemRecord).where(is_old))


def _list_due_feeds(context: AppContext, user_id: UUID | None) -> list[tuple[Listing, Language]]:
    is_same_feed = and_(
        NewsFeedRecord.quote_source_id == QuoteSourceRecord.id,
        NewsFeedRecord.language == UserRecord.language,
    )
    query = (
        select(QuoteSourceRecord, UserRecord.language)
        .distinct()
        .join(AssetRecord, AssetRecord.quote_source_id == QuoteSourceRecord.id)
        .join(UserRecord, UserRecord.id == AssetRecord.user_id)
        .outerjoin(NewsFeedRecord, is_same_feed)
    )
    is_new = NewsFeedRecord.next_refresh_at.is_(None)
    if user_id is None:
        query = query.where(or_(is_new, NewsFeedRecord.next_refresh_at <= context.clock.get_now()))
    else:
        query = query.where(is_new, UserRecord.id == user_id)
    with context.session_factory() as session:
        return [(record.build_listing(), language) for record, language in session.execute(query)]


def _claim_feed(
    context: AppContext, listing: Listing, language: Language, interval: timedelta
) -> NewsFeedRecord | None:
    """Postpone the feed by `interval`. Return None if another worker did so first."""
    now = context.clock.get_now()
    schedule = {"next_refresh_at": now + interval}
    with context.session_factory.begin() as session:
        return session.scalar(
            insert(NewsFeedRecord)
            .values(quote_source_id=listing.quote_source_id, language=language, **schedule)
            .on_conflict_do_update(
                index_elements=["quote_source_id", "language"],
                set_=schedule,
                where=NewsFeedRecord.next_refresh_at <= now,
            )
            .returning(NewsFeedRecord)
        )


def _store_feed(context: AppContext, listing: Listing, language: Language, feed: NewsFeed) -> bool:
    now = context.clock.get_now()
    feed_key = {"quote_source_id": listing.quote_source_id, "language": language}
    rows = [
        {
            **feed_key,
            "id": uuid5(NAMESPACE_URL, item.id),
            "title": item.title,
            "url": item.url,
            "publisher": item.publisher,
            "published_at": published_at,
        }
        for item in feed.items
        if (published_at := min(item.published_at or now, now)) >= now - _RETENTION
    ]
    with context.session_factory.begin() as session:
        session.execute(update(NewsFeedRecord).filter_by(**feed_key).values(etag=feed.etag))
        if not rows:
            return False
        statement = insert(NewsItemRecord).values(rows).on_conflict_do_nothing()
        return session.scalar(statement.returning(NewsItemRecord.id)) is not None
