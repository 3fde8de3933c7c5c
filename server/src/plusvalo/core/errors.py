"""Refusals. The app translates `code` with `params`; `message` is for programmers."""

from http import HTTPStatus
from typing import ClassVar

from pydantic.alias_generators import to_camel


class ApiError(Exception):
    """A request that is well-formed but not acceptable. `params` are sent in camelCase."""

    status_code: ClassVar[HTTPStatus] = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, code: str, message: str, **params: str | int) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.params = {to_camel(name): value for name, value in params.items()}


class UnauthorizedError(ApiError):
    """The app returns to Sign-in on this status, so only the session check raises it."""

    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("unauthorized", "The bearer token is missing, expired or revoked")


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} {resource_id} does not exist")


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class TooManyRequestsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
