"""Divides a scope's replay by asset, so that a write replays only the assets that it concerns."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass, replace
from functools import cached_property
from uuid import UUID

from plusvalo.domain.assets import Asset
from plusvalo.domain.holdings import Holdings
from plusvalo.domain.ledger import TaxScope, group_linked_assets
from plusvalo.domain.tax.currencies import RateResolver
from plusvalo.domain.tax.engine import ReplayResult, replay_scope
from plusvalo.domain.tax.totals import Totals, TotalsByAsset, sum_lines_by_year
from plusvalo.domain.transactions import Transaction, get_asset_ids


@dataclass(frozen=True, slots=True)
class AssetGroup:
    """Assets that exchange lots with no other, with every input of their replay.

    The transactions that name no asset form a group without assets.
    """

    scope: TaxScope
    assets: Mapping[UUID, Asset]
    rates: RateResolver


@dataclass(frozen=True)
class GroupResult:
    group: AssetGroup
    replay: ReplayResult
    totals_by_year: Mapping[int, TotalsByAsset]

    @cached_property
    def holdings(self) -> Holdings:
        holdings = Holdings()
        for transaction in self.group.scope.transactions:
            holdings.apply_transaction(transaction)
        return holdings


def replay_groups(
    scope: TaxScope,
    assets: Mapping[UUID, Asset],
    rates: RateResolver,
    previous_results: Collection[GroupResult],
) -> list[GroupResult]:
    """Replay each group of `scope`, unless one of `previous_results` has equal inputs."""
    previous_by_asset_ids = {frozenset(item.group.assets): item for item in previous_results}
    results = []
    for asset_ids, transactions in _group_transactions(scope, assets.keys()).items():
        group_assets = {asset_id: assets[asset_id] for asset_id in sorted(asset_ids)}
        group = AssetGroup(replace(scope, transactions=transactions), group_assets, rates)
        result = previous_by_asset_ids.get(asset_ids)
        if result is None or result.group != group:
            replay = replay_scope(group.scope, group.assets, group.rates)
            result = GroupResult(group, replay, sum_lines_by_year(replay.sales, replay.payments))
        results.append(result)
    return results


def merge_replays(scope: TaxScope, results: Collection[GroupResult]) -> ReplayResult:
    """Put the lines of all groups in the order of `scope`. A sale is at its last fill."""
    indexes = {transaction.id: index for index, transaction in enumerate(scope.transactions)}
    replays = [result.replay for result in results]
    sales = [sale for replay in replays for sale in replay.sales]
    payments = [payment for replay in replays for payment in replay.payments]
    issues = [issue for replay in replays for issue in replay.issues]
    return ReplayResult(
        sales=sorted(sales, key=lambda sale: indexes[sale.order.fills[-1].id]),
        payments=sorted(payments, key=lambda payment: indexes[payment.transaction.id]),
        issues=sorted(issues, key=lambda issue: indexes[issue.transaction.id]),
        positions={
            asset_id: position
            for replay in replays
            for asset_id, position in replay.positions.items()
        },
    )


def merge_totals(results: Collection[GroupResult]) -> Mapping[int, TotalsByAsset]:
    totals_by_year: dict[int, dict[UUID | None, Totals]] = {}
    for result in results:
        for year, totals_by_asset in result.totals_by_year.items():
            totals_by_year.setdefault(year, {}).update(totals_by_asset)
    return totals_by_year


def _group_transactions(
    scope: TaxScope, asset_ids: Collection[UUID]
) -> dict[frozenset[UUID], list[Transaction]]:
    linked_ids = group_linked_assets(scope.transactions)
    groups: defaultdict[frozenset[UUID], list[Transaction]] = defaultdict(list)
    group_by_asset_id = {
        asset_id: groups[linked_ids.get(asset_id, frozenset([asset_id]))] for asset_id in asset_ids
    }
    for transaction in scope.transactions:
        named_ids = get_asset_ids(transaction.details)
        group = group_by_asset_id[named_ids[0]] if named_ids else groups[frozenset()]
        group.append(transaction)
    return groups
