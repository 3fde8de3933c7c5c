from decimal import Decimal

import pytest

from plusvalo.domain.tax.gains import list_sold_lots
from tests.support.tax_history import IMPORT_ID, HistoryBuilder, parse_decimals


@pytest.fixture
def history():
    return HistoryBuilder()


def test_sale_takes_the_oldest_lots_whatever_their_entry_order(history):
    history.add_sale("2025-06-02", 15, 130)
    history.add_purchase("2025-04-01", 10, 120)
    history.add_purchase("2025-03-01", 10, 100)

    (sale,) = history.list_sales()

    assert [(lot.quantity, lot.amounts.gain_eur) for lot in list_sold_lots(sale)] == [
        (10, 300),
        (5, 50),
    ]
    assert history.list_open_lots() == [("2025-04-01", 5, 600)]


def test_fifo_runs_across_the_portfolios_of_the_scope(history):
    history.add_purchase("2024-01-10", 10, 50, portfolio_id=history.add_portfolio())
    history.add_purchase("2024-06-10", 10, 90)
    history.add_sale("2025-03-10", 10, 100)

    assert history.compute_totals(2025).gain_eur == 500


def test_portfolio_outside_the_scope_keeps_its_own_lots(history):
    child_id = history.add_portfolio(include_in_tax=False)
    for portfolio_id, unit_price in [(child_id, 50), (history.portfolio_id, 90)]:
        history.add_purchase("2024-01-10", 10, unit_price, portfolio_id=portfolio_id)
        history.add_sale("2025-03-10", 5, 100, portfolio_id=portfolio_id)

    assert history.compute_totals(2025).gain_eur == 50
    assert history.calculate_tax(child_id).assess_year(2025).totals.gain_eur == 250


def test_purchase_fees_raise_the_cost_and_sale_fees_lower_the_proceeds(history):
    history.add_purchase("2024-01-10", 10, 100, fees=8)
    history.add_sale("2025-03-10", 5, 120, fees=3)

    assert history.list_sales()[0].amounts == (597, 504, 93, 0)


def test_gross_amount_replaces_quantity_times_price(history):
    history.add_purchase("2024-01-10", "3.3333", "30", gross_amount="100.40")

    assert history.list_open_lots()[0][2] == Decimal("100.40")


@pytest.mark.parametrize("is_tax_entered_first", [True, False])
def test_transaction_tax_joins_the_cost_of_that_days_purchase(history, is_tax_entered_first):
    steps = [
        lambda: history.add_transaction("fee", "2025-03-10", kind="transaction_tax", amount=2),
        lambda: history.add_purchase("2025-03-10", 10, 100),
    ]
    for add_step in steps if is_tax_entered_first else reversed(steps):
        add_step()

    assert history.list_open_lots() == [("2025-03-10", 10, 1002)]


def test_transaction_tax_is_divided_by_value_within_its_portfolio(history):
    history.add_purchase("2025-03-10", 10, 100)
    history.add_purchase("2025-03-10", 10, 200)
    history.add_purchase("2025-03-10", 10, 100, portfolio_id=history.add_portfolio())
    history.add_transaction("fee", "2025-03-10", kind="transaction_tax", amount=6)

    assert [cost for _, _, cost in history.list_open_lots()] == [1002, 2004, 1000]


def test_joint_account_enters_the_scope_at_the_ownership_fraction(history):
    joint_id = history.add_portfolio(ownership="0.5")
    history.add_purchase("2024-01-10", 100, 10, fees=10, portfolio_id=joint_id)
    history.add_purchase("2024-02-10", 100, 20)
    history.add_sale("2025-03-10", 60, 30)
    history.add_sale("2025-04-10", 100, 30, fees=4, portfolio_id=joint_id)

    own_sale, joint_sale = history.list_sales()

    assert own_sale.amounts.gain_eur == 1800 - (505 + 200)
    assert (joint_sale.order.quantity, joint_sale.amounts.gain_eur) == (50, 1498 - 1000)


def test_proceeds_and_cost_are_rounded_before_the_subtraction(history):
    history.add_purchase("2024-01-10", 1, "10.004")
    history.add_sale("2025-03-10", 1, "10.005")

    assert history.list_sales()[0].amounts == parse_decimals("10.01", "10.00", "0.01", "0")


def test_half_cent_rounds_up_after_a_division_with_no_exact_result(history):
    history.add_purchase("2024-01-10", 3, 0, gross_amount="100.01")
    history.add_sale("2025-03-10", 1, 50)
    history.add_sale("2025-03-11", "1.5", 50)

    assert history.list_sales()[1].amounts.cost_eur == Decimal("50.01")


def test_rounding_does_not_accumulate_in_the_last_lot_line(history):
    for _ in range(200):
        history.add_purchase("2024-01-10", 1, "1.005")
    history.add_sale("2025-03-10", 200, 2)

    costs = [lot.amounts.cost_eur for lot in list_sold_lots(history.list_sales()[0])]

    assert (sum(costs), min(costs), max(costs)) == parse_decimals("201", "1.00", "1.01")


def test_largest_valid_amounts_keep_their_cents(history):
    largest = 10**15 - 1
    terms = {"currency": "USD", "eur_rate": "0.000000000000000001"}
    history.add_purchase("2024-01-10", largest, 0, gross_amount="0.01")
    history.add_sale("2025-03-10", largest, largest, **terms)

    assert str(history.compute_totals(2025).gain_eur) == f"{largest**2 * 10**18 - 1}.99"


def test_sale_above_the_lots_has_no_amounts(history):
    history.add_purchase("2024-01-10", 5, 10)
    history.add_sale("2025-03-10", 8, 20)

    (sale,) = history.list_sales()

    assert (sale.amounts, sale.issues[0].kind) == (None, "missing_purchase")


@pytest.mark.parametrize(
    ("first_fields", "second_fields", "expected_sale_count"),
    [
        pytest.param({"order_id": "A"}, {"order_id": "A"}, 1, id="same order"),
        pytest.param({"order_id": "A"}, {"order_id": "B"}, 2, id="different orders"),
        pytest.param({}, {"execution_time": "10:15:59"}, 1, id="same minute"),
        pytest.param({}, {"execution_time": "10:16:00"}, 2, id="different minutes"),
        pytest.param({"import_id": None}, {"import_id": None}, 2, id="manual entries"),
    ],
)
def test_fills_of_one_order_are_one_sale(history, first_fields, second_fields, expected_sale_count):
    imported = {"import_id": IMPORT_ID, "execution_time": "10:15:01"}
    history.add_purchase("2024-01-10", 10, 10)
    history.add_sale("2025-03-10", 4, 12, **(imported | first_fields))
    history.add_sale("2025-03-10", 6, 12, **(imported | second_fields))

    assert len(history.list_sales()) == expected_sale_count


def test_equal_order_ids_in_two_portfolios_are_two_orders(history):
    history.add_purchase("2024-01-10", 10, 10, order_id="1")
    history.add_purchase("2024-01-10", 10, 12, order_id="1", portfolio_id=history.add_portfolio())

    assert len(history.list_open_lots()) == 2


def test_fills_of_one_purchase_are_one_lot_per_day(history):
    history.add_purchase("2024-01-10", 10, 99, order_id="A", fees=2)
    history.add_purchase("2024-01-10", 10, 101, order_id="A")
    history.add_purchase("2024-01-11", 10, 100, order_id="A")

    assert history.list_open_lots() == [("2024-01-10", 20, 2002), ("2024-01-11", 10, 1000)]


def test_sale_order_can_use_a_purchase_between_its_fills(history):
    history.add_purchase("2024-01-10", 10, 10)
    history.add_sale("2025-03-10", 10, 20, order_id="A")
    history.add_purchase("2025-03-10", 10, 19)
    history.add_sale("2025-03-10", 10, 20, order_id="A")

    assert history.compute_totals(2025).gain_eur == 110
