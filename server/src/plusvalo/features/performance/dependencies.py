from typing import Annotated

from fastapi import Depends, Query

from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.domain.performance.charts import ChartRange
from plusvalo.domain.performance.tracker import Tracker
from plusvalo.features.ledger.dependencies import SnapshotDependency
from plusvalo.features.performance.service import load_tracker


def _load_request_tracker(
    snapshot: SnapshotDependency, session: SessionDependency, context: ContextDependency
) -> Tracker:
    return load_tracker(session, context, snapshot)


TrackerDependency = Annotated[Tracker, Depends(_load_request_tracker)]

ChartRangeQuery = Annotated[ChartRange, Query(alias="range")]
MaxPointCountQuery = Annotated[int, Query(alias="maxPoints", ge=20, le=1000)]
DEFAULT_MAX_POINT_COUNT = 200
