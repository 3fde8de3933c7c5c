from typing import Annotated

from fastapi import Depends

from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.features.fx_rates.service import load_fx_rates


def _load_request_rates(session: SessionDependency, context: ContextDependency) -> FxRateTable:
    return load_fx_rates(session, context)


FxRatesDependency = Annotated[FxRateTable, Depends(_load_request_rates)]
