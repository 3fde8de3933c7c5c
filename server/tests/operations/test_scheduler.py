from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from apscheduler.triggers.interval import IntervalTrigger

from plusvalo.jobs import Job
from plusvalo.scheduler import run_job
from tests.support.ecb_files import build_archive
from tests.support.importer import wait_until
from tests.support.live_api import TIMEOUT_SECONDS

TRIGGER = IntervalTrigger(hours=1)


def test_second_scheduler_skips_a_job_that_is_running(context, second_context):
    callers, resume_event = [], Event()

    def wait_for_resume(caller):
        callers.append(caller)
        resume_event.wait(TIMEOUT_SECONDS)

    job = Job(wait_for_resume, TRIGGER)
    with ThreadPoolExecutor() as executor:
        executor.submit(run_job, context, job)
        wait_until(lambda: callers)
        run_job(second_context, job)
        resume_event.set()

    assert callers == [context]


def test_failed_job_releases_its_lock(context, second_context):
    def raise_error(_context):
        raise ValueError("job failed")

    for caller in (context, second_context):
        with pytest.raises(ValueError, match="job failed"):
            run_job(caller, Job(raise_error, TRIGGER))


def test_production_scheduler_loads_rates_and_stops_cleanly(
    client, scripted_server, start_production
):
    scripted_server.set_response(build_archive())

    process = start_production(["plusvalo.scheduler"])
    wait_until(lambda: client.get("/health").is_success)

    assert process.stop_process() == 0
    assert "ERROR" not in process.read_log()
