"""Sums of the printed sale and payment lines, by year and asset."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from plusvalo.domain.tax.arithmetic import ZERO_EUR, use_high_precision
from plusvalo.domain.tax.results import Payment, PaymentKind, Sale


class Totals(NamedTuple):
    """Losses, fees and withholdings are positive. `gain_eur` is before any deferral."""

    proceeds_eur: Decimal = ZERO_EUR
    cost_eur: Decimal = ZERO_EUR
    gain_eur: Decimal = ZERO_EUR
    fx_diff_eur: Decimal = ZERO_EUR
    deferred_loss_eur: Decimal = ZERO_EUR
    released_loss_eur: Decimal = ZERO_EUR
    gains_withholding_eur: Decimal = ZERO_EUR
    dividends_eur: Decimal = ZERO_EUR
    interest_eur: Decimal = ZERO_EUR
    staking_rewards_eur: Decimal = ZERO_EUR
    capital_return_income_eur: Decimal = ZERO_EUR
    custody_fees_eur: Decimal = ZERO_EUR
    income_withholding_eur: Decimal = ZERO_EUR
    foreign_withholding_eur: Decimal = ZERO_EUR
    foreign_taxed_income_eur: Decimal = ZERO_EUR

    @property
    def cost_at_sale_rate_eur(self) -> Decimal:
        return self.cost_eur + self.fx_diff_eur

    @property
    def taxable_gain_eur(self) -> Decimal:
        """The balance of the gains group (art. 49.1.b)."""
        return self.gain_eur + self.fx_diff_eur + self.deferred_loss_eur - self.released_loss_eur

    @property
    def gross_income_eur(self) -> Decimal:
        return (
            self.dividends_eur
            + self.interest_eur
            + self.staking_rewards_eur
            + self.capital_return_income_eur
        )

    @property
    def net_income_eur(self) -> Decimal:
        """The balance of the income group (art. 49.1.a)."""
        return self.gross_income_eur - self.custody_fees_eur

    @property
    def spanish_withholding_eur(self) -> Decimal:
        return self.gains_withholding_eur + self.income_withholding_eur


# The key None holds the payments that name no asset.
TotalsByAsset = Mapping[UUID | None, Totals]


def sum_totals(totals: Iterable[Totals]) -> Totals:
    return Totals(*map(_sum_amounts, zip(*totals, strict=True)))


def sum_lines(sales: Sequence[Sale], payments: Sequence[Payment] = ()) -> Totals:
    """Lines with unknown amounts add nothing."""
    gains = [sale.amounts for sale in sales if sale.amounts]
    income = [payment.amounts for payment in payments if payment.amounts]
    gross: defaultdict[PaymentKind, Decimal] = defaultdict(lambda: ZERO_EUR)
    for payment in payments:
        if payment.amounts:
            gross[payment.kind] += payment.amounts.gross_eur
    return Totals(
        proceeds_eur=_sum_amounts(line.proceeds_eur for line in gains),
        cost_eur=_sum_amounts(line.cost_eur for line in gains),
        gain_eur=_sum_amounts(line.gain_eur for line in gains),
        fx_diff_eur=_sum_amounts(line.fx_diff_eur for line in gains),
        deferred_loss_eur=_sum_amounts(sale.deferred_loss_eur for sale in sales),
        released_loss_eur=_sum_amounts(sale.released_loss_eur for sale in sales),
        gains_withholding_eur=_sum_amounts(sale.spanish_withholding_eur for sale in sales),
        dividends_eur=gross[PaymentKind.DIVIDEND] + gross[PaymentKind.DIVIDEND_REVERSAL],
        interest_eur=gross[PaymentKind.INTEREST],
        staking_rewards_eur=gross[PaymentKind.STAKING_REWARD],
        capital_return_income_eur=gross[PaymentKind.CAPITAL_RETURN],
        custody_fees_eur=-gross[PaymentKind.CUSTODY_FEE],
        income_withholding_eur=_sum_amounts(line.spanish_withholding_eur for line in income),
        foreign_withholding_eur=_sum_amounts(line.foreign_withholding_eur for line in income),
        foreign_taxed_income_eur=_sum_amounts(
            line.gross_eur for line in income if line.foreign_withholding_eur
        ),
    )


@use_high_precision
def sum_lines_by_year(
    sales: Iterable[Sale], payments: Iterable[Payment]
) -> Mapping[int, TotalsByAsset]:
    lines: defaultdict[tuple[int, UUID | None], tuple[list[Sale], list[Payment]]]
    lines = defaultdict(lambda: ([], []))
    for sale in sales:
        lines[sale.sale_date.year, sale.asset_id][0].append(sale)
    for payment in payments:
        lines[payment.payment_date.year, payment.asset_id][1].append(payment)
    totals_by_year: dict[int, dict[UUID | None, Totals]] = {}
    for (year, asset_id), (asset_sales, asset_payments) in lines.items():
        totals_by_year.setdefault(year, {})[asset_id] = sum_lines(asset_sales, asset_payments)
    return totals_by_year


def _sum_amounts(amounts: Iterable[Decimal]) -> Decimal:
    return sum(amounts, ZERO_EUR)
