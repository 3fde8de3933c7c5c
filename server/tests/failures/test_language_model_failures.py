import json
from dataclasses import replace

import pytest

from plusvalo.features.imports.parsing.parser_pool import PARSER_PROCESS_COUNT
from plusvalo.providers.language_model import ChatCompletionsModel, LanguageModelSettings
from plusvalo.providers.statement_extractor import LanguageModelExtractor
from plusvalo.providers.summarizer import LanguageModelSummarizer
from tests.support.importer import Importer, build_csv, build_row, build_template, wait_until

STATEMENT = build_csv("Día;Movimiento;Importe", "03/03/2025;Ingreso;100,00")
TEMPLATE = build_template(build_row("buy", "2025-03-03", "10", "5"))


def build_completion(content):
    return {"choices": [{"message": {"content": content}, "finish_reason": "stop"}]}


EXTRACTION = build_completion(
    json.dumps({"rows": [{"line_number": 2, "confidence": 0.9, "type": "deposit"}]})
)


@pytest.fixture
def model_settings(scripted_server):
    return LanguageModelSettings(base_url=scripted_server.url, name="test")


@pytest.fixture
def providers(providers, http_client, model_settings):
    model = ChatCompletionsModel(http_client, model_settings)
    return replace(
        providers,
        statement_extractor=LanguageModelExtractor(model),
        summarizer=LanguageModelSummarizer(model),
    )


@pytest.fixture(params=["timeout", "html", "invalid text"])
def repair_model(request, scripted_server, model_settings):
    """Make the model fail, and return a function that makes it send a given completion."""
    is_html = request.param == "html"
    scripted_server.set_response("<html>" if is_html else build_completion("Error 42 {"))
    default_timeout_seconds = model_settings.timeout_seconds
    if request.param == "timeout":
        model_settings.timeout_seconds = 0.05
        scripted_server.resume_event.clear()

    def set_completion(completion):
        model_settings.timeout_seconds = default_timeout_seconds
        scripted_server.set_response(completion)
        scripted_server.resume_event.set()

    return set_completion


def generate_summary(user):
    user.post_json("/summaries")
    wait_until(lambda: user.get_json("/summaries/latest")["status"] != "pending")
    state = user.get_json("/summaries/latest")
    return state["status"], state["remainingCount"]


def test_ai_import_fails_with_a_code_until_the_model_recovers(user, repair_model):
    importer = Importer(user)
    summary = importer.upload_files(STATEMENT, broker="ai").get_summary()
    assert (summary["status"], summary["errorCode"]) == ("failed", "extraction_failed")

    repair_model(EXTRACTION)

    assert importer.upload_files(STATEMENT, broker="ai").get_summary()["status"] == "review"


def test_summary_fails_at_no_cost_until_the_model_recovers(user, repair_model):
    Importer(user).import_files(TEMPLATE)
    assert generate_summary(user) == ("failed", 3)

    repair_model(build_completion("Tu cartera vale {total_value}."))

    assert generate_summary(user) == ("completed", 2)


def test_built_in_import_completes_while_ai_imports_hang(user, other_user, scripted_server):
    scripted_server.set_response(EXTRACTION)
    scripted_server.resume_event.clear()
    ai_importer = Importer(other_user)
    ai_batches = [
        ai_importer.start_batch(STATEMENT, broker="ai") for _ in range(PARSER_PROCESS_COUNT)
    ]
    wait_until(lambda: len(scripted_server.requests) == len(ai_batches))

    batch = Importer(user).import_files(TEMPLATE)

    assert batch.get_summary()["status"] == "committed"
    scripted_server.resume_event.set()
    for ai_batch in ai_batches:
        ai_batch.wait_until_read()
