from datetime import date
from decimal import Decimal

import pytest

from plusvalo.domain.assets import AssetType
from plusvalo.features.market_data.closes import store_closes, store_listings
from plusvalo.providers.market_data.protocol import Listing
from tests.support.importer import build_csv

HEADER = "txid,refid,time,type,subtype,aclass,asset,amount,fee,balance"
SWAP = build_csv(
    HEADER,
    "L1,R1,2025-03-03 10:00:00,trade,,currency,ZEUR,-900,0,0",
    "L2,R1,2025-03-03 10:00:00,trade,,currency,XXBT,0.01,0,0.01",
    "L3,R2,2025-04-01 10:00:00,trade,,currency,XXBT,-0.01,0,0",
    "L4,R2,2025-04-01 10:00:00,trade,,currency,XETH,0.5,0,0.5",
)
REWARD = build_csv(HEADER, "L5,R3,2025-04-01 10:00:00,staking,,currency,XXBT,0.00000001,0,1")


@pytest.fixture
def bitcoin_price(user, context):
    """Store a close of 100,000 EUR for 1 April 2025."""
    listing = Listing(
        quote_source_id="coins:BTC",
        type=AssetType.CRYPTO,
        name="Bitcoin",
        ticker="BTC",
        currency="EUR",
    )
    with context.session_factory.begin() as session:
        store_listings(session, [listing])
        store_closes(session, "coins:BTC", {date(2025, 4, 1): Decimal(100_000)})
    user.create_asset(type="crypto", name="Bitcoin", ticker="BTC", quoteSourceId="coins:BTC")


def test_swap_without_a_stored_price_asks_for_its_value(importer):
    batch = importer.upload_files(SWAP)

    assert batch.list_values("errorCode") == [
        None,
        "market_value_required",
        "market_value_required",
    ]


def test_value_given_for_one_side_of_a_swap_applies_to_both(importer, user):
    batch = importer.upload_files(SWAP)

    batch.correct_row(batch.list_rows(status="error")[0]["index"], amount="1000")

    assert batch.list_values("status", "amount")[1:] == [("new", "1000")] * 2


def test_swap_cannot_be_valued_at_zero(importer):
    batch = importer.upload_files(SWAP)

    row = batch.correct_row(batch.list_rows(status="error")[0]["index"], amount="0")

    assert row["errorCode"] == "market_value_required"


@pytest.mark.usefixtures("bitcoin_price")
def test_swap_takes_its_value_from_a_stored_price(importer, user):
    batch = importer.import_files(SWAP)

    assert batch.list_values("isValuedAtStoredPrice", "amount")[1:] == [(True, "1000.00")] * 2
    assert user.get_json("/tax-reports/2025")["gainEur"] == "100.00"


@pytest.mark.usefixtures("bitcoin_price")
def test_reward_below_one_cent_keeps_its_value(importer):
    importer.import_files(REWARD)

    [reward] = importer.list_transactions()
    assert Decimal(reward["unitPrice"]) == 100_000
