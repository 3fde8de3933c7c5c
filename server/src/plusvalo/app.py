import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import anyio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from plusvalo.context import AppContext
from plusvalo.core.error_handlers import ErrorResponse, register_error_handlers
from plusvalo.features.keys.service import verify_keys
from plusvalo.routers import ROUTERS

MAX_BODY_BYTES = 1_000_000
# A ledger is many long-lived objects, which the default threshold would scan again and again.
_GARBAGE_COLLECTION_THRESHOLD = 100_000


def create_api() -> FastAPI:
    """Create the routes and middleware. This alone is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Plusvalo",
        version=version("plusvalo"),
        lifespan=_manage_lifespan,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Refusal or failure"}},
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(GZipMiddleware, minimum_size=2000, compresslevel=1)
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
    gc.set_threshold(_GARBAGE_COLLECTION_THRESHOLD)
    yield
    context.engine.dispose()
