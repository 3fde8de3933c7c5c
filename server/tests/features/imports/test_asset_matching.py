from tests.support.api_user import parse_success
from tests.support.importer import ISIN, OTHER_ISIN, build_row, build_template


def build_purchase(**columns):
    return build_template(
        build_row("Buy", "2025-03-03", 10, 100, {"ISIN": "", "Name": ""} | columns)
    )


def find_matched_asset_id(importer, statement):
    [reference] = importer.upload_files(statement).list_assets()
    return None if reference["isNew"] else reference["asset"]["id"]


def test_isin_matches_whatever_the_name(importer, user):
    asset_id = user.create_asset(isin=ISIN)

    assert find_matched_asset_id(importer, build_purchase(ISIN=ISIN, Name="Renamed")) == asset_id


def test_other_isin_is_another_asset_despite_an_equal_name(importer, user):
    user.create_asset(isin=OTHER_ISIN, name="Example SA")

    assert find_matched_asset_id(importer, build_purchase(ISIN=ISIN, Name="Example SA")) is None


def test_name_matches_without_regard_to_case(importer, user):
    asset_id = user.create_asset(isin=ISIN, name="Example SA")

    assert find_matched_asset_id(importer, build_purchase(Name="EXAMPLE SA")) == asset_id


def test_ticker_of_two_assets_matches_neither(importer, user):
    user.create_asset(isin=ISIN, ticker="SAN")
    user.create_asset(isin=OTHER_ISIN, ticker="SAN")

    assert find_matched_asset_id(importer, build_purchase(Ticker="SAN")) is None


def test_coin_matches_by_symbol_and_not_a_share_with_that_ticker(importer, user):
    user.create_asset(ticker="BTC")
    coin_id = user.create_asset(type="crypto", name="Bitcoin", ticker="btc")

    assert find_matched_asset_id(importer, build_purchase(Ticker="BTC")) == coin_id


def test_import_fills_in_a_missing_isin(importer, user):
    asset_id = user.create_asset(ticker="EXA")

    importer.import_files(build_purchase(ISIN=ISIN, Ticker="EXA"))

    assert user.get_json(f"/assets/{asset_id}")["isin"] == ISIN


def test_match_chosen_by_the_user_is_remembered(importer, user):
    asset_id = user.create_asset(isin=ISIN)
    batch = importer.upload_files(build_purchase(Ticker="EXA.ES"))

    batch.choose_asset(batch.list_assets()[0]["id"], assetId=asset_id)
    parse_success(batch.post_commit())

    later_purchase = build_purchase(Ticker="EXA.ES", Date="2025-04-01")
    assert find_matched_asset_id(importer, later_purchase) == asset_id


def test_new_asset_is_created_with_the_confirmed_type_and_isin(importer, user):
    batch = importer.upload_files(build_purchase(Ticker="EXA"))

    batch.choose_asset(batch.list_assets()[0]["id"], type="etf", isin=ISIN)
    parse_success(batch.post_commit())

    [asset] = user.get_json("/assets")["items"]
    assert (asset["type"], asset["isin"], asset["ticker"]) == ("etf", ISIN, "EXA")


def test_asset_of_an_unselected_row_is_not_created(importer, user):
    parse_success(importer.upload_files(build_purchase(ISIN=ISIN)).post_commit([]))

    assert user.get_json("/assets")["items"] == []
