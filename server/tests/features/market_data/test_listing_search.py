import pytest

from tests.support.api_user import get_refusal
from tests.support.fake_market_data_provider import LISTED_ISIN


def test_search_result_becomes_an_asset_with_prices(user, market_data):
    market_data.add_listing({"2026-12-14": "50.25"}, isin=None)

    (item,) = user.get_json("/listings", query="indi")["items"]
    asset_id = user.post_json("/assets", item)["id"]

    assert item["assetId"] is None
    assert user.get_json(f"/assets/{asset_id}/overview")["price"]["value"] == "50.25"


def test_listing_that_the_user_has_is_returned_as_their_asset(user, market_data):
    market_data.add_listing({})
    asset_id = user.create_asset(name="Industria de Diseño Textil", isin=LISTED_ISIN)

    items = user.get_json("/listings", query="inditex")["items"]

    assert [item["assetId"] for item in items] == [asset_id]


def test_search_finds_own_assets_while_the_provider_fails(user, other_user, market_data):
    asset_id = user.create_asset(name="Inditex")
    other_user.create_asset(name="Inditex")
    market_data.is_failing = True

    result = user.get_json("/listings", query="inditex")

    assert result["providerStatus"] == "unavailable"
    assert [item["assetId"] for item in result["items"]] == [asset_id]


@pytest.mark.parametrize("market_data", [None])
def test_search_reports_that_no_provider_is_configured(user):
    assert user.get_json("/listings", query="inditex")["providerStatus"] == "not_configured"


def test_repeated_search_is_answered_from_the_cache(user, market_data):
    for query in ("Inditex", "inditex "):
        user.get_json("/listings", query=query)

    assert len(market_data.list_calls("search_listings")) == 1


@pytest.mark.parametrize("query", [" ", "a\x00b", "x" * 101])
def test_invalid_query_is_refused(user, query):
    assert get_refusal(user.get("/listings", params={"query": query})) == (422, "invalid_request")
