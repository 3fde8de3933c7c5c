import pytest

from plusvalo.domain.languages import Language
from plusvalo.providers.summarizer import (
    FigureDescription,
    InvalidTemplateError,
    LanguageModelSummarizer,
    validate_template,
)

FIGURES = [FigureDescription("annual_return", "Annual return", "7.2%")]


class ScriptedModel:
    def __init__(self, *replies):
        self.replies = iter(replies)
        self.prompts = []

    def generate_text(self, *, system_prompt, user_prompt):
        self.prompts.append(system_prompt + user_prompt)
        return next(self.replies)


def test_prompt_names_the_language_and_the_figures():
    model = ScriptedModel("Errentagarritasuna: {annual_return}.")

    LanguageModelSummarizer(model).write_template(FIGURES, Language.BASQUE)

    [prompt] = model.prompts
    assert "Write in Basque" in prompt
    assert '"placeholder": "{annual_return}", "meaning": "Annual return", "hint": "7.2%"' in prompt


def test_invalid_reply_is_requested_again_with_the_reason():
    model = ScriptedModel("{annual_return}, or 7.2%.", "The return is {annual_return}.")

    template = LanguageModelSummarizer(model).write_template(FIGURES, Language.ENGLISH)

    assert template == "The return is {annual_return}."
    assert "has a digit" in model.prompts[1]


@pytest.mark.parametrize(
    "template",
    [
        "",
        "I cannot help with that.",
        "{value} and {unknown}",
        "{value}, up from 12.000",
        "{value} €",
        "{{value}}",
        "**{value}**",
        "{value} " * 600,
    ],
    ids=lambda template: template[:24],
)
def test_template_is_rejected(template):
    with pytest.raises(InvalidTemplateError):
        validate_template(template, ["value"])
