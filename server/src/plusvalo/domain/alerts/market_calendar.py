"""The days on which an asset is expected to have a close."""

from datetime import date, timedelta
from functools import cache

from dateutil.easter import easter

from plusvalo.domain.assets import AssetType

_FIXED_HOLIDAYS = [(1, 1), (5, 1), (12, 24), (12, 25), (12, 26), (12, 31)]
_SATURDAY = 5


@cache
def _list_holidays(year: int) -> frozenset[date]:
    """Return the holidays that most European exchanges share."""
    good_friday = easter(year) - timedelta(days=2)
    easter_monday = easter(year) + timedelta(days=1)
    fixed_holidays = (date(year, month, day) for month, day in _FIXED_HOLIDAYS)
    return frozenset([good_friday, easter_monday, *fixed_holidays])


def _is_trading_day(day: date, asset_type: AssetType) -> bool:
    if asset_type == AssetType.CRYPTO:
        return True
    return day.weekday() < _SATURDAY and day not in _list_holidays(day.year)


def count_trading_days(start_date: date, end_date: date, asset_type: AssetType) -> int:
    """Count the trading days between `start_date` and `end_date`, both excluded."""
    offsets = range(1, (end_date - start_date).days)
    return sum(_is_trading_day(start_date + timedelta(offset), asset_type) for offset in offsets)
