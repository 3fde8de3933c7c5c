"""An asset's prices with the user's trades."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal

import numpy as np

from plusvalo.domain.performance.arrays import build_ordinals
from plusvalo.domain.performance.charts import select_chart_indexes
from plusvalo.domain.performance.prices import PriceHistory
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.performance.rounding import (
    calculate_ratio,
    round_price,
)
from plusvalo.domain.transactions import Trade
from plusvalo.domain.values import ZERO

TradeSide = Literal["buy", "sell"]


@dataclass(frozen=True, slots=True)
class PriceChartPoint:
    date: date
    close: Decimal


@dataclass(frozen=True, slots=True)
class TradeMarker:
    """One day's purchases or sales: the units traded, at their mean price on the chart's scale."""

    date: date
    type: TradeSide
    quantity: Decimal
    unit_price: Decimal


@dataclass(frozen=True, slots=True)
class PriceChart:
    currency: str
    points: list[PriceChartPoint]
    change_rate: Decimal | None
    trades: list[TradeMarker]


def build_price_chart(
    prices: PriceHistory,
    trades: Iterable[Trade],
    currency: str,
    rates: ValuationRates,
    start_date: date,
    today: date,
    max_point_count: int,
) -> PriceChart:
    """Chart the price per unit held `today`, in `currency`, from `start_date`."""
    ordinals = build_ordinals(max(start_date, min(prices.find_first_date() or today, today)), today)
    factors = prices.build_adjustment_factors(ordinals)
    later_factors = np.append(np.cumprod(factors[:0:-1])[::-1], 1.0)
    closes = prices.build_daily_prices(ordinals, currency, rates) * later_factors
    is_known = ~np.isnan(closes)
    ordinals, closes = ordinals[is_known], closes[is_known]
    points = [
        PriceChartPoint(date.fromordinal(int(ordinals[index])), round_price(closes[index]))
        for index in select_chart_indexes(closes, max_point_count)
    ]
    change_rate = None
    if len(points) > 1:
        change_rate = calculate_ratio(points[-1].close - points[0].close, points[0].close)
    visible_trades = (trade for trade in trades if start_date <= trade.trade_date <= today)
    markers = _build_markers(prices, visible_trades, currency, rates, today)
    return PriceChart(currency, points, change_rate, markers)


def _build_markers(
    prices: PriceHistory, trades: Iterable[Trade], currency: str, rates: ValuationRates, today: date
) -> list[TradeMarker]:
    totals: defaultdict[tuple[date, TradeSide], tuple[Decimal, Decimal]]
    totals = defaultdict(lambda: (ZERO, ZERO))
    for trade in trades:
        day = trade.trade_date
        if amount := rates.convert_amount(trade.get_gross_amount(), trade.currency, currency, day):
            quantity, total_amount = totals[day, trade.type]
            totals[day, trade.type] = (quantity + trade.quantity, total_amount + amount)
    return [
        TradeMarker(
            day, side, quantity, round_price(prices.adjust_price(amount / quantity, day, today))
        )
        for (day, side), (quantity, amount) in totals.items()
    ]
