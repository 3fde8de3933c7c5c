"""The known prices that a fake price series must pass through: those of the user's trades."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.holdings import remove_repeated_splits
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.transactions import (
    AssetConversion,
    Split,
    StakingReward,
    Trade,
    TransactionDetails,
)


@dataclass
class Anchors:
    """`prices` holds a value and its currency by date."""

    prices: dict[date, tuple[Decimal, str]] = field(default_factory=dict)
    splits: dict[date, Split] = field(default_factory=dict)


def collect_anchors(ledger: Ledger) -> dict[UUID, Anchors]:
    anchors: defaultdict[UUID, Anchors] = defaultdict(Anchors)
    for transaction in remove_repeated_splits(ledger.transactions):
        details = transaction.details
        if isinstance(details, Split):
            anchors[details.asset_id].splits[details.trade_date] = details
        for asset_id, value, currency in _list_prices(details):
            if value > 0:
                anchors[asset_id].prices[details.trade_date] = (value, currency)
    return dict(anchors)


def _list_prices(details: TransactionDetails) -> Iterator[tuple[UUID, Decimal, str]]:
    match details:
        case Trade():
            yield details.asset_id, details.get_gross_amount() / details.quantity, details.currency
        case StakingReward():
            yield details.asset_id, details.unit_price, details.currency
        case AssetConversion(market_value_eur=Decimal() as value_eur):
            yield details.asset_id, value_eur / details.quantity, "EUR"
            yield details.target_asset_id, value_eur / details.target_quantity, "EUR"
