"""Cached tax calculations, for this feature and for others."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.planning.repurchases import find_replacement_purchases
from plusvalo.domain.tax.calculation import TaxCalculation, calculate_tax
from plusvalo.domain.tax.currencies import RateResolver
from plusvalo.domain.transactions import Transaction
from plusvalo.features.fx_rates.service import load_fx_rates
from plusvalo.features.ledger.cache import LedgerSnapshot
from plusvalo.features.ledger.reader import get_portfolio
from plusvalo.features.tax.filed_losses import load_filed_losses


def resolve_scope_id(ledger: Ledger, portfolio_id: UUID | None) -> UUID | None:
    """Return the scope of `portfolio_id`; without one, that of the portfolios included in tax."""
    if portfolio_id is None:
        return None
    return ledger.get_scope_id(get_portfolio(ledger, portfolio_id).id)


def load_tax_calculation(
    session: Session,
    context: AppContext,
    snapshot: LedgerSnapshot,
    portfolio_id: UUID | None = None,
) -> TaxCalculation:
    """The result is cached until the ledger, a filed loss, a rate or the date changes."""
    scope_id = resolve_scope_id(snapshot.ledger, portfolio_id)
    today = context.clock.get_today()
    fx_rates = load_fx_rates(session, context)

    def calculate_scope() -> TaxCalculation:
        filed_losses = load_filed_losses(session, snapshot.user_id, scope_id)
        scope, assets = snapshot.get_scope(scope_id), snapshot.ledger.assets
        cached_results = snapshot.group_results.setdefault(scope_id, [])
        return calculate_tax(scope, assets, fx_rates, filed_losses, today, cached_results)

    version = (today, fx_rates.revision)
    return snapshot.results.get_or_compute(("tax", scope_id), calculate_scope, version)


def find_deferring_purchases(
    ledger: Ledger, added: Sequence[Transaction], fx_rates: FxRateTable, today: date
) -> set[UUID]:
    """Return the ids of the purchases in `added` that would defer a loss or cancel a release.

    `added` are unsaved transactions of one portfolio, whose assets must be in `ledger`.
    """
    if not added:
        return set()
    scope = ledger.build_scope(ledger.get_scope_id(added[0].portfolio_id))
    return find_replacement_purchases(scope, ledger.assets, RateResolver(fx_rates, today), added)
