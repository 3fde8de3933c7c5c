"""Loads the notices of a year and converts them to response fields."""

from sqlalchemy.orm import Session

from plusvalo.domain.tax.assessment import Assessment
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.notices import NoticeSeverity, TaxNotice, TaxNoticeKind, list_notices
from plusvalo.domain.transactions import get_asset_ids
from plusvalo.features.imports.unresolved_rows import count_unresolved_rows
from plusvalo.features.tax.line_responses import (
    Fields,
)
from plusvalo.features.tax.report_schemas import (
    TaxNoticeResponse,
)

_MAX_NOTICES_PER_KIND = 25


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


def get_notice_fields(calculation: TaxCalculation, notices: list[TaxNotice]) -> Fields:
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
