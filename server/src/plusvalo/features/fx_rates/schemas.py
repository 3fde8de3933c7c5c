import datetime

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.values import DecimalString


class FxRateResponse(ApiModel):
    """`date` is the day of the fixing; `eurRate` is units of `currency` per euro."""

    date: datetime.date
    currency: str
    eur_rate: DecimalString
    is_previous_business_day: bool
