"""Writes to portfolios. Reads include valuations, so they belong to the performance feature."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from plusvalo.features.auth.dependencies import NewIdDependency, UserDependency
from plusvalo.features.ledger.dependencies import WriterDependency
from plusvalo.features.ledger.reader import get_portfolio
from plusvalo.features.portfolios.schemas import PortfolioInput, PortfolioResponse
from plusvalo.features.portfolios.service import build_portfolio_response, save_portfolio

router = APIRouter(prefix="/portfolios", tags=["portfolios"])


@router.post("", status_code=HTTPStatus.CREATED)
def create_portfolio(
    body: PortfolioInput, new_id: NewIdDependency, user: UserDependency, writer: WriterDependency
) -> PortfolioResponse:
    save_portfolio(writer, user, new_id, body)
    return build_portfolio_response(writer.ledger, user, new_id)


@router.put("/{portfolio_id}")
def update_portfolio(
    portfolio_id: UUID, body: PortfolioInput, user: UserDependency, writer: WriterDependency
) -> PortfolioResponse:
    portfolio = get_portfolio(writer.ledger, portfolio_id)
    save_portfolio(writer, user, portfolio.id, body)
    return build_portfolio_response(writer.ledger, user, portfolio.id)


@router.delete("/{portfolio_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_portfolio(portfolio_id: UUID, writer: WriterDependency) -> None:
    writer.delete_portfolio(get_portfolio(writer.ledger, portfolio_id).id)
