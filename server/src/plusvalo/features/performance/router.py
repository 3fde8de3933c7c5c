from fastapi import APIRouter

from plusvalo.features.performance import asset_router, dividend_router, portfolio_router

router = APIRouter(tags=["performance"])
router.include_router(portfolio_router.router)
router.include_router(asset_router.router)
router.include_router(dividend_router.router)
