"""Codes that the app translates. A comment beside a code lists the keys of its `params`."""

from dataclasses import dataclass, field
from enum import StrEnum

MAX_PARAM_LENGTH = 80


class StatementErrorCode(StrEnum):
    """Why a whole file is rejected."""

    EMPTY_FILE = "empty_file"
    FILE_TOO_LARGE = "file_too_large"  # maxMegabytes
    TOO_MANY_ROWS = "too_many_rows"  # maxRows
    TOO_MANY_PAGES = "too_many_pages"  # maxPages
    UNSUPPORTED_FILE_TYPE = "unsupported_file_type"
    CORRUPT_FILE = "corrupt_file"
    PASSWORD_PROTECTED = "password_protected"
    SCANNED_PDF = "scanned_pdf"
    UNKNOWN_FORMAT = "unknown_format"
    WRONG_BROKER = "wrong_broker"  # selectedBroker, detectedBroker
    WRONG_REPORT = "wrong_report"  # broker
    MISSING_COLUMNS = "missing_columns"  # broker, columns
    DUPLICATE_COLUMN = "duplicate_column"  # column
    UNKNOWN_COLUMN = "unknown_column"  # column
    NO_TRANSACTIONS = "no_transactions"
    PARSE_TIMEOUT = "parse_timeout"
    PARSE_MEMORY_EXCEEDED = "parse_memory_exceeded"
    AI_IMPORT_UNAVAILABLE = "ai_import_unavailable"
    EXTRACTION_FAILED = "extraction_failed"


class RowErrorCode(StrEnum):
    """Why a row needs the user's correction."""

    # A value could not be read.
    MISSING_VALUE = "missing_value"  # field
    INVALID_VALUE = "invalid_value"  # value
    INVALID_NUMBER = "invalid_number"  # value; column, in a table
    AMBIGUOUS_NUMBER = "ambiguous_number"  # value; column, in a table
    INVALID_DATE = "invalid_date"  # value
    AMBIGUOUS_DATE = "ambiguous_date"  # value
    UNKNOWN_TYPE = "unknown_type"  # value
    UNREADABLE_ROW = "unreadable_row"
    QUANTITY_TRUNCATED = "quantity_truncated"
    # The row's figures contradict each other.
    AMOUNT_MISMATCH = "amount_mismatch"
    WITHHOLDING_EXCEEDS_AMOUNT = "withholding_exceeds_amount"
    # The file does not state a fact that the tax calculation needs.
    DIRECTION_REQUIRED = "direction_required"
    COST_REQUIRED = "cost_required"
    DESTINATION_REQUIRED = "destination_required"
    MARKET_VALUE_REQUIRED = "market_value_required"
    GROSS_AMOUNT_REQUIRED = "gross_amount_required"
    SPLIT_RATIO_REQUIRED = "split_ratio_required"
    UNKNOWN_CORPORATE_ACTION = "unknown_corporate_action"
    # The row's counterpart is not in the file.
    TRANSFER_SOURCE_MISSING = "transfer_source_missing"
    TRANSFER_TARGET_MISSING = "transfer_target_missing"
    UNMATCHED_WITHHOLDING = "unmatched_withholding"
    UNMATCHED_CANCELLATION = "unmatched_cancellation"
    # The row contradicts a recorded transaction.
    WITHHOLDING_DIFFERS = "withholding_differs"


class SkipReason(StrEnum):
    """Why a row yields no transaction."""

    MERGED = "merged"
    INTERNAL_TRANSFER = "internal_transfer"
    CURRENCY_CONVERSION = "currency_conversion"
    WALLET_TRANSFER = "wallet_transfer"
    RIGHTS_ALLOCATION = "rights_allocation"
    REPEATED_IN_FILE = "repeated_in_file"
    IN_TRADE_REPORT = "in_trade_report"
    NOT_EXECUTED = "not_executed"
    CANCELLED = "cancelled"
    ZERO_AMOUNT = "zero_amount"
    DERIVATIVE = "derivative"
    BOND = "bond"
    CURRENCY_TRADE = "currency_trade"
    PENSION_PLAN = "pension_plan"
    REWARD = "reward"


TAXABLE_OUTSIDE_REPORT = frozenset(
    {
        SkipReason.DERIVATIVE,
        SkipReason.BOND,
        SkipReason.CURRENCY_TRADE,
        SkipReason.PENSION_PLAN,
        SkipReason.REWARD,
    }
)


@dataclass(frozen=True, slots=True)
class RowError:
    code: RowErrorCode
    params: dict[str, str] = field(default_factory=dict)


def build_row_error(code: RowErrorCode, params: dict[str, str]) -> RowError:
    """Return an error whose `params`, which may quote a cell of any length, are truncated."""
    return RowError(code, {key: value[:MAX_PARAM_LENGTH] for key, value in params.items()})


class StatementError(Exception):
    """The file cannot be imported. Instances can be pickled across a process boundary."""

    def __init__(
        self, code: StatementErrorCode, message: str, params: dict[str, str] | None = None
    ) -> None:
        super().__init__(code, message, params)
        self.code = code
        self.message = message
        self.params = params or {}

    def __str__(self) -> str:
        return self.message


class InvalidRowError(Exception):
    """One row cannot be read or converted; `error` is the value to store on it."""

    def __init__(self, code: RowErrorCode, **params: str) -> None:
        super().__init__(code)
        self.error = build_row_error(code, params)
