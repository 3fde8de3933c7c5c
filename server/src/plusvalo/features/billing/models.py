from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base
from plusvalo.core.encryption import Encrypted
from plusvalo.providers.receipts.protocol import Purchase


class SubscriptionRecord(Base):
    """The latest known state of one store subscription.

    `user_id` is None until a user claims it. `purchase` is None when only its replacement is known.
    """

    __tablename__ = "subscriptions"

    subscription_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    purchase: Mapped[Purchase | None] = mapped_column(Encrypted(Purchase))
    is_replaced: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]
    next_poll_at: Mapped[datetime | None] = mapped_column(index=True)
