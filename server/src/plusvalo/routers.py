from plusvalo.features.account.router import router as account_router
from plusvalo.features.alerts.router import router as alerts_router
from plusvalo.features.assets.router import router as assets_router
from plusvalo.features.auth.router import router as auth_router
from plusvalo.features.billing.router import router as billing_router
from plusvalo.features.events.router import router as events_router
from plusvalo.features.fire.router import router as fire_router
from plusvalo.features.fx_rates.router import router as fx_rates_router
from plusvalo.features.health.router import router as health_router
from plusvalo.features.imports.router import router as imports_router
from plusvalo.features.market_data.router import router as market_data_router
from plusvalo.features.passkeys.router import router as passkeys_router
from plusvalo.features.passkeys.well_known_router import router as well_known_router
from plusvalo.features.performance.router import router as performance_router
from plusvalo.features.planning.router import router as planning_router
from plusvalo.features.portfolios.router import router as portfolios_router
from plusvalo.features.push.router import router as push_router
from plusvalo.features.summaries.router import router as summaries_router
from plusvalo.features.tax.router import router as tax_router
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
    performance_router,
    market_data_router,
    fire_router,
    tax_router,
    planning_router,
    account_router,
    billing_router,
    passkeys_router,
    well_known_router,
    imports_router,
    alerts_router,
    push_router,
    summaries_router,
    events_router,
]
