"""A year's report and the lines behind it. Lines are oldest first."""

from functools import partial

from fastapi import APIRouter, Response

from plusvalo.core.pagination import Page, PageDependency
from plusvalo.dependencies import SessionDependency
from plusvalo.domain.tax.deferrals import list_deferrals
from plusvalo.domain.tax.filing import build_filing_guide
from plusvalo.domain.tax.forms import FormSection
from plusvalo.features.auth.dependencies import UserDependency
from plusvalo.features.tax import line_responses
from plusvalo.features.tax.dependencies import CalculationDependency, YearPath
from plusvalo.features.tax.line_schemas import (
    DeferredLossResponse,
    IncomePaymentResponse,
    SaleResponse,
)
from plusvalo.features.tax.report_responses import build_export_response, build_report_response
from plusvalo.features.tax.report_schemas import (
    FilingGuideResponse,
    FormRowResponse,
    TaxExportResponse,
    TaxReportResponse,
    TaxYearsResponse,
)

router = APIRouter()


@router.get("/tax-years")
def get_tax_years(calculation: CalculationDependency) -> TaxYearsResponse:
    current_year = calculation.today.year
    return TaxYearsResponse(
        years=sorted({current_year, *calculation.totals_by_year}, reverse=True),
        default_year=calculation.get_default_year(),
        current_year=current_year,
    )


@router.get("/tax-reports/{year}")
def get_tax_report(
    year: YearPath, calculation: CalculationDependency, session: SessionDependency
) -> TaxReportResponse:
    return build_report_response(session, calculation, year)


@router.get("/tax-reports/{year}/sales")
def list_sales(
    year: YearPath, calculation: CalculationDependency, page: PageDependency
) -> Page[SaleResponse]:
    build_item = partial(line_responses.build_sale_response, calculation)
    return page.build_page(calculation.list_sales(year), build_item)


@router.get("/tax-reports/{year}/payments")
def list_income_payments(
    year: YearPath, calculation: CalculationDependency, page: PageDependency
) -> Page[IncomePaymentResponse]:
    build_item = partial(line_responses.build_payment_response, calculation)
    return page.build_page(calculation.list_payments(year), build_item)


@router.get("/tax-reports/{year}/deferred-losses")
def list_deferred_losses(
    year: YearPath, calculation: CalculationDependency, page: PageDependency
) -> Page[DeferredLossResponse]:
    """List the losses that were deferred in the year or pending at its start."""
    build_item = partial(line_responses.build_deferral_response, calculation)
    return page.build_page(list_deferrals(calculation.replay.sales, year), build_item)


@router.get("/tax-reports/{year}/filing-guide")
def get_filing_guide(year: YearPath, calculation: CalculationDependency) -> FilingGuideResponse:
    return FilingGuideResponse.model_validate(build_filing_guide(calculation, year))


@router.get("/tax-reports/{year}/form-rows")
def list_form_rows(
    year: YearPath,
    calculation: CalculationDependency,
    page: PageDependency,
    section: FormSection | None = None,
) -> Page[FormRowResponse]:
    """List the operations of `section`, or of all sections in the order of the form."""
    build_item = partial(line_responses.build_form_row_response, calculation)
    return page.build_page(build_filing_guide(calculation, year).list_rows(section), build_item)


@router.get("/tax-reports/{year}/export", response_model=TaxExportResponse)
def get_tax_export(
    year: YearPath,
    user: UserDependency,
    calculation: CalculationDependency,
    session: SessionDependency,
) -> Response:
    user.require_pro("export")
    # FastAPI would serialise on the event loop, where building the lines blocks other requests.
    content = build_export_response(session, calculation, year).model_dump_json()
    return Response(content, media_type="application/json")
