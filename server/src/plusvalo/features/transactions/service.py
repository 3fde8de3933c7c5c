from dataclasses import replace
from decimal import Decimal
from typing import Literal
from uuid import UUID, uuid5

from pydantic import ValidationError

from plusvalo.core.errors import ApiError
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.transactions import (
    DETAILS_ADAPTER,
    AssetConversion,
    CustodyTransfer,
    SpinOff,
    Transaction,
    TransactionDetails,
    get_asset_ids,
)
from plusvalo.domain.values import ZERO, round_quantity
from plusvalo.features.assets.service import search_assets
from plusvalo.features.auth.sessions import CurrentUser
from plusvalo.features.ledger.reader import get_asset, get_portfolio, get_transaction
from plusvalo.features.ledger.validation import require_editable_portfolio
from plusvalo.features.ledger.writer import LedgerWriter
from plusvalo.features.transactions.schemas import CryptoSwapInput, TransactionFilter


def filter_transactions(
    ledger: Ledger, criteria: TransactionFilter, portfolio_id: UUID | None
) -> list[Transaction]:
    """Return the matching transactions, newest first."""
    matches = list(reversed(ledger.transactions))
    if portfolio_id is not None:
        portfolio = get_portfolio(ledger, portfolio_id)
        matches = [item for item in matches if item.portfolio_id == portfolio.id]
    if criteria.types:
        matches = [item for item in matches if item.details.type in criteria.types]
    if criteria.year is not None:
        matches = [item for item in matches if item.details.trade_date.year == criteria.year]
    if criteria.asset_id is not None:
        matches = _filter_by_assets(matches, {get_asset(ledger, criteria.asset_id).id})
    if criteria.query.strip():
        assets = search_assets(ledger, criteria.query)
        matches = _filter_by_assets(matches, {asset.id for asset in assets})
    return matches


def _filter_by_assets(transactions: list[Transaction], asset_ids: set[UUID]) -> list[Transaction]:
    return [item for item in transactions if not asset_ids.isdisjoint(get_asset_ids(item.details))]


def save_transaction(
    writer: LedgerWriter,
    user: CurrentUser,
    portfolio_id: UUID,
    transaction_id: UUID,
    details: TransactionDetails,
) -> Transaction:
    """Create or replace the transaction `transaction_id`."""
    require_editable_portfolio(writer.ledger, user, portfolio_id)
    if isinstance(details, CustodyTransfer):
        require_editable_portfolio(writer.ledger, user, details.target_portfolio_id)
    if isinstance(details, AssetConversion | SpinOff):
        _require_different_assets(details.asset_id, details.target_asset_id)
    existing = writer.ledger.find_transaction(transaction_id)
    if existing is None:
        sequence = writer.ledger.get_next_sequence()
        transaction = Transaction(transaction_id, portfolio_id, sequence, details)
    else:
        transaction = replace(
            existing,
            portfolio_id=portfolio_id,
            details=details,
            original_details=existing.original_details or existing.details,
        )
    writer.write_transactions([transaction])
    return transaction


def delete_transaction(writer: LedgerWriter, user: CurrentUser, transaction_id: UUID) -> None:
    transaction = get_transaction(writer.ledger, transaction_id)
    require_editable_portfolio(writer.ledger, user, transaction.portfolio_id)
    writer.write_transactions(deleted_ids=[transaction_id])


def save_crypto_swap(
    writer: LedgerWriter,
    user: CurrentUser,
    portfolio_id: UUID,
    sale_id: UUID,
    swap: CryptoSwapInput,
) -> tuple[Transaction, Transaction]:
    """Store `swap` as a sale and a purchase at market value (art. 37.1.h), and return both."""
    require_editable_portfolio(writer.ledger, user, portfolio_id)
    _require_different_assets(swap.asset_id, swap.target_asset_id)
    sequence = writer.ledger.get_next_sequence()
    sale_details = _build_swap_trade(swap, "sell", swap.asset_id, swap.quantity)
    purchase_details = _build_swap_trade(swap, "buy", swap.target_asset_id, swap.target_quantity)
    sale = Transaction(sale_id, portfolio_id, sequence, sale_details)
    purchase = Transaction(uuid5(sale_id, "purchase"), portfolio_id, sequence + 1, purchase_details)
    writer.write_transactions([sale, purchase])
    return sale, purchase


def _build_swap_trade(
    swap: CryptoSwapInput, trade_type: Literal["buy", "sell"], asset_id: UUID, quantity: Decimal
) -> TransactionDetails:
    try:
        return DETAILS_ADAPTER.validate_python(
            {
                "type": trade_type,
                "trade_date": swap.trade_date,
                "asset_id": asset_id,
                "quantity": quantity,
                "unit_price": round_quantity(swap.market_value_eur / quantity),
                "gross_amount": swap.market_value_eur,
                "fees": swap.fees_eur if trade_type == "sell" else ZERO,
                "currency": "EUR",
            }
        )
    except ValidationError as error:
        raise ApiError(
            "invalid_request",
            "marketValueEur divided by the quantity exceeds the maximum unit price",
            field="marketValueEur",
        ) from error


def _require_different_assets(asset_id: UUID, target_asset_id: UUID) -> None:
    if asset_id == target_asset_id:
        raise ApiError("same_asset", "targetAssetId must differ from assetId")
