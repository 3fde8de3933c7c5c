"""The live-update socket. The client sends `{"token"}` once and then receives `{"topic"}`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import NamedTuple
from uuid import UUID

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from plusvalo.context import AppContext
from plusvalo.core.errors import UnauthorizedError
from plusvalo.core.events import EventTopic
from plusvalo.core.schemas import ApiModel
from plusvalo.dependencies import ContextDependency
from plusvalo.features.auth.models import AuthSessionRecord
from plusvalo.features.auth.sessions import authenticate_token
from plusvalo.features.events.hub import READY_TOPIC, EventHub, Subscription

UNAUTHORIZED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10


class _AuthenticationMessage(ApiModel):
    token: str


class _SocketSession(NamedTuple):
    user_id: UUID
    remaining_seconds: float


@asynccontextmanager
async def _manage_event_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.event_hub = EventHub(app.state.context)
    listener_task = asyncio.create_task(hub.run_listener())
    yield
    listener_task.cancel()
    await asyncio.wait([listener_task])


router = APIRouter(lifespan=_manage_event_hub)


@router.websocket("/events")
async def stream_events(socket: WebSocket, context: ContextDependency) -> None:
    await socket.accept()
    close_code = None
    try:
        await _serve_socket(socket, context)
    except* UnauthorizedError:
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* (TimeoutError, ValidationError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except* OperationalError:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await socket.close(close_code)


async def _serve_socket(socket: WebSocket, context: AppContext) -> None:
    """Forward the user's events until an exception states why the socket must close."""
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        token = _AuthenticationMessage.model_validate_json(await _receive_text(socket)).token
    session = await _authenticate_socket(socket, context, token)
    hub: EventHub = socket.app.state.event_hub
    with hub.open_subscription(session.user_id) as subscription:
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(_forward_topics, socket, context, token, subscription)
            with anyio.move_on_after(session.remaining_seconds):
                # Only a read detects that the client has disconnected.
                while True:
                    await _receive_text(socket)
            raise UnauthorizedError


async def _forward_topics(
    socket: WebSocket, context: AppContext, token: str, subscription: Subscription
) -> None:
    while True:
        topics = await subscription.receive_topics()
        # Before READY_TOPIC, the event that ended this session may have been missed.
        if READY_TOPIC in topics or EventTopic.SESSION_ENDED in topics:
            await _authenticate_socket(socket, context, token)
        for topic in sorted(topics - {EventTopic.SESSION_ENDED}):
            await socket.send_json({"topic": topic})


async def _receive_text(socket: WebSocket) -> str:
    """Return the next message's text, which is empty for a binary message."""
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _authenticate_socket(
    socket: WebSocket, context: AppContext, token: str
) -> _SocketSession:
    async with socket.app.state.connection_semaphore:
        return await run_in_threadpool(_load_session, context, token)


def _load_session(context: AppContext, token: str) -> _SocketSession:
    with context.session_factory() as session:
        user = authenticate_token(session, context, token)
        record = session.get(AuthSessionRecord, user.session_id)
        if record is None:
            raise UnauthorizedError
        remaining_time = record.expires_at - context.clock.get_now()
        return _SocketSession(user.id, remaining_time.total_seconds())
