from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base, UserOwned
from plusvalo.domain.languages import Language


class SignInCodeRecord(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    language: Mapped[Language]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSessionRecord(UserOwned, Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
