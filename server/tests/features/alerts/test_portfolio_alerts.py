import pytest

ORDINARY_CLOSES = ["101", "100"] * 20


def create_drop_rule(investor):
    investor.user.post_json("/alert-rules", {"kind": "portfolio_drop", "threshold": "0.05"})


def test_drop_states_its_rate_and_loss(investor):
    create_drop_rule(investor)
    investor.store_closes("100", "95")

    [alert] = investor.evaluate_feed()

    assert alert["kind"] == "portfolio_drop"
    assert (alert["changeRate"], alert["lossEur"]) == ("-0.05", "50.00")


def test_smaller_drop_does_not_fire(investor):
    create_drop_rule(investor)

    investor.store_closes("100", "95.01")

    assert investor.evaluate_kinds() == []


def test_session_fires_once_although_its_close_is_corrected(investor):
    create_drop_rule(investor)
    investor.store_closes("100", "94")
    investor.evaluate_feed()

    investor.store_closes("100", "90")

    assert investor.evaluate_kinds() == ["portfolio_drop"]


def test_each_falling_session_fires(investor):
    create_drop_rule(investor)

    investor.evaluate_sessions("100", "90", "80")

    assert investor.evaluate_kinds() == ["portfolio_drop", "portfolio_drop"]


def test_weekend_close_of_a_coin_does_not_repeat_fridays_drop(investor):
    coin_id = investor.create_listed_asset("test:BTC", type="crypto", name="Bitcoin", ticker="BTC")
    investor.create_trade("buy", "2026-01-05", "1", "10", coin_id)
    create_drop_rule(investor)
    investor.evaluate_sessions("100", "100", "90")

    investor.advance_days(1)
    investor.store_closes("10", "9.9", source_id="test:BTC")

    assert investor.evaluate_kinds() == ["portfolio_drop"]


def test_later_close_of_one_holding_does_not_turn_a_flat_session_into_a_drop(investor):
    other_id = investor.create_listed_asset("test:OTHER", name="Other SA")
    investor.create_trade("buy", "2026-01-05", "10", "100", other_id)
    create_drop_rule(investor)
    investor.store_closes("100", "85")

    investor.advance_days(1)
    investor.store_closes("100", "115", "115", source_id="test:OTHER")

    assert investor.evaluate_kinds() == []


def test_late_close_of_a_fund_adds_to_the_drop_of_its_session(investor):
    fund_id = investor.create_listed_asset("test:FUND", type="fund", name="Fund")
    investor.create_trade("buy", "2026-01-05", "10", "100", fund_id)
    create_drop_rule(investor)
    investor.store_closes("100", "94", source_id="test:FUND")

    investor.advance_days(1)
    investor.store_closes("100", "94", "94")

    assert [alert["lossEur"] for alert in investor.evaluate_feed()] == ["120.00"]


def test_later_withdrawal_does_not_turn_a_small_move_into_a_drop(investor):
    investor.create_transaction(
        type="deposit", tradeDate="2026-01-02", amount="5000", currency="EUR"
    )
    create_drop_rule(investor)
    # The loss of 100 is 2% of 5,000.
    investor.store_closes("100", "90")

    investor.advance_days(1)
    investor.create_transaction(type="withdrawal", amount="4000", currency="EUR")

    assert investor.evaluate_kinds() == []


def test_withdrawal_is_no_drop(investor):
    investor.create_transaction(
        type="deposit", tradeDate="2026-01-02", amount="5000", currency="EUR"
    )
    create_drop_rule(investor)

    investor.create_transaction(type="withdrawal", amount="4000", currency="EUR")
    investor.store_closes(*ORDINARY_CLOSES)

    assert investor.evaluate_kinds() == []


def test_recorded_split_is_no_drop_and_no_anomaly(investor):
    create_drop_rule(investor)

    investor.create_split("2")
    investor.store_closes(*ORDINARY_CLOSES, "50")

    assert investor.evaluate_kinds() == []


def test_unrecorded_split_only_asks_the_holder_to_record_it(investor):
    create_drop_rule(investor)

    investor.store_closes(*ORDINARY_CLOSES, "25.2")

    assert investor.evaluate_kinds() == ["possible_split"]


def test_unusual_move_is_reported_once(investor):
    investor.store_closes(*ORDINARY_CLOSES)

    investor.evaluate_sessions("110", "110.5")

    assert [alert["changeRate"] for alert in investor.evaluate_feed()] == ["0.1"]


@pytest.mark.parametrize(("is_followed", "expected_kinds"), [(True, ["unusual_move"]), (False, [])])
def test_asset_that_is_not_held_is_watched_if_followed(investor, is_followed, expected_kinds):
    asset_id = investor.create_listed_asset("test:OTHER", name="Other SA")
    if is_followed:
        investor.user.put(f"/follows/{asset_id}")

    investor.store_closes(*ORDINARY_CLOSES, "110", source_id="test:OTHER")

    assert investor.evaluate_kinds() == expected_kinds


def test_missing_price_is_reported_once_without_any_other_change(investor):
    investor.store_closes("100")

    for _ in range(10):
        investor.evaluate_feed()
        investor.advance_days(1)

    assert investor.evaluate_kinds() == ["missing_price"]


def test_paused_anomaly_feed_reports_nothing(investor):
    investor.user.put("/anomaly-feed", json={"isActive": False})

    investor.store_closes(*ORDINARY_CLOSES, "110")

    assert investor.evaluate_kinds() == []
    assert investor.user.get_json("/alerts/status")["isAnomalyFeedActive"] is False


def test_free_user_gets_no_anomaly(free_investor):
    free_investor.store_closes(*ORDINARY_CLOSES, "110")

    assert free_investor.evaluate_kinds() == []
