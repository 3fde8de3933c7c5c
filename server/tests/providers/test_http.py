from unittest.mock import Mock

import httpx2
import pytest

from plusvalo.providers.errors import ProviderError
from plusvalo.providers.http import send_request

URL = "https://service.test/prices?key=secret"


def send_to_handler(handler, **options):
    client = httpx2.Client(transport=httpx2.MockTransport(handler))
    return send_request(client, client.build_request("GET", URL), **options)


@pytest.mark.parametrize(
    "failure", [httpx2.Response(429), httpx2.Response(503), httpx2.ConnectError("refused")]
)
def test_transient_failure_is_retried(failure):
    handler = Mock(side_effect=[failure, httpx2.Response(200, text="ok")])

    assert send_to_handler(handler).content == b"ok"


def test_request_fails_after_three_attempts():
    handler = Mock(side_effect=lambda _request: httpx2.Response(500))

    with pytest.raises(ProviderError):
        send_to_handler(handler)

    assert handler.call_count == 3


def test_client_error_is_returned_without_a_retry():
    assert send_to_handler(Mock(side_effect=[httpx2.Response(401)])).status_code == 401


def test_oversized_response_is_refused():
    with pytest.raises(ProviderError, match="max_response_bytes=4"):
        send_to_handler(Mock(return_value=httpx2.Response(200, text="12345")), max_response_bytes=4)


def test_error_message_omits_the_url():
    with pytest.raises(ProviderError) as failure:
        send_to_handler(Mock(side_effect=httpx2.ReadTimeout(URL)))

    assert "secret" not in str(failure.value)
