"""Euro values for the swaps and rewards whose file states none."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import replace
from datetime import date
from decimal import Decimal

from plusvalo.domain.assets import AssetType
from plusvalo.domain.values import round_quantity, round_to_cents
from plusvalo.features.imports.review.reviewed_row import ReviewedRow
from plusvalo.statements.errors import RowErrorCode
from plusvalo.statements.rows import StatementRow

FindPriceEur = Callable[[str, date], Decimal | None]


def needs_market_value(row: StatementRow) -> bool:
    return row.error is not None and row.error.code == RowErrorCode.MARKET_VALUE_REQUIRED


def get_coin_symbol(row: StatementRow) -> str | None:
    if row.asset is None or row.asset.type != AssetType.CRYPTO:
        return None
    return row.asset.ticker or row.asset.name


def apply_market_values(items: Iterable[ReviewedRow], find_price_eur: FindPriceEur) -> None:
    """Value rows at stored prices. A swap's rows take one value; unpriced rows stay errors."""
    groups: defaultdict[tuple[int, str | int], list[ReviewedRow]] = defaultdict(list)
    for item in items:
        if needs_market_value(item.row):
            groups[item.content.file_index, item.row.swap_id or item.index].append(item)
    for group in groups.values():
        value_eur = _find_market_value([item.row for item in group], find_price_eur)
        for item in group if value_eur else ():
            item.priced_amount_eur = value_eur
            item.row = replace(item.row, amount=value_eur, currency="EUR", error=None)


def _find_market_value(
    rows: Sequence[StatementRow], find_price_eur: FindPriceEur
) -> Decimal | None:
    """Return the greater market value of what was given and what was received (art. 37.1.h)."""
    values_eur = [
        row.quantity * price_eur
        for row in rows
        if (symbol := get_coin_symbol(row))
        and row.quantity
        and row.trade_date
        and (price_eur := find_price_eur(symbol, row.trade_date))
    ]
    if not values_eur:
        return None
    # A reward can be worth less than a cent, and its value must not become zero.
    return round_to_cents(max(values_eur)) or round_quantity(max(values_eur))
