from datetime import date

import pytest

from plusvalo.features.imports.unresolved_rows import get_affected_tax_years
from plusvalo.statements.rows import StatementRow
from tests.support.api_user import parse_success
from tests.support.importer import build_row, build_template

PURCHASE = build_row("Buy", "2024-03-04", 10, 100)
SALE = build_row("Sell", "2025-09-01", 10, 130)


def is_report_incomplete(user, year):
    return user.get_json(f"/tax-reports/{year}")["isIncomplete"]


def test_error_row_left_out_makes_its_year_incomplete(importer, user):
    importer.import_files(build_template(SALE))

    assert is_report_incomplete(user, 2025)
    assert not is_report_incomplete(user, 2024)


@pytest.mark.parametrize(("sale_price", "expected"), [(50, True), (130, False)])
def test_income_row_marks_the_next_year_only_through_a_carried_loss(
    importer, user, sale_price, expected
):
    sale = build_row("Sell", "2024-09-02", 10, sale_price)
    dividend = build_row("Dividend", "2024-06-03", columns={"Gross amount": "unknown"})

    importer.import_files(build_template(PURCHASE, dividend, sale))

    assert is_report_incomplete(user, 2025) == expected


def test_error_row_in_an_uncommitted_review_marks_no_report(importer, user):
    importer.upload_files(build_template(SALE))

    assert not is_report_incomplete(user, 2025)


def test_dismissing_the_row_completes_the_report(importer, user):
    batch = importer.import_files(build_template(SALE))

    user.post(f"{batch.path}/dismissals", json={"rowIndexes": [0]})

    assert not is_report_incomplete(user, 2025)
    assert batch.get_summary()["pendingCount"] == 0


def test_row_can_be_fixed_and_imported_after_the_commit(importer, user):
    batch = importer.import_files(build_template(PURCHASE, SALE | {"Price": "high"}))

    batch.correct_row(1, unitPrice="130")
    parse_success(batch.post_commit([1]))

    assert user.get_json("/tax-reports/2025")["gainEur"] == "300.00"
    assert not is_report_incomplete(user, 2025)


def test_importing_the_earlier_statement_makes_the_sale_importable(importer, user):
    batch = importer.import_files(build_template(SALE))

    importer.import_files(build_template(PURCHASE))

    assert batch.list_values("status", "isSelected") == [("new", True)]
    assert is_report_incomplete(user, 2025)


def test_later_import_of_the_same_sale_resolves_the_row(importer, user):
    importer.import_files(build_template(SALE))

    importer.import_files(build_template(PURCHASE, SALE))

    assert not is_report_incomplete(user, 2025)


def test_row_is_not_a_duplicate_of_an_identical_row_of_its_own_file(importer):
    batch = importer.import_files(build_template(PURCHASE, SALE, SALE))

    assert [row["errorCode"] for row in batch.list_rows(status="pending")] == [
        "quantity_exceeds_holdings"
    ]


@pytest.mark.parametrize(
    ("row_type", "trade_date", "expected_years"),
    [
        ("deposit", date(2025, 5, 1), None),
        ("dividend", date(2025, 5, 1), (2025, 2025)),
        ("sell", date(2025, 1, 10), (2025, 9999)),
        ("buy", date(2025, 3, 1), (2025, 9999)),
        # A purchase up to 28 February defers the loss of a sale on 31 December.
        ("buy", date(2025, 2, 28), (2024, 9999)),
        (None, None, (1, 9999)),
    ],
)
def test_affected_tax_years(row_type, trade_date, expected_years):
    row = StatementRow(line_number=1, type=row_type, trade_date=trade_date)

    assert get_affected_tax_years(row, asset=None) == expected_years
