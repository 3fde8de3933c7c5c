from decimal import Decimal
from typing import Annotated

from pydantic import Field

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.values import (
    MAX_DECIMAL_PLACES,
    DecimalString,
    NonNegativeDecimal,
    PositiveDecimal,
    PositiveFraction,
)


class FireInputs(ApiModel):
    """Amounts are in euros. `realReturn` and `withdrawalRate` are annual fractions."""

    annual_spend: PositiveDecimal
    monthly_saving: NonNegativeDecimal
    real_return: Annotated[
        DecimalString, Field(gt=Decimal(-1), le=Decimal(1), decimal_places=MAX_DECIMAL_PLACES)
    ]
    withdrawal_rate: PositiveFraction


class FireInputsResponse(ApiModel):
    """`inputs` is null until the user saves them."""

    inputs: FireInputs | None
