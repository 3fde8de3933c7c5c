from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base, UserOwned
from plusvalo.core.encryption import Encrypted
from plusvalo.features.tax.filed_loss_schemas import FiledLossInput


class FiledLossRecord(UserOwned, Base):
    """One row per tax scope and year. `portfolio_id` is the id of the scope."""

    __tablename__ = "filed_losses"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    portfolio_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("portfolios.id", ondelete="CASCADE"), index=True
    )
    year: Mapped[int]
    losses: Mapped[FiledLossInput] = mapped_column(Encrypted(FiledLossInput))
