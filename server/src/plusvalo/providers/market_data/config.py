"""The operator's description of the price and news sources; see docs/market-data.md."""

import tomllib
from pathlib import Path
from string import Formatter
from typing import Annotated, Literal, Self
from zoneinfo import ZoneInfo

import jmespath
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, FilePath, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from plusvalo.domain.assets import AssetType
from plusvalo.domain.values import CurrencyCode


class MarketDataSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    market_data_config_path: FilePath | None = None


def _validate_expression(expression: str) -> str:
    jmespath.compile(expression)
    return expression


def _allow_placeholders(*names: str) -> AfterValidator:
    allowed_names = {"api_key", *names}

    def validate_template(template: str) -> str:
        for _, name, _, _ in Formatter().parse(template):
            if name is not None and name not in allowed_names:
                raise ValueError(f"placeholder {{{name}}} is not one of {sorted(allowed_names)}")
        return template

    return AfterValidator(validate_template)


_Expression = Annotated[str, AfterValidator(_validate_expression)]
_Url = Annotated[str, Field(pattern=r"^https?://[^/?#{}]+([/?]|$)")]
_LISTING_PLACEHOLDERS = ("symbol", "ticker", "isin", "name", "currency")
_WINDOW_PLACEHOLDERS = ("start_date", "end_date", "start_epoch", "end_epoch", "day_count")


class _ConfigModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True, hide_input_in_errors=True)


class EndpointConfig(_ConfigModel):
    """`api_key_variable` names the environment variable that replaces `{api_key}`."""

    api_key_variable: str | None = None
    headers: dict[str, Annotated[str, _allow_placeholders()]] = {}
    requests_per_minute: int = Field(default=60, ge=1)


class HistoryConfig(_ConfigModel):
    url: Annotated[_Url, _allow_placeholders(*_LISTING_PLACEHOLDERS, *_WINDOW_PLACEHOLDERS)]
    dates_path: _Expression
    closes_path: _Expression
    empty_path: _Expression | None = None
    date_format: Literal["iso", "epoch_seconds", "epoch_milliseconds"] = "iso"
    timezone: ZoneInfo = ZoneInfo("UTC")
    midnight_is_previous_close: bool = False
    max_days_per_request: int | None = Field(default=None, ge=30)
    max_history_days: int = Field(default=7305, ge=30, le=18_000)


class SearchConfig(_ConfigModel):
    url: Annotated[_Url, _allow_placeholders("query")]
    results_path: _Expression
    type_map: dict[str, AssetType] = {asset_type.value: asset_type for asset_type in AssetType}


class SourceConfig(EndpointConfig):
    error_path: _Expression | None = None
    history: HistoryConfig
    search: SearchConfig | None = None


class BenchmarkConfig(_ConfigModel):
    quote_source_id: str
    currency: CurrencyCode


class NewsConfig(EndpointConfig):
    url: Annotated[_Url, _allow_placeholders(*_LISTING_PLACEHOLDERS, "language")]


class MarketDataConfig(_ConfigModel):
    refresh_interval_minutes: int = Field(default=60, ge=5)
    sources: dict[Annotated[str, Field(pattern=r"^[\w-]+$")], SourceConfig]
    benchmarks: dict[str, BenchmarkConfig] = {}
    news: NewsConfig | None = None

    @model_validator(mode="after")
    def validate_benchmark_sources(self) -> Self:
        for name, benchmark in self.benchmarks.items():
            source_name = benchmark.quote_source_id.partition(":")[0]
            if source_name not in self.sources:
                raise ValueError(f"benchmark {name!r} names the unknown source {source_name!r}")
        return self


def load_market_data_config(path: Path) -> MarketDataConfig:
    return MarketDataConfig.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
