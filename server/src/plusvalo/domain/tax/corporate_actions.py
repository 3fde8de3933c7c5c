"""Corporate actions as they affect a whole scope, although each portfolio reports its own part."""

from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from plusvalo.domain.holdings import Holdings
from plusvalo.domain.ledger import TaxScope
from plusvalo.domain.transactions import (
    AssetConversion,
    BonusShares,
    SpinOff,
    Split,
    TransactionDetails,
    get_asset_ids,
)
from plusvalo.domain.values import ONE, ZERO

# Brokers can take weeks to deliver the shares of a spin-off.
SPIN_OFF_TOLERANCE = timedelta(days=60)

_RESCALING_TYPES = (Split, BonusShares, AssetConversion, SpinOff)


class Rescaling(NamedTuple):
    """Each unit of `asset_id` becomes `ratio` units. The quantities are the scope's holdings."""

    asset_id: UUID
    ratio: Decimal
    quantity_before: Decimal
    quantity_after: Decimal


def compute_rescalings(scope: TaxScope) -> dict[int, Rescaling]:
    """Return, by transaction index, the actions that change an asset's units but not its cost.

    A split rounds each portfolio's holding separately. Taking the scope's quantity from those
    holdings leaves no residual lot once every portfolio has sold its units.
    """
    asset_id_by_index = {
        index: details.asset_id
        for index, transaction in enumerate(scope.transactions)
        if isinstance(details := transaction.details, _RESCALING_TYPES) and _is_rescaling(details)
    }
    asset_ids = set(asset_id_by_index.values())
    holdings = Holdings()
    rescalings: dict[int, Rescaling] = {}
    for index in range(max(asset_id_by_index, default=-1) + 1):
        transaction = scope.transactions[index]
        if asset_ids.isdisjoint(get_asset_ids(transaction.details)):
            continue
        asset_id = asset_id_by_index.get(index)
        if asset_id is None:
            holdings.apply_transaction(transaction)
            continue
        quantity_before = _sum_holdings(scope, holdings, asset_id)
        holdings.apply_transaction(transaction)
        quantity_after = _sum_holdings(scope, holdings, asset_id)
        ratio = _compute_ratio(transaction.details, quantity_before, quantity_after)
        rescalings[index] = Rescaling(asset_id, ratio, quantity_before, quantity_after)
    return rescalings


def sum_spin_off_quantities(scope: TaxScope) -> dict[int, Decimal]:
    """Return the scope's new units of each spin-off, by the index of its first report.

    Further reports of one spin-off add their units to the first, so the cost moves only once.
    """
    quantities: dict[int, Decimal] = {}
    first_reports: dict[tuple[UUID, UUID], tuple[int, SpinOff]] = {}
    for index, transaction in enumerate(scope.transactions):
        details = transaction.details
        if not isinstance(details, SpinOff) or _is_rescaling(details):
            continue
        key = (details.asset_id, details.target_asset_id)
        first_index, first_report = first_reports.setdefault(key, (index, details))
        if details.trade_date - first_report.trade_date > SPIN_OFF_TOLERANCE:
            first_index = index
            first_reports[key] = (index, details)
        ownership = scope.portfolios[transaction.portfolio_id].ownership_fraction
        quantity = details.target_quantity * ownership
        quantities[first_index] = quantities.get(first_index, ZERO) + quantity
    return quantities


def _is_rescaling(details: Split | BonusShares | AssetConversion | SpinOff) -> bool:
    """An exchange or a spin-off between two assets that were later merged only changes units."""
    if isinstance(details, Split | BonusShares):
        return True
    return details.asset_id == details.target_asset_id and details.type != "fund_transfer"


def _compute_ratio(
    details: TransactionDetails, quantity_before: Decimal, quantity_after: Decimal
) -> Decimal:
    if isinstance(details, Split):
        return Decimal(details.new_units) / details.old_units
    return quantity_after / quantity_before if quantity_before else ONE


def _sum_holdings(scope: TaxScope, holdings: Holdings, asset_id: UUID) -> Decimal:
    quantities = (
        holdings.get_quantity(portfolio.id, asset_id) * portfolio.ownership_fraction
        for portfolio in scope.portfolios.values()
    )
    return sum(quantities, ZERO)
