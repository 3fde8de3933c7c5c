"""Writes the app's demo data: the real server's responses for the sample history."""

import sys
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from pathlib import Path

from fastapi.testclient import TestClient

from dev import databases
from dev.clock import FixedClock
from dev.demo.history import get_sample_id
from dev.demo.recorder import Recorder
from dev.demo.requests import record_screens
from dev.demo.sample_login import seed_sample_login
from dev.demo.summarizer import DemoSummarizer
from dev.environment import create_development_environment
from plusvalo.app import create_app
from plusvalo.context import AppContext
from plusvalo.domain.languages import Language
from plusvalo.features.alerts.jobs import evaluate_alerts
from plusvalo.features.auth.sessions import create_session_token
from plusvalo.features.fx_rates.service import refresh_fx_rates
from plusvalo.features.market_data.jobs import refresh_market_data

OUTPUT_PATH = Path(__file__).parents[3] / "src" / "demo" / "responses.json"
MAX_OUTPUT_BYTES = 300_000
# A Friday within the packaged ECB history, late enough in the year for the planner to matter.
RECORDING_TIME = datetime(2026, 11, 20, 18, tzinfo=UTC)

_FIRE_INPUTS = {
    "annualSpend": "21000",
    "monthlySaving": "900",
    "realReturn": "0.05",
    "withdrawalRate": "0.04",
}
_ALERT_RULES = [
    {"kind": "portfolio_drop", "threshold": "0.05"},
    {"kind": "price_below", "assetId": str(get_sample_id("world-etf")), "threshold": "100"},
    {"kind": "price_above", "assetId": str(get_sample_id("apple")), "threshold": "280"},
]


def _create_client(context: AppContext) -> TestClient:
    user_id = seed_sample_login(context, "demo@example.com")
    with context.session_factory.begin() as session:
        token = create_session_token(session, context, user_id)
    return TestClient(create_app(context), headers={"Authorization": f"Bearer {token}"})


def _prepare_account(client: TestClient, context: AppContext, clock: FixedClock) -> None:
    refresh_fx_rates(context)
    client.put(f"/follows/{get_sample_id('inditex')}").raise_for_status()
    client.put("/fire-inputs", json=_FIRE_INPUTS).raise_for_status()
    refresh_market_data(context)
    evaluate_alerts(context)
    for rule in _ALERT_RULES:
        # Rows with equal timestamps would be ordered by their random ids.
        clock.advance_time(timedelta(minutes=10))
        client.post("/alert-rules", json=rule).raise_for_status()
        evaluate_alerts(context)


def _record_texts(recorder: Recorder, context: AppContext, clock: FixedClock) -> None:
    """Record the responses that depend on the account's language."""
    for language in Language:
        clock.advance_time(timedelta(minutes=10))
        recorder.client.patch("/account", json={"language": language}).raise_for_status()
        recorder.client.post("/summaries").raise_for_status()
        recorder.record_get("/summaries/latest", language=[language])
        if language in (Language.SPANISH, Language.ENGLISH):
            refresh_market_data(context)
            recorder.record_get("/news", language=[language])


def record_demo(database_url: str) -> str:
    databases.migrate_database(database_url)
    clock = FixedClock(RECORDING_TIME)
    context = create_development_environment(database_url, clock).context
    context = replace(context, providers=replace(context.providers, summarizer=DemoSummarizer()))
    with _create_client(context) as client:
        _prepare_account(client, context, clock)
        recorder = Recorder(client)
        record_screens(recorder)
        _record_texts(recorder, context, clock)
    return recorder.dump_recording(clock.get_today())


def main() -> None:
    with databases.create_temporary_database() as database_url:
        recording = record_demo(database_url).encode()
    if len(recording) >= MAX_OUTPUT_BYTES:
        sys.exit(f"The demo has {len(recording)} bytes; MAX_OUTPUT_BYTES is {MAX_OUTPUT_BYTES}")
    OUTPUT_PATH.write_bytes(recording)
    print(f"Wrote {len(recording)} bytes to {OUTPUT_PATH.name}")


if __name__ == "__main__":
    main()
