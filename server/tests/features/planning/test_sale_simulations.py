from decimal import Decimal

import pytest

from tests.support.api_user import get_refusal
from tests.support.tax_account import TaxAccount, select_fields


def test_simulation_takes_the_oldest_lots_across_portfolios(account):
    account.user.set_plan("pro")
    account.add_purchase(
        "2020-01-10", 4, 50, portfolio_id=account.user.create_portfolio(name="Old")
    )
    account.add_purchase("2024-01-10", 10, 90)

    lots = account.simulate_sale(quantity="10", unitPrice="100")["sale"]["lots"]

    assert [select_fields(lot, "portfolioName", "quantity", "gainEur") for lot in lots] == [
        ("Old", "4", "200.00"),
        ("Main", "6", "60.00"),
    ]


def test_simulation_shows_the_change_of_tax_and_band(account):
    account.add_gain(2026, 5000)
    account.add_purchase("2020-01-10", 100, 10)

    result = account.simulate_sale(quantity="100", unitPrice="40")

    # 19% of 1,000 and 21% of 2,000.
    assert select_fields(result, "taxChangeEur", "cashAfterTaxEur") == ("610.00", "3390.00")
    assert [result[key]["currentBand"]["rate"] for key in ("before", "after")] == ["0.19", "0.21"]


def test_simulation_equals_the_change_after_saving_the_sale(account):
    account.add_gain(2026, 5000)
    account.add_purchase("2020-01-10", 30, "10.07", currency="USD", eurRate="1.21", fees="2")
    terms = {"currency": "USD", "eurRate": "1.07", "fees": "3"}
    before = account.get_report(2026)

    result = account.simulate_sale(quantity="17", unitPrice="93.31", **terms)
    account.add_sale("2026-12-15", 17, "93.31", **terms)

    after = account.get_report(2026)
    assert [Decimal(result[name]) for name in ("gainEur", "fxDiffEur", "taxChangeEur")] == [
        Decimal(after[name]) - Decimal(before[name])
        for name in ("gainEur", "fxDiffEur", "estimatedTaxEur")
    ]


def test_simulation_changes_nothing(account):
    account.add_purchase("2020-01-10", 10, 10)

    account.simulate_sale(quantity="4", unitPrice="40")

    assert account.get_report(2026)["saleCount"] == 0
    assert account.list_items(f"/assets/{account.asset_id}/lots")[0]["quantity"] == "10"


def test_simulation_without_a_price_uses_the_current_one_and_names_its_date(account):
    account.add_purchase("2020-01-10", 10, 10)
    account.set_price(25)

    result = account.simulate_sale(quantity="10")

    assert (result["gainEur"], result["marketPrice"]["date"]) == ("150.00", "2026-12-14")


@pytest.mark.parametrize(
    ("cash", "expected"),
    [("905", ("10", True)), ("905.01", ("11", True)), ("99999", ("100", False))],
)
def test_cash_after_tax_gives_the_whole_units_to_sell(account, cash, expected):
    account.add_purchase("2020-01-10", 100, 50)

    # Each unit leaves 100 − 19% of 50.
    result = account.simulate_sale(cashAfterTaxEur=cash, unitPrice="100")

    assert select_fields(result, "quantity", "isCashReached") == expected


def test_recent_purchase_defers_the_loss_until_it_leaves_the_window(account):
    account.add_purchase("2020-01-10", 100, 10)
    account.add_purchase("2026-11-20", 30, 8)

    result = account.simulate_sale(quantity="100", unitPrice="8")

    assert result["blockingPurchases"][0]["purchaseDate"] == "2026-11-20"
    assert select_fields(result, "deferredLossEur", "firstDeductibleDate", "blockUntil") == (
        "60.00",
        "2027-01-21",
        "2027-02-15",
    )


def test_simulation_releases_deferred_losses(account):
    account.add_purchase("2020-01-10", 100, 10)
    account.add_sale("2025-05-10", 100, 8)
    account.add_purchase("2025-06-10", 100, 8)

    assert account.simulate_sale(quantity="50", unitPrice="9")["releasedLossEur"] == "100.00"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"quantity": "11"}, (409, "quantity_exceeds_holdings")),
        ({}, (422, "invalid_request")),
        ({"quantity": "1", "cashAfterTaxEur": "5"}, (422, "invalid_request")),
        ({"quantity": "1", "currency": "ARS"}, (422, "exchange_rate_missing")),
        ({"cashAfterTaxEur": "5", "currency": "ARS"}, (422, "exchange_rate_missing")),
    ],
)
def test_impossible_simulation_is_refused(account, fields, expected):
    account.add_purchase("2020-01-10", 10, 10)

    response = account.post_trade_terms("/sale-simulations", unitPrice="10", **fields)

    assert get_refusal(response) == expected


@pytest.mark.parametrize("path", ["/sale-simulations", "/purchase-checks"])
def test_ids_of_another_user_are_not_found(account, other_user, path):
    other_account = TaxAccount(other_user)
    terms = {"quantity": "1", "tradeDate": "2026-12-01"}

    for fields in [{"portfolioId": account.portfolio_id}, {"assetId": account.asset_id}]:
        assert other_account.post_trade_terms(path, **terms, **fields).status_code == 404


def test_asset_that_never_had_a_price_needs_one_in_the_request(account):
    account.add_purchase("2020-01-10", 10, 0)

    response = account.post_trade_terms("/sale-simulations", quantity="1")

    assert get_refusal(response) == (422, "price_unavailable")
