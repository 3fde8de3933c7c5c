"""The user's changes to a review. Each one reviews the batch's pending rows again."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.errors import ConflictError, NotFoundError
from plusvalo.domain.ledger import Ledger
from plusvalo.features.imports import batches
from plusvalo.features.imports.models import ImportBatchRecord, ImportRowRecord
from plusvalo.features.imports.review.asset_matching import build_reference, derive_reference_id
from plusvalo.features.imports.review.loading import StoredRow, compute_review, load_pending_rows
from plusvalo.features.imports.review.market_values import needs_market_value
from plusvalo.features.imports.review.resolution import finish_review, resolve_rows
from plusvalo.features.imports.review.store import build_row_condition, store_review
from plusvalo.features.imports.schemas import ImportAssetInput, ImportRowInput
from plusvalo.features.imports.values import (
    ImportRowResolution,
    ImportRowStatus,
    ImportStatus,
    OpeningLot,
    RowContent,
    RowCorrection,
)
from plusvalo.features.ledger.reader import get_asset, get_portfolio
from plusvalo.features.ledger.writer import LedgerWriter
from plusvalo.statements.rows import AssetReference


@dataclass(frozen=True)
class ReviewEditor:
    """Changes the pending rows of `batch`, which must be locked."""

    session: Session
    context: AppContext
    batch: ImportBatchRecord
    ledger: Ledger
    ledger_revision: int

    def refresh_review(self) -> None:
        self._update_review(load_pending_rows(self.session, self.batch.id), {})

    def correct_row(self, row_index: int, body: ImportRowInput) -> None:
        stored_rows = load_pending_rows(self.session, self.batch.id)
        if row_index not in stored_rows:
            record = batches.get_row(self.session, self.batch.id, row_index)
            raise ConflictError(
                "import_row_resolved", f"Row {row_index} is {record.resolution}, expected pending"
            )
        content = self._apply_input(stored_rows[row_index].content, body)
        changes = {row_index: content}
        if content.source.swap_id and body.amount is not None:
            # The sale and the purchase of a swap have one market value.
            value = ImportRowInput(amount=body.amount, currency=content.get_current_row().currency)
            for index, (other, _, _) in stored_rows.items():
                if index != row_index and _is_unvalued_swap_partner(other, content):
                    changes[index] = self._apply_input(other, value)
        self._update_review(stored_rows, changes)

    def correct_rows_with_error(self, error_code: str, body: ImportRowInput) -> None:
        """Apply `body` to every pending row whose error is `error_code`."""
        stored_rows = load_pending_rows(self.session, self.batch.id)
        changes = {
            index: self._apply_input(content, body)
            for index, (content, status, findings) in stored_rows.items()
            if status == ImportRowStatus.ERROR
            and findings
            and findings.error
            and findings.error.code == error_code
        }
        self._update_review(stored_rows, changes)

    def choose_asset(self, reference_id: UUID, body: ImportAssetInput) -> None:
        """Match a reference to another asset, or set the type and ISIN of its new asset."""
        for key, match in self.batch.asset_matches.items():
            if derive_reference_id(self.batch.id, key) != reference_id:
                continue
            if body.asset_id is None:
                reference = match.reference
                choice = replace(
                    reference, type=body.type or reference.type, isin=reference.isin or body.isin
                )
            else:
                choice = self._get_reference(body.asset_id)
            self.batch.asset_choices = self.batch.asset_choices | {key: choice}
            self.refresh_review()
            return
        raise NotFoundError("Import asset", reference_id)

    def dismiss_rows(self, row_indexes: list[int] | None) -> None:
        """Dismiss the pending rows among `row_indexes` or, if it is None, all with an error."""
        if row_indexes is not None:
            condition = build_row_condition(self.batch.id, row_indexes)
        else:
            is_error = ImportRowRecord.status == ImportRowStatus.ERROR
            condition = (ImportRowRecord.batch_id == self.batch.id) & is_error
        resolve_rows(self.session, condition, ImportRowResolution.DISMISSED)
        self.refresh_review()

    def _update_review(
        self, stored_rows: Mapping[int, StoredRow], changes: Mapping[int, RowContent]
    ) -> None:
        content_by_index = {
            index: changes.get(index, row.content) for index, row in stored_rows.items()
        }
        review = compute_review(
            self.session, self.context, self.batch, self.ledger, content_by_index
        )
        store_review(self.session, self.batch, review, stored_rows)
        self.batch.ledger_revision = self.ledger_revision
        finish_review(self.session, self.batch, review)

    def _apply_input(self, content: RowContent, body: ImportRowInput) -> RowContent:
        """Return `content` with the fields that `body` sets. Saving clears the parser's error."""
        correction = content.correction or RowCorrection(content.source)
        changes = {name: getattr(body, name) for name in body.model_fields_set}
        for id_field, reference_field in (
            ("asset_id", "asset"),
            ("target_asset_id", "target_asset"),
        ):
            if id_field in changes:
                asset_id = changes.pop(id_field)
                changes[reference_field] = self._get_row_reference(asset_id) if asset_id else None
        if portfolio_id := changes.pop("target_portfolio_id", None):
            target_portfolio = get_portfolio(self.ledger, portfolio_id)
            correction = replace(correction, target_portfolio_id=target_portfolio.id)
        if changes.pop("opening_lots", None) is not None:
            opening_lots = tuple(OpeningLot(**dict(lot)) for lot in body.opening_lots)
            correction = replace(correction, opening_lots=opening_lots)
        row = replace(correction.row, **changes, error=None)
        is_repriced = (row.quantity, row.unit_price) != (
            correction.row.quantity,
            correction.row.unit_price,
        )
        if is_repriced and row.unit_price is not None and "amount" not in changes:
            # The file's total would otherwise override the corrected quantity × unit price.
            row.amount = None
        if needs_market_value(content.source) and not (row.amount or row.unit_price):
            row.error = content.source.error
        return replace(content, correction=replace(correction, row=row))

    def _get_row_reference(self, asset_id: UUID) -> AssetReference:
        """Prefer the file's own reference, so that the user's choices for it keep applying."""
        matches = self.batch.asset_matches.values()
        references = (match.reference for match in matches if match.asset.id == asset_id)
        return next(references, None) or self._get_reference(asset_id)

    def _get_reference(self, asset_id: UUID) -> AssetReference:
        """Return a reference to one of the user's assets or one that this batch would create."""
        matches = self.batch.asset_matches.values()
        new_assets = {match.asset.id: match.asset for match in matches if match.is_new}
        return build_reference(new_assets.get(asset_id) or get_asset(self.ledger, asset_id))


def _is_unvalued_swap_partner(other: RowContent, content: RowContent) -> bool:
    return (
        other.file_index == content.file_index
        and other.source.swap_id == content.source.swap_id
        and needs_market_value(other.source)
    )


def refresh_unresolved_rows(writer: LedgerWriter, context: AppContext, portfolio_id: UUID) -> None:
    """Review the rows that the portfolio's commits left out, which a new import may have fixed."""
    has_pending_rows = exists().where(
        ImportRowRecord.batch_id == ImportBatchRecord.id,
        ImportRowRecord.resolution == ImportRowResolution.PENDING,
    )
    unresolved_batches = writer.session.scalars(
        select(ImportBatchRecord)
        .filter_by(portfolio_id=portfolio_id, status=ImportStatus.COMMITTED)
        .where(has_pending_rows)
        .with_for_update()
    )
    for batch in unresolved_batches.all():
        ReviewEditor(
            writer.session, context, batch, writer.ledger, writer.revision
        ).refresh_review()
