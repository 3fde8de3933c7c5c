"""Error rows left out of a commit, which make the tax reports that they could affect incomplete."""

from collections.abc import Collection
from datetime import MAXYEAR, MINYEAR
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.features.imports.models import ImportBatchRecord, ImportRowRecord
from plusvalo.features.imports.values import ImportRowResolution, ImportStatus
from plusvalo.statements.rows import StatementRow

_FEBRUARY = 2


def count_unresolved_rows(
    session: Session, portfolio_ids: Collection[UUID], first_year: int, last_year: int
) -> dict[UUID, int]:
    """Return, by batch id, how many unresolved rows could change `first_year` to `last_year`."""
    counts = session.execute(
        select(ImportRowRecord.batch_id, func.count())
        .join(ImportBatchRecord)
        .where(
            ImportBatchRecord.portfolio_id.in_(portfolio_ids),
            ImportBatchRecord.status == ImportStatus.COMMITTED,
            ImportRowRecord.resolution == ImportRowResolution.PENDING,
            ImportRowRecord.first_tax_year <= last_year,
            ImportRowRecord.last_tax_year >= first_year,
        )
        .group_by(ImportRowRecord.batch_id)
    )
    return {batch_id: row_count for batch_id, row_count in counts}  # noqa: C416 (Row is no tuple)


def get_affected_tax_years(row: StatementRow, asset: Asset | None) -> tuple[int, int] | None:
    """Return the first and last tax year that `row` could change, or None if it changes none."""
    if row.type in ("deposit", "withdrawal"):
        return None
    if row.trade_date is None:
        return MINYEAR, MAXYEAR
    year = row.trade_date.year
    if row.type in ("dividend", "dividend_reversal", "interest"):
        return year, year
    has_one_year_window = asset and (asset.type == AssetType.CRYPTO or asset.has_one_year_window)
    is_in_previous_window = has_one_year_window or row.trade_date.month <= _FEBRUARY
    could_defer_previous_loss = row.type in ("buy", None) and is_in_previous_window
    # A change to the lots reaches every later sale.
    return (year - 1 if could_defer_previous_loss else year), MAXYEAR
