"""An asset's current price and its move in the latest session."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal
from itertools import takewhile
from uuid import UUID

from plusvalo.domain.ledger import select_related_transactions
from plusvalo.domain.performance.history import MarketPrices, Position
from plusvalo.domain.performance.prices import MAX_PRICE_AGE_DAYS, Price, PriceHistory, PriceOrigin
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.performance.rounding import calculate_ratio, round_price
from plusvalo.domain.transactions import BonusShares, SpinOff, Split, Transaction
from plusvalo.domain.values import ONE, round_to_cents

_MAX_PREVIOUS_CLOSE_AGE = timedelta(days=2 * MAX_PRICE_AGE_DAYS + 1)


@dataclass(frozen=True, slots=True)
class Quote:
    """`price` is in the asset's currency, unless a rate for that conversion is missing."""

    price: Price
    day_change_rate: Decimal | None


@dataclass(frozen=True, slots=True)
class SessionMove:
    """The last two closes, per unit held today, each at the exchange rate of its date."""

    session_date: date
    previous_close: Decimal
    change: Decimal

    @property
    def change_rate(self) -> Decimal | None:
        return calculate_ratio(self.change, self.previous_close)


@dataclass(frozen=True, slots=True)
class DayChange:
    """`amount_eur` is `move` on the units held both before its session and today."""

    move: SessionMove
    amount_eur: Decimal


def _find_session_move(
    prices: PriceHistory, currency: str, rates: ValuationRates, today: date
) -> SessionMove | None:
    """Return the latest move in `currency`, or None without two recent closes of a source."""
    closes: list[Price] = []
    day = today
    for _ in range(2):
        price = prices.find_price(day)
        if price is None or price.origin != PriceOrigin.SOURCE or price.is_stale(day):
            return None
        value = rates.convert_amount(price.value, price.currency, currency, price.price_date)
        if value is None:
            return None
        closes.append(replace(price, value=prices.adjust_price(value, day, today)))
        day = price.price_date - timedelta(days=1)
    latest, previous = closes
    return SessionMove(latest.price_date, previous.value, latest.value - previous.value)


def find_quote(
    prices: PriceHistory, currency: str, rates: ValuationRates, today: date
) -> Quote | None:
    price = prices.find_price(today)
    if price is None:
        return None
    value = rates.convert_amount(price.value, price.currency, currency, today)
    if value is not None:
        price = replace(price, value=value, currency=currency)
    if (rounded_value := round_price(price.value)) != price.value:
        price = replace(price, value=rounded_value)
    move = _find_session_move(prices, price.currency, rates, today)
    return Quote(price, move.change_rate if move else None)


def find_day_change(
    position: Position, prices: PriceHistory, rates: ValuationRates, today: date
) -> DayChange | None:
    move = _find_session_move(prices, "EUR", rates, today)
    if move is None:
        return None
    previous_date = move.session_date - timedelta(days=1)
    price_factor = prices.adjust_price(ONE, previous_date, today)
    if price_factor == 0:
        return None
    opening_quantity = position.get_closing_quantity(previous_date) / price_factor
    quantity = min(position.get_closing_quantity(today), opening_quantity)
    return DayChange(move, round_to_cents(quantity * move.change))


def select_pricing_transactions(
    transactions: Sequence[Transaction],
    asset_ids: Iterable[UUID],
    market_prices: MarketPrices,
    today: date,
) -> list[Transaction]:
    """Return those sorted `transactions` on which the quotes of `asset_ids` depend.

    An asset with a recent close needs none, unless a corporate action adjusts its last two closes.
    """
    first_date = today - _MAX_PREVIOUS_CLOSE_AGE
    recent = takewhile(lambda item: item.details.trade_date >= first_date, reversed(transactions))
    adjusted_ids = {
        item.details.asset_id
        for item in recent
        if isinstance(item.details, Split | BonusShares | SpinOff)
    }
    dependent_ids = [
        asset_id
        for asset_id in asset_ids
        if asset_id in adjusted_ids or not market_prices.has_recent_close(asset_id, today)
    ]
    return select_related_transactions(transactions, dependent_ids) if dependent_ids else []
