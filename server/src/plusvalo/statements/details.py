"""Conversion of a statement row to the domain's `TransactionDetails`."""

from decimal import Decimal
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from plusvalo.domain.transactions import DETAILS_ADAPTER, TransactionDetails
from plusvalo.domain.values import round_quantity
from plusvalo.statements.errors import InvalidRowError, RowError, RowErrorCode
from plusvalo.statements.rows import StatementRow

_PLACEHOLDER_ID = UUID(int=0)
_PRICED_TYPES = ("buy", "sell", "staking_reward")

# Fields with the same name and meaning in `StatementRow` and `TransactionDetails`.
SHARED_FIELDS = (
    "type",
    "trade_date",
    "execution_time",
    "quantity",
    "unit_price",
    "amount",
    "currency",
    "eur_rate",
    "fees",
    "fee_currency",
    "spanish_withholding",
    "foreign_withholding",
    "new_units",
    "old_units",
    "target_quantity",
    "market_value_eur",
    "cost_fraction",
    "order_id",
)


def build_details(
    row: StatementRow,
    asset_id: UUID | None = None,
    target_asset_id: UUID | None = None,
    target_portfolio_id: UUID | None = None,
) -> TransactionDetails:
    """Return the transaction that the fields of `row` describe, or raise `InvalidRowError`.

    `row.error` and `row.skip_reason` are not consulted. Fields that `row.type` lacks are ignored.
    """
    if row.type is None:
        raise InvalidRowError(RowErrorCode.MISSING_VALUE, field="type")
    values = {name: value for name in SHARED_FIELDS if (value := getattr(row, name)) is not None}
    for name, value in (
        ("asset_id", asset_id),
        ("target_asset_id", target_asset_id),
        ("target_portfolio_id", target_portfolio_id),
        ("kind", row.fee_kind),
    ):
        if value is not None:
            values[name] = value
    if row.type in _PRICED_TYPES and row.quantity:
        values.update(_derive_price_fields(row, row.quantity))
    try:
        return DETAILS_ADAPTER.validate_python(values)
    except ValidationError as error:
        raise _convert_validation_error(error) from error


def find_row_error(row: StatementRow) -> RowError | None:
    """Return why `build_details` would reject `row` once its references are resolved, or None."""
    try:
        build_details(
            row,
            _PLACEHOLDER_ID if row.asset else None,
            _PLACEHOLDER_ID if row.target_asset else None,
            _PLACEHOLDER_ID if row.target_portfolio_name else None,
        )
    except InvalidRowError as exception:
        return exception.error
    return None


def _derive_price_fields(row: StatementRow, quantity: Decimal) -> dict[str, Decimal]:
    """Return the quantity net of `row.fee_quantity`, the unit price and the gross amount."""
    if row.amount is not None:
        amount = row.amount
    elif row.unit_price is not None and row.fee_quantity:
        amount = round_quantity(quantity * row.unit_price)
    else:
        return {}
    unit_price = round_quantity(amount / quantity) if row.unit_price is None else row.unit_price
    if row.fee_quantity:
        quantity += row.fee_quantity if row.type == "sell" else -row.fee_quantity
    return {"quantity": quantity, "unit_price": unit_price, "gross_amount": amount}


def _convert_validation_error(error: ValidationError) -> InvalidRowError:
    first_error = error.errors()[0]
    match first_error["type"]:
        case "withholding_exceeds_amount":
            return InvalidRowError(RowErrorCode.WITHHOLDING_EXCEEDS_AMOUNT)
        case "asset_required":
            return InvalidRowError(RowErrorCode.MISSING_VALUE, field="asset")
        case "missing":
            field = to_camel(str(first_error["loc"][-1])).removesuffix("Id")
            return InvalidRowError(RowErrorCode.MISSING_VALUE, field=field)
        case _:
            return InvalidRowError(RowErrorCode.INVALID_VALUE, value=str(first_error["input"]))
