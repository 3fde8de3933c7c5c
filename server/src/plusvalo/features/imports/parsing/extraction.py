"""The AI import: sends a file's lines to the extractor in chunks, and checks what comes back."""

import re
from collections.abc import Callable, Sequence
from datetime import date
from decimal import Decimal

from plusvalo.features.imports.values import ExtractionFlag, RowContent
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.statement_extractor import ExtractedRow, StatementExtractor
from plusvalo.statements.assets import build_asset_reference
from plusvalo.statements.details import find_row_error
from plusvalo.statements.errors import RowErrorCode, StatementError, StatementErrorCode
from plusvalo.statements.limits import check_row_count
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.ordering import sort_oldest_first
from plusvalo.statements.rules.withholding import infer_interest_tax_origin, set_withholding

_MAX_ROW_COUNT = 2000
_MIN_CONFIDENCE = 0.8
_CHUNK_LINE_COUNT = 40
_HEADER_LINE_COUNT = 8
_MAX_DESCRIPTION_LENGTH = 300

_FIGURE_PATTERN = re.compile(r"[+-]?([0-9]{1,15}(?:\.[0-9]{1,18})?)")
_NUMBER_PATTERN = re.compile(r"[0-9]+(?:[.,'][0-9]+)*")
_SPACE_GROUPED_NUMBER_PATTERN = re.compile(r"[0-9]{1,3}(?:[^\S\t][0-9]{3})+(?:[.,][0-9]+)?")


def extract_rows(
    extractor: StatementExtractor, lines: Sequence[str], report_progress: Callable[[float], None]
) -> list[RowContent]:
    """Return the transactions in `lines`, oldest first, or raise `StatementError`."""
    # The first line is taken to be the header.
    check_row_count(len(lines) - 1, _MAX_ROW_COUNT)
    contents: list[RowContent] = []
    for start_index in range(0, len(lines), _CHUNK_LINE_COUNT):
        report_progress(start_index / len(lines))
        chunk = lines[start_index : start_index + _CHUNK_LINE_COUNT]
        line_by_number = dict(enumerate(chunk, start=start_index + 1))
        try:
            extracted_rows = extractor.extract_rows(line_by_number, lines[:_HEADER_LINE_COUNT])
        except ProviderError as error:
            raise StatementError(StatementErrorCode.EXTRACTION_FAILED, str(error)) from error
        contents += [
            _convert_row(row, line_by_number.get(row.line_number, "")) for row in extracted_rows
        ]
        check_row_count(len(contents), _MAX_ROW_COUNT)
    if not contents:
        raise StatementError(
            StatementErrorCode.NO_TRANSACTIONS, "The language model found no transactions"
        )
    return _sort_contents(contents)


def _sort_contents(contents: list[RowContent]) -> list[RowContent]:
    content_by_row_id = {id(content.source): content for content in contents}
    rows = sort_oldest_first([content.source for content in contents], is_newest_first=False)
    return [content_by_row_id[id(row)] for row in rows]


def _convert_row(extracted: ExtractedRow, source_line: str) -> RowContent:
    row = StatementRow(
        line_number=extracted.line_number,
        type=None if extracted.type == "other" else extracted.type,
        asset=build_asset_reference(
            extracted.isin or "", extracted.ticker or "", extracted.name or "", extracted.asset_type
        ),
        currency=extracted.currency.upper() if extracted.currency else None,
        fee_currency=extracted.fee_currency.upper() if extracted.fee_currency else None,
    )
    row.trade_date = _parse_date(row, extracted.trade_date)
    row.quantity = _parse_figure(row, extracted.quantity)
    row.unit_price = _parse_figure(row, extracted.unit_price)
    row.amount = _parse_figure(row, extracted.amount)
    row.fees = _parse_figure(row, extracted.fees)
    if withholding := _parse_figure(row, extracted.withholding):
        set_withholding(row, withholding, infer_interest_tax_origin(row, withholding))
    figures = set(filter(None, (row.quantity, row.unit_price, row.amount, row.fees, withholding)))
    _remove_net_amount(row)
    row.error = row.error or find_row_error(row)

    flag = None
    if not figures <= _read_numbers(source_line):
        flag = ExtractionFlag.FIGURES_NOT_IN_SOURCE
    elif extracted.confidence < _MIN_CONFIDENCE:
        flag = ExtractionFlag.LOW_CONFIDENCE
    # A line can name a counterparty, so it is kept only where the user has to check it.
    if flag or row.error:
        row.description = " ".join(source_line.split())[:_MAX_DESCRIPTION_LENGTH]
    return RowContent(row, flag=flag, confidence=extracted.confidence)


def _remove_net_amount(row: StatementRow) -> None:
    """Drop a trade's total if it includes the fees, which would then count twice."""
    if row.type in ("buy", "sell") and row.quantity and row.unit_price and row.amount and row.fees:
        difference = abs(row.amount - row.quantity * row.unit_price)
        if abs(difference - row.fees) < difference:
            row.amount = None


def _parse_date(row: StatementRow, text: str | None) -> date | None:
    try:
        return date.fromisoformat(text) if text else None
    except ValueError:
        row.set_error(RowErrorCode.INVALID_DATE, value=str(text))
        return None


def _parse_figure(row: StatementRow, text: str | None) -> Decimal | None:
    """Return the unsigned value of `text`. Zero is how models write a figure that is absent."""
    if not text:
        return None
    if match := _FIGURE_PATTERN.fullmatch(text.strip()):
        return Decimal(match[1]) or None
    row.set_error(RowErrorCode.INVALID_NUMBER, value=text)
    return None


def _read_numbers(line: str) -> set[Decimal]:
    """Return each number in `line`, read with a decimal point and with a decimal comma."""
    numbers: set[Decimal] = set()
    for text in _NUMBER_PATTERN.findall(line) + _SPACE_GROUPED_NUMBER_PATTERN.findall(line):
        for decimal_mark in ".,":
            integer_part, _, fraction = text.partition(decimal_mark)
            first_group, *other_groups = re.split(r"\D", integer_part)
            is_grouping_valid = all(len(group) == 3 for group in other_groups)
            if is_grouping_valid and (not fraction or fraction.isdecimal()):
                numbers.add(Decimal(f"{first_group}{''.join(other_groups)}.{fraction}"))
    return numbers
