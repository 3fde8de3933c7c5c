"""Loads what a review needs, and stores its result."""

from collections import Counter
from collections.abc import Collection, Mapping
from dataclasses import replace
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Integer, any_, delete, func, literal, select, update
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.bulk_insert import copy_rows
from plusvalo.core.events import EventTopic, publish_event
from plusvalo.domain.ledger import Ledger
from plusvalo.features.imports.models import ImportBatchRecord, ImportRowRecord
from plusvalo.features.imports.review.market_values import get_coin_symbol, needs_market_value
from plusvalo.features.imports.review.pipeline import Review, ReviewInputs, review_rows
from plusvalo.features.imports.review.reviewed_row import ReviewedRow
from plusvalo.features.imports.unresolved_rows import get_affected_tax_years
from plusvalo.features.imports.values import (
    BatchSummary,
    ImportRowResolution,
    ImportRowStatus,
    ImportStatus,
    Report,
    RowContent,
    RowFindings,
    TransactionLink,
)
from plusvalo.features.market_data.coin_prices import load_coin_prices


class StoredRow(NamedTuple):
    content: RowContent
    status: ImportRowStatus
    findings: RowFindings | None


def load_pending_rows(session: Session, batch_id: UUID) -> dict[int, StoredRow]:
    record = ImportRowRecord
    rows = session.execute(
        select(record.row_index, record.content, record.status, record.findings)
        .filter_by(batch_id=batch_id, resolution=ImportRowResolution.PENDING)
        .order_by(record.row_index)
    )
    return {
        index: StoredRow(content, status, findings) for index, content, status, findings in rows
    }


def load_links(session: Session, portfolio_id: UUID) -> list[tuple[Report, TransactionLink]]:
    batches = session.execute(
        select(ImportBatchRecord.files, ImportBatchRecord.commit_log)
        .filter_by(portfolio_id=portfolio_id, status=ImportStatus.COMMITTED)
        .order_by(ImportBatchRecord.sequence)
    )
    return [
        (files[link.file_index].get_report(), link)
        for files, commit_log in batches
        for link in commit_log.links
    ]


def compute_review(
    session: Session,
    context: AppContext,
    batch: ImportBatchRecord,
    ledger: Ledger,
    content_by_index: Mapping[int, RowContent],
    repurchase_indexes: Collection[int] | None = None,
) -> Review:
    rows = (content.get_current_row() for content in content_by_index.values())
    symbols = set(filter(None, map(get_coin_symbol, filter(needs_market_value, rows))))
    coin_prices = load_coin_prices(session, context, ledger, symbols)
    inputs = ReviewInputs(
        batch_id=batch.id,
        portfolio_id=batch.portfolio_id,
        files=batch.files,
        asset_choices=batch.asset_choices,
        ledger=ledger,
        links=load_links(session, batch.portfolio_id),
        own_links=batch.commit_log.links,
        repurchase_indexes=repurchase_indexes,
        fx_rates=coin_prices.fx_rates,
        find_price_eur=coin_prices.find_price_eur,
        today=context.clock.get_today(),
    )
    return review_rows(content_by_index, inputs)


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
        session.execute(delete(ImportRowRecord).where(match_rows(batch.id, changed_indexes)))
        records = (_build_record(batch.id, item, review) for item in changed_items)
        copy_rows(session, ImportRowRecord, records)
        batch.review_revision += 1


def match_rows(batch_id: UUID, row_indexes: Collection[int]) -> ColumnElement[bool]:
    """Return the condition for `row_indexes`, which may exceed a statement's parameter limit."""
    indexes = literal(list(row_indexes), ARRAY(Integer))
    return (ImportRowRecord.batch_id == batch_id) & (ImportRowRecord.row_index == any_(indexes))


def resolve_rows(
    session: Session, condition: ColumnElement[bool], resolution: ImportRowResolution
) -> None:
    """Give `resolution` to the pending rows that meet `condition`."""
    session.execute(
        update(ImportRowRecord)
        .where(condition, ImportRowRecord.resolution == ImportRowResolution.PENDING)
        .values(resolution=resolution, is_selected=resolution == ImportRowResolution.IMPORTED),
        execution_options={"synchronize_session": False},
    )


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
