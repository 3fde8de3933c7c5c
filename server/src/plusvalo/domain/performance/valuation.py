"""Today's value of holdings and portfolios. A total is the sum of its rounded lines."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.performance.history import PortfolioHistory, Position
from plusvalo.domain.performance.prices import PriceHistory
from plusvalo.domain.performance.quotes import Quote, find_day_change, find_quote
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.performance.rounding import calculate_ratio, round_price
from plusvalo.domain.performance.xirr import calculate_xirr
from plusvalo.domain.values import ZERO, round_to_cents

AllocationType = AssetType | Literal["cash"]


@dataclass(frozen=True, slots=True, kw_only=True)
class PositionFigures:
    """A figure is None when it needs a missing price or rate. `cost` is in the asset's currency."""

    quantity: Decimal
    cost: Decimal | None
    cost_eur: Decimal | None
    value_eur: Decimal | None
    day_change_eur: Decimal | None

    @property
    def average_cost(self) -> Decimal | None:
        return None if self.cost is None else round_price(self.cost / self.quantity)

    @property
    def unrealised_gain_eur(self) -> Decimal | None:
        if self.value_eur is None or self.cost_eur is None:
            return None
        return self.value_eur - self.cost_eur

    @property
    def unrealised_gain_rate(self) -> Decimal | None:
        return calculate_ratio(self.unrealised_gain_eur, self.cost_eur)


@dataclass(frozen=True, slots=True, kw_only=True)
class Holding(PositionFigures):
    portfolio_id: UUID
    asset: Asset
    quote: Quote | None


@dataclass(frozen=True, slots=True)
class Allocation:
    type: AllocationType
    value_eur: Decimal
    weight: Decimal


@dataclass(frozen=True, slots=True, kw_only=True)
class Valuation:
    """The figures of one portfolio or of several together.

    `value_eur` leaves out the `unvalued_holding_count` holdings, and is None if nothing remains.
    `cash_eur` is None where no deposits are recorded. `day_change_rate` is None when no holding
    has two recent closes. `price_date` is the date of the most recent price.
    """

    holdings: Sequence[Holding]
    value_eur: Decimal | None
    cash_eur: Decimal | None
    day_change_eur: Decimal
    day_change_rate: Decimal | None
    xirr: Decimal | None
    net_contributions_eur: Decimal
    total_gain_eur: Decimal | None
    cost_eur: Decimal
    unrealised_gain_eur: Decimal
    holding_count: int
    unvalued_holding_count: int
    stale_price_count: int
    price_date: date | None
    missing_rate_currencies: list[str]

    @property
    def unrealised_gain_rate(self) -> Decimal | None:
        return calculate_ratio(self.unrealised_gain_eur, self.cost_eur)

    def get_weight(self, holding: Holding) -> Decimal | None:
        return calculate_ratio(holding.value_eur, self.value_eur)

    def build_allocation(self) -> list[Allocation]:
        """Return the value by asset type, and the cash, largest first."""
        values: defaultdict[AllocationType, Decimal] = defaultdict(Decimal)
        for holding in self.holdings:
            values[holding.asset.type] += holding.value_eur or ZERO
        values["cash"] = self.cash_eur or ZERO
        allocation = [
            Allocation(allocation_type, value_eur, weight)
            for allocation_type, value_eur in values.items()
            if (weight := calculate_ratio(value_eur, self.value_eur))
        ]
        return sorted(allocation, key=lambda item: -item.value_eur)


def value_position(
    portfolio_id: UUID,
    asset: Asset,
    position: Position,
    prices: PriceHistory,
    rates: ValuationRates,
    today: date,
) -> Holding:
    value_eur = None
    if price := prices.find_price(today):
        value = position.quantity * price.value
        value_eur = rates.convert_amount(value, price.currency, "EUR", today)
    day_change = find_day_change(position, prices, rates, today)
    return Holding(
        portfolio_id=portfolio_id,
        asset=asset,
        quote=find_quote(prices, asset.currency, rates, today),
        quantity=position.quantity,
        cost=position.cost.amount,
        cost_eur=_round_optional(position.cost.amount_eur),
        value_eur=_round_optional(value_eur),
        day_change_eur=day_change.amount_eur if day_change else None,
    )


def sum_positions(positions: Sequence[PositionFigures]) -> PositionFigures:
    """Add up `positions`, which are of one asset."""
    return PositionFigures(
        quantity=sum((position.quantity for position in positions), ZERO),
        cost=_sum_if_complete([position.cost for position in positions]),
        cost_eur=_sum_if_complete([position.cost_eur for position in positions]),
        value_eur=_sum_if_complete([position.value_eur for position in positions]),
        day_change_eur=_sum_if_complete([position.day_change_eur for position in positions]),
    )


def value_portfolios(
    histories: Sequence[PortfolioHistory], holdings: Sequence[Holding], today: date
) -> Valuation:
    cash_eur = _sum_cash(histories, today)
    value_eur = _sum_known([cash_eur, *(holding.value_eur for holding in holdings)])
    unvalued_holdings = [holding for holding in holdings if holding.value_eur is None]
    missing_rate_currencies = _list_missing_rate_currencies(histories, unvalued_holdings)
    is_complete = not missing_rate_currencies
    contributions = _sum_contributions(histories)
    net_contributions_eur = _sum_known(contributions.values())
    day_change_eur = _sum_known(holding.day_change_eur for holding in holdings)
    has_day_change = any(holding.day_change_eur is not None for holding in holdings)
    previous_value_eur = value_eur - day_change_eur if has_day_change else None
    with_gain = [holding for holding in holdings if holding.unrealised_gain_eur is not None]
    prices = {holding.asset.id: holding.quote.price for holding in holdings if holding.quote}
    return Valuation(
        holdings=sorted(holdings, key=lambda item: (-(item.value_eur or ZERO), item.asset.name)),
        value_eur=None if value_eur == 0 and (unvalued_holdings or not is_complete) else value_eur,
        cash_eur=cash_eur,
        day_change_eur=day_change_eur,
        day_change_rate=calculate_ratio(day_change_eur, previous_value_eur),
        xirr=calculate_xirr(contributions, value_eur, today) if is_complete else None,
        net_contributions_eur=net_contributions_eur,
        total_gain_eur=value_eur - net_contributions_eur if is_complete else None,
        cost_eur=_sum_known(holding.cost_eur for holding in with_gain),
        unrealised_gain_eur=_sum_known(holding.unrealised_gain_eur for holding in with_gain),
        holding_count=len({holding.asset.id for holding in holdings}),
        unvalued_holding_count=len({holding.asset.id for holding in unvalued_holdings}),
        stale_price_count=sum(price.is_stale(today) for price in prices.values()),
        price_date=max((price.price_date for price in prices.values()), default=None),
        missing_rate_currencies=missing_rate_currencies,
    )


def _sum_cash(histories: Sequence[PortfolioHistory], today: date) -> Decimal | None:
    balances = [
        round_to_cents(history.cash.get_balance_eur(today))
        for history in histories
        if history.cash.has_deposits
    ]
    return _sum_known(balances) if balances else None


def _sum_contributions(histories: Sequence[PortfolioHistory]) -> dict[date, Decimal]:
    contributions: defaultdict[date, Decimal] = defaultdict(Decimal)
    for history in histories:
        for day, amount_eur in history.cash.inflows_eur.items():
            contributions[day] += amount_eur
        for day, amount_eur in history.cash.outflows_eur.items():
            contributions[day] -= amount_eur
    return contributions


def _list_missing_rate_currencies(
    histories: Sequence[PortfolioHistory], unvalued_holdings: Sequence[Holding]
) -> list[str]:
    currencies = {holding.quote.price.currency for holding in unvalued_holdings if holding.quote}
    return sorted(currencies.union(*(history.missing_rate_currencies for history in histories)))


def _round_optional(amount: Decimal | None) -> Decimal | None:
    return None if amount is None else round_to_cents(amount)


def _sum_known(amounts: Iterable[Decimal | None]) -> Decimal:
    return round_to_cents(sum(filter(None, amounts), ZERO))


def _sum_if_complete(amounts: Sequence[Decimal | None]) -> Decimal | None:
    return None if None in amounts else sum(filter(None, amounts), ZERO)
