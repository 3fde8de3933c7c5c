"""Evaluates alerts in batches of users.

A batch is computed without locks. Its alerts, rule states and push queue entries are then stored
in one transaction, only for the users whom no write and no other scheduler has changed meanwhile.
A crossing therefore fires once, whatever runs concurrently or is interrupted.
"""

import logging
from collections.abc import Sequence
from datetime import date

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.features.alerts.due_users import DueUser, list_due_users
from plusvalo.features.alerts.evaluation import Evaluation, evaluate_users
from plusvalo.features.alerts.feed import store_alerts
from plusvalo.features.alerts.models import AlertRuleRecord, AlertStateRecord
from plusvalo.features.push.delivery import enqueue_pushes
from plusvalo.features.users.models import UserRecord

logger = logging.getLogger(__name__)

_BATCH_SIZE = 200


def evaluate_alerts(context: AppContext) -> int:
    """Evaluate the users who are due, and return their count."""
    today = context.clock.get_today()
    with context.session_factory() as session:
        users = list_due_users(session, context.clock.get_now(), today)
    for start_index in range(0, len(users), _BATCH_SIZE):
        batch = users[start_index : start_index + _BATCH_SIZE]
        evaluations = _evaluate_batch(context, batch, today)
        with context.session_factory.begin() as session:
            if current_evaluations := _lock_unchanged_users(session, evaluations):
                _store_evaluations(session, context, current_evaluations)
    return len(users)


def _evaluate_batch(context: AppContext, users: Sequence[DueUser], today: date) -> list[Evaluation]:
    """One user's failure must not withhold the others' alerts. That user stays due."""
    try:
        return evaluate_users(context, users, today)
    except SQLAlchemyError:
        raise
    except Exception:
        if len(users) == 1:
            logger.exception("Evaluating user_id=%s failed", users[0].id)
            return []
    return [item for user in users for item in _evaluate_batch(context, [user], today)]


def _lock_unchanged_users(session: Session, evaluations: Sequence[Evaluation]) -> list[Evaluation]:
    """Return the evaluations that are still current. A user who is being written stays due."""
    user_ids = [evaluation.user.id for evaluation in evaluations]
    locked_users = session.execute(
        select(UserRecord.id, UserRecord.ledger_revision)
        .where(UserRecord.id.in_(user_ids))
        .with_for_update(key_share=True, skip_locked=True)
    )
    revisions = {row.id: row.ledger_revision for row in locked_users}
    # A statement of its own sees what the previous holder of a lock has committed.
    states = session.scalars(select(AlertStateRecord).where(AlertStateRecord.user_id.in_(user_ids)))
    evaluation_counts = {state.user_id: state.evaluation_count for state in states}
    return [
        item
        for item in evaluations
        if revisions.get(item.user.id) == item.user.ledger_revision
        and evaluation_counts.get(item.user.id, 0) == item.user.evaluation_count
    ]


def _store_evaluations(
    session: Session, context: AppContext, evaluations: Sequence[Evaluation]
) -> None:
    now = context.clock.get_now()
    new_alerts = store_alerts(session, {item.user.id: item.alerts for item in evaluations}, now)
    if changed_rules := [rule for item in evaluations for rule in item.changed_rules]:
        rule_rows = [{"id": rule.id, "rule": rule} for rule in changed_rules]
        session.execute(update(AlertRuleRecord), rule_rows)
    _store_states(session, evaluations)
    if context.providers.push_sender is not None:
        enqueue_pushes(session, new_alerts, now)


def _store_states(session: Session, evaluations: Sequence[Evaluation]) -> None:
    rows = [
        {
            "user_id": item.user.id,
            "evaluation_count": item.user.evaluation_count + 1,
            "ledger_revision": item.user.ledger_revision,
            "price_revision": item.user.price_revision,
            "due_date": item.due_date,
        }
        for item in evaluations
    ]
    statement = insert(AlertStateRecord)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[AlertStateRecord.user_id],
            set_={name: statement.excluded[name] for name in rows[0]},
        ),
        rows,
        execution_options={"render_nulls": True},
    )
