"""Reports that state one operation with different quantities or withholdings."""

import pytest

from tests.support.api_user import parse_success
from tests.support.broker_reports import build_ibkr_flex
from tests.support.importer import build_csv

ISIN = "US0000000011"
FIRST_FILL = f"BUY,20250314,{ISIN},60,10,600,EUR,-1,EUR"
FILLS = build_ibkr_flex(FIRST_FILL, f"BUY,20250314,{ISIN},40,15,600,EUR,-1,EUR")
ORDER = build_csv(
    "Trades,Header,DataDiscriminator,Asset Category,Currency,Symbol,Date/Time,Quantity,T. Price,"
    "Proceeds,Comm/Fee",
    "Trades,Data,Order,Stocks,EUR,NUB,2025-03-14,100,12,-1200,-2",
    "Financial Instrument Information,Header,Symbol,Description,Security ID",
    f"Financial Instrument Information,Data,NUB,NUBE INC,{ISIN}",
)


def build_dividend(withholding, row_id=""):
    return build_csv(
        "Type,SettleDate,ISIN,Description,Amount,CurrencyPrimary,TransactionID",
        f"Dividends,20250620,{ISIN},NUB,100,EUR,{row_id}",
        f"Withholding Tax,20250620,{ISIN},NUB,-{withholding},EUR,",
    )


def list_quantities(importer):
    return [transaction["quantity"] for transaction in importer.list_transactions()]


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [(ORDER, FILLS, ["100"]), (FILLS, ORDER, ["60", "40"])],
    ids=["order first", "fills first"],
)
def test_an_order_and_its_fills_are_imported_once(importer, first, second, expected):
    for content in (first, second, first, second):
        importer.import_files(content)

    assert list_quantities(importer) == expected


def test_an_order_and_its_fills_in_one_upload_are_imported_once(importer):
    importer.import_files(ORDER, FILLS)

    assert list_quantities(importer) == ["100"]


def test_trades_with_another_total_are_new(importer):
    importer.import_files(ORDER)

    assert importer.upload_files(build_ibkr_flex(FIRST_FILL)).list_values("status") == ["new"]


def test_undo_keeps_every_fill_of_an_order_that_another_batch_holds(importer):
    batch = importer.import_files(FILLS)
    importer.import_files(ORDER)

    parse_success(batch.post_undo())

    assert list_quantities(importer) == ["60", "40"]


@pytest.mark.parametrize("row_id", ["", "d1"])
def test_corrected_withholding_makes_the_report_incomplete_and_adds_no_income(importer, row_id):
    importer.import_files(build_dividend(30, row_id))

    batch = importer.import_files(build_dividend(15, row_id))

    report = importer.user.get_json("/tax-reports/2025")
    assert "withholding_differs" in batch.list_values("errorCode")
    assert (report["dividendsEur"], report["isIncomplete"]) == ("100.00", True)


def test_corrected_withholding_is_a_duplicate_once_the_payment_is_edited(importer):
    importer.import_files(build_dividend(30))
    [dividend] = importer.list_transactions()
    body = {name: dividend[name] for name in ("type", "tradeDate", "assetId", "amount", "currency")}
    path = f"/transactions/{dividend['id']}"
    parse_success(importer.user.put(path, json={**body, "foreignWithholding": "15"}))

    assert importer.upload_files(build_dividend(15)).get_summary()["duplicateCount"] == 1
