from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.domain.assets import AssetType
from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.performance.prices import EMPTY_CLOSE_SERIES, CloseSeries
from plusvalo.domain.values import round_quantity
from plusvalo.features.fx_rates.service import load_fx_rates
from plusvalo.features.market_data.closes import load_close_series
from plusvalo.features.market_data.models import AssetLookupRecord, QuoteSourceRecord


@dataclass(frozen=True)
class CoinPrices:
    closes_by_symbol: Mapping[str, CloseSeries]
    fx_rates: FxRateTable

    def find_price_eur(self, symbol: str, day: date) -> Decimal | None:
        """Return the close of exactly `day`, since it becomes a tax figure, or None."""
        closes = self.closes_by_symbol.get(symbol.upper(), EMPTY_CLOSE_SERIES)
        observation = closes.find_observation(day.toordinal())
        rate = self.fx_rates.find_rate(closes.currency, day)
        if observation is None or observation.price.price_date != day or rate is None:
            return None
        return round_quantity(observation.price.value / rate.eur_rate)


def load_coin_prices(
    session: Session, context: AppContext, ledger: Ledger, symbols: Collection[str]
) -> CoinPrices:
    """Load the stored closes of `symbols`, without contacting the provider.

    A coin uses the source of the user's own asset, else one that a lookup by symbol has found.
    """
    upper_symbols = {symbol.upper() for symbol in symbols}
    ticker = func.upper(QuoteSourceRecord.ticker).label("symbol")
    rows = session.execute(
        select(ticker, QuoteSourceRecord.id)
        .where(QuoteSourceRecord.type == AssetType.CRYPTO, ticker.in_(upper_symbols))
        .where(exists().where(AssetLookupRecord.quote_source_id == QuoteSourceRecord.id))
        .order_by(QuoteSourceRecord.revision)
    )
    source_ids = {row.symbol: row.id for row in rows}
    for asset in ledger.assets.values():
        symbol = (asset.ticker or asset.name).upper()
        if asset.type == AssetType.CRYPTO and asset.quote_source_id and symbol in upper_symbols:
            source_ids[symbol] = asset.quote_source_id
    series = load_close_series(session, context, set(source_ids.values()))
    closes_by_symbol = {
        symbol: series[source_id] for symbol, source_id in source_ids.items() if source_id in series
    }
    return CoinPrices(closes_by_symbol, load_fx_rates(session, context))
