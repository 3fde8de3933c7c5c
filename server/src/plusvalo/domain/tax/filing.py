"""A year's figures as the Modelo 100 asks for them."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.tax.arithmetic import EPSILON, ZERO_EUR, round_amount, use_high_precision
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.deferrals import Deferral, list_deferrals
from plusvalo.domain.tax.forms import FORM_BY_YEAR, Form, FormField, FormSection, SectionBoxes
from plusvalo.domain.tax.gains import includes_fx_diff_in_gain
from plusvalo.domain.tax.results import GainAmounts, Sale, SaleKind

_SECTION_BY_ASSET_TYPE = {
    AssetType.SHARE: FormSection.LISTED_SHARES,
    AssetType.ETF: FormSection.ETFS,
    AssetType.FUND: FormSection.FUNDS,
    AssetType.CRYPTO: FormSection.CRYPTO,
}


@dataclass(frozen=True, slots=True)
class FormValue:
    field: FormField
    box: str | None
    amount_eur: Decimal


@dataclass(frozen=True, slots=True)
class FormRow:
    """One operation of the form. With `has_repurchase_mark`, the form ignores its loss."""

    section: FormSection
    sale: Sale
    quantity: Decimal
    proceeds_eur: Decimal
    cost_eur: Decimal
    has_repurchase_mark: bool = False

    @property
    def gain_eur(self) -> Decimal:
        return self.proceeds_eur - self.cost_eur


@dataclass(frozen=True, slots=True)
class SectionFigures:
    """`deferred_loss_eur` is the loss of the marked rows, which `gain_eur` includes."""

    section: FormSection
    boxes: SectionBoxes
    rows: Sequence[FormRow]
    proceeds_eur: Decimal
    cost_eur: Decimal
    gain_eur: Decimal
    deferred_loss_eur: Decimal

    @property
    def row_count(self) -> int:
        return len(self.rows)


@dataclass(frozen=True, slots=True)
class FilingGuide:
    """The form's order is `income_values`, `sections`, `closing_values`. Empty ones are omitted."""

    year: int
    form_year: int
    income_values: Sequence[FormValue]
    sections: Sequence[SectionFigures]
    closing_values: Sequence[FormValue]

    def list_rows(self, section: FormSection | None = None) -> list[FormRow]:
        return [
            row for item in self.sections if section in (None, item.section) for row in item.rows
        ]


@use_high_precision
def build_filing_guide(calculation: TaxCalculation, year: int) -> FilingGuide:
    """Use the box numbers of the known form that is nearest to `year`."""
    form_year = min(FORM_BY_YEAR, key=lambda form_year: abs(form_year - year))
    form = FORM_BY_YEAR[form_year]
    assessment = calculation.assess_year(year)
    totals = assessment.totals
    deferrals = list_deferrals(calculation.replay.sales, year)
    income_amounts = {
        FormField.INTEREST: totals.interest_eur,
        FormField.DIVIDENDS: totals.dividends_eur + totals.capital_return_income_eur,
        FormField.STAKING_REWARDS: totals.staking_rewards_eur,
        FormField.CUSTODY_FEES: totals.custody_fees_eur,
    }
    earlier_deferrals = (item for item in deferrals if item.sale.sale_date.year < year)
    closing_amounts = {
        FormField.EARLIER_RELEASED_LOSSES: sum(
            (deferral.released_loss_eur for deferral in earlier_deferrals), ZERO_EUR
        ),
        FormField.SAVINGS_BASE: assessment.savings_base.amount_eur,
        FormField.FOREIGN_TAX_CREDIT: assessment.foreign_tax_credit_eur,
        FormField.INCOME_WITHHOLDING: totals.income_withholding_eur,
        FormField.GAINS_WITHHOLDING: totals.gains_withholding_eur,
    }
    return FilingGuide(
        year=year,
        form_year=form_year,
        income_values=_list_values(form, income_amounts),
        sections=_list_sections(form, _list_rows(calculation, year, deferrals)),
        closing_values=_list_values(form, closing_amounts),
    )


def _list_values(form: Form, amounts: Mapping[FormField, Decimal]) -> list[FormValue]:
    return [
        FormValue(field, form.field_boxes.get(field), amount_eur)
        for field, amount_eur in amounts.items()
        if amount_eur or field == FormField.SAVINGS_BASE
    ]


def _list_sections(form: Form, all_rows: list[FormRow]) -> list[SectionFigures]:
    return [
        SectionFigures(
            section=section,
            boxes=form.section_boxes[section],
            rows=rows,
            proceeds_eur=sum((row.proceeds_eur for row in rows), ZERO_EUR),
            cost_eur=sum((row.cost_eur for row in rows), ZERO_EUR),
            gain_eur=sum((row.gain_eur for row in rows), ZERO_EUR),
            deferred_loss_eur=-sum(
                (row.gain_eur for row in rows if row.has_repurchase_mark), ZERO_EUR
            ),
        )
        for section in FormSection
        if (rows := [row for row in all_rows if row.section == section])
    ]


def _list_rows(calculation: TaxCalculation, year: int, deferrals: list[Deferral]) -> list[FormRow]:
    deferral_by_sale_id = {deferral.sale.transaction.id: deferral for deferral in deferrals}
    rows: list[FormRow] = []
    for sale in calculation.list_sales(year):
        if sale.amounts is not None:
            deferral = deferral_by_sale_id.get(sale.transaction.id)
            rows += _iterate_rows(sale, sale.amounts, calculation.assets[sale.asset_id], deferral)
    return rows


def _iterate_rows(
    sale: Sale, amounts: GainAmounts, asset: Asset, deferral: Deferral | None
) -> Iterator[FormRow]:
    """Only a loss still pending at the end of the year takes the repurchase mark."""
    is_rights_sale = sale.kind == SaleKind.RIGHTS
    section = FormSection.RIGHTS if is_rights_sale else _SECTION_BY_ASSET_TYPE[asset.type]
    quantity, proceeds_eur, cost_eur = sale.order.quantity, amounts.proceeds_eur, amounts.cost_eur
    if amounts.fx_diff_eur and not includes_fx_diff_in_gain(asset):
        cost_eur = amounts.cost_at_sale_rate_eur
        yield FormRow(FormSection.OTHER_ASSETS, sale, quantity, cost_eur, amounts.cost_eur)
    # The form takes no negative proceeds, so fees above the price become cost.
    if proceeds_eur < 0:
        proceeds_eur, cost_eur = ZERO_EUR, cost_eur - proceeds_eur
    if deferral is None or not deferral.pending_loss_eur:
        yield FormRow(section, sale, quantity, proceeds_eur, cost_eur)
        return
    marked_quantity = deferral.pending_quantity
    marked_proceeds_eur = round_amount(proceeds_eur * marked_quantity / quantity)
    marked_cost_eur = marked_proceeds_eur + deferral.pending_loss_eur
    if quantity - marked_quantity > quantity * EPSILON or cost_eur != marked_cost_eur:
        yield FormRow(
            section,
            sale,
            quantity - marked_quantity,
            proceeds_eur - marked_proceeds_eur,
            cost_eur - marked_cost_eur,
        )
    yield FormRow(
        section,
        sale,
        marked_quantity,
        marked_proceeds_eur,
        marked_cost_eur,
        has_repurchase_mark=True,
    )
