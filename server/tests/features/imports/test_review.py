from tests.support.api_user import get_refusal, parse_success
from tests.support.importer import ISIN, OTHER_ISIN, Importer, build_csv, build_row, build_template

PURCHASE = build_row("Buy", "2025-03-03", 10, 100)
EXCESSIVE_SALE = build_row("Sell", "2025-09-01", 15, 130)
FUND_ORDERS = build_csv(
    "Fecha de la orden;ISIN;Importe estimado;Nº de participaciones;Estado",
    f"14/04/2025;{ISIN};150.25 EUR;12,34;Finalizada",
    f"14/03/2025;{ISIN};100.00 EUR;8,5;Finalizada",
)


def test_sale_beyond_holdings_is_an_unselected_error_with_the_missing_quantity(importer):
    batch = importer.upload_files(build_template(PURCHASE, EXCESSIVE_SALE))

    [row] = batch.list_rows(status="error")

    assert (row["errorCode"], row["isSelected"]) == ("quantity_exceeds_holdings", False)
    assert (row["type"], row["quantity"]) == ("sell", "15")
    assert row["errorParams"]["missingQuantity"] == "5"


def test_sale_that_would_uncover_a_stored_sale_is_an_error(importer):
    importer.import_files(build_template(PURCHASE, build_row("Sell", "2025-09-01", 8, 130)))

    batch = importer.upload_files(
        build_template(
            build_row("Sell", "2025-05-02", 2, 110), build_row("Sell", "2025-06-02", 3, 120)
        )
    )

    assert batch.list_values("errorCode") == [None, "later_quantity_exceeds_holdings"]
    assert batch.post_commit().is_success


def test_sale_of_units_from_a_rejected_exchange_is_an_error_too(importer):
    target = {"Target ISIN": OTHER_ISIN, "Target quantity": 5}
    exchange = build_row("Asset exchange", "2025-04-01", 50, columns=target)
    sale = build_row("Sell", "2025-05-02", 5, 10, {"ISIN": OTHER_ISIN})

    batch = importer.upload_files(build_template(PURCHASE, exchange, sale))

    assert batch.list_values("status") == ["new", "error", "error"]
    params = batch.list_rows()[2]["errorParams"]
    assert (params["earlierErrorIndex"], params["earlierErrorDate"]) == ("1", "2025-04-01")
    assert batch.post_commit().is_success


def test_opening_lot_gives_missing_units_their_date_and_cost(importer, user):
    batch = importer.upload_files(build_template(PURCHASE, EXCESSIVE_SALE))
    lot = {"tradeDate": "2020-01-10", "quantity": "5", "cost": "200", "currency": "EUR"}

    batch.correct_row(1, openingLots=[lot])
    parse_success(batch.post_commit())

    # 15 × 130 − (200 + 1,000)
    assert user.get_json("/tax-reports/2025")["gainEur"] == "750.00"


def test_future_date_is_an_error(importer):
    batch = importer.upload_files(build_template(PURCHASE | {"Date": "2026-12-16"}))

    assert batch.list_values("errorCode") == ["trade_date_in_future"]


def test_corrected_row_becomes_new_and_selected(importer):
    batch = importer.upload_files(build_template(PURCHASE | {"Quantity": "ten"}))

    row = batch.correct_row(0, quantity="10")

    assert (row["status"], row["isSelected"], row["errorCode"]) == ("new", True, None)


def test_incomplete_correction_names_the_missing_field(importer):
    batch = importer.upload_files(build_template(PURCHASE))

    row = batch.correct_row(0, quantity=None)

    assert (row["errorCode"], row["errorParams"]) == ("missing_value", {"field": "quantity"})


def test_corrected_price_replaces_the_total_of_the_file(importer):
    batch = importer.upload_files(build_template(PURCHASE | {"Gross amount": "1000"}))

    assert batch.correct_row(0, unitPrice="90")["grossAmount"] == "900.00"


def test_direction_is_set_for_all_rows_that_lack_one(importer, user):
    batch = importer.upload_files(FUND_ORDERS)
    assert batch.list_values("errorCode") == ["direction_required"] * 2

    user.patch(f"{batch.path}/rows?errorCode=direction_required", json={"type": "buy"})

    assert batch.list_values("type", "status") == [("buy", "new")] * 2


def test_withholding_split_is_shown_and_can_be_changed(importer):
    columns = {"ISIN": "US0000000001", "Gross amount": "100", "Withholding": "31.15"}
    batch = importer.upload_files(
        build_template(build_row("Dividend", "2025-05-02", columns=columns))
    )
    assert batch.list_values("foreignWithholding", "spanishWithholding") == [("15.00", "16.15")]

    batch.correct_row(0, foreignWithholding="31.15", spanishWithholding="0")
    parse_success(batch.post_commit())

    [dividend] = importer.list_transactions()
    assert (dividend["foreignWithholding"], dividend["spanishWithholding"]) == ("31.15", "0")


def test_custody_transfer_asks_for_its_destination(pro_user):
    importer = Importer(pro_user)
    target_portfolio_id = pro_user.create_portfolio(name="Second")
    transfer = build_row("Custody transfer", "2025-04-01", 4, columns={"Target portfolio": "Old"})
    batch = importer.upload_files(build_template(PURCHASE, transfer))
    assert batch.list_values("errorCode") == [None, "destination_required"]

    batch.correct_row(1, targetPortfolioId=target_portfolio_id)
    parse_success(batch.post_commit())

    assert importer.list_transactions()[1]["targetPortfolioId"] == target_portfolio_id


def test_purchase_that_defers_a_loss_is_marked_and_stays_selected(importer):
    importer.import_files(build_template(PURCHASE, build_row("Sell", "2025-05-10", 10, 80)))

    batch = importer.upload_files(
        build_template(build_row("Buy", "2025-07-10", 4, 85), build_row("Buy", "2025-07-11", 4, 85))
    )

    assert batch.list_values("isRepurchase", "isSelected") == [(True, True), (False, True)]
    assert [row["index"] for row in batch.list_rows(status="attention")] == [0]


def test_correction_cannot_name_another_users_asset(importer, user, other_user):
    batch = importer.upload_files(build_template(PURCHASE))

    response = user.patch(f"{batch.path}/rows/0", json={"assetId": other_user.create_asset()})

    assert response.status_code == 404


def test_imported_row_cannot_be_corrected(importer, user):
    batch = importer.import_files(build_template(PURCHASE))

    response = user.patch(f"{batch.path}/rows/0", json={"quantity": "5"})

    assert get_refusal(response) == (409, "import_row_resolved")
