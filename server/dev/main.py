"""The development API: `python -m dev.main`. Reads DATABASE_URL, HOST and PORT."""

import argparse
import os
import signal
import sys
from contextlib import nullcontext, suppress

import uvicorn
from apscheduler.schedulers.background import BackgroundScheduler
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev import databases
from dev.demo.sample_login import SAMPLE_EMAIL, seed_sample_login
from dev.emails import create_email_router
from dev.environment import create_development_environment
from dev.logins import FREE_EMAIL, PRO_EMAIL, seed_test_logins
from plusvalo.app import create_app
from plusvalo.core.clock import Clock
from plusvalo.core.logging_setup import configure_logging
from plusvalo.scheduler import start_scheduler

_BROWSER_PREVIEW_ORIGINS = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def serve_api(database_url: str) -> None:
    databases.create_database_if_missing(database_url)
    databases.migrate_database(database_url)
    environment = create_development_environment(database_url, Clock())
    context = environment.context
    seed_test_logins(context)
    seed_sample_login(context)
    app = create_app(context)
    app.include_router(create_email_router(environment.email_sender))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=_BROWSER_PREVIEW_ORIGINS,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    host, port = os.environ.get("HOST", "127.0.0.1"), int(os.environ.get("PORT", "8000"))
    print(f"API on http://{host}:{port}")
    print(f"Test logins: {FREE_EMAIL}, {PRO_EMAIL}, {SAMPLE_EMAIL}", flush=True)
    scheduler = BackgroundScheduler(timezone="UTC")
    scheduler.add_job(
        environment.market_data_provider.update_anchored_closes, "interval", seconds=5
    )
    start_scheduler(scheduler, context)
    try:
        uvicorn.run(app, host=host, port=port, log_config=None, timeout_graceful_shutdown=2)
    finally:
        scheduler.shutdown()


def check_database_server(database_url: str) -> None:
    try:
        databases.connect_to_server(database_url).close()
    except OperationalError:
        sys.exit(
            f"PostgreSQL does not accept a connection at {make_url(database_url)}. Start it, or "
            "set DATABASE_URL, for example postgresql://user:password@localhost/plusvalo_dev"
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it at exit"
    )
    is_temporary = parser.parse_args().temporary_database
    configure_logging()
    # SIGTERM then unwinds the stack like Ctrl+C, which drops a temporary database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    configured_url = databases.get_database_url()
    check_database_server(configured_url)
    database = (
        databases.create_temporary_database() if is_temporary else nullcontext(configured_url)
    )
    with suppress(KeyboardInterrupt), database as database_url:
        serve_api(database_url)


if __name__ == "__main__":
    main()
