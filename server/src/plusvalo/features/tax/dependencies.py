from collections.abc import Callable
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query

from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.features.ledger.dependencies import SnapshotDependency
from plusvalo.features.tax.service import load_tax_calculation

CalculationLoader = Callable[[UUID | None], TaxCalculation]

YearPath = Annotated[int, Path(ge=1900, le=2100)]
PortfolioIdQuery = Annotated[
    UUID | None,
    Query(alias="portfolioId", description="Selects this portfolio's whole tax scope"),
]


async def _get_calculation_loader(
    snapshot: SnapshotDependency, session: SessionDependency, context: ContextDependency
) -> CalculationLoader:
    return partial(load_tax_calculation, session, context, snapshot)


CalculationLoaderDependency = Annotated[CalculationLoader, Depends(_get_calculation_loader)]


def _load_request_calculation(
    load_calculation: CalculationLoaderDependency, portfolio_id: PortfolioIdQuery = None
) -> TaxCalculation:
    return load_calculation(portfolio_id)


CalculationDependency = Annotated[TaxCalculation, Depends(_load_request_calculation)]
