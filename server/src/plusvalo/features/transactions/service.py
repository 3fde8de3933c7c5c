from dataclasses import replace
from decimal import Decimal
from typing import Literal
from uuid import UUID, uuid5

from pydantic import ValidationError

from plusvalo.core.errors import ApiError
from plusvalo.domain.transactions import (
    DETAILS_ADAPTER,
    AssetConversion,
    CustodyTransfer,
    SpinOff,
    Transaction,
    TransactionDetails,
)
from plusvalo.domain.values import ZERO, round_quantity
from plusvalo.features.auth.sessions import CurrentUser
from plusvalo.features.ledger.reader import get_transaction
from plusvalo.features.ledger.validation import require_editable_portfolio
from plusvalo.features.ledger.writer import LedgerWriter
from plusvalo.features.transactions.schemas import CryptoSwapInput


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
