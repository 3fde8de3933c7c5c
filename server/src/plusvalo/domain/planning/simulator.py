"""Hypothetical sales made today.

No stored transaction is dated after today, so such a sale continues the finished replay: it runs
on a copy of the asset's final position.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from plusvalo.domain.tax.arithmetic import ZERO_EUR, use_high_precision
from plusvalo.domain.tax.assessment import Assessment, assess_totals
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.orders import Order, build_order
from plusvalo.domain.tax.position import Position
from plusvalo.domain.tax.results import Sale
from plusvalo.domain.tax.totals import Totals, sum_lines, sum_totals
from plusvalo.domain.transactions import Trade, Transaction


class HypotheticalSale(NamedTuple):
    portfolio_id: UUID
    trade: Trade

    def replace_quantity(self, quantity: Decimal) -> "HypotheticalSale":
        return HypotheticalSale(self.portfolio_id, replace(self.trade, quantity=quantity))


@dataclass(frozen=True, slots=True)
class TaxEffect:
    """What sales whose sums are `totals` change in the current year.

    A lower tax is no cash until the return is filed, so `cash_after_tax_eur` never exceeds the
    proceeds.
    """

    totals: Totals
    before: Assessment
    after: Assessment
    tax_change_eur: Decimal
    carry_forward_change_eur: Decimal
    cash_after_tax_eur: Decimal


class SaleSimulator:
    def __init__(self, calculation: TaxCalculation) -> None:
        self.calculation = calculation
        self.baseline = calculation.assess_year(calculation.today.year)

    def copy_position(self, asset_id: UUID) -> Position:
        return self.calculation.replay.positions[asset_id].copy()

    def build_order(self, sale: HypotheticalSale) -> Order:
        scope, rates = self.calculation.scope, self.calculation.rates
        portfolio_id, trade = sale
        index = len(scope.transactions)
        transaction = Transaction(UUID(int=index), portfolio_id, index, trade)
        return build_order(index, transaction, trade, scope.get_ownership(portfolio_id), rates)

    @use_high_precision
    def execute_sale(self, sale: HypotheticalSale) -> Sale:
        return self.copy_position(sale.trade.asset_id).sell_units(self.build_order(sale))

    @use_high_precision
    def assess_sales(self, sales: Sequence[Sale]) -> TaxEffect:
        calculation, before = self.calculation, self.baseline
        totals_by_asset = dict(calculation.totals_by_year.get(before.year, {}))
        for sale in sales:
            asset_totals = totals_by_asset.get(sale.asset_id, Totals())
            totals_by_asset[sale.asset_id] = sum_totals([asset_totals, sum_lines([sale])])
        after = assess_totals(
            before.year,
            totals_by_asset,
            calculation.assets,
            before.earlier_losses,
            calculation.filed_losses,
        )
        totals = sum_lines(sales)
        tax_change_eur = after.tax_eur - before.tax_eur
        return TaxEffect(
            totals=totals,
            before=before,
            after=after,
            tax_change_eur=tax_change_eur,
            carry_forward_change_eur=(
                after.savings_base.carry_forward_eur - before.savings_base.carry_forward_eur
            ),
            cash_after_tax_eur=totals.proceeds_eur - max(ZERO_EUR, tax_change_eur),
        )
