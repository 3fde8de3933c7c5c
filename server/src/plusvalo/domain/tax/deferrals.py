"""The ledger of deferred losses: what each sale deferred, and the sales that released it."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.tax.arithmetic import ZERO_EUR, use_high_precision
from plusvalo.domain.tax.results import Sale, WashResult
from plusvalo.domain.values import ZERO


@dataclass(frozen=True, slots=True)
class DeferralRelease:
    """`sale` released the loss of `quantity` units of the deferring sale."""

    sale: Sale
    quantity: Decimal
    loss_eur: Decimal


@dataclass(frozen=True, slots=True)
class Deferral:
    """A deferred loss at the end of a year: released earlier, released in it, or still pending."""

    sale: Sale
    wash: WashResult
    releases: tuple[DeferralRelease, ...]
    released_earlier_eur: Decimal
    released_loss_eur: Decimal
    pending_quantity: Decimal
    pending_loss_eur: Decimal


@use_high_precision
def list_deferrals(sales: Iterable[Sale], year: int) -> list[Deferral]:
    """Return the losses deferred in `year` or pending at its start, given all years' `sales`."""
    origins: list[tuple[Sale, WashResult]] = []
    releases_by_origin: dict[UUID, list[DeferralRelease]] = {}
    for sale in sales:
        if sale.wash is None or sale.sale_date.year > year:
            continue
        for origin, quantity, loss_eur in sale.wash.releases:
            releases_by_origin[origin.id].append(DeferralRelease(sale, quantity, loss_eur))
        if sale.wash.deferred_quantity:
            origins.append((sale, sale.wash))
            releases_by_origin[sale.transaction.id] = []
    deferrals = (
        _build_deferral(sale, wash, releases_by_origin[sale.transaction.id], year)
        for sale, wash in origins
    )
    return [item for item in deferrals if item.pending_loss_eur or item.released_loss_eur]


def _build_deferral(
    sale: Sale, wash: WashResult, releases: list[DeferralRelease], year: int
) -> Deferral:
    released_eur = sum((release.loss_eur for release in releases), ZERO_EUR)
    released_earlier_eur = sum(
        (release.loss_eur for release in releases if release.sale.sale_date.year < year), ZERO_EUR
    )
    released_quantity = sum((release.quantity for release in releases), ZERO)
    return Deferral(
        sale=sale,
        wash=wash,
        releases=tuple(releases),
        released_earlier_eur=released_earlier_eur,
        released_loss_eur=released_eur - released_earlier_eur,
        pending_quantity=wash.deferred_quantity - released_quantity,
        pending_loss_eur=wash.deferred_loss_eur - released_eur,
    )
