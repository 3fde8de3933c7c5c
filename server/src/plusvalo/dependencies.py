"""FastAPI dependencies that belong to no feature."""

from collections.abc import AsyncIterator, Iterator
from datetime import date
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from plusvalo.context import AppContext


async def _get_context(connection: HTTPConnection) -> AppContext:
    return cast(AppContext, connection.app.state.context)


ContextDependency = Annotated[AppContext, Depends(_get_context)]


async def _reserve_connection(connection: HTTPConnection) -> AsyncIterator[None]:
    """Wait in the event loop for a free database connection.

    Waiting in worker threads would deadlock once they were all taken, because the requests that
    hold the connections need a thread to finish.
    """
    async with connection.app.state.connection_semaphore:
        yield


# For `dependencies` of a route that opens a connection itself and holds it for long.
CONNECTION_RESERVATION = Depends(_reserve_connection, scope="function")


def _open_session(
    context: ContextDependency,
    _reservation: Annotated[None, CONNECTION_RESERVATION],
) -> Iterator[Session]:
    with context.session_factory() as session:
        yield session
        session.commit()


# The function scope commits before the response is sent, so a failed commit is reported.
SessionDependency = Annotated[Session, Depends(_open_session, scope="function")]


async def _get_today(context: ContextDependency) -> date:
    return context.clock.get_today()


TodayDependency = Annotated[date, Depends(_get_today)]
