"""DEGIRO's Transactions and Account reports. A PDF is converted to the table of its CSV."""

from plusvalo.statements.brokers.degiro import account, pdf, transactions
from plusvalo.statements.formats import PdfFormat, TableFormat

FORMATS = (
    TableFormat(
        kind="transactions",
        layout=transactions.LAYOUT,
        parse_table=transactions.parse_transactions,
        is_newest_first=True,
    ),
    TableFormat(
        kind="account",
        layout=account.LAYOUT,
        parse_table=account.parse_account,
        is_newest_first=True,
        is_secondary=True,
    ),
    PdfFormat(
        kind="transactions",
        markers=(r"Transacciones de \d\d-", r"(?i)degiro|Fecha Hora Producto"),
        parse_pdf=pdf.parse_transactions_pdf,
        is_newest_first=True,
    ),
    PdfFormat(
        kind="account",
        markers=(r"Estado de cuenta de \d\d-", r"(?i)degiro|Fecha Hora Fecha valor"),
        parse_pdf=pdf.parse_account_pdf,
        is_newest_first=True,
        is_secondary=True,
    ),
    TableFormat(kind="portfolio", layout=transactions.PORTFOLIO_LAYOUT, parse_table=None),
    PdfFormat(kind="other", markers=(r"www\.degiro\.",), parse_pdf=None),
)
