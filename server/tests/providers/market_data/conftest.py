import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import httpx2
import pytest

from plusvalo.providers.market_data.adapter import ConfiguredMarketDataProvider
from plusvalo.providers.market_data.config import MarketDataConfig


class ScriptedServer(HTTPServer):
    """A loopback server that sends its queued responses in order, and repeats the last."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ScriptedHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.responses = []
        self.requests = []

    def queue_response(self, body, status_code=200, headers=None):
        content = body if isinstance(body, str) else json.dumps(body)
        self.responses.append((status_code, headers or {}, content.encode()))


class ScriptedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append(self)
        responses = self.server.responses
        status_code, headers, content = responses.pop(0) if len(responses) > 1 else responses[0]
        self.send_response_only(status_code)
        for name, value in {**headers, "Content-Length": str(len(content))}.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(content)


@pytest.fixture
def server():
    with ScriptedServer() as scripted_server:
        Thread(target=scripted_server.serve_forever, kwargs={"poll_interval": 0.005}).start()
        yield scripted_server
        scripted_server.shutdown()


@pytest.fixture(scope="module")
def http_client():
    with httpx2.Client(trust_env=False) as client:
        yield client


@pytest.fixture
def create_provider(server, http_client):
    def create_loopback_provider(history=None, source_names=("main",), **source_fields):
        source = {
            "api_key_variable": "API_KEY",
            "headers": {"Authorization": "Bearer {api_key}"},
            "history": {
                "url": server.url + "/eod/{symbol}?from={start_date}&to={end_date}",
                "dates_path": "map(&date, @)",
                "closes_path": "map(&close, @)",
                **(history or {}),
            },
            "search": {"url": server.url + "/search/{query}?key={api_key}", "results_path": "@"},
            **source_fields,
        }
        config = MarketDataConfig(
            sources=dict.fromkeys(source_names, source),
            news={"url": server.url + "/rss?q={name}&lang={language}"},
        )
        return ConfiguredMarketDataProvider(http_client, config, {"API_KEY": "secret-key"})

    return create_loopback_provider
