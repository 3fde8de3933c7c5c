from tests.support.tax_account import select_fields


def get_plan(account):
    return account.user.get_json("/year-end-plan")


def add_losing_asset(account, name, loss):
    asset_id = account.user.create_asset(name=name)
    account.add_purchase("2020-01-10", 1, 10 + loss, assetId=asset_id)
    account.set_price(10, asset_id)
    return asset_id


def test_plan_shows_the_tax_so_far_and_the_room_in_the_band(account):
    account.add_gain(2026, 4000)

    current = get_plan(account)["current"]

    assert select_fields(current, "estimatedTaxEur", "distanceToNextBandEur") == (
        "760.00",
        "2000.00",
    )


def test_plan_lists_only_the_losses_in_their_last_year(account):
    account.add_gain(2026, 100)
    account.put_filed_losses(2022, gains="700")
    account.put_filed_losses(2023, gains="900")

    assert get_plan(account)["expiringLosses"] == [
        {"originYear": 2022, "group": "gains", "amountEur": "600.00", "requiredGainEur": "600.00"}
    ]


def test_plan_stops_before_a_gaining_lot(account):
    account.add_gain(2026, 4000)
    account.add_purchase("2020-01-10", 10, 100)
    account.add_purchase("2021-01-10", 90, 20)
    account.set_price(60)

    (sale,) = get_plan(account)["lossSales"]

    fields = ("quantity", "deductibleLossEur", "taxSavedEur", "blockUntil")
    assert select_fields(sale, *fields) == ("10", "400.00", "76.00", "2027-02-15")
    assert sale["price"]["date"] == "2026-12-14"


def test_holding_loses_on_average_cost_while_its_oldest_lot_gains(account):
    account.add_purchase("2020-01-10", 10, 20)
    account.add_purchase("2021-01-10", 10, 140)
    account.set_price(60)

    (sale,) = get_plan(account)["lossSales"]

    assert account.simulate_sale(quantity="10")["gainEur"] == "400.00"
    assert select_fields(sale, "quantity", "deductibleLossEur") == ("20", "400.00")


def test_holding_without_a_rate_is_named_and_not_planned(account):
    account.add_purchase("2020-01-10", 10, 20, currency="ARS")
    account.set_price(1)

    plan = get_plan(account)

    assert plan["unpricedAssets"] == [{"id": account.asset_id, "name": "Example SA"}]
    assert plan["lossSales"] == []


def test_selection_saves_no_more_than_the_tax(account):
    account.add_gain(2026, 1000)
    asset_ids = [add_losing_asset(account, "A", 700), add_losing_asset(account, "B", 800)]

    result = account.user.post_json("/year-end-plan/simulations", {"assetIds": asset_ids * 2})

    assert [sale["taxSavedEur"] for sale in get_plan(account)["lossSales"]] == ["152.00", "133.00"]
    assert select_fields(result, "taxSavedEur", "carryForwardChangeEur") == ("190.00", "500.00")


def test_selection_of_another_users_asset_is_not_found(account, other_user):
    body = {"assetIds": [account.asset_id]}

    assert other_user.post("/year-end-plan/simulations", json=body).status_code == 404
