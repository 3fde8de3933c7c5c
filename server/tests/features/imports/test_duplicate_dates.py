"""Reports that date one trade differently, such as an order list and an operations list."""

from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest

from plusvalo.features.imports.duplicates.fingerprints import Fingerprint
from plusvalo.features.imports.duplicates.matching import find_duplicates
from plusvalo.features.imports.duplicates.records import Candidate, RowQuery
from plusvalo.features.imports.values import Report
from plusvalo.statements.rows import Broker

ASSET_ID = uuid4()
OPERATIONS = Report(Broker.MYINVESTOR, "operations")
ORDERS = Report(Broker.MYINVESTOR, "orders", date_tolerance_days=3, is_secondary=True)
OTHER_BROKER = Report(Broker.DEGIRO, "transactions")


def build_fingerprint(day, row_type="buy"):
    return Fingerprint(None, date(2025, 3, day), row_type, None, Decimal(10), None, None, "EUR")


def build_candidate(day, report):
    return Candidate(uuid4(), ASSET_ID, build_fingerprint(day), report)


def find_match(fingerprint, report, *candidates):
    duplicates = find_duplicates(
        [RowQuery(0, ASSET_ID, fingerprint)], report, candidates, {ASSET_ID}
    )
    return duplicates[0].transaction_id if duplicates else None


@pytest.mark.parametrize(
    ("row_report", "stored_report", "stored_day", "is_duplicate"),
    [
        (ORDERS, OPERATIONS, 13, True),
        (OPERATIONS, ORDERS, 7, True),
        (ORDERS, OPERATIONS, 14, False),
        (ORDERS, ORDERS, 11, False),
        (ORDERS, OTHER_BROKER, 11, False),
    ],
)
def test_tolerance_applies_between_different_reports_of_one_broker(
    row_report, stored_report, stored_day, is_duplicate
):
    candidate = build_candidate(stored_day, stored_report)

    assert (find_match(build_fingerprint(10), row_report, candidate) is not None) == is_duplicate


def test_nearest_date_is_matched():
    distant, near = build_candidate(7, OPERATIONS), build_candidate(11, OPERATIONS)

    assert find_match(build_fingerprint(10), ORDERS, distant, near) == near.transaction_id


def test_row_without_a_direction_matches_a_stored_trade():
    candidate = build_candidate(11, OPERATIONS)

    assert find_match(build_fingerprint(10, None), ORDERS, candidate) == candidate.transaction_id
