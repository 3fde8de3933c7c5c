"""Analysis by calendar year and month."""

from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from plusvalo.domain.performance.series import DailySeries, Period


@dataclass(frozen=True, slots=True)
class YearAnalysis:
    """`months` maps the month number to its figures, newest first."""

    year: int
    total: Period
    months: dict[int, Period]


def analyse_years(series: DailySeries, today: date) -> list[YearAnalysis]:
    """Return each year from `today` back to the first transaction."""
    first_date = series.get_date(1)
    years = []
    for year in range(today.year, first_date.year - 1, -1):
        first_month = first_date.month if year == first_date.year else 1
        last_month = today.month if year == today.year else 12
        months = {
            month: _measure_months(series, date(year, month, 1), 1)
            for month in range(last_month, first_month - 1, -1)
        }
        years.append(YearAnalysis(year, _measure_months(series, date(year, 1, 1), 12), months))
    return years


def _measure_months(series: DailySeries, first_date: date, month_count: int) -> Period:
    last_date = first_date + relativedelta(months=month_count, days=-1)
    return series.measure_period(first_date - timedelta(days=1), last_date)
