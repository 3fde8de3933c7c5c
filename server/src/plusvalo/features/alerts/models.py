from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base, UserOwned
from plusvalo.core.encryption import Encrypted
from plusvalo.domain.alerts.rules import Rule
from plusvalo.domain.alerts.values import AlertFigures, AlertKind


class _SubjectOwned:
    """Mixin for a table whose rows are deleted with the asset or portfolio that they are about."""

    asset_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assets.id", ondelete="CASCADE"), index=True
    )
    portfolio_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("portfolios.id", ondelete="CASCADE"), index=True
    )


class AlertRuleRecord(_SubjectOwned, UserOwned, Base):
    __tablename__ = "alert_rules"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    rule: Mapped[Rule] = mapped_column(Encrypted(Rule))


class AlertRecord(_SubjectOwned, UserOwned, Base):
    """An item of the in-app feed."""

    __tablename__ = "alerts"
    __table_args__ = (UniqueConstraint("deduplication_hash"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[AlertKind]
    deduplication_hash: Mapped[bytes]
    figures: Mapped[AlertFigures] = mapped_column(Encrypted(AlertFigures))
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(index=True)


class AlertStateRecord(Base):
    """A user's anomaly switch, and the inputs of the last evaluation.

    `price_revision` is None if the user was not Pro. `due_date` is the day on which to evaluate
    again even if no revision has changed.
    """

    __tablename__ = "alert_states"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    is_anomaly_feed_active: Mapped[bool] = mapped_column(default=True)
    evaluation_count: Mapped[int] = mapped_column(BigInteger, default=0)
    ledger_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    price_revision: Mapped[int | None] = mapped_column(BigInteger)
    due_date: Mapped[date | None]
