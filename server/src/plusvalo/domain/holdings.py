"""Quantities held per portfolio and asset."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.transactions import (
    AssetConversion,
    BonusShares,
    CustodyTransfer,
    SpinOff,
    Split,
    StakingReward,
    Trade,
    Transaction,
)
from plusvalo.domain.values import HIGH_PRECISION, ZERO

# Brokers book one corporate action up to this many days apart.
CORPORATE_ACTION_TOLERANCE = timedelta(days=7)


@dataclass(frozen=True, slots=True)
class Shortfall:
    """`transaction` needs `missing_quantity` more units of `asset_id` than its portfolio holds.

    `missing_quantity` is zero when the transaction needs a holding of any size and finds none.
    """

    transaction: Transaction
    asset_id: UUID
    missing_quantity: Decimal


class Holdings:
    """Running quantities of one tax scope. A split applies to every portfolio of the scope."""

    def __init__(self) -> None:
        self._quantities: defaultdict[UUID, dict[UUID, Decimal]] = defaultdict(dict)

    def get_quantity(self, portfolio_id: UUID, asset_id: UUID) -> Decimal:
        return self._quantities[asset_id].get(portfolio_id, ZERO)

    def apply_transaction(self, transaction: Transaction) -> Shortfall | None:
        """Apply `transaction`. On a shortfall the holding becomes zero, never negative."""
        details = transaction.details
        portfolio_id = transaction.portfolio_id
        shortfall = None
        match details:
            case Trade(type="sell"):
                shortfall = self._remove_units(transaction, details.asset_id, details.quantity)
            case Trade() | StakingReward():
                self._add_units(portfolio_id, details.asset_id, details.quantity)
            case Split():
                quantities = self._quantities[details.asset_id]
                for holder_id, quantity in quantities.items():
                    quantities[holder_id] = details.scale_quantity(quantity)
            case AssetConversion():
                shortfall = self._remove_units(transaction, details.asset_id, details.quantity)
                self._add_units(portfolio_id, details.target_asset_id, details.target_quantity)
            case CustodyTransfer():
                shortfall = self._remove_units(transaction, details.asset_id, details.quantity)
                self._add_units(details.target_portfolio_id, details.asset_id, details.quantity)
            case BonusShares():
                shortfall = self._check_any_units(transaction, details.asset_id)
                self._add_units(portfolio_id, details.asset_id, details.quantity)
            case SpinOff():
                shortfall = self._check_any_units(transaction, details.asset_id)
                self._add_units(portfolio_id, details.target_asset_id, details.target_quantity)
        return shortfall

    def _add_units(self, portfolio_id: UUID, asset_id: UUID, quantity: Decimal) -> None:
        quantities = self._quantities[asset_id]
        quantities[portfolio_id] = HIGH_PRECISION.add(quantities.get(portfolio_id, ZERO), quantity)

    def _remove_units(
        self, transaction: Transaction, asset_id: UUID, quantity: Decimal
    ) -> Shortfall | None:
        quantities = self._quantities[asset_id]
        held_quantity = quantities.get(transaction.portfolio_id, ZERO)
        remaining = HIGH_PRECISION.subtract(held_quantity, quantity)
        quantities[transaction.portfolio_id] = max(remaining, ZERO)
        return Shortfall(transaction, asset_id, -remaining) if remaining < 0 else None

    def _check_any_units(self, transaction: Transaction, asset_id: UUID) -> Shortfall | None:
        if self.get_quantity(transaction.portfolio_id, asset_id) > 0:
            return None
        return Shortfall(transaction, asset_id, ZERO)


def find_shortfalls(scope_transactions: Iterable[Transaction]) -> list[Shortfall]:
    """Return every shortfall in `scope_transactions`, which are as `TaxScope` holds them."""
    holdings = Holdings()
    results = map(holdings.apply_transaction, scope_transactions)
    return [shortfall for shortfall in results if shortfall is not None]


def remove_repeated_splits(transactions: Iterable[Transaction]) -> list[Transaction]:
    """Drop each split of sorted `transactions` that repeats the asset's previous split."""
    previous_splits: dict[UUID, Split] = {}
    result: list[Transaction] = []
    for transaction in transactions:
        details = transaction.details
        if isinstance(details, Split):
            previous = previous_splits.get(details.asset_id)
            if previous is not None and _is_same_split(previous, details):
                continue
            previous_splits[details.asset_id] = details
        result.append(transaction)
    return result


def _is_same_split(first: Split, second: Split) -> bool:
    has_same_ratio = first.new_units * second.old_units == second.new_units * first.old_units
    return has_same_ratio and second.trade_date - first.trade_date <= CORPORATE_ACTION_TOLERANCE
