from tests.support.api_user import build_trade_body


def test_loss_sale_opens_a_window_for_a_free_user(free_investor):
    free_investor.create_trade("sell", "2026-12-10", "10", "80")

    [notice] = free_investor.evaluate_feed()

    assert notice["kind"] == "window_opened"
    assert (notice["lossEur"], notice["blockUntil"]) == ("200.00", "2027-02-10")


def test_notice_names_the_asset_and_the_portfolio_of_the_sale(free_investor):
    free_investor.create_trade("sell", "2026-12-10", "10", "80")

    [notice] = free_investor.evaluate_feed()

    assert notice["subjectName"] == "Example SA"
    assert notice["portfolioId"] == free_investor.portfolio_id


def test_breach_of_a_one_year_window_is_announced_a_month_after_its_end(free_investor):
    asset_id = free_investor.user.create_asset(name="Unlisted SA", hasOneYearWindow=True)
    free_investor.create_trade("buy", "2024-01-05", "10", "100", asset_id)
    free_investor.create_trade("sell", "2025-11-14", "10", "80", asset_id)

    free_investor.create_trade("buy", "2026-11-13", "10", "80", asset_id)

    assert free_investor.evaluate_kinds() == ["window_breached"]


def test_sale_at_a_gain_has_no_notice(free_investor):
    free_investor.create_trade("sell", "2026-12-10", "10", "120")

    assert free_investor.evaluate_kinds() == []


def test_repurchase_is_announced_with_the_deferred_loss(free_investor):
    free_investor.create_trade("sell", "2026-12-10", "10", "80")
    free_investor.evaluate_feed()

    free_investor.create_trade("buy", "2026-12-15", "4", "80")

    notice = free_investor.evaluate_feed()[0]
    assert (notice["kind"], notice["lossEur"]) == ("window_breached", "80.00")


def test_buying_is_announced_as_safe_on_the_day_after_the_window(free_investor):
    free_investor.create_trade("sell", "2026-10-15", "10", "80")
    assert free_investor.evaluate_kinds() == ["window_opened"]

    free_investor.advance_days(1)

    notice = free_investor.evaluate_feed()[0]
    assert (notice["kind"], notice["eventDate"]) == ("window_cleared", "2026-12-16")


def test_buying_is_not_safe_while_a_later_sale_has_an_open_window(free_investor):
    free_investor.create_trade("sell", "2026-10-15", "5", "80")
    free_investor.create_trade("sell", "2026-11-15", "5", "80")
    free_investor.evaluate_feed()

    free_investor.advance_days(1)

    assert free_investor.evaluate_kinds() == ["window_opened"]


def test_end_of_a_partly_breached_window_is_announced(free_investor):
    free_investor.create_trade("sell", "2026-10-15", "10", "80")
    free_investor.create_trade("buy", "2026-11-02", "4", "80")
    free_investor.evaluate_feed()

    free_investor.advance_days(1)

    assert free_investor.evaluate_kinds() == ["window_breached", "window_cleared"]


def test_long_past_windows_have_no_notice(free_investor):
    free_investor.create_trade("sell", "2026-04-01", "10", "80")
    free_investor.create_trade("buy", "2026-04-15", "10", "80")
    free_investor.create_trade("sell", "2026-08-03", "10", "60")

    assert free_investor.evaluate_kinds() == []


def test_later_write_does_not_repeat_a_notice(free_investor):
    free_investor.create_trade("sell", "2026-12-10", "10", "80")
    free_investor.evaluate_feed()

    free_investor.create_transaction(type="deposit", amount="100", currency="EUR")

    assert free_investor.evaluate_kinds() == ["window_opened"]


def test_simulated_sale_has_no_notice(investor):
    portfolio_id = investor.user.create_portfolio(name="Test", kind="simulated")
    for trade_type, day, price in [("buy", "2026-01-05", "100"), ("sell", "2026-12-10", "80")]:
        body = build_trade_body(trade_type, investor.asset_id, day, "10", price)
        investor.user.create_transaction(portfolio_id, body)

    assert investor.evaluate_kinds() == []
