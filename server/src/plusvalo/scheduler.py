"""The scheduler process: `python -m plusvalo.scheduler`."""

import logging
import signal
from contextlib import suppress

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.base import BaseScheduler
from apscheduler.schedulers.blocking import BlockingScheduler
from sqlalchemy import func, select

from plusvalo.context import AppContext
from plusvalo.features.keys.service import verify_keys
from plusvalo.jobs import JOBS, Job
from plusvalo.production import create_production_context
from plusvalo.providers.errors import ProviderError

logger = logging.getLogger("plusvalo.scheduler")

# A running job holds two database connections: one for its lock and one for its work.
_CONCURRENT_JOB_COUNT = 4
RETRY_INTERVAL_SECONDS = 60


def run_job(context: AppContext, job: Job) -> None:
    """Run `job`, unless another scheduler is running it."""
    job_name = job.function.__name__
    with context.engine.begin() as lock_connection:
        lock_query = select(func.pg_try_advisory_xact_lock(func.hashtext(job_name)))
        if lock_connection.scalar(lock_query):
            job.function(context)


class _JobRunner:
    """Remembers failed jobs, so that an hourly or daily job need not wait for its next run."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._failed_jobs: set[Job] = set()

    def attempt_job(self, job: Job) -> None:
        self._failed_jobs.discard(job)
        try:
            run_job(self._context, job)
        except ProviderError as error:
            logger.error("Job %s failed: %s", job.function.__name__, error)
            self._failed_jobs.add(job)
        except Exception:
            logger.exception("Job %s failed", job.function.__name__)
            self._failed_jobs.add(job)

    def retry_failed_jobs(self) -> None:
        for job in list(self._failed_jobs):
            self.attempt_job(job)


def start_scheduler(scheduler: BaseScheduler, context: AppContext) -> None:
    runner = _JobRunner(context)
    scheduler.add_executor(ThreadPoolExecutor(_CONCURRENT_JOB_COUNT))
    for job in JOBS:
        scheduler.add_job(
            runner.attempt_job,
            job.trigger,
            args=[job],
            name=job.function.__name__,
            next_run_time=context.clock.get_now(),
            misfire_grace_time=None,
            coalesce=True,
        )
    scheduler.add_job(
        runner.retry_failed_jobs,
        "interval",
        seconds=RETRY_INTERVAL_SECONDS,
        misfire_grace_time=None,
    )
    scheduler.start()


def main() -> None:
    context = create_production_context()
    with context.session_factory.begin() as session:
        verify_keys(session)
    # SIGTERM then acts like Ctrl+C: the running jobs finish before the process exits.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        start_scheduler(BlockingScheduler(timezone="UTC"), context)


if __name__ == "__main__":
    main()
