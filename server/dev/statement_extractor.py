"""A stand-in for the language model's extraction, which reads each line by keywords."""

import re
from collections.abc import Mapping, Sequence

from plusvalo.providers.statement_extractor import ExtractedRow, ExtractedType
from plusvalo.statements.assets import ISIN_REGEX

_TYPE_BY_KEYWORD: dict[str, ExtractedType] = {
    "buy": "buy",
    "compra": "buy",
    "suscripción": "buy",
    "sell": "sell",
    "venta": "sell",
    "reembolso": "sell",
    "dividend": "dividend",
    "dividendo": "dividend",
    "interest": "interest",
    "intereses": "interest",
    "deposit": "deposit",
    "ingreso": "deposit",
    "withdrawal": "withdrawal",
    "retirada": "withdrawal",
    "fee": "fee",
    "comisión": "fee",
}
_TOKEN_PATTERN = re.compile(
    r"(?P<date>\d{4}-\d\d-\d\d|\d\d[-/.]\d\d[-/.]\d{4})"
    r"|(?P<time>T?\d\d:\d\d[\d:.]*Z?)"
    rf"|(?P<isin>\b{ISIN_REGEX}\b)"
    r"|(?P<currency>\b(?:EUR|USD|GBP|GBX|CHF)\b)"
    rf"|(?P<keyword>\b(?i:{'|'.join(_TYPE_BY_KEYWORD)})\b)"
    r"|(?P<number>\d+(?:[.,]\d+)*)"
    r"|(?P<word>[^\W\d][\w&]*)"
)


class RuleBasedExtractor:
    """Takes a trade's numbers as quantity, unit price and fees, in that order."""

    def extract_rows(
        self, line_by_number: Mapping[int, str], header_lines: Sequence[str]
    ) -> list[ExtractedRow]:
        rows = (_read_line(line_number, line) for line_number, line in line_by_number.items())
        return [row for row in rows if row]


def _read_line(line_number: int, line: str) -> ExtractedRow | None:
    tokens: dict[str, list[str]] = {name: [] for name in _TOKEN_PATTERN.groupindex}
    for match in _TOKEN_PATTERN.finditer(line):
        tokens[str(match.lastgroup)].append(match[0])
    if not (tokens["date"] and tokens["keyword"]):
        return None
    row_type = _TYPE_BY_KEYWORD[tokens["keyword"][0].lower()]
    is_trade = row_type in ("buy", "sell")
    figure_names = ("quantity", "unit_price", "fees") if is_trade else ("amount", "withholding")
    date_parts = re.split(r"\D", tokens["date"][0])
    return ExtractedRow.model_validate(
        {
            "line_number": line_number,
            "confidence": 0.6 if is_trade and not tokens["isin"] else 0.95,
            "type": row_type,
            "trade_date": "-".join(date_parts if len(date_parts[0]) == 4 else date_parts[::-1]),
            "isin": next(iter(tokens["isin"]), None),
            "name": " ".join(tokens["word"]) if is_trade or row_type == "dividend" else None,
            "currency": next(iter(tokens["currency"]), "EUR"),
            **dict(zip(figure_names, map(_normalize_number, tokens["number"]), strict=False)),
        }
    )


def _normalize_number(text: str) -> str:
    """Take the last separator of `text` as its decimal mark."""
    *integer_groups, last_group = re.split(r"[.,]", text)
    return f"{''.join(integer_groups)}.{last_group}" if integer_groups else last_group
