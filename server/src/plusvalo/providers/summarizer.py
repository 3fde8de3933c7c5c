"""Writes a portfolio summary as a template: prose with a `{name}` placeholder for each figure.

The app renders the placeholders. A model therefore cannot misstate a number, and privacy mode
can hide every amount.
"""

import json
import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Protocol

from plusvalo.domain.languages import Language
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.language_model import LanguageModel

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
_FORBIDDEN_CHARACTER_PATTERN = re.compile(r"[\d{}%€$*#]")
_MAX_TEMPLATE_LENGTH = 4000

_SYSTEM_PROMPT = """\
You summarise an investment portfolio for its owner, who pays tax in Spain.
Write in {language} (language code "{language_code}"), and address the reader directly.
Write three or four short paragraphs, separated by blank lines, of at most 180 words in total: \
value and return; composition and concentration; dividends and tax.
The user's message lists the figures. To state one, write its placeholder exactly as given, \
braces included. It is replaced by the value with its sign and unit. A hint tells you the size \
or the sign of a figure; never copy it.
Outside placeholders, write no digits, spelled-out figures, currency or percent signs, or Markdown.
Describe only what the figures show. Give no advice, recommendation or forecast of prices."""


class InvalidTemplateError(ProviderError):
    """The template breaks a rule of `validate_template`."""


@dataclass(frozen=True)
class FigureDescription:
    """All that a summarizer learns about a figure. `hint` is its value, its sign, or None."""

    name: str
    meaning: str
    hint: str | None


class Summarizer(Protocol):
    def write_template(self, figures: Sequence[FigureDescription], language: Language) -> str:
        """Return paragraphs separated by blank lines. Raises ProviderError."""


def validate_template(template: str, figure_names: Collection[str]) -> None:
    placeholder_names = set(PLACEHOLDER_PATTERN.findall(template))
    if len(template) > _MAX_TEMPLATE_LENGTH:
        raise InvalidTemplateError(f"The text exceeds {_MAX_TEMPLATE_LENGTH} characters")
    if not placeholder_names:
        raise InvalidTemplateError("The text has no placeholder")
    if not placeholder_names.issubset(figure_names):
        raise InvalidTemplateError("The text has a placeholder that is not in the list of figures")
    if _FORBIDDEN_CHARACTER_PATTERN.search(PLACEHOLDER_PATTERN.sub("", template)):
        raise InvalidTemplateError(
            "The text has a digit, a unit sign, a brace or Markdown outside a placeholder"
        )


class LanguageModelSummarizer:
    def __init__(self, model: LanguageModel) -> None:
        self._model = model

    def write_template(self, figures: Sequence[FigureDescription], language: Language) -> str:
        """Ask the model, and ask once more with the reason if its reply is invalid."""
        system_prompt = _SYSTEM_PROMPT.format(
            language=language.name.title(), language_code=language.value
        )
        user_prompt = json.dumps(
            [
                {"placeholder": f"{{{item.name}}}", "meaning": item.meaning, "hint": item.hint}
                for item in figures
            ]
        )
        template = self._model.generate_text(system_prompt=system_prompt, user_prompt=user_prompt)
        try:
            validate_template(template, [figure.name for figure in figures])
        except InvalidTemplateError as error:
            user_prompt += f"\n\nYour previous text:\n{template}\n\n{error}. Write it again."
            return self._model.generate_text(system_prompt=system_prompt, user_prompt=user_prompt)
        return template
