from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.alerts.rules import RuleKind
from plusvalo.domain.alerts.values import AlertKind
from plusvalo.domain.values import DecimalString, PositiveDecimal, PositiveFraction


class PriceRuleInput(ApiModel):
    """`threshold` is a price in the asset's currency."""

    kind: Literal["price_above", "price_below"]
    asset_id: UUID
    threshold: PositiveDecimal
    is_active: bool = True


class DropRuleInput(ApiModel):
    """`threshold` is a fraction. Without `portfolioId`, all but simulated portfolios count."""

    kind: Literal["portfolio_drop"]
    portfolio_id: UUID | None = None
    threshold: PositiveFraction
    is_active: bool = True


AlertRuleInput = Annotated[PriceRuleInput | DropRuleInput, Field(discriminator="kind")]


class ActivationUpdate(ApiModel):
    is_active: bool


class AlertRuleResponse(ApiModel):
    """`subjectName` names the asset or the portfolio, and is null for all portfolios."""

    id: UUID
    kind: RuleKind
    asset_id: UUID | None
    portfolio_id: UUID | None
    subject_name: str | None
    threshold: DecimalString
    currency: str
    is_active: bool
    last_fired_date: date | None


class AlertResponse(ApiModel):
    """`eventDate` is the date of the price, of the sale, or the first day when buying is safe."""

    id: UUID
    kind: AlertKind
    asset_id: UUID | None
    portfolio_id: UUID | None
    subject_name: str | None
    is_read: bool
    created_at: datetime
    event_date: date
    price: DecimalString | None
    threshold: DecimalString | None
    currency: str | None
    change_rate: DecimalString | None
    loss_eur: DecimalString | None
    block_until: date | None


class AlertStatusResponse(ApiModel):
    unread_count: int
    is_anomaly_feed_active: bool


class AlertSelection(ApiModel):
    """Without `alertId`, all of the user's alerts."""

    alert_id: UUID | None = None
