"""Stored rules. A write takes the ledger's lock, whose revision makes the user due."""

from dataclasses import asdict, replace
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from plusvalo.core.errors import ApiError, NotFoundError
from plusvalo.domain.alerts.rules import Rule, RuleKind, get_current_threshold
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.performance.tracker import Tracker
from plusvalo.features.alerts.models import AlertRecord, AlertRuleRecord
from plusvalo.features.alerts.schemas import AlertRuleInput, AlertRuleResponse, PriceRuleInput
from plusvalo.features.ledger.reader import get_asset, get_portfolio
from plusvalo.features.ledger.writer import LedgerWriter

MAX_RULE_COUNT = 100


def list_rule_responses(
    session: Session, user_id: UUID, tracker: Tracker
) -> list[AlertRuleResponse]:
    """Return the user's rules, newest first."""
    query = select(AlertRuleRecord.rule).filter_by(user_id=user_id)
    return [
        build_rule_response(
            replace(rule, threshold=get_current_threshold(rule, tracker)), tracker.ledger
        )
        for rule in session.scalars(query.order_by(AlertRuleRecord.sequence.desc()))
    ]


def build_rule_response(rule: Rule, ledger: Ledger) -> AlertRuleResponse:
    asset = ledger.assets.get(rule.asset_id) if rule.asset_id else None
    portfolio = ledger.portfolios.get(rule.portfolio_id) if rule.portfolio_id else None
    subject = asset or portfolio
    subject_name = subject.name if subject else None
    return AlertRuleResponse.model_validate({**asdict(rule), "subject_name": subject_name})


def create_rule(writer: LedgerWriter, new_id: UUID, body: AlertRuleInput) -> Rule:
    other_rule_count = writer.session.scalars(
        select(func.count()).where(
            AlertRuleRecord.user_id == writer.user_id, AlertRuleRecord.id != new_id
        )
    ).one()
    if other_rule_count >= MAX_RULE_COUNT:
        raise ApiError(
            "too_many_alert_rules",
            f"A user can have at most {MAX_RULE_COUNT} alert rules",
            max_count=MAX_RULE_COUNT,
        )
    return _save_rule(writer, _build_rule(writer, new_id, body))


def update_rule(writer: LedgerWriter, rule_id: UUID, body: AlertRuleInput) -> Rule:
    """Replace a rule. Only a changed condition lets the current crossing fire again."""
    previous = _get_rule(writer, rule_id)
    rule = _build_rule(writer, rule_id, body)
    if _get_condition(rule) == _get_condition(previous):
        rule = replace(
            rule, is_crossed=previous.is_crossed, last_fired_date=previous.last_fired_date
        )
    return _save_rule(writer, replace(rule, crossing_count=previous.crossing_count))


def set_rule_active(writer: LedgerWriter, rule_id: UUID, is_active: bool) -> None:
    _save_rule(writer, replace(_get_rule(writer, rule_id), is_active=is_active))


def delete_rule(writer: LedgerWriter, rule_id: UUID) -> None:
    rule = _get_rule(writer, rule_id)
    writer.session.execute(delete(AlertRuleRecord).filter_by(id=rule.id))


def move_asset_alerts(writer: LedgerWriter, source_id: UUID, target_id: UUID) -> None:
    """Before a merge deletes `source_id`, give its rules and alerts to `target_id`."""
    query = select(AlertRuleRecord.rule).filter_by(asset_id=source_id)
    for rule in writer.session.scalars(query).all():
        _save_rule(writer, replace(rule, asset_id=target_id))
    writer.session.execute(
        update(AlertRecord).filter_by(asset_id=source_id).values(asset_id=target_id)
    )


def _get_condition(rule: Rule) -> tuple[object, ...]:
    return rule.kind, rule.asset_id, rule.portfolio_id, rule.threshold, rule.currency


def _get_rule(writer: LedgerWriter, rule_id: UUID) -> Rule:
    query = select(AlertRuleRecord.rule).filter_by(id=rule_id, user_id=writer.user_id)
    rule = writer.session.scalar(query)
    if rule is None:
        raise NotFoundError("Alert rule", rule_id)
    return rule


def _build_rule(writer: LedgerWriter, rule_id: UUID, body: AlertRuleInput) -> Rule:
    rule = Rule(
        id=rule_id,
        kind=RuleKind(body.kind),
        threshold=body.threshold,
        start_date=writer.today,
        is_active=body.is_active,
    )
    if isinstance(body, PriceRuleInput):
        asset = get_asset(writer.ledger, body.asset_id)
        return replace(rule, asset_id=asset.id, currency=asset.currency)
    if body.portfolio_id is not None:
        return replace(rule, portfolio_id=get_portfolio(writer.ledger, body.portfolio_id).id)
    return rule


def _save_rule(writer: LedgerWriter, rule: Rule) -> Rule:
    writer.session.merge(
        AlertRuleRecord(
            id=rule.id,
            user_id=writer.user_id,
            asset_id=rule.asset_id,
            portfolio_id=rule.portfolio_id,
            rule=rule,
        )
    )
    return rule
