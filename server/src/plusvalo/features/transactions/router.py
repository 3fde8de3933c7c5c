from functools import partial
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from plusvalo.core.pagination import Page, PageDependency
from plusvalo.domain.transactions import TransactionType
from plusvalo.features.auth.dependencies import NewIdDependency, UserDependency
from plusvalo.features.ledger import reader
from plusvalo.features.ledger.dependencies import SnapshotDependency, WriterDependency
from plusvalo.features.transactions import service
from plusvalo.features.transactions.filtering import TransactionFilter, filter_transactions
from plusvalo.features.transactions.responses import build_transaction_response
from plusvalo.features.transactions.schemas import (
    CryptoSwapInput,
    CryptoSwapResponse,
    TransactionInput,
    TransactionResponse,
)

router = APIRouter(tags=["transactions"])


async def _get_filter(
    query: Annotated[str, Query(max_length=200)] = "",
    types: Annotated[list[TransactionType] | None, Query()] = None,
    asset_id: Annotated[UUID | None, Query(alias="assetId")] = None,
    year: int | None = None,
) -> TransactionFilter:
    return TransactionFilter(query=query, types=types or [], asset_id=asset_id, year=year)


FilterDependency = Annotated[TransactionFilter, Depends(_get_filter)]


@router.get("/transactions")
def list_transactions(
    snapshot: SnapshotDependency,
    criteria: FilterDependency,
    page: PageDependency,
    portfolio_id: Annotated[UUID | None, Query(alias="portfolioId")] = None,
) -> Page[TransactionResponse]:
    """List the transactions of all portfolios, or of `portfolioId`, newest first."""
    matches = filter_transactions(snapshot.ledger, criteria, portfolio_id)
    return page.build_page(matches, partial(build_transaction_response, snapshot.ledger))


@router.get("/portfolios/{portfolio_id}/transactions")
def list_portfolio_transactions(
    portfolio_id: UUID,
    snapshot: SnapshotDependency,
    criteria: FilterDependency,
    page: PageDependency,
) -> Page[TransactionResponse]:
    return list_transactions(snapshot, criteria, page, portfolio_id)


@router.post("/portfolios/{portfolio_id}/transactions", status_code=HTTPStatus.CREATED)
def create_transaction(
    portfolio_id: UUID,
    body: TransactionInput,
    new_id: NewIdDependency,
    user: UserDependency,
    writer: WriterDependency,
) -> TransactionResponse:
    transaction = service.save_transaction(writer, user, portfolio_id, new_id, body.root)
    return build_transaction_response(writer.ledger, transaction)


@router.post("/portfolios/{portfolio_id}/crypto-swaps", status_code=HTTPStatus.CREATED)
def create_crypto_swap(
    portfolio_id: UUID,
    body: CryptoSwapInput,
    new_id: NewIdDependency,
    user: UserDependency,
    writer: WriterDependency,
) -> CryptoSwapResponse:
    sale, purchase = service.save_crypto_swap(writer, user, portfolio_id, new_id, body)
    return CryptoSwapResponse(
        sale=build_transaction_response(writer.ledger, sale),
        purchase=build_transaction_response(writer.ledger, purchase),
    )


@router.get("/transactions/{transaction_id}")
def get_transaction(transaction_id: UUID, snapshot: SnapshotDependency) -> TransactionResponse:
    transaction = reader.get_transaction(snapshot.ledger, transaction_id)
    return build_transaction_response(snapshot.ledger, transaction)


@router.put("/transactions/{transaction_id}")
def update_transaction(
    transaction_id: UUID, body: TransactionInput, user: UserDependency, writer: WriterDependency
) -> TransactionResponse:
    portfolio_id = reader.get_transaction(writer.ledger, transaction_id).portfolio_id
    transaction = service.save_transaction(writer, user, portfolio_id, transaction_id, body.root)
    return build_transaction_response(writer.ledger, transaction)


@router.delete("/transactions/{transaction_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_transaction(
    transaction_id: UUID, user: UserDependency, writer: WriterDependency
) -> None:
    service.delete_transaction(writer, user, transaction_id)
