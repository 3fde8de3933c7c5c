import re
import unicodedata
from collections.abc import Mapping
from functools import lru_cache
from typing import Generic, TypeVar

_Value = TypeVar("_Value")

_ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
_WORD_PATTERN = re.compile(r"[a-z0-9]+")


@lru_cache(maxsize=4096)
def normalize_label(text: str) -> str:
    """Return `text` as lower-case words with no accents or punctuation."""
    unaccented_text = _ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    return " ".join(_WORD_PATTERN.findall(unaccented_text.lower()))


def normalize_header(text: str) -> str:
    """Return the label of `text` without spaces, so that `TradeDate` equals `Trade date`."""
    return normalize_label(text).replace(" ", "")


class LabelClassifier(Generic[_Value]):
    """Maps a text to the value of the first regular expression found in its normalized form."""

    def __init__(self, value_by_pattern: Mapping[str, _Value]) -> None:
        self._value_by_pattern = value_by_pattern
        self.classify_text = lru_cache(maxsize=1024)(self._find_value)

    def _find_value(self, text: str) -> _Value | None:
        label = normalize_label(text)
        for pattern, value in self._value_by_pattern.items():
            if re.search(pattern, label):
                return value
        return None
