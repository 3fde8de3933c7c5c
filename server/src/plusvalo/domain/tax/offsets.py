"""From the balances of the two groups to the savings base (art. 49)."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from enum import StrEnum

from plusvalo.domain.tax.arithmetic import ZERO_EUR, round_amount
from plusvalo.domain.values import ZERO

CARRY_FORWARD_YEAR_COUNT = 4

# Disposición adicional 12 phased the limit in. Before 2015 the groups did not offset each other.
_CROSS_OFFSET_RATE_BY_FIRST_YEAR = {
    2015: Decimal("0.10"),
    2016: Decimal("0.15"),
    2017: Decimal("0.20"),
    2018: Decimal("0.25"),
}


class LossGroup(StrEnum):
    GAINS = "gains"
    INCOME = "income"


_OTHER_GROUP = {LossGroup.GAINS: LossGroup.INCOME, LossGroup.INCOME: LossGroup.GAINS}

# The loss of a year and group that the filed return of that year carried forward.
FiledLosses = Mapping[tuple[int, LossGroup], Decimal]


@dataclass(frozen=True, slots=True)
class CarriedLoss:
    """What is left of a loss of `origin_year`. `is_filed` if it comes from a filed return."""

    origin_year: int
    group: LossGroup
    amount_eur: Decimal
    is_filed: bool = False

    @property
    def last_year(self) -> int:
        """The last year whose return can use the loss."""
        return self.origin_year + CARRY_FORWARD_YEAR_COUNT


@dataclass(frozen=True, slots=True)
class Offset:
    """A loss of `origin_year` and `source_group` reduces the balance of `target_group`."""

    origin_year: int
    source_group: LossGroup
    target_group: LossGroup
    amount_eur: Decimal


@dataclass(frozen=True, slots=True)
class SavingsBase:
    """`amount_eur` is the sum of the positive balances less all `offsets`.

    `carried_losses` reach the next year; `expired_losses` could last be used in this one.
    `computed_losses` are what is left of the year's own losses, before filed ones replace them.
    """

    amount_eur: Decimal
    cross_offset_rate: Decimal
    offsets: tuple[Offset, ...]
    computed_losses: Mapping[LossGroup, Decimal]
    carried_losses: tuple[CarriedLoss, ...]
    expired_losses: tuple[CarriedLoss, ...]

    @property
    def carry_forward_eur(self) -> Decimal:
        return sum((loss.amount_eur for loss in self.carried_losses), ZERO_EUR)


def compute_savings_base(
    year: int,
    balances: Mapping[LossGroup, Decimal],
    earlier_losses: Sequence[CarriedLoss],
    filed_losses: FiledLosses,
) -> SavingsBase:
    """`earlier_losses` are the previous year's `carried_losses`, oldest first."""
    rate = _CROSS_OFFSET_RATE_BY_FIRST_YEAR.get(min(year, 2018), ZERO)
    remaining = {group: max(ZERO_EUR, balances[group]) for group in LossGroup}
    # One allowance per group, measured before any offset, serves this year's and earlier losses.
    allowances = {group: round_amount(remaining[group] * rate) for group in LossGroup}
    offsets: list[Offset] = []

    def apply_loss(loss: CarriedLoss, target_group: LossGroup) -> CarriedLoss:
        amount = min(loss.amount_eur, remaining[target_group])
        if target_group != loss.group:
            amount = min(amount, allowances[target_group])
            allowances[target_group] -= amount
        if not amount:
            return loss
        remaining[target_group] -= amount
        offsets.append(Offset(loss.origin_year, loss.group, target_group, amount))
        return replace(loss, amount_eur=loss.amount_eur - amount)

    new_losses = [CarriedLoss(year, group, max(ZERO_EUR, -balances[group])) for group in LossGroup]
    new_losses = [apply_loss(loss, _OTHER_GROUP[loss.group]) for loss in new_losses]
    losses = [apply_loss(loss, loss.group) for loss in earlier_losses]
    losses = [apply_loss(loss, _OTHER_GROUP[loss.group]) for loss in losses]
    losses += [_replace_with_filed_loss(loss, filed_losses) for loss in new_losses]
    return SavingsBase(
        amount_eur=sum(remaining.values(), ZERO_EUR),
        cross_offset_rate=rate,
        offsets=tuple(offsets),
        computed_losses={loss.group: loss.amount_eur for loss in new_losses},
        carried_losses=tuple(loss for loss in losses if loss.amount_eur and loss.last_year > year),
        expired_losses=tuple(loss for loss in losses if loss.amount_eur and loss.last_year == year),
    )


def _replace_with_filed_loss(loss: CarriedLoss, filed_losses: FiledLosses) -> CarriedLoss:
    amount_eur = filed_losses.get((loss.origin_year, loss.group))
    return loss if amount_eur is None else replace(loss, amount_eur=amount_eur, is_filed=True)
