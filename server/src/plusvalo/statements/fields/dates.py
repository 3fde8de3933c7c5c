"""Dates and times as brokers, spreadsheets and people write them."""

import re
from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from functools import lru_cache
from typing import Literal

from plusvalo.statements.errors import InvalidRowError, RowErrorCode
from plusvalo.statements.fields.labels import normalize_label

DateOrder = Literal["day_first", "month_first"]

_MONTH_NAMES = (
    "enero ene january jan",
    "febrero feb february",
    "marzo mar march",
    "abril abr april apr",
    "mayo may",
    "junio jun june",
    "julio jul july",
    "agosto ago august aug",
    "septiembre sep sept september",
    "octubre oct october",
    "noviembre nov november",
    "diciembre dic december dec",
)
MONTH_BY_NAME = {
    name: month for month, names in enumerate(_MONTH_NAMES, start=1) for name in names.split()
}

_EXCEL_EPOCH = date(1899, 12, 30)
_SECONDS_PER_DAY = 86_400
_MAX_TEXT_LENGTH = 60
_VALID_YEARS = range(1950, 2101)
# A two-digit year below this value belongs to the 2000s.
_CENTURY_PIVOT = 70

_SERIAL_PATTERN = re.compile(r"(\d{5})([.,]\d+)?")
_DAY_FRACTION_PATTERN = re.compile(r"0([.,]\d{3,})?")
_YEAR_FIRST_PATTERN = re.compile(r"(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)|(\d{4})(\d\d)(\d\d)")
_YEAR_LAST_PATTERN = re.compile(r"(\d\d?)[-/. ](\d\d?)[-/. ](\d{4}|\d\d)(?!\d)")
_NAMED_MONTH_PATTERNS = (
    re.compile(
        r"(?P<day>\d\d?)(?:st|nd|rd|th)? ?(?:de )?(?P<month>[a-z]+) ?(?:del? )?(?P<year>\d+)"
    ),
    re.compile(r"(?P<month>[a-z]+) (?P<day>\d\d?)(?:st|nd|rd|th)? (?P<year>\d+)"),
)
_TIME_SEPARATOR_PATTERN = re.compile(r"[Tt\s,;]+(?=\d\d?:\d\d|\d{6}$)")
_TIME_PATTERN = re.compile(
    r"(\d\d?)[:.]?(\d\d)(?:[:.]?(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?\s?m\.?)?"
    r"\s*(?:[a-z]{1,4})?(?:[+-]\d\d:?(?:\d\d)?)?",
    re.IGNORECASE,
)
_UTC_OFFSET_PATTERN = re.compile(r"([+-])(\d\d):?(\d\d)?$")


def parse_timestamp(text: str, order: DateOrder | None) -> tuple[date, time | None]:
    """Parse a date with an optional time, or raise `InvalidRowError`.

    `order` decides a date such as 03/04/2025, which is ambiguous when `order` is None. The result
    is as written, whatever its time zone.
    """
    if len(text) > _MAX_TEXT_LENGTH:
        raise InvalidRowError(RowErrorCode.INVALID_DATE, value=text)
    if serial_match := _SERIAL_PATTERN.fullmatch(text):
        day = _EXCEL_EPOCH + timedelta(days=int(serial_match[1]))
        return day, _convert_day_fraction(serial_match[2]) if serial_match[2] else None
    date_text, *time_texts = _TIME_SEPARATOR_PATTERN.split(text, maxsplit=1)
    return parse_date(date_text, order), parse_time(time_texts[0]) if time_texts else None


def parse_utc_timestamp(text: str, order: DateOrder | None) -> tuple[date, time | None]:
    """Like `parse_timestamp`, but convert a time with a UTC offset to UTC."""
    day, time_of_day = parse_timestamp(text, order)
    match = _UTC_OFFSET_PATTERN.search(text)
    if time_of_day is None or match is None:
        return day, time_of_day
    offset = timedelta(hours=int(match[2]), minutes=int(match[3] or 0))
    timestamp = datetime.combine(day, time_of_day) - (offset if match[1] == "+" else -offset)
    return timestamp.date(), timestamp.time()


@lru_cache(maxsize=4096)
def parse_date(text: str, order: DateOrder | None) -> date:
    try:
        day = date(*_split_date(text, order))
    except ValueError as error:
        raise InvalidRowError(RowErrorCode.INVALID_DATE, value=text) from error
    if day.year not in _VALID_YEARS:
        raise InvalidRowError(RowErrorCode.INVALID_DATE, value=text)
    return day


@lru_cache(maxsize=4096)
def parse_time(text: str) -> time:
    if fraction_match := _DAY_FRACTION_PATTERN.fullmatch(text):
        return _convert_day_fraction(fraction_match[1] or "0")
    match = _TIME_PATTERN.fullmatch(text[:_MAX_TEXT_LENGTH])
    if match is None:
        raise InvalidRowError(RowErrorCode.INVALID_DATE, value=text)
    hour_text, minute, second, fraction, meridiem = match.groups("")
    hour = int(hour_text)
    if meridiem:
        hour = hour % 12 + (12 if meridiem.lower() == "p" else 0)
    try:
        return time(hour, int(minute), int(second or 0), int(fraction[:6].ljust(6, "0")))
    except ValueError as error:
        raise InvalidRowError(RowErrorCode.INVALID_DATE, value=text) from error


def find_date_orders(texts: Iterable[str]) -> set[DateOrder]:
    """Return the orders of those `texts` that can be read in one order only."""
    matches = (_YEAR_LAST_PATTERN.match(text) for text in set(texts))
    orders = (_infer_order(int(match[1]), int(match[2])) for match in matches if match)
    return {order for order in orders if order}


def _infer_order(first_number: int, second_number: int) -> DateOrder | None:
    if second_number <= 12 < first_number <= 31:
        return "day_first"
    if first_number <= 12 < second_number <= 31:
        return "month_first"
    return None


def _split_date(text: str, order: DateOrder | None) -> tuple[int, int, int]:
    """Return the year, month and day of `text`."""
    if match := _YEAR_FIRST_PATTERN.fullmatch(text):
        year, month, day = (int(group) for group in match.groups() if group)
        return year, month, day
    if match := _YEAR_LAST_PATTERN.fullmatch(text):
        first, second, year = int(match[1]), int(match[2]), _parse_year(match[3])
        order = _infer_order(first, second) or order
        if order is None and first != second and max(first, second) <= 12:
            raise InvalidRowError(RowErrorCode.AMBIGUOUS_DATE, value=text)
        return (year, first, second) if order == "month_first" else (year, second, first)
    for pattern in _NAMED_MONTH_PATTERNS:
        match = pattern.fullmatch(normalize_label(text))
        if match and match["month"] in MONTH_BY_NAME:
            return _parse_year(match["year"]), MONTH_BY_NAME[match["month"]], int(match["day"])
    raise ValueError(f"text {text!r} matches no date pattern")


def _parse_year(text: str) -> int:
    if len(text) == 4:
        return int(text)
    if len(text) == 2:
        return int(text) + (2000 if int(text) < _CENTURY_PIVOT else 1900)
    raise ValueError(f"year {text!r} must have two or four digits")


def _convert_day_fraction(text: str) -> time:
    seconds = min(round(Decimal(text.replace(",", ".")) * _SECONDS_PER_DAY), _SECONDS_PER_DAY - 1)
    return time(seconds // 3600, seconds // 60 % 60, seconds % 60)
