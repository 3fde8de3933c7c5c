"""Transactions: the only stored financial data. Every other figure is computed from them.

`TransactionDetails` is what a user enters or a statement reports. It is a union by `type` and
also the API's request body. Amounts are gross and unsigned, in `currency`. `eur_rate` is a manual
rate in units of `currency` per euro; it wins over the ECB's.
"""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import date, time
from decimal import Decimal, localcontext
from enum import StrEnum
from typing import Annotated, ClassVar, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    ConfigDict,
    Field,
    StringConstraints,
    TypeAdapter,
    ValidationInfo,
)
from pydantic_core import PydanticCustomError

from plusvalo.domain.values import (
    HIGH_PRECISION,
    INTERNED,
    JSON_CONFIG,
    ZERO,
    AssetId,
    CurrencyCode,
    Fraction,
    NonNegativeDecimal,
    PositiveDecimal,
    round_quantity,
)


def _remove_time_zone(value: time) -> time:
    return value.replace(tzinfo=None)


def _discard_rate_for_euros(eur_rate: Decimal | None, info: ValidationInfo) -> Decimal | None:
    return None if info.data.get("currency") == "EUR" else eur_rate


TradeDate = Annotated[date, Field(ge=date(1950, 1, 1), le=date(2100, 12, 31)), INTERNED]
ExecutionTime = Annotated[time, AfterValidator(_remove_time_zone)]
SplitUnits = Annotated[int, Field(ge=1, le=1_000_000)]


# Validation errors of this module that the app explains in their own words.
DETAILS_ERROR_CODES = ("withholding_exceeds_amount", "asset_required")


class FeeKind(StrEnum):
    CUSTODY = "custody"
    TRANSACTION_TAX = "transaction_tax"
    OTHER = "other"


@dataclass(frozen=True, slots=True, kw_only=True)
class _Details:
    __pydantic_config__: ClassVar[ConfigDict] = JSON_CONFIG

    trade_date: TradeDate
    execution_time: ExecutionTime | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class _MonetaryDetails(_Details):
    currency: CurrencyCode
    eur_rate: Annotated[PositiveDecimal | None, AfterValidator(_discard_rate_for_euros)] = None


@dataclass(frozen=True, slots=True, kw_only=True)
class Trade(_MonetaryDetails):
    """A purchase or a sale.

    `gross_amount` is the total before fees as the broker states it; when present it replaces
    quantity × unit price. `fees` is in `fee_currency`, which defaults to `currency`.
    Fills of one order share `order_id`.
    """

    type: Literal["buy", "sell"]
    asset_id: AssetId
    quantity: PositiveDecimal
    unit_price: NonNegativeDecimal
    gross_amount: NonNegativeDecimal | None = None
    fees: NonNegativeDecimal = ZERO
    fee_currency: CurrencyCode | None = None
    spanish_withholding: NonNegativeDecimal = ZERO
    order_id: Annotated[str, StringConstraints(min_length=1, max_length=200)] | None = None

    def get_gross_amount(self) -> Decimal:
        return self.quantity * self.unit_price if self.gross_amount is None else self.gross_amount


@dataclass(frozen=True, slots=True, kw_only=True)
class _IncomeDetails(_MonetaryDetails):
    asset_id: AssetId | None = None
    amount: PositiveDecimal
    spanish_withholding: NonNegativeDecimal = ZERO
    foreign_withholding: NonNegativeDecimal = ZERO

    def __post_init__(self) -> None:
        if self.spanish_withholding + self.foreign_withholding > self.amount:
            raise PydanticCustomError(
                "withholding_exceeds_amount",
                "spanish_withholding + foreign_withholding must not exceed amount",
            )


@dataclass(frozen=True, slots=True, kw_only=True)
class Income(_IncomeDetails):
    """A dividend or an interest payment."""

    type: Literal["dividend", "interest"]


@dataclass(frozen=True, slots=True, kw_only=True)
class DividendReversal(_IncomeDetails):
    """A broker's cancellation of a dividend. Its amount and withholdings are subtracted."""

    type: Literal["dividend_reversal"]


@dataclass(frozen=True, slots=True, kw_only=True)
class CashTransfer(_MonetaryDetails):
    """Cash moved into or out of a portfolio."""

    type: Literal["deposit", "withdrawal"]
    amount: PositiveDecimal


@dataclass(frozen=True, slots=True, kw_only=True)
class Fee(_MonetaryDetails):
    """A fee charged apart from a trade."""

    type: Literal["fee"]
    kind: FeeKind = FeeKind.OTHER
    asset_id: AssetId | None = None
    amount: PositiveDecimal

    def __post_init__(self) -> None:
        if self.kind == FeeKind.TRANSACTION_TAX and self.asset_id is None:
            raise PydanticCustomError("asset_required", "kind transaction_tax requires asset_id")


@dataclass(frozen=True, slots=True, kw_only=True)
class Split(_Details):
    """Every `old_units` units become `new_units` units."""

    type: Literal["split"]
    asset_id: AssetId
    new_units: SplitUnits
    old_units: SplitUnits

    def scale_quantity(self, quantity: Decimal) -> Decimal:
        with localcontext(HIGH_PRECISION):
            return round_quantity(quantity * self.new_units / self.old_units)


@dataclass(frozen=True, slots=True, kw_only=True)
class _TwoAssetDetails(_Details):
    asset_id: AssetId
    target_asset_id: AssetId
    target_quantity: PositiveDecimal


@dataclass(frozen=True, slots=True, kw_only=True)
class AssetConversion(_TwoAssetDetails):
    """A tax-neutral exchange: `quantity` units become `target_quantity` units of another asset.

    `market_value_eur` only prices the two assets. After two assets are merged, `asset_id` may equal
    `target_asset_id`.
    """

    type: Literal["fund_transfer", "asset_exchange"]
    quantity: PositiveDecimal
    market_value_eur: PositiveDecimal | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class SpinOff(_TwoAssetDetails):
    """`cost_fraction` of each lot's cost moves to `target_quantity` units of a new asset."""

    type: Literal["spin_off"]
    cost_fraction: Fraction


@dataclass(frozen=True, slots=True, kw_only=True)
class CustodyTransfer(_Details):
    """Units move to another portfolio of the same tax scope."""

    type: Literal["custody_transfer"]
    asset_id: AssetId
    quantity: PositiveDecimal
    target_portfolio_id: UUID


@dataclass(frozen=True, slots=True, kw_only=True)
class BonusShares(_Details):
    """Free shares, spread over the open lots."""

    type: Literal["bonus_shares"]
    asset_id: AssetId
    quantity: PositiveDecimal


@dataclass(frozen=True, slots=True, kw_only=True)
class RightsSale(_MonetaryDetails):
    """A sale of the subscription rights that the shares `asset_id` received."""

    type: Literal["rights_sale"]
    asset_id: AssetId
    amount: PositiveDecimal
    fees: NonNegativeDecimal = ZERO
    spanish_withholding: NonNegativeDecimal = ZERO


@dataclass(frozen=True, slots=True, kw_only=True)
class CapitalReturn(_MonetaryDetails):
    """A refund of capital or share premium."""

    type: Literal["capital_return"]
    asset_id: AssetId
    amount: PositiveDecimal


@dataclass(frozen=True, slots=True, kw_only=True)
class StakingReward(_MonetaryDetails):
    """Coins received as income, valued at `unit_price`."""

    type: Literal["staking_reward"]
    asset_id: AssetId
    quantity: PositiveDecimal
    unit_price: PositiveDecimal


TransactionDetails = Annotated[
    Trade
    | Income
    | DividendReversal
    | CashTransfer
    | Fee
    | Split
    | AssetConversion
    | SpinOff
    | CustodyTransfer
    | BonusShares
    | RightsSale
    | CapitalReturn
    | StakingReward,
    Field(discriminator="type"),
]

DETAILS_ADAPTER: TypeAdapter[TransactionDetails] = TypeAdapter(TransactionDetails)

TransactionType = Literal[
    "buy",
    "sell",
    "dividend",
    "interest",
    "dividend_reversal",
    "deposit",
    "withdrawal",
    "fee",
    "split",
    "fund_transfer",
    "asset_exchange",
    "spin_off",
    "custody_transfer",
    "bonus_shares",
    "rights_sale",
    "capital_return",
    "staking_reward",
]


@dataclass(frozen=True, slots=True)
class Transaction:
    """A stored transaction.

    `sequence` is the entry order. `import_batch_id` is None for a manual entry. `original_details`
    holds the details before the first edit, so that an import still recognises its duplicate.
    """

    id: UUID
    portfolio_id: UUID
    sequence: int
    details: TransactionDetails
    import_batch_id: UUID | None = None
    original_details: TransactionDetails | None = None


def get_asset_ids(details: TransactionDetails) -> tuple[UUID, ...]:
    """Return the ids of the assets that `details` names, the source asset first."""
    if isinstance(details, _TwoAssetDetails):
        return (details.asset_id, details.target_asset_id)
    if isinstance(details, CashTransfer) or details.asset_id is None:
        return ()
    return (details.asset_id,)


def replace_asset_ids(
    details: TransactionDetails, new_id_by_old_id: Mapping[UUID, UUID]
) -> TransactionDetails:
    """Return `details` with each asset id found in `new_id_by_old_id` replaced."""
    if isinstance(details, CashTransfer) or details.asset_id is None:
        return details
    asset_id = new_id_by_old_id.get(details.asset_id, details.asset_id)
    if isinstance(details, _TwoAssetDetails):
        target_asset_id = new_id_by_old_id.get(details.target_asset_id, details.target_asset_id)
        return replace(details, asset_id=asset_id, target_asset_id=target_asset_id)
    return replace(details, asset_id=asset_id)
