"""Tax consequences of trades that the user has not made. No route saves anything."""

from fastapi import APIRouter

from plusvalo.features.planning import purchase_checks, sale_simulations, year_end_plans
from plusvalo.features.planning.dependencies import PlanningDependency
from plusvalo.features.planning.schemas import (
    PlanSelectionInput,
    PlanSelectionResponse,
    PurchaseCheckInput,
    PurchaseCheckResponse,
    SaleSimulationInput,
    SaleSimulationResponse,
    YearEndPlanResponse,
)
from plusvalo.features.tax.dependencies import PortfolioIdQuery

router = APIRouter(tags=["planning"])


@router.post("/sale-simulations")
def simulate_sale(body: SaleSimulationInput, data: PlanningDependency) -> SaleSimulationResponse:
    """Simulate a sale made today."""
    return sale_simulations.simulate_sale(data, body)


@router.post("/purchase-checks")
def check_purchase(body: PurchaseCheckInput, data: PlanningDependency) -> PurchaseCheckResponse:
    """Return the losses that a purchase would defer and the releases that it would cancel."""
    return purchase_checks.check_purchase(data, body)


@router.get("/year-end-plan")
def get_year_end_plan(
    data: PlanningDependency, portfolio_id: PortfolioIdQuery = None
) -> YearEndPlanResponse:
    return year_end_plans.build_plan(data, portfolio_id)


@router.post("/year-end-plan/simulations")
def simulate_plan_selection(
    body: PlanSelectionInput, data: PlanningDependency
) -> PlanSelectionResponse:
    """Return the combined effect of the plan's loss sales of `assetIds`."""
    return year_end_plans.simulate_selection(data, body)
