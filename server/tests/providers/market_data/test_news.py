from datetime import UTC, datetime

import pytest

from plusvalo.domain.languages import Language
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.protocol import Listing, NewsFeed, NewsItem

LISTING = Listing(quote_source_id="main:T", name="AT&T", currency="USD")


def build_rss(item):
    return f'<rss version="2.0"><channel><title>Diario</title><item>{item}</item></channel></rss>'


def fetch_feed(create_provider, etag=None):
    return create_provider().fetch_news(LISTING, Language.SPANISH, etag)


def test_item_has_a_plain_text_title_and_a_utc_time(server, create_provider):
    item = """
        <title>&lt;b&gt;AT&amp;amp;T&lt;/b&gt; sube</title>
        <link>https://news.example/1</link>
        <pubDate>Mon, 03 Mar 2025 10:00:00 +0100</pubDate>
    """
    server.queue_response(build_rss(item))

    assert fetch_feed(create_provider).items == [
        NewsItem(
            id="https://news.example/1",
            title="AT&T sube",
            url="https://news.example/1",
            publisher="Diario",
            published_at=datetime(2025, 3, 3, 9, tzinfo=UTC),
        )
    ]
    assert server.requests[0].path == "/rss?q=AT%26T&lang=es"


@pytest.mark.parametrize("link", ["javascript:alert(1)", "plusvalo://settings", ""])
def test_item_without_an_http_link_is_skipped(server, create_provider, link):
    server.queue_response(build_rss(f"<title>Title</title><link>{link}</link>"))

    assert fetch_feed(create_provider).items == []


def test_unchanged_feed_is_not_downloaded_again(server, create_provider):
    server.queue_response(build_rss(""), headers={"ETag": '"1"'})
    server.queue_response("", 304)

    feed = fetch_feed(create_provider, fetch_feed(create_provider).etag)

    assert feed == NewsFeed([], '"1"')
    assert server.requests[1].headers["If-None-Match"] == '"1"'


def test_response_that_is_no_feed_fails(server, create_provider):
    server.queue_response("<html><body>Sign in</body></html>")

    with pytest.raises(ProviderError, match="neither RSS nor Atom"):
        fetch_feed(create_provider)
