"""A language model behind the chat-completions protocol, at an address that the operator sets."""

from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus
from typing import Protocol, Self

import httpx2
from pydantic import (
    BaseModel,
    Field,
    HttpUrl,
    JsonValue,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from plusvalo.providers.errors import ProviderError
from plusvalo.providers.http import HttpResponse, send_request


class LanguageModelError(ProviderError):
    """The model did not return a usable reply."""


class LanguageModelLimitError(LanguageModelError):
    """The prompt exceeds the model's context, or the reply exceeds `max_output_tokens`."""


@dataclass(frozen=True)
class OutputSchema:
    name: str
    json_schema: Mapping[str, object]


class LanguageModel(Protocol):
    def generate_text(
        self, *, system_prompt: str, user_prompt: str, output_schema: OutputSchema | None = None
    ) -> str:
        """Return the reply: JSON if `output_schema` is given, else plain text."""


class LanguageModelSettings(BaseSettings):
    """`base_url` usually ends in `/v1`. `extra_body` is a JSON object added to each request."""

    model_config = SettingsConfigDict(
        env_prefix="LANGUAGE_MODEL_", env_ignore_empty=True, hide_input_in_errors=True
    )

    base_url: HttpUrl | None = None
    name: str | None = None
    api_key: SecretStr | None = None
    extra_body: dict[str, JsonValue] = Field(default_factory=dict)
    timeout_seconds: float = Field(default=120, gt=0)
    max_output_tokens: int = Field(default=8192, ge=1)

    @model_validator(mode="after")
    def require_name(self) -> Self:
        if self.base_url is not None and self.name is None:
            raise ValueError("LANGUAGE_MODEL_BASE_URL requires LANGUAGE_MODEL_NAME")
        return self


class _Message(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class ChatCompletionsModel:
    def __init__(self, client: httpx2.Client, settings: LanguageModelSettings) -> None:
        self._client = client
        self._settings = settings

    def generate_text(
        self, *, system_prompt: str, user_prompt: str, output_schema: OutputSchema | None = None
    ) -> str:
        request = self._build_request(system_prompt, user_prompt, output_schema)
        try:
            response = send_request(
                self._client, request, timeout_seconds=self._settings.timeout_seconds
            )
        except ProviderError as error:
            raise LanguageModelError(str(error)) from error
        return _read_reply(response)

    def _build_request(
        self, system_prompt: str, user_prompt: str, output_schema: OutputSchema | None
    ) -> httpx2.Request:
        settings = self._settings
        body: dict[str, object] = {
            "model": settings.name,
            "messages": [
                {"role": "system", "content": system_prompt},
                {"role": "user", "content": user_prompt},
            ],
            "temperature": 0,
            "max_completion_tokens": settings.max_output_tokens,
            **settings.extra_body,
        }
        if output_schema is not None:
            body["response_format"] = {
                "type": "json_schema",
                "json_schema": {
                    "name": output_schema.name,
                    "strict": True,
                    "schema": output_schema.json_schema,
                },
            }
        api_key = settings.api_key
        headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        url = f"{str(settings.base_url).rstrip('/')}/chat/completions"
        return self._client.build_request("POST", url, json=body, headers=headers)


def _read_reply(response: HttpResponse) -> str:
    # Servers share no error code for an oversized prompt, but each mentions the context.
    if response.status_code == HTTPStatus.BAD_REQUEST and b"context" in response.content.lower():
        raise LanguageModelLimitError("The prompt exceeds the model's context size")
    if response.status_code != HTTPStatus.OK:
        raise LanguageModelError(f"The language model answered HTTP {response.status_code}")
    try:
        choice = _Completion.model_validate_json(response.content).choices[0]
    except ValidationError:
        raise LanguageModelError("The response is not a chat completion") from None
    if choice.finish_reason == "length":
        raise LanguageModelLimitError("The reply exceeds max_output_tokens")
    if choice.finish_reason != "stop":
        raise LanguageModelError(f"finish_reason is {choice.finish_reason!r}, expected 'stop'")
    if not choice.message.content:
        raise LanguageModelError("The reply has no content")
    return choice.message.content


def create_language_model(
    client: httpx2.Client, settings: LanguageModelSettings
) -> LanguageModel | None:
    """Return the configured model, or None if `settings.base_url` is not set."""
    return ChatCompletionsModel(client, settings) if settings.base_url else None
