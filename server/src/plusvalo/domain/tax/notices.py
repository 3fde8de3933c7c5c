"""What makes a year's report incomplete or provisional, and the assumptions behind it."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from plusvalo.domain.assets import AssetType
from plusvalo.domain.tax.assessment import Assessment
from plusvalo.domain.tax.bands import FIRST_YEAR_WITH_BANDS, LAST_YEAR_WITH_BANDS
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.issues import Issue
from plusvalo.domain.tax.offsets import CARRY_FORWARD_YEAR_COUNT
from plusvalo.domain.tax.results import Payment, Sale
from plusvalo.domain.tax.windows import find_last_sensitive_day, is_window_length_unconfirmed
from plusvalo.domain.transactions import Transaction

# Lots bought before this day may qualify for a reduction (disposición transitoria 9).
_REDUCTION_CUTOFF_DATE = date(1994, 12, 31)


class NoticeSeverity(StrEnum):
    INCOMPLETE = "incomplete"
    PROVISIONAL = "provisional"
    INFO = "info"


class TaxNoticeKind(StrEnum):
    """Members are in the order in which a report lists them."""

    MISSING_RATE = "missing_rate"
    MISSING_PURCHASE = "missing_purchase"
    UNRESOLVED_IMPORT_ROWS = "unresolved_import_rows"
    UNCONFIRMED_WINDOW_LENGTH = "unconfirmed_window_length"
    OPEN_WINDOW = "open_window"
    UNPUBLISHED_RATE = "unpublished_rate"
    YEAR_IN_PROGRESS = "year_in_progress"
    UNCONFIRMED_BANDS = "unconfirmed_bands"
    UNASSIGNED_TRANSACTION_TAX = "unassigned_transaction_tax"
    NO_ESTIMATE = "no_estimate"
    PRE_1995_LOT = "pre_1995_lot"
    CRYPTO_WINDOW = "crypto_window"
    ASSUMED_TREATY_RATE = "assumed_treaty_rate"


_SEVERITY_BY_KIND = {
    TaxNoticeKind.MISSING_RATE: NoticeSeverity.INCOMPLETE,
    TaxNoticeKind.MISSING_PURCHASE: NoticeSeverity.INCOMPLETE,
    TaxNoticeKind.UNRESOLVED_IMPORT_ROWS: NoticeSeverity.INCOMPLETE,
    TaxNoticeKind.UNCONFIRMED_WINDOW_LENGTH: NoticeSeverity.PROVISIONAL,
    TaxNoticeKind.OPEN_WINDOW: NoticeSeverity.PROVISIONAL,
    TaxNoticeKind.UNPUBLISHED_RATE: NoticeSeverity.PROVISIONAL,
    TaxNoticeKind.YEAR_IN_PROGRESS: NoticeSeverity.PROVISIONAL,
    TaxNoticeKind.UNCONFIRMED_BANDS: NoticeSeverity.PROVISIONAL,
}


@dataclass(frozen=True, slots=True)
class TaxNotice:
    """`until_date` is the last day on which the cause of the notice can still change the year."""

    kind: TaxNoticeKind
    asset_id: UUID | None = None
    transaction: Transaction | None = None
    currency: str | None = None
    country: str | None = None
    until_date: date | None = None
    import_id: UUID | None = None
    row_count: int | None = None

    @property
    def severity(self) -> NoticeSeverity:
        return _SEVERITY_BY_KIND.get(self.kind, NoticeSeverity.INFO)


def list_notices(calculation: TaxCalculation, assessment: Assessment) -> list[TaxNotice]:
    notices = [
        TaxNotice(TaxNoticeKind(issue.kind), transaction=issue.transaction, currency=issue.currency)
        for issue in _list_issues(calculation, assessment)
    ]
    sale_notices = _iterate_sale_notices(calculation, calculation.list_sales(assessment.year))
    notices += {(notice.kind, notice.asset_id): notice for notice in sale_notices}.values()
    notices += _iterate_year_notices(assessment, calculation.today)
    return notices


def may_qualify_for_reduction(purchase: Transaction) -> bool:
    return purchase.details.trade_date < _REDUCTION_CUTOFF_DATE


def _list_issues(calculation: TaxCalculation, assessment: Assessment) -> list[Issue]:
    """Include the earlier issues that could change the losses carried into the year."""
    year = assessment.year
    lines: list[Sale | Payment] = []
    for line_year in range(year - CARRY_FORWARD_YEAR_COUNT, year + 1):
        lines += calculation.list_sales(line_year)
        if line_year == year or assessment.earlier_losses:
            lines += calculation.list_payments(line_year)
    issues = [issue for line in lines for issue in line.issues]
    issues += [
        issue
        for issue in calculation.replay.issues
        if issue.transaction.details.trade_date.year == year
    ]
    unique_issues = {(issue.kind, issue.transaction.id): issue for issue in issues}
    return sorted(unique_issues.values(), key=lambda issue: issue.transaction.details.trade_date)


def _iterate_sale_notices(
    calculation: TaxCalculation, sales: Sequence[Sale]
) -> Iterator[TaxNotice]:
    for sale in sales:
        asset = calculation.assets[sale.asset_id]
        last_day = find_last_sensitive_day(sale)
        if last_day is not None and calculation.today <= last_day:
            yield TaxNotice(TaxNoticeKind.OPEN_WINDOW, asset.id, until_date=last_day)
        if is_window_length_unconfirmed(sale, asset):
            yield TaxNotice(TaxNoticeKind.UNCONFIRMED_WINDOW_LENGTH, asset.id)
        if sale.first_purchase and may_qualify_for_reduction(sale.first_purchase):
            yield TaxNotice(TaxNoticeKind.PRE_1995_LOT, asset.id, sale.first_purchase)
        if sale.wash is not None and asset.type == AssetType.CRYPTO:
            yield TaxNotice(TaxNoticeKind.CRYPTO_WINDOW)


def _iterate_year_notices(assessment: Assessment, today: date) -> Iterator[TaxNotice]:
    year = assessment.year
    if year >= today.year:
        yield TaxNotice(TaxNoticeKind.YEAR_IN_PROGRESS, until_date=date(year, 12, 31))
    if year > LAST_YEAR_WITH_BANDS:
        yield TaxNotice(TaxNoticeKind.UNCONFIRMED_BANDS)
    if year < FIRST_YEAR_WITH_BANDS:
        yield TaxNotice(TaxNoticeKind.NO_ESTIMATE)
    for income in assessment.countries:
        if income.is_treaty_rate_assumed:
            yield TaxNotice(TaxNoticeKind.ASSUMED_TREATY_RATE, country=income.country)
