"""Withholding: its split into Spanish and foreign tax, and its assignment to payments."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import Enum, auto

from plusvalo.domain.values import CENT, ZERO, round_to_cents
from plusvalo.statements.assets import get_asset_key
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.rows import AssetReference, StatementRow
from plusvalo.statements.rules.amounts import allocate_proportionally

SPANISH_RATE = Decimal("0.19")
USUAL_SOURCE_RATES = tuple(
    Decimal(percentage) / 100
    for percentage in (
        *("0", "10", "12.8", "15", "15.315", "20", "21", "25"),
        *("26", "26.375", "27", "27.5", "28", "30", "35"),
    )
)
# Poland's source rate equals the Spanish rate.
_COUNTRY_WITH_SPANISH_RATE = "PL"
# A withholding is assigned to the nearest payment within ten days, the earlier one first.
_DATE_OFFSETS = [timedelta(days=day_count) for day_count in sorted(range(-10, 11), key=abs)]

_GroupKey = tuple[bool, str | None, str | None, date]


class TaxOrigin(Enum):
    """Where a withholding was paid, when a label or the broker's domicile establishes it."""

    SPANISH = auto()
    FOREIGN = auto()


@dataclass(frozen=True, slots=True)
class WithholdingEntry:
    """A withholding in a row of its own. `amount` is positive if charged, negative if refunded."""

    row: StatementRow
    amount: Decimal
    is_on_interest: bool
    origin: TaxOrigin | None


@dataclass(slots=True)
class _Payment:
    row: StatementRow
    amount: Decimal
    withholding: Decimal = ZERO
    origin: TaxOrigin | None = None


def set_withholding(row: StatementRow, total: Decimal, origin: TaxOrigin | None = None) -> None:
    """Split `total`, the only withholding figure of `row`, into Spanish and foreign tax.

    Without `origin`, the split is inferred from the row's type, its ISIN and the rate.
    """
    country = _find_country(row.asset) if row.asset else None
    if origin is not None:
        foreign_tax = total if origin is TaxOrigin.FOREIGN else ZERO
    elif row.type not in ("dividend", "dividend_reversal") or country == "ES":
        foreign_tax = ZERO
    else:
        foreign_tax = _compute_foreign_tax(row.amount or ZERO, total, country)
    row.foreign_withholding = foreign_tax or None
    row.spanish_withholding = (total - foreign_tax) or None


def infer_interest_tax_origin(row: StatementRow, withholding: Decimal) -> TaxOrigin | None:
    """Return the origin that the rate implies, for interest whose payer may be abroad."""
    if row.type == "interest" and row.amount:
        is_spanish_rate = abs(row.amount * SPANISH_RATE - withholding) <= CENT
        return TaxOrigin.SPANISH if is_spanish_rate else TaxOrigin.FOREIGN
    return None


def attach_withholdings(rows: Iterable[StatementRow], entries: list[WithholdingEntry]) -> None:
    """Merge each of `entries` into the dividend or interest of `rows` that it was withheld from."""
    payments_by_key: defaultdict[_GroupKey, list[_Payment]] = defaultdict(list)
    for row in rows:
        if row.type in ("dividend", "dividend_reversal", "interest") and row.amount:
            key = _get_group_key(row, row.type == "interest")
            payments_by_key[key].append(_Payment(row, row.amount))
    entries_by_key: defaultdict[_GroupKey, list[WithholdingEntry]] = defaultdict(list)
    for entry in entries:
        entries_by_key[_get_group_key(entry.row, entry.is_on_interest)].append(entry)

    for key in sorted(entries_by_key, key=lambda key: key[3]):
        nearby_keys = ((*key[:3], key[3] + offset) for offset in _DATE_OFFSETS)
        payments = next(filter(None, map(payments_by_key.get, nearby_keys)), [])
        _attach_group(payments, entries_by_key[key])
    for payments in payments_by_key.values():
        for payment in payments:
            if payment.withholding:
                set_withholding(payment.row, payment.withholding, payment.origin)


def _find_country(asset: AssetReference) -> str | None:
    """Without an ISIN, only Warsaw's suffix is used: Madrid lists foreign issuers too."""
    if asset.isin:
        return asset.isin[:2]
    is_listed_in_warsaw = (asset.ticker or "").endswith(f".{_COUNTRY_WITH_SPANISH_RATE}")
    return _COUNTRY_WITH_SPANISH_RATE if is_listed_in_warsaw else None


def _compute_foreign_tax(gross_amount: Decimal, total: Decimal, country: str | None) -> Decimal:
    """Return `total`, unless it equals a usual source rate plus 19% of the rest."""
    rates = (SPANISH_RATE,) if country == _COUNTRY_WITH_SPANISH_RATE else USUAL_SOURCE_RATES
    source_taxes = [round_to_cents(gross_amount * rate) for rate in rates]

    def compute_combined_deviation(source_tax: Decimal) -> Decimal:
        return abs(source_tax + round_to_cents((gross_amount - source_tax) * SPANISH_RATE) - total)

    source_tax = min(source_taxes, key=compute_combined_deviation)
    combined_deviation = compute_combined_deviation(source_tax)
    source_only_deviation = min(abs(tax - total) for tax in source_taxes)
    is_combined = combined_deviation <= CENT and combined_deviation < source_only_deviation
    return source_tax if is_combined else total


def _get_group_key(row: StatementRow, is_interest: bool) -> _GroupKey:
    asset_key = None if is_interest else get_asset_key(row.asset)
    return is_interest, asset_key, row.currency, row.trade_date or date.min


def _attach_group(payments: list[_Payment], entries: list[WithholdingEntry]) -> None:
    """Assign refunds to the reversals among `payments`, and the other `entries` to the credits."""
    credit_payments = [payment for payment in payments if payment.row.type != "dividend_reversal"]
    reversals = [payment for payment in payments if payment.row.type == "dividend_reversal"]
    if reversals:
        _distribute_entries(reversals, [entry for entry in entries if entry.amount < 0], sign=-1)
        entries = [entry for entry in entries if entry.amount > 0]
    _distribute_entries(credit_payments, entries, sign=1)


def _distribute_entries(
    payments: list[_Payment], entries: list[WithholdingEntry], sign: int
) -> None:
    amounts = sorted(entry.amount * sign for entry in entries)
    total = sum(amounts, ZERO)
    if total and (not payments or total + sum(payment.withholding for payment in payments) < 0):
        for entry in entries:
            entry.row.set_error(RowErrorCode.UNMATCHED_WITHHOLDING)
        return
    for entry in entries:
        entry.row.skip_reason = SkipReason.MERGED if total else SkipReason.CANCELLED
    if not total:
        return
    payments = sorted(payments, key=lambda payment: payment.amount)
    if len(amounts) != len(payments) or amounts[0] < 0:
        amounts = allocate_proportionally(total, [payment.amount for payment in payments], CENT)
    origins = {entry.origin for entry in entries}
    for payment, amount in zip(payments, amounts, strict=True):
        payment.withholding += amount
        payment.origin = entries[0].origin if len(origins) == 1 else None
