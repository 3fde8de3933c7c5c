import pytest


@pytest.mark.parametrize(
    ("kind", "close", "expected_kinds"),
    [
        ("price_above", "119.99", []),
        ("price_above", "120", ["price_above"]),
        ("price_below", "120.01", []),
        ("price_below", "120", ["price_below"]),
    ],
)
def test_rule_fires_when_the_price_reaches_the_threshold(investor, kind, close, expected_kinds):
    investor.create_price_rule("120", kind)

    investor.store_closes(close)

    assert investor.evaluate_kinds() == expected_kinds


def test_alert_states_the_asset_the_price_and_the_threshold(investor):
    investor.create_price_rule("120")
    investor.store_closes("121.5")

    [alert] = investor.evaluate_feed()

    assert alert["subjectName"] == "Example SA"
    assert (alert["price"], alert["threshold"], alert["currency"]) == ("121.5", "120", "EUR")


def test_rule_fires_once_while_the_price_stays_beyond_the_threshold(investor):
    investor.create_price_rule("120")

    investor.evaluate_sessions("121", "125", "122")

    assert investor.evaluate_kinds() == ["price_above"]


def test_rule_fires_again_at_the_next_crossing(investor):
    investor.create_price_rule("120")

    investor.evaluate_sessions("121", "119", "122")

    assert investor.evaluate_kinds() == ["price_above", "price_above"]


def test_paused_rule_does_not_fire(investor):
    rule_id = investor.create_price_rule("120")
    investor.user.patch(f"/alert-rules/{rule_id}", json={"isActive": False})

    investor.store_closes("125")

    assert investor.evaluate_kinds() == []


@pytest.mark.parametrize(("new_threshold", "expected_count"), [("120", 1), ("124", 2)])
def test_only_a_changed_threshold_fires_again(investor, new_threshold, expected_count):
    rule_id = investor.create_price_rule("120")
    investor.evaluate_sessions("125")

    investor.user.put(f"/alert-rules/{rule_id}", json=investor.build_price_rule(new_threshold))

    assert len(investor.evaluate_feed()) == expected_count


def test_rule_waits_during_a_lapse_and_fires_after_renewal(investor):
    investor.create_price_rule("120")
    investor.user.set_plan("free")
    investor.store_closes("125")
    assert investor.evaluate_kinds() == []

    investor.user.set_plan("pro")

    assert investor.evaluate_kinds() == ["price_above"]


def test_split_restates_the_threshold(investor):
    investor.create_price_rule("90", "price_below")
    investor.advance_days(1)

    investor.create_split("4")
    investor.store_closes("100", "25")

    assert investor.evaluate_kinds() == []
    assert investor.user.get_json("/alert-rules")["items"][0]["threshold"] == "22.5"


def test_manual_price_fires_a_rule(investor):
    investor.create_price_rule("120")

    investor.user.put(
        f"/assets/{investor.asset_id}/manual-prices/2026-12-15", json={"value": "121"}
    )

    assert investor.evaluate_kinds() == ["price_above"]


def test_own_trade_price_fires_no_rule(investor):
    investor.create_price_rule("120")

    investor.create_trade("buy", "2026-12-15", "1", "125")

    assert investor.evaluate_kinds() == []
