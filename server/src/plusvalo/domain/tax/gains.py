"""The gain and the exchange difference of a sale (arts. 34 and 35), and their division by lot."""

from collections.abc import Sequence
from decimal import Decimal

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.tax.arithmetic import (
    EPSILON,
    ZERO_EUR,
    allocate_cents,
    round_amount,
    use_high_precision,
)
from plusvalo.domain.tax.currencies import convert_denomination
from plusvalo.domain.tax.lots import Lot
from plusvalo.domain.tax.orders import Order
from plusvalo.domain.tax.pending_losses import LotLoss
from plusvalo.domain.tax.results import GainAmounts, Sale, SoldLot
from plusvalo.domain.values import ZERO

_LOSS_THRESHOLD = -EPSILON


def includes_fx_diff_in_gain(asset: Asset) -> bool:
    """For funds and crypto the law converts the cost at the rate of the purchase day."""
    return asset.type in (AssetType.FUND, AssetType.CRYPTO)


class SaleGains:
    """The euro amounts of `sale`, which consumed `lots`.

    The proceeds and each measure of cost are rounded once and then subtracted, as the form does.
    """

    def __init__(self, sale: Order, eur_rate: Decimal, lots: Sequence[Lot]) -> None:
        self._sale = sale
        self._lots = lots
        self._proceeds = sale.proceeds
        self._costs = self._costs_at_sale_rate = [lot.cost_eur for lot in lots]
        cost = cost_at_sale_rate = round_amount(sum(self._costs, ZERO))
        fx_diff = ZERO_EUR
        if (currency := sale.rate.currency) != "EUR":
            self._proceeds /= eur_rate
            self._costs_at_sale_rate = [_convert_cost(lot, currency, eur_rate) for lot in lots]
            cost_at_sale_rate = round_amount(sum(self._costs_at_sale_rate, ZERO))
            fx_diff = cost_at_sale_rate - cost
        proceeds = round_amount(self._proceeds)
        self.amounts = GainAmounts(proceeds, cost, proceeds - cost_at_sale_rate, fx_diff)

    def list_losses(self, includes_fx_diff: bool) -> list[LotLoss]:
        """The unrounded gain decides whether a lot loses; the amount is that of its lot line."""
        total = self._get_total_gain(includes_fx_diff)
        if len(self._lots) == 1:
            quantity = self._lots[0].quantity
            return [LotLoss(self._sale, quantity, quantity, -total)] if total < ZERO else []
        exact_gains = self.compute_lot_gains(includes_fx_diff)
        if min(exact_gains) >= _LOSS_THRESHOLD:
            return []
        gains = allocate_cents(total, exact_gains)
        if total >= ZERO and min(gains) >= ZERO:
            return []
        return [
            LotLoss(self._sale, lot.quantity, lot.quantity, -gains[index])
            for index, lot in enumerate(self._lots)
            if exact_gains[index] < _LOSS_THRESHOLD and lot.quantity
        ]

    def list_lots(self) -> list[SoldLot]:
        """Return the lot lines, each of whose amounts adds up to that of the sale."""
        costs = allocate_cents(self.amounts.cost_eur, self._costs)
        gains, total_gains = (
            allocate_cents(self._get_total_gain(with_fx), self.compute_lot_gains(with_fx))
            for with_fx in (False, True)
        )
        return [
            _build_sold_lot(lot, GainAmounts(cost + total_gain, cost, gain, total_gain - gain))
            for lot, cost, gain, total_gain in zip(
                self._lots, costs, gains, total_gains, strict=True
            )
        ]

    def compute_lot_gains(self, includes_fx_diff: bool) -> list[Decimal]:
        """Return each lot's unrounded gain at the sale's net price."""
        costs = self._costs if includes_fx_diff else self._costs_at_sale_rate
        unit_proceeds = self._proceeds / self._sale.quantity
        return [unit_proceeds * lot.quantity - costs[index] for index, lot in enumerate(self._lots)]

    def _get_total_gain(self, includes_fx_diff: bool) -> Decimal:
        amounts = self.amounts
        return amounts.gain_eur + amounts.fx_diff_eur if includes_fx_diff else amounts.gain_eur


@use_high_precision
def list_sold_lots(sale: Sale) -> list[SoldLot]:
    """Lot lines are computed on demand, because no total needs them."""
    eur_rate = sale.order.rate.eur_rate
    if not sale.lots or sale.amounts is None or eur_rate is None:
        return [_build_sold_lot(lot, None) for lot in sale.lots]
    return SaleGains(sale.order, eur_rate, sale.lots).list_lots()


def _build_sold_lot(lot: Lot, amounts: GainAmounts | None) -> SoldLot:
    return SoldLot(lot.order.fills[0], lot.order.rate, lot.quantity, lot.cost, amounts)


def _convert_cost(lot: Lot, sale_currency: str, eur_rate: Decimal) -> Decimal:
    """A lot bought in another currency keeps its own rate, and so has no exchange difference."""
    cost = convert_denomination(lot.cost, lot.order.rate.currency, sale_currency)
    return lot.cost_eur if cost is None else cost / eur_rate
