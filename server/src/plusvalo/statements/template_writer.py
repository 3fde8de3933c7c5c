"""Writes transactions as a Plusvalo template that imports back without loss."""

import csv
import io
from collections.abc import Iterable, Mapping
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.assets import Asset
from plusvalo.domain.languages import Language
from plusvalo.domain.transactions import (
    CustodyTransfer,
    Fee,
    Split,
    Trade,
    TransactionDetails,
    get_asset_ids,
)
from plusvalo.domain.values import format_decimal
from plusvalo.statements.fields.numbers import is_ambiguous_number
from plusvalo.statements.template_columns import (
    ASSET_TYPES,
    BOOLEANS,
    COLUMNS,
    DECIMAL_KEYS,
    FEE_KINDS,
    TRANSACTION_TYPES,
    Term,
    escape_text,
)

_ENGLISH_HEADER_LANGUAGES = (Language.ENGLISH, Language.FRENCH, Language.PORTUGUESE)


def write_template(
    transactions: Iterable[TransactionDetails],
    asset_by_id: Mapping[UUID, Asset],
    portfolio_name_by_id: Mapping[UUID, str],
    language: Language,
) -> bytes:
    """Return a CSV file with the delimiter and the decimal mark that Excel uses in `language`."""
    output = io.StringIO()
    writer = csv.writer(output, delimiter="," if language == Language.ENGLISH else ";")
    writer.writerow(_format_cell(header, language) for header in COLUMNS.values())
    for details in sorted(transactions, key=lambda details: details.trade_date):
        values = _get_values(details, portfolio_name_by_id)
        for prefix, asset_id in zip(("", "target_"), get_asset_ids(details), strict=False):
            values |= _get_asset_values(asset_by_id[asset_id], prefix)
        writer.writerow(_format_cell(values.get(key), language) for key in COLUMNS)
    return output.getvalue().encode("utf-8-sig")


def write_blank_template(language: Language) -> bytes:
    return write_template([], {}, {}, language)


def _get_values(
    details: TransactionDetails, portfolio_name_by_id: Mapping[UUID, str]
) -> dict[str, object]:
    values: dict[str, object] = {key: getattr(details, key, None) for key in DECIMAL_KEYS}
    values["date"] = details.trade_date
    values["time"] = details.execution_time
    values["type"] = TRANSACTION_TYPES[details.type]
    match details:
        case Trade():
            values["amount"] = details.gross_amount
            values["fee_currency"] = details.fee_currency
            values["order_id"] = details.order_id
        case Fee():
            values["fee_kind"] = FEE_KINDS[details.kind]
        case Split():
            values["new_units"] = details.new_units
            values["old_units"] = details.old_units
        case CustodyTransfer():
            values["target_portfolio"] = portfolio_name_by_id[details.target_portfolio_id]
    values["currency"] = getattr(details, "currency", None)
    return values


def _get_asset_values(asset: Asset, prefix: str) -> dict[str, object]:
    window = asset.has_one_year_window
    return {
        f"{prefix}isin": asset.isin,
        f"{prefix}ticker": asset.ticker,
        f"{prefix}name": asset.name,
        f"{prefix}asset_type": ASSET_TYPES[asset.type],
        f"{prefix}country": asset.country,
        f"{prefix}has_one_year_window": None if window is None else BOOLEANS[window],
    }


def _format_cell(value: object, language: Language) -> str:
    match value:
        case None:
            return ""
        case Term():
            return value.english if language in _ENGLISH_HEADER_LANGUAGES else value.spanish
        case str():
            return escape_text(value)
        case Decimal():
            text = format_decimal(value)
            # A fourth decimal place tells 1.234 from a number with a thousands separator.
            text += "0" if is_ambiguous_number(text) else ""
            return text if language == Language.ENGLISH else text.replace(".", ",")
        case _:
            return str(value)
