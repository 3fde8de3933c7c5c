from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base, UserOwned
from plusvalo.core.encryption import Encrypted


class PushTokenRecord(UserOwned, Base):
    """A signed-in device's push token. It is deleted with the session."""

    __tablename__ = "push_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(Encrypted(str))
    token_hash: Mapped[bytes] = mapped_column(index=True)
    registered_at: Mapped[datetime]


class PushDeliveryRecord(Base):
    """One message to one device. At `due_at` it is sent or, given `ticket_id`, its receipt is read.

    `is_grouped` means that it stands for several alerts of the kind of `alert_id`.
    """

    __tablename__ = "push_deliveries"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    alert_id: Mapped[UUID] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("push_tokens.session_id", ondelete="CASCADE"), index=True
    )
    is_grouped: Mapped[bool]
    due_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    ticket_id: Mapped[str | None]
    sent_at: Mapped[datetime | None]
