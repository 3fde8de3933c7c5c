from decimal import Decimal

import pytest

from tests.support.api_user import get_refusal
from tests.support.tax_account import select_fields

SCOPED_PATHS = [
    "/tax-years",
    "/tax-reports/2025",
    "/tax-reports/2025/sales",
    "/tax-reports/2025/payments",
    "/tax-reports/2025/deferred-losses",
    "/tax-reports/2025/filing-guide",
    "/tax-reports/2025/form-rows",
    "/tax-reports/2025/export",
    "/wash-windows",
    "/filed-losses",
    "/year-end-plan",
]


@pytest.fixture
def busy_account(account):
    """2025 has a gain, a dividend, and a loss of 200 of which 60 is deferred until 2026."""
    account.add_gain(2025, 1000)
    account.add_purchase("2020-01-10", 100, 10)
    account.add_sale("2025-05-10", 100, 8)
    account.add_purchase("2025-06-10", 30, 8)
    account.add_sale("2026-03-10", 10, 9)
    asset_id = account.user.create_asset(name="Payer Inc", isin="US0000000001")
    account.add_payment("dividend", "2025-03-10", 100, assetId=asset_id, foreignWithholding="30")
    return account


def test_user_without_data_gets_an_answer_from_every_route(pro_user):
    assert {pro_user.get(path).status_code for path in SCOPED_PATHS} == {200}
    assert pro_user.get_json("/tax-reports/2025")["estimatedTaxEur"] == "0.00"


def test_portfolio_of_another_user_is_not_found(account, pro_user):
    params = {"portfolioId": account.portfolio_id}

    assert {pro_user.get(path, params=params).status_code for path in SCOPED_PATHS} == {404}


@pytest.mark.parametrize("year", ["0", "10000", "next"])
def test_year_outside_the_supported_range_is_refused(user, year):
    assert get_refusal(user.get(f"/tax-reports/{year}")) == (422, "invalid_request")


def test_years_are_those_with_figures_and_the_current_one(account):
    account.add_gain(2022, 10)
    account.add_payment("interest", "2024-03-10", 5)

    assert account.user.get_json("/tax-years") == {
        "years": [2026, 2024, 2022],
        "defaultYear": 2024,
        "currentYear": 2026,
    }


def test_report_shows_each_step_to_the_amount_due(busy_account):
    expected = {
        "gainEur": "800.00",
        "deferredLossEur": "60.00",
        "taxableGainEur": "860.00",
        "pendingLossEur": "60.00",
        "netIncomeEur": "100.00",
        "savingsBaseEur": "960.00",
        "distanceToNextBandEur": "5040.00",
        "estimatedTaxEur": "182.40",
        "foreignTaxCreditEur": "15.00",
        "amountDueEur": "167.40",
        "isProvisional": False,
    }

    report = busy_account.get_report(2025)

    assert {name: report[name] for name in expected} == expected
    assert select_fields(report["incomeByCountry"][0], "country", "uncreditedEur") == (
        "US",
        "15.00",
    )


def test_net_loss_is_carried_forward_with_its_last_year(account):
    account.add_gain(2025, -5000)
    account.add_payment("dividend", "2025-03-10", 4000)

    report = account.get_report(2025)

    assert select_fields(report, "estimatedTaxEur", "carryForwardEur") == ("570.00", "4000.00")
    assert select_fields(report["carryForwards"][0], "group", "lastYear") == ("gains", 2029)


def test_portfolio_outside_the_tax_has_a_report_of_its_own(account):
    account.user.set_plan("pro")
    simulated_id = account.user.create_portfolio(name="Trial", kind="simulated")
    account.add_purchase("2025-01-10", 1, 10, portfolio_id=simulated_id)
    account.add_sale("2025-06-10", 1, 30, portfolio_id=simulated_id)

    reports = [account.get_report(2025), account.get_report(2025, portfolioId=simulated_id)]

    assert [(report["gainEur"], report["portfolios"][0]["name"]) for report in reports] == [
        ("0.00", "Main"),
        ("20.00", "Trial"),
    ]


def test_missing_rate_makes_the_report_incomplete_and_names_the_transaction(account):
    purchase_id = account.add_purchase("2025-01-10", 1, 110, currency="USD")
    account.add_sale("2025-06-10", 1, 130)

    report = account.get_report(2025)

    fields = select_fields(report["notices"][0], "kind", "transactionId", "assetName", "currency")
    assert fields == ("missing_rate", purchase_id, "Example SA", "USD")
    assert report["isIncomplete"]
    assert account.list_items("/tax-reports/2025/sales")[0]["gainEur"] is None


def test_cached_report_changes_when_a_rate_arrives(account, store_rates):
    account.add_purchase("2025-01-10", 1, 110, currency="USD")
    account.add_sale("2025-06-10", 1, 130)
    account.get_report(2025)

    store_rates("USD", {"2025-01-10": "1.10"})

    assert select_fields(account.get_report(2025), "isIncomplete", "gainEur") == (False, "30.00")


def test_report_is_provisional_until_its_last_window_ends(account):
    account.add_purchase("2025-01-10", 1, 100)
    account.add_sale("2026-12-10", 1, 80)

    assert account.get_report(2026)["provisionalUntil"] == "2027-02-10"


def test_sales_are_paged_in_date_order(busy_account):
    path = "/tax-reports/2025/sales"

    first_page = busy_account.user.get_json(path, limit=1)
    last_page = busy_account.user.get_json(path, limit=1, cursor=first_page["nextCursor"])

    sales = first_page["items"] + last_page["items"]
    assert [sale["saleDate"] for sale in sales] == ["2025-05-10", "2025-06-10"]
    assert last_page["nextCursor"] is None


def test_deferred_loss_names_its_purchase_and_its_releases(busy_account):
    (deferral,) = busy_account.list_items("/tax-reports/2026/deferred-losses")

    assert select_fields(deferral, "releasedLossEur", "pendingLossEur") == ("20.00", "40.00")
    assert deferral["blockingPurchases"][0]["purchaseDate"] == "2025-06-10"
    assert select_fields(deferral["releases"][0], "saleDate", "lossEur") == ("2026-03-10", "20.00")


def test_filing_guide_section_adds_up_its_rows(busy_account):
    (section,) = busy_account.user.get_json("/tax-reports/2025/filing-guide")["sections"]
    rows = busy_account.list_items("/tax-reports/2025/form-rows", section=section["section"])

    assert [row["hasRepurchaseMark"] for row in rows] == [False, True, False]
    assert sum(Decimal(row["costEur"]) for row in rows) == Decimal(section["costEur"]) == 101_000


def test_export_requires_pro(user):
    assert get_refusal(user.get("/tax-reports/2025/export")) == (403, "pro_required")


def test_export_holds_exactly_what_the_screens_show(busy_account):
    busy_account.user.set_plan("pro")
    path = "/tax-reports/2025"

    assert busy_account.user.get_json(f"{path}/export") == {
        "generatedOn": "2026-12-15",
        "report": busy_account.user.get_json(path),
        "filingGuide": busy_account.user.get_json(f"{path}/filing-guide"),
        "formRows": busy_account.list_items(f"{path}/form-rows"),
        "sales": busy_account.list_items(f"{path}/sales"),
        "payments": busy_account.list_items(f"{path}/payments"),
        "deferredLosses": busy_account.list_items(f"{path}/deferred-losses"),
    }


def test_extreme_amounts_get_an_answer_from_every_route(account):
    account.user.set_plan("pro")
    largest, smallest = "999999999999999.999999999999999999", "0.000000000000000001"
    account.add_purchase("2025-01-10", largest, largest, currency="USD", eurRate=smallest)
    account.add_sale("2025-03-10", smallest, smallest, currency="USD", eurRate=largest)
    account.add_sale("2025-04-10", "500000000000000", 1, currency="USD", eurRate=smallest)
    account.add_purchase("2025-04-11", 7, smallest)

    assert {account.user.get(path).status_code for path in SCOPED_PATHS} == {200}


def test_open_lots_are_listed_oldest_first(account):
    account.add_purchase("2025-04-01", 10, 120)
    account.add_purchase("2025-03-01", 10, 100, fees="5")
    account.add_sale("2025-06-02", 4, 130)

    lots = account.list_items(f"/assets/{account.asset_id}/lots")

    assert [select_fields(lot, "quantity", "unitCost", "costEur") for lot in lots] == [
        ("6", "100.5", "603.00"),
        ("10", "120", "1200.00"),
    ]


def test_lots_of_another_users_asset_are_not_found(account, other_user):
    assert other_user.get(f"/assets/{account.asset_id}/lots").status_code == 404


def test_sale_of_rights_is_listed_without_lots(account):
    account.add_payment("rights_sale", "2025-02-10", 40, assetId=account.asset_id)

    (sale,) = account.list_items("/tax-reports/2025/sales")

    assert select_fields(sale, "kind", "gainEur", "lots") == ("rights", "40.00", [])
