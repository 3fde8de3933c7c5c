from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base


class KeyPurpose(StrEnum):
    ENCRYPTION = "encryption"
    LOOKUP = "lookup"


class UsedKeyRecord(Base):
    """The id of a key that stored data depends on."""

    __tablename__ = "used_keys"

    purpose: Mapped[KeyPurpose] = mapped_column(primary_key=True)
    key_id: Mapped[bytes] = mapped_column(primary_key=True)
