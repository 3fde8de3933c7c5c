"""Arithmetic and consistency checks on the figures of rows."""

from collections.abc import Sequence
from decimal import Decimal

from plusvalo.domain.fx_rates import MAJOR_CURRENCY_BY_MINOR_UNIT
from plusvalo.domain.values import CENT, ZERO
from plusvalo.statements.errors import RowErrorCode
from plusvalo.statements.rows import StatementRow

_PRICE_TOLERANCE = Decimal("0.01")


def remove_sign(value: Decimal | None) -> Decimal | None:
    # Unlike `abs`, `copy_abs` does not round to the context's 28 digits.
    return None if value is None else value.copy_abs()


def sum_amounts(*amounts: Decimal | None) -> Decimal:
    return sum(filter(None, amounts), ZERO)


def is_close(first: Decimal, second: Decimal, tolerance: Decimal = _PRICE_TOLERANCE) -> bool:
    """Return whether the values differ by at most the fraction `tolerance`, plus one cent."""
    return abs(first - second) <= max(abs(first), abs(second)) * tolerance + CENT


def allocate_proportionally(
    total: Decimal, weights: Sequence[Decimal], precision: Decimal
) -> list[Decimal]:
    """Divide `total` by `weights` in multiples of `precision`; the last part takes the rest."""
    weight_sum = sum(weights, ZERO)
    parts = [round(total * weight / weight_sum / precision) * precision for weight in weights[:-1]]
    return [*parts, total - sum(parts, ZERO)]


def convert_minor_units(
    amount: Decimal | None, currency: str | None
) -> tuple[Decimal | None, str | None]:
    """Convert pence to pounds, and likewise for other hundredths; return other values unchanged."""
    if currency not in MAJOR_CURRENCY_BY_MINOR_UNIT:
        return amount, currency
    return amount and amount / 100, MAJOR_CURRENCY_BY_MINOR_UNIT[currency]


def set_figures(
    row: StatementRow,
    *,
    quantity: Decimal | None,
    currency: str | None,
    unit_price: Decimal | None = None,
    amount: Decimal | None = None,
) -> None:
    """Store a trade's figures without their signs, converting pence to pounds."""
    row.quantity = remove_sign(quantity)
    row.unit_price, row.currency = convert_minor_units(remove_sign(unit_price), currency)
    row.amount, _ = convert_minor_units(remove_sign(amount), currency)


def check_gross_amount(row: StatementRow) -> None:
    """Set an error when quantity × unit price is not the amount of `row`."""
    if row.quantity is None or row.unit_price is None or row.amount is None:
        return
    if not is_close(row.quantity * row.unit_price, row.amount):
        row.set_error(RowErrorCode.AMOUNT_MISMATCH)


def derive_fees(row: StatementRow, gross_amount: Decimal | None, cash: Decimal | None) -> None:
    """Set the fees of a trade to the difference between `gross_amount` and the `cash` moved."""
    if gross_amount is None or cash is None:
        row.set_error(RowErrorCode.MISSING_VALUE, field="fees")
        return
    fees = cash - gross_amount if row.type == "buy" else gross_amount - cash
    fees -= row.spanish_withholding or ZERO
    if fees < 0:
        row.set_error(RowErrorCode.AMOUNT_MISMATCH)
    else:
        row.fees = fees or None
