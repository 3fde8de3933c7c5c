from collections.abc import Iterator, Mapping
from datetime import date
from decimal import Decimal

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlalchemy.orm import Session

_SELECT_JSON_BY_CURRENCY = text("""
    SELECT currency, CAST(json_object_agg(fixing_date, CAST(eur_rate AS text)) AS text) AS content
    FROM fx_rates GROUP BY currency
""")
_FIXINGS_ADAPTER = TypeAdapter(dict[date, Decimal])


class LazyFixings(Mapping[str, Mapping[date, Decimal]]):
    """Fixings by currency and date. A currency is parsed at first use, since most have no user."""

    def __init__(self, json_by_currency: Mapping[str, str]) -> None:
        self._json_by_currency = json_by_currency
        self._parsed: dict[str, Mapping[date, Decimal]] = {}

    def __getitem__(self, currency: str) -> Mapping[date, Decimal]:
        if currency not in self._parsed:
            content = self._json_by_currency[currency]
            self._parsed[currency] = _FIXINGS_ADAPTER.validate_json(content)
        return self._parsed[currency]

    def __iter__(self) -> Iterator[str]:
        return iter(self._json_by_currency)

    def __len__(self) -> int:
        return len(self._json_by_currency)


def read_fixings(session: Session) -> LazyFixings:
    rows = session.execute(_SELECT_JSON_BY_CURRENCY)
    return LazyFixings({row.currency: row.content for row in rows})
