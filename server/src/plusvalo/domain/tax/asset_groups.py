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

    @property
    def asset_ids(self) -> frozenset[UUID]:
        return frozenset(self.assets)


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
    cached_results: list[GroupResult],
) -> list[GroupResult]:
    """Replay each group of `scope`, unless one of `cached_results` has equal inputs.

    The results replace the contents of `cached_results`.
    """
    groups = _build_groups(scope, assets, rates)
    reusable = {
        result.group.asset_ids: result
        for result in cached_results
        if result.group == groups.get(result.group.asset_ids)
    }
    # Releasing the outdated results before the replay halves the peak memory.
    cached_results.clear()
    results = [reusable.get(key) or _replay_group(group) for key, group in groups.items()]
    cached_results[:] = results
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


def _replay_group(group: AssetGroup) -> GroupResult:
    replay = replay_scope(group.scope, group.assets, group.rates)
    return GroupResult(group, replay, sum_lines_by_year(replay.sales, replay.payments))


def _build_groups(
    scope: TaxScope, assets: Mapping[UUID, Asset], rates: RateResolver
) -> dict[frozenset[UUID], AssetGroup]:
    return {
        asset_ids: AssetGroup(
            replace(scope, transactions=transactions),
            {asset_id: assets[asset_id] for asset_id in sorted(asset_ids)},
            rates,
        )
        for asset_ids, transactions in _group_transactions(scope, assets.keys()).items()
    }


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
