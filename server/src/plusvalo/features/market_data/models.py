"""Prices and news are shared by all users. Manual prices and follows belong to one."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base, UserOwned
from plusvalo.core.encryption import Encrypted
from plusvalo.domain.assets import AssetType
from plusvalo.domain.languages import Language
from plusvalo.providers.market_data.protocol import Listing


class QuoteSourceRecord(Base):
    """A listing that the provider has returned; a user's input never creates one.

    `revision` grows whenever its closes change. `next_refresh_at` is None before the first fetch.
    """

    __tablename__ = "quote_sources"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    currency: Mapped[str] = mapped_column(String(3))
    type: Mapped[AssetType | None]
    ticker: Mapped[str | None]
    isin: Mapped[str | None]
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    next_refresh_at: Mapped[datetime | None]

    def build_listing(self) -> Listing:
        return Listing(
            quote_source_id=self.id,
            name=self.name,
            currency=self.currency,
            type=self.type,
            ticker=self.ticker,
            isin=self.isin,
        )


class _QuoteSourceOwned:
    quote_source_id: Mapped[str] = mapped_column(
        ForeignKey("quote_sources.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class _AssetOwned:
    asset_id: Mapped[UUID] = mapped_column(
        ForeignKey("assets.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class PricePointRecord(_QuoteSourceOwned, Base):
    __tablename__ = "price_points"

    price_date: Mapped[date] = mapped_column(primary_key=True)
    close: Mapped[Decimal]


class NewsFeedRecord(_QuoteSourceOwned, Base):
    __tablename__ = "news_feeds"

    language: Mapped[Language] = mapped_column(primary_key=True)
    etag: Mapped[str | None]
    next_refresh_at: Mapped[datetime]


class NewsItemRecord(_QuoteSourceOwned, Base):
    __tablename__ = "news_items"

    language: Mapped[Language] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    title: Mapped[str]
    url: Mapped[str]
    publisher: Mapped[str | None]
    published_at: Mapped[datetime]


class AssetLookupRecord(_AssetOwned, Base):
    """The last search for an asset's price source, made when the asset had `identity_hash`.

    `quote_source_id` is the listing found. `next_attempt_at` is None once the asset has a source,
    so that a link which the user removes is not restored.
    """

    __tablename__ = "asset_lookups"

    identity_hash: Mapped[bytes]
    quote_source_id: Mapped[str | None] = mapped_column(index=True)
    next_attempt_at: Mapped[datetime | None]


@dataclass(frozen=True, slots=True)
class ManualPrice:
    value: Decimal
    currency: str


class ManualPriceRecord(_AssetOwned, UserOwned, Base):
    __tablename__ = "manual_prices"

    price_date: Mapped[date] = mapped_column(primary_key=True)
    price: Mapped[ManualPrice] = mapped_column(Encrypted(ManualPrice))


class FollowRecord(_AssetOwned, UserOwned, Base):
    __tablename__ = "follows"
