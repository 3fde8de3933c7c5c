from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.domain.ledger import TaxScope
from plusvalo.domain.performance.prices import Price
from plusvalo.domain.planning.simulator import SaleSimulator
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.notices import NoticeSeverity
from plusvalo.features.ledger.dependencies import SnapshotDependency
from plusvalo.features.performance.service import load_current_prices
from plusvalo.features.tax.notices import load_notices
from plusvalo.features.tax.service import load_tax_calculation


@dataclass
class PlanningData:
    """The user's data for one request. Prices are loaded only if the request needs one."""

    session: SessionDependency
    context: ContextDependency
    snapshot: SnapshotDependency

    def load_calculation(self, portfolio_id: UUID | None) -> TaxCalculation:
        return load_tax_calculation(self.session, self.context, self.snapshot, portfolio_id)

    def find_price(self, scope: TaxScope, asset_id: UUID) -> Price | None:
        return self.load_prices(scope, [asset_id])[asset_id]

    def load_prices(self, scope: TaxScope, asset_ids: Sequence[UUID]) -> dict[UUID, Price | None]:
        portfolio_id = next(iter(scope.portfolios), None)
        return load_current_prices(
            self.session, self.context, self.snapshot, asset_ids, portfolio_id
        )

    def is_report_incomplete(self, simulator: SaleSimulator) -> bool:
        notices = load_notices(self.session, simulator.calculation, simulator.baseline)
        return any(notice.severity == NoticeSeverity.INCOMPLETE for notice in notices)


PlanningDependency = Annotated[PlanningData, Depends()]
