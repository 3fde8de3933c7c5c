"""One JSON price API, read through the JMESPath expressions of its configuration."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal, InvalidOperation
from typing import Annotated

import jmespath
from jmespath.exceptions import JMESPathError
from pydantic import BaseModel, BeforeValidator, ConfigDict, StringConstraints, ValidationError

from plusvalo.domain.values import CurrencyCode, Isin
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.config import HistoryConfig, SourceConfig
from plusvalo.providers.market_data.endpoint import Endpoint, build_listing_placeholders
from plusvalo.providers.market_data.protocol import Listing

_ONE_DAY = timedelta(days=1)
_MIN_CLOSE = Decimal("1e-18")
_MAX_CLOSE = Decimal("1e15")


def _normalize_currency(code: object) -> object:
    """Upper-case `code`. GBp is pence, which upper-casing would turn into pounds."""
    if not isinstance(code, str):
        return code
    return "GBX" if code == "GBp" else code.upper()


_Text = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=150, pattern=r"^[^\x00-\x1f\x7f]+$")
]
_EMPTY_AS_NONE = BeforeValidator(lambda value: value or None)


class _SearchResult(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    symbol: _Text
    name: _Text
    type: str
    currency: Annotated[CurrencyCode, BeforeValidator(_normalize_currency)]
    ticker: Annotated[_Text | None, _EMPTY_AS_NONE] = None
    isin: Annotated[Isin | None, _EMPTY_AS_NONE] = None


class PriceSource:
    def __init__(self, name: str, config: SourceConfig, endpoint: Endpoint) -> None:
        self._name = name
        self._config = config
        self._endpoint = endpoint

    def fetch_closes(
        self, listing: Listing, start_date: date | None, end_date: date
    ) -> dict[date, Decimal]:
        """Read windows from the newest to the oldest, until the instrument's history ends."""
        config = self._config.history
        earliest_date = end_date - timedelta(days=config.max_history_days - 1)
        start_date = max(start_date or earliest_date, earliest_date)
        closes: dict[date, Decimal] = {}
        for window in _list_windows(start_date, end_date, config.max_days_per_request):
            values = build_listing_placeholders(listing) | _build_window_placeholders(*window)
            window_closes = _parse_closes(self._fetch_json(config.url, values), config)
            if closes and not window_closes:
                break
            closes = window_closes | closes
        return {day: closes[day] for day in sorted(closes) if start_date <= day <= end_date}

    def search_listings(self, query: str, is_interactive: bool) -> list[Listing]:
        """Return the results of a type in `type_map`, without the incomplete ones."""
        config = self._config.search
        if config is None:
            return []
        body = self._fetch_json(config.url, {"query": query}, is_interactive)
        listings = []
        for item in _extract_list(config.results_path, body, "results_path"):
            try:
                result = _SearchResult.model_validate(item)
            except ValidationError:
                continue
            if result.type in config.type_map:
                listings.append(
                    Listing(
                        quote_source_id=f"{self._name}:{result.symbol}",
                        name=result.name,
                        currency=result.currency,
                        type=config.type_map[result.type],
                        ticker=result.ticker,
                        isin=result.isin,
                    )
                )
        return listings

    def _fetch_json(
        self, url_template: str, values: dict[str, object], is_interactive: bool = False
    ) -> object:
        response = self._endpoint.fetch_response(
            url_template, values, is_interactive=is_interactive
        )
        body: object = response.parse_json()
        # The source's message is not quoted, because it can repeat the API key.
        if _evaluate_expression(self._config.error_path, body, "error_path"):
            raise ProviderError(f"error_path matches the response of source {self._name}")
        return body


def _list_windows(
    start_date: date, end_date: date, max_day_count: int | None
) -> Iterator[tuple[date, date]]:
    while end_date >= start_date:
        window_start = start_date
        if max_day_count:
            window_start = max(start_date, end_date - timedelta(days=max_day_count - 1))
        yield window_start, end_date
        end_date = window_start - _ONE_DAY


def _build_window_placeholders(start_date: date, end_date: date) -> dict[str, object]:
    return {
        "start_date": start_date,
        "end_date": end_date,
        "start_epoch": int(datetime.combine(start_date, time.min, UTC).timestamp()),
        "end_epoch": int(datetime.combine(end_date, time(23, 59, 59), UTC).timestamp()),
        "day_count": (end_date - start_date).days + 1,
    }


def _evaluate_expression(expression: str | None, body: object, setting_name: str) -> object:
    try:
        return jmespath.search(expression, body) if expression else None
    except JMESPathError:
        raise ProviderError(f"{setting_name} does not fit the response") from None


def _extract_list(expression: str, body: object, setting_name: str) -> list[object]:
    result = _evaluate_expression(expression, body, setting_name)
    if not isinstance(result, list):
        raise ProviderError(f"{setting_name} does not yield a list")
    return result


def _parse_closes(body: object, config: HistoryConfig) -> dict[date, Decimal]:
    """Return the last valid close of each date in `body`."""
    if _evaluate_expression(config.empty_path, body, "empty_path"):
        return {}
    timestamps = _extract_list(config.dates_path, body, "dates_path")
    values = _extract_list(config.closes_path, body, "closes_path")
    if len(timestamps) != len(values):
        raise ProviderError(
            f"dates_path yields {len(timestamps)} values and closes_path {len(values)}"
        )
    points = sorted(
        (_parse_timestamp(timestamp, config), close)
        for timestamp, value in zip(timestamps, values, strict=True)
        if (close := _parse_close(value)) is not None
    )
    return {timestamp.date(): close for timestamp, close in points}


def _parse_close(value: object) -> Decimal | None:
    if value is None or value == "":
        return None
    try:
        close = Decimal(str(value))
    except InvalidOperation:
        raise ProviderError("closes_path yields a value that is not a number") from None
    return close if close.is_finite() and _MIN_CLOSE <= close < _MAX_CLOSE else None


def _parse_timestamp(value: object, config: HistoryConfig) -> datetime:
    """Return the time of a close in the source's time zone."""
    try:
        if config.date_format == "iso":
            parsed = datetime.fromisoformat(str(value))
            timestamp = parsed.replace(tzinfo=parsed.tzinfo or config.timezone)
        else:
            divisor = 1000 if config.date_format == "epoch_milliseconds" else 1
            timestamp = datetime.fromtimestamp(float(str(value)) / divisor, UTC)
        timestamp = timestamp.astimezone(config.timezone)
        if config.midnight_is_previous_close and timestamp.time() == time.min:
            timestamp -= timedelta(microseconds=1)
    except (ValueError, OverflowError, OSError):
        raise ProviderError(f"dates_path yields a value that is not {config.date_format}") from None
    return timestamp
