import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import DateTime, Engine, Enum, ForeignKey, MetaData, create_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

_CONNECT_TIMEOUT_SECONDS = 5
_TCP_TIMEOUT_MILLISECONDS = 10_000
_SERVER_OPTIONS = {
    # Requests that wait for one user's lock would otherwise occupy every connection.
    "lock_timeout": "20s",
    # PostgreSQL then releases the locks of an unreachable host in a minute instead of two hours.
    "tcp_keepalives_idle": "30s",
    "tcp_keepalives_interval": "10s",
    "tcp_keepalives_count": "3",
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=64,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class UserOwned:
    """Mixin for a table whose rows are deleted with their user."""

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


def create_database_engine(database_url: str, pool_size: int, application_name: str) -> Engine:
    """Create an engine with `pool_size` connections for requests and as many for other work."""
    return create_engine(
        database_url,
        pool_size=pool_size,
        max_overflow=pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "application_name": application_name,
            "options": " ".join(f"-c {name}={value}" for name, value in _SERVER_OPTIONS.items()),
            "connect_timeout": _CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": _TCP_TIMEOUT_MILLISECONDS,
        },
    )
