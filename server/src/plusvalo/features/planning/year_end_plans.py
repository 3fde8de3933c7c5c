from datetime import date
from uuid import UUID

from plusvalo.domain.planning.expiring_losses import list_expiring_losses
from plusvalo.domain.planning.loss_sales import (
    LossSale,
    PricedHolding,
    find_best_loss_sale,
)
from plusvalo.domain.planning.simulator import SaleSimulator
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.savings_plans import predict_next_instalments
from plusvalo.domain.tax.wash_rule import compute_window, get_window_rule
from plusvalo.domain.tax.windows import is_window_length_unconfirmed
from plusvalo.domain.values import ZERO
from plusvalo.features.ledger.reader import get_asset
from plusvalo.features.performance.responses import build_price_response
from plusvalo.features.planning.dependencies import PlanningData
from plusvalo.features.planning.responses import get_effect_fields
from plusvalo.features.planning.schemas import (
    ExpiringLossResponse,
    LossSaleResponse,
    PlannedOrderResponse,
    PlanSelectionInput,
    PlanSelectionResponse,
    UnpricedAssetResponse,
    YearEndPlanResponse,
)
from plusvalo.features.tax.report_responses import build_summary_response


def build_plan(data: PlanningData, portfolio_id: UUID | None) -> YearEndPlanResponse:
    calculation = data.load_calculation(portfolio_id)
    simulator, today = SaleSimulator(calculation), calculation.today
    holdings = _price_holdings(data, calculation, set(calculation.assets))
    instalment_dates = predict_next_instalments(calculation.scope.transactions, today)
    return YearEndPlanResponse(
        year=today.year,
        days_left=(date(today.year, 12, 31) - today).days,
        current=build_summary_response(simulator.baseline),
        is_report_incomplete=data.is_report_incomplete(simulator),
        expiring_losses=[
            ExpiringLossResponse.model_validate(loss)
            for loss in list_expiring_losses(simulator.baseline)
        ],
        loss_sales=[
            _build_loss_sale_response(simulator, sale, instalment_dates.get(sale.holding.asset_id))
            for sale in _find_loss_sales(simulator, holdings)
        ],
        unpriced_assets=[
            UnpricedAssetResponse.model_validate(calculation.assets[asset_id])
            for asset_id, holding in holdings.items()
            if holding is None
        ],
    )


def simulate_selection(data: PlanningData, request: PlanSelectionInput) -> PlanSelectionResponse:
    """An asset whose sale has no deductible loss at its current price adds nothing."""
    asset_ids = {get_asset(data.snapshot.ledger, asset_id).id for asset_id in request.asset_ids}
    calculation = data.load_calculation(request.portfolio_id)
    simulator = SaleSimulator(calculation)
    loss_sales = _find_loss_sales(simulator, _price_holdings(data, calculation, asset_ids))
    effect = simulator.assess_sales([sale for loss_sale in loss_sales for sale in loss_sale.sales])
    return PlanSelectionResponse(
        **get_effect_fields(effect),
        deductible_loss_eur=-effect.totals.taxable_gain_eur,
        tax_saved_eur=-effect.tax_change_eur,
    )


def _price_holdings(
    data: PlanningData, calculation: TaxCalculation, asset_ids: set[UUID]
) -> dict[UUID, PricedHolding | None]:
    """Return the held ones among `asset_ids`; None for one that lacks a price or a rate."""
    scope, positions = calculation.scope, calculation.replay.positions
    quantities_by_asset_id = {
        asset_id: quantities
        for asset_id in positions
        if asset_id in asset_ids and (quantities := calculation.get_held_quantities(asset_id))
    }
    prices = data.load_prices(scope, list(quantities_by_asset_id))
    holdings: dict[UUID, PricedHolding | None] = dict.fromkeys(quantities_by_asset_id)
    for asset_id, quantities in quantities_by_asset_id.items():
        price = prices[asset_id]
        if price is None or positions[asset_id].has_unknown_cost():
            continue
        eur_rate = calculation.rates.resolve_rate(price.currency, calculation.today).eur_rate
        if eur_rate is not None:
            holdings[asset_id] = PricedHolding(asset_id, quantities, price, eur_rate)
    return holdings


def _find_loss_sales(
    simulator: SaleSimulator, holdings: dict[UUID, PricedHolding | None]
) -> list[LossSale]:
    sales = (find_best_loss_sale(simulator, holding) for holding in holdings.values() if holding)
    return sorted(filter(None, sales), key=lambda sale: -sale.deductible_loss_eur)


def _build_loss_sale_response(
    simulator: SaleSimulator, loss_sale: LossSale, instalment_date: date | None
) -> LossSaleResponse:
    calculation, holding = simulator.calculation, loss_sale.holding
    asset = calculation.assets[holding.asset_id]
    effect = simulator.assess_sales(loss_sale.sales)
    block_until = compute_window(get_window_rule(asset), calculation.today).block_until
    is_instalment_inside = instalment_date is not None and instalment_date <= block_until
    return LossSaleResponse(
        asset_id=asset.id,
        asset_name=asset.name,
        price=build_price_response(holding.price, calculation.today),
        quantity=sum((order.trade.quantity for order in loss_sale.orders), ZERO),
        held_quantity=sum(holding.quantities.values(), ZERO),
        orders=[
            PlannedOrderResponse(
                portfolio_id=portfolio_id,
                portfolio_name=calculation.scope.portfolios[portfolio_id].name,
                quantity=trade.quantity,
            )
            for portfolio_id, trade in loss_sale.orders
        ],
        proceeds_eur=effect.totals.proceeds_eur,
        deductible_loss_eur=loss_sale.deductible_loss_eur,
        deferred_loss_eur=effect.totals.deferred_loss_eur,
        released_loss_eur=effect.totals.released_loss_eur,
        tax_saved_eur=-effect.tax_change_eur,
        carry_forward_change_eur=effect.carry_forward_change_eur,
        block_until=block_until,
        is_window_length_unconfirmed=any(
            is_window_length_unconfirmed(sale, asset) for sale in loss_sale.sales
        ),
        next_instalment_date=instalment_date if is_instalment_inside else None,
    )
