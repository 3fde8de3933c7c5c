from plusvalo.features.assets.router import router as assets_router
from plusvalo.features.auth.router import router as auth_router
from plusvalo.features.fx_rates.router import router as fx_rates_router
from plusvalo.features.health.router import router as health_router
from plusvalo.features.portfolios.router import router as portfolios_router
from plusvalo.features.transactions.router import router as transactions_router
from plusvalo.features.users.router import router as users_router

ROUTERS = [
    health_router,
    auth_router,
    users_router,
    portfolios_router,
    assets_router,
    transactions_router,
    fx_rates_router,
]
