from collections.abc import Iterable
from datetime import date
from uuid import UUID

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.tax.forms import FormField, FormSection
from plusvalo.domain.tax.notices import NoticeSeverity, TaxNoticeKind
from plusvalo.domain.tax.offsets import LossGroup
from plusvalo.domain.values import DecimalString
from plusvalo.features.tax.line_schemas import (
    DeferredLossResponse,
    IncomePaymentResponse,
    Quantity,
    SaleReference,
    SaleResponse,
)


class TaxYearsResponse(ApiModel):
    """`years`, newest first, are those with figures and the current one."""

    years: list[int]
    default_year: int
    current_year: int


class CoveredPortfolioResponse(ApiModel):
    id: UUID
    name: str
    ownership_fraction: DecimalString


class TaxBandResponse(ApiModel):
    """`baseEur` is the part of the savings base inside the band."""

    lower_eur: DecimalString
    upper_eur: DecimalString | None
    rate: DecimalString
    base_eur: DecimalString
    tax_eur: DecimalString


class LossOffsetResponse(ApiModel):
    """A loss of `originYear` and `sourceGroup` reduces the balance of `targetGroup`."""

    origin_year: int
    source_group: LossGroup
    target_group: LossGroup
    amount_eur: DecimalString


class CarriedLossResponse(ApiModel):
    """`lastYear` is the last year that can use the loss. `isFiled` if the user entered it."""

    origin_year: int
    group: LossGroup
    amount_eur: DecimalString
    last_year: int
    is_filed: bool


class CountryIncomeResponse(ApiModel):
    """`country` is null when unknown, and `treatyRate` when nothing was withheld abroad."""

    country: str | None
    gross_eur: DecimalString
    spanish_withholding_eur: DecimalString
    foreign_withholding_eur: DecimalString
    treaty_rate: DecimalString | None
    is_treaty_rate_assumed: bool
    credit_eur: DecimalString
    uncredited_eur: DecimalString


class TaxNoticeResponse(ApiModel):
    """The fields that do not apply to `kind` are null."""

    kind: TaxNoticeKind
    severity: NoticeSeverity
    asset_id: UUID | None
    asset_name: str | None
    transaction_id: UUID | None
    portfolio_id: UUID | None
    trade_date: date | None
    currency: str | None
    country: str | None
    until_date: date | None
    import_id: UUID | None
    row_count: int | None


class TaxSummaryResponse(ApiModel):
    """The tax fields are null before 2015. A negative `amountDueEur` is a refund.

    amountDueEur = estimatedTaxEur − foreignTaxCreditEur − spanishWithholdingEur.
    """

    year: int
    savings_base_eur: DecimalString
    estimated_tax_eur: DecimalString | None
    current_band: TaxBandResponse | None
    distance_to_next_band_eur: DecimalString | None
    next_band_rate: DecimalString | None
    foreign_tax_credit_eur: DecimalString
    spanish_withholding_eur: DecimalString
    amount_due_eur: DecimalString | None
    carry_forward_eur: DecimalString


class TaxReportResponse(TaxSummaryResponse):
    """Losses, fees and withholdings are positive.

    taxableGainEur = gainEur + fxDiffEur + deferredLossEur − releasedLossEur.
    netIncomeEur = grossIncomeEur − custodyFeesEur.
    savingsBaseEur = whichever of those two are positive − all `offsets`.
    """

    portfolios: list[CoveredPortfolioResponse]
    is_incomplete: bool
    is_provisional: bool
    provisional_until: date | None
    notices: list[TaxNoticeResponse]
    omitted_notice_count: int

    sale_count: int
    proceeds_eur: DecimalString
    cost_eur: DecimalString
    cost_at_sale_rate_eur: DecimalString
    gain_eur: DecimalString
    fx_diff_eur: DecimalString
    deferred_loss_eur: DecimalString
    released_loss_eur: DecimalString
    taxable_gain_eur: DecimalString
    pending_loss_eur: DecimalString

    payment_count: int
    dividends_eur: DecimalString
    interest_eur: DecimalString
    staking_rewards_eur: DecimalString
    capital_return_income_eur: DecimalString
    gross_income_eur: DecimalString
    custody_fees_eur: DecimalString
    net_income_eur: DecimalString

    cross_offset_rate: DecimalString
    losses_brought_forward: list[CarriedLossResponse]
    offsets: list[LossOffsetResponse]
    carry_forwards: list[CarriedLossResponse]
    expired_losses: list[CarriedLossResponse]

    bands: list[TaxBandResponse]
    average_rate: DecimalString
    income_withholding_eur: DecimalString
    gains_withholding_eur: DecimalString
    foreign_withholding_eur: DecimalString
    income_by_country: list[CountryIncomeResponse]


class FormValueResponse(ApiModel):
    """`box` is null where the form names none."""

    field: FormField
    box: str | None
    amount_eur: DecimalString


class SectionBoxesResponse(ApiModel):
    proceeds: str
    cost: str
    issuer: str | None


class FormSectionResponse(ApiModel):
    """`deferredLossEur` is the loss of the marked rows, which `gainEur` includes."""

    section: FormSection
    boxes: SectionBoxesResponse
    row_count: int
    proceeds_eur: DecimalString
    cost_eur: DecimalString
    gain_eur: DecimalString
    deferred_loss_eur: DecimalString


class FormRowResponse(SaleReference):
    """One operation of the form. A row of `other_assets` is the exchange difference of its sale."""

    section: FormSection
    first_purchase_date: date | None
    quantity: Quantity
    proceeds_eur: DecimalString
    cost_eur: DecimalString
    gain_eur: DecimalString
    has_repurchase_mark: bool


class FilingGuideResponse(ApiModel):
    """The boxes are those of the form of `formYear`, and the three lists are in its order."""

    year: int
    form_year: int
    income_values: list[FormValueResponse]
    sections: list[FormSectionResponse]
    closing_values: list[FormValueResponse]


class TaxExportResponse(ApiModel):
    """Everything in a year's PDF and CSV. Lines are oldest first."""

    generated_on: date
    report: TaxReportResponse
    filing_guide: FilingGuideResponse
    form_rows: Iterable[FormRowResponse]
    sales: Iterable[SaleResponse]
    payments: Iterable[IncomePaymentResponse]
    deferred_losses: Iterable[DeferredLossResponse]
