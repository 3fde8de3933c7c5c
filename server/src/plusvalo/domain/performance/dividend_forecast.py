"""The next twelve months' dividends, which repeat those of the last twelve."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from uuid import UUID

from dateutil.relativedelta import relativedelta

from plusvalo.domain.holdings import CORPORATE_ACTION_TOLERANCE
from plusvalo.domain.performance.dividends import DividendPayment
from plusvalo.domain.performance.history import PortfolioHistory, Position, ScopeHistory
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.domain.transactions import AssetConversion, Income, Split
from plusvalo.domain.values import ZERO, round_to_cents

_ONE_YEAR = relativedelta(years=1)


@dataclass(frozen=True, slots=True)
class _PastDividend:
    """`amount` and `withholding`, in `currency`, were paid on `quantity` units."""

    asset_id: UUID
    payment_date: date
    currency: str
    amount: Decimal
    withholding: Decimal
    quantity: Decimal


def forecast_dividends(
    scope: ScopeHistory, portfolio_id: UUID, rates: ValuationRates, today: date
) -> list[DividendPayment]:
    """Repeat each payment of the last year for the units held now, at today's exchange rate."""
    positions = scope.portfolios[portfolio_id].positions
    payments = []
    for dividend in _build_pattern(scope, portfolio_id, today):
        position = positions.get(dividend.asset_id)
        rate = rates.find_rate(dividend.currency, today)
        if position is None or position.quantity == 0 or rate is None:
            continue
        factor = position.quantity / dividend.quantity / rate
        payments.append(
            DividendPayment(
                round_to_cents(dividend.amount * factor),
                round_to_cents(dividend.withholding * factor),
                dividend.payment_date + _ONE_YEAR,
                dividend.asset_id,
            )
        )
    return payments


def _build_pattern(scope: ScopeHistory, portfolio_id: UUID, today: date) -> list[_PastDividend]:
    """Return the portfolio's payments, and those that only other portfolios of `scope` received."""
    pattern: list[_PastDividend] = []
    dates_by_asset: defaultdict[UUID, set[date]] = defaultdict(set)
    for payer_id in dict.fromkeys([portfolio_id, *scope.portfolios]):
        dividends = [
            _restate_units(dividend, scope.unit_changes)
            for dividend in _list_recent_dividends(scope.portfolios[payer_id], today)
        ]
        pattern += [
            dividend
            for dividend in dividends
            if all(
                abs(dividend.payment_date - known_date) > CORPORATE_ACTION_TOLERANCE
                for known_date in dates_by_asset[dividend.asset_id]
            )
        ]
        for dividend in dividends:
            dates_by_asset[dividend.asset_id].add(dividend.payment_date)
    return pattern


def _list_recent_dividends(history: PortfolioHistory, today: date) -> list[_PastDividend]:
    """Return the dividends of the last twelve months, less their reversals."""
    start_date = today - _ONE_YEAR
    # The year before is read too, so that a reversal finds a payment just outside the pattern.
    lookup_start_date = start_date - _ONE_YEAR
    dividends: list[_PastDividend] = []
    reversals: list[_PastDividend] = []
    for details in history.dividends:
        if details.trade_date <= lookup_start_date or details.asset_id is None:
            continue
        position = history.positions.get(details.asset_id, Position())
        dividend = _PastDividend(
            details.asset_id,
            details.trade_date,
            details.currency,
            details.amount,
            details.spanish_withholding + details.foreign_withholding,
            _find_entitled_quantity(position, details.trade_date),
        )
        (dividends if isinstance(details, Income) else reversals).append(dividend)
    for reversal in reversals:
        _subtract_reversal(dividends, reversal)
    return [
        dividend
        for dividend in dividends
        if dividend.payment_date > start_date and dividend.amount > 0 and dividend.quantity > 0
    ]


def _subtract_reversal(dividends: list[_PastDividend], reversal: _PastDividend) -> None:
    """Reduce the asset's latest earlier payment of the same amount, else its latest earlier one."""
    indexes = [
        index
        for index, dividend in enumerate(dividends)
        if (dividend.asset_id, dividend.currency) == (reversal.asset_id, reversal.currency)
        and dividend.payment_date <= reversal.payment_date
    ]
    if indexes:
        index = max(indexes, key=lambda index: (dividends[index].amount == reversal.amount, index))
        dividends[index] = replace(
            dividends[index],
            amount=dividends[index].amount - reversal.amount,
            withholding=max(dividends[index].withholding - reversal.withholding, ZERO),
        )


def _find_entitled_quantity(position: Position, payment_date: date) -> Decimal:
    """Return the last quantity held before `payment_date`: a payment can follow the sale."""
    for change_date, quantity in reversed(position.quantity_history.items()):
        if change_date < payment_date and quantity > 0:
            return quantity
    return position.quantity_history.get(payment_date, ZERO)


def _restate_units(
    dividend: _PastDividend, unit_changes: Sequence[Split | AssetConversion]
) -> _PastDividend:
    """Express the dividend's quantity in today's units of today's asset."""
    asset_id, quantity = dividend.asset_id, dividend.quantity
    for change in unit_changes:
        if change.trade_date < dividend.payment_date or change.asset_id != asset_id:
            continue
        if isinstance(change, Split):
            quantity = quantity * change.new_units / change.old_units
        else:
            asset_id = change.target_asset_id
            quantity = quantity * change.target_quantity / change.quantity
    return replace(dividend, asset_id=asset_id, quantity=quantity)
