from tests.support.api_user import build_trade_body, get_refusal, parse_success
from tests.support.importer import ISIN, build_row, build_template

MARCH_PURCHASE = build_row("Buy", "2025-03-03", 10, 100)
APRIL_PURCHASE = build_row("Buy", "2025-04-01", 10, 120)


def list_trade_dates(importer):
    return [transaction["tradeDate"] for transaction in importer.list_transactions()]


def test_undo_removes_the_transactions_of_its_batch_only(importer):
    batch = importer.import_files(build_template(MARCH_PURCHASE))
    importer.import_files(build_template(APRIL_PURCHASE))

    assert parse_success(batch.post_undo())["status"] == "discarded"
    assert list_trade_dates(importer) == ["2025-04-01"]


def test_undone_file_is_new_again(importer):
    importer.import_files(build_template(MARCH_PURCHASE)).post_undo()

    assert importer.upload_files(build_template(MARCH_PURCHASE)).list_values("status") == ["new"]


def test_transaction_in_two_batches_stays_until_both_are_undone(importer):
    first_batch = importer.import_files(build_template(MARCH_PURCHASE, APRIL_PURCHASE))
    second_batch = importer.import_files(build_template(APRIL_PURCHASE))

    first_batch.post_undo()
    assert list_trade_dates(importer) == ["2025-04-01"]

    second_batch.post_undo()
    assert list_trade_dates(importer) == []


def test_undo_keeps_a_manual_transaction_that_the_batch_duplicated(importer, user):
    trade = build_trade_body("buy", user.create_asset(isin=ISIN), "2025-03-03", "10", "100")
    user.create_transaction(importer.portfolio_id, trade)

    importer.import_files(build_template(MARCH_PURCHASE)).post_undo()

    assert list_trade_dates(importer) == ["2025-03-03"]


def test_undo_that_would_uncover_a_sale_is_refused(importer):
    batch = importer.import_files(build_template(MARCH_PURCHASE))
    importer.import_files(build_template(build_row("Sell", "2025-09-01", 10, 130)))

    assert get_refusal(batch.post_undo()) == (409, "quantity_exceeds_holdings")
    assert batch.get_summary()["status"] == "committed"


def test_undone_batch_cannot_be_committed_again(importer):
    batch = importer.import_files(build_template(MARCH_PURCHASE))
    batch.post_undo()

    assert get_refusal(batch.post_commit([0])) == (409, "import_status_conflict")
