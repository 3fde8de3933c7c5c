"""Builds a year's report and its export from a calculation."""

from sqlalchemy.orm import Session

from plusvalo.domain.tax.arithmetic import use_high_precision
from plusvalo.domain.tax.assessment import Assessment
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.deferrals import list_deferrals
from plusvalo.domain.tax.filing import build_filing_guide
from plusvalo.features.tax.line_responses import (
    Fields,
    build_deferral_response,
    build_form_row_response,
    build_payment_response,
    build_sale_response,
)
from plusvalo.features.tax.notices import get_notice_fields, load_notices
from plusvalo.features.tax.report_schemas import (
    FilingGuideResponse,
    TaxExportResponse,
    TaxReportResponse,
    TaxSummaryResponse,
)


@use_high_precision
def build_summary_response(assessment: Assessment) -> TaxSummaryResponse:
    return TaxSummaryResponse(**_get_summary_fields(assessment))


@use_high_precision
def build_report_response(
    session: Session, calculation: TaxCalculation, year: int
) -> TaxReportResponse:
    assessment = calculation.assess_year(year)
    totals, savings_base = assessment.totals, assessment.savings_base
    return TaxReportResponse.model_validate(
        {
            **_get_summary_fields(assessment),
            **get_notice_fields(calculation, load_notices(session, calculation, assessment)),
            **totals._asdict(),
            "portfolios": list(calculation.scope.portfolios.values()),
            "sale_count": len(calculation.list_sales(year)),
            "payment_count": len(calculation.list_payments(year)),
            "cost_at_sale_rate_eur": totals.cost_at_sale_rate_eur,
            "taxable_gain_eur": totals.taxable_gain_eur,
            "pending_loss_eur": calculation.sum_pending_losses(year),
            "gross_income_eur": totals.gross_income_eur,
            "net_income_eur": totals.net_income_eur,
            "cross_offset_rate": savings_base.cross_offset_rate,
            "losses_brought_forward": assessment.earlier_losses,
            "offsets": savings_base.offsets,
            "carry_forwards": savings_base.carried_losses,
            "expired_losses": savings_base.expired_losses,
            "bands": assessment.estimate.bands if assessment.estimate else [],
            "average_rate": assessment.average_rate,
            "income_by_country": assessment.countries,
        }
    )


def build_export_response(
    session: Session, calculation: TaxCalculation, year: int
) -> TaxExportResponse:
    """The lines are generators, so that serialisation holds one line's models at a time."""
    guide = build_filing_guide(calculation, year)
    payments = calculation.list_payments(year)
    deferrals = list_deferrals(calculation.replay.sales, year)
    return TaxExportResponse(
        generated_on=calculation.today,
        report=build_report_response(session, calculation, year),
        filing_guide=FilingGuideResponse.model_validate(guide),
        form_rows=(build_form_row_response(calculation, row) for row in guide.list_rows()),
        sales=(build_sale_response(calculation, sale) for sale in calculation.list_sales(year)),
        payments=(build_payment_response(calculation, payment) for payment in payments),
        deferred_losses=(build_deferral_response(calculation, item) for item in deferrals),
    )


def _get_summary_fields(assessment: Assessment) -> Fields:
    estimate = assessment.estimate
    return {
        "year": assessment.year,
        "savings_base_eur": assessment.savings_base.amount_eur,
        "estimated_tax_eur": estimate.tax_eur if estimate else None,
        "current_band": estimate.current_band if estimate else None,
        "distance_to_next_band_eur": estimate.distance_to_next_band_eur if estimate else None,
        "next_band_rate": estimate.next_band_rate if estimate else None,
        "foreign_tax_credit_eur": assessment.foreign_tax_credit_eur,
        "spanish_withholding_eur": assessment.totals.spanish_withholding_eur,
        "amount_due_eur": assessment.amount_due_eur,
        "carry_forward_eur": assessment.savings_base.carry_forward_eur,
    }
