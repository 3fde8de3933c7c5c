import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import anyio
from fastapi import FastAPI
from fastapi.concurrency import run_in_threadpool
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.exc import SQLAlchemyError

from plusvalo.context import AppContext
from plusvalo.core.error_handlers import ErrorResponse, register_error_handlers
from plusvalo.core.middleware import BodyLimitMiddleware, NoStoreMiddleware
from plusvalo.features.account.deletion import evict_deleted_ledgers
from plusvalo.features.keys.service import verify_keys
from plusvalo.routers import ROUTERS

logger = logging.getLogger(__name__)

MAX_BODY_BYTES = 1_000_000
EVICTION_INTERVAL_SECONDS = 60


def create_api() -> FastAPI:
    """Create the routes and middleware. This alone is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Plusvalo",
        version=version("plusvalo"),
        lifespan=_manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Refusal or failure"}},
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(GZipMiddleware, minimum_size=2000, compresslevel=1)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    with context.session_factory.begin() as session:
        verify_keys(session)
    app.state.connection_semaphore = anyio.Semaphore(context.settings.database_pool_size)
    eviction_task = asyncio.create_task(_run_eviction_loop(context))
    yield
    eviction_task.cancel()
    await asyncio.wait([eviction_task])
    context.engine.dispose()


async def _run_eviction_loop(context: AppContext) -> None:
    """Evict the ledgers of users whose deletion event this process missed."""
    while True:
        await asyncio.sleep(EVICTION_INTERVAL_SECONDS)
        try:
            await run_in_threadpool(evict_deleted_ledgers, context)
        except SQLAlchemyError:
            logger.exception("Evicting the ledgers of deleted users failed")
