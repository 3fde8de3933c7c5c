from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.tax.offsets import LossGroup
from plusvalo.domain.transactions import TradeDate
from plusvalo.domain.values import (
    ZERO,
    CurrencyCode,
    DecimalString,
    NonNegativeDecimal,
    PositiveDecimal,
)
from plusvalo.features.performance.schemas import PriceResponse
from plusvalo.features.tax.line_schemas import (
    PurchaseReference,
    Quantity,
    SaleReference,
    SaleResponse,
)
from plusvalo.features.tax.report_schemas import TaxSummaryResponse


class _TradeTerms(ApiModel):
    portfolio_id: UUID
    asset_id: UUID
    unit_price: NonNegativeDecimal | None = None
    currency: CurrencyCode | None = None
    fees: NonNegativeDecimal = ZERO
    eur_rate: PositiveDecimal | None = None


class SaleSimulationInput(_TradeTerms):
    """Give `quantity` or `cashAfterTaxEur`. Without `unitPrice`, the current price applies.

    `currency` is that of `unitPrice` and `fees`, and defaults to the asset's.
    """

    quantity: PositiveDecimal | None = None
    cash_after_tax_eur: PositiveDecimal | None = None

    @model_validator(mode="after")
    def require_one_size(self) -> Self:
        if (self.quantity is None) == (self.cash_after_tax_eur is None):
            raise ValueError("exactly one of quantity and cashAfterTaxEur is required")
        return self


class TaxEffectResponse(ApiModel):
    """What sales made today change in the current year.

    taxChangeEur is the change in estimatedTaxEur. cashAfterTaxEur = proceedsEur − any increase.
    """

    proceeds_eur: DecimalString
    gain_eur: DecimalString
    fx_diff_eur: DecimalString
    deferred_loss_eur: DecimalString
    released_loss_eur: DecimalString
    taxable_gain_eur: DecimalString
    tax_change_eur: DecimalString
    carry_forward_change_eur: DecimalString
    cash_after_tax_eur: DecimalString
    before: TaxSummaryResponse
    after: TaxSummaryResponse


class SaleSimulationResponse(TaxEffectResponse):
    """`quantity` is the whole order; `sale` and all euro amounts are its `ownershipFraction`.

    `marketPrice` is null when the request gave a price. `isCashReached` is false when the whole
    holding yields less than requested. `firstDeductibleDate` is set when `blockingPurchases` defer
    a loss, and `blockUntil` when a later purchase would defer one or cancel a release.
    """

    quantity: Quantity
    held_quantity: Quantity
    ownership_fraction: DecimalString
    unit_price: DecimalString
    currency: str
    market_price: PriceResponse | None
    is_cash_reached: bool
    is_report_incomplete: bool
    sale: SaleResponse
    blocking_purchases: list[PurchaseReference]
    first_deductible_date: date | None
    block_until: date | None
    is_window_length_unconfirmed: bool


class PurchaseCheckInput(_TradeTerms):
    """`transactionId` names the stored transaction that the purchase would replace."""

    trade_date: TradeDate
    quantity: PositiveDecimal
    transaction_id: UUID | None = None


class AffectedSaleResponse(SaleReference):
    block_until: date


class AffectedYearResponse(ApiModel):
    year: int
    deferred_loss_eur: DecimalString
    cancelled_release_eur: DecimalString
    tax_change_eur: DecimalString
    carry_forward_change_eur: DecimalString


class PurchaseCheckResponse(ApiModel):
    """`firstSafeDate` is null, and the lists are empty, when the purchase affects no sale."""

    deferred_loss_eur: DecimalString
    cancelled_release_eur: DecimalString
    tax_change_eur: DecimalString
    first_safe_date: date | None
    years: list[AffectedYearResponse]
    sales: list[AffectedSaleResponse]


class ExpiringLossResponse(ApiModel):
    """The loss would absorb `amountEur` of gains, once further gains reach `requiredGainEur`."""

    origin_year: int
    group: LossGroup
    amount_eur: DecimalString
    required_gain_eur: DecimalString


class PlannedOrderResponse(ApiModel):
    portfolio_id: UUID
    portfolio_name: str
    quantity: Quantity


class LossSaleResponse(ApiModel):
    """The sale of one asset with the largest deductible loss. `orders` add up to `quantity`."""

    asset_id: UUID
    asset_name: str
    price: PriceResponse
    quantity: Quantity
    held_quantity: Quantity
    orders: list[PlannedOrderResponse]
    proceeds_eur: DecimalString
    deductible_loss_eur: DecimalString
    deferred_loss_eur: DecimalString
    released_loss_eur: DecimalString
    tax_saved_eur: DecimalString
    carry_forward_change_eur: DecimalString
    block_until: date
    is_window_length_unconfirmed: bool
    next_instalment_date: date | None


class UnpricedAssetResponse(ApiModel):
    id: UUID
    name: str


class YearEndPlanResponse(ApiModel):
    """`lossSales` are by descending loss. `unpricedAssets` lack a price or an exchange rate."""

    year: int
    days_left: int
    current: TaxSummaryResponse
    is_report_incomplete: bool
    expiring_losses: list[ExpiringLossResponse]
    loss_sales: list[LossSaleResponse]
    unpriced_assets: list[UnpricedAssetResponse]


class PlanSelectionInput(ApiModel):
    portfolio_id: UUID | None = None
    asset_ids: Annotated[list[UUID], Field(max_length=1000)]


class PlanSelectionResponse(TaxEffectResponse):
    deductible_loss_eur: DecimalString
    tax_saved_eur: DecimalString
