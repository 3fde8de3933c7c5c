"""Rules that a ledger must satisfy after every write."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from plusvalo.core.errors import ApiError, ConflictError
from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.holdings import find_shortfalls
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.transactions import (
    AssetConversion,
    CustodyTransfer,
    Transaction,
    TransactionDetails,
    get_asset_ids,
)
from plusvalo.domain.values import format_decimal
from plusvalo.features.auth.sessions import CurrentUser
from plusvalo.features.ledger.reader import get_asset, get_portfolio


class QuantityExceedsHoldingsError(ConflictError):
    def __init__(self, asset: Asset, trade_date: date, missing_quantity: Decimal) -> None:
        super().__init__(
            "quantity_exceeds_holdings",
            f"Quantity exceeds holdings of asset {asset.id} on {trade_date}",
            asset_id=str(asset.id),
            asset_name=asset.name,
            date=trade_date.isoformat(),
            missing_quantity=format_decimal(missing_quantity),
        )


def is_portfolio_read_only(ledger: Ledger, user: CurrentUser, portfolio_id: UUID) -> bool:
    """Without Pro, only the oldest portfolio can be edited."""
    return not user.is_pro and portfolio_id != next(iter(ledger.portfolios), portfolio_id)


def require_editable_portfolio(ledger: Ledger, user: CurrentUser, portfolio_id: UUID) -> None:
    get_portfolio(ledger, portfolio_id)
    if is_portfolio_read_only(ledger, user, portfolio_id):
        user.require_pro("portfolios")


def validate_details(ledger: Ledger, details: TransactionDetails, today: date) -> None:
    """Check the rules that concern one transaction alone."""
    for asset_id in get_asset_ids(details):
        get_asset(ledger, asset_id)
    if details.trade_date > today:
        raise ApiError(
            "trade_date_in_future",
            f"tradeDate {details.trade_date} is after today, {today}",
            date=details.trade_date.isoformat(),
        )


def validate_ledger(ledger: Ledger) -> None:
    """Check the rules that a change to another transaction, an asset or a portfolio can break."""
    for transaction in ledger.transactions:
        validate_transfer(ledger, transaction)
    for scope_id in ledger.list_scope_ids():
        _validate_holdings(ledger, scope_id)


def validate_transfer(ledger: Ledger, transaction: Transaction) -> None:
    """Check a custody transfer or a fund transfer. Any other `transaction` passes."""
    details = transaction.details
    if isinstance(details, CustodyTransfer):
        _validate_custody_transfer(ledger, transaction.portfolio_id, details)
    elif isinstance(details, AssetConversion) and details.type == "fund_transfer":
        _validate_fund_transfer(ledger, details)


def _validate_holdings(ledger: Ledger, scope_id: UUID | None) -> None:
    shortfalls = find_shortfalls(ledger.build_scope(scope_id).transactions)
    if shortfalls:
        shortfall = shortfalls[0]
        raise QuantityExceedsHoldingsError(
            ledger.assets[shortfall.asset_id],
            shortfall.transaction.details.trade_date,
            shortfall.missing_quantity,
        )


def _validate_custody_transfer(
    ledger: Ledger, portfolio_id: UUID, transfer: CustodyTransfer
) -> None:
    source = ledger.portfolios[portfolio_id]
    target = ledger.portfolios.get(transfer.target_portfolio_id)
    if (
        target is None
        or target.id == source.id
        or ledger.get_scope_id(target.id) != ledger.get_scope_id(source.id)
        or target.ownership_fraction != source.ownership_fraction
    ):
        raise ConflictError(
            "custody_transfer_outside_scope",
            f"The custody transfer of {transfer.trade_date} needs two portfolios with the same "
            "tax scope and ownershipFraction",
            asset_name=ledger.assets[transfer.asset_id].name,
            date=transfer.trade_date.isoformat(),
        )


def _validate_fund_transfer(ledger: Ledger, transfer: AssetConversion) -> None:
    """Art. 94 defers the tax on funds only, not on ETFs."""
    for asset_id in get_asset_ids(transfer):
        asset = ledger.assets[asset_id]
        if asset.type != AssetType.FUND:
            raise ApiError(
                "fund_transfer_requires_funds",
                f"Asset {asset_id} in a fund_transfer has type {asset.type}, expected fund",
                asset_name=asset.name,
            )
