from datetime import UTC, datetime

import pytest

from dev.clock import FixedClock
from tests.support.tax_account import select_fields


@pytest.fixture
def clock():
    return FixedClock(datetime(2026, 6, 25, 12, tzinfo=UTC))


def test_acceptance_check_2_sale_matches_the_oldest_lots(account):
    account.add_purchase("2025-03-01", 10, 100)
    account.add_purchase("2025-04-01", 10, 120)
    account.add_sale("2025-06-02", 15, 130)

    (sale,) = account.list_items("/tax-reports/2025/sales")

    assert account.get_report(2025)["gainEur"] == "350.00"
    assert [select_fields(lot, "purchaseDate", "quantity", "costEur") for lot in sale["lots"]] == [
        ("2025-03-01", "10", "1000.00"),
        ("2025-04-01", "5", "600.00"),
    ]


def test_acceptance_check_3_gain_and_exchange_difference_are_separate(account, store_rates):
    store_rates("USD", {"2025-03-03": "1.10", "2025-06-02": "1.00"})
    account.add_purchase("2025-03-03", 10, 100, currency="USD")
    account.add_sale("2025-06-02", 10, 110, currency="USD")

    (sale,) = account.list_items("/tax-reports/2025/sales")

    for body in (account.get_report(2025), sale):
        assert select_fields(body, "gainEur", "fxDiffEur") == ("100.00", "90.91")
    assert (sale["lots"][0]["rate"]["eurRate"], sale["rate"]["eurRate"]) == ("1.10", "1.00")


def test_acceptance_check_4_repurchase_breaches_the_window(account):
    account.add_purchase("2026-01-12", 10, 100)
    account.add_sale("2026-05-10", 10, 80)

    (open_window,) = account.list_items("/wash-windows")
    account.add_purchase("2026-06-20", 10, 85)
    (breached_window,) = account.list_items("/wash-windows")

    fields = ("blockUntil", "lossEur", "status")
    assert select_fields(open_window, *fields) == ("2026-07-10", "200.00", "open")
    assert select_fields(breached_window, *fields) == ("2026-07-10", "200.00", "breached")
    assert account.get_report(2026)["deferredLossEur"] == "200.00"


def test_acceptance_check_5_base_of_10000_pays_1980(account):
    account.add_gain(2025, 10_000)

    report = account.get_report(2025)

    assert select_fields(report, "savingsBaseEur", "estimatedTaxEur") == ("10000.00", "1980.00")
    assert [select_fields(band, "rate", "baseEur", "taxEur") for band in report["bands"][:3]] == [
        ("0.19", "6000.00", "1140.00"),
        ("0.21", "4000.00", "840.00"),
        ("0.23", "0.00", "0.00"),
    ]
