from typing import Literal

from fastapi import APIRouter

from plusvalo.core.errors import ServiceUnavailableError
from plusvalo.core.schemas import ApiModel
from plusvalo.features.fx_rates.dependencies import FxRatesDependency

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(rates: FxRatesDependency) -> HealthResponse:
    if not rates.fixings:
        raise ServiceUnavailableError("service_unavailable", "No ECB rates are loaded yet")
    return HealthResponse(status="ok")
