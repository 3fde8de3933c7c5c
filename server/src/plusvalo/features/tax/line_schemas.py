"""Sales, payments, lots and windows. Figures are the user's share of a joint account."""

from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.assets import AssetType
from plusvalo.domain.tax.arithmetic import round_amount
from plusvalo.domain.tax.currencies import RateSource
from plusvalo.domain.tax.results import PaymentKind, SaleKind
from plusvalo.domain.tax.wash_rule import WindowRule
from plusvalo.domain.tax.windows import WindowStatus
from plusvalo.domain.values import UNLIMITED_PRECISION, DecimalString, round_quantity


def _normalize_quantity(quantity: Decimal) -> Decimal:
    return round_quantity(quantity).normalize(UNLIMITED_PRECISION)


Quantity = Annotated[DecimalString, AfterValidator(_normalize_quantity)]
CurrencyAmount = Annotated[DecimalString, AfterValidator(round_amount)]


class AppliedRateResponse(ApiModel):
    currency: str
    eur_rate: DecimalString | None
    source: RateSource
    fixing_date: date | None
    is_provisional: bool


class _TransactionReference(ApiModel):
    transaction_id: UUID
    portfolio_id: UUID


class SaleReference(_TransactionReference):
    """`transactionId` is the first fill of the sale's order."""

    asset_id: UUID
    asset_name: str
    asset_type: AssetType
    isin: str | None
    sale_date: date


class PurchaseReference(_TransactionReference):
    purchase_date: date
    quantity: Quantity


class _LotFields(PurchaseReference):
    portfolio_name: str
    rate: AppliedRateResponse
    cost: CurrencyAmount
    cost_eur: DecimalString | None
    may_qualify_for_reduction: bool


class OpenLotResponse(_LotFields):
    """`cost` and `unitCost` are in `rate.currency`. `portfolioId` is where the lot was bought."""

    unit_cost: Quantity


class SoldLotResponse(_LotFields):
    """`cost` is in `rate.currency`. The euro amounts add up to those of the sale."""

    proceeds_eur: DecimalString | None
    cost_at_sale_rate_eur: DecimalString | None
    gain_eur: DecimalString | None
    fx_diff_eur: DecimalString | None


class SaleResponse(SaleReference):
    """gainEur = proceedsEur − costAtSaleRateEur, and fxDiffEur = costAtSaleRateEur − costEur.

    These five are null when a rate is missing. `proceeds`, net of `fees`, is in `rate.currency`.
    taxableGainEur = gainEur + fxDiffEur + deferredLossEur − releasedLossEur.
    """

    kind: SaleKind
    portfolio_name: str
    fill_count: int
    quantity: Quantity
    rate: AppliedRateResponse
    proceeds: CurrencyAmount
    fees: CurrencyAmount
    proceeds_eur: DecimalString | None
    cost_eur: DecimalString | None
    cost_at_sale_rate_eur: DecimalString | None
    gain_eur: DecimalString | None
    fx_diff_eur: DecimalString | None
    deferred_loss_eur: DecimalString
    released_loss_eur: DecimalString
    taxable_gain_eur: DecimalString
    spanish_withholding_eur: DecimalString
    lots: list[SoldLotResponse]


class IncomePaymentResponse(_TransactionReference):
    """Reversals and custody fees are negative. Euro amounts are null when a rate is missing.

    `amount` is in `rate.currency`. Of a capital return, `grossEur` is only the excess over cost.
    """

    kind: PaymentKind
    payment_date: date
    asset_id: UUID | None
    asset_name: str | None
    isin: str | None
    country: str | None
    rate: AppliedRateResponse
    amount: CurrencyAmount
    gross_eur: DecimalString | None
    spanish_withholding_eur: DecimalString | None
    foreign_withholding_eur: DecimalString | None
    net_eur: DecimalString | None


class LossReleaseResponse(SaleReference):
    """The sale that released the loss of `quantity` units of the deferring sale."""

    quantity: Quantity
    loss_eur: DecimalString


class DeferredLossResponse(SaleReference):
    """deferredLossEur = releasedEarlierEur + releasedLossEur (in the year) + pendingLossEur."""

    deferred_quantity: Quantity
    deferred_loss_eur: DecimalString
    released_earlier_eur: DecimalString
    released_loss_eur: DecimalString
    pending_loss_eur: DecimalString
    blocking_purchases: list[PurchaseReference]
    releases: list[LossReleaseResponse]


class WashWindowResponse(SaleReference):
    """Losses are positive. `isActive` means that a purchase would still defer `lossAtStakeEur`.

    `daysLeft` is 0 on `blockUntil` and null after it. `assetBlockUntil` is the latest `blockUntil`
    of the asset's active windows. `nextInstalmentDate` is set when a savings plan's next purchase
    falls inside an active window.
    """

    status: WindowStatus
    is_active: bool
    window_rule: WindowRule
    is_window_length_unconfirmed: bool
    block_until: date
    asset_block_until: date | None
    days_left: int | None
    loss_quantity: Quantity
    loss_eur: DecimalString
    deferred_loss_eur: DecimalString
    loss_at_stake_eur: DecimalString
    blocking_purchases: list[PurchaseReference]
    next_instalment_date: date | None
