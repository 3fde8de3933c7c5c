"""The gain and the exchange difference of a sale (arts. 34 and 35), and their division by lot."""

from decimal import Decimal
from typing import NamedTuple

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.tax.arithmetic import EPSILON, allocate_cents, round_amount
from plusvalo.domain.tax.currencies import convert_denomination
from plusvalo.domain.tax.lots import Lot
from plusvalo.domain.tax.orders import Order
from plusvalo.domain.tax.pending_losses import LotLoss
from plusvalo.domain.tax.results import ZERO_EUR, GainAmounts, SoldLot
from plusvalo.domain.values import ZERO


class SaleGains(NamedTuple):
    """`losses` are the losing lots as the two-month rule tests them."""

    amounts: GainAmounts | None
    lots: tuple[SoldLot, ...]
    losses: list[LotLoss]


class _Gains(NamedTuple):
    """Gains against one measure of cost. `lot_gains` are in cents and add up to `total`."""

    total: Decimal
    lot_gains: list[Decimal]
    exact_lot_gains: list[Decimal]


def includes_fx_diff_in_gain(asset: Asset) -> bool:
    """For funds and crypto the law converts the cost at the rate of the purchase day."""
    return asset.type in (AssetType.FUND, AssetType.CRYPTO)


def compute_gains(
    sale: Order, eur_rate: Decimal, lots: list[Lot], *, includes_fx_diff: bool
) -> SaleGains:
    """Round the proceeds and each measure of cost once, then subtract, as the form does."""
    exact_proceeds = (sale.gross_amount - sale.fees) / eur_rate
    proceeds = round_amount(exact_proceeds)
    unit_proceeds = exact_proceeds / sale.quantity

    exact_costs = [lot.cost_eur for lot in lots]
    with_fx = without_fx = _subtract_costs(proceeds, unit_proceeds, lots, exact_costs)
    if sale.rate.currency != "EUR":
        costs_at_sale_rate = [_convert_cost(lot, sale.rate.currency, eur_rate) for lot in lots]
        without_fx = _subtract_costs(proceeds, unit_proceeds, lots, costs_at_sale_rate)

    cost = proceeds - with_fx.total
    sold_lots = [
        _build_sold_lot(lot, GainAmounts(lot_cost + total_gain, lot_cost, gain, total_gain - gain))
        for lot, lot_cost, total_gain, gain in zip(
            lots,
            allocate_cents(cost, exact_costs),
            with_fx.lot_gains,
            without_fx.lot_gains,
            strict=True,
        )
    ]
    return SaleGains(
        GainAmounts(proceeds, cost, without_fx.total, with_fx.total - without_fx.total),
        tuple(sold_lots),
        _list_losses(sale, lots, with_fx if includes_fx_diff else without_fx),
    )


def build_unknown_gains(lots: list[Lot]) -> SaleGains:
    return SaleGains(None, tuple(_build_sold_lot(lot, None) for lot in lots), [])


def _build_sold_lot(lot: Lot, amounts: GainAmounts | None) -> SoldLot:
    return SoldLot(lot.order.fills[0], lot.order.rate, lot.quantity, lot.cost, amounts)


def _convert_cost(lot: Lot, sale_currency: str, eur_rate: Decimal) -> Decimal:
    """A lot bought in another currency keeps its own rate, and so has no exchange difference."""
    cost = convert_denomination(lot.cost, lot.order.rate.currency, sale_currency)
    return lot.cost_eur if cost is None else cost / eur_rate


def _subtract_costs(
    proceeds: Decimal, unit_proceeds: Decimal, lots: list[Lot], costs: list[Decimal]
) -> _Gains:
    total = proceeds - round_amount(sum(costs, ZERO))
    exact_gains = [unit_proceeds * lot.quantity - costs[index] for index, lot in enumerate(lots)]
    return _Gains(total, allocate_cents(total, exact_gains), exact_gains)


def _list_losses(sale: Order, lots: list[Lot], gains: _Gains) -> list[LotLoss]:
    """The unrounded gain decides whether a lot loses; the amount is that of its printed line."""
    if min(gains.lot_gains) >= 0:
        return []
    return [
        LotLoss(sale, lot.quantity, lot.quantity, ZERO_EUR - gain)
        for lot, gain, exact_gain in zip(lots, gains.lot_gains, gains.exact_lot_gains, strict=True)
        if exact_gain < -EPSILON and lot.quantity
    ]
