from decimal import Decimal

from plusvalo.domain.assets import Asset
from plusvalo.domain.values import round_to_cents
from plusvalo.features.assets.schemas import AssetResponse
from plusvalo.features.imports.duplicates.fingerprints import get_reference_key
from plusvalo.features.imports.models import ImportBatchRecord, ImportRowRecord
from plusvalo.features.imports.review.asset_matching import derive_reference_id
from plusvalo.features.imports.schemas import (
    ImportAssetResponse,
    ImportFileResponse,
    ImportResponse,
    ImportRowResponse,
    ImportSkipCount,
)
from plusvalo.features.imports.values import (
    ImportBroker,
    ImportFile,
    ImportRowResolution,
    ImportRowStatus,
    RowFindings,
)
from plusvalo.statements.errors import TAXABLE_OUTSIDE_REPORT
from plusvalo.statements.rows import AssetReference, StatementRow

# The fields that `ImportRowResponse` takes from a `StatementRow` unchanged.
_ROW_FIELDS = (ImportRowResponse.model_fields.keys() & StatementRow.__slots__) - {
    "asset",
    "target_asset",
}


def get_broker(batch: ImportBatchRecord) -> ImportBroker | None:
    report = batch.files[0].report
    return report.broker if report else batch.summary.selected_broker


def build_batch_response(batch: ImportBatchRecord, ledger_revision: int) -> ImportResponse:
    summary, error = batch.summary, batch.error
    count_by_status = dict.fromkeys(ImportRowStatus, 0) | summary.count_by_status
    pending_count = summary.count_by_resolution.get(ImportRowResolution.PENDING, 0)
    return ImportResponse(
        id=batch.id,
        portfolio_id=batch.portfolio_id,
        status=batch.status,
        broker=get_broker(batch),
        file_name=batch.files[0].name,
        files=[_build_file_response(file) for file in batch.files],
        created_at=batch.created_at,
        committed_at=batch.committed_at,
        progress=batch.progress,
        is_outdated=pending_count > 0 and batch.ledger_revision != ledger_revision,
        row_count=sum(count_by_status.values()) - count_by_status[ImportRowStatus.SKIPPED],
        new_count=count_by_status[ImportRowStatus.NEW],
        duplicate_count=count_by_status[ImportRowStatus.DUPLICATE],
        error_count=count_by_status[ImportRowStatus.ERROR],
        skipped_count=count_by_status[ImportRowStatus.SKIPPED],
        imported_count=summary.count_by_resolution.get(ImportRowResolution.IMPORTED, 0),
        pending_count=pending_count,
        pending_error_count=summary.pending_error_count,
        attention_count=summary.attention_count,
        flagged_count=summary.flagged_count,
        repurchase_count=summary.repurchase_count,
        completion_count=summary.completion_count,
        skipped=_list_skip_counts(batch),
        currencies=list(summary.currencies),
        first_date=summary.first_date,
        last_date=summary.last_date,
        error_code=error.code if error else None,
        error_params=error.params if error else {},
        error_message=error.message if error else None,
    )


def _list_skip_counts(batch: ImportBatchRecord) -> list[ImportSkipCount]:
    return [
        ImportSkipCount(
            reason=reason,
            row_count=row_count,
            is_taxable_outside_report=reason in TAXABLE_OUTSIDE_REPORT,
        )
        for reason, row_count in batch.summary.count_by_skip_reason.items()
    ]


def _build_file_response(file: ImportFile) -> ImportFileResponse:
    return ImportFileResponse(
        name=file.name,
        broker=file.report.broker if file.report else None,
        error_code=file.error.code if file.error else None,
        error_params=file.error.params if file.error else {},
    )


def build_row_response(batch: ImportBatchRecord, record: ImportRowRecord) -> ImportRowResponse:
    content, findings = record.content, record.findings or RowFindings()
    row, correction = content.get_current_row(), content.correction
    error = findings.error if record.status == ImportRowStatus.ERROR else None
    is_pending = record.resolution == ImportRowResolution.PENDING
    values = {name: getattr(row, name) for name in _ROW_FIELDS} | {
        "index": record.row_index,
        "status": record.status,
        "resolution": record.resolution,
        "is_selected": record.is_selected,
        "is_selectable": is_pending and findings.error is None,
        "is_corrected": correction is not None,
        "is_repurchase": findings.is_repurchase,
        "is_valued_at_stored_price": findings.priced_amount_eur is not None,
        "completes_existing": findings.completes_existing,
        "error_code": error.code if error else None,
        "error_params": error.params if error else {},
        "flag": findings.flag,
        "confidence": content.confidence,
        "file_name": batch.files[content.file_index].name,
        "asset_name": _get_label(row.asset) if row.asset else None,
        "asset": _find_asset(batch, row.asset),
        "amount": findings.priced_amount_eur or row.amount,
        "gross_amount": findings.priced_amount_eur or _compute_gross_amount(row),
        "target_asset": _find_asset(batch, row.target_asset),
        "target_portfolio_id": correction.target_portfolio_id if correction else None,
        "opening_lots": correction.opening_lots if correction else (),
    }
    return ImportRowResponse.model_validate(values)


def list_asset_responses(batch: ImportBatchRecord) -> list[ImportAssetResponse]:
    """Return the new assets, then those matched without an ISIN, then the others."""
    responses = [
        ImportAssetResponse(
            id=derive_reference_id(batch.id, key),
            label=_get_label(match.reference),
            isin=match.reference.isin,
            asset=AssetResponse.model_validate(match.asset),
            is_new=match.is_new,
        )
        for key, match in batch.asset_matches.items()
    ]
    return sorted(
        responses, key=lambda item: (not item.is_new, item.isin is not None, item.label.casefold())
    )


def _get_label(reference: AssetReference) -> str:
    return reference.name or reference.ticker or reference.isin or ""


def _find_asset(batch: ImportBatchRecord, reference: AssetReference | None) -> Asset | None:
    match = batch.asset_matches.get(get_reference_key(reference)) if reference else None
    return match.asset if match else None


def _compute_gross_amount(row: StatementRow) -> Decimal | None:
    if row.amount is None and row.quantity is not None and row.unit_price is not None:
        return round_to_cents(row.quantity * row.unit_price)
    return row.amount
