from datetime import UTC, datetime, timedelta

import pytest

from plusvalo.features.market_data.jobs import refresh_market_data
from plusvalo.providers.market_data.protocol import NewsItem
from tests.support.api_user import build_trade_body


def build_item(title, day):
    published_at = datetime(2026, 12, day, tzinfo=UTC)
    return NewsItem(id=title, title=title, url="https://news.example/", published_at=published_at)


def list_titles(user, **params):
    return [item["title"] for item in user.get_json("/news", **params)["items"]]


@pytest.fixture
def create_asset_with_news(user, market_data):
    def create_listed_asset(**items_by_language):
        isin = f"ES000000000{len(market_data.listings)}"
        listing = market_data.add_listing({}, quote_source_id=f"test:{isin}", isin=isin)
        for language, items in items_by_language.items():
            market_data.news[listing.quote_source_id, language] = items
        return user.create_asset(isin=isin)

    return create_listed_asset


def test_asset_followed_twice_is_listed_once(user):
    asset_id = user.create_asset()
    user.create_asset(name="Not followed")

    for _ in range(2):
        assert user.put(f"/follows/{asset_id}").status_code == 204

    assert [item["asset"]["id"] for item in user.get_json("/follows")["items"]] == [asset_id]


def test_unfollowed_asset_leaves_the_list(user):
    asset_id = user.create_asset()
    user.put(f"/follows/{asset_id}")

    user.delete(f"/follows/{asset_id}")

    assert user.get_json("/follows")["items"] == []


def test_feed_lists_each_article_on_held_and_followed_assets_once(user, create_asset_with_news):
    held_id = create_asset_with_news(es=[build_item("Held", 10), build_item("Both", 11)])
    followed_id = create_asset_with_news(es=[build_item("Followed", 12), build_item("Both", 11)])
    create_asset_with_news(es=[build_item("Neither", 13)])
    body = build_trade_body("buy", held_id, "2026-03-02", "1", "40")
    user.create_transaction(user.create_portfolio(), body)
    user.put(f"/follows/{followed_id}")

    assert list_titles(user) == ["Followed", "Both", "Held"]


def test_news_of_an_asset_is_paged(user, create_asset_with_news):
    asset_id = create_asset_with_news(es=[build_item(str(day), day) for day in (1, 2, 3)])

    cursor = user.get_json("/news", assetId=asset_id, limit=2)["nextCursor"]
    last_page = user.get_json("/news", assetId=asset_id, limit=2, cursor=cursor)

    assert ([item["title"] for item in last_page["items"]], last_page["nextCursor"]) == (
        ["1"],
        None,
    )


def test_news_follows_the_language_of_the_user(user, context, create_asset_with_news):
    asset_id = create_asset_with_news(es=[build_item("Sube", 1)], en=[build_item("Rises", 1)])

    user.patch("/account", json={"language": "en"})
    refresh_market_data(context)

    assert list_titles(user, assetId=asset_id) == ["Rises"]


def test_news_is_deleted_after_sixty_days(user, context, clock, create_asset_with_news):
    published_at = clock.get_now() - timedelta(days=59)
    item = NewsItem(id="1", title="Old", url="https://news.example/", published_at=published_at)
    asset_id = create_asset_with_news(es=[item])
    assert list_titles(user, assetId=asset_id) == ["Old"]

    clock.advance_time(timedelta(days=2))
    refresh_market_data(context)

    assert list_titles(user, assetId=asset_id) == []
