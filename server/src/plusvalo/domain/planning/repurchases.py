"""Hypothetical purchases that would defer a loss or cancel a release."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.assets import Asset
from plusvalo.domain.holdings import remove_repeated_splits
from plusvalo.domain.ledger import TaxScope, select_related_transactions
from plusvalo.domain.ordering import merge_transactions
from plusvalo.domain.tax.arithmetic import ZERO_EUR, use_high_precision
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.currencies import RateResolver
from plusvalo.domain.tax.engine import replay_scope
from plusvalo.domain.tax.results import Sale
from plusvalo.domain.tax.totals import sum_lines_by_year
from plusvalo.domain.transactions import Transaction, get_asset_ids


@dataclass(frozen=True, slots=True)
class AffectedSale:
    """The purchase makes `sale` defer more of its loss, or release less."""

    sale: Sale
    block_until: date


@dataclass(frozen=True, slots=True)
class AffectedYear:
    """The two losses are net of each other's effects and add up to the rise in taxable gains."""

    year: int
    deferred_loss_eur: Decimal
    cancelled_release_eur: Decimal
    tax_change_eur: Decimal
    carry_forward_change_eur: Decimal


@dataclass(frozen=True, slots=True)
class PurchaseEffect:
    """`first_safe_date` is None when the purchase affects no sale."""

    sales: Sequence[AffectedSale]
    years: Sequence[AffectedYear]
    deferred_loss_eur: Decimal
    cancelled_release_eur: Decimal
    tax_change_eur: Decimal
    first_safe_date: date | None


@use_high_precision
def check_purchase(calculation: TaxCalculation, purchase: Transaction) -> PurchaseEffect:
    """Return the effect of the two-month rule on `purchase`, which replaces any with its id.

    Both histories that are compared contain the purchase, and in one it is no replacement. The
    result thus excludes what a backdated lot changes in the gains of later sales.
    """
    scope = _build_related_scope(calculation.scope, [purchase])
    after = _recalculate_assets(calculation, scope, exempt_purchase=None)
    if purchase.id not in _collect_replacement_ids(after.replay.sales):
        return PurchaseEffect([], [], ZERO_EUR, ZERO_EUR, ZERO_EUR, None)
    before = _recalculate_assets(calculation, scope, exempt_purchase=purchase)
    years: list[AffectedYear] = []
    sales: list[AffectedSale] = []
    for year, pairs in _pair_sales_by_year(before, after, purchase.details.trade_date).items():
        if affected_year := _compare_year(before, after, year, pairs):
            years.append(affected_year)
            sales += [
                AffectedSale(new, new.wash.window.block_until)
                for old, new in pairs
                if new.wash and new.taxable_gain_eur > old.taxable_gain_eur
            ]
    return PurchaseEffect(
        sales=sales,
        years=years,
        deferred_loss_eur=sum((year.deferred_loss_eur for year in years), ZERO_EUR),
        cancelled_release_eur=sum((year.cancelled_release_eur for year in years), ZERO_EUR),
        tax_change_eur=sum((year.tax_change_eur for year in years), ZERO_EUR),
        first_safe_date=_find_first_safe_date(before.replay.sales, sales) if sales else None,
    )


def find_replacement_purchases(
    scope: TaxScope, assets: Mapping[UUID, Asset], rates: RateResolver, added: Sequence[Transaction]
) -> set[UUID]:
    """Return the ids of the purchases in `added` that would defer a loss or cancel a release."""
    replay = replay_scope(_build_related_scope(scope, added), assets, rates)
    return _collect_replacement_ids(replay.sales) & {transaction.id for transaction in added}


def _collect_replacement_ids(sales: Iterable[Sale]) -> set[UUID]:
    return {
        fill.id
        for sale in sales
        if sale.wash is not None
        for replacement in sale.wash.replacements
        for fill in replacement.fills
    }


def _build_related_scope(scope: TaxScope, added: Sequence[Transaction]) -> TaxScope:
    """Return `scope` with `added`, reduced to the assets whose lots they can change."""
    added_ids = {transaction.id for transaction in added}
    replaced = [transaction for transaction in scope.transactions if transaction.id in added_ids]
    merged = merge_transactions(scope.transactions, added, replaced)
    related = select_related_transactions(merged, _collect_asset_ids(added))
    return replace(scope, transactions=remove_repeated_splits(related))


def _collect_asset_ids(transactions: Iterable[Transaction]) -> set[UUID]:
    return {asset_id for item in transactions for asset_id in get_asset_ids(item.details)}


def _recalculate_assets(
    calculation: TaxCalculation, scope: TaxScope, exempt_purchase: Transaction | None
) -> TaxCalculation:
    """Return a calculation with the sales of the assets in `scope` and the totals of all assets."""
    replay = replay_scope(scope, calculation.assets, calculation.rates, exempt_purchase)
    asset_ids = _collect_asset_ids(scope.transactions)
    totals_by_year = {
        year: {key: totals for key, totals in totals_by_asset.items() if key not in asset_ids}
        for year, totals_by_asset in calculation.totals_by_year.items()
    }
    for year, totals_by_asset in sum_lines_by_year(replay.sales, replay.payments).items():
        totals_by_year.setdefault(year, {}).update(totals_by_asset)
    return replace(calculation, scope=scope, replay=replay, totals_by_year=totals_by_year)


def _pair_sales_by_year(
    before: TaxCalculation, after: TaxCalculation, purchase_date: date
) -> dict[int, list[tuple[Sale, Sale]]]:
    """Pair both versions of each sale, up to the last whose window can hold the purchase."""
    pairs_by_year: dict[int, list[tuple[Sale, Sale]]] = {}
    for old, new in zip(before.replay.sales, after.replay.sales, strict=True):
        wash = new.wash or old.wash
        if wash is not None and (wash.window.start or new.sale_date) <= purchase_date:
            pairs_by_year.setdefault(new.sale_date.year, []).append((old, new))
    return pairs_by_year


def _compare_year(
    before: TaxCalculation, after: TaxCalculation, year: int, pairs: list[tuple[Sale, Sale]]
) -> AffectedYear | None:
    """Return None if the year's other sales release as much as the purchase defers."""
    gain_increase = sum(
        (new.taxable_gain_eur - old.taxable_gain_eur for old, new in pairs), ZERO_EUR
    )
    if gain_increase <= 0:
        return None
    deferral = sum((new.deferred_loss_eur - old.deferred_loss_eur for old, new in pairs), ZERO_EUR)
    deferred_loss_eur = min(max(ZERO_EUR, deferral), gain_increase)
    old_year, new_year = before.assess_year(year), after.assess_year(year)
    return AffectedYear(
        year=year,
        deferred_loss_eur=deferred_loss_eur,
        cancelled_release_eur=gain_increase - deferred_loss_eur,
        tax_change_eur=new_year.tax_eur - old_year.tax_eur,
        carry_forward_change_eur=(
            new_year.savings_base.carry_forward_eur - old_year.savings_base.carry_forward_eur
        ),
    )


def _find_first_safe_date(sales: Sequence[Sale], affected_sales: Sequence[AffectedSale]) -> date:
    """Return the day after the affected windows and after any other window that continues them."""
    safe_date = max(affected.block_until for affected in affected_sales) + timedelta(days=1)
    for sale in sales:
        if sale.wash and sale.wash.unmatched_quantity:
            start, block_until = sale.wash.window
            if (start or sale.sale_date) <= safe_date <= block_until:
                safe_date = block_until + timedelta(days=1)
    return safe_date
