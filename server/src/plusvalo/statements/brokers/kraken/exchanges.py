"""An exchange of one asset for another, which both of Kraken's files describe."""

from dataclasses import dataclass
from decimal import Decimal

from plusvalo.domain.assets import AssetType
from plusvalo.statements.assets import build_asset_reference
from plusvalo.statements.brokers.kraken.symbols import FIAT_CURRENCIES
from plusvalo.statements.errors import SkipReason
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.coins import require_market_value


@dataclass(slots=True)
class Side:
    """A signed `amount` of one asset, before its `fee` in that asset."""

    row: StatementRow
    ticker: str
    amount: Decimal
    fee: Decimal

    @property
    def is_fiat(self) -> bool:
        return self.ticker in FIAT_CURRENCIES

    def set_coin_fields(self) -> None:
        self.row.asset = build_asset_reference(ticker=self.ticker, asset_type=AssetType.CRYPTO)
        self.row.quantity = abs(self.amount)
        self.row.fee_quantity = self.fee or None


def set_exchange(first: Side, second: Side) -> None:
    """Make each coin side a purchase or a sale. A swap of two coins is both."""
    for side, other in ((first, second), (second, first)):
        row = side.row
        if side.is_fiat:
            row.skip_reason = SkipReason.CURRENCY_TRADE if other.is_fiat else SkipReason.MERGED
            row.amount, row.currency = abs(side.amount), side.ticker
            continue
        side.set_coin_fields()
        row.type = "buy" if side.amount > 0 else "sell"
        row.error = row.error or other.row.error
        if other.is_fiat:
            row.amount, row.currency, row.fees = abs(other.amount), other.ticker, other.fee or None
        else:
            row.swap_id = str(first.row.line_number)
            require_market_value(row)
