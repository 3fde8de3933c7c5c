from typing import Annotated

from fastapi import APIRouter, Query

from plusvalo.core.errors import NotFoundError
from plusvalo.domain.transactions import TradeDate
from plusvalo.domain.values import CurrencyCode
from plusvalo.features.auth.dependencies import UserDependency
from plusvalo.features.fx_rates.dependencies import FxRatesDependency
from plusvalo.features.fx_rates.schemas import FxRateResponse

router = APIRouter(tags=["market data"])


@router.get("/fx")
def get_fx_rate(
    _user: UserDependency,
    day: Annotated[TradeDate, Query(alias="date")],
    currency: CurrencyCode,
    rates: FxRatesDependency,
) -> FxRateResponse:
    rate = rates.find_rate(currency, day)
    if rate is None:
        raise NotFoundError("ECB rate", f"{currency} on {day}")
    return FxRateResponse(
        date=rate.fixing_date,
        currency=currency,
        eur_rate=rate.eur_rate,
        is_previous_business_day=rate.fixing_date != day,
    )
