from datetime import date
from decimal import Decimal

import httpx2
import pytest

from plusvalo.domain.fx_rates import FxRate
from plusvalo.providers.ecb import EcbRateProvider, EcbSettings
from plusvalo.providers.errors import ProviderError
from tests.support.ecb_files import build_archive


def fetch_rates(response):
    client = httpx2.Client(transport=httpx2.MockTransport(lambda _request: response))
    return EcbRateProvider(client, EcbSettings()).fetch_rates()


def test_history_file_yields_each_published_rate():
    archive = build_archive("Date,USD,RUB,\n2025-03-03,1.0465,N/A,\n2022-03-01,1.1162,117.201,\n")

    assert fetch_rates(httpx2.Response(200, content=archive)) == [
        FxRate(date(2025, 3, 3), "USD", Decimal("1.0465")),
        FxRate(date(2022, 3, 1), "USD", Decimal("1.1162")),
        FxRate(date(2022, 3, 1), "RUB", Decimal("117.201")),
    ]


@pytest.mark.parametrize(
    "csv_text",
    ["", "Day,USD,\n2025-03-03,1.1,\n", "Date,USD,\n2025-03-03,0,\n", "Date,USD,\n2025-03-03"],
    ids=["empty", "no date column", "zero rate", "truncated"],
)
def test_malformed_history_is_a_provider_error(csv_text):
    with pytest.raises(ProviderError):
        fetch_rates(httpx2.Response(200, content=build_archive(csv_text)))


def test_html_in_place_of_the_archive_is_a_provider_error():
    with pytest.raises(ProviderError, match="unreadable"):
        fetch_rates(httpx2.Response(200, text="<html>Maintenance</html>"))


def test_missing_file_is_a_provider_error():
    with pytest.raises(ProviderError, match="404"):
        fetch_rates(httpx2.Response(404))
