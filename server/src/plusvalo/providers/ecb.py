"""The European Central Bank's euro reference rates."""

import csv
import io
import re
import zipfile
import zlib
from datetime import date
from decimal import Decimal
from http import HTTPStatus
from typing import Protocol

import httpx2
from pydantic_settings import BaseSettings

from plusvalo.domain.fx_rates import FxRate
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.http import send_request

_HISTORY_FILE_NAME = "eurofxref-hist.csv"
_CURRENCY_PATTERN = re.compile("[A-Z]{3}")


class FxRateProvider(Protocol):
    def fetch_rates(self) -> list[FxRate]:
        """Return every published fixing, or raise ProviderError."""


class EcbSettings(BaseSettings):
    ecb_rates_url: str = "https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist.zip"
    ecb_timeout_seconds: float = 30


class EcbRateProvider:
    def __init__(self, client: httpx2.Client, settings: EcbSettings) -> None:
        self._client = client
        self._settings = settings

    def fetch_rates(self) -> list[FxRate]:
        request = self._client.build_request("GET", self._settings.ecb_rates_url)
        response = send_request(
            self._client, request, timeout_seconds=self._settings.ecb_timeout_seconds
        )
        if response.status_code != HTTPStatus.OK:
            raise ProviderError(f"The ECB answered HTTP {response.status_code}")
        return parse_history_archive(response.content)


def parse_history_archive(content: bytes) -> list[FxRate]:
    """Parse the ECB's zipped CSV, which has a row per day and a column per currency."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            lines = archive.read(_HISTORY_FILE_NAME).decode().splitlines()
        rates = [rate for row in csv.DictReader(lines, restval="") for rate in _parse_row(row)]
    except (
        zipfile.BadZipFile,
        zlib.error,
        csv.Error,
        KeyError,
        ValueError,
        ArithmeticError,
    ) as error:
        raise ProviderError(f"The ECB history file is unreadable: {error!r}") from error
    if not rates:
        raise ProviderError("The ECB history file holds no rates")
    return rates


def _parse_row(row: dict[str, str]) -> list[FxRate]:
    fixing_date = date.fromisoformat(row.pop("Date"))
    rates = [
        FxRate(fixing_date, currency, Decimal(value))
        for currency, value in row.items()
        if currency and value != "N/A"
    ]
    if not all(rate.eur_rate.is_finite() and rate.eur_rate > 0 for rate in rates):
        raise ValueError(f"a rate of {fixing_date} is not a positive number")
    if not all(_CURRENCY_PATTERN.fullmatch(rate.currency) for rate in rates):
        raise ValueError("a column name is not a currency code")
    return rates
