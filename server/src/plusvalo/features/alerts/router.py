from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from plusvalo.core.pagination import Page, PageDependency
from plusvalo.dependencies import SessionDependency
from plusvalo.features.alerts import feed, rules
from plusvalo.features.alerts.schemas import (
    ActivationUpdate,
    AlertResponse,
    AlertRuleInput,
    AlertRuleResponse,
    AlertSelection,
    AlertStatusResponse,
)
from plusvalo.features.auth.dependencies import NewIdDependency, UserDependency
from plusvalo.features.ledger.dependencies import WriterDependency
from plusvalo.features.performance.dependencies import TrackerDependency

router = APIRouter(tags=["alerts"])


async def _require_pro(user: UserDependency) -> None:
    user.require_pro("alerts")


_PRO_GUARD = [Depends(_require_pro)]


@router.get("/alerts")
def list_alerts(
    user: UserDependency, session: SessionDependency, page: PageDependency
) -> Page[AlertResponse]:
    return feed.load_alert_page(session, user.id, page)


@router.get("/alerts/status")
def get_alert_status(user: UserDependency, session: SessionDependency) -> AlertStatusResponse:
    return feed.load_alert_status(session, user.id)


@router.post("/alerts/read", status_code=HTTPStatus.NO_CONTENT)
def mark_alerts_read(
    body: AlertSelection, user: UserDependency, session: SessionDependency
) -> None:
    feed.mark_alerts_read(session, user.id, body.alert_id)


@router.put("/anomaly-feed", status_code=HTTPStatus.NO_CONTENT, dependencies=_PRO_GUARD)
def update_anomaly_feed(body: ActivationUpdate, writer: WriterDependency) -> None:
    feed.set_anomaly_feed_active(writer, body.is_active)


@router.get("/alert-rules")
def list_alert_rules(
    user: UserDependency, session: SessionDependency, tracker: TrackerDependency
) -> Page[AlertRuleResponse]:
    """Return all rules in one page. Price thresholds are restated for later splits."""
    return Page(items=rules.list_rule_responses(session, user.id, tracker), next_cursor=None)


@router.post("/alert-rules", status_code=HTTPStatus.CREATED, dependencies=_PRO_GUARD)
def create_alert_rule(
    body: AlertRuleInput, new_id: NewIdDependency, writer: WriterDependency
) -> AlertRuleResponse:
    return rules.build_rule_response(rules.create_rule(writer, new_id, body), writer.ledger)


@router.put("/alert-rules/{rule_id}", dependencies=_PRO_GUARD)
def update_alert_rule(
    rule_id: UUID, body: AlertRuleInput, writer: WriterDependency
) -> AlertRuleResponse:
    return rules.build_rule_response(rules.update_rule(writer, rule_id, body), writer.ledger)


@router.patch("/alert-rules/{rule_id}", status_code=HTTPStatus.NO_CONTENT, dependencies=_PRO_GUARD)
def set_alert_rule_active(rule_id: UUID, body: ActivationUpdate, writer: WriterDependency) -> None:
    rules.set_rule_active(writer, rule_id, body.is_active)


@router.delete("/alert-rules/{rule_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_alert_rule(rule_id: UUID, writer: WriterDependency) -> None:
    """Deleting needs no Pro plan."""
    rules.delete_rule(writer, rule_id)
