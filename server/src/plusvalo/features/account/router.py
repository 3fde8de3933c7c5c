from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Response

from plusvalo.dependencies import (
    CONNECTION_RESERVATION,
    ContextDependency,
    SessionDependency,
    TodayDependency,
)
from plusvalo.features.account.data_export import write_account_export
from plusvalo.features.account.deletion import delete_user
from plusvalo.features.account.portfolio_export import (
    PortfolioExportResponse,
    build_portfolio_export,
)
from plusvalo.features.auth.dependencies import DetachedUserDependency, UserDependency
from plusvalo.features.ledger.dependencies import SnapshotDependency

router = APIRouter(tags=["account"])


@router.get(
    "/account/export", response_model=dict[str, object], dependencies=[CONNECTION_RESERVATION]
)
def export_account(user: DetachedUserDependency, context: ContextDependency) -> Response:
    content = write_account_export(context.engine, user.id, context.clock.get_now())
    return Response(content, media_type="application/json")


@router.get("/portfolios/{portfolio_id}/export")
def export_portfolio(
    portfolio_id: UUID, user: UserDependency, snapshot: SnapshotDependency, today: TodayDependency
) -> PortfolioExportResponse:
    return build_portfolio_export(snapshot.ledger, portfolio_id, user.language, today)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    user: UserDependency,
    session: SessionDependency,
    context: ContextDependency,
    background_tasks: BackgroundTasks,
) -> None:
    delete_user(session, user.id)
    # Before the commit, a concurrent request could cache the ledger again.
    background_tasks.add_task(context.ledger_cache.remove_snapshot, user.id)
