"""GET requests to one configured host, with its key, headers and request limit."""

import time
from collections import deque
from collections.abc import Mapping
from http import HTTPStatus
from threading import Lock
from urllib.parse import quote

import httpx2

from plusvalo.providers.errors import ProviderError
from plusvalo.providers.http import HttpResponse, send_request
from plusvalo.providers.market_data.config import EndpointConfig
from plusvalo.providers.market_data.protocol import Listing

_WINDOW_SECONDS = 60
INTERACTIVE_TIMEOUT_SECONDS = 4


class RequestLimiter:
    """A sliding-window limit on the requests of one process."""

    def __init__(self, requests_per_minute: int) -> None:
        self._request_times: deque[float] = deque(maxlen=requests_per_minute)
        self._lock = Lock()

    def reserve_request(self, now: float, can_wait: bool) -> float:
        """Reserve the next request and return the seconds to wait before sending it."""
        with self._lock:
            is_full = len(self._request_times) == self._request_times.maxlen
            delay = max(self._request_times[0] + _WINDOW_SECONDS - now, 0) if is_full else 0
            if delay and not can_wait:
                raise ProviderError("The request would exceed requests_per_minute")
            self._request_times.append(now + delay)
            return delay


class Endpoint:
    def __init__(
        self, client: httpx2.Client, config: EndpointConfig, environment: Mapping[str, str]
    ) -> None:
        variable = config.api_key_variable
        if variable and not environment.get(variable):
            raise ValueError(f"api_key_variable names {variable}, which is not set")
        self._client = client
        self._api_key = environment[variable] if variable else ""
        self._headers = {
            name: value.format(api_key=self._api_key) for name, value in config.headers.items()
        }
        self._limiter = RequestLimiter(config.requests_per_minute)

    def fetch_response(
        self,
        url_template: str,
        values: Mapping[str, object],
        *,
        etag: str | None = None,
        is_interactive: bool = False,
    ) -> HttpResponse:
        """Return a 200 or 304 response. An interactive request neither waits nor retries."""
        encoded_values = {
            name: quote(str(value), safe="")
            for name, value in {**values, "api_key": self._api_key}.items()
        }
        request = self._client.build_request(
            "GET",
            url_template.format_map(encoded_values),
            headers=self._headers | ({"If-None-Match": etag} if etag else {}),
        )
        time.sleep(self._limiter.reserve_request(time.monotonic(), can_wait=not is_interactive))
        if is_interactive:
            response = send_request(
                self._client, request, timeout_seconds=INTERACTIVE_TIMEOUT_SECONDS, attempt_count=1
            )
        else:
            response = send_request(self._client, request)
        if response.status_code not in (HTTPStatus.OK, HTTPStatus.NOT_MODIFIED):
            raise ProviderError(f"The source answered HTTP {response.status_code}")
        return response


def build_listing_placeholders(listing: Listing) -> dict[str, object]:
    symbol = listing.quote_source_id.partition(":")[2]
    return {
        "symbol": symbol,
        "ticker": listing.ticker or symbol,
        "isin": listing.isin or "",
        "name": listing.name,
        "currency": listing.currency,
    }
