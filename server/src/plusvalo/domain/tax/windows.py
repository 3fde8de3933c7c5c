"""Loss sales and the date until which a purchase would defer their loss."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from operator import attrgetter

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.tax.arithmetic import ZERO_EUR
from plusvalo.domain.tax.results import Sale, WashResult


class WindowStatus(StrEnum):
    OPEN = "open"
    BREACHED = "breached"
    CLEARED = "cleared"


@dataclass(frozen=True, slots=True)
class WashWindow:
    """The window of the loss sale `sale`, as of `today`."""

    sale: Sale
    wash: WashResult
    today: date

    @property
    def block_until(self) -> date:
        return self.wash.window.block_until

    @property
    def days_left(self) -> int | None:
        """Zero on the last day of the window, and None after it."""
        return (self.block_until - self.today).days if self.today <= self.block_until else None

    @property
    def status(self) -> WindowStatus:
        if self.wash.deferred_loss_eur:
            return WindowStatus.BREACHED
        return WindowStatus.CLEARED if self.days_left is None else WindowStatus.OPEN

    @property
    def loss_at_stake_eur(self) -> Decimal:
        """The part of the loss that a purchase could still defer."""
        if self.today > self.block_until:
            return ZERO_EUR
        return self.wash.loss_eur - self.wash.deferred_loss_eur

    @property
    def is_active(self) -> bool:
        """True for an open window, and for a partly breached one that has not ended."""
        return self.loss_at_stake_eur > 0


def list_wash_windows(sales: Iterable[Sale], today: date) -> list[WashWindow]:
    """Return the active windows by their last day, then the others, newest sale first."""
    active_windows: list[WashWindow] = []
    other_windows: list[WashWindow] = []
    for sale in sales:
        if sale.wash and sale.wash.loss_eur:
            window = WashWindow(sale, sale.wash, today)
            (active_windows if window.is_active else other_windows).append(window)
    return sorted(active_windows, key=attrgetter("block_until")) + other_windows[::-1]


def find_last_sensitive_day(sale: Sale) -> date | None:
    """Return the last day on which a purchase would defer a loss of `sale` or cancel a release."""
    return sale.wash.window.block_until if sale.wash and sale.wash.unmatched_quantity else None


def is_window_length_unconfirmed(sale: Sale, asset: Asset) -> bool:
    """Return whether the user has yet to say if the one-year window applies to this loss sale."""
    return (
        asset.has_one_year_window is None
        and asset.type != AssetType.CRYPTO
        and sale.order.rate.currency not in ("EUR", "USD")
        and sale.wash is not None
        and sale.wash.loss_eur > 0
    )
