from collections.abc import Iterable, Mapping
from typing import cast

import psycopg
from psycopg import sql
from sqlalchemy import TypeDecorator
from sqlalchemy.orm import Session

from plusvalo.core.database import Base


def copy_rows(session: Session, model: type[Base], rows: Iterable[Mapping[str, object]]) -> None:
    """Insert `rows` with COPY, which is several times faster than INSERT.

    Each row has a value for every column of `model`.
    """
    connection = session.connection()
    columns = list(model.__table__.columns)
    decorated_types = {
        column.name: column.type for column in columns if isinstance(column.type, TypeDecorator)
    }
    column_names = [column.name for column in columns]
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            values = dict(row)
            for name, column_type in decorated_types.items():
                values[name] = column_type.process_bind_param(values[name], connection.dialect)
            copy.write_row([values[name] for name in column_names])
