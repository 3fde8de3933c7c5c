"""Reads the headlines, which are stored per listing and language."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session, aliased

from plusvalo.core.pagination import Page, PageRequest
from plusvalo.domain.assets import Asset
from plusvalo.domain.languages import Language
from plusvalo.features.market_data.models import NewsItemRecord
from plusvalo.features.market_data.schemas import NewsItemResponse


def list_news(
    session: Session, assets: Iterable[Asset], language: Language, page: PageRequest
) -> Page[NewsItemResponse]:
    """Return the headlines on `assets`, newest first. An article on two assets appears once."""
    asset_by_source_id = {asset.quote_source_id: asset for asset in assets if asset.quote_source_id}
    unique_items = (
        select(NewsItemRecord)
        .where(NewsItemRecord.quote_source_id.in_(asset_by_source_id))
        .filter_by(language=language)
        .ext(distinct_on(NewsItemRecord.id))
        .order_by(NewsItemRecord.id, NewsItemRecord.quote_source_id)
    )
    item = aliased(NewsItemRecord, unique_items.subquery())
    query = select(item).order_by(item.published_at.desc(), item.id)
    records = session.scalars(query.offset(page.offset).limit(page.limit + 1)).all()
    items = [
        NewsItemResponse(
            id=record.id,
            title=record.title,
            url=record.url,
            publisher=record.publisher,
            published_at=record.published_at,
            asset_id=asset_by_source_id[record.quote_source_id].id,
            asset_name=asset_by_source_id[record.quote_source_id].name,
        )
        for record in records[: page.limit]
    ]
    return Page(items=items, next_cursor=page.get_next_cursor(page.offset + len(records)))
