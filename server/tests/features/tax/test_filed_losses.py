import pytest
from sqlalchemy import text

from tests.support.api_user import get_refusal
from tests.support.tax_account import TaxAccount, select_fields


def test_filed_loss_changes_the_cached_report(account):
    account.add_gain(2025, 1000)
    account.get_report(2025)

    account.put_filed_losses(2023, gains="300")

    assert account.get_report(2025)["savingsBaseEur"] == "700.00"


def test_null_amount_restores_the_computed_loss(account):
    account.add_gain(2024, -100)
    account.put_filed_losses(2024, gains="300")

    account.put_filed_losses(2024)

    assert account.get_report(2025)["carryForwardEur"] == "100.00"


def test_list_has_each_year_that_can_reach_a_report(account):
    account.add_gain(2024, -100)
    account.put_filed_losses(2024, income="12.5")

    items = account.list_items("/filed-losses")

    assert [item["year"] for item in items] == [2025, 2024, 2023, 2022, 2021, 2020]
    fields = ("gainsLossEur", "computedGainsLossEur", "incomeLossEur", "lastYear")
    assert select_fields(items[1], *fields) == (None, "100.00", "12.50", 2028)


def test_filed_loss_belongs_to_one_user_and_scope(account, other_user):
    account.user.set_plan("pro")
    child_id = account.user.create_portfolio(name="Child", kind="other")

    account.put_filed_losses(2024, gains="300", portfolioId=account.portfolio_id)
    account.put_filed_losses(2024, gains="50", portfolioId=child_id)

    assert account.get_report(2025)["carryForwardEur"] == "300.00"
    assert account.get_report(2025, portfolioId=child_id)["carryForwardEur"] == "50.00"
    assert other_user.get_json("/tax-reports/2025")["carryForwardEur"] == "0.00"


def test_portfolio_of_another_user_is_not_found(account, other_user):
    response = TaxAccount(other_user).put_filed_losses(2024, "1", portfolioId=account.portfolio_id)

    assert response.status_code == 404


def test_losses_of_a_further_portfolio_are_read_only_after_pro_lapses(account):
    account.user.set_plan("pro")
    child_id = account.user.create_portfolio(name="Child", kind="other")
    account.user.set_plan("free")

    response = account.put_filed_losses(2024, gains="50", portfolioId=child_id)

    assert get_refusal(response) == (403, "pro_required")


@pytest.mark.parametrize(
    ("year", "amount", "expected_code"),
    [
        (2026, "10", "tax_year_not_ended"),
        (2025, "-10", "invalid_request"),
        (2025, "1.234", "invalid_request"),
    ],
)
def test_invalid_entry_is_refused(account, year, amount, expected_code):
    assert get_refusal(account.put_filed_losses(year, gains=amount)) == (422, expected_code)


def test_stored_row_holds_no_readable_amount(account, context):
    account.put_filed_losses(2024, gains="98765.43")

    with context.engine.connect() as connection:
        stored_value = connection.execute(text("SELECT losses FROM filed_losses")).scalar_one()

    assert b"98765" not in stored_value
