"""The values by which two records of one transaction are recognised."""

from collections.abc import Hashable
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from plusvalo.domain.assets import AssetType
from plusvalo.domain.transactions import TransactionDetails
from plusvalo.domain.values import ZERO
from plusvalo.statements.rows import AssetReference, StatementRow

_INCOME_TYPES = frozenset({"dividend", "interest", "dividend_reversal"})
CASH_TYPES = _INCOME_TYPES | {"deposit", "withdrawal", "fee", "rights_sale", "capital_return"}


class Fingerprint(NamedTuple):
    """`reference_key` is the asset as the file names it, before it is matched.

    A cash type has no quantity, and its `amount` is net of withholding, because some reports state
    only the net. `unread_text` tells apart rows with an error, whose other fields may all be None.
    Only income has a `gross_amount`. Decimals compare by value, so 10 equals 10.00.
    """

    row_id: str | None
    trade_date: date | None
    type: str | None
    reference_key: str | None
    quantity: Decimal | None
    unit_price: Decimal | None
    amount: Decimal | None
    currency: str | None
    unread_text: str | None = None
    gross_amount: Decimal | None = None

    def get_size(self) -> Hashable:
        """Return the quantity or, without one, the cash amount. A split has neither."""
        if self.type == "split":
            return None
        return (self.amount, self.currency) if self.quantity is None else self.quantity


def get_reference_key(reference: AssetReference) -> str:
    """Return the value that all references to one asset share within a report."""
    if reference.type == AssetType.CRYPTO:
        return f"crypto:{reference.ticker or reference.name or reference.isin}".casefold()
    return reference.isin or f"label:{reference.ticker or reference.name}".casefold()


def compute_row_fingerprint(row: StatementRow) -> Fingerprint:
    reference_key = get_reference_key(row.asset) if row.asset else None
    fingerprint = _compute_fingerprint(row, row.row_id, reference_key)
    if row.error is None:
        return fingerprint
    return fingerprint._replace(unread_text=" ".join([row.description, *row.error.params.values()]))


def compute_details_fingerprint(details: TransactionDetails) -> Fingerprint:
    return _compute_fingerprint(details, row_id=None, reference_key=None)


def _compute_fingerprint(
    record: StatementRow | TransactionDetails, row_id: str | None, reference_key: str | None
) -> Fingerprint:
    """Read the fields that rows and details share. Each type of details has only some of them."""
    amount = getattr(record, "amount", None)
    gross_amount = amount if record.type in _INCOME_TYPES else None
    quantity = unit_price = None
    if record.type not in CASH_TYPES:
        quantity = getattr(record, "quantity", None)
        unit_price = getattr(record, "unit_price", None)
    elif amount is not None:
        amount -= getattr(record, "spanish_withholding", None) or ZERO
        amount -= getattr(record, "foreign_withholding", None) or ZERO
    currency = getattr(record, "currency", None)
    return Fingerprint(
        row_id,
        record.trade_date,
        record.type,
        reference_key,
        quantity,
        unit_price,
        amount,
        currency,
        gross_amount=gross_amount,
    )
