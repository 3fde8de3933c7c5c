"""The Account report: every cash movement, with the trades described in free text."""

import re
from decimal import Decimal
from functools import partial

from plusvalo.statements.brokers.degiro.transactions import ORDER_ID_HEADERS, get_order_id
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import LabelClassifier
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.numbers import DecimalMark, find_decimal_marks, parse_decimal
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import check_gross_amount, remove_sign, set_figures
from plusvalo.statements.rules.cash import CashKind, CashRows
from plusvalo.statements.rules.commissions import merge_commissions
from plusvalo.statements.rules.corporate_actions import pair_corporate_actions
from plusvalo.statements.rules.legs import Leg, append_leg
from plusvalo.statements.rules.products import classify_product_name, classify_trade

# The column named Variación holds the currency, and the unnamed one after it the amount.
LAYOUT = TableLayout(
    required={
        "date": "Fecha|Date|Data|Datum",
        "time": "Hora|Time|Tijd",
        "value_date": "Fecha valor|Value date|Data Valor|Valutadatum",
        "name": "Producto|Product|Produto",
        "isin": "ISIN",
        "description": "Descripción|Description|Descrição|Omschrijving",
        "currency": "Variación|Change|Mudança|Mutatie",
    },
    optional={"order_id": ORDER_ID_HEADERS},
    relative={"amount": ("currency", 1), "shifted_order_id": ("order_id", 1)},
    numeric_keys=("amount",),
    wrapping_keys=("name", "description", "order_id", "shifted_order_id"),
)

_KINDS = LabelClassifier[CashKind | SkipReason](
    {
        r"cambio de divisa|^fx (credit|debit|withdrawal|deposit)|^valuta (credit|debit)ering"
        r"|(credito|levantamento) de divisa": SkipReason.CURRENCY_CONVERSION,
        r"cash sweep|^transferir (a|desde) su cuenta|^transfer (to|from) your cash|^overboeking"
        r"|fondos? del mercado monetario|money market fund|geldmarktfonds": (
            SkipReason.INTERNAL_TRANSFER
        ),
        # A commission is merged into its trade, or else left to the Transactions report.
        r"costes de transaccion|transaction (and or third|fee|costs)|transactiekosten"
        r"|comissoes de transacao": SkipReason.IN_TRADE_REPORT,
        r"transaction tax|impuesto (de|sobre) transacc|stamp duty|transactiebelasting": (
            CashKind.TRANSACTION_TAX
        ),
        r"^retencion del dividendo|^dividend tax|^dividendbelasting|^imposto sobre dividendo": (
            CashKind.DIVIDEND_WITHHOLDING
        ),
        r"^dividendo?$": CashKind.DIVIDEND,
        r"conectividad|connection fee|aansluitingskosten": CashKind.OTHER_FEE,
        r"^(flatex )?interest?\b|^rente\b|^juros|prestamo de valores|securities lending": (
            CashKind.INTEREST
        ),
        r"^(ingreso|retirada|deposito|levantamento)$|\b(deposit|withdrawal|(terug)?storting)$": (
            CashKind.TRANSFER
        ),
    }
)

_PURCHASE_VERBS = ("compra", "buy", "koop")
_TRADE_PATTERN = re.compile(
    r"(?:(?P<action>[^:@\d]+): ?)?(?P<verb>compra|buy|koop|venta|venda|sell|verkoop)? ?"
    r"(?P<quantity>\d[\d.,]*) [^@]*@ ?(?P<price>\d[\d.,]*)(?P<suffix> .*)",
    re.IGNORECASE,
)


def parse_account(table: Table) -> list[StatementRow]:
    cash_rows = CashRows()
    legs: list[Leg] = []
    rows = [_parse_record(record, cash_rows, legs) for record in table.records]
    commissions = [row for row in rows if row.skip_reason is SkipReason.IN_TRADE_REPORT]
    merge_commissions(rows, commissions)
    return cash_rows.merge_rows(rows) + pair_corporate_actions(legs)


def _parse_record(record: Record, cash_rows: CashRows, legs: list[Leg]) -> StatementRow:
    row = record.row
    row.description = " ".join(record.get_text("description").split())
    row.order_id = get_order_id(record)
    amount, currency = record.read_decimal("amount"), record.read_currency("currency")
    if record.get_label("isin") != "nlflatexacnt":
        row.asset = record.read_asset()
    name = record.get_text("name")
    trade_match = _TRADE_PATTERN.fullmatch(row.description)
    label = (trade_match["action"] or "") if trade_match else row.description
    kind = classify_product_name(name) or _KINDS.classify_text(label)
    if trade_match and kind is None:
        _read_trade_figures(row, trade_match, amount, currency)
        row.skip_reason = classify_trade(row, name)
        if row.skip_reason is None:
            _set_direction(row, trade_match, amount, legs)
        return row
    if kind in (CashKind.DIVIDEND, CashKind.DIVIDEND_WITHHOLDING):
        # A correction is booked days later, but keeps the payment's value date.
        row.trade_date = record.read_timestamp("value_date")[0] or row.trade_date
    elif kind is SkipReason.IN_TRADE_REPORT and (amount is None or amount > 0):
        kind = CashKind.OTHER_FEE
    elif kind is SkipReason.IN_TRADE_REPORT and row.error:
        return row
    cash_rows.add_row(row, kind, amount, currency)
    return row


def _read_trade_figures(
    row: StatementRow, match: re.Match[str], amount: Decimal | None, currency: str | None
) -> None:
    """Read the numbers of a description. They follow its language, not the file's columns."""
    is_english = (match["verb"] or "").lower() in ("buy", "sell")
    marks = find_decimal_marks([match["quantity"], match["price"]])
    default_mark: DecimalMark = "." if is_english else ","
    mark = marks.pop() if len(marks) == 1 else default_mark
    parse_number = partial(parse_decimal, find_mark=lambda: mark)
    set_figures(
        row,
        quantity=row.parse_value(match["quantity"], parse_number),
        unit_price=row.parse_value(match["price"], parse_number),
        currency="GBX" if "GBX" in match["suffix"].upper() else currency,
    )
    if currency != "GBX":
        # The cash of a trade priced in pence is normally stated in pounds.
        row.amount = remove_sign(amount)


def _set_direction(
    row: StatementRow, match: re.Match[str], amount: Decimal | None, legs: list[Leg]
) -> None:
    check_gross_amount(row)
    verb = (match["verb"] or "").lower()
    if verb and not match["action"] and row.unit_price != 0:
        row.type = "buy" if verb in _PURCHASE_VERBS else "sell"
    elif verb:
        append_leg(legs, row, is_incoming=verb in _PURCHASE_VERBS)
    elif amount:
        append_leg(legs, row, is_incoming=amount < 0)
    else:
        row.set_error(RowErrorCode.UNKNOWN_CORPORATE_ACTION)
