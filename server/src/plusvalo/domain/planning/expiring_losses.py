"""Carried losses that expire with the year."""

from dataclasses import dataclass
from decimal import Decimal

from plusvalo.domain.planning.search import find_first_integer
from plusvalo.domain.tax.arithmetic import use_high_precision
from plusvalo.domain.tax.assessment import Assessment
from plusvalo.domain.tax.offsets import CarriedLoss, LossGroup, compute_savings_base
from plusvalo.domain.values import CENT


@dataclass(frozen=True, slots=True)
class ExpiringLoss:
    """The loss would absorb `amount_eur` of gains, once further gains reach `required_gain_eur`.

    The two differ when the year has a net loss, or when the limit between the groups applies.
    """

    origin_year: int
    group: LossGroup
    amount_eur: Decimal
    required_gain_eur: Decimal


@use_high_precision
def list_expiring_losses(assessment: Assessment) -> list[ExpiringLoss]:
    return [
        ExpiringLoss(
            loss.origin_year, loss.group, loss.amount_eur, _find_required_gain(assessment, loss)
        )
        for loss in assessment.savings_base.expired_losses
    ]


def _find_required_gain(assessment: Assessment, loss: CarriedLoss) -> Decimal:
    """Return the least further gain with which none of `loss` expires."""
    totals, earlier_losses = assessment.totals, assessment.earlier_losses

    def is_loss_used(cent_count: int) -> bool:
        balances = {
            LossGroup.GAINS: totals.taxable_gain_eur + cent_count * CENT,
            LossGroup.INCOME: totals.net_income_eur,
        }
        base = compute_savings_base(assessment.year, balances, earlier_losses, {})
        return all(expired.group != loss.group for expired in base.expired_losses)

    all_losses_eur = abs(totals.taxable_gain_eur) + abs(totals.net_income_eur)
    all_losses_eur += sum(earlier_loss.amount_eur for earlier_loss in earlier_losses)
    sufficient_gain_eur = all_losses_eur / assessment.savings_base.cross_offset_rate
    return find_first_integer(0, int(sufficient_gain_eur / CENT), is_loss_used) * CENT
