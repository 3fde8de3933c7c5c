"""Invariants of the calculation on seeded random histories."""

from decimal import Decimal
from fractions import Fraction
from random import Random

import pytest

from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.tax.deferrals import list_deferrals
from plusvalo.domain.tax.filing import build_filing_guide
from plusvalo.domain.tax.gains import list_sold_lots
from plusvalo.domain.transactions import Trade
from tests.support.tax_random_history import YEARS, generate_history

SEEDS = range(60)


@pytest.fixture(scope="module", params=SEEDS)
def history(request):
    return generate_history(request.param)


@pytest.fixture(scope="module")
def calculation(history):
    return history.calculate_tax()


def sum_purchase_costs(history):
    rates, total = FxRateTable(history.fixings), Fraction()
    for transaction in history.transactions:
        if (trade := transaction.details).type == "buy":
            ownership = history.portfolios[transaction.portfolio_id].ownership_fraction
            cost = (trade.quantity * trade.unit_price + trade.fees) * ownership
            eur_rate = rates.find_rate(trade.currency, trade.trade_date).eur_rate
            total += Fraction(cost) / Fraction(eur_rate)
    return total


def test_cost_is_conserved_across_sales_splits_and_transfers(history, calculation):
    sales, positions = calculation.replay.sales, calculation.replay.positions.values()
    sold_cost = sum(sale.amounts.cost_eur for sale in sales)
    open_cost = sum(lot.cost_eur for position in positions for lot in position.queue.lots)

    # Each sale rounds its cost by up to half a cent.
    difference = abs(Fraction(sold_cost + open_cost) - sum_purchase_costs(history))
    assert difference <= Fraction(len(sales), 200)


def test_open_lots_equal_the_owned_holdings(calculation):
    for asset_id, position in calculation.replay.positions.items():
        assert sum(lot.quantity for lot in position.queue.lots) == sum(
            quantity * calculation.scope.get_ownership(portfolio_id)
            for portfolio_id, quantity in calculation.get_held_quantities(asset_id).items()
        )


def test_deferred_losses_equal_released_plus_pending(calculation):
    sales, positions = calculation.replay.sales, calculation.replay.positions.values()
    pending = sum(loss.loss_eur for position in positions for loss in position.pending.losses)

    assert sum(sale.deferred_loss_eur - sale.released_loss_eur for sale in sales) == pending


def test_deferred_loss_ledger_adds_up_to_the_report(calculation):
    for year in YEARS:
        deferrals = list_deferrals(calculation.replay.sales, year)
        totals = calculation.assess_year(year).totals

        assert sum(item.released_loss_eur for item in deferrals) == totals.released_loss_eur
        assert sum(item.pending_loss_eur for item in deferrals) == calculation.sum_pending_losses(
            year
        )


def test_lot_lines_add_up_to_their_sale(calculation):
    for sale in calculation.replay.sales:
        columns = zip(*(lot.amounts for lot in list_sold_lots(sale)), strict=True)

        assert tuple(map(sum, columns)) == sale.amounts
        assert sum(lot.quantity for lot in list_sold_lots(sale)) == sale.order.quantity


def test_totals_equal_the_sum_of_their_lines(calculation):
    for year in YEARS:
        sales, payments = calculation.list_sales(year), calculation.list_payments(year)
        assessment = calculation.assess_year(year)
        gains = sum(sale.taxable_gain_eur for sale in sales)
        income = sum(payment.amounts.gross_eur for payment in payments)
        offsets = sum(offset.amount_eur for offset in assessment.savings_base.offsets)

        assert assessment.totals.taxable_gain_eur == gains
        assert sum(country.gross_eur for country in assessment.countries) == income
        assert assessment.savings_base.amount_eur == max(gains, 0) + max(income, 0) - offsets


def test_form_rows_give_the_taxable_gain(calculation):
    for year in YEARS:
        guide = build_filing_guide(calculation, year)
        rows = guide.list_rows()
        unmarked_gain = sum(row.gain_eur for row in rows if not row.has_repurchase_mark)
        released = sum(value.amount_eur for value in guide.closing_values if value.box == "0395")

        assert unmarked_gain - released == calculation.assess_year(year).totals.taxable_gain_eur
        assert all(min(row.proceeds_eur, row.cost_eur) >= 0 for row in rows)


@pytest.mark.parametrize("seed", SEEDS)
def test_splitting_orders_into_fills_changes_no_figure(seed):
    random, filled_history = Random(seed), generate_history(seed)
    expected = [filled_history.assess_year(year) for year in YEARS]
    transactions, filled_history.transactions = filled_history.transactions, []
    for transaction in transactions:
        details = transaction.details
        if not isinstance(details, Trade):
            filled_history.add_details(transaction.portfolio_id, details)
            continue
        first_quantity = round(details.quantity * random.randint(1, 9) / 10, 10)
        fills = [(first_quantity, details.fees), (details.quantity - first_quantity, Decimal(0))]
        for quantity, fees in fills:
            filled_history.add_details(
                transaction.portfolio_id, details, quantity=quantity, fees=fees, order_id="A"
            )

    assert [filled_history.assess_year(year) for year in YEARS] == expected
