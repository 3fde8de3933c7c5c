from concurrent.futures import ThreadPoolExecutor

from tests.support.api_user import get_refusal, parse_success
from tests.support.importer import (
    Importer,
    build_degiro_transactions,
    build_row,
    build_template,
    build_trading212_history,
)

PURCHASE = build_row("Buy", "2025-03-03", 10, 100)
SECOND_PURCHASE = build_row("Buy", "2025-04-01", 10, 120)
SALE = build_row("Sell", "2025-09-01", 15, 130)
STATEMENT = build_template(PURCHASE, SECOND_PURCHASE, SALE)


def test_committed_rows_reach_the_tax_report(importer, user):
    summary = importer.import_files(STATEMENT).get_summary()

    assert (summary["status"], summary["importedCount"]) == ("committed", 3)
    # 15 × 130 − (10 × 100 + 5 × 120)
    assert user.get_json("/tax-reports/2025")["gainEur"] == "350.00"


def test_only_selected_rows_are_written(importer):
    parse_success(importer.upload_files(STATEMENT).post_commit([1]))

    assert [item["tradeDate"] for item in importer.list_transactions()] == ["2025-04-01"]


def test_selection_that_exceeds_holdings_writes_nothing(importer, user):
    batch = importer.upload_files(STATEMENT)

    assert get_refusal(batch.post_commit([0, 2])) == (409, "quantity_exceeds_holdings")
    assert importer.list_transactions() == []
    assert user.get_json("/assets")["items"] == []
    assert batch.get_summary()["status"] == "review"


def test_row_with_an_error_cannot_be_selected(importer):
    batch = importer.upload_files(build_template(PURCHASE, SALE))

    assert get_refusal(batch.post_commit([0, 1])) == (422, "import_row_not_importable")


def test_unknown_row_index_is_refused(importer):
    batch = importer.upload_files(STATEMENT)

    assert get_refusal(batch.post_commit([3])) == (422, "import_row_not_importable")


def test_repeated_commit_writes_nothing(importer):
    batch = importer.upload_files(STATEMENT)
    parse_success(batch.post_commit([0]))

    parse_success(batch.post_commit([0, 1]))

    assert len(importer.list_transactions()) == 1


def test_two_devices_committing_one_batch_write_it_once(importer):
    batch = importer.upload_files(STATEMENT)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(batch.post_commit, [[0, 1, 2]] * 2))

    assert [response.status_code for response in responses] == [200, 200]
    assert len(importer.list_transactions()) == 3


def test_two_batches_of_one_file_committed_at_once_write_it_once(importer):
    batches = [importer.upload_files(STATEMENT) for _ in range(2)]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda batch: batch.post_commit([0, 1, 2]), batches))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(importer.list_transactions()) == 3


def test_stale_commit_stores_the_new_review(importer):
    batch = importer.upload_files(STATEMENT)
    importer.import_files(build_template(PURCHASE))

    assert get_refusal(batch.post_commit([0, 1, 2])) == (409, "import_review_stale")
    assert batch.list_values("status") == ["duplicate", "new", "new"]


def test_commit_of_a_review_that_another_device_changed_is_stale(importer, user):
    batch = importer.upload_files(STATEMENT)
    selection = user.get_json(f"{batch.path}/selection")
    batch.correct_row(0, unitPrice="101")

    response = batch.post_commit([0], reviewRevision=selection["reviewRevision"])

    assert get_refusal(response) == (409, "import_review_stale")


def test_outdated_review_can_be_refreshed(importer, user):
    batch = importer.upload_files(STATEMENT)
    importer.import_files(build_template(PURCHASE))
    assert batch.get_summary()["isOutdated"]

    user.post(f"{batch.path}/refresh")

    assert not batch.get_summary()["isOutdated"]
    assert user.get_json(f"{batch.path}/selection")["selectedIndexes"] == [1, 2]


def test_isin_bought_at_two_brokers_in_two_currencies_shares_its_lots(pro_user, store_rates):
    store_rates("USD", {"2025-01-15": "1.25"})
    Importer(pro_user).import_files(
        build_trading212_history(("A1", "buy", "2025-01-15", 10, 100), currency="USD")
    )
    Importer(pro_user).import_files(
        build_degiro_transactions(("03-03-2025", 20, 90, 0), ("01-09-2025", -15, 110, 0))
    )

    [sale] = pro_user.get_json("/tax-reports/2025/sales")["items"]

    # FIFO takes the 10 units of 1,000 USD / 1.25 first, although they are at the other broker.
    assert [(lot["purchaseDate"], lot["quantity"], lot["costEur"]) for lot in sale["lots"]] == [
        ("2025-01-15", "10", "800.00"),
        ("2025-03-03", "5", "450.00"),
    ]
    assert sale["gainEur"] == "400.00"
