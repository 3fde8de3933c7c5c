"""Runs import jobs in the background of one API process.

The uploaded files exist only in this process's memory. It therefore renews a lease on each of its
batches, and any process reports a batch whose lease has expired as failed.
"""

import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event, Thread
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.exc import SQLAlchemyError

from plusvalo.context import AppContext
from plusvalo.features.imports.batches import fail_parsing_batches
from plusvalo.features.imports.models import ImportBatchRecord
from plusvalo.features.imports.parsing.job import ImportJob, run_import_job
from plusvalo.features.imports.parsing.parser_pool import PARSER_POOL, PARSER_PROCESS_COUNT

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(seconds=15)
_LEASE_RENEWAL_SECONDS = 3
_EXTRACTION_THREAD_COUNT = 4


class ImportWorker:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._byte_count_by_batch_id: dict[UUID, int] = {}
        self._stop_event = Event()
        # An AI import waits for the model for minutes, so it must not delay the other imports.
        self._parsing_executor = ThreadPoolExecutor(PARSER_PROCESS_COUNT, "import")
        self._extraction_executor = ThreadPoolExecutor(_EXTRACTION_THREAD_COUNT, "ai-import")

    def start_processing(self) -> None:
        PARSER_POOL.start_processes()
        Thread(target=self._run_renewal_loop, name="import-leases", daemon=True).start()

    def stop_processing(self) -> None:
        """Fail the unfinished batches. Their running jobs end at their next progress report."""
        self._stop_event.set()
        for executor in (self._parsing_executor, self._extraction_executor):
            executor.shutdown(wait=False, cancel_futures=True)
        if batch_ids := list(self._byte_count_by_batch_id):
            with self._context.session_factory.begin() as session:
                fail_parsing_batches(session, ImportBatchRecord.id.in_(batch_ids))

    def get_queued_byte_count(self) -> int:
        return sum(self._byte_count_by_batch_id.copy().values())

    def submit_job(self, job: ImportJob) -> None:
        byte_count = sum(len(upload.content) for upload in job.uploads)
        self._byte_count_by_batch_id[job.batch_id] = byte_count
        executor = self._extraction_executor if job.broker == "ai" else self._parsing_executor
        executor.submit(self._run_job, job)

    def renew_leases(self) -> None:
        if not (batch_ids := list(self._byte_count_by_batch_id)):
            return
        unlocked_ids = (
            select(ImportBatchRecord.id)
            .where(ImportBatchRecord.id.in_(batch_ids))
            .with_for_update(skip_locked=True)
        )
        with self._context.session_factory.begin() as session:
            session.execute(
                update(ImportBatchRecord)
                .where(ImportBatchRecord.id.in_(unlocked_ids))
                .values(lease_expires_at=self._context.clock.get_now() + LEASE_DURATION)
            )

    def _run_job(self, job: ImportJob) -> None:
        try:
            run_import_job(self._context, job)
        finally:
            del self._byte_count_by_batch_id[job.batch_id]

    def _run_renewal_loop(self) -> None:
        while not self._stop_event.wait(_LEASE_RENEWAL_SECONDS):
            try:
                self.renew_leases()
            except SQLAlchemyError as error:
                logger.warning("Renewing import leases failed with %s", type(error).__name__)
