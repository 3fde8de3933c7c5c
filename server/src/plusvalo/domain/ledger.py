"""A user's portfolios, assets and transactions, and their division into tax scopes."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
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


def select_related_transactions(
    transactions: Sequence[Transaction], asset_ids: Iterable[UUID]
) -> list[Transaction]:
    """Return the transactions of `asset_ids` and of every asset that exchanges lots with them."""
    links = [
        {details.asset_id, details.target_asset_id}
        for transaction in transactions
        if isinstance(details := transaction.details, (AssetConversion, SpinOff))
    ]
    related_ids = set(asset_ids)
    while new_links := [link for link in links if link & related_ids and link - related_ids]:
        related_ids.update(*new_links)
    return [
        transaction
        for transaction in transactions
        if not related_ids.isdisjoint(get_asset_ids(transaction.details))
    ]
