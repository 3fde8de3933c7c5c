"""HTTP requests to outside services, with retries, a deadline and a size limit."""

import json
import time
from dataclasses import dataclass
from decimal import Decimal
from http import HTTPStatus
from typing import Any

import httpx2
import stamina

from plusvalo.providers.errors import ProviderError

_ATTEMPT_COUNT = 3
_MAX_RETRY_AFTER_SECONDS = 10
_DEFAULT_MAX_RESPONSE_BYTES = 10_000_000


@dataclass(frozen=True)
class HttpResponse:
    status_code: int
    headers: httpx2.Headers
    content: bytes

    def parse_json(self) -> Any:  # noqa: ANN401 (the caller validates the shape)
        """Parse the body, with fractional numbers as `Decimal`."""
        try:
            return json.loads(self.content, parse_float=Decimal)
        except (ValueError, ArithmeticError, RecursionError):
            raise ProviderError(f"The HTTP {self.status_code} response is not JSON") from None


class _RetryableError(ProviderError):
    def __init__(self, message: str, retry_after: str = "") -> None:
        super().__init__(message)
        self.retry_after = retry_after


def _get_retry_delay(error: BaseException) -> bool | float:
    """Return False to stop, True for exponential backoff, or a delay in seconds."""
    if not isinstance(error, _RetryableError):
        return False
    if error.retry_after.isdecimal():
        return min(float(error.retry_after), _MAX_RETRY_AFTER_SECONDS)
    return True


def send_request(
    client: httpx2.Client,
    request: httpx2.Request,
    *,
    timeout_seconds: float = 20,
    max_response_bytes: int = _DEFAULT_MAX_RESPONSE_BYTES,
    attempt_count: int = _ATTEMPT_COUNT,
) -> HttpResponse:
    """Send `request`, retrying connection errors, timeouts, 429 and 5xx.

    Raises ProviderError after `attempt_count` failures. Any other status is returned.
    `timeout_seconds` limits each attempt as a whole.
    """
    request.extensions["timeout"] = httpx2.Timeout(timeout_seconds).as_dict()

    # The function takes no arguments because stamina logs them, and a URL can hold a key.
    @stamina.retry(on=_get_retry_delay, attempts=attempt_count, timeout=None)
    def send_attempt() -> HttpResponse:
        try:
            response = _read_response(client, request, timeout_seconds, max_response_bytes)
        except httpx2.HTTPError as error:
            raise _RetryableError(f"The request failed with {type(error).__name__}") from None
        status_code = response.status_code
        if status_code == HTTPStatus.TOO_MANY_REQUESTS or status_code >= 500:
            retry_after = response.headers.get("Retry-After", "")
            raise _RetryableError(f"The service answered HTTP {status_code}", retry_after)
        return response

    return send_attempt()


def _read_response(
    client: httpx2.Client, request: httpx2.Request, timeout_seconds: float, max_response_bytes: int
) -> HttpResponse:
    deadline = time.monotonic() + timeout_seconds
    response = client.send(request, stream=True)
    content = bytearray()
    try:
        for chunk in response.iter_bytes():
            content += chunk
            if len(content) > max_response_bytes:
                raise ProviderError(f"The response exceeds {max_response_bytes=}")
            if time.monotonic() > deadline:
                raise _RetryableError(f"The response took longer than {timeout_seconds=}")
    finally:
        response.close()
    return HttpResponse(response.status_code, response.headers, bytes(content))
