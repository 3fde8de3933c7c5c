from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, SmallInteger, text
from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base, UserOwned
from plusvalo.core.encryption import Encrypted
from plusvalo.features.imports.values import (
    AssetMatch,
    BatchSummary,
    CommitLog,
    ErrorDetails,
    ImportFile,
    ImportRowResolution,
    ImportRowStatus,
    ImportStatus,
    RowContent,
    RowFindings,
)
from plusvalo.statements.rows import AssetReference


class ImportBatchRecord(UserOwned, Base):
    """The files of one upload, which are reviewed and committed together.

    The process that parses the batch renews `lease_expires_at`. `ledger_revision` is the revision
    that the stored review was computed against. `asset_choices` and `asset_matches` are keyed by
    `get_reference_key`.
    """

    __tablename__ = "import_batches"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    portfolio_id: Mapped[UUID] = mapped_column(
        ForeignKey("portfolios.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[ImportStatus]
    created_at: Mapped[datetime]
    committed_at: Mapped[datetime | None]
    lease_expires_at: Mapped[datetime]
    progress: Mapped[float] = mapped_column(default=0)
    review_revision: Mapped[int] = mapped_column(default=0)
    ledger_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    files: Mapped[list[ImportFile]] = mapped_column(Encrypted(list[ImportFile]))
    error: Mapped[ErrorDetails | None] = mapped_column(Encrypted(ErrorDetails))
    summary: Mapped[BatchSummary] = mapped_column(Encrypted(BatchSummary), default=BatchSummary())
    asset_choices: Mapped[dict[str, AssetReference]] = mapped_column(
        Encrypted(dict[str, AssetReference]), default=dict, deferred=True
    )
    asset_matches: Mapped[dict[str, AssetMatch]] = mapped_column(
        Encrypted(dict[str, AssetMatch]), default=dict, deferred=True
    )
    commit_log: Mapped[CommitLog] = mapped_column(
        Encrypted(CommitLog), default=CommitLog(), deferred=True
    )


class ImportRowRecord(Base):
    """One row of a batch.

    `needs_attention` marks a new row that is flagged or is a repurchase. The row could change the
    tax reports from `first_tax_year` to `last_tax_year`.
    """

    __tablename__ = "import_rows"
    __table_args__ = (
        Index(None, "batch_id", "row_index", postgresql_where=text("resolution = 'pending'")),
    )

    batch_id: Mapped[UUID] = mapped_column(
        ForeignKey("import_batches.id", ondelete="CASCADE"), primary_key=True
    )
    row_index: Mapped[int] = mapped_column(primary_key=True)
    status: Mapped[ImportRowStatus]
    resolution: Mapped[ImportRowResolution]
    is_selected: Mapped[bool]
    needs_attention: Mapped[bool]
    first_tax_year: Mapped[int | None] = mapped_column(SmallInteger)
    last_tax_year: Mapped[int | None] = mapped_column(SmallInteger)
    content: Mapped[RowContent] = mapped_column(Encrypted(RowContent))
    findings: Mapped[RowFindings | None] = mapped_column(Encrypted(RowFindings))
