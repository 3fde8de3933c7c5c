from datetime import date

import pytest

from plusvalo.domain.tax.savings_plans import predict_next_instalments
from tests.support.tax_history import HistoryBuilder


def predict_instalment(days, amounts=None):
    """Return the prediction on 15 December 2026 for purchases on `days` of that year."""
    history = HistoryBuilder()
    for index, day in enumerate(days):
        amount = amounts[index] if amounts else 100
        history.add_purchase(f"2026-{day}", index + 1, 0, gross_amount=amount)
    return predict_next_instalments(history.transactions, history.today).get(history.asset_id)


@pytest.mark.parametrize(
    ("days", "expected"),
    [
        pytest.param(["10-02", "11-03", "12-02"], date(2027, 1, 2), id="monthly"),
        pytest.param(["09-02", "10-02", "11-02"], date(2027, 1, 2), id="last not imported"),
        pytest.param(["11-19", "11-26", "12-03", "12-10"], date(2026, 12, 17), id="weekly"),
        pytest.param(["04-05", "07-05", "10-05"], date(2027, 1, 5), id="quarterly"),
        pytest.param(["07-02", "08-02", "09-02"], None, id="stopped"),
        pytest.param(["11-02", "12-02"], None, id="two purchases"),
        pytest.param(["08-20", "11-02", "12-02"], None, id="irregular"),
    ],
)
def test_regular_purchases_predict_the_next(days, expected):
    assert predict_instalment(days) == expected


def test_regular_purchases_of_different_sizes_are_no_plan():
    assert predict_instalment(["10-02", "11-02", "12-02"], [100, 900, 300]) is None


def test_one_off_purchase_does_not_hide_the_plan():
    days = ["10-02", "11-02", "12-02", "12-09"]

    assert predict_instalment(days, [100, 100, 100, 2500]) == date(2027, 1, 2)
