"""Corporate actions, whose kind, ratio and securities are only in the description."""

import re
from fractions import Fraction

from plusvalo.domain.values import ZERO
from plusvalo.statements.assets import ISIN_REGEX, build_asset_reference
from plusvalo.statements.brokers.interactive_brokers.records import (
    SKIP_REASONS_BY_ASSET_CLASS,
    find_described_asset,
)
from plusvalo.statements.errors import RowErrorCode
from plusvalo.statements.fields.tables import Record
from plusvalo.statements.rows import AssetReference, StatementRow
from plusvalo.statements.rules.amounts import set_figures
from plusvalo.statements.rules.corporate_actions import pair_corporate_actions
from plusvalo.statements.rules.legs import Leg, append_leg

# The description ends with the security whose units the row moves: (TICKER, NAME, ISIN).
_MOVED_SECURITY_PATTERN = re.compile(rf"\(([^(),]+), ([^()]+), ({ISIN_REGEX})\)$")
_SPLIT_PATTERN = re.compile(r"\bSPLIT ([1-9]\d{0,5}) (?:FOR|POR) ([1-9]\d{0,5})(?![\d.])")
_UNRESOLVED_CODES = (RowErrorCode.UNKNOWN_CORPORATE_ACTION, RowErrorCode.SPLIT_RATIO_REQUIRED)


def parse_corporate_actions(records: list[Record]) -> list[StatementRow]:
    legs: list[Leg] = []
    rows = [_parse_record(record, legs) for record in records]
    rows += pair_corporate_actions(legs)
    for leg in legs:
        if leg.row.error and leg.row.error.code in _UNRESOLVED_CODES:
            _read_stated_split(leg.row)
    return rows


def _parse_record(record: Record, legs: list[Leg]) -> StatementRow:
    row = record.row
    row.description = record.get_text("description")
    row.asset = _find_moved_asset(row.description) or find_described_asset(row.description)
    quantity = record.read_decimal("quantity")
    set_figures(
        row,
        quantity=quantity,
        amount=record.read_decimal("amount") or None,
        currency=record.read_currency("currency"),
    )
    row.skip_reason = SKIP_REASONS_BY_ASSET_CLASS.classify_text(record.get_text("category"))
    if row.amount:
        # An action that pays cash is not a tax-neutral exchange.
        row.set_error(RowErrorCode.UNKNOWN_CORPORATE_ACTION)
    elif row.skip_reason is None:
        append_leg(legs, row, is_incoming=(quantity or ZERO) > 0)
    return row


def _find_moved_asset(description: str) -> AssetReference | None:
    match = _MOVED_SECURITY_PATTERN.search(description.upper())
    if match is None:
        return None
    return build_asset_reference(match[3], match[1].removesuffix(".OLD"), match[2])


def _read_stated_split(row: StatementRow) -> None:
    """A split that keeps the ISIN is a single row with the units added."""
    match = _SPLIT_PATTERN.search(row.description.upper())
    if match is None or len(set(re.findall(ISIN_REGEX, row.description.upper()))) > 1:
        return
    ratio = Fraction(int(match[1]), int(match[2]))
    row.type, row.error = "split", None
    row.new_units, row.old_units = ratio.numerator, ratio.denominator
