from dataclasses import fields
from decimal import Decimal

from plusvalo.domain.ledger import Ledger
from plusvalo.domain.transactions import (
    StakingReward,
    Trade,
    Transaction,
    TransactionDetails,
    get_asset_ids,
)
from plusvalo.domain.values import round_to_cents
from plusvalo.features.transactions.schemas import TransactionResponse


def build_transaction_response(ledger: Ledger, transaction: Transaction) -> TransactionResponse:
    details = transaction.details
    asset_names = (ledger.assets[asset_id].name for asset_id in get_asset_ids(details))
    return TransactionResponse.model_validate(
        {
            **{field.name: getattr(details, field.name) for field in fields(details)},
            "id": transaction.id,
            "portfolio_id": transaction.portfolio_id,
            "source": "import" if transaction.import_batch_id else "manual",
            "import_batch_id": transaction.import_batch_id,
            "asset_name": next(asset_names, None),
            "target_asset_name": next(asset_names, None),
            "total_amount": _get_total_amount(details),
        }
    )


def _get_total_amount(details: TransactionDetails) -> Decimal | None:
    if isinstance(details, Trade):
        return round_to_cents(details.get_gross_amount())
    if isinstance(details, StakingReward):
        return round_to_cents(details.quantity * details.unit_price)
    return getattr(details, "amount", None)
