from datetime import date
from decimal import Decimal

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from plusvalo.core.database import Base


class FxRateRecord(Base):
    """An ECB fixing. `revision` numbers the refresh that last changed the row."""

    __tablename__ = "fx_rates"

    currency: Mapped[str] = mapped_column(String(3), primary_key=True)
    fixing_date: Mapped[date] = mapped_column(primary_key=True)
    eur_rate: Mapped[Decimal]
    revision: Mapped[int] = mapped_column(index=True)
