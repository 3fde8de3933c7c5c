"""Converts every failure to the `{code, message, params}` body."""

import logging
from http import HTTPStatus

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from plusvalo.core.errors import ApiError
from plusvalo.core.schemas import ApiModel
from plusvalo.domain.transactions import DETAILS_ERROR_CODES

logger = logging.getLogger(__name__)

# Python 3.13 renamed this status.
BODY_TOO_LARGE_CODE = "request_entity_too_large"


class ErrorResponse(ApiModel):
    code: str
    message: str
    params: dict[str, str | int]


def build_error_response(
    status_code: int, code: str, message: str, params: dict[str, str | int] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, params=params or {})
    return JSONResponse(body.model_dump(), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.message, error.params)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        reason = first_error["type"]
        location = [str(part) for part in first_error["loc"]]
        return build_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            reason if reason in DETAILS_ERROR_CODES else "invalid_request",
            f"{'.'.join(location)}: {first_error['msg']}",
            {"field": location[-1], "reason": reason},
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        is_too_large = status == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        code = BODY_TOO_LARGE_CODE if is_too_large else status.name.lower()
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    @app.exception_handler(psycopg.OperationalError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable: %s", error)
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "The database is unavailable"
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The request failed unexpectedly"
        )
