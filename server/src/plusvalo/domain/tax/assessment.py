"""A year's savings base, tax, credits and amount due."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.assets import Asset
from plusvalo.domain.tax.arithmetic import ZERO_EUR, round_amount, use_high_precision
from plusvalo.domain.tax.bands import TaxEstimate, estimate_tax
from plusvalo.domain.tax.foreign_credit import CountryIncome, compute_country_income
from plusvalo.domain.tax.offsets import (
    CarriedLoss,
    FiledLosses,
    LossGroup,
    SavingsBase,
    compute_savings_base,
)
from plusvalo.domain.tax.totals import Totals, TotalsByAsset, sum_totals
from plusvalo.domain.values import ZERO


@dataclass(frozen=True, slots=True)
class Assessment:
    """`estimate` and `amount_due_eur` are None before 2015. A negative amount due is a refund."""

    year: int
    totals: Totals
    earlier_losses: Sequence[CarriedLoss]
    savings_base: SavingsBase
    estimate: TaxEstimate | None
    average_rate: Decimal
    countries: Sequence[CountryIncome]
    foreign_tax_credit_eur: Decimal
    amount_due_eur: Decimal | None

    @property
    def tax_eur(self) -> Decimal:
        """The estimated tax, or zero for a year without an estimate."""
        return self.estimate.tax_eur if self.estimate else ZERO_EUR


@use_high_precision
def carry_losses_into_year(
    year: int, totals_by_year: Mapping[int, TotalsByAsset], filed_losses: FiledLosses
) -> Sequence[CarriedLoss]:
    """Return the losses that earlier years leave for `year`, oldest first."""
    first_year = min([year, *totals_by_year, *(origin_year for origin_year, _ in filed_losses)])
    losses: Sequence[CarriedLoss] = ()
    for earlier_year in range(first_year, year):
        balances = _get_balances(sum_totals(totals_by_year.get(earlier_year, {}).values()))
        losses = compute_savings_base(earlier_year, balances, losses, filed_losses).carried_losses
    return losses


@use_high_precision
def assess_totals(
    year: int,
    totals_by_asset: TotalsByAsset,
    assets: Mapping[UUID, Asset],
    earlier_losses: Sequence[CarriedLoss],
    filed_losses: FiledLosses,
) -> Assessment:
    totals = sum_totals(totals_by_asset.values())
    savings_base = compute_savings_base(year, _get_balances(totals), earlier_losses, filed_losses)
    estimate = estimate_tax(year, savings_base.amount_eur)
    tax_eur = estimate.tax_eur if estimate else ZERO_EUR
    # The average rate is a percentage with two decimal places (art. 80.2).
    average_rate = round_amount(100 * tax_eur / savings_base.amount_eur) / 100 if tax_eur else ZERO
    countries = compute_country_income(totals_by_asset, assets, tax_eur, average_rate)
    credit_eur = sum((country.credit_eur for country in countries), ZERO_EUR)
    return Assessment(
        year=year,
        totals=totals,
        earlier_losses=earlier_losses,
        savings_base=savings_base,
        estimate=estimate,
        average_rate=average_rate,
        countries=countries,
        foreign_tax_credit_eur=credit_eur,
        amount_due_eur=tax_eur - credit_eur - totals.spanish_withholding_eur if estimate else None,
    )


def _get_balances(totals: Totals) -> dict[LossGroup, Decimal]:
    return {LossGroup.GAINS: totals.taxable_gain_eur, LossGroup.INCOME: totals.net_income_eur}
