"""Stores the result of a review: its rows and the batch's summary."""

from collections import Counter
from collections.abc import Collection, Mapping
from dataclasses import replace
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Integer, any_, delete, func, literal, select
from sqlalchemy.orm import Session

from plusvalo.core.bulk_insert import copy_rows
from plusvalo.core.events import EventTopic, publish_event
from plusvalo.features.imports.models import ImportBatchRecord, ImportRowRecord
from plusvalo.features.imports.review.loading import StoredRow
from plusvalo.features.imports.review.pipeline import Review
from plusvalo.features.imports.review.reviewed_row import ReviewedRow
from plusvalo.features.imports.unresolved_rows import get_affected_tax_years
from plusvalo.features.imports.values import (
    BatchSummary,
    ImportRowResolution,
    ImportRowStatus,
    ImportStatus,
)


def store_review(
    session: Session, batch: ImportBatchRecord, review: Review, stored_rows: Mapping[int, StoredRow]
) -> None:
    """Write the rows of `review` that differ from `stored_rows`."""
    changed_items = [
        item
        for item in review.items
        if stored_rows.get(item.index) != (item.content, item.status, item.build_findings())
    ]
    batch.asset_matches = review.matcher.list_matches()
    if batch.status == ImportStatus.REVIEW:
        batch.summary = _summarize_review(batch.summary, review.items)
    if changed_items:
        changed_indexes = [item.index for item in changed_items if item.index in stored_rows]
        session.execute(
            delete(ImportRowRecord).where(build_row_condition(batch.id, changed_indexes))
        )
        records = (_build_record(batch.id, item, review) for item in changed_items)
        copy_rows(session, ImportRowRecord, records)
        batch.review_revision += 1


def build_row_condition(batch_id: UUID, row_indexes: Collection[int]) -> ColumnElement[bool]:
    """Return the condition for `row_indexes`, which may exceed a statement's parameter limit."""
    indexes = literal(list(row_indexes), ARRAY(Integer))
    return (ImportRowRecord.batch_id == batch_id) & (ImportRowRecord.row_index == any_(indexes))


def publish_row_counts(session: Session, batch: ImportBatchRecord) -> None:
    """Update the counts of `batch` from its stored rows, and notify the user's devices."""
    count_by_status: Counter[ImportRowStatus] = Counter()
    count_by_resolution: Counter[ImportRowResolution] = Counter()
    pending_error_count = 0
    for status, resolution, row_count in session.execute(
        select(ImportRowRecord.status, ImportRowRecord.resolution, func.count())
        .filter_by(batch_id=batch.id)
        .group_by(ImportRowRecord.status, ImportRowRecord.resolution)
    ):
        count_by_status[status] += row_count
        count_by_resolution[resolution] += row_count
        if (status, resolution) == (ImportRowStatus.ERROR, ImportRowResolution.PENDING):
            pending_error_count = row_count
    batch.summary = replace(
        batch.summary,
        count_by_status=dict(count_by_status),
        count_by_resolution=dict(count_by_resolution),
        pending_error_count=pending_error_count,
    )
    publish_event(session, EventTopic.IMPORTS, batch.user_id, batch.id)


def _summarize_review(summary: BatchSummary, all_items: list[ReviewedRow]) -> BatchSummary:
    """Skipped rows are never pending, so only the first review sees and counts them."""
    items = [item for item in all_items if item.row.skip_reason is None]
    skip_counts = Counter(filter(None, (item.row.skip_reason for item in all_items)))
    trade_dates = [item.row.trade_date for item in items if item.row.trade_date]
    return replace(
        summary,
        currencies=tuple(sorted({item.row.currency for item in items if item.row.currency})),
        first_date=min(trade_dates, default=None),
        last_date=max(trade_dates, default=None),
        count_by_skip_reason=summary.count_by_skip_reason or dict(skip_counts),
        attention_count=sum(item.needs_attention for item in items),
        flagged_count=sum(item.needs_attention for item in items if item.flag),
        repurchase_count=sum(item.is_repurchase for item in items),
        completion_count=sum(item.completes_existing for item in items),
    )


def _build_record(batch_id: UUID, item: ReviewedRow, review: Review) -> dict[str, object]:
    status = item.status
    tax_years = get_affected_tax_years(item.row, review.matcher.get_asset(item.row.asset))
    first_tax_year, last_tax_year = tax_years or (None, None)
    is_skipped = status is ImportRowStatus.SKIPPED
    return {
        "batch_id": batch_id,
        "row_index": item.index,
        "status": status.value,
        "resolution": (
            ImportRowResolution.EXCLUDED if is_skipped else ImportRowResolution.PENDING
        ).value,
        "is_selected": item.is_selected,
        "needs_attention": item.needs_attention,
        "first_tax_year": first_tax_year,
        "last_tax_year": last_tax_year,
        "content": item.content,
        "findings": item.build_findings(),
    }
