"""Loads the inputs of a review from the database, and runs it."""

from collections.abc import Collection, Mapping
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.domain.ledger import Ledger
from plusvalo.features.imports.models import ImportBatchRecord, ImportRowRecord
from plusvalo.features.imports.review.market_values import get_coin_symbol, needs_market_value
from plusvalo.features.imports.review.pipeline import Review, ReviewInputs, review_rows
from plusvalo.features.imports.values import (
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
