from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from plusvalo.domain.values import ONE


class PortfolioKind(StrEnum):
    REAL = "real"
    SIMULATED = "simulated"
    OTHER = "other"


@dataclass(frozen=True, slots=True, kw_only=True)
class Portfolio:
    """`ownership_fraction` is the user's share of a joint account."""

    id: UUID
    name: str
    kind: PortfolioKind = PortfolioKind.REAL
    include_in_tax: bool = True
    ownership_fraction: Decimal = ONE
