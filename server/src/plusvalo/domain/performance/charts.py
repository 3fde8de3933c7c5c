"""The range of a chart, and the reduction of a daily series to the points that it draws."""

from datetime import date
from enum import StrEnum

import numpy as np
from dateutil.relativedelta import relativedelta

from plusvalo.domain.performance.arrays import FloatArray


class ChartRange(StrEnum):
    ONE_MONTH = "1M"
    SIX_MONTHS = "6M"
    YEAR_TO_DATE = "YTD"
    ONE_YEAR = "1Y"
    ALL = "ALL"

    def get_start_date(self, today: date) -> date:
        """Return the day whose close is the baseline of the range."""
        return {
            ChartRange.ONE_MONTH: today - relativedelta(months=1),
            ChartRange.SIX_MONTHS: today - relativedelta(months=6),
            ChartRange.YEAR_TO_DATE: date(today.year - 1, 12, 31),
            ChartRange.ONE_YEAR: today - relativedelta(years=1),
            ChartRange.ALL: date.min,
        }[self]


def select_chart_indexes(values: FloatArray, max_count: int) -> list[int]:
    """Return at most `max_count` sorted indexes: both ends, and each bucket's extremes."""
    if len(values) <= max_count:
        return list(range(len(values)))
    indexes = {0, len(values) - 1}
    for bucket in np.array_split(np.arange(1, len(values) - 1), (max_count - 2) // 2):
        indexes.add(int(bucket[values[bucket].argmin()]))
        # The last maximum, so that a constant bucket contributes both of its ends.
        indexes.add(int(bucket[::-1][values[bucket][::-1].argmax()]))
    return sorted(indexes)
