"""Splits and ISIN changes, which brokers report as one row of units out and one of units in."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import replace
from datetime import date
from decimal import Decimal
from fractions import Fraction

from plusvalo.domain.values import ZERO, round_quantity
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import is_close
from plusvalo.statements.rules.legs import Leg

# Brokers round fractional holdings to six or more decimal places.
_QUANTITY_TOLERANCE = Decimal("0.000001")
_VALUE_TOLERANCE = Decimal("0.02")
_MAX_SMALLER_TERM = 10
_MAX_UNEVEN_TERM = 21
_MAX_LEGS_PER_DAY = 200


def pair_corporate_actions(legs: Iterable[Leg]) -> list[StatementRow]:
    """Turn each pair of `legs` into a split or an exchange, and the other legs into errors.

    Return the additional rows that account for fractions of a unit.
    """
    legs_by_date: defaultdict[date, list[Leg]] = defaultdict(list)
    for leg in legs:
        legs_by_date[leg.trade_date].append(leg)
    additional_rows: list[StatementRow] = []
    for day_legs in legs_by_date.values():
        for outgoing, incoming in _find_pairs(day_legs):
            additional_rows += _merge_pair(outgoing, incoming)
        for leg in day_legs:
            if leg.row.type is None and leg.row.skip_reason is None:
                leg.row.set_error(RowErrorCode.UNKNOWN_CORPORATE_ACTION)
    return additional_rows


def set_split(
    row: StatementRow, old_quantity: Decimal, new_quantity: Decimal
) -> list[StatementRow]:
    """Make `row` the split that turns `old_quantity` into `new_quantity`.

    Where the broker rounded the new holding up, return a row that adds the difference at no cost.
    """
    row.type = "split"
    row.unit_price = row.amount = None
    ratio = _find_simple_ratio(new_quantity, old_quantity)
    difference = new_quantity - _scale_quantity(old_quantity, ratio or Fraction(1))
    if ratio is None or ratio == 1 or abs(difference) > _QUANTITY_TOLERANCE:
        row.set_error(RowErrorCode.SPLIT_RATIO_REQUIRED)
        return []
    rounding_row = replace(
        row, type="bonus_shares", quantity=difference, row_id=row.derive_row_id("rounding")
    )
    row.new_units, row.old_units = ratio.numerator, ratio.denominator
    return [rounding_row] if difference > 0 else []


def _find_pairs(legs: list[Leg]) -> list[tuple[Leg, Leg]]:
    """Return the outgoing and incoming legs that are each other's only candidate."""
    if len(legs) > _MAX_LEGS_PER_DAY:
        return []
    pairs: list[tuple[Leg, Leg]] = []
    for is_candidate in (_has_same_asset, _has_same_time_and_value):
        paired_legs = {leg for pair in pairs for leg in pair}
        unpaired_legs = [leg for leg in legs if leg not in paired_legs]
        candidates = {
            leg: [
                other
                for other in unpaired_legs
                if other.is_incoming != leg.is_incoming and is_candidate(leg, other)
            ]
            for leg in unpaired_legs
        }
        pairs += [
            (leg, others[0])
            for leg, others in candidates.items()
            if not leg.is_incoming and len(others) == 1 and candidates[others[0]] == [leg]
        ]
    return pairs


def _has_same_asset(first: Leg, second: Leg) -> bool:
    return first.asset_key == second.asset_key


def _has_same_time_and_value(first: Leg, second: Leg) -> bool:
    """The values may differ by the cash paid for less than one unit."""
    unit_price = max(first.row.unit_price or ZERO, second.row.unit_price or ZERO)
    return first.row.execution_time == second.row.execution_time and (
        is_close(first.amount, second.amount, _VALUE_TOLERANCE)
        or abs(first.amount - second.amount) < min(unit_price, first.amount, second.amount)
    )


def _merge_pair(outgoing: Leg, incoming: Leg) -> list[StatementRow]:
    row = outgoing.row
    is_same_asset = _has_same_asset(outgoing, incoming)
    if is_same_asset and outgoing.quantity == incoming.quantity:
        row.skip_reason = incoming.row.skip_reason = SkipReason.INTERNAL_TRANSFER
        return []
    additional_rows = _build_fraction_sales(outgoing, incoming)
    new_quantity = incoming.quantity + sum(sale.quantity or ZERO for sale in additional_rows)
    incoming.row.skip_reason = SkipReason.MERGED
    if is_same_asset:
        return set_split(row, outgoing.quantity, new_quantity) + additional_rows
    row.type = "asset_exchange"
    row.target_asset, row.target_quantity = incoming.row.asset, new_quantity
    row.unit_price = row.amount = None
    return additional_rows


def _build_fraction_sales(outgoing: Leg, incoming: Leg) -> list[StatementRow]:
    """Return the sale of the fraction of a new unit that was paid in cash, if there is one."""
    ratio = _find_simple_ratio(outgoing.row.unit_price or ZERO, incoming.row.unit_price or ZERO)
    cash = outgoing.amount - incoming.amount
    if ratio is None or cash <= 0 or outgoing.row.currency != incoming.row.currency:
        return []
    fraction = _scale_quantity(outgoing.quantity, ratio) - incoming.quantity
    if not _QUANTITY_TOLERANCE < fraction < 1:
        return []
    sale = replace(
        outgoing.row,
        row_id=outgoing.row.derive_row_id("fraction"),
        type="sell",
        asset=incoming.row.asset,
        quantity=fraction,
        unit_price=None,
        amount=cash,
    )
    return [sale]


def _find_simple_ratio(numerator: Decimal, denominator: Decimal) -> Fraction | None:
    """Return the plausible split ratio, such as 20:1 or 3:2, within 0.5% of the quotient."""
    if numerator <= 0 or denominator <= 0:
        return None
    quotient = Fraction(max(numerator, denominator)) / Fraction(min(numerator, denominator))
    for smaller_term in range(1, _MAX_SMALLER_TERM + 1):
        ratio = Fraction(round(quotient * smaller_term), smaller_term)
        is_plausible = ratio.denominator == 1 or ratio.numerator <= _MAX_UNEVEN_TERM
        if is_plausible and abs(ratio - quotient) <= quotient / 200:
            return ratio if numerator > denominator else 1 / ratio
    return None


def _scale_quantity(quantity: Decimal, ratio: Fraction) -> Decimal:
    return round_quantity(quantity * ratio.numerator / ratio.denominator)
