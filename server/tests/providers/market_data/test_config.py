import pytest

from plusvalo.providers.market_data.adapter import create_market_data_provider
from plusvalo.providers.market_data.config import MarketDataConfig, MarketDataSettings


@pytest.fixture
def example_settings(pytestconfig):
    path = pytestconfig.rootpath / "market-data.example.toml"
    return MarketDataSettings(market_data_config_path=path)


def test_example_file_configures_the_three_indices(http_client, example_settings, monkeypatch):
    monkeypatch.setenv("EQUITIES_API_KEY", "key")

    provider = create_market_data_provider(http_client, example_settings)

    assert [item.name for item in provider.benchmarks] == ["IBEX 35", "S&P 500", "MSCI World"]


def test_missing_key_stops_the_startup(http_client, example_settings, monkeypatch):
    monkeypatch.delenv("EQUITIES_API_KEY", raising=False)

    with pytest.raises(ValueError, match="EQUITIES_API_KEY"):
        create_market_data_provider(http_client, example_settings)


def test_there_is_no_provider_without_a_file(http_client):
    settings = MarketDataSettings(market_data_config_path=None)

    assert create_market_data_provider(http_client, settings) is None


@pytest.mark.parametrize(
    "history",
    [
        {"dates_path": "map(&date"},
        {"url": "https://vendor.example/{simbol}"},
        {"url": "https://{symbol}.example/"},
        {"timezone": "Madrid"},
        {"close_path": "c"},
    ],
)
def test_invalid_setting_is_named(create_provider, history):
    with pytest.raises(ValueError, match=f"history.{next(iter(history))}"):
        create_provider(history)


def test_benchmark_needs_a_configured_source():
    benchmarks = {"Index": {"quote_source_id": "missing:X", "currency": "EUR"}}

    with pytest.raises(ValueError, match="unknown source 'missing'"):
        MarketDataConfig(sources={}, benchmarks=benchmarks)
