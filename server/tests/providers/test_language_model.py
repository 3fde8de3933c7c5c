import json

import httpx2
import pytest
from pydantic import ValidationError

from plusvalo.providers.language_model import (
    LanguageModelError,
    LanguageModelLimitError,
    LanguageModelSettings,
    OutputSchema,
    create_language_model,
)


def build_completion(content="Hello", finish_reason="stop"):
    choice = {"message": {"content": content}, "finish_reason": finish_reason}
    return httpx2.Response(200, json={"choices": [choice]})


class ModelServer:
    """Answers with `responses` in order, and then repeats the last."""

    def __init__(self, *responses, **settings):
        self.responses = responses
        self.requests = []
        self.model = create_language_model(
            httpx2.Client(transport=httpx2.MockTransport(self.handle_request)),
            LanguageModelSettings(base_url="https://model.example/v1/", name="small", **settings),
        )

    def handle_request(self, request):
        self.requests.append(request)
        return self.responses[min(len(self.requests), len(self.responses)) - 1]

    def generate_text(self, **options):
        return self.model.generate_text(system_prompt="Rules", user_prompt="Data", **options)


def test_there_is_no_model_without_an_address(monkeypatch):
    monkeypatch.delenv("LANGUAGE_MODEL_BASE_URL", raising=False)

    assert create_language_model(httpx2.Client(), LanguageModelSettings()) is None


def test_address_requires_a_model_name():
    with pytest.raises(ValidationError, match="LANGUAGE_MODEL_NAME"):
        LanguageModelSettings(base_url="https://model.example/v1", name=None)


def test_text_request_follows_the_protocol():
    server = ModelServer(build_completion(), api_key="key", extra_body={"seed": 1})

    assert server.generate_text() == "Hello"
    [request] = server.requests
    assert request.url == "https://model.example/v1/chat/completions"
    assert request.headers["Authorization"] == "Bearer key"
    assert json.loads(request.content) == {
        "model": "small",
        "messages": [{"role": "system", "content": "Rules"}, {"role": "user", "content": "Data"}],
        "temperature": 0,
        "max_completion_tokens": 8192,
        "seed": 1,
    }


def test_output_schema_is_sent_as_the_response_format():
    server = ModelServer(build_completion("{}"))

    server.generate_text(output_schema=OutputSchema("rows", {"type": "object"}))

    assert json.loads(server.requests[0].content)["response_format"] == {
        "type": "json_schema",
        "json_schema": {"name": "rows", "strict": True, "schema": {"type": "object"}},
    }


def test_busy_server_is_retried():
    assert ModelServer(httpx2.Response(503), build_completion()).generate_text() == "Hello"


def test_wrong_key_is_not_retried():
    server = ModelServer(httpx2.Response(401))

    with pytest.raises(LanguageModelError, match="401"):
        server.generate_text()
    assert len(server.requests) == 1


@pytest.mark.parametrize(
    "response",
    [
        build_completion('{"rows": [', finish_reason="length"),
        httpx2.Response(400, json={"error": {"type": "exceed_context_size_error", "code": 400}}),
    ],
)
def test_exceeded_limit_has_its_own_error(response):
    with pytest.raises(LanguageModelLimitError):
        ModelServer(response).generate_text()


@pytest.mark.parametrize(
    "response",
    [
        build_completion(finish_reason="abort"),
        build_completion(content=None),
        httpx2.Response(200, json={"choices": []}),
        httpx2.Response(200, text="<html>"),
        httpx2.Response(503),
    ],
)
def test_unusable_response_is_an_error(response):
    with pytest.raises(LanguageModelError):
        ModelServer(response).generate_text()
