"""Products outside the tax report, recognised by name where a file has no asset class."""

import re
from functools import lru_cache

from plusvalo.statements.errors import SkipReason
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import is_close

_CURRENCY_PAIR_PATTERN = re.compile(r"[A-Z]{3}/[A-Z]{3}", re.IGNORECASE)
_DERIVATIVE_PATTERN = re.compile(
    r"\b[CPF] ?[\d.,]* \d\d[A-Z]{3}\d\d\b"
    r"|\b(turbo|warrant|mini|sprinter|speeder)s?\b.{0,60}\b(long|short|call|put)\b",
    re.IGNORECASE,
)


@lru_cache(maxsize=4096)
def classify_product_name(name: str) -> SkipReason | None:
    if _CURRENCY_PAIR_PATTERN.fullmatch(name):
        return SkipReason.CURRENCY_TRADE
    return SkipReason.DERIVATIVE if _DERIVATIVE_PATTERN.search(name) else None


def classify_trade(row: StatementRow, name: str) -> SkipReason | None:
    """Return why a trade is skipped. A bond has a coupon in its name and a price in percent."""
    if "%" in name and row.quantity and row.unit_price and row.amount:
        is_bond = is_close(row.quantity * row.unit_price / 100, row.amount)
        return SkipReason.BOND if is_bond else None
    return classify_product_name(name)
