from dataclasses import replace
from uuid import UUID

from plusvalo.core.errors import ApiError, ConflictError
from plusvalo.domain.assets import Asset
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.transactions import Transaction, get_asset_ids, replace_asset_ids
from plusvalo.features.alerts.rules import move_asset_alerts
from plusvalo.features.assets.schemas import AssetInput
from plusvalo.features.ledger.reader import get_asset
from plusvalo.features.ledger.validation import validate_ledger
from plusvalo.features.ledger.writer import LedgerWriter
from plusvalo.features.market_data.user_data import move_user_market_data


def _find_asset_with_same_identity(ledger: Ledger, asset: Asset) -> Asset | None:
    identity = asset.get_identity()
    if identity is None:
        return None
    others = (other for other in ledger.assets.values() if other.id != asset.id)
    return next((other for other in others if other.get_identity() == identity), None)


def get_or_create_asset(writer: LedgerWriter, new_id: UUID, body: AssetInput) -> Asset:
    """Create an asset, unless the user already has one with that ISIN or coin symbol."""
    asset = Asset(id=new_id, **dict(body))
    existing_asset = _find_asset_with_same_identity(writer.ledger, asset)
    if existing_asset is not None:
        return existing_asset
    writer.save_assets([asset])
    return asset


def update_asset(writer: LedgerWriter, asset_id: UUID, body: AssetInput) -> Asset:
    changes = body.model_dump(by_alias=False, exclude_unset=True)
    previous = get_asset(writer.ledger, asset_id)
    asset = _add_aliases(replace(previous, **changes), previous)
    existing_asset = _find_asset_with_same_identity(writer.ledger, asset)
    if existing_asset is not None:
        raise ConflictError(
            "asset_already_exists",
            f"Asset {existing_asset.id} has the same ISIN or symbol",
            asset_id=str(existing_asset.id),
            asset_name=existing_asset.name,
        )
    writer.save_assets([asset])
    validate_ledger(writer.ledger)
    return asset


def _add_aliases(asset: Asset, previous: Asset) -> Asset:
    """Keep the identifiers of `previous`, so that a later import still matches `asset`."""
    candidates = (*asset.aliases, *previous.aliases, previous.name, previous.ticker, previous.isin)
    current = (asset.name, asset.ticker, asset.isin)
    aliases = dict.fromkeys(alias for alias in candidates if alias and alias not in current)
    return replace(asset, aliases=tuple(aliases))


def delete_unused_asset(writer: LedgerWriter, asset_id: UUID) -> None:
    asset = get_asset(writer.ledger, asset_id)
    if any(asset_id in get_asset_ids(item.details) for item in writer.ledger.transactions):
        raise ConflictError(
            "asset_in_use", f"Asset {asset_id} has transactions", asset_name=asset.name
        )
    writer.delete_asset(asset_id)


def merge_assets(writer: LedgerWriter, source_id: UUID, target_id: UUID) -> Asset:
    """Move everything that names `source_id` to `target_id`, then delete the source."""
    source = get_asset(writer.ledger, source_id)
    target = get_asset(writer.ledger, target_id)
    if source_id == target_id:
        raise ApiError("same_asset", "targetAssetId must differ from the asset's id")
    writer.write_transactions(
        [
            _move_transaction(transaction, {source_id: target_id})
            for transaction in writer.ledger.transactions
            if source_id in get_asset_ids(transaction.details)
        ]
    )
    merged = replace(
        target,
        isin=target.isin or source.isin,
        quote_source_id=target.quote_source_id or source.quote_source_id,
    )
    merged = _add_aliases(merged, source)
    move_user_market_data(writer, source_id, target_id)
    move_asset_alerts(writer, source_id, target_id)
    writer.delete_asset(source_id)
    writer.save_assets([merged])
    return merged


def _move_transaction(transaction: Transaction, new_id_by_old_id: dict[UUID, UUID]) -> Transaction:
    original = transaction.original_details
    return replace(
        transaction,
        details=replace_asset_ids(transaction.details, new_id_by_old_id),
        original_details=replace_asset_ids(original, new_id_by_old_id) if original else None,
    )
