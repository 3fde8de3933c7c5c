from dataclasses import replace

import pytest
from apscheduler.schedulers.background import BackgroundScheduler

from plusvalo import scheduler
from plusvalo.core.clock import Clock
from plusvalo.features.fx_rates.service import refresh_fx_rates
from plusvalo.providers.ecb import EcbRateProvider, EcbSettings
from plusvalo.providers.errors import ProviderError
from tests.support.api_user import get_refusal
from tests.support.ecb_files import build_archive
from tests.support.importer import wait_until


@pytest.fixture
def clock():
    """APScheduler compares run times with the real time."""
    return Clock()


@pytest.fixture
def ecb_settings(scripted_server):
    scripted_server.set_response(build_archive())
    return EcbSettings(ecb_rates_url=scripted_server.url)


@pytest.fixture
def providers(providers, http_client, ecb_settings):
    return replace(providers, fx_rate_provider=EcbRateProvider(http_client, ecb_settings))


@pytest.fixture
def start_scheduler(context, scripted_server, monkeypatch):
    monkeypatch.setattr(scheduler, "RETRY_INTERVAL_SECONDS", 0.1)
    background_scheduler = BackgroundScheduler(timezone="UTC")
    yield lambda: scheduler.start_scheduler(background_scheduler, context)
    scripted_server.resume_event.set()
    background_scheduler.shutdown()


def get_dollar_rate(user):
    return user.get_json("/fx", date="2025-03-03", currency="USD")["eurRate"]


@pytest.mark.parametrize(
    "content",
    [
        "<html>Maintenance</html>",
        b"",
        build_archive()[:-30],
        build_archive("Date,USD,\n2025-03-03,2,\n2025-03-02,-1,\n"),
        build_archive("Date,USD,\n" + "9" * 200_000),
        build_archive("Date,US dollar,\n2025-03-03,2,\n"),
    ],
    ids=["html", "empty", "truncated", "negative rate", "oversized field", "invalid currency"],
)
def test_invalid_file_keeps_the_stored_rates(user, context, scripted_server, content):
    refresh_fx_rates(context)
    scripted_server.set_response(content)

    with pytest.raises(ProviderError):
        refresh_fx_rates(context)

    assert get_dollar_rate(user) == "1.0465"


def test_hanging_download_times_out(context, scripted_server, ecb_settings):
    ecb_settings.ecb_timeout_seconds = 0.05
    scripted_server.resume_event.clear()

    with pytest.raises(ProviderError, match="Timeout"):
        refresh_fx_rates(context)


def test_api_answers_while_a_download_hangs(user, context, scripted_server, start_scheduler):
    refresh_fx_rates(context)
    scripted_server.resume_event.clear()

    start_scheduler()
    wait_until(lambda: len(scripted_server.requests) > 1)

    assert get_dollar_rate(user) == "1.0465"


def test_failed_first_download_is_retried_before_its_next_scheduled_run(
    client, scripted_server, start_scheduler, caplog
):
    scripted_server.set_response("<html>Maintenance</html>")
    start_scheduler()
    wait_until(lambda: "Job refresh_fx_rates failed" in caplog.text)
    assert get_refusal(client.get("/health")) == (503, "service_unavailable")

    scripted_server.set_response(build_archive())

    assert wait_until(lambda: client.get("/health").is_success)
