"""Builds a year's report and its export from a calculation."""

from sqlalchemy.orm import Session

from plusvalo.domain.tax.arithmetic import use_high_precision
from plusvalo.domain.tax.assessment import Assessment
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.deferrals import list_deferrals
from plusvalo.domain.tax.filing import build_filing_guide
from plusvalo.domain.tax.notices import NoticeSeverity, TaxNotice, TaxNoticeKind, list_notices
from plusvalo.domain.transactions import get_asset_ids
from plusvalo.features.imports.unresolved_rows import count_unresolved_rows
from plusvalo.features.tax.line_responses import (
    Fields,
    build_deferral_response,
    build_form_row_response,
    build_payment_response,
    build_sale_response,
)
from plusvalo.features.tax.report_schemas import (
    FilingGuideResponse,
    TaxExportResponse,
    TaxNoticeResponse,
    TaxReportResponse,
    TaxSummaryResponse,
)

_MAX_NOTICES_PER_KIND = 25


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
            **_get_notice_fields(calculation, load_notices(session, calculation, assessment)),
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
    guide = build_filing_guide(calculation, year)
    payments = calculation.list_payments(year)
    deferrals = list_deferrals(calculation.replay.sales, year)
    return TaxExportResponse(
        generated_on=calculation.today,
        report=build_report_response(session, calculation, year),
        filing_guide=FilingGuideResponse.model_validate(guide),
        form_rows=[build_form_row_response(calculation, row) for row in guide.list_rows()],
        sales=[build_sale_response(calculation, sale) for sale in calculation.list_sales(year)],
        payments=[build_payment_response(calculation, payment) for payment in payments],
        deferred_losses=[build_deferral_response(calculation, item) for item in deferrals],
    )


def load_notices(
    session: Session, calculation: TaxCalculation, assessment: Assessment
) -> list[TaxNotice]:
    """Import rows are read on each call, because dismissing one keeps the ledger's revision."""
    year = assessment.year
    # Income missing from an earlier year could have used up the losses brought forward.
    first_year = min((loss.origin_year for loss in assessment.earlier_losses), default=year)
    portfolio_ids = list(calculation.scope.portfolios)
    row_counts = count_unresolved_rows(session, portfolio_ids, first_year, year)
    return list_notices(calculation, assessment) + [
        TaxNotice(TaxNoticeKind.UNRESOLVED_IMPORT_ROWS, import_id=import_id, row_count=row_count)
        for import_id, row_count in sorted(row_counts.items())
    ]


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


def _get_notice_fields(calculation: TaxCalculation, notices: list[TaxNotice]) -> Fields:
    listed_notices: list[TaxNotice] = []
    for kind in TaxNoticeKind:
        listed_notices += [item for item in notices if item.kind == kind][:_MAX_NOTICES_PER_KIND]
    severities = {notice.severity for notice in notices}
    until_dates = [notice.until_date for notice in notices if notice.until_date]
    return {
        "is_incomplete": NoticeSeverity.INCOMPLETE in severities,
        "is_provisional": NoticeSeverity.PROVISIONAL in severities,
        "provisional_until": max(until_dates, default=None),
        "notices": [_build_notice_response(calculation, notice) for notice in listed_notices],
        "omitted_notice_count": len(notices) - len(listed_notices),
    }


def _build_notice_response(calculation: TaxCalculation, notice: TaxNotice) -> TaxNoticeResponse:
    transaction, asset_id = notice.transaction, notice.asset_id
    if asset_id is None and transaction is not None:
        asset_id = next(iter(get_asset_ids(transaction.details)), None)
    return TaxNoticeResponse(
        kind=notice.kind,
        severity=notice.severity,
        asset_id=asset_id,
        asset_name=calculation.assets[asset_id].name if asset_id else None,
        transaction_id=transaction.id if transaction else None,
        portfolio_id=transaction.portfolio_id if transaction else None,
        trade_date=transaction.details.trade_date if transaction else None,
        currency=notice.currency,
        country=notice.country,
        until_date=notice.until_date,
        import_id=notice.import_id,
        row_count=notice.row_count,
    )
