from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.assets import AssetType
from plusvalo.domain.transactions import FeeKind, SplitUnits, TradeDate, TransactionType
from plusvalo.domain.values import (
    CurrencyCode,
    DecimalString,
    Fraction,
    Isin,
    NonNegativeDecimal,
    PositiveDecimal,
)
from plusvalo.features.assets.schemas import AssetResponse
from plusvalo.features.imports.values import (
    ExtractionFlag,
    ImportBroker,
    ImportRowResolution,
    ImportRowStatus,
    ImportStatus,
)
from plusvalo.statements.errors import SkipReason
from plusvalo.statements.limits import MAX_LINE_COUNT

RowIndex = Annotated[int, Field(ge=0, le=MAX_LINE_COUNT)]


class ImportRowFilter(StrEnum):
    """A row status, or the rows that are still pending, or the new ones that need attention."""

    NEW = "new"
    DUPLICATE = "duplicate"
    ERROR = "error"
    SKIPPED = "skipped"
    PENDING = "pending"
    ATTENTION = "attention"


class ImportCommitInput(ApiModel):
    """With `reviewRevision`, the commit is refused if the review has changed since it was read."""

    row_indexes: list[RowIndex]
    review_revision: int | None = None


class ImportDismissalInput(ApiModel):
    """Without `rowIndexes`, every row with an error is dismissed."""

    row_indexes: list[RowIndex] | None = None


class ImportOpeningLot(ApiModel):
    """An earlier purchase of the row's asset. `cost` is its total, fees included."""

    trade_date: TradeDate
    quantity: PositiveDecimal
    cost: NonNegativeDecimal
    currency: CurrencyCode


class ImportRowInput(ApiModel):
    """An omitted field keeps its value, and null clears it. `amount` is gross."""

    type: TransactionType | None = None
    trade_date: TradeDate | None = None
    asset_id: UUID | None = None
    quantity: PositiveDecimal | None = None
    unit_price: NonNegativeDecimal | None = None
    amount: NonNegativeDecimal | None = None
    currency: CurrencyCode | None = None
    eur_rate: PositiveDecimal | None = None
    fees: NonNegativeDecimal | None = None
    fee_currency: CurrencyCode | None = None
    fee_kind: FeeKind | None = None
    spanish_withholding: NonNegativeDecimal | None = None
    foreign_withholding: NonNegativeDecimal | None = None
    new_units: SplitUnits | None = None
    old_units: SplitUnits | None = None
    target_asset_id: UUID | None = None
    target_quantity: PositiveDecimal | None = None
    cost_fraction: Fraction | None = None
    target_portfolio_id: UUID | None = None
    opening_lots: list[ImportOpeningLot] = Field(default_factory=list, max_length=100)


class ImportAssetInput(ApiModel):
    """Either `assetId`, the asset that the file means, or the `type` and `isin` of a new one."""

    asset_id: UUID | None = None
    type: AssetType | None = None
    isin: Isin | None = None


class UploadSettingsResponse(ApiModel):
    is_ai_available: bool
    recent_brokers: list[ImportBroker]
    max_file_bytes: int
    max_file_count: int
    max_upload_bytes: int


class ImportTemplateResponse(ApiModel):
    file_name: str
    content: str


class ImportFileResponse(ApiModel):
    name: str
    broker: ImportBroker | None
    error_code: str | None
    error_params: dict[str, str]


class ImportSkipCount(ApiModel):
    reason: SkipReason
    row_count: int
    is_taxable_outside_report: bool


class ImportResponse(ApiModel):
    """`rowCount` counts new, duplicate and error rows; skipped rows are counted apart.

    `isOutdated` says that the ledger has changed since the pending rows were reviewed. A discarded
    batch with `committedAt` was undone.
    """

    id: UUID
    portfolio_id: UUID
    status: ImportStatus
    broker: ImportBroker | None
    file_name: str
    files: list[ImportFileResponse]
    created_at: datetime
    committed_at: datetime | None
    progress: float
    is_outdated: bool
    row_count: int
    new_count: int
    duplicate_count: int
    error_count: int
    skipped_count: int
    imported_count: int
    pending_count: int
    pending_error_count: int
    attention_count: int
    flagged_count: int
    repurchase_count: int
    completion_count: int
    skipped: list[ImportSkipCount]
    currencies: list[str]
    first_date: date | None
    last_date: date | None
    error_code: str | None
    error_params: dict[str, str]
    error_message: str | None


class ImportSelectionResponse(ApiModel):
    """The indexes of the pending rows, so that a client can select them without paging."""

    review_revision: int
    selected_indexes: list[int]
    new_indexes: list[int]
    duplicate_indexes: list[int]


class ImportAssetResponse(ApiModel):
    """An asset as the files name it, and the user's asset that it resolves to."""

    id: UUID
    label: str
    isin: str | None
    asset: AssetResponse
    is_new: bool


class ImportRowResponse(ApiModel):
    index: int
    status: ImportRowStatus
    resolution: ImportRowResolution
    is_selected: bool
    is_selectable: bool
    is_corrected: bool
    is_repurchase: bool
    is_valued_at_stored_price: bool
    completes_existing: bool
    error_code: str | None
    error_params: dict[str, str]
    skip_reason: SkipReason | None
    flag: ExtractionFlag | None
    confidence: float | None
    file_name: str
    line_number: int
    description: str
    type: TransactionType | None
    trade_date: date | None
    asset_name: str | None
    asset: AssetResponse | None
    quantity: DecimalString | None
    unit_price: DecimalString | None
    amount: DecimalString | None
    gross_amount: DecimalString | None
    currency: str | None
    eur_rate: DecimalString | None
    fees: DecimalString | None
    fee_currency: str | None
    fee_kind: FeeKind | None
    spanish_withholding: DecimalString | None
    foreign_withholding: DecimalString | None
    new_units: int | None
    old_units: int | None
    target_asset: AssetResponse | None
    target_quantity: DecimalString | None
    cost_fraction: DecimalString | None
    target_portfolio_id: UUID | None
    opening_lots: list[ImportOpeningLot]
