"""Corporate actions as they affect a whole scope, although each portfolio reports its own part."""

from collections.abc import Iterable
from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from plusvalo.domain.holdings import Holdings
from plusvalo.domain.ledger import TaxScope, select_related_transactions
from plusvalo.domain.transactions import (
    AssetConversion,
    BonusShares,
    SpinOff,
    Split,
    Transaction,
    TransactionDetails,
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


def compute_rescalings(scope: TaxScope, candidates: Iterable[Transaction]) -> dict[UUID, Rescaling]:
    """Return, by id, those `candidates` of `scope` that change an asset's units but not its cost.

    A split rounds each portfolio's holding separately. Taking the scope's quantity from those
    holdings leaves no residual lot once every portfolio has sold its units.
    """
    asset_id_by_action_id = {
        transaction.id: details.asset_id
        for transaction in candidates
        if isinstance(details := transaction.details, _RESCALING_TYPES) and _is_rescaling(details)
    }
    if not asset_id_by_action_id:
        return {}
    holdings = Holdings()
    rescalings: dict[UUID, Rescaling] = {}
    for transaction in select_related_transactions(
        scope.transactions, asset_id_by_action_id.values()
    ):
        asset_id = asset_id_by_action_id.get(transaction.id)
        if asset_id is None:
            holdings.apply_transaction(transaction)
            continue
        quantity_before = _sum_holdings(scope, holdings, asset_id)
        holdings.apply_transaction(transaction)
        quantity_after = _sum_holdings(scope, holdings, asset_id)
        ratio = _compute_ratio(transaction.details, quantity_before, quantity_after)
        rescalings[transaction.id] = Rescaling(asset_id, ratio, quantity_before, quantity_after)
    return rescalings


def sum_spin_off_quantities(scope: TaxScope) -> dict[UUID, Decimal]:
    """Return the scope's new units of each spin-off, by the id of its first report.

    Further reports of one spin-off add their units to the first, so the cost moves only once.
    """
    quantities: dict[UUID, Decimal] = {}
    first_reports: dict[tuple[UUID, UUID], Transaction] = {}
    for transaction in scope.transactions:
        details = transaction.details
        if not isinstance(details, SpinOff) or _is_rescaling(details):
            continue
        key = (details.asset_id, details.target_asset_id)
        first_report = first_reports.setdefault(key, transaction)
        if details.trade_date - first_report.details.trade_date > SPIN_OFF_TOLERANCE:
            first_report = first_reports[key] = transaction
        ownership = scope.get_ownership(transaction.portfolio_id)
        quantity = details.target_quantity * ownership
        quantities[first_report.id] = quantities.get(first_report.id, ZERO) + quantity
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
