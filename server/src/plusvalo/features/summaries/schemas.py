from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.languages import Language


class SummaryStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"


class SegmentType(StrEnum):
    """An amount is in euros and a percentage is a fraction. A change is shown with its sign."""

    TEXT = "text"
    ASSET_NAME = "asset_name"
    AMOUNT = "amount"
    AMOUNT_CHANGE = "amount_change"
    PERCENT = "percent"
    PERCENT_CHANGE = "percent_change"
    COUNT = "count"
    DATE = "date"


class SummarySegment(ApiModel):
    type: SegmentType
    value: str


class SummaryResponse(ApiModel):
    id: UUID
    language: Language
    created_at: datetime
    paragraphs: list[list[SummarySegment]]


class SummaryStateResponse(ApiModel):
    """`summary` is the last completed one, and `status` is that of the last request.

    `remainingCount` is null for Pro. `isAvailable` is false on a server without a model.
    """

    summary: SummaryResponse | None
    status: SummaryStatus | None
    remaining_count: int | None
    monthly_limit: int
    renewal_date: date
    is_available: bool
