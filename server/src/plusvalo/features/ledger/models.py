from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base, UserOwned
from plusvalo.core.encryption import Encrypted
from plusvalo.domain.assets import Asset
from plusvalo.domain.portfolios import Portfolio
from plusvalo.domain.transactions import TransactionDetails


class PortfolioRecord(UserOwned, Base):
    __tablename__ = "portfolios"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    portfolio: Mapped[Portfolio] = mapped_column(Encrypted(Portfolio))


class AssetRecord(UserOwned, Base):
    """`quote_source_id` repeats the asset's field, so that price jobs can select by it."""

    __tablename__ = "assets"
    __table_args__ = (UniqueConstraint("user_id", "identity_hash"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    identity_hash: Mapped[bytes | None]
    quote_source_id: Mapped[str | None] = mapped_column(index=True)
    asset: Mapped[Asset] = mapped_column(Encrypted(Asset))


class TransactionRecord(Base):
    """`revision` is the user's `ledger_revision` when the row was last written."""

    __tablename__ = "transactions"
    __table_args__ = (Index(None, "portfolio_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    portfolio_id: Mapped[UUID] = mapped_column(ForeignKey("portfolios.id", ondelete="CASCADE"))
    sequence: Mapped[int] = mapped_column(BigInteger)
    revision: Mapped[int] = mapped_column(BigInteger)
    details: Mapped[TransactionDetails] = mapped_column(Encrypted(TransactionDetails))
    import_batch_id: Mapped[UUID | None]
    original_details: Mapped[TransactionDetails | None] = mapped_column(
        Encrypted(TransactionDetails)
    )
