from datetime import timedelta

import pytest
from sqlalchemy import text

from plusvalo.features.imports.batches import delete_expired_batches
from tests.support.api_user import get_refusal, parse_success
from tests.support.importer import (
    ISIN,
    Importer,
    build_csv,
    build_degiro_transactions,
    build_row,
    build_template,
)

STATEMENT = build_degiro_transactions(("03-03-2025", 10, 100, 2), ("02-06-2025", -4, 130, 2))


def test_upload_detects_the_broker_and_summarises_the_rows(importer):
    summary = importer.upload_files(STATEMENT).get_summary()

    expected = {
        "status": "review",
        "broker": "degiro",
        "rowCount": 2,
        "duplicateCount": 0,
        "currencies": ["EUR"],
        "firstDate": "2025-03-03",
        "lastDate": "2025-06-02",
        "errorMessage": None,
    }
    assert {field: summary[field] for field in expected} == expected


def test_review_writes_nothing(importer, user):
    importer.upload_files(STATEMENT)

    assert importer.list_transactions() == []
    assert user.get_json("/assets")["items"] == []


def test_rows_are_paged_oldest_first(importer, user):
    batch = importer.upload_files(STATEMENT)

    first_page = user.get_json(f"{batch.path}/rows", limit=1)
    last_page = user.get_json(f"{batch.path}/rows", limit=1, cursor=first_page["nextCursor"])

    assert [row["type"] for row in first_page["items"] + last_page["items"]] == ["buy", "sell"]
    assert last_page["nextCursor"] is None


def test_several_files_become_one_review_in_date_order(importer):
    sale = build_degiro_transactions(("02-06-2025", -4, 130, 2))
    purchase = build_degiro_transactions(("03-03-2025", 10, 100, 2))

    batch = importer.upload_files(sale, purchase)

    assert batch.list_values("type", "status", "fileName") == [
        ("buy", "new", "file-1.csv"),
        ("sell", "new", "file-0.csv"),
    ]


def test_file_name_from_a_phone_is_percent_decoded(importer, user):
    files = {"file": ("Extracto%20a%C3%B1o.csv", STATEMENT)}

    response = user.post(f"/portfolios/{importer.portfolio_id}/imports", files=files)

    assert parse_success(response)["fileName"] == "Extracto año.csv"


def test_unreadable_file_does_not_fail_the_other_files(importer):
    summary = importer.upload_files(b"", STATEMENT).get_summary()

    assert (summary["status"], summary["rowCount"]) == ("review", 2)
    assert {file["name"]: file["errorCode"] for file in summary["files"]} == {
        "file-0.csv": "empty_file",
        "file-1.csv": None,
    }


def test_wrong_broker_fails_the_batch_and_names_the_detected_one(importer):
    summary = importer.upload_files(STATEMENT, broker="xtb").get_summary()

    assert (summary["status"], summary["errorCode"]) == ("failed", "wrong_broker")
    assert summary["errorParams"]["detectedBroker"] == "degiro"
    assert summary["errorMessage"]


def test_skipped_rows_are_counted_by_reason(importer):
    statement = build_csv(
        "ID;Type;Time;Symbol;Comment;Amount",
        "2;Swap;04.03.2024 10:00:00;EXA.ES;Swap of position #1;-1.50",
        "1;Deposit;01.03.2024 10:00:00;;Transfer;500",
    )

    batch = importer.upload_files(statement)

    summary = batch.get_summary()
    assert (summary["rowCount"], summary["skippedCount"]) == (1, 1)
    assert summary["skipped"] == [
        {"reason": "derivative", "rowCount": 1, "isTaxableOutsideReport": True}
    ]
    assert [row["lineNumber"] for row in batch.list_rows(status="skipped")] == [2]


def test_file_over_ten_megabytes_is_refused(importer):
    response = importer.post_files(b"x" * (10 * 1024 * 1024 + 1))

    assert get_refusal(response) == (413, "file_too_large")


def test_more_than_200_files_are_refused(importer):
    assert get_refusal(importer.post_files(*[b"x"] * 201)) == (413, "too_many_files")


def test_read_only_portfolio_takes_no_import(pro_user):
    pro_user.create_portfolio()
    second_importer = Importer(pro_user)
    pro_user.set_plan("free")

    assert get_refusal(second_importer.post_files(STATEMENT)) == (403, "pro_required")


def test_stored_batch_holds_no_readable_name_or_figure(importer, context):
    importer.import_files(build_template(build_row("Buy", "2025-03-03", 7, "98765.43")))

    with context.engine.connect() as connection:
        stored = b"".join(
            value if isinstance(value, bytes) else str(value).encode()
            for table in ("import_batches", "import_rows")
            for value in connection.execute(text(f"SELECT * FROM {table}")).one()
        )

    for readable_text in ("file-0.csv", "Example SA", ISIN, "98765.43"):
        assert readable_text.encode() not in stored


def test_discarding_deletes_the_rows(importer, user):
    batch = importer.upload_files(STATEMENT)

    user.delete(batch.path)

    assert batch.get_summary()["status"] == "discarded"
    assert batch.list_rows() == []


def test_committed_batch_cannot_be_discarded(importer, user):
    batch = importer.import_files(STATEMENT)

    assert get_refusal(user.delete(batch.path)) == (409, "import_status_conflict")


def test_history_lists_the_newest_batch_first(importer, user):
    batch_ids = [importer.import_files(STATEMENT).id, importer.upload_files(b"").id]

    history = user.get_json("/imports", portfolioId=importer.portfolio_id)["items"]

    assert [batch["id"] for batch in history] == batch_ids[::-1]


def test_only_uncommitted_batches_expire(importer, context, clock):
    committed_batch = importer.import_files(STATEMENT)
    importer.upload_files(STATEMENT)
    clock.advance_time(timedelta(days=31))

    delete_expired_batches(context)

    with context.engine.connect() as connection:
        remaining_ids = connection.scalars(text("SELECT id::text FROM import_batches")).all()
    assert remaining_ids == [committed_batch.id]


def test_options_list_the_most_recent_broker_first(importer, user):
    importer.upload_files(STATEMENT)
    importer.upload_files(build_template(build_row("Buy", "2025-03-03", 1, 1)))

    assert user.get_json("/upload-settings")["recentBrokers"] == ["plusvalo", "degiro"]


def test_template_has_headers_in_the_requested_language(user):
    assert "Quantity" in user.get_json("/import-template", language="en")["content"]


def test_other_user_cannot_import_into_the_portfolio(importer, other_user):
    response = Importer(other_user, importer.portfolio_id).post_files(STATEMENT)

    assert response.status_code == 404


def test_other_user_sees_no_history(importer, other_user):
    importer.upload_files(STATEMENT)

    assert parse_success(other_user.get("/imports"))["items"] == []


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("DELETE", "", None),
        ("GET", "/rows", None),
        ("GET", "/rows/0", None),
        ("PATCH", "/rows/0", {}),
        ("PATCH", "/rows?errorCode=direction_required", {}),
        ("GET", "/selection", None),
        ("GET", "/assets", None),
        ("PUT", "/assets/{reference_id}", {}),
        ("POST", "/dismissals", {}),
        ("POST", "/refresh", None),
        ("POST", "/commit", {"rowIndexes": [0]}),
        ("POST", "/undo", None),
    ],
)
def test_other_user_gets_404(importer, other_user, method, path, body):
    batch = importer.upload_files(STATEMENT)
    full_path = batch.path + path.format(reference_id=batch.list_assets()[0]["id"])

    assert get_refusal(other_user.request(method, full_path, json=body)) == (404, "not_found")
