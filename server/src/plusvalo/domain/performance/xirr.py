import math
from collections.abc import Mapping
from datetime import date
from decimal import Decimal

import pyxirr

from plusvalo.domain.performance.rounding import round_rate
from plusvalo.domain.values import ZERO

MIN_HISTORY_DAYS = 30


def calculate_xirr(
    contributions: Mapping[date, Decimal], final_value: Decimal, today: date
) -> Decimal | None:
    """Return the annual money-weighted return. `contributions` are negative for withdrawals.

    The result is None without convergence, or when the flows span under MIN_HISTORY_DAYS.
    """
    flows = {day: -amount for day, amount in contributions.items()}
    flows[today] = flows.get(today, ZERO) + final_value
    dates = sorted(day for day, amount in flows.items() if amount != 0)
    if not dates or (dates[-1] - dates[0]).days < MIN_HISTORY_DAYS:
        return None
    rate = pyxirr.xirr(dates, [float(flows[day]) for day in dates], silent=True)
    return round_rate(rate) if rate is not None and math.isfinite(rate) else None
