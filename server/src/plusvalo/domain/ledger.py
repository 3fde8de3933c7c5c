"""A user's portfolios, assets and transactions, and their division into tax scopes."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.assets import Asset
from plusvalo.domain.holdings import remove_repeated_splits
from plusvalo.domain.portfolios import Portfolio
from plusvalo.domain.transactions import AssetConversion, SpinOff, Transaction, get_asset_ids


@dataclass(frozen=True, slots=True)
class TaxScope:
    """Portfolios that share their FIFO lots.

    `id` is None for the portfolios with `include_in_tax`. Any other portfolio is a scope of its
    own, whose `id` is the portfolio's. `transactions` are sorted and hold each split once.
    """

    id: UUID | None
    portfolios: Mapping[UUID, Portfolio]
    transactions: Sequence[Transaction]

    def get_ownership(self, portfolio_id: UUID) -> Decimal:
        return self.portfolios[portfolio_id].ownership_fraction


@dataclass(frozen=True, slots=True)
class Ledger:
    """`portfolios` are in creation order; `transactions` are sorted by `sort_transactions`."""

    portfolios: Mapping[UUID, Portfolio]
    assets: Mapping[UUID, Asset]
    transactions: Sequence[Transaction]

    def find_transaction(self, transaction_id: UUID) -> Transaction | None:
        return next((item for item in self.transactions if item.id == transaction_id), None)

    def get_next_sequence(self) -> int:
        """Return a `sequence` that sorts after every stored transaction."""
        return max((transaction.sequence for transaction in self.transactions), default=0) + 1

    def get_scope_id(self, portfolio_id: UUID) -> UUID | None:
        return None if self.portfolios[portfolio_id].include_in_tax else portfolio_id

    def list_scope_ids(self) -> list[UUID | None]:
        return list(dict.fromkeys(map(self.get_scope_id, self.portfolios)))

    def build_scope(self, scope_id: UUID | None) -> TaxScope:
        portfolios = {
            portfolio_id: portfolio
            for portfolio_id, portfolio in self.portfolios.items()
            if self.get_scope_id(portfolio_id) == scope_id
        }
        transactions = remove_repeated_splits(
            transaction
            for transaction in self.transactions
            if transaction.portfolio_id in portfolios
        )
        return TaxScope(scope_id, portfolios, transactions)


def group_linked_assets(transactions: Iterable[Transaction]) -> dict[UUID, frozenset[UUID]]:
    """Map each asset that exchanges lots to the assets so linked, directly or not, and itself."""
    groups: dict[UUID, frozenset[UUID]] = {}
    for transaction in transactions:
        if isinstance(transaction.details, (AssetConversion, SpinOff)):
            asset_ids = frozenset(get_asset_ids(transaction.details))
            group = asset_ids.union(*(groups.get(asset_id, ()) for asset_id in asset_ids))
            groups.update(dict.fromkeys(group, group))
    return groups


def select_related_transactions(
    transactions: Sequence[Transaction], asset_ids: Iterable[UUID]
) -> list[Transaction]:
    """Return the transactions of `asset_ids` and of every asset that exchanges lots with them."""
    groups = group_linked_assets(transactions)
    related_ids = {
        related_id for asset_id in asset_ids for related_id in groups.get(asset_id, [asset_id])
    }
    return [
        transaction
        for transaction in transactions
        if not related_ids.isdisjoint(get_asset_ids(transaction.details))
    ]
