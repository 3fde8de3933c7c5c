"""Conventions that the three reports share."""

import re
from collections import defaultdict
from dataclasses import replace
from decimal import Decimal

from plusvalo.statements.assets import ISIN_REGEX, build_asset_reference
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import LabelClassifier, normalize_label
from plusvalo.statements.fields.tables import Record
from plusvalo.statements.rows import AssetReference, StatementRow
from plusvalo.statements.rules.amounts import set_figures
from plusvalo.statements.rules.cash import CashKind, CashRows
from plusvalo.statements.rules.withholding import TaxOrigin

SKIP_REASONS_BY_ASSET_CLASS = LabelClassifier(
    {
        r"^(forex|cash)$": SkipReason.CURRENCY_TRADE,
        r"^(bond|bill)$|bonds|bills|bonos|letras": SkipReason.BOND,
        r"^(opt|fut|fop|fsfop|war|iopt)$|cfd|option|opcion|futur|warrant|structured": (
            SkipReason.DERIVATIVE
        ),
    }
)

_SECURITY_PATTERN = re.compile(rf"([^()]{{1,30}}?) ?\((?:({ISIN_REGEX})|\d+)\)", re.IGNORECASE)
_CURRENCY_PAIR_PATTERN = re.compile(r"(EUR|USD|GBP|CHF|CAD|AUD|NZD)\.[A-Z]{3}")
_OPTION_PATTERN = re.compile(r".*(\d{6}[CP]\d{8}| \d\d[A-Z]{3}\d\d [\d.]+ [CP])")
# A Flex query abbreviates the word: WITHHOLDING @ 20% ON CREDIT INT FOR JAN-2025.
_INTEREST_PATTERN = re.compile(r"\bint(\b|er[eé]s)", re.IGNORECASE)
_TAX_COUNTRY_PATTERN = re.compile(r"- ([A-Z]{2}) (?:tax|impuestos?)\b", re.IGNORECASE)
_CAPITAL_RETURN_PATTERN = re.compile(
    r"return of capital|(devoluci.n|retorno) de capital", re.IGNORECASE
)


def classify_symbol(symbol: str) -> SkipReason | None:
    """Return why a trade is skipped, for a report that has no asset class column."""
    if _CURRENCY_PAIR_PATTERN.fullmatch(symbol.upper()):
        return SkipReason.CURRENCY_TRADE
    return SkipReason.DERIVATIVE if _OPTION_PATTERN.fullmatch(symbol.upper()) else None


def find_described_asset(description: str) -> AssetReference | None:
    """Return the asset of a description that starts with `TICKER(ISIN)`."""
    match = _SECURITY_PATTERN.match(description)
    return build_asset_reference(match[2] or "", match[1]) if match else None


def read_figures(record: Record) -> Decimal | None:
    """Store the figures of `record` in its row, and return its signed quantity."""
    quantity = record.read_decimal("quantity")
    set_figures(
        record.row,
        quantity=quantity,
        unit_price=record.read_decimal("price"),
        amount=record.read_decimal("amount"),
        currency=record.read_currency("currency"),
    )
    return quantity


def set_commission(row: StatementRow, commission: Decimal, currency: str | None) -> None:
    """Store a trade's `commission`, which is negative. A rebate changes the amount instead."""
    if commission < 0:
        row.fees, row.fee_currency = -commission, currency
    elif commission and currency == row.currency and row.amount:
        row.amount += commission if row.type == "sell" else -commission


def add_cash_record(
    cash_rows: CashRows, record: Record, kind: CashKind | SkipReason | None, currency: str | None
) -> None:
    """Add a record, refining `kind` by what only its description says."""
    description = record.get_text("description")
    row = record.row
    row.asset = row.asset or find_described_asset(description)
    if kind is CashKind.DIVIDEND and _CAPITAL_RETURN_PATTERN.search(description):
        kind = CashKind.CAPITAL_RETURN
    elif (
        kind is CashKind.DIVIDEND_WITHHOLDING
        and not row.asset
        and _INTEREST_PATTERN.search(description)
    ):
        kind = CashKind.INTEREST_WITHHOLDING
    tax_origin = _find_tax_origin(row.asset, description)
    cash_rows.add_row(row, kind, record.read_decimal("amount"), currency, tax_origin)


def _find_tax_origin(asset: AssetReference | None, description: str) -> TaxOrigin:
    """The broker is no Spanish withholding agent, so only an issuer can withhold Spanish tax."""
    match = _TAX_COUNTRY_PATTERN.search(description)
    isin_country = asset.isin[:2] if asset and asset.isin else None
    country = match[1].upper() if match else isin_country
    return TaxOrigin.SPANISH if country == "ES" else TaxOrigin.FOREIGN


def set_side(
    row: StatementRow, quantity: Decimal | None, cancellations: list[StatementRow]
) -> None:
    """Type a trade by its description or, without one, by the sign of `quantity`.

    A cancellation is marked `(Ca.)` and has the side of its execution with the opposite quantity.
    """
    side, _, marker = normalize_label(row.description).partition(" ")
    if not side and quantity:
        side = "buy" if quantity > 0 else "sell"
    if side not in ("buy", "sell") or marker not in ("", "ca"):
        row.set_error(RowErrorCode.UNKNOWN_TYPE, value=row.description)
        return
    row.type = "buy" if side == "buy" else "sell"
    if marker or (side == "buy" and quantity and quantity < 0):
        cancellations.append(row)


def complete_assets(rows: list[StatementRow]) -> list[StatementRow]:
    """Return `rows`, each ticker completed with the ISIN that another row states for it."""
    isins_by_ticker: defaultdict[str | None, set[str]] = defaultdict(set)
    for row in rows:
        if row.asset and row.asset.ticker and row.asset.isin:
            isins_by_ticker[row.asset.ticker].add(row.asset.isin)
    for row in rows:
        if row.asset and not row.asset.isin and len(isins_by_ticker[row.asset.ticker]) == 1:
            [isin] = isins_by_ticker[row.asset.ticker]
            row.asset = replace(row.asset, isin=isin)
    return rows
