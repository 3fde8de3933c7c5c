from datetime import date

import pytest

from plusvalo.domain.tax.notices import list_notices
from tests.support.tax_history import HistoryBuilder


def get_notice_by_kind(history, year):
    calculation = history.calculate_tax()
    return {item.kind: item for item in list_notices(calculation, calculation.assess_year(year))}


def test_settled_year_has_no_notice():
    history = HistoryBuilder()
    history.add_gain(2025, -100)

    assert get_notice_by_kind(history, 2025) == {}


@pytest.mark.parametrize(("today", "is_open"), [("2026-02-28", True), ("2026-03-01", False)])
def test_year_is_provisional_while_a_window_is_open(today, is_open):
    history = HistoryBuilder(today=today)
    history.add_purchase("2020-01-10", 10, 10)
    history.add_sale("2025-12-31", 10, 8)

    assert ("open_window" in get_notice_by_kind(history, 2025)) == is_open


def test_year_is_provisional_while_a_purchase_could_cancel_a_release():
    history = HistoryBuilder(today="2026-01-15")
    history.add_purchase("2020-01-10", 10, 10)
    history.add_sale("2024-05-10", 10, 8)
    history.add_purchase("2024-05-20", 10, 8)
    history.add_sale("2025-12-20", 10, 9)

    assert get_notice_by_kind(history, 2025)["open_window"].until_date == date(2026, 2, 20)


def test_wholly_matched_sale_does_not_keep_the_year_provisional():
    history = HistoryBuilder(today="2026-01-15")
    history.add_purchase("2020-01-10", 10, 10)
    history.add_sale("2025-12-20", 10, 8)
    history.add_purchase("2026-01-05", 10, 8)

    assert get_notice_by_kind(history, 2025) == {}


@pytest.mark.parametrize(
    ("year", "is_incomplete"), [(2018, False), (2019, True), (2023, True), (2024, False)]
)
def test_missing_rate_affects_the_years_that_its_sale_could_change(year, is_incomplete):
    history = HistoryBuilder()
    history.add_purchase("2018-01-10", 10, 10, currency="ARS")
    history.add_sale("2019-05-10", 10, 8)

    assert ("missing_rate" in get_notice_by_kind(history, year)) == is_incomplete


def test_rate_used_before_todays_fixing_is_provisional():
    history = HistoryBuilder(today="2026-12-15")
    history.add_rates("USD", {"2026-12-14": "1.1"})
    history.add_transaction("dividend", "2026-12-15", amount=11, currency="USD")

    assert get_notice_by_kind(history, 2026)["unpublished_rate"].severity == "provisional"


@pytest.mark.parametrize(
    ("currency", "answer", "unit_price", "is_asked"),
    [
        ("CHF", None, 8, True),
        ("CHF", False, 8, False),
        ("CHF", None, 12, False),
        ("USD", None, 8, False),
    ],
)
def test_window_length_is_asked_after_a_loss_in_another_currency(
    currency, answer, unit_price, is_asked
):
    history = HistoryBuilder(has_one_year_window=answer)
    history.add_purchase("2020-01-10", 10, 10, currency=currency, eur_rate=1)
    history.add_sale("2025-05-10", 10, unit_price, currency=currency, eur_rate=1)

    assert ("unconfirmed_window_length" in get_notice_by_kind(history, 2025)) == is_asked


@pytest.mark.parametrize(("day", "is_flagged"), [("1994-12-30", True), ("1994-12-31", False)])
def test_lot_bought_before_the_end_of_1994_is_flagged(day, is_flagged):
    history = HistoryBuilder()
    history.add_purchase(day, 10, 1)
    history.add_sale("2025-05-10", 10, 8)

    assert ("pre_1995_lot" in get_notice_by_kind(history, 2025)) == is_flagged


def test_crypto_loss_names_the_unconfirmed_rule():
    history = HistoryBuilder("crypto")
    history.add_purchase("2020-01-10", 10, 10)
    history.add_sale("2025-05-10", 10, 8)

    assert list(get_notice_by_kind(history, 2025)) == ["crypto_window"]


def test_transaction_tax_without_a_purchase_is_reported():
    history = HistoryBuilder()
    fee = history.add_transaction("fee", "2025-03-10", kind="transaction_tax", amount=2)

    assert get_notice_by_kind(history, 2025)["unassigned_transaction_tax"].transaction == fee


@pytest.mark.parametrize(
    ("year", "expected"),
    [
        (2014, ["no_estimate"]),
        (2026, ["year_in_progress"]),
        (2027, ["year_in_progress", "unconfirmed_bands"]),
    ],
)
def test_notices_about_the_year_itself(year, expected):
    assert list(get_notice_by_kind(HistoryBuilder(), year)) == expected
