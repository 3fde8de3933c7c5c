from datetime import date, timedelta

import pytest

from plusvalo.core.events import EVENT_CHANNEL, Event, EventTopic
from plusvalo.domain.assets import AssetType
from plusvalo.features.ledger.reader import load_ledger
from plusvalo.features.market_data.coin_prices import load_coin_prices
from plusvalo.features.market_data.jobs import refresh_market_data
from tests.support.api_user import build_trade_body, parse_success
from tests.support.fake_market_data_provider import LISTED_ISIN, LISTED_SOURCE_ID


def get_price(user, asset_id):
    return user.get_json(f"/assets/{asset_id}/overview")["price"]


def get_source_id(user, asset_id):
    return user.get_json(f"/assets/{asset_id}")["quoteSourceId"]


def update_asset(user, asset_id, **fields):
    body = {"type": "share", "name": "Example SA", "currency": "EUR", **fields}
    parse_success(user.put(f"/assets/{asset_id}", json=body))


@pytest.fixture
def refresh_after(context, clock):
    def advance_and_refresh(**duration):
        clock.advance_time(timedelta(**duration))
        refresh_market_data(context)

    return advance_and_refresh


def test_new_asset_is_linked_by_isin_and_backfilled(user, market_data):
    market_data.add_listing({"2020-01-02": "31.5", "2026-12-14": "50.25"})

    asset_id = user.create_asset(isin=LISTED_ISIN)

    assert get_price(user, asset_id) == {
        "value": "50.25",
        "currency": "EUR",
        "date": "2026-12-14",
        "origin": "source",
        "isStale": False,
    }
    points = user.get_json("/prices", assetId=asset_id, range="ALL")["points"]
    assert points[0] == {"date": "2020-01-02", "close": "31.5"}


def test_users_share_the_closes_of_a_listing(user, other_user, market_data):
    market_data.add_listing({"2026-12-14": "50.25"})
    user.create_asset(isin=LISTED_ISIN)

    asset_id = other_user.create_asset(isin=LISTED_ISIN)

    assert get_price(other_user, asset_id)["value"] == "50.25"
    assert len(market_data.list_calls("fetch_closes")) == 1


def test_failing_provider_leaves_the_last_trade_price(user, market_data):
    market_data.is_failing = True
    portfolio_id, asset_id = user.create_portfolio(), user.create_asset(isin=LISTED_ISIN)

    user.create_transaction(
        portfolio_id, build_trade_body("buy", asset_id, "2026-03-02", "2", "40")
    )

    assert user.get_json(f"/portfolios/{portfolio_id}")["valueEur"] == "80.00"


def test_job_retries_a_failed_lookup(user, market_data, refresh_after):
    market_data.add_listing({"2026-12-14": "50.25"})
    market_data.is_failing = True
    asset_id = user.create_asset(isin=LISTED_ISIN)
    market_data.is_failing = False

    refresh_after(minutes=15)

    assert get_price(user, asset_id)["value"] == "50.25"


def test_unknown_isin_is_looked_up_once_a_week(user, market_data, refresh_after):
    user.create_asset(isin=LISTED_ISIN)

    refresh_after(days=6)
    assert len(market_data.list_calls("find_listing")) == 1
    refresh_after(days=1)
    assert len(market_data.list_calls("find_listing")) == 2


def test_removed_link_is_not_restored(user, market_data, refresh_after):
    market_data.add_listing({})
    asset_id = user.create_asset(isin=LISTED_ISIN)

    update_asset(user, asset_id, quoteSourceId=None)
    refresh_after(days=8)

    assert get_source_id(user, asset_id) is None


@pytest.mark.parametrize(
    ("isin", "expected"), [("ES0113900J37", "test:SAN"), ("ES0000000000", None)]
)
def test_corrected_isin_replaces_the_automatic_link(user, market_data, isin, expected):
    market_data.add_listing({})
    market_data.add_listing({}, quote_source_id="test:SAN", isin="ES0113900J37")
    asset_id = user.create_asset(isin=LISTED_ISIN)

    update_asset(user, asset_id, isin=isin)

    assert get_source_id(user, asset_id) == expected


def test_source_id_that_the_provider_never_returned_is_not_fetched(user, market_data, context):
    user.create_asset(isin=LISTED_ISIN, quoteSourceId="test:INVENTED")

    refresh_market_data(context)

    assert market_data.calls == []


def test_refresh_stores_new_and_corrected_closes(user, market_data, refresh_after):
    market_data.add_listing({"2026-12-14": "49"})
    asset_id = user.create_asset(isin=LISTED_ISIN)
    get_price(user, asset_id)
    market_data.set_closes({"2026-12-14": "50", "2026-12-15": "51.5"})

    refresh_after(hours=1)

    overview = user.get_json(f"/assets/{asset_id}/overview")
    assert (overview["price"]["value"], overview["dayChangeRate"]) == ("51.5", "0.03")


def test_refresh_fetches_only_recent_closes_once_per_interval(user, market_data, refresh_after):
    market_data.add_listing({"2026-12-14": "50"})
    user.create_asset(isin=LISTED_ISIN)

    for _ in range(3):
        refresh_after(minutes=30)

    assert market_data.list_calls("fetch_closes") == [
        (LISTED_SOURCE_ID, None),
        (LISTED_SOURCE_ID, date(2026, 12, 7)),
    ]


def test_failed_refresh_keeps_the_last_close_and_marks_it_stale(user, market_data, refresh_after):
    market_data.add_listing({"2026-12-14": "50.25"})
    asset_id = user.create_asset(isin=LISTED_ISIN)
    market_data.is_failing = True

    refresh_after(days=7)

    price = get_price(user, asset_id)
    assert (price["value"], price["isStale"]) == ("50.25", True)


def test_refresh_that_changes_a_close_publishes_a_prices_event(context, market_data):
    market_data.benchmarks = [market_data.add_listing({"2026-12-14": "50"})]

    with context.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.exec_driver_sql(f"LISTEN {EVENT_CHANNEL}")
        refresh_market_data(context)
        (notification,) = connection.connection.driver_connection.notifies(timeout=5, stop_after=1)

    assert Event.model_validate_json(notification.payload).topic == EventTopic.PRICES


def test_coin_has_a_price_in_euros_only_on_a_day_with_a_close(
    user, other_user, context, market_data, store_rates
):
    store_rates("USD", {"2026-12-11": "1.25"})
    market_data.add_listing(
        {"2026-12-12": "100"}, type=AssetType.CRYPTO, ticker="SOL", isin=None, currency="USD"
    )
    other_user.create_asset(type="crypto", ticker="SOL")

    with context.session_factory() as session:
        ledger = load_ledger(session, context, user.id).ledger
        prices = load_coin_prices(session, context, ledger, ["sol"])

    assert prices.find_price_eur("sol", date(2026, 12, 12)) == 80
    assert prices.find_price_eur("sol", date(2026, 12, 13)) is None
