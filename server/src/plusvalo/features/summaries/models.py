from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base, UserOwned
from plusvalo.core.encryption import Encrypted
from plusvalo.domain.languages import Language
from plusvalo.features.summaries.schemas import SummarySegment, SummaryStatus


class SummaryRecord(UserOwned, Base):
    """The generating process renews `lease_expires_at`. `is_free` is False if made with Pro."""

    __tablename__ = "summaries"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    status: Mapped[SummaryStatus]
    language: Mapped[Language]
    is_free: Mapped[bool]
    created_at: Mapped[datetime]
    lease_expires_at: Mapped[datetime]
    paragraphs: Mapped[list[list[SummarySegment]] | None] = mapped_column(
        Encrypted(list[list[SummarySegment]])
    )
