"""What the engine produces. Quantities and amounts are the user's share of a joint account.

Every `_eur` amount is in cents precision. A replay creates these by the ten thousand, so they are
named tuples, which are immutable and several times cheaper to create than frozen dataclasses.
"""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from plusvalo.domain.tax.arithmetic import ZERO_EUR, round_amount
from plusvalo.domain.tax.currencies import AppliedRate
from plusvalo.domain.tax.issues import Issue
from plusvalo.domain.tax.lots import Lot
from plusvalo.domain.tax.orders import Order
from plusvalo.domain.transactions import Transaction


class GainAmounts(NamedTuple):
    """proceeds_eur − cost_eur = gain_eur + fx_diff_eur. `cost_eur` is at purchase-day rates."""

    proceeds_eur: Decimal
    cost_eur: Decimal
    gain_eur: Decimal
    fx_diff_eur: Decimal

    @property
    def cost_at_sale_rate_eur(self) -> Decimal:
        return self.cost_eur + self.fx_diff_eur


class SoldLot(NamedTuple):
    """The part of a lot that one sale consumed. `cost` is in `rate.currency`."""

    purchase: Transaction
    rate: AppliedRate
    quantity: Decimal
    cost: Decimal
    amounts: GainAmounts | None


class Replacement(NamedTuple):
    """`quantity` units of a sale were matched against the order whose fills are `fills`."""

    fills: tuple[Transaction, ...]
    quantity: Decimal


class Release(NamedTuple):
    """Part of the loss that `origin` deferred becomes deductible. `quantity` is in its units."""

    origin: Transaction
    quantity: Decimal
    loss_eur: Decimal


class Window(NamedTuple):
    """Both ends are inside the window. `start` is None when earlier purchases do not count."""

    start: date | None
    block_until: date


class WashResult(NamedTuple):
    """The two-month rule applied to one sale. Losses are positive.

    `loss_eur` is the loss of the sale's losing lots. `unmatched_quantity` is the part of the
    tested quantity that a further purchase inside the window would match.
    """

    window: Window
    loss_quantity: Decimal
    loss_eur: Decimal
    unmatched_quantity: Decimal
    replacements: tuple[Replacement, ...]
    deferred_quantity: Decimal
    deferred_loss_eur: Decimal
    releases: tuple[Release, ...]


class SaleKind(StrEnum):
    UNITS = "units"
    RIGHTS = "rights"


class Sale(NamedTuple):
    """The result of the sale `order`, which consumed `lots`.

    `amounts` is None when `issues` leave a figure unknown; the sale then adds no gain to any total.
    `wash` is None when the two-month rule had no unit to test.
    """

    kind: SaleKind
    order: Order
    lots: Sequence[Lot]
    amounts: GainAmounts | None
    wash: WashResult | None
    issues: tuple[Issue, ...]

    @property
    def transaction(self) -> Transaction:
        """The first fill, whose id identifies the sale."""
        return self.order.fills[0]

    @property
    def asset_id(self) -> UUID:
        return self.order.asset_id

    @property
    def sale_date(self) -> date:
        return self.order.trade_date

    @property
    def first_purchase(self) -> Transaction | None:
        return self.lots[0].order.fills[0] if self.lots else None

    @property
    def spanish_withholding_eur(self) -> Decimal:
        withholding, eur_rate = self.order.spanish_withholding, self.order.rate.eur_rate
        return round_amount(withholding / eur_rate) if withholding and eur_rate else ZERO_EUR

    @property
    def deferred_loss_eur(self) -> Decimal:
        return self.wash.deferred_loss_eur if self.wash else ZERO_EUR

    @property
    def releases(self) -> tuple[Release, ...]:
        return self.wash.releases if self.wash else ()

    @property
    def released_loss_eur(self) -> Decimal:
        return sum((release.loss_eur for release in self.releases), ZERO_EUR)

    @property
    def taxable_gain_eur(self) -> Decimal:
        total_gain = self.amounts.gain_eur + self.amounts.fx_diff_eur if self.amounts else ZERO_EUR
        return total_gain + self.deferred_loss_eur - self.released_loss_eur


class PaymentKind(StrEnum):
    DIVIDEND = "dividend"
    DIVIDEND_REVERSAL = "dividend_reversal"
    INTEREST = "interest"
    STAKING_REWARD = "staking_reward"
    CAPITAL_RETURN = "capital_return"
    CUSTODY_FEE = "custody_fee"


class PaymentAmounts(NamedTuple):
    gross_eur: Decimal
    spanish_withholding_eur: Decimal = ZERO_EUR
    foreign_withholding_eur: Decimal = ZERO_EUR

    @property
    def net_eur(self) -> Decimal:
        return self.gross_eur - self.spanish_withholding_eur - self.foreign_withholding_eur


class Payment(NamedTuple):
    """A line of the income group. Reversals and custody fees are negative.

    `amount` is in `rate.currency`. `amounts` is None when `issues` leave it unknown.
    """

    kind: PaymentKind
    transaction: Transaction
    asset_id: UUID | None
    rate: AppliedRate
    amount: Decimal
    amounts: PaymentAmounts | None
    issues: tuple[Issue, ...]

    @property
    def payment_date(self) -> date:
        return self.transaction.details.trade_date


class OpenLot(NamedTuple):
    """`cost` is in `rate.currency`. `cost_eur` is None when a rate is missing."""

    purchase: Transaction
    rate: AppliedRate
    quantity: Decimal
    cost: Decimal
    cost_eur: Decimal | None
