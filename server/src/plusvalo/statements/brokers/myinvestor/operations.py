"""The operations list of Inversis. Amounts are net of fees and in the security's currency."""

from enum import Enum, auto

from plusvalo.domain.assets import AssetType
from plusvalo.domain.transactions import TransactionType
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import LabelClassifier
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import set_figures
from plusvalo.statements.rules.corporate_actions import pair_corporate_actions
from plusvalo.statements.rules.fund_transfers import classify_fund_operation, pair_fund_transfers
from plusvalo.statements.rules.legs import Leg, append_leg

# Three columns are named Operación: the trade date under Fechas, the number and the type.
LAYOUT = TableLayout(
    required={
        "date": "Fechas",
        "market": "Mercado",
        "isin": "ISIN",
        "name": "Valor",
        "quantity": "Títulos/NOMINAL",
        "currency": "Divisa",
        "price": "Precio Neto",
        "amount": "Importe neto",
    },
    relative={"id": ("market", -1), "type": ("market", 1)},
    relative_header_regex="operacion.*",
    numeric_keys=("quantity", "price", "amount"),
    ignored_labels=frozenset({"liquidacion"}),
)


class _ActionLeg(Enum):
    INCOMING = auto()
    OUTGOING = auto()


_KINDS = LabelClassifier[TransactionType | _ActionLeg | SkipReason](
    {
        r"\bp p\b": SkipReason.PENSION_PLAN,
        r"\brf\b": SkipReason.BOND,
        r"^alta dchos|^ejercicio derechos": SkipReason.RIGHTS_ALLOCATION,
        r"(split|equiparacion) alta$|^alta por canje": _ActionLeg.INCOMING,
        r"(split|equiparacion) baja$|^baja por canje": _ActionLeg.OUTGOING,
        r"^suscripcion liberada": "bonus_shares",
        r"^devol prima": "capital_return",
        r"^(suscripcion rv|compra)$": "buy",
        r"^venta$": "sell",
        r"^dividendo$": "dividend",
    }
)


def parse_operations(table: Table) -> list[StatementRow]:
    transfer_legs: list[Leg] = []
    action_legs: list[Leg] = []
    rows = [_parse_record(record, transfer_legs, action_legs) for record in table.records]
    return rows + pair_fund_transfers(transfer_legs) + pair_corporate_actions(action_legs)


def _parse_record(record: Record, transfer_legs: list[Leg], action_legs: list[Leg]) -> StatementRow:
    row = record.row
    row.description = record.get_text("type")
    row.row_id = record.get_identifier("id")
    is_fund = record.get_label("market").startswith("fondos")
    is_etf = "etf" in record.get_label("name").split()
    row.asset = record.read_asset(AssetType.FUND if is_fund and not is_etf else None)
    # Units × price can be several percent away from the amount, so the price is not used.
    set_figures(
        row,
        quantity=record.read_decimal("quantity"),
        amount=record.read_decimal("amount"),
        currency=record.read_currency("currency"),
    )
    match kind := _KINDS.classify_text(row.description):
        case None:
            classify_fund_operation(row, transfer_legs)
        case SkipReason():
            row.skip_reason = kind
        case _ActionLeg.INCOMING | _ActionLeg.OUTGOING:
            row.unit_price = record.read_decimal("price")
            append_leg(action_legs, row, kind is _ActionLeg.INCOMING)
        case "dividend":
            row.type = "dividend"
            row.set_error(RowErrorCode.GROSS_AMOUNT_REQUIRED)
        case _:
            row.type = kind
    return row
