"""Value types shared by the domain and the API, with the constraints that Pydantic enforces."""

from collections.abc import Hashable
from decimal import MAX_PREC, ROUND_HALF_UP, Context, Decimal
from functools import lru_cache
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

ZERO = Decimal(0)
ONE = Decimal(1)
CENT = Decimal("0.01")

MAX_DECIMAL_PLACES = 18
_SMALLEST_QUANTITY = ONE.scaleb(-MAX_DECIMAL_PLACES)
# The default context has 28 digits. A valid quantity has up to 33, and the largest valid amount,
# 10^15 units × 10^15 per unit / a rate of 10^-18, has 50 with its cents.
HIGH_PRECISION = Context(prec=57)
# `quantize` raises when its result has more digits than its context.
UNLIMITED_PRECISION = Context(prec=MAX_PREC, rounding=ROUND_HALF_UP)

JSON_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    serialize_by_alias=True,
    hide_input_in_errors=True,
)


def round_to_cents(amount: Decimal) -> Decimal:
    """Round `amount` half-up to two decimal places. Adding ZERO turns -0.00 into 0.00."""
    return UNLIMITED_PRECISION.quantize(amount, CENT) + ZERO


def round_quantity(quantity: Decimal) -> Decimal:
    """Round a computed `quantity` to MAX_DECIMAL_PLACES, so that a sale can state it exactly."""
    rounded = UNLIMITED_PRECISION.quantize(quantity, _SMALLEST_QUANTITY)
    return quantity if rounded == quantity else rounded


def format_decimal(value: Decimal) -> str:
    """Return `value` in positional notation; `str` would return `1E-8`."""
    return format(value, "f")


_SERIALIZER = PlainSerializer(format_decimal, return_type=str, when_used="json")

DecimalString = Annotated[Decimal, _SERIALIZER, WithJsonSchema({"type": "string"})]


def _reject_float(value: object) -> object:
    if isinstance(value, float):
        raise ValueError("a decimal must be a string, because a JSON number loses digits")
    return value


_BoundedDecimal = Annotated[
    Decimal, Field(lt=10**15, max_digits=34, decimal_places=MAX_DECIMAL_PLACES)
]
_FLOAT_CHECK = BeforeValidator(_reject_float)
_INPUT_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,15}(\.[0-9]{1,18})?$"})

NonNegativeDecimal = Annotated[
    _BoundedDecimal, Field(ge=0), _FLOAT_CHECK, _SERIALIZER, _INPUT_SCHEMA
]
PositiveDecimal = Annotated[_BoundedDecimal, Field(gt=0), _FLOAT_CHECK, _SERIALIZER, _INPUT_SCHEMA]
Fraction = Annotated[_BoundedDecimal, Field(ge=0, le=1), _FLOAT_CHECK, _SERIALIZER, _INPUT_SCHEMA]
PositiveFraction = Annotated[
    _BoundedDecimal, Field(gt=0, le=1), _FLOAT_CHECK, _SERIALIZER, _INPUT_SCHEMA
]


@lru_cache(maxsize=16_384)
def _intern_value(value: Hashable) -> Hashable:
    """Return one shared object for equal values, which saves memory and equality checks."""
    return value


INTERNED = AfterValidator(_intern_value)

AssetId = Annotated[UUID, INTERNED]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
# The check digit is not verified: brokers' files contain well-formed ISINs that fail it.
Isin = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{2}[A-Za-z0-9]{9}[0-9]$"
    ),
]
