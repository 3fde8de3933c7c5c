from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID


class AlertKind(StrEnum):
    PRICE_ABOVE = "price_above"
    PRICE_BELOW = "price_below"
    PORTFOLIO_DROP = "portfolio_drop"
    UNUSUAL_MOVE = "unusual_move"
    MISSING_PRICE = "missing_price"
    POSSIBLE_SPLIT = "possible_split"
    WINDOW_OPENED = "window_opened"
    WINDOW_BREACHED = "window_breached"
    WINDOW_CLEARED = "window_cleared"


@dataclass(frozen=True, slots=True, kw_only=True)
class AlertFigures:
    """The figures that an alert's text states. Each kind sets only those it needs.

    `event_date` is the date of the price, of the sale, or of the first day when buying is safe.
    """

    event_date: date
    price: Decimal | None = None
    threshold: Decimal | None = None
    currency: str | None = None
    change_rate: Decimal | None = None
    loss_eur: Decimal | None = None
    block_until: date | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class Alert:
    """A user gets one alert per `kind` and `deduplication_key`."""

    kind: AlertKind
    deduplication_key: str
    figures: AlertFigures
    asset_id: UUID | None = None
    portfolio_id: UUID | None = None
