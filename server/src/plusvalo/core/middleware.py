from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from plusvalo.core.error_handlers import BODY_TOO_LARGE_CODE, build_error_response


class NoStoreMiddleware:
    """Forbids HTTP caching, which would leave responses unencrypted on a phone or a proxy."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self._app(scope, receive, send_with_header)


class BodyLimitMiddleware:
    """Starlette's body limit, with the API's error body in place of its plain-text refusal.

    A route's own `max_body_size` overrides the one given here.
    """

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self._app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_refusal(message):
                is_replaced = True
                response = build_error_response(
                    message["status"], BODY_TOO_LARGE_CODE, "Content Too Large"
                )
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)


def _is_plain_text_refusal(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and MutableHeaders(scope=message)["Content-Type"].startswith("text/plain")
    )
