"""Pairing of the legs of fund transfers (traspasos, art. 94 of Ley 35/2006).

The legs share no reference, arrive days apart, and can be many-to-many. They are paired by amount;
legs that do not balance are left to the user.
"""

import re
from collections import Counter, defaultdict, deque
from collections.abc import Iterator
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from itertools import chain, combinations, groupby

from plusvalo.domain.values import CENT, ZERO
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import normalize_label
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import allocate_proportionally, is_close
from plusvalo.statements.rules.legs import Leg, append_leg

_MAX_DELAY = timedelta(days=14)
# Estimated amounts of one transfer have been seen 4% apart.
_AMOUNT_TOLERANCE = Decimal("0.05")
# Legs in different currencies are compared without an exchange rate.
_MIXED_CURRENCY_TOLERANCE = Decimal("0.25")
_QUANTITY_PRECISION = Decimal("0.00000001")
_MAX_GROUP_SIZE = 60

# The other leg of an external transfer is at another institution.
_EXTERNAL_TRANSFER_PATTERN = re.compile(r"traspaso (e|externo)$")
# A merger of funds is as tax-neutral as a transfer.
_TRANSFER_PATTERN = re.compile(r"traspaso|switch|fusion")
_TRADE_PATTERN = re.compile(r"(suscripcion|reembolso)( fondos( de)? inversion)?")


def classify_fund_operation(row: StatementRow, legs: list[Leg]) -> None:
    """Type `row` by its Spanish description, or append it to `legs` if it is part of a transfer."""
    label = normalize_label(row.description)
    is_incoming = label.startswith(("suscr", "alta"))
    if not is_incoming and not label.startswith(("reemb", "baja")):
        row.set_error(RowErrorCode.UNKNOWN_TYPE, value=row.description)
    elif _EXTERNAL_TRANSFER_PATTERN.search(label):
        _set_unpaired(row, is_incoming)
    elif _TRANSFER_PATTERN.search(label):
        append_leg(legs, row, is_incoming)
    elif _TRADE_PATTERN.fullmatch(label):
        row.type = "buy" if is_incoming else "sell"
    else:
        row.set_error(RowErrorCode.UNKNOWN_TYPE, value=row.description)


def pair_fund_transfers(legs: list[Leg]) -> list[StatementRow]:
    """Turn each outgoing leg into a transfer, and return the rows for its further target funds."""
    legs = sorted(legs, key=lambda leg: (leg.trade_date, leg.is_incoming))
    groups = _find_equal_pairs(legs)
    paired_legs = {leg for group in groups for leg in group}
    for group in _group_by_balance([leg for leg in legs if leg not in paired_legs]):
        groups += _find_close_pairs(group) or [group]
    additional_rows: list[StatementRow] = []
    for group in groups:
        if _is_balanced(group):
            additional_rows += _merge_group(group)
        else:
            for leg in group:
                _set_unpaired(leg.row, leg.is_incoming)
    return additional_rows


def _find_equal_pairs(legs: list[Leg]) -> list[list[Leg]]:
    """Pair each incoming leg with the oldest pending outgoing leg of exactly its amount."""
    pending_by_value: defaultdict[tuple[Decimal, str | None], deque[Leg]] = defaultdict(deque)
    pairs: list[list[Leg]] = []
    for leg in legs:
        pending_legs = pending_by_value[leg.amount, leg.row.currency]
        while pending_legs and leg.trade_date - pending_legs[0].trade_date > _MAX_DELAY:
            pending_legs.popleft()
        if not leg.is_incoming:
            pending_legs.append(leg)
        elif pending_legs and pending_legs[0].asset_key != leg.asset_key:
            pairs.append([pending_legs.popleft(), leg])
    return pairs


def _find_close_pairs(group: list[Leg]) -> list[list[Leg]]:
    """Return `group` as one-to-one transfers if each leg balances exactly one other, else none."""
    if len(group) > _MAX_GROUP_SIZE:
        return []
    pairs = [
        [earlier, later]
        for earlier, later in combinations(group, 2)
        if later.is_incoming and _is_balanced([earlier, later])
    ]
    return pairs if Counter(chain.from_iterable(pairs)) == Counter(group) else []


def _group_by_balance(legs: list[Leg]) -> Iterator[list[Leg]]:
    """Split sorted `legs` into runs that start with a redemption and end once they balance."""
    group: list[Leg] = []
    for trade_date, day_group in groupby(legs, key=lambda leg: leg.trade_date):
        day_legs = list(day_group)
        if group and (
            group[0].is_incoming
            or trade_date - group[-1].trade_date > _MAX_DELAY
            or (_is_balanced(group) and not _is_remainder(group, day_legs))
        ):
            yield group
            group = []
        group += day_legs
    if group:
        yield group


def _is_remainder(group: list[Leg], day_legs: list[Leg]) -> bool:
    """Return whether `day_legs` are subscriptions that bring `group` closer to its balance."""
    if not day_legs[0].is_incoming:
        return False
    shortfall = _sum_amounts(group, is_incoming=False) - _sum_amounts(group, is_incoming=True)
    return abs(shortfall - _sum_amounts(day_legs, is_incoming=True)) < abs(shortfall)


def _sum_amounts(legs: list[Leg], is_incoming: bool) -> Decimal:
    return sum((leg.amount for leg in legs if leg.is_incoming == is_incoming), ZERO)


def _is_balanced(group: list[Leg]) -> bool:
    if len(group) > _MAX_GROUP_SIZE or not all(leg.amount for leg in group):
        return False
    source_keys = {leg.asset_key for leg in group if not leg.is_incoming}
    target_keys = {leg.asset_key for leg in group if leg.is_incoming}
    if not source_keys or not target_keys or source_keys & target_keys:
        return False
    has_one_currency = len({leg.row.currency for leg in group}) == 1
    return is_close(
        _sum_amounts(group, is_incoming=False),
        _sum_amounts(group, is_incoming=True),
        _AMOUNT_TOLERANCE if has_one_currency else _MIXED_CURRENCY_TOLERANCE,
    )


def _merge_group(group: list[Leg]) -> list[StatementRow]:
    """Spread each outgoing leg over the target funds, in proportion to the amounts."""
    sources = [leg for leg in group if not leg.is_incoming]
    legs_by_target: defaultdict[str | None, list[Leg]] = defaultdict(list)
    for leg in sorted(group, key=lambda leg: leg.asset_key or ""):
        if leg.is_incoming:
            legs_by_target[leg.asset_key].append(leg)
            leg.row.skip_reason = SkipReason.MERGED
    targets = list(legs_by_target.values())
    source_amounts = [source.amount for source in sources]
    quantities_by_target = [
        allocate_proportionally(
            sum((leg.quantity for leg in target), ZERO), source_amounts, _QUANTITY_PRECISION
        )
        for target in targets
    ]
    additional_rows: list[StatementRow] = []
    for index, source in enumerate(sources):
        target_quantities = [quantities[index] for quantities in quantities_by_target]
        additional_rows += _split_source(source, targets, target_quantities)
    return additional_rows


def _split_source(
    source: Leg, targets: list[list[Leg]], target_quantities: list[Decimal]
) -> list[StatementRow]:
    """Make the row of `source` the transfer to the first target, and return those to the others."""
    weights = [_sum_amounts(target, is_incoming=True) for target in targets]
    quantities = allocate_proportionally(source.quantity, weights, _QUANTITY_PRECISION)
    amounts = allocate_proportionally(source.amount, weights, CENT)
    additional_rows = [
        replace(source.row, row_id=source.row.derive_row_id(str(index)))
        for index in range(1, len(targets))
    ]
    for index, row in enumerate([source.row, *additional_rows]):
        row.type = "fund_transfer"
        row.quantity = quantities[index]
        row.target_asset = targets[index][0].row.asset
        row.target_quantity = target_quantities[index]
        row.market_value_eur = (amounts[index] or None) if row.currency == "EUR" else None
        row.unit_price = row.amount = None
    return additional_rows


def _set_unpaired(row: StatementRow, is_incoming: bool) -> None:
    row.market_value_eur = (row.amount or None) if row.currency == "EUR" else None
    # The amount of an incoming leg is not the cost of its units.
    row.unit_price = row.amount = None
    if is_incoming:
        row.set_error(RowErrorCode.TRANSFER_SOURCE_MISSING)
    else:
        row.type = "fund_transfer"
        row.set_error(RowErrorCode.TRANSFER_TARGET_MISSING)
