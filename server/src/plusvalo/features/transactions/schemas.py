"""Transaction bodies. A response is the transaction's details plus `_StoredFields`, flat."""

from dataclasses import dataclass
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from plusvalo.core.schemas import ApiModel
from plusvalo.domain import transactions
from plusvalo.domain.transactions import TradeDate, TransactionDetails
from plusvalo.domain.values import ZERO, DecimalString, NonNegativeDecimal, PositiveDecimal


class TransactionInput(RootModel[TransactionDetails]):
    pass


class CryptoSwapInput(ApiModel):
    """`quantity` of one coin is exchanged for `targetQuantity` of another."""

    trade_date: TradeDate
    asset_id: UUID
    quantity: PositiveDecimal
    target_asset_id: UUID
    target_quantity: PositiveDecimal
    market_value_eur: PositiveDecimal
    fees_eur: NonNegativeDecimal = ZERO


@dataclass(frozen=True, kw_only=True)
class _StoredFields:
    """`total_amount` is the gross amount in the transaction's currency, if it has one."""

    id: UUID
    portfolio_id: UUID
    source: Literal["manual", "import"]
    import_batch_id: UUID | None
    asset_name: str | None
    target_asset_name: str | None
    total_amount: DecimalString | None


@dataclass(frozen=True, kw_only=True)
class StoredTrade(transactions.Trade, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredIncome(transactions.Income, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredDividendReversal(transactions.DividendReversal, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredCashTransfer(transactions.CashTransfer, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredFee(transactions.Fee, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredSplit(transactions.Split, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredAssetConversion(transactions.AssetConversion, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredSpinOff(transactions.SpinOff, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredCustodyTransfer(transactions.CustodyTransfer, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredBonusShares(transactions.BonusShares, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredRightsSale(transactions.RightsSale, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredCapitalReturn(transactions.CapitalReturn, _StoredFields):
    pass


@dataclass(frozen=True, kw_only=True)
class StoredStakingReward(transactions.StakingReward, _StoredFields):
    pass


_StoredTransaction = Annotated[
    StoredTrade
    | StoredIncome
    | StoredDividendReversal
    | StoredCashTransfer
    | StoredFee
    | StoredSplit
    | StoredAssetConversion
    | StoredSpinOff
    | StoredCustodyTransfer
    | StoredBonusShares
    | StoredRightsSale
    | StoredCapitalReturn
    | StoredStakingReward,
    Field(discriminator="type"),
]


class TransactionResponse(RootModel[_StoredTransaction]):
    pass


class CryptoSwapResponse(ApiModel):
    sale: TransactionResponse
    purchase: TransactionResponse
