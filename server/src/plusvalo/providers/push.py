"""Push notifications through Expo's service."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Generic, Protocol, TypeVar

import httpx2
from pydantic import BaseModel, HttpUrl, JsonValue, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from plusvalo.providers.errors import ProviderError
from plusvalo.providers.http import send_request

logger = logging.getLogger(__name__)

MAX_MESSAGES_PER_REQUEST = 100
MESSAGE_LIFETIME = timedelta(hours=24)
_MAX_RECEIPTS_PER_REQUEST = 300
# The Android channel that the app creates.
_CHANNEL_ID = "alerts"

DataT = TypeVar("DataT")


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    data: dict[str, str]


@dataclass(frozen=True)
class PushResult:
    """A ticket or a receipt. `ticket_id` is set on the ticket of an accepted message."""

    ticket_id: str | None = None
    is_device_unregistered: bool = False


class PushSender(Protocol):
    """Both methods raise ProviderError when a request as a whole fails."""

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        """Return one ticket per message, in order."""

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        """Return the receipts that are ready, by ticket id."""


class ExpoPushSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="EXPO_PUSH_", env_ignore_empty=True, hide_input_in_errors=True
    )

    access_token: SecretStr | None = None
    base_url: HttpUrl = HttpUrl("https://exp.host/--/api/v2/push")


class _ResultDetails(BaseModel):
    error: str | None = None


class _Result(BaseModel):
    status: str
    id: str | None = None
    details: _ResultDetails | None = None


class _RequestError(BaseModel):
    code: str
    details: JsonValue = None


class _Reply(BaseModel, Generic[DataT]):
    data: DataT | None = None
    errors: tuple[_RequestError, ...] = ()

    def get_data(self) -> DataT:
        if self.data is None:
            error_codes = [error.code for error in self.errors]
            raise ProviderError(f"The push service refused the request with {error_codes=}")
        return self.data

    def list_project_tokens(self) -> list[list[JsonValue]]:
        """Return the tokens of each project, if the request was refused for mixing projects."""
        return [
            tokens
            for error in self.errors
            if error.code == "PUSH_TOO_MANY_EXPERIENCE_IDS" and isinstance(error.details, dict)
            for tokens in error.details.values()
            if isinstance(tokens, list)
        ]


class ExpoPushSender:
    def __init__(self, client: httpx2.Client, base_url: str, access_token: SecretStr) -> None:
        self._client = client
        self._base_url = base_url.rstrip("/")
        self._access_token = access_token

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        tickets = []
        for start in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
            tickets += self._send_batch(messages[start : start + MAX_MESSAGES_PER_REQUEST])
        return tickets

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        receipts: dict[str, _Result] = {}
        for start in range(0, len(ticket_ids), _MAX_RECEIPTS_PER_REQUEST):
            body = {"ids": ticket_ids[start : start + _MAX_RECEIPTS_PER_REQUEST]}
            receipts |= self._post_json("getReceipts", body, _Reply[dict[str, _Result]]).get_data()
        return {ticket_id: _convert_result(receipt) for ticket_id, receipt in receipts.items()}

    def _send_batch(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        reply = self._post_messages(messages)
        project_tokens = reply.list_project_tokens()
        if not project_tokens:
            return _read_tickets(reply, len(messages))
        # One token of another Expo project fails the whole batch, so each project is sent alone.
        tickets: dict[int, PushResult] = {}
        for tokens in project_tokens:
            group = {index: item for index, item in enumerate(messages) if item.token in tokens}
            reply = self._post_messages(list(group.values()))
            if reply.data is not None:
                tickets.update(zip(group, _read_tickets(reply, len(group)), strict=True))
        return [tickets.get(index, PushResult()) for index in range(len(messages))]

    def _post_messages(self, messages: Sequence[PushMessage]) -> _Reply[list[_Result]]:
        body = [
            {
                "to": message.token,
                "title": message.title,
                "body": message.body,
                "data": message.data,
                "sound": "default",
                "channelId": _CHANNEL_ID,
                "ttl": int(MESSAGE_LIFETIME.total_seconds()),
            }
            for message in messages
        ]
        return self._post_json("send", body, _Reply[list[_Result]])

    def _post_json(self, path: str, body: object, reply_type: type[_Reply[DataT]]) -> _Reply[DataT]:
        headers = {"Authorization": f"Bearer {self._access_token.get_secret_value()}"}
        url = f"{self._base_url}/{path}"
        request = self._client.build_request("POST", url, json=body, headers=headers)
        response = send_request(self._client, request)
        try:
            return reply_type.model_validate_json(response.content)
        except ValidationError:
            raise ProviderError(
                f"The push service's HTTP {response.status_code} response is malformed"
            ) from None


def _read_tickets(reply: _Reply[list[_Result]], expected_count: int) -> list[PushResult]:
    tickets = reply.get_data()
    if len(tickets) != expected_count:
        raise ProviderError(f"The push service returned {len(tickets)} tickets; {expected_count=}")
    return list(map(_convert_result, tickets))


def _convert_result(result: _Result) -> PushResult:
    if result.status == "ok":
        return PushResult(ticket_id=result.id)
    error_code = result.details.error if result.details else None
    if error_code == "DeviceNotRegistered":
        return PushResult(is_device_unregistered=True)
    # The service's own message is not logged, because it quotes the token.
    logger.warning("A push message failed with error_code=%s", error_code)
    return PushResult()


def create_push_sender(client: httpx2.Client, settings: ExpoPushSettings) -> PushSender | None:
    """Return the configured sender, or None if `settings.access_token` is not set."""
    if settings.access_token is None:
        return None
    return ExpoPushSender(client, str(settings.base_url), settings.access_token)
