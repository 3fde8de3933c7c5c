"""Gaps in the data that leave a figure unknown or provisional."""

from collections.abc import Iterable
from enum import StrEnum
from typing import NamedTuple

from plusvalo.domain.transactions import Transaction


class IssueKind(StrEnum):
    MISSING_RATE = "missing_rate"
    UNPUBLISHED_RATE = "unpublished_rate"
    MISSING_PURCHASE = "missing_purchase"
    UNASSIGNED_TRANSACTION_TAX = "unassigned_transaction_tax"


class Issue(NamedTuple):
    """A reason why the figures that depend on `transaction` are unknown or may change."""

    kind: IssueKind
    transaction: Transaction
    currency: str | None = None


def has_unknown_amount(issues: Iterable[Issue]) -> bool:
    return any(
        issue.kind in (IssueKind.MISSING_RATE, IssueKind.MISSING_PURCHASE) for issue in issues
    )
