import json

import pytest

from plusvalo.providers.language_model import LanguageModelError, LanguageModelLimitError
from plusvalo.providers.statement_extractor import LanguageModelExtractor

LINE_BY_NUMBER = {41: "first trade", 42: "second trade"}


class ScriptedModel:
    """Returns or raises `replies` in order."""

    def __init__(self, *replies):
        self.replies = list(replies)
        self.user_prompts = []

    def generate_text(self, *, system_prompt, user_prompt, output_schema=None):
        self.user_prompts.append(user_prompt)
        reply = self.replies.pop(0)
        if isinstance(reply, Exception):
            raise reply
        return reply


def build_reply(line_number, confidence=0.9):
    return json.dumps(
        {"rows": [{"line_number": line_number, "confidence": confidence, "type": "buy"}]}
    )


def extract_line_numbers(model, line_by_number=LINE_BY_NUMBER):
    rows = LanguageModelExtractor(model).extract_rows(line_by_number, ["Date;Type"])
    return [row.line_number for row in rows]


def test_prompt_has_the_header_and_the_numbered_lines():
    model = ScriptedModel(build_reply(41))

    extract_line_numbers(model)

    prompt_lines = model.user_prompts[0].splitlines()
    assert {"Date;Type", "41: first trade", "42: second trade"} <= set(prompt_lines)


def test_chunk_is_halved_when_it_exceeds_a_limit():
    model = ScriptedModel(LanguageModelLimitError(), build_reply(41), build_reply(42))

    assert extract_line_numbers(model) == [41, 42]
    assert ["42: second trade" in prompt for prompt in model.user_prompts] == [True, False, True]


def test_single_line_that_exceeds_a_limit_fails():
    with pytest.raises(LanguageModelLimitError):
        extract_line_numbers(ScriptedModel(LanguageModelLimitError()), {1: "trade"})


def test_invalid_reply_is_requested_once_more():
    assert extract_line_numbers(ScriptedModel("not JSON", build_reply(41))) == [41]


def test_second_invalid_reply_fails():
    with pytest.raises(LanguageModelError, match="schema"):
        extract_line_numbers(ScriptedModel("not JSON", build_reply(41, confidence=95)))
