"""Rows that move only cash. The sign of the amount decides the transaction type."""

from dataclasses import replace
from decimal import Decimal
from enum import Enum, auto

from plusvalo.domain.transactions import FeeKind, TransactionType
from plusvalo.domain.values import CENT
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import sum_amounts
from plusvalo.statements.rules.commissions import merge_commissions
from plusvalo.statements.rules.withholding import TaxOrigin, WithholdingEntry, attach_withholdings


class CashKind(Enum):
    TRANSFER = auto()
    DIVIDEND = auto()
    DIVIDEND_WITHHOLDING = auto()
    INTEREST = auto()
    INTEREST_WITHHOLDING = auto()
    CAPITAL_RETURN = auto()
    CUSTODY_FEE = auto()
    TRANSACTION_TAX = auto()
    COMMISSION = auto()
    OTHER_FEE = auto()
    REWARD = auto()


# The type of a credit and the type of a debit. None leaves the row to the user.
_TYPES_BY_KIND: dict[CashKind, tuple[TransactionType | None, TransactionType | None]] = {
    CashKind.TRANSFER: ("deposit", "withdrawal"),
    CashKind.REWARD: ("deposit", "withdrawal"),
    CashKind.DIVIDEND: ("dividend", "dividend_reversal"),
    CashKind.INTEREST: ("interest", "fee"),
    CashKind.CAPITAL_RETURN: ("capital_return", None),
    CashKind.CUSTODY_FEE: (None, "fee"),
    CashKind.TRANSACTION_TAX: (None, "fee"),
    CashKind.COMMISSION: ("deposit", "fee"),
    CashKind.OTHER_FEE: ("deposit", "fee"),
}
_FEE_KIND_BY_KIND = {
    CashKind.CUSTODY_FEE: FeeKind.CUSTODY,
    CashKind.TRANSACTION_TAX: FeeKind.TRANSACTION_TAX,
}
_KINDS_WITH_ASSET = (
    CashKind.DIVIDEND,
    CashKind.DIVIDEND_WITHHOLDING,
    CashKind.CAPITAL_RETURN,
    CashKind.TRANSACTION_TAX,
    CashKind.COMMISSION,
)


class CashRows:
    """Types the cash rows of one file, and then merges those that belong together."""

    def __init__(self) -> None:
        self._withholdings: list[WithholdingEntry] = []
        self._commissions: list[StatementRow] = []
        self._additional_rows: list[StatementRow] = []

    def add_row(
        self,
        row: StatementRow,
        kind: CashKind | SkipReason | None,
        amount: Decimal | None,
        currency: str | None,
        tax_origin: TaxOrigin | None = None,
    ) -> None:
        """Fill `row` from its signed `amount`. `kind` is None when the row's label is unknown."""
        row.amount = None if amount is None else abs(amount)
        row.currency = currency
        if kind is None:
            row.set_error(RowErrorCode.UNKNOWN_TYPE, value=row.description)
        elif isinstance(kind, SkipReason):
            row.skip_reason = kind
        else:
            row.asset = row.asset if kind in _KINDS_WITH_ASSET else None
            self._set_type(row, kind, amount, tax_origin)
            if kind is CashKind.COMMISSION and row.type == "fee" and row.error is None:
                self._commissions.append(row)

    def add_fee(self, row: StatementRow, fee: Decimal | None) -> None:
        """Add a row for the `fee` charged on `row`, whose type has no field for it."""
        if fee:
            self._additional_rows.append(_build_fee_row(row, abs(fee)))

    def merge_rows(self, rows: list[StatementRow]) -> list[StatementRow]:
        """Return all `rows` of the file, with withholdings and commissions merged."""
        if self._commissions:
            merge_commissions(rows, self._commissions)
        if self._withholdings:
            attach_withholdings(rows, self._withholdings)
        return rows + self._additional_rows

    def _set_type(
        self,
        row: StatementRow,
        kind: CashKind,
        amount: Decimal | None,
        tax_origin: TaxOrigin | None,
    ) -> None:
        if amount is None:
            row.set_error(RowErrorCode.MISSING_VALUE, field="amount")
        elif not amount:
            row.skip_reason = None if row.error else SkipReason.ZERO_AMOUNT
        elif kind in _TYPES_BY_KIND:
            credit_type, debit_type = _TYPES_BY_KIND[kind]
            row.type = credit_type if amount > 0 else debit_type
            if row.type is None:
                row.set_error(RowErrorCode.UNMATCHED_CANCELLATION)
            elif row.type == "fee":
                row.fee_kind = _FEE_KIND_BY_KIND.get(kind, FeeKind.OTHER)
            elif kind is CashKind.REWARD and amount > 0:
                # The deposit keeps the cash balance right; the notice says that it may be taxable.
                self._additional_rows.append(replace(row, type=None, skip_reason=SkipReason.REWARD))
        elif row.trade_date is None:
            row.set_error(RowErrorCode.MISSING_VALUE, field="tradeDate")
        elif row.error is None:
            is_on_interest = kind is CashKind.INTEREST_WITHHOLDING
            self._withholdings.append(WithholdingEntry(row, -amount, is_on_interest, tax_origin))


def reconcile_income(
    income: StatementRow, fees: Decimal, net_amount: Decimal | None
) -> list[StatementRow]:
    """Check `income` against `net_amount`, before or after `fees`; return the row of `fees`."""
    if income.amount is not None and net_amount is not None:
        withholding = sum_amounts(income.spanish_withholding, income.foreign_withholding)
        difference = income.amount - withholding - net_amount
        if not -CENT <= difference <= fees + CENT:
            income.set_error(RowErrorCode.AMOUNT_MISMATCH)
    return [_build_fee_row(income, fees)] if fees else []


def derive_cash_row(source_row: StatementRow, id_suffix: str, amount: Decimal) -> StatementRow:
    """Return a row with no type for a further `amount` on the line of `source_row`."""
    return StatementRow(
        line_number=source_row.line_number,
        description=source_row.description,
        row_id=source_row.derive_row_id(id_suffix),
        trade_date=source_row.trade_date,
        execution_time=source_row.execution_time,
        amount=amount,
        currency=source_row.currency,
    )


def _build_fee_row(source_row: StatementRow, amount: Decimal) -> StatementRow:
    return replace(derive_cash_row(source_row, "fee", amount), type="fee", fee_kind=FeeKind.OTHER)
