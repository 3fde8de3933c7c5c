"""Finds the price source of each new asset, by its ISIN or coin symbol."""

import logging
from collections import defaultdict
from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from plusvalo.context import AppContext
from plusvalo.core.errors import UnauthorizedError
from plusvalo.domain.assets import Asset
from plusvalo.features.ledger.models import AssetRecord
from plusvalo.features.ledger.writer import lock_ledger
from plusvalo.features.market_data.closes import store_listings
from plusvalo.features.market_data.models import AssetLookupRecord
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.protocol import Listing, MarketDataProvider

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=15)
_NOT_FOUND_RETRY_DELAY = timedelta(days=7)


@dataclass(frozen=True)
class _PendingLookup:
    """`found_source_id` is the result of the asset's previous lookup."""

    asset: Asset
    identity_hash: bytes
    found_source_id: str | None

    def has_chosen_source(self) -> bool:
        return self.asset.quote_source_id not in (None, self.found_source_id)


def link_assets(context: AppContext, provider: MarketDataProvider, user_id: UUID | None) -> None:
    """Look up the assets of `user_id`, or of all users, that are new or have a new identity."""
    for owner_id, lookups in _list_pending_lookups(context, user_id).items():
        results: list[tuple[Asset, Listing | None]] = []
        for lookup in lookups:
            if not _claim_lookup(context, lookup) or lookup.has_chosen_source():
                continue
            try:
                results.append((lookup.asset, provider.find_listing(lookup.asset)))
            except ProviderError as error:
                logger.warning("Looking up a price source failed: %s", error)
        try:
            _store_results(context, owner_id, results)
        except UnauthorizedError:
            logger.info("A user was deleted during the lookup of their assets")


def _list_pending_lookups(
    context: AppContext, user_id: UUID | None
) -> dict[UUID, list[_PendingLookup]]:
    query = (
        select(AssetRecord, AssetLookupRecord.quote_source_id)
        .outerjoin(AssetLookupRecord)
        .where(
            or_(
                AssetLookupRecord.identity_hash.is_distinct_from(AssetRecord.identity_hash),
                AssetLookupRecord.next_attempt_at <= context.clock.get_now(),
            )
        )
    )
    if user_id is not None:
        query = query.where(AssetRecord.user_id == user_id)
    lookups: defaultdict[UUID, list[_PendingLookup]] = defaultdict(list)
    with context.session_factory() as session:
        for record, found_source_id in session.execute(query):
            if record.identity_hash is not None:
                lookup = _PendingLookup(record.asset, record.identity_hash, found_source_id)
                lookups[record.user_id].append(lookup)
    return lookups


def _claim_lookup(context: AppContext, lookup: _PendingLookup) -> bool:
    """Return False if another worker has started `lookup`, or its asset no longer exists."""
    now = context.clock.get_now()
    values = {
        "identity_hash": lookup.identity_hash,
        "next_attempt_at": None if lookup.has_chosen_source() else now + RETRY_DELAY,
    }
    is_pending = or_(
        AssetLookupRecord.identity_hash != lookup.identity_hash,
        AssetLookupRecord.next_attempt_at <= now,
    )
    statement = (
        insert(AssetLookupRecord)
        .values(asset_id=lookup.asset.id, **values)
        .on_conflict_do_update(index_elements=["asset_id"], set_=values, where=is_pending)
        .returning(AssetLookupRecord.asset_id)
    )
    try:
        with context.session_factory.begin() as session:
            return session.scalar(statement) is not None
    except IntegrityError:
        return False


def _store_results(
    context: AppContext, user_id: UUID, results: list[tuple[Asset, Listing | None]]
) -> None:
    """Record the lookups, and link each asset that the user has not relinked meanwhile."""
    retry_time = context.clock.get_now() + _NOT_FOUND_RETRY_DELAY
    source_ids = {asset: listing.quote_source_id if listing else None for asset, listing in results}
    changed = [asset for asset, found_id in source_ids.items() if asset.quote_source_id != found_id]
    with context.session_factory.begin() as session:
        if changed:
            writer = lock_ledger(session, context, user_id)
            writer.save_assets(
                [
                    replace(current, quote_source_id=source_ids[asset])
                    for asset in changed
                    if (current := writer.ledger.assets.get(asset.id))
                    and current.quote_source_id == asset.quote_source_id
                    and current.get_identity() == asset.get_identity()
                ]
            )
        store_listings(session, [listing for _, listing in results if listing])
        for asset, found_id in source_ids.items():
            session.execute(
                update(AssetLookupRecord)
                .filter_by(asset_id=asset.id)
                .values(quote_source_id=found_id, next_attempt_at=None if found_id else retry_time)
            )
