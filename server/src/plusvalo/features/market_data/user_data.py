"""A user's manual prices and follows."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plusvalo.core.errors import ApiError
from plusvalo.domain.performance.prices import Price, PriceOrigin
from plusvalo.features.ledger.reader import get_asset
from plusvalo.features.ledger.writer import LedgerWriter
from plusvalo.features.market_data.models import FollowRecord, ManualPrice, ManualPriceRecord


def load_manual_prices(session: Session, user_ids: Collection[UUID]) -> dict[UUID, list[Price]]:
    """Return the users' manual prices by asset id, newest first."""
    records = session.scalars(
        select(ManualPriceRecord)
        .where(ManualPriceRecord.user_id.in_(user_ids))
        .order_by(ManualPriceRecord.price_date.desc())
    )
    prices: defaultdict[UUID, list[Price]] = defaultdict(list)
    for record in records:
        prices[record.asset_id].append(
            Price(record.price.value, record.price.currency, record.price_date, PriceOrigin.MANUAL)
        )
    return dict(prices)


def save_manual_price(
    writer: LedgerWriter, asset_id: UUID, price_date: date, value: Decimal
) -> None:
    """Store `value`, in the asset's currency, replacing any price of that date."""
    asset = get_asset(writer.ledger, asset_id)
    if price_date > writer.today:
        raise ApiError("future_price_date", f"price_date {price_date} is after {writer.today}")
    writer.session.merge(
        ManualPriceRecord(
            user_id=writer.user_id,
            asset_id=asset_id,
            price_date=price_date,
            price=ManualPrice(value, asset.currency),
        )
    )


def delete_manual_price(writer: LedgerWriter, asset_id: UUID, price_date: date) -> None:
    asset = get_asset(writer.ledger, asset_id)
    writer.session.execute(
        delete(ManualPriceRecord).filter_by(asset_id=asset.id, price_date=price_date)
    )


def load_followed_asset_ids(session: Session, user_id: UUID) -> set[UUID]:
    return set(session.scalars(select(FollowRecord.asset_id).filter_by(user_id=user_id)))


def follow_asset(writer: LedgerWriter, asset_id: UUID) -> None:
    asset = get_asset(writer.ledger, asset_id)
    statement = insert(FollowRecord).values(user_id=writer.user_id, asset_id=asset.id)
    writer.session.execute(statement.on_conflict_do_nothing())


def unfollow_asset(writer: LedgerWriter, asset_id: UUID) -> None:
    asset = get_asset(writer.ledger, asset_id)
    writer.session.execute(delete(FollowRecord).filter_by(asset_id=asset.id))


def move_user_market_data(writer: LedgerWriter, source_id: UUID, target_id: UUID) -> None:
    """Before a merge deletes `source_id`, give its follow and manual prices to `target_id`."""
    if source_id in load_followed_asset_ids(writer.session, writer.user_id):
        follow_asset(writer, target_id)
    target_dates = select(ManualPriceRecord.price_date).filter_by(asset_id=target_id)
    writer.session.execute(
        update(ManualPriceRecord)
        .filter_by(asset_id=source_id)
        .where(ManualPriceRecord.price_date.not_in(target_dates))
        .values(asset_id=target_id),
        execution_options={"synchronize_session": False},
    )
