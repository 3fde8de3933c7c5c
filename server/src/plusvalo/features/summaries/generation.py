"""Generates a summary after the response, so that a slow model causes no request timeout."""

import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor

from fastapi.concurrency import run_in_threadpool

from plusvalo.context import AppContext
from plusvalo.features.ledger.reader import load_ledger
from plusvalo.features.performance.service import load_tracker
from plusvalo.features.summaries.figures import Figure, collect_figures, render_template
from plusvalo.features.summaries.models import SummaryRecord
from plusvalo.features.summaries.service import LEASE_DURATION, finish_summary, renew_lease
from plusvalo.features.tax.service import load_tax_calculation
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.summarizer import Summarizer

logger = logging.getLogger(__name__)

LEASE_RENEWAL_INTERVAL_SECONDS = LEASE_DURATION.total_seconds() / 3
# A pool of its own: calls to a slow model would occupy the threads that serve requests.
_EXECUTOR = ThreadPoolExecutor(max_workers=8, thread_name_prefix="summaries")


async def generate_summary(
    context: AppContext, summarizer: Summarizer, summary: SummaryRecord
) -> None:
    """Finish the pending `summary`, renewing its lease meanwhile. A background task."""
    future = asyncio.wrap_future(_EXECUTOR.submit(_write_summary, context, summarizer, summary))
    await asyncio.wait([future], timeout=LEASE_RENEWAL_INTERVAL_SECONDS)
    while not future.done():
        await run_in_threadpool(renew_lease, context, summary.id)
        await asyncio.wait([future], timeout=LEASE_RENEWAL_INTERVAL_SECONDS)
    await future


def _write_summary(context: AppContext, summarizer: Summarizer, summary: SummaryRecord) -> None:
    paragraphs = None
    try:
        figures = _load_figures(context, summary)
        descriptions = [figure.build_description() for figure in figures]
        template = summarizer.write_template(descriptions, summary.language)
        paragraphs = render_template(template, figures)
    except ProviderError as error:
        logger.warning("Generating summary_id=%s failed: %s", summary.id, error)
    finally:
        with context.session_factory.begin() as session:
            finish_summary(session, summary, paragraphs)


def _load_figures(context: AppContext, summary: SummaryRecord) -> list[Figure]:
    with context.session_factory() as session:
        snapshot = load_ledger(session, context, summary.user_id)
        tracker = load_tracker(session, context, snapshot)
        return collect_figures(tracker, load_tax_calculation(session, context, snapshot, None))
