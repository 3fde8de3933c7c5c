"""Creates and migrates the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

SERVER_DIRECTORY = Path(__file__).parent.parent
# With no host, libpq uses the local socket and the operating system's user name.
_DEFAULT_DATABASE_URL = "postgresql:///plusvalo_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or _DEFAULT_DATABASE_URL


def connect_to_server(database_url: str) -> Connection:
    """Connect to the maintenance database on the server of `database_url`."""
    url = make_url(database_url).set(database="postgres")
    return create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect()


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database on the configured server, then drop it."""
    name = f"plusvalo_temporary_{uuid4().hex}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(url)
    try:
        yield url
    finally:
        with connect_to_server(url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
