import pytest

from plusvalo.features.market_data.jobs import refresh_market_data
from tests.support.api_user import build_trade_body, get_refusal

READ_PATHS = [
    "/portfolios/{portfolio_id}",
    "/portfolios/{portfolio_id}/holdings",
    "/portfolios/{portfolio_id}/performance",
    "/portfolios/{portfolio_id}/periods",
    "/dividends?portfolioId={portfolio_id}",
    "/dividends/payments?portfolioId={portfolio_id}",
    "/assets/{asset_id}/overview",
    "/prices?range=ALL&assetId={asset_id}",
    "/news?assetId={asset_id}",
]
WRITE_PATHS = ["/follows/{asset_id}", "/assets/{asset_id}/manual-prices/2026-12-15"]


def list_read_statuses(user, portfolio_id, asset_id):
    paths = (path.format(portfolio_id=portfolio_id, asset_id=asset_id) for path in READ_PATHS)
    return {user.get(path).status_code for path in paths}


def test_new_user_has_an_empty_list(user):
    result = user.get_json("/portfolios")

    assert (result["items"], result["nextCursor"]) == ([], None)
    assert result["totals"]["valueEur"] == "0.00"


def test_portfolio_has_value_day_change_and_xirr(user, portfolio_id):
    portfolio = user.get_json(f"/portfolios/{portfolio_id}")

    assert (portfolio["valueEur"], portfolio["xirr"]) == ("1200.00", "0.2")
    assert (portfolio["dayChangeEur"], portfolio["dayChangeRate"]) == ("-50.00", "-0.04")
    assert user.get_json("/portfolios")["items"] == [portfolio]


def test_list_shows_a_new_transaction(user, portfolio_id, asset_id):
    user.get_json("/portfolios")

    user.create_transaction(
        portfolio_id, build_trade_body("sell", asset_id, "2026-12-15", "5", "120")
    )

    assert user.get_json("/portfolios")["totals"]["valueEur"] == "600.00"


def test_simulated_portfolio_is_listed_but_stays_out_of_the_totals(user, portfolio_id, asset_id):
    user.set_plan("pro")
    simulated_id = user.create_portfolio(kind="simulated")
    user.create_transaction(
        simulated_id, build_trade_body("buy", asset_id, "2026-03-02", "1", "90")
    )

    portfolios = user.get_json("/portfolios")
    overview = user.get_json(f"/assets/{asset_id}/overview")

    assert [item["valueEur"] for item in portfolios["items"]] == ["1200.00", "120.00"]
    assert [item["valueEur"] for item in overview["positions"]] == ["1200.00", "120.00"]
    assert portfolios["totals"]["valueEur"] == overview["total"]["valueEur"] == "1200.00"


def test_holdings_have_gain_weight_and_allocation(user, portfolio_id):
    result = user.get_json(f"/portfolios/{portfolio_id}/holdings")

    (holding,) = result["items"]
    assert (holding["unrealisedGainEur"], holding["unrealisedGainRate"]) == ("200.00", "0.2")
    assert (holding["averageCost"], holding["weight"]) == ("100.0", "1.0")
    assert result["allocation"] == [{"type": "share", "valueEur": "1200.00", "weight": "1.0"}]


def test_performance_compares_the_return_with_an_index(user, portfolio_id, market_data, context):
    closes = {"2025-12-15": "1000", "2026-12-15": "1070"}
    index = market_data.add_listing(closes, quote_source_id="test:INDEX", type=None, isin=None)
    market_data.benchmarks = [index]
    refresh_market_data(context)

    result = user.get_json(f"/portfolios/{portfolio_id}/performance", range="1Y", maxPoints=20)

    assert len(result["points"]) <= 20
    assert (result["period"]["returnRate"], result["benchmarks"][0]["returnRate"]) == (
        "0.2",
        "0.07",
    )


def test_periods_run_from_this_month_back_to_the_first_transaction(user, portfolio_id):
    years = user.get_json(f"/portfolios/{portfolio_id}/periods")["years"]

    assert [
        (year["year"], len(year["months"]), year["netContributionsEur"], year["gainEur"])
        for year in years
    ] == [(2026, 12, "0.00", "200.00"), (2025, 1, "1000.00", "0.00")]


@pytest.mark.parametrize("market_data", [None])
def test_every_route_answers_without_transactions_or_a_provider(user):
    assert list_read_statuses(user, user.create_portfolio(), user.create_asset()) == {200}


@pytest.mark.filterwarnings("ignore::RuntimeWarning")
@pytest.mark.parametrize("quantity", ["999999999999999", "0.000000000000000001"])
@pytest.mark.parametrize("units", [(1_000_000, 1), (1, 1_000_000)])
def test_every_route_answers_at_the_limits_of_the_input(user, quantity, units):
    portfolio_id, asset_id = user.create_portfolio(), user.create_asset()
    split = {"type": "split", "assetId": asset_id, "newUnits": units[0], "oldUnits": units[1]}
    for body in (
        build_trade_body("buy", asset_id, "1950-01-01", quantity, "0.000000000000000001"),
        {**split, "tradeDate": "1990-01-01"},
        build_trade_body("buy", asset_id, "2026-12-15", quantity, "999999999999999"),
    ):
        user.create_transaction(portfolio_id, body)

    assert list_read_statuses(user, portfolio_id, asset_id) == {200}


def test_other_user_reads_nothing(other_user, portfolio_id, asset_id):
    assert list_read_statuses(other_user, portfolio_id, asset_id) == {404}


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
@pytest.mark.parametrize("path", WRITE_PATHS)
def test_other_user_writes_nothing(other_user, asset_id, method, path):
    response = other_user.request(method, path.format(asset_id=asset_id), json={"value": "1"})

    assert get_refusal(response) == (404, "not_found")
