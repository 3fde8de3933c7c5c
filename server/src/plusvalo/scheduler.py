"""The scheduler process: `python -m plusvalo.scheduler`."""

import logging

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


def run_job(context: AppContext, job: Job) -> None:
    """Run `job`, unless another scheduler is running it."""
    job_name = job.function.__name__
    with context.engine.begin() as lock_connection:
        lock_query = select(func.pg_try_advisory_xact_lock(func.hashtext(job_name)))
        if not lock_connection.scalar(lock_query):
            return
        try:
            job.function(context)
        except ProviderError as error:
            logger.error("Job %s failed: %s", job_name, error)


def start_scheduler(scheduler: BaseScheduler, context: AppContext) -> None:
    scheduler.add_executor(ThreadPoolExecutor(_CONCURRENT_JOB_COUNT))
    for job in JOBS:
        scheduler.add_job(
            run_job,
            job.trigger,
            args=[context, job],
            name=job.function.__name__,
            next_run_time=context.clock.get_now(),
            misfire_grace_time=None,
            coalesce=True,
        )
    scheduler.start()


def main() -> None:
    context = create_production_context()
    with context.session_factory.begin() as session:
        verify_keys(session)
    start_scheduler(BlockingScheduler(timezone="UTC"), context)


if __name__ == "__main__":
    main()
