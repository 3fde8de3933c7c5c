from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from plusvalo.core.errors import ApiError, ServiceUnavailableError
from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.portfolios import PortfolioKind
from plusvalo.features.auth.dependencies import NewIdDependency, UserDependency
from plusvalo.features.ledger.dependencies import SnapshotDependency
from plusvalo.features.summaries import service
from plusvalo.features.summaries.generation import generate_summary
from plusvalo.features.summaries.schemas import SummaryStateResponse

router = APIRouter(prefix="/summaries", tags=["summaries"])


@router.get("/latest")
def get_latest_summary(
    user: UserDependency, session: SessionDependency, context: ContextDependency
) -> SummaryStateResponse:
    return service.load_summary_state(session, context, user)


@router.post("", status_code=HTTPStatus.ACCEPTED)
def start_summary(
    user: UserDependency,
    new_id: NewIdDependency,
    snapshot: SnapshotDependency,
    session: SessionDependency,
    context: ContextDependency,
    background_tasks: BackgroundTasks,
) -> SummaryStateResponse:
    """Start a summary. Poll `/summaries/latest` while its status is `pending`."""
    summarizer = context.providers.summarizer
    if summarizer is None:
        raise ServiceUnavailableError("summary_unavailable", "No language model is configured")
    _require_real_transactions(snapshot.ledger)
    if summary := service.reserve_summary(session, context, user, new_id):
        background_tasks.add_task(generate_summary, context, summarizer, summary)
    return service.load_summary_state(session, context, user)


def _require_real_transactions(ledger: Ledger) -> None:
    kinds = (ledger.portfolios[item.portfolio_id].kind for item in ledger.transactions)
    if all(kind == PortfolioKind.SIMULATED for kind in kinds):
        raise ApiError("summary_without_data", "No real portfolio has a transaction")
