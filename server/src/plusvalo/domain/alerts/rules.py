"""The rules that a user sets: a price level, or a portfolio's drop in one session."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from plusvalo.domain.alerts.anomalies import MAX_SESSION_AGE, is_split_like
from plusvalo.domain.alerts.values import Alert, AlertFigures, AlertKind
from plusvalo.domain.performance.prices import PriceOrigin
from plusvalo.domain.performance.rounding import calculate_ratio, round_price
from plusvalo.domain.performance.tracker import Tracker
from plusvalo.domain.values import ZERO


class RuleKind(StrEnum):
    PRICE_ABOVE = "price_above"
    PRICE_BELOW = "price_below"
    PORTFOLIO_DROP = "portfolio_drop"


@dataclass(frozen=True, slots=True, kw_only=True)
class Rule:
    """A price rule has `asset_id` and `currency`. A drop rule's `threshold` is a fraction.

    `portfolio_id` None means all portfolios but the simulated ones. `start_date` is the day on
    which `threshold` was set. `is_crossed` holds from a crossing until the price returns.
    """

    id: UUID
    kind: RuleKind
    threshold: Decimal
    start_date: date
    asset_id: UUID | None = None
    currency: str = "EUR"
    portfolio_id: UUID | None = None
    is_active: bool = True
    is_crossed: bool = False
    crossing_count: int = 0
    last_fired_date: date | None = None


class RuleResult(NamedTuple):
    """`rule` carries the state for the next evaluation."""

    rule: Rule
    alerts: list[Alert]


def evaluate_rule(rule: Rule, tracker: Tracker) -> RuleResult:
    if not rule.is_active:
        return RuleResult(rule, [])
    if rule.asset_id is None:
        return _evaluate_drop_rule(rule, tracker)
    return _evaluate_price_rule(rule, rule.asset_id, tracker)


def get_current_threshold(rule: Rule, tracker: Tracker) -> Decimal:
    """Return `rule.threshold`, restated for the splits since it was set."""
    if rule.asset_id is None:
        return rule.threshold
    prices = tracker.get_price_history(rule.asset_id)
    threshold = prices.adjust_price(rule.threshold, rule.start_date, tracker.today)
    return threshold if threshold == rule.threshold else round_price(threshold)


def _evaluate_price_rule(rule: Rule, asset_id: UUID, tracker: Tracker) -> RuleResult:
    quote = tracker.find_quote(asset_id)
    # The user's own trade, which may be simulated, is no market price.
    if not quote or quote.price.origin == PriceOrigin.TRADE or quote.price.is_stale(tracker.today):
        return RuleResult(rule, [])
    price = quote.price
    value = tracker.rates.convert_amount(price.value, price.currency, rule.currency, tracker.today)
    if value is None:
        return RuleResult(rule, [])
    threshold = get_current_threshold(rule, tracker)
    is_crossed = value >= threshold if rule.kind == RuleKind.PRICE_ABOVE else value <= threshold
    if rule.is_crossed or not is_crossed:
        return RuleResult(replace(rule, is_crossed=is_crossed), [])
    alert = Alert(
        kind=AlertKind(rule.kind),
        deduplication_key=f"{rule.id}:{rule.crossing_count}",
        asset_id=asset_id,
        figures=AlertFigures(
            event_date=price.price_date,
            price=round_price(value),
            threshold=threshold,
            currency=rule.currency,
        ),
    )
    fired_rule = replace(
        rule,
        is_crossed=True,
        crossing_count=rule.crossing_count + 1,
        last_fired_date=tracker.today,
    )
    return RuleResult(fired_rule, [alert])


def _evaluate_drop_rule(rule: Rule, tracker: Tracker) -> RuleResult:
    """Test each holding's latest session, since a fund's close can arrive days after a share's."""
    holdings = tracker.get_valuation(rule.portfolio_id).holdings
    price_dates = {holding.quote.price.price_date for holding in holdings if holding.quote}
    first_date = max(rule.start_date, tracker.today - MAX_SESSION_AGE)
    alerts = []
    for session_date in sorted(day for day in price_dates if day >= first_date):
        if figures := _find_drop(rule, tracker, session_date):
            rule = replace(rule, last_fired_date=session_date)
            alerts.append(
                Alert(
                    kind=AlertKind.PORTFOLIO_DROP,
                    deduplication_key=f"{rule.id}:{session_date}",
                    portfolio_id=rule.portfolio_id,
                    figures=figures,
                )
            )
    return RuleResult(rule, alerts)


def _find_drop(rule: Rule, tracker: Tracker, session_date: date) -> AlertFigures | None:
    """Compare the session's moves, except those like a split, with the value before it."""
    change_eur = ZERO
    for asset, change in tracker.iterate_session_changes(rule.portfolio_id, session_date):
        if not is_split_like(asset, float(change.move.change_rate or 0)):
            change_eur += change.amount_eur
    if change_eur >= 0:
        return None
    previous_date = session_date - timedelta(days=1)
    previous_value_eur = tracker.calculate_closing_value(rule.portfolio_id, previous_date)
    change_rate = calculate_ratio(change_eur, previous_value_eur)
    if change_rate is None or change_rate > -rule.threshold:
        return None
    return AlertFigures(event_date=session_date, change_rate=change_rate, loss_eur=-change_eur)
