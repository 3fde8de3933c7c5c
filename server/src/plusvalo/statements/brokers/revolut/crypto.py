"""The crypto statement. Each amount names its own currency."""

from plusvalo.domain.assets import AssetType
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.layouts import TableLayout
from plusvalo.statements.fields.tables import Record, Table
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.amounts import remove_sign, set_figures
from plusvalo.statements.rules.coins import require_market_value, resolve_wallet_transfers
from plusvalo.statements.rules.legs import Leg, append_leg

LAYOUT = TableLayout(
    required={
        "date": "Date",
        "ticker": "Symbol",
        "type": "Type",
        "quantity": "Quantity",
        "price": "Price",
        "amount": "Value",
        "fees": "Fees",
    },
    numeric_keys=("quantity", "price", "amount", "fees"),
)


def parse_crypto(table: Table) -> list[StatementRow]:
    legs: list[Leg] = []
    rows = [_parse_record(record, legs) for record in table.records]
    resolve_wallet_transfers(legs)
    return rows


def _parse_record(record: Record, legs: list[Leg]) -> StatementRow:
    row = record.row
    row.description = record.get_text("type")
    row.asset = record.read_asset(AssetType.CRYPTO)
    set_figures(
        row,
        quantity=record.read_decimal("quantity"),
        amount=record.read_decimal("amount"),
        currency=record.find_unit("amount"),
    )
    match label := record.get_label("type"):
        case "buy" | "sell":
            row.type = "buy" if label == "buy" else "sell"
            row.fees = remove_sign(record.read_decimal("fees")) or None
            row.fee_currency = record.find_unit("fees") if row.fees else None
        case "staking reward":
            row.type = "staking_reward"
            if not row.amount:
                require_market_value(row)
        case "send" | "receive":
            append_leg(legs, row, is_incoming=label == "receive")
        case "stake" | "unstake":
            row.skip_reason = SkipReason.INTERNAL_TRANSFER
        case _:
            row.set_error(RowErrorCode.UNKNOWN_TYPE, value=row.description)
    return row
