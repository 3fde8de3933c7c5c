"""The app has a text for every error code. Its own tests compare the other languages to Spanish."""

import json
import re

from dev.databases import SERVER_DIRECTORY
from plusvalo.statements.errors import RowErrorCode, StatementErrorCode

SPANISH_DIRECTORY = SERVER_DIRECTORY.parent / "src" / "i18n" / "locales" / "es"
# The first argument of an ApiError subclass or of an import's ErrorDetails.
CODE_ARGUMENT_PATTERN = re.compile(r'Error(?:Details)?\(\s*"([a-z]+(?:_[a-z]+)+)"')
PLURAL_SUFFIX_PATTERN = re.compile(r"_(one|many|other)$")


def read_translated_codes():
    return {
        PLURAL_SUFFIX_PATTERN.sub("", key)
        for path in SPANISH_DIRECTORY.glob("*.json")
        for key in json.loads(path.read_bytes()).get("errors", {})
    }


def test_every_refusal_has_a_text():
    raised_codes = {
        code
        for path in (SERVER_DIRECTORY / "src").rglob("*.py")
        for code in CODE_ARGUMENT_PATTERN.findall(path.read_text(encoding="utf-8"))
    }

    assert "pro_required" in raised_codes
    assert raised_codes - read_translated_codes() == set()


def test_every_file_and_row_error_has_a_text():
    assert {*StatementErrorCode, *RowErrorCode} - read_translated_codes() == set()
