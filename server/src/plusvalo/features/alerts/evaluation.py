"""Computes one user's alerts. Nothing here writes or locks."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.domain.alerts.anomalies import find_missing_price, list_unusual_moves
from plusvalo.domain.alerts.loss_sales import find_next_notice_date, list_loss_sale_notices
from plusvalo.domain.alerts.rules import Rule, evaluate_rule
from plusvalo.domain.alerts.values import Alert, AlertKind
from plusvalo.domain.performance.tracker import Tracker
from plusvalo.features.alerts.due_users import DueUser
from plusvalo.features.ledger.reader import load_ledger
from plusvalo.features.performance.service import load_tracker
from plusvalo.features.tax.service import load_real_calculations


@dataclass
class Evaluation:
    """`alerts` may repeat stored ones. `due_date` is when time alone can add another."""

    user: DueUser
    alerts: list[Alert] = field(default_factory=list)
    changed_rules: list[Rule] = field(default_factory=list)
    due_date: date | None = None


def evaluate_user(
    session: Session,
    context: AppContext,
    user: DueUser,
    rules: Sequence[Rule],
    followed_ids: Collection[UUID],
    today: date,
) -> Evaluation:
    evaluation = Evaluation(user)
    snapshot = load_ledger(session, context, user.id)
    if user.are_notices_due or not user.is_pro:
        due_dates = []
        for calculation in load_real_calculations(session, context, snapshot):
            evaluation.alerts += list_loss_sale_notices(calculation.replay.sales, today)
            due_dates.append(find_next_notice_date(calculation.replay.sales, today))
        evaluation.due_date = min(filter(None, due_dates), default=None)
    if user.is_pro:
        # A missing close changes no revision, so a Pro user is evaluated every day.
        evaluation.due_date = today + timedelta(days=1)
        tracker = load_tracker(session, context, snapshot)
        if user.is_anomaly_feed_active:
            evaluation.alerts += _list_anomalies(tracker, followed_ids)
        for rule in rules:
            result = evaluate_rule(rule, tracker)
            evaluation.alerts += result.alerts
            if result.rule != rule:
                evaluation.changed_rules.append(result.rule)
    return evaluation


def _list_anomalies(tracker: Tracker, followed_ids: Collection[UUID]) -> list[Alert]:
    held_ids = tracker.list_held_asset_ids()
    alerts: list[Alert | None] = []
    for asset_id, closes in tracker.market_prices.closes.items():
        if asset_id in held_ids or asset_id in followed_ids:
            asset = tracker.ledger.assets[asset_id]
            prices = tracker.get_price_history(asset_id)
            alerts.append(find_missing_price(asset, closes, tracker.today))
            alerts += list_unusual_moves(asset, closes, prices, tracker.today)
    # Only a holder has a split to record.
    return [
        alert
        for alert in alerts
        if alert and (alert.kind != AlertKind.POSSIBLE_SPLIT or alert.asset_id in held_ids)
    ]
