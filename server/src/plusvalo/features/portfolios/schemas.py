from typing import Annotated
from uuid import UUID

from pydantic import Field

from plusvalo.core.schemas import ApiModel, TextLine
from plusvalo.domain.portfolios import PortfolioKind
from plusvalo.domain.values import ONE, DecimalString, PositiveFraction


class PortfolioInput(ApiModel):
    """`includeInTax` defaults to true for kind `real` and to false for the other kinds."""

    name: Annotated[TextLine, Field(max_length=40)]
    kind: PortfolioKind
    include_in_tax: bool | None = None
    ownership_fraction: PositiveFraction = ONE


class PortfolioResponse(ApiModel):
    id: UUID
    name: str
    kind: PortfolioKind
    include_in_tax: bool
    ownership_fraction: DecimalString
    is_read_only: bool
