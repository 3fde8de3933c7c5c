from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from plusvalo.core.pagination import Page, PageDependency
from plusvalo.features.ledger.reader import get_portfolio
from plusvalo.features.performance.dependencies import TrackerDependency
from plusvalo.features.performance.dividend_responses import build_dividends, build_payment
from plusvalo.features.performance.dividend_schemas import (
    DividendPaymentResponse,
    DividendsResponse,
)

router = APIRouter(prefix="/dividends")


async def _get_portfolio_filter(
    tracker: TrackerDependency,
    portfolio_id: Annotated[UUID | None, Query(alias="portfolioId")] = None,
) -> UUID | None:
    return get_portfolio(tracker.ledger, portfolio_id).id if portfolio_id else None


_PortfolioFilter = Annotated[UUID | None, Depends(_get_portfolio_filter)]


@router.get("")
def get_dividends(tracker: TrackerDependency, portfolio_id: _PortfolioFilter) -> DividendsResponse:
    """Without `portfolioId`, cover every portfolio but the simulated ones."""
    return build_dividends(tracker, portfolio_id)


@router.get("/payments")
def list_dividend_payments(
    tracker: TrackerDependency,
    portfolio_id: _PortfolioFilter,
    page: PageDependency,
    year: int | None = None,
) -> Page[DividendPaymentResponse]:
    payments = tracker.list_dividends(portfolio_id)
    if year is not None:
        payments = [payment for payment in payments if payment.payment_date.year == year]
    return page.build_page(payments, lambda payment: build_payment(tracker.ledger, payment))
