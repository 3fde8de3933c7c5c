"""Stored listings and closes."""

from collections.abc import Collection, Iterable, Mapping
from dataclasses import asdict
from datetime import date
from decimal import Decimal
from threading import Lock

import numpy as np
from cachetools import LRUCache
from sqlalchemy import select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.domain.performance.prices import CloseSeries
from plusvalo.features.market_data.models import QuoteSourceRecord
from plusvalo.providers.market_data.protocol import Listing

# At 16 bytes each, 64 MB.
_MAX_CACHED_CLOSE_COUNT = 4_000_000

# A series travels as one binary value, which NumPy reads without a Python object per close.
_POINT_TYPE = np.dtype([("ordinal", ">i4"), ("close", ">f8")])
_SELECT_SERIES = text("""
    SELECT id, currency, (
        SELECT string_agg(
            int4send(price_date - DATE '0001-01-01' + 1) || float8send(CAST(close AS float8)), ''
        )
        FROM price_points WHERE quote_source_id = quote_sources.id
    )
    FROM quote_sources WHERE id = ANY(:ids)
""")

_UPSERT_CLOSES = text("""
    WITH changed AS (
        INSERT INTO price_points (quote_source_id, price_date, close)
        SELECT :id, * FROM unnest(CAST(:dates AS date[]), CAST(:closes AS numeric[]))
        ON CONFLICT (quote_source_id, price_date) DO UPDATE SET close = excluded.close
        WHERE price_points.close <> excluded.close
        RETURNING 1
    )
    SELECT count(*) FROM changed
""")


class _SeriesCache:
    """Series by quote source id and revision."""

    def __init__(self) -> None:
        self._series = LRUCache[tuple[str, int], CloseSeries](
            _MAX_CACHED_CLOSE_COUNT, lambda series: len(series.closes) + 1
        )
        self._lock = Lock()

    def load_series(self, session: Session, revisions: Mapping[str, int]) -> dict[str, CloseSeries]:
        with self._lock:
            cached = {key[0]: self._series[key] for key in revisions.items() if key in self._series}
        missing_ids = revisions.keys() - cached.keys()
        loaded = _read_series(session, missing_ids) if missing_ids else {}
        with self._lock:
            for source_id, series in loaded.items():
                self._series[source_id, revisions[source_id]] = series
        return cached | loaded


def load_close_series(
    session: Session, context: AppContext, quote_source_ids: Collection[str]
) -> dict[str, CloseSeries]:
    """Return the series of those `quote_source_ids` that have closes, in at most two queries."""
    if not quote_source_ids:
        return {}
    revisions = session.execute(
        select(QuoteSourceRecord.id, QuoteSourceRecord.revision).where(
            QuoteSourceRecord.id.in_(quote_source_ids), QuoteSourceRecord.revision > 0
        )
    )
    cache = context.shared_cache.get_or_compute("close_series", _SeriesCache)
    return cache.load_series(session, {row.id: row.revision for row in revisions})


def _read_series(session: Session, quote_source_ids: Collection[str]) -> dict[str, CloseSeries]:
    series = {}
    rows = session.execute(_SELECT_SERIES, {"ids": list(quote_source_ids)})
    for source_id, currency, content in rows:
        points = np.frombuffer(content or b"", _POINT_TYPE)
        points = points[points["ordinal"].argsort(kind="stable")]
        series[source_id] = CloseSeries(
            currency, points["ordinal"].astype(np.int64), points["close"].astype(np.float64)
        )
    return series


def store_listings(session: Session, listings: Iterable[Listing]) -> None:
    """Insert the listings that are new. A stored one keeps the currency of its closes."""
    rows = [asdict(listing) for listing in listings]
    for row in rows:
        row["id"] = row.pop("quote_source_id")
    if rows:
        # A fixed order keeps two concurrent inserts from deadlocking.
        rows.sort(key=lambda row: row["id"])
        session.execute(insert(QuoteSourceRecord).values(rows).on_conflict_do_nothing())


def store_closes(session: Session, quote_source_id: str, closes: Mapping[date, Decimal]) -> bool:
    """Insert new closes and correct changed ones. Return whether any changed."""
    changed_count = session.scalar(
        _UPSERT_CLOSES,
        {"id": quote_source_id, "dates": list(closes), "closes": list(closes.values())},
    )
    if changed_count:
        session.execute(
            update(QuoteSourceRecord)
            .filter_by(id=quote_source_id)
            .values(revision=QuoteSourceRecord.revision + 1)
        )
    return bool(changed_count)
