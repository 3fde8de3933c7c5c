"""An asset's current price and its move in the latest session."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal

from plusvalo.domain.performance.history import Position
from plusvalo.domain.performance.prices import Price, PriceHistory, PriceOrigin
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.performance.rounding import calculate_ratio, round_price
from plusvalo.domain.values import ONE, round_to_cents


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
