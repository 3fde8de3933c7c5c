from tests.support.api_user import get_refusal

ASSET_FIELDS = {"type": "share", "name": "Renamed", "currency": "EUR"}


def test_same_isin_in_another_currency_is_the_same_asset(user, asset_id):
    assert user.create_asset(isin="es0178430e18", currency="USD") == asset_id


def test_same_coin_symbol_is_the_same_asset(user):
    expected_id = user.create_asset(type="crypto", name="Bitcoin", ticker="BTC")

    assert user.create_asset(type="crypto", name="XBT", ticker="btc") == expected_id


def test_another_users_asset_with_the_same_isin_is_separate(other_user, asset_id):
    assert other_user.create_asset(isin="ES0178430E18") != asset_id


def test_update_keeps_omitted_fields(user, asset_id):
    user.put(f"/assets/{asset_id}", json=ASSET_FIELDS)

    asset = user.get_json(f"/assets/{asset_id}")
    assert (asset["name"], asset["isin"]) == ("Renamed", "ES0178430E18")


def test_renamed_asset_is_found_by_its_earlier_name(user, asset_id):
    user.put(f"/assets/{asset_id}", json=ASSET_FIELDS)

    assert [item["id"] for item in user.get_json("/assets", query="telef")["items"]] == [asset_id]


def test_taking_another_assets_isin_is_refused(user, asset_id):
    body = {**ASSET_FIELDS, "isin": "ES0178430E18"}

    response = user.put(f"/assets/{user.create_asset()}", json=body)

    assert get_refusal(response) == (409, "asset_already_exists")


def test_asset_with_transactions_cannot_be_deleted(user, asset_id, purchase_id):
    assert get_refusal(user.delete(f"/assets/{asset_id}")) == (409, "asset_in_use")


def test_unused_asset_can_be_deleted(user, asset_id):
    user.delete(f"/assets/{asset_id}")

    assert user.get_json("/assets")["items"] == []


def test_merge_moves_transactions_to_the_target(user, asset_id, purchase_id):
    target_id = user.create_asset()

    user.post_json(f"/assets/{asset_id}/merge", {"targetAssetId": target_id})

    assert user.get_json(f"/transactions/{purchase_id}")["assetId"] == target_id


def test_merge_leaves_one_asset_with_the_known_isin(user, asset_id):
    target_id = user.create_asset()

    user.post_json(f"/assets/{asset_id}/merge", {"targetAssetId": target_id})

    assets = user.get_json("/assets")["items"]
    assert [(asset["id"], asset["isin"]) for asset in assets] == [(target_id, "ES0178430E18")]
