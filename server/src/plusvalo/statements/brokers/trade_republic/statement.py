"""The account statement. It states only net cash, whose direction the running balance gives."""

import re
from decimal import Decimal

from plusvalo.statements.assets import ISIN_REGEX
from plusvalo.statements.brokers.trade_republic.assets import build_asset
from plusvalo.statements.brokers.trade_republic.statement_entries import Entry, find_entries
from plusvalo.statements.errors import RowErrorCode
from plusvalo.statements.fields.labels import LabelClassifier
from plusvalo.statements.fields.notices import NUMBER_REGEX, Notice, parse_spanish_decimal
from plusvalo.statements.readers.document import Document
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import set_figures
from plusvalo.statements.rules.cash import CashKind, CashRows
from plusvalo.statements.rules.products import classify_product_name

_OPENING_BALANCE_PATTERN = re.compile(rf"BALANCE INICIAL.*\n(?:.*\n)??\D*?({NUMBER_REGEX}) ?€")
_AMOUNTS_PATTERN = re.compile(
    rf"(?P<text>.*?)(?P<amount>\d[\d.]{{0,40}},\d\d) ?€ ?(?P<balance>{NUMBER_REGEX}) ?€"
)
_TRADE_REGEX = r"((?:Buy|Sell) trade|Savings plan execution|Ejecución .*?(?:Compra|Venta))"
_QUANTITY_REGEX = r"quantity: ?(\d{1,15}(?:\.\d{1,18})?)"
_TRADE_TYPE_PATTERN = re.compile(r"^(?:Comercio|Operar)\b")
_CREDIT_PATTERN = re.compile(r"Incoming|Ingreso|intereses|Recompensa|Dividend|Rendimientos")
_KINDS = LabelClassifier(
    {
        r"\btransaccion\b.*\btarjeta\b": (CashKind.TRANSFER, "Transacción con tarjeta"),
        r"\btransferencia\b": (CashKind.TRANSFER, "Transferencia"),
        r"\bintereses\b|\binterest payment\b": (CashKind.INTEREST, "Pago de intereses"),
        r"\bcash dividend\b|\brendimientos\b": (CashKind.DIVIDEND, "Rendimientos"),
        r"\brecompensa\b|\brecomendacion\b": (CashKind.REWARD, "Recompensa"),
        r"\bcomision\b": (CashKind.OTHER_FEE, "Comisión"),
    }
)


def parse_account_statement(document: Document) -> list[StatementRow]:
    opening_match = _OPENING_BALANCE_PATTERN.search(document.pdf_text)
    balance = parse_spanish_decimal(opening_match[1]) if opening_match else None
    cash_rows = CashRows()
    rows: list[StatementRow] = []
    for entry in find_entries(document.pdf_lines):
        notice, amount, balance = _read_entry(entry, balance)
        row = notice.row
        isin = notice.get_text(rf"\b({ISIN_REGEX})\b")
        if notice.find_match(_TRADE_REGEX) and isin:
            _read_trade(notice, isin, amount)
        else:
            # The description of an unknown row is not kept: it may name a counterparty.
            kind, row.description = _KINDS.classify_text(notice.text) or (None, "")
            row.asset = build_asset(isin, "")
            if kind is None:
                row.set_error(RowErrorCode.MISSING_VALUE, field="type")
            cash_rows.add_row(row, kind, amount, "EUR")
            if row.type in ("dividend", "dividend_reversal", "interest"):
                row.set_error(RowErrorCode.GROSS_AMOUNT_REQUIRED)
        rows.append(row)
    return cash_rows.merge_rows(rows)


def _read_entry(
    entry: Entry, previous_balance: Decimal | None
) -> tuple[Notice, Decimal | None, Decimal | None]:
    """Return the entry's text without its figures, its signed amount and the balance after it."""
    notice = Notice(entry.line_number, entry.date_text)
    notice.row.trade_date = notice.read_date("(.+)")
    lines = [_TRADE_TYPE_PATTERN.sub("", line) for line in entry.lines]
    matches = {
        index: match
        for index, line in enumerate(lines)
        if (match := _AMOUNTS_PATTERN.fullmatch(line))
    }
    amount = balance = None
    if len(matches) != 1:
        notice.row.set_error(RowErrorCode.UNREADABLE_ROW)
    for index, match in matches.items():
        balance = parse_spanish_decimal(match["balance"])
        change = None if previous_balance is None else balance - previous_balance
        lines[index], amount = _separate_amount(notice.row, match, change)
        if amount and amount != change and not _CREDIT_PATTERN.search(" ".join(lines)):
            amount = -amount
    notice.text = " ".join(" ".join(lines).split())
    return notice, amount, balance


def _separate_amount(
    row: StatementRow, match: re.Match[str], balance_change: Decimal | None
) -> tuple[str, Decimal | None]:
    """Return a line's text and its amount, which is signed only if `balance_change` confirms it."""
    follows_quantity_label = match["text"].rstrip().endswith("quantity:")
    if balance_change is not None:
        expected_text = f"{abs(balance_change):,.2f}".translate(str.maketrans(",.", ".,"))
        # A quantity that touches the amount reads as one number; the balance tells them apart.
        quantity_text = match["amount"].removesuffix(expected_text)
        if not quantity_text or (follows_quantity_label and quantity_text != match["amount"]):
            return match["text"] + quantity_text, balance_change
    if balance_change is not None or follows_quantity_label:
        row.set_error(RowErrorCode.AMOUNT_MISMATCH)
    is_number = re.fullmatch(NUMBER_REGEX, match["amount"])
    return match["text"], parse_spanish_decimal(match["amount"]) if is_number else None


def _read_trade(notice: Notice, isin: str, amount: Decimal | None) -> None:
    row = notice.row
    row.description = notice.get_text(_TRADE_REGEX)
    row.type = (
        "sell" if row.description.startswith("Sell") or row.description.endswith("Venta") else "buy"
    )
    quantity = notice.get_text(_QUANTITY_REGEX)
    name = notice.get_text(rf"{isin} (.*?),? quantity:")
    row.asset = build_asset(isin, name)
    row.skip_reason = classify_product_name(name)
    set_figures(
        row, quantity=Decimal(quantity) if quantity else None, amount=amount, currency="EUR"
    )
