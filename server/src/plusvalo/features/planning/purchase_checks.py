from dataclasses import replace
from uuid import uuid4

from plusvalo.domain.ledger import Ledger
from plusvalo.domain.planning import repurchases
from plusvalo.domain.transactions import Trade, Transaction
from plusvalo.domain.values import ZERO
from plusvalo.features.ledger.reader import get_asset, get_transaction
from plusvalo.features.planning.dependencies import PlanningData
from plusvalo.features.planning.schemas import (
    AffectedSaleResponse,
    AffectedYearResponse,
    PurchaseCheckInput,
    PurchaseCheckResponse,
)
from plusvalo.features.tax.line_responses import get_sale_fields


def check_purchase(data: PlanningData, request: PurchaseCheckInput) -> PurchaseCheckResponse:
    calculation = data.load_calculation(request.portfolio_id)
    effect = repurchases.check_purchase(calculation, _build_purchase(data.snapshot.ledger, request))
    return PurchaseCheckResponse(
        deferred_loss_eur=effect.deferred_loss_eur,
        cancelled_release_eur=effect.cancelled_release_eur,
        tax_change_eur=effect.tax_change_eur,
        first_safe_date=effect.first_safe_date,
        years=[AffectedYearResponse.model_validate(year) for year in effect.years],
        sales=[
            AffectedSaleResponse(
                **get_sale_fields(calculation, affected.sale),
                block_until=affected.block_until,
            )
            for affected in effect.sales
        ],
    )


def _build_purchase(ledger: Ledger, request: PurchaseCheckInput) -> Transaction:
    """An edit keeps its order within the day. The price matters only once the lot is sold."""
    asset = get_asset(ledger, request.asset_id)
    trade = Trade(
        type="buy",
        asset_id=asset.id,
        trade_date=request.trade_date,
        quantity=request.quantity,
        unit_price=request.unit_price or ZERO,
        currency=request.currency or asset.currency,
        eur_rate=request.eur_rate,
        fees=request.fees,
    )
    if request.transaction_id is None:
        return Transaction(uuid4(), request.portfolio_id, ledger.get_next_sequence(), trade)
    stored = get_transaction(ledger, request.transaction_id)
    trade = replace(trade, execution_time=stored.details.execution_time)
    return Transaction(stored.id, request.portfolio_id, stored.sequence, trade)
