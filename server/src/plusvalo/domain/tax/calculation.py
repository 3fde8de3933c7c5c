"""The entry point of the tax calculation."""

from bisect import bisect_left, bisect_right
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cached_property
from typing import TypeVar
from uuid import UUID

from plusvalo.domain.assets import Asset
from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.ledger import TaxScope
from plusvalo.domain.tax.arithmetic import ZERO_EUR
from plusvalo.domain.tax.assessment import Assessment, assess_totals, carry_losses_into_year
from plusvalo.domain.tax.asset_groups import GroupResult, merge_replays, merge_totals, replay_groups
from plusvalo.domain.tax.currencies import RateResolver
from plusvalo.domain.tax.engine import ReplayResult
from plusvalo.domain.tax.offsets import FiledLosses
from plusvalo.domain.tax.results import Payment, Sale
from plusvalo.domain.tax.totals import TotalsByAsset

Line = TypeVar("Line")

# The return for a year is filed by 30 June of the next.
_LAST_FILING_MONTH = 6


@dataclass(frozen=True)
class TaxCalculation:
    """A scope's whole history as of `today`, with the inputs that produced it."""

    scope: TaxScope
    assets: Mapping[UUID, Asset]
    rates: RateResolver
    filed_losses: FiledLosses
    replay: ReplayResult
    totals_by_year: Mapping[int, TotalsByAsset]
    group_results: Sequence[GroupResult]

    @property
    def today(self) -> date:
        return self.rates.today

    def assess_year(self, year: int) -> Assessment:
        earlier_losses = carry_losses_into_year(year, self.totals_by_year, self.filed_losses)
        totals_by_asset = self.totals_by_year.get(year, {})
        return assess_totals(year, totals_by_asset, self.assets, earlier_losses, self.filed_losses)

    def list_sales(self, year: int) -> Sequence[Sale]:
        return _slice_year(self.replay.sales, year, lambda sale: sale.sale_date.year)

    def list_payments(self, year: int) -> Sequence[Payment]:
        return _slice_year(self.replay.payments, year, lambda payment: payment.payment_date.year)

    def get_held_quantities(self, asset_id: UUID) -> dict[UUID, Decimal]:
        """Return the units of each portfolio that holds the asset, before ownership fractions."""
        holdings = self._result_by_asset_id[asset_id].holdings
        return {
            portfolio_id: quantity
            for portfolio_id in self.scope.portfolios
            if (quantity := holdings.get_quantity(portfolio_id, asset_id))
        }

    def sum_pending_losses(self, year: int) -> Decimal:
        """Return the deferred losses that are not released by the end of `year`."""
        changes = (
            totals.deferred_loss_eur - totals.released_loss_eur
            for totals_year, totals_by_asset in self.totals_by_year.items()
            if totals_year <= year
            for totals in totals_by_asset.values()
        )
        return sum(changes, ZERO_EUR)

    def get_default_year(self) -> int:
        """Return last year while its return is due, if it has figures; else the current year.

        When neither has figures, return the latest year that does.
        """
        current_year = self.today.year
        if self.today.month <= _LAST_FILING_MONTH and current_year - 1 in self.totals_by_year:
            return current_year - 1
        years = (year for year in self.totals_by_year if year <= current_year)
        return max(years, default=current_year)

    @cached_property
    def _result_by_asset_id(self) -> dict[UUID, GroupResult]:
        return {asset_id: item for item in self.group_results for asset_id in item.group.assets}


def calculate_tax(
    scope: TaxScope,
    assets: Mapping[UUID, Asset],
    fx_rates: FxRateTable,
    filed_losses: FiledLosses,
    today: date,
    cached_results: list[GroupResult],
) -> TaxCalculation:
    """`cached_results` is updated in place. Reusing it saves time and changes no figure."""
    rates = RateResolver(fx_rates, today)
    results = replay_groups(scope, assets, rates, cached_results)
    replay, totals = merge_replays(scope, results), merge_totals(results)
    return TaxCalculation(scope, assets, rates, filed_losses, replay, totals, results)


def _slice_year(
    lines: Sequence[Line], year: int, get_year: Callable[[Line], int]
) -> Sequence[Line]:
    return lines[bisect_left(lines, year, key=get_year) : bisect_right(lines, year, key=get_year)]
