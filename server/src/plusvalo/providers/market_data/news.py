"""RSS and Atom feeds."""

from calendar import timegm
from collections.abc import Mapping
from datetime import UTC, datetime
from io import BytesIO
from typing import Any

import feedparser
from pydantic import HttpUrl, ValidationError
from selectolax.lexbor import LexborHTMLParser

from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.protocol import NewsItem

_MAX_ITEM_COUNT = 30
_MAX_TEXT_LENGTH = 300


def parse_news_items(content: bytes) -> list[NewsItem]:
    """Return the entries that have a title and an http(s) link."""
    # Given a string or bytes, feedparser may open them as a URL or a file.
    document = feedparser.parse(BytesIO(content))
    if not document.get("version"):
        raise ProviderError("The news response is neither RSS nor Atom")
    feed_title = _extract_title(document.feed)
    items = (_parse_entry(entry, feed_title) for entry in document.entries)
    return [item for item in items if item is not None][:_MAX_ITEM_COUNT]


def _parse_entry(entry: Mapping[str, Any], feed_title: str) -> NewsItem | None:
    try:
        url = str(HttpUrl(entry.get("link", "")))
    except ValidationError:
        return None
    title = _extract_title(entry)
    if not title:
        return None
    parsed_time = entry.get("published_parsed") or entry.get("updated_parsed")
    return NewsItem(
        id=entry.get("id") or url,
        title=title,
        url=url,
        publisher=_extract_title(entry.get("source", {})) or feed_title or None,
        published_at=datetime.fromtimestamp(timegm(parsed_time), UTC) if parsed_time else None,
    )


def _extract_title(element: Mapping[str, Any]) -> str:
    """Return the title of a feed, entry or source as one line of plain text."""
    title = element.get("title", "")
    if "html" in element.get("title_detail", {}).get("type", ""):
        title = LexborHTMLParser(title).text()
    return " ".join(title.replace("\x00", "").split())[:_MAX_TEXT_LENGTH]
