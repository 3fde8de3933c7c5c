"""Computes users' alerts. Nothing here writes or locks."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.domain.alerts.anomalies import list_anomalies
from plusvalo.domain.alerts.loss_sales import (
    find_next_notice_date,
    iterate_sales_by_scope,
    list_loss_sale_notices,
)
from plusvalo.domain.alerts.rules import Rule, evaluate_rule
from plusvalo.domain.alerts.values import Alert
from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.performance.history import MarketPrices
from plusvalo.domain.performance.prices import CloseSeries, Price
from plusvalo.domain.performance.tracker import Tracker
from plusvalo.domain.tax.currencies import RateResolver
from plusvalo.features.alerts.due_users import DueUser
from plusvalo.features.alerts.models import AlertRuleRecord
from plusvalo.features.fx_rates.service import load_fx_rates
from plusvalo.features.ledger.models import AssetRecord
from plusvalo.features.ledger.reader import iterate_ledgers
from plusvalo.features.market_data.closes import load_close_series
from plusvalo.features.market_data.models import FollowRecord
from plusvalo.features.market_data.user_data import load_manual_prices
from plusvalo.features.performance.service import select_asset_closes

ValueT = TypeVar("ValueT")


@dataclass
class Evaluation:
    """`alerts` may repeat stored ones. `due_date` is when time alone can add another."""

    user: DueUser
    alerts: list[Alert] = field(default_factory=list)
    changed_rules: list[Rule] = field(default_factory=list)
    due_date: date | None = None


@dataclass(frozen=True)
class BatchData:
    """Everything but the ledgers that the evaluation of a batch of users reads."""

    today: date
    fx_rates: FxRateTable
    rules_by_user_id: Mapping[UUID, Sequence[Rule]]
    followed_ids_by_user_id: Mapping[UUID, Collection[UUID]]
    closes_by_source_id: Mapping[str, CloseSeries]
    manual_prices_by_asset_id: Mapping[UUID, Sequence[Price]]


def evaluate_users(context: AppContext, users: Sequence[DueUser], today: date) -> list[Evaluation]:
    """Evaluate `users` with a fixed number of queries, which all see one state."""
    user_by_id = {user.id: user for user in users}
    with context.session_factory() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        data = _load_batch_data(session, context, [user.id for user in users if user.is_pro], today)
        return [
            evaluate_user(user_by_id[user_id], ledger, data)
            for user_id, ledger in iterate_ledgers(session, user_by_id.keys())
        ]


def evaluate_user(user: DueUser, ledger: Ledger, data: BatchData) -> Evaluation:
    evaluation, today = Evaluation(user), data.today
    if user.are_notices_due or not user.is_pro:
        due_dates = []
        for sales in iterate_sales_by_scope(ledger, RateResolver(data.fx_rates, today)):
            evaluation.alerts += list_loss_sale_notices(sales, today)
            due_dates.append(find_next_notice_date(sales, today))
        evaluation.due_date = min(filter(None, due_dates), default=None)
    if user.is_pro:
        # A missing close changes no revision, so a Pro user is evaluated every day.
        evaluation.due_date = today + timedelta(days=1)
        closes = select_asset_closes(ledger.assets.values(), data.closes_by_source_id)
        market_prices = MarketPrices(closes, data.manual_prices_by_asset_id)
        tracker = Tracker(ledger, market_prices, data.fx_rates, today)
        if user.is_anomaly_feed_active:
            followed_ids = data.followed_ids_by_user_id.get(user.id, ())
            evaluation.alerts += list_anomalies(tracker, followed_ids)
        for rule in data.rules_by_user_id.get(user.id, ()):
            result = evaluate_rule(rule, tracker)
            evaluation.alerts += result.alerts
            if result.rule != rule:
                evaluation.changed_rules.append(result.rule)
    return evaluation


def _load_batch_data(
    session: Session, context: AppContext, pro_user_ids: Collection[UUID], today: date
) -> BatchData:
    rule_query = select(AlertRuleRecord.user_id, AlertRuleRecord.rule).where(
        AlertRuleRecord.user_id.in_(pro_user_ids)
    )
    follow_query = select(FollowRecord.user_id, FollowRecord.asset_id).where(
        FollowRecord.user_id.in_(pro_user_ids)
    )
    source_ids = session.scalars(
        select(AssetRecord.quote_source_id).distinct().where(AssetRecord.user_id.in_(pro_user_ids))
    )
    return BatchData(
        today=today,
        closes_by_source_id=load_close_series(session, context, list(filter(None, source_ids))),
        fx_rates=load_fx_rates(session, context),
        rules_by_user_id=_group_by_user(session, rule_query),
        followed_ids_by_user_id=_group_by_user(session, follow_query),
        manual_prices_by_asset_id=load_manual_prices(session, pro_user_ids),
    )


def _group_by_user(session: Session, query: Select[UUID, ValueT]) -> dict[UUID, list[ValueT]]:
    values = defaultdict(list)
    for user_id, value in session.execute(query):
        values[user_id].append(value)
    return values
