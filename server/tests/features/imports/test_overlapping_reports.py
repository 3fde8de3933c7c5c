from decimal import Decimal

import pytest

from tests.support.broker_pdfs import PDF_PAGES
from tests.support.broker_reports import (
    CSV_REPORTS,
    HTML_REPORTS,
    build_myinvestor_operations,
    build_myinvestor_orders,
)
from tests.support.statement_files import build_pdf

REPORTS = (
    CSV_REPORTS
    | HTML_REPORTS
    | {f"{kind}_pdf": build_pdf(page) for kind, page in PDF_PAGES.items()}
)
SOURCE_ISIN, FIRST_TARGET_ISIN, SECOND_TARGET_ISIN = "IE0000000011", "IE0000000022", "IE0000000033"

# 100 of 500 units move to two funds. The orders are a day earlier and their amounts are estimates.
OPERATIONS = build_myinvestor_operations(
    f"2025-01-15||1|FONDOS|SUSCRIPCION|{SOURCE_ISIN}|A|500|EUR|10|5000.00",
    f"2025-03-18||2|FONDOS|REEMB.POR TRASPASO I|{SOURCE_ISIN}|A|100|EUR|10|1000.00",
    f"2025-03-20||3|FONDOS|SUSCR.POR TRASPASO I|{FIRST_TARGET_ISIN}|B|30|EUR|20|600.00",
    f"2025-03-20||4|FONDOS|SUSCR.POR TRASPASO I|{SECOND_TARGET_ISIN}|C|20|EUR|20|400.00",
)
ORDERS = build_myinvestor_orders(
    f"19/03/2025;{SECOND_TARGET_ISIN};390 EUR;20;Finalizada;Suscripción por Traspaso Interno",
    f"19/03/2025;{FIRST_TARGET_ISIN};610 EUR;30;Finalizada;Suscripción por Traspaso Interno",
    f"17/03/2025;{SOURCE_ISIN};990 EUR;100;Finalizada;Reembolso por Traspaso Interno",
    f"14/01/2025;{SOURCE_ISIN};5000 EUR;500;Finalizada;Suscripción Fondos de Inversión",
)


@pytest.fixture(params=[list, reversed], ids=["main_report_first", "main_report_last"])
def import_reports(request, importer):
    """Return a function that imports its arguments one by one and lists the transactions."""

    def import_in_order(*contents):
        for content in request.param(contents):
            importer.import_files(content)
        return importer.list_transactions()

    return import_in_order


@pytest.mark.parametrize(
    ("kinds", "expected_purchases"),
    [
        (("degiro_transactions", "degiro_account"), [("1500", "2")]),
        (("degiro_transactions_pdf", "degiro_account_pdf"), [("1500", "2")]),
        (("degiro_account", "degiro_account_pdf"), [("1500", "2")]),
        (("myinvestor_operations", "myinvestor_movements"), [("12.345", "0"), ("20", "0")]),
        (("myinvestor_operations", "myinvestor_orders"), [("12.345", "0"), ("20", "0")]),
        (("trade_republic_transactions", "trade_republic_confirmation_pdf"), [("2", "1")]),
        (("trade_republic_transactions", "trade_republic_statement_pdf"), [("2", "1")]),
        (("interactive_brokers_activity", "interactive_brokers_flex"), [("1200", "1.25")]),
        (("interactive_brokers_activity", "interactive_brokers_history"), [("1200", "1.25")]),
        (("kraken_ledger", "kraken_trades"), [("0.02", "2.6")]),
    ],
)
def test_each_purchase_and_its_fee_are_stored_once(import_reports, kinds, expected_purchases):
    transactions = import_reports(*(REPORTS[kind] for kind in kinds))

    assert [
        (Decimal(item["quantity"]), Decimal(item["fees"]))
        for item in transactions
        if item["type"] == "buy"
    ] == [tuple(map(Decimal, purchase)) for purchase in expected_purchases]
    assert "fee" not in [item["type"] for item in transactions]


def test_share_named_without_an_isin_is_stored_once_in_its_own_currency(import_reports):
    transactions = import_reports(REPORTS["myinvestor_operations"], REPORTS["myinvestor_movements"])

    assert [(item["grossAmount"], item["currency"]) for item in transactions] == [
        ("150.24", "EUR"),
        ("1100.00", "USD"),
    ]


def test_transfer_that_two_reports_divide_differently_is_stored_once(import_reports):
    transactions = import_reports(OPERATIONS, ORDERS)

    assert [item["type"] for item in transactions] == ["buy", "fund_transfer", "fund_transfer"]
