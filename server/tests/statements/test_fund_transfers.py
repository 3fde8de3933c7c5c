import pytest

from tests.support.broker_reports import build_indexa_transactions
from tests.support.statement_files import format_fields, get_statuses, parse_active_rows


def build_transfers(*legs):
    """Each leg is (day of March, fund number, signed units, euros)."""
    return build_indexa_transactions(
        *(
            f"2025-03-{day};;F{fund};IE000000000{fund};"
            f"{'SUSCRIPCIÓN' if units > 0 else 'REEMBOLSO'} POR TRASPASO;{abs(units)};{euros};0;"
            for day, fund, units, euros in legs
        )
    )


def list_transfers(*legs):
    rows = parse_active_rows(build_transfers(*legs))
    return [
        format_fields(row, "asset.name quantity target_asset.name target_quantity") for row in rows
    ]


def test_one_redemption_is_divided_by_the_amounts_subscribed():
    assert list_transfers((3, 1, -10, 1000), (5, 2, 30, 750), (6, 3, 5, 250)) == [
        "F1 7.5 F2 30",
        "F1 2.5 F3 5",
    ]


def test_one_subscription_is_divided_by_the_amounts_redeemed():
    assert list_transfers((3, 1, -10, 100), (3, 2, -10, 200), (5, 3, 10, 300)) == [
        "F1 10 F3 3.33333333",
        "F2 10 F3 6.66666667",
    ]


def test_simultaneous_transfers_of_equal_amounts_stay_apart():
    assert list_transfers((3, 1, -1, 100), (3, 2, -2, 200), (5, 3, 3, 200), (5, 4, 4, 100)) == [
        "F1 1 F4 4",
        "F2 2 F3 3",
    ]


def test_simultaneous_transfers_with_estimated_amounts_stay_apart():
    assert list_transfers((3, 1, -1, 100), (3, 2, -2, 900), (5, 3, 3, 890), (5, 4, 4, 101)) == [
        "F1 1 F4 4",
        "F2 2 F3 3",
    ]


def test_legs_that_could_pair_either_way_are_divided_by_their_amounts():
    assert list_transfers((3, 1, -2, 100), (3, 2, -4, 100), (5, 3, 6, 99), (5, 4, 8, 99)) == [
        "F1 1 F3 3",
        "F1 1 F4 4",
        "F2 2 F3 3",
        "F2 2 F4 4",
    ]


def test_consecutive_transfers_with_estimated_amounts_stay_apart():
    assert list_transfers((3, 1, -1, 100), (5, 2, 2, 96), (10, 3, -3, 500), (12, 4, 4, 510)) == [
        "F1 1 F2 2",
        "F3 3 F4 4",
    ]


def test_late_small_subscription_joins_its_transfer():
    assert list_transfers((3, 1, -100, 1000), (5, 2, 1, 970), (6, 3, 1, 30)) == [
        "F1 97 F2 1",
        "F1 3 F3 1",
    ]


@pytest.mark.parametrize("subscription", [(5, 2, 4, 60), (28, 2, 4, 100)])
def test_legs_far_apart_in_amount_or_time_need_review(subscription):
    assert get_statuses(build_transfers((3, 1, -10, 100), subscription)) == [
        "transfer_target_missing",
        "transfer_source_missing",
    ]
