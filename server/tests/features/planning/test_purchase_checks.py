import pytest

from tests.support.tax_account import select_fields

RESULT_FIELDS = ("deferredLossEur", "cancelledReleaseEur", "taxChangeEur", "firstSafeDate")


@pytest.fixture
def loss_account(account):
    """2025 has a gain of 1,000, and a loss of 200 on 100 units sold on 20 December."""
    account.add_gain(2025, 1000)
    account.add_purchase("2020-01-10", 100, 10)
    account.add_sale("2025-12-20", 100, 8)
    return account


def test_purchase_inside_a_window_changes_the_tax_of_the_sales_year(loss_account):
    result = loss_account.check_purchase(tradeDate="2026-02-20", quantity="50")

    assert select_fields(result, *RESULT_FIELDS) == ("100.00", "0.00", "19.00", "2026-02-21")
    assert [year["year"] for year in result["years"]] == [2025]


def test_purchase_on_the_first_safe_day_has_no_effect(loss_account):
    result = loss_account.check_purchase(tradeDate="2026-02-21", quantity="50")

    assert select_fields(result, *RESULT_FIELDS) == ("0.00", "0.00", "0.00", None)


def test_edited_purchase_is_not_counted_twice(loss_account):
    purchase_id = loss_account.add_purchase("2026-01-10", 100, 8)

    result = loss_account.check_purchase(
        tradeDate="2026-01-15", quantity="25", transactionId=purchase_id
    )

    assert result["deferredLossEur"] == "50.00"


def test_purchase_after_a_releasing_sale_cancels_the_release(loss_account):
    loss_account.add_purchase("2026-01-10", 100, 8)
    loss_account.add_sale("2026-11-10", 100, 20)

    result = loss_account.check_purchase(tradeDate="2026-12-15", quantity="100")

    assert select_fields(result, *RESULT_FIELDS) == ("0.00", "200.00", "38.00", "2027-01-11")
