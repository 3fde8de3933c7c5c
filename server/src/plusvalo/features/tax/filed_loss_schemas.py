from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.values import DecimalString, NonNegativeDecimal, round_to_cents


def _require_whole_cents(amount: Decimal) -> Decimal:
    rounded_amount = round_to_cents(amount)
    if rounded_amount != amount:
        raise ValueError("an amount in euros must have at most two decimal places")
    return rounded_amount


_FiledAmount = Annotated[NonNegativeDecimal, AfterValidator(_require_whole_cents)]


class FiledLossInput(ApiModel):
    """A year's own losses that its filed return carried forward. Null keeps the computed loss."""

    gains_loss_eur: _FiledAmount | None
    income_loss_eur: _FiledAmount | None


class FiledLossResponse(ApiModel):
    """The computed losses are those that the year carries forward when nothing is entered."""

    year: int
    last_year: int
    gains_loss_eur: DecimalString | None
    income_loss_eur: DecimalString | None
    computed_gains_loss_eur: DecimalString
    computed_income_loss_eur: DecimalString
