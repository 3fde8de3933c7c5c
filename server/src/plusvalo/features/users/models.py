from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base
from plusvalo.core.encryption import Encrypted
from plusvalo.domain.languages import Language


class Plan(StrEnum):
    FREE = "free"
    TRIAL = "trial"
    PRO = "pro"


class UserRecord(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(Encrypted(str))
    email_hash: Mapped[bytes] = mapped_column(unique=True)
    language: Mapped[Language]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_expires_at: Mapped[datetime | None]
    ledger_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime]

    def get_effective_plan(self, now: datetime) -> Plan:
        """Return `plan`, or FREE once `plan_expires_at` has passed."""
        is_active = self.plan_expires_at is not None and self.plan_expires_at > now
        return self.plan if is_active else Plan.FREE
