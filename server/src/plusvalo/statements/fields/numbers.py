"""Numbers and currencies as brokers, spreadsheets and people write them."""

import re
from collections.abc import Callable, Iterable
from decimal import Decimal
from functools import lru_cache
from typing import Literal

from plusvalo.domain.values import round_quantity
from plusvalo.statements.errors import InvalidRowError, RowErrorCode
from plusvalo.statements.readers.document import NumericCell

DecimalMark = Literal[".", ","]

_CURRENCY_BY_SYMBOL = {"€": "EUR", "$": "USD", "US$": "USD", "£": "GBP", "GBp": "GBX"}
_CURRENCY_PATTERN = re.compile(r"US\$|[€$£]|(?<![A-Za-z])[A-Za-z]{3}(?![A-Za-z])")
_MAX_TEXT_LENGTH = 60
_MAX_MAGNITUDE = 10**15

# An ungrouped number. `1.234` and `1,234` are excluded: they have two readings.
_PLAIN_PATTERN = re.compile(r"[+-]?(?![1-9]\d{0,2}[.,]\d{3}$)\d{1,15}(?:[.,]\d{1,18})?")
# An exponent above 9 is not accepted: Excel writes one when it drops digits.
_EXPONENT_REGEX = r"(?:[eE](?:-\d\d?|\+?0?\d))?"
_PATTERN_BY_MARK: dict[DecimalMark, re.Pattern[str]] = {
    ".": re.compile(
        r"(?=[.,]?\d)(?:\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.\d+)?" + _EXPONENT_REGEX
    ),
    ",": re.compile(r"(?=[.,]?\d)(?:\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,\d+)?" + _EXPONENT_REGEX),
}
_NEGATIVE_PATTERN = re.compile(r"[-−–](.+)|(.+)-|\((.+)\)")


def parse_decimal(text: str, find_mark: Callable[[], DecimalMark | None]) -> Decimal:
    """Parse `text`, or raise `InvalidRowError`. `find_mark` is called if it has two readings."""
    if _PLAIN_PATTERN.fullmatch(text):
        return Decimal(text.replace(",", "."))
    readings = _find_readings(text)
    values = set(readings.values())
    if not values:
        raise InvalidRowError(RowErrorCode.INVALID_NUMBER, value=text)
    if len(values) == 1:
        return values.pop()
    if isinstance(text, NumericCell):
        return readings["."]
    decimal_mark = find_mark()
    if decimal_mark is None:
        raise InvalidRowError(RowErrorCode.AMBIGUOUS_NUMBER, value=text)
    return readings[decimal_mark]


def is_ambiguous_number(text: str) -> bool:
    return not _PLAIN_PATTERN.fullmatch(text) and len(set(_find_readings(text).values())) > 1


def find_decimal_marks(texts: Iterable[str]) -> set[DecimalMark]:
    """Return the decimal marks of those `texts` that can be read with one mark only."""
    marks: set[DecimalMark] = set()
    for text in {text for text in texts if not isinstance(text, NumericCell)}:
        readings = _find_readings(text)
        if len(readings) == 1:
            marks.update(readings)
    return marks


def find_currency(text: str) -> str | None:
    """Return the code of the currency that `text` names by code or by symbol."""
    match = _CURRENCY_PATTERN.search(text)
    return _CURRENCY_BY_SYMBOL.get(match[0], match[0].upper()) if match else None


@lru_cache(maxsize=256)
def parse_currency(text: str) -> str:
    if text.lower() in ("euro", "euros"):
        return "EUR"
    if not _CURRENCY_PATTERN.fullmatch(text):
        raise InvalidRowError(RowErrorCode.INVALID_VALUE, value=text)
    return _CURRENCY_BY_SYMBOL.get(text, text.upper())


def _find_readings(text: str) -> dict[DecimalMark, Decimal]:
    """Return the value of `text` under each decimal mark that it is well-formed for."""
    if len(text) > _MAX_TEXT_LENGTH:
        return {}
    digits = _CURRENCY_PATTERN.sub("", text, count=1).strip().removeprefix("'")
    negative_match = _NEGATIVE_PATTERN.fullmatch(digits)
    digits = "".join(negative_match.groups("")) if negative_match else digits.removeprefix("+")
    readings: dict[DecimalMark, Decimal] = {}
    for mark, pattern in _PATTERN_BY_MARK.items():
        if pattern.fullmatch(digits.strip()):
            ungrouped_digits = re.sub(rf"[^\d{mark}eE-]", "", digits)
            value = round_quantity(Decimal(ungrouped_digits.replace(",", ".")))
            if value < _MAX_MAGNITUDE:
                readings[mark] = -value if negative_match else value
    return readings
