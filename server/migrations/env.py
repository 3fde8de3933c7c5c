from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, create_engine

from plusvalo.core.encryption import Encrypted
from plusvalo.core.settings import DatabaseSettings
from plusvalo.schema import load_metadata


def render_item(kind: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Render an encrypted column as its storage type, so that migrations import no model."""
    return "sa.LargeBinary()" if kind == "type" and isinstance(item, Encrypted) else False


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
