from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.transactions import Transaction
from plusvalo.features.imports.duplicates.fingerprints import Fingerprint, compute_row_fingerprint
from plusvalo.features.imports.values import (
    ErrorDetails,
    ExtractionFlag,
    ImportRowStatus,
    RowContent,
    RowFindings,
)
from plusvalo.statements.rows import StatementRow


@dataclass(slots=True)
class ReviewedRow:
    """The working state of one row, which the steps of a review fill in.

    `row` has the user's correction and any market value applied. `transactions` are what the row
    would write: its opening lots, then its own transaction, whose id is `transaction_id`.
    """

    index: int
    content: RowContent
    row: StatementRow
    fingerprints: list[Fingerprint]
    transaction_id: UUID
    transactions: list[Transaction] = field(default_factory=list)
    duplicated_id: UUID | None = None
    regrouped_ids: Sequence[UUID] = ()
    error: ErrorDetails | None = None
    flag: ExtractionFlag | None = None
    priced_amount_eur: Decimal | None = None
    is_repurchase: bool = False
    completes_existing: bool = False

    @classmethod
    def from_content(cls, batch_id: UUID, index: int, content: RowContent) -> "ReviewedRow":
        fingerprints = [compute_row_fingerprint(content.source)]
        if content.correction:
            fingerprints.append(compute_row_fingerprint(content.correction.row))
        # A correction shows that the user has checked a flagged row.
        flag = None if content.correction else content.flag
        # A row is written at most once, and adjacent ids are faster to create and to index.
        transaction_id = UUID(int=batch_id.int ^ (index + 1))
        return cls(
            index, content, content.get_current_row(), fingerprints, transaction_id, flag=flag
        )

    @property
    def status(self) -> ImportRowStatus:
        if self.row.skip_reason:
            return ImportRowStatus.SKIPPED
        if self.duplicated_id:
            return ImportRowStatus.DUPLICATE
        return ImportRowStatus.ERROR if self.error else ImportRowStatus.NEW

    @property
    def is_selected(self) -> bool:
        return self.status is ImportRowStatus.NEW and self.flag is None

    @property
    def needs_attention(self) -> bool:
        return bool(self.flag or self.is_repurchase) and self.status is ImportRowStatus.NEW

    def build_findings(self) -> RowFindings | None:
        values = (
            self.error,
            self.flag,
            self.priced_amount_eur,
            self.is_repurchase,
            self.completes_existing,
        )
        return RowFindings(*values) if any(values) else None
