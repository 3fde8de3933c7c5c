from dataclasses import asdict
from uuid import UUID

from plusvalo.core.errors import ConflictError
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.portfolios import Portfolio, PortfolioKind
from plusvalo.features.auth.sessions import CurrentUser
from plusvalo.features.ledger.validation import is_portfolio_read_only
from plusvalo.features.ledger.writer import LedgerWriter
from plusvalo.features.portfolios.schemas import PortfolioInput, PortfolioResponse

MAX_PORTFOLIO_COUNT = 50


def save_portfolio(
    writer: LedgerWriter, user: CurrentUser, portfolio_id: UUID, body: PortfolioInput
) -> None:
    """Create or replace the portfolio `portfolio_id`."""
    portfolios = writer.ledger.portfolios
    if is_portfolio_read_only(writer.ledger, user, portfolio_id):
        user.require_pro("portfolios")
    if portfolio_id not in portfolios and len(portfolios) >= MAX_PORTFOLIO_COUNT:
        raise ConflictError(
            "too_many_portfolios",
            f"An account holds at most {MAX_PORTFOLIO_COUNT} portfolios",
            limit=MAX_PORTFOLIO_COUNT,
        )
    is_real = body.kind == PortfolioKind.REAL
    writer.save_portfolio(
        Portfolio(
            id=portfolio_id,
            name=body.name,
            kind=body.kind,
            include_in_tax=is_real if body.include_in_tax is None else body.include_in_tax,
            ownership_fraction=body.ownership_fraction,
        )
    )


def build_portfolio_response(
    ledger: Ledger, user: CurrentUser, portfolio_id: UUID
) -> PortfolioResponse:
    return PortfolioResponse(
        **asdict(ledger.portfolios[portfolio_id]),
        is_read_only=is_portfolio_read_only(ledger, user, portfolio_id),
    )
