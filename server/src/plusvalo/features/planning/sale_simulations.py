from datetime import date
from decimal import Decimal

from plusvalo.core.errors import ApiError
from plusvalo.domain.assets import Asset
from plusvalo.domain.performance.prices import Price
from plusvalo.domain.planning.sale_queries import find_first_deductible_date, find_quantity_for_cash
from plusvalo.domain.planning.simulator import HypotheticalSale, SaleSimulator
from plusvalo.domain.tax.issues import IssueKind
from plusvalo.domain.tax.results import Sale
from plusvalo.domain.tax.windows import find_last_sensitive_day, is_window_length_unconfirmed
from plusvalo.domain.transactions import Trade
from plusvalo.domain.values import ZERO
from plusvalo.features.ledger.reader import get_asset
from plusvalo.features.ledger.validation import QuantityExceedsHoldingsError
from plusvalo.features.performance.responses import build_price_response
from plusvalo.features.planning.dependencies import PlanningData
from plusvalo.features.planning.responses import get_effect_fields
from plusvalo.features.planning.schemas import SaleSimulationInput, SaleSimulationResponse
from plusvalo.features.tax.line_responses import build_purchase_references, build_sale_response


def simulate_sale(data: PlanningData, request: SaleSimulationInput) -> SaleSimulationResponse:
    asset = get_asset(data.snapshot.ledger, request.asset_id)
    calculation = data.load_calculation(request.portfolio_id)
    scope, today, simulator = calculation.scope, calculation.today, SaleSimulator(calculation)
    held_quantity = calculation.get_held_quantities(asset.id).get(request.portfolio_id, ZERO)
    quantity = request.quantity or held_quantity
    if quantity > held_quantity or not held_quantity:
        raise QuantityExceedsHoldingsError(asset, today, quantity - held_quantity)
    market_price = data.find_price(scope, asset.id) if request.unit_price is None else None
    trade = _build_trade(request, asset, quantity, market_price, today)
    order = HypotheticalSale(request.portfolio_id, trade)
    if request.cash_after_tax_eur is not None:
        quantity = find_quantity_for_cash(simulator, order, request.cash_after_tax_eur)
        order = order.replace_quantity(quantity)

    sale = simulator.execute_sale(order)
    _require_rates(sale)
    effect = simulator.assess_sales([sale])
    deductible_date = (
        find_first_deductible_date(simulator, order) if sale.deferred_loss_eur else None
    )
    return SaleSimulationResponse(
        **get_effect_fields(effect),
        quantity=quantity,
        held_quantity=held_quantity,
        ownership_fraction=scope.get_ownership(request.portfolio_id),
        unit_price=trade.unit_price,
        currency=trade.currency,
        market_price=build_price_response(market_price, today) if market_price else None,
        is_cash_reached=(
            request.cash_after_tax_eur is None
            or effect.cash_after_tax_eur >= request.cash_after_tax_eur
        ),
        is_report_incomplete=data.is_report_incomplete(simulator),
        sale=build_sale_response(calculation, sale),
        blocking_purchases=build_purchase_references(sale.wash.replacements if sale.wash else ()),
        first_deductible_date=deductible_date,
        block_until=find_last_sensitive_day(sale),
        is_window_length_unconfirmed=is_window_length_unconfirmed(sale, asset),
    )


def _build_trade(
    request: SaleSimulationInput,
    asset: Asset,
    quantity: Decimal,
    market_price: Price | None,
    today: date,
) -> Trade:
    request_currency = request.currency or asset.currency
    if request.unit_price is not None:
        unit_price, currency = request.unit_price, request_currency
    elif market_price is not None:
        unit_price, currency = market_price.value, market_price.currency
    else:
        raise ApiError("price_unavailable", f"Asset {asset.id} has no price; give unitPrice")
    return Trade(
        type="sell",
        asset_id=asset.id,
        trade_date=today,
        quantity=quantity,
        unit_price=unit_price,
        currency=currency,
        eur_rate=request.eur_rate if currency == request_currency else None,
        fees=request.fees,
        fee_currency=request_currency,
    )


def _require_rates(sale: Sale) -> None:
    for issue in sale.issues:
        if issue.kind == IssueKind.MISSING_RATE and issue.currency is not None:
            trade_date = issue.transaction.details.trade_date
            raise ApiError(
                "exchange_rate_missing",
                f"No rate for {issue.currency} on {trade_date}; the transaction needs eurRate",
                currency=issue.currency,
                date=trade_date.isoformat(),
            )
