"""Trade Republic's transaction export, trade confirmations and account statement."""

from plusvalo.statements.brokers.trade_republic import (
    cancellation,
    confirmation,
    statement,
    transactions,
)
from plusvalo.statements.formats import PdfFormat, TableFormat

_BANK_MARKER = r"(?i)trade republic bank"

FORMATS = (
    TableFormat(
        kind="transactions", layout=transactions.LAYOUT, parse_table=transactions.parse_transactions
    ),
    PdfFormat(
        kind="confirmation",
        markers=(_BANK_MARKER, confirmation.TITLE_REGEX),
        parse_pdf=confirmation.parse_confirmations,
    ),
    PdfFormat(
        kind="statement",
        markers=(_BANK_MARKER, "TRANSACCIONES DE CUENTA"),
        parse_pdf=statement.parse_account_statement,
        is_secondary=True,
    ),
    PdfFormat(
        kind="cancellation",
        markers=(_BANK_MARKER, cancellation.TITLE),
        parse_pdf=cancellation.parse_cancellations,
        is_secondary=True,
    ),
    PdfFormat(kind="other", markers=(_BANK_MARKER,), parse_pdf=None),
)
