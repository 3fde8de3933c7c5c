"""One JSON file with every row that belongs to a user.

The tables are found through their foreign keys, so a new table is exported without a change here.
"""

import dataclasses
from collections.abc import Iterable, Iterator
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from uuid import UUID

from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Connection, Engine, Table, select

from plusvalo.core.database import Base
from plusvalo.domain.values import format_decimal
from plusvalo.features.users.models import UserRecord

# Increment when a table or field is renamed or removed, or changes its meaning.
EXPORT_VERSION = 1
_FETCH_ROW_COUNT = 1000

_get_json_name = cache(to_camel)


def write_account_export(engine: Engine, user_id: UUID, now: datetime) -> bytes:
    # One database snapshot keeps the tables consistent with each other.
    with engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection:
        export: dict[str, object] = {
            "format": "plusvalo-account",
            "version": EXPORT_VERSION,
            "exportedAt": now,
        }
        for table in Base.metadata.sorted_tables:
            if (is_owned := _build_owner_filter(table, user_id)) is not None:
                export[_get_json_name(table.name)] = _read_rows(connection, table, is_owned)
        return to_json(export, bytes_mode="base64")


def _build_owner_filter(table: Table, user_id: UUID) -> ColumnElement[bool] | None:
    """Return the condition that selects the user's rows, or None if `table` is shared."""
    if table.name == UserRecord.__tablename__:
        return table.c.id == user_id
    if "user_id" in table.c:
        return table.c.user_id == user_id
    for key in table.foreign_keys:
        if key.parent.nullable:
            continue
        is_parent_owned = _build_owner_filter(key.column.table, user_id)
        if is_parent_owned is not None:
            return key.parent.in_(select(key.column).where(is_parent_owned))
    return None


def _read_rows(
    connection: Connection, table: Table, is_owned: ColumnElement[bool]
) -> Iterator[dict[str, object]]:
    # A lookup hash repeats an exported value and is meaningless without the server's key.
    columns = [column for column in table.c if not column.name.endswith("_hash")]
    names = [column.name for column in columns]
    order = [table.c.sequence] if "sequence" in table.c else list(table.primary_key)
    query = select(*columns).where(is_owned).order_by(*order)
    for row in connection.execute(query.execution_options(yield_per=_FETCH_ROW_COUNT)):
        yield _convert_fields(zip(names, row, strict=True))


def _convert_fields(fields: Iterable[tuple[str, object]]) -> dict[str, object]:
    return {_get_json_name(name): _convert_value(value) for name, value in fields}


def _convert_value(value: object) -> object:
    """Apply the API's conventions: camelCase field names and decimals without an exponent."""
    match value:
        case None | str() | int() | UUID() | date():
            return value
        case Decimal():
            return format_decimal(value)
        case dict():
            return {key: _convert_value(item) for key, item in value.items()}
        case list() | tuple() | set() | frozenset():
            return [_convert_value(item) for item in value]
        case _ if dataclasses.is_dataclass(value):
            return _convert_fields(
                (field.name, getattr(value, field.name)) for field in dataclasses.fields(value)
            )
        case BaseModel():
            return _convert_fields(value)
        case _:
            return value
