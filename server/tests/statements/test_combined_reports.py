from decimal import Decimal

import pytest

from tests.support.broker_pdfs import PDF_PAGES
from tests.support.broker_reports import (
    CSV_REPORTS,
    HTML_REPORTS,
    build_ibkr_flex,
    build_trading212_history,
)
from tests.support.importer import Importer
from tests.support.statement_files import build_pdf

REPORTS = (
    CSV_REPORTS
    | HTML_REPORTS
    | {f"{kind}_pdf": build_pdf(page) for kind, page in PDF_PAGES.items()}
)


@pytest.mark.parametrize("step", [1, -1], ids=["main_first", "main_last"])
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
def test_overlapping_reports_hold_each_purchase_and_its_fee_once(
    user, kinds, expected_purchases, step
):
    importer = Importer(user)
    for kind in kinds[::step]:
        batch = importer.upload_files(REPORTS[kind])
        assert batch.post_commit().is_success

    transactions = importer.list_transactions()
    assert [
        (Decimal(item["quantity"]), Decimal(item["fees"]))
        for item in transactions
        if item["type"] == "buy"
    ] == [tuple(map(Decimal, purchase)) for purchase in expected_purchases]
    assert "fee" not in [item["type"] for item in transactions]


def test_sale_at_one_broker_consumes_the_older_lot_bought_at_another(pro_user, store_rates):
    store_rates("USD", {"2025-01-15": "1.25"})
    Importer(pro_user).import_files(
        build_ibkr_flex("BUY,20250115,US0000000011,10,100,1000,USD,0,USD")
    )
    Importer(pro_user).import_files(
        build_trading212_history(
            "Market buy,2025-02-17 10:00:00,US0000000011,NUB,Nube,e1,20,90,EUR,1,1800,EUR",
            "Market sell,2025-09-15 10:00:00,US0000000011,NUB,Nube,e2,15,120,EUR,1,1800,EUR",
        )
    )

    [sale] = pro_user.get_json("/tax-reports/2025/sales")["items"]
    # 1,000 USD / 1.25 = 800; 5 × 90 = 450; 15 × 120 − 1,250 = 550.
    assert [
        (lot["purchaseDate"], Decimal(lot["quantity"]), Decimal(lot["costEur"]))
        for lot in sale["lots"]
    ] == [
        ("2025-01-15", 10, 800),
        ("2025-02-17", 5, 450),
    ]
    assert Decimal(sale["gainEur"]) == 550
