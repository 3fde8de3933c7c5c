"""The production API: `uvicorn --factory plusvalo.main:create_production_app`."""

from fastapi import FastAPI

from plusvalo.app import create_app
from plusvalo.production import create_production_context


def create_production_app() -> FastAPI:
    return create_app(create_production_context())
