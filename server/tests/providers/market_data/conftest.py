import pytest

from plusvalo.providers.market_data.adapter import ConfiguredMarketDataProvider
from plusvalo.providers.market_data.config import MarketDataConfig


@pytest.fixture
def server(scripted_server):
    return scripted_server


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
