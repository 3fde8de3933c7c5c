import pytest


@pytest.fixture(autouse=True)
def create_dividends(user, portfolio_id, asset_id):
    body = {"type": "dividend", "assetId": asset_id, "currency": "EUR", "amount": "100"}
    for trade_date in ("2025-12-20", "2026-05-04", "2026-12-10"):
        user.create_transaction(
            portfolio_id, {**body, "tradeDate": trade_date, "spanishWithholding": "19"}
        )


def test_years_have_gross_and_net_totals_newest_first(user):
    years = user.get_json("/dividends")["years"]

    assert [(year["year"], year["grossEur"], year["netEur"]) for year in years] == [
        (2026, "200.00", "162.00"),
        (2025, "100.00", "81.00"),
    ]


def test_year_is_divided_by_month_and_by_asset(user, portfolio_id):
    year = user.get_json("/dividends", portfolioId=portfolio_id)["years"][1]

    assert [month["grossEur"] for month in year["months"]] == ["0.00"] * 11 + ["100.00"]
    assert [(item["assetName"], item["netEur"]) for item in year["assets"]] == [
        ("Example SA", "81.00")
    ]


def test_forecast_months_cover_every_expected_payment(user):
    forecast = user.get_json("/dividends")["forecast"]

    months_with_payments = [
        (month["year"], month["month"]) for month in forecast["months"] if month["netEur"] != "0.00"
    ]
    assert months_with_payments == [(2026, 12), (2027, 5), (2027, 12)]
    assert forecast["grossEur"] == "300.00"


def test_payments_are_filtered_by_year(user):
    items = user.get_json("/dividends/payments", year=2026)["items"]

    assert [item["date"] for item in items] == ["2026-12-10", "2026-05-04"]
