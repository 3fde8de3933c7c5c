from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base


class RateLimitRecord(Base):
    __tablename__ = "rate_limits"

    name: Mapped[str] = mapped_column(primary_key=True)
    subject_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
