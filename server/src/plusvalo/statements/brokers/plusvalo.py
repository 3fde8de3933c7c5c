"""The Plusvalo template, as the data export writes it or as a person fills it in."""

import re
from collections.abc import Mapping
from dataclasses import replace
from typing import TypeVar

from plusvalo.domain.values import ZERO
from plusvalo.statements import template_columns
from plusvalo.statements.assets import build_asset_reference, is_isin
from plusvalo.statements.errors import (
    MAX_PARAM_LENGTH,
    RowErrorCode,
    StatementError,
    StatementErrorCode,
)
from plusvalo.statements.fields.labels import normalize_label
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.formats import SheetFormat
from plusvalo.statements.readers.document import Sheet
from plusvalo.statements.rows import AssetReference, StatementRow
from plusvalo.statements.rules.amounts import is_close, remove_sign
from plusvalo.statements.rules.withholding import set_withholding
from plusvalo.statements.template_columns import COLUMNS, DECIMAL_KEYS, Term, unescape_text

_Value = TypeVar("_Value")

_REQUIRED_KEYS = ("date", "type", "currency")
_LAYOUT = TableLayout(
    required={key: COLUMNS[key].get_spellings() for key in _REQUIRED_KEYS},
    optional={
        **{key: term.get_spellings() for key, term in COLUMNS.items() if key not in _REQUIRED_KEYS},
        "withholding": "Retención|Retenciones|Withholding",
    },
    numeric_keys=DECIMAL_KEYS,
)
_TAX_RELEVANT_PATTERN = re.compile(
    r"\b(com+is|fees?\b|gasto|canon|tax|impuesto|reten|withh|cambio|rate\b)"
)
_GROSS_AMOUNT_LABELS = ("importe bruto", "gross amount")
# People write these types' amounts with a minus sign, as money that leaves the account.
_DEBIT_TYPES = ("buy", "withdrawal", "fee", "dividend_reversal")


def _index_terms(term_by_value: Mapping[_Value, Term]) -> dict[str, _Value]:
    return {
        normalize_label(spelling): value
        for value, term in term_by_value.items()
        for spelling in term.get_spellings().split("|")
    }


_TYPE_BY_LABEL = _index_terms(template_columns.TRANSACTION_TYPES)
_ASSET_TYPE_BY_LABEL = _index_terms(template_columns.ASSET_TYPES)
_FEE_KIND_BY_LABEL = _index_terms(template_columns.FEE_KINDS)
_BOOLEAN_BY_LABEL = _index_terms(template_columns.BOOLEANS)


def _is_template(sheet: Sheet) -> bool:
    """Other brokers' files share the required headers, but most of their columns are unknown."""
    headers = _find_headers(sheet)
    return 2 * sum(1 for header in headers if _LAYOUT.find_key(header)) > len(headers)


def _find_headers(sheet: Sheet) -> list[str]:
    header_index = _LAYOUT.find_header_index(sheet)
    return [] if header_index is None else list(filter(None, sheet[header_index].cells))


def _parse_template(sheet: Sheet) -> list[StatementRow]:
    for header in _find_headers(sheet):
        if not _LAYOUT.find_key(header) and _TAX_RELEVANT_PATTERN.search(normalize_label(header)):
            raise StatementError(
                StatementErrorCode.UNKNOWN_COLUMN,
                "An unknown column seems to hold fees, taxes or rates, so it cannot be ignored",
                {"column": header[:MAX_PARAM_LENGTH]},
            )
    return [_parse_record(record) for record in Table(_LAYOUT, [sheet]).records]


def _parse_record(record: Record) -> StatementRow:
    row = record.row
    row.description = record.get_text("type")
    row.type = _TYPE_BY_LABEL.get(record.get_label("type"))
    if row.description and row.type is None:
        row.set_error(RowErrorCode.UNKNOWN_TYPE, value=row.description)
    row.asset = _read_asset(record, "")
    row.target_asset = _read_asset(record, "target_")
    row.fee_kind = _read_choice(record, "fee_kind", _FEE_KIND_BY_LABEL)
    row.new_units = _read_integer(record, "new_units")
    row.old_units = _read_integer(record, "old_units")
    row.order_id = unescape_text(record.get_text("order_id")) or None
    row.target_portfolio_name = unescape_text(record.get_text("target_portfolio")) or None
    _read_figures(record)
    _read_currencies(record)
    return row


def _read_figures(record: Record) -> None:
    row = record.row
    for key in filter(record.has_column, DECIMAL_KEYS):
        setattr(row, key, record.read_decimal(key))
    row.fees = remove_sign(row.fees)
    row.spanish_withholding = remove_sign(row.spanish_withholding)
    row.foreign_withholding = remove_sign(row.foreign_withholding)
    if row.type == "sell":
        row.quantity = remove_sign(row.quantity)
    if row.type in _DEBIT_TYPES:
        row.amount = remove_sign(row.amount)
    if withholding := remove_sign(record.read_decimal("withholding")):
        if row.foreign_withholding:
            row.spanish_withholding = row.spanish_withholding or withholding
        else:
            set_withholding(row, withholding)
    # Under a header that does not say "gross", a trade's amount may include its fees.
    if (
        row.amount
        and row.quantity
        and row.unit_price
        and normalize_label(record.get_header("amount")) not in _GROSS_AMOUNT_LABELS
        and not is_close(row.quantity * row.unit_price, row.amount, tolerance=ZERO)
    ):
        row.set_error(RowErrorCode.AMOUNT_MISMATCH)


def _read_currencies(record: Record) -> None:
    """Read the currency columns, and the symbols that people type beside numbers."""
    row = record.row
    row.currency = record.read_currency("currency")
    row.fee_currency = record.read_currency("fee_currency") or record.find_unit("fees")
    for key in ("unit_price", "amount"):
        currency = record.find_unit(key)
        row.currency = row.currency or currency
        if currency not in (None, row.currency):
            row.set_error(RowErrorCode.INVALID_VALUE, value=record.get_text(key))


def _read_asset(record: Record, prefix: str) -> AssetReference | None:
    isin = record.get_text(f"{prefix}isin")
    if isin and not is_isin(isin):
        record.row.set_error(RowErrorCode.INVALID_VALUE, value=isin)
    asset = build_asset_reference(
        isin,
        unescape_text(record.get_text(f"{prefix}ticker")),
        unescape_text(record.get_text(f"{prefix}name")),
        _read_choice(record, f"{prefix}asset_type", _ASSET_TYPE_BY_LABEL),
    )
    if asset is None:
        return None
    country = record.get_text(f"{prefix}country").upper() or None
    if country and not (len(country) == 2 and country.isascii() and country.isalpha()):
        record.row.set_error(RowErrorCode.INVALID_VALUE, value=country)
        country = None
    has_one_year_window = _read_choice(record, f"{prefix}has_one_year_window", _BOOLEAN_BY_LABEL)
    if country is None and has_one_year_window is None:
        return asset
    return replace(asset, country=country, has_one_year_window=has_one_year_window)


def _read_choice(record: Record, key: str, value_by_label: Mapping[str, _Value]) -> _Value | None:
    label = record.get_label(key)
    if label and label not in value_by_label:
        record.row.set_error(RowErrorCode.INVALID_VALUE, value=record.get_text(key))
    return value_by_label.get(label)


def _read_integer(record: Record, key: str) -> int | None:
    value = record.read_decimal(key)
    if value is None:
        return None
    if value != int(value):
        record.row.set_error(RowErrorCode.INVALID_VALUE, value=record.get_text(key))
        return None
    return int(value)


FORMATS = (
    SheetFormat(
        kind="template", layout=_LAYOUT, matches_sheet=_is_template, parse_sheet=_parse_template
    ),
)
