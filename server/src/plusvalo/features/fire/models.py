from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base
from plusvalo.core.encryption import Encrypted
from plusvalo.features.fire.schemas import FireInputs


class FireInputsRecord(Base):
    __tablename__ = "fire_inputs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    inputs: Mapped[FireInputs] = mapped_column(Encrypted(FireInputs))
