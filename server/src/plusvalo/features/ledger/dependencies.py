from typing import Annotated

from fastapi import BackgroundTasks, Depends

from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.features.auth.dependencies import UserDependency
from plusvalo.features.ledger.cache import LedgerSnapshot
from plusvalo.features.ledger.reader import load_ledger
from plusvalo.features.ledger.writer import LedgerWriter, lock_ledger
from plusvalo.features.market_data.jobs import backfill_market_data


def _load_request_ledger(
    user: UserDependency, session: SessionDependency, context: ContextDependency
) -> LedgerSnapshot:
    return load_ledger(session, context, user.id)


def _lock_request_ledger(
    user: UserDependency,
    session: SessionDependency,
    context: ContextDependency,
    background_tasks: BackgroundTasks,
) -> LedgerWriter:
    # A write can add an asset or an earlier date, for which no prices are stored yet.
    background_tasks.add_task(backfill_market_data, context, user.id)
    return lock_ledger(session, context, user.id)


SnapshotDependency = Annotated[LedgerSnapshot, Depends(_load_request_ledger)]
WriterDependency = Annotated[LedgerWriter, Depends(_lock_request_ledger)]
