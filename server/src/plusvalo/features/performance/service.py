from collections.abc import Collection, Iterable, Mapping
from uuid import UUID

from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.domain.assets import Asset
from plusvalo.domain.performance.history import MarketPrices
from plusvalo.domain.performance.prices import CloseSeries, Price
from plusvalo.domain.performance.tracker import Tracker
from plusvalo.features.fx_rates.service import load_fx_rates
from plusvalo.features.ledger.cache import LedgerSnapshot
from plusvalo.features.market_data.closes import load_close_series
from plusvalo.features.market_data.user_data import load_manual_prices


def load_tracker(session: Session, context: AppContext, snapshot: LedgerSnapshot) -> Tracker:
    """Return all of the user's figures, without contacting the provider."""
    return _load_cached_tracker(session, context, snapshot, quoted_asset_ids=None)


def load_current_prices(
    session: Session,
    context: AppContext,
    snapshot: LedgerSnapshot,
    asset_ids: Collection[UUID],
    portfolio_id: UUID | None,
) -> dict[UUID, Price | None]:
    """Return today's prices in the portfolio's tax scope, without replaying the whole ledger."""
    tracker = _load_cached_tracker(session, context, snapshot, frozenset(asset_ids))
    quotes = {asset_id: tracker.find_quote(asset_id, portfolio_id) for asset_id in asset_ids}
    return {asset_id: quote.price if quote else None for asset_id, quote in quotes.items()}


def _load_cached_tracker(
    session: Session,
    context: AppContext,
    snapshot: LedgerSnapshot,
    quoted_asset_ids: frozenset[UUID] | None,
) -> Tracker:
    """The result is cached until the ledger, a rate, one of its closes or the date changes."""
    today = context.clock.get_today()
    fx_rates = load_fx_rates(session, context)
    assets = snapshot.ledger.assets.values()
    source_ids = {asset.quote_source_id for asset in assets if asset.quote_source_id}
    closes = select_asset_closes(assets, load_close_series(session, context, source_ids))

    def build_tracker() -> Tracker:
        market_prices = MarketPrices(closes, load_manual_prices(session, [snapshot.user_id]))
        return Tracker(snapshot.ledger, market_prices, fx_rates, today, quoted_asset_ids)

    # A series compares by identity, and each revision of a source is a new object.
    version = (today, fx_rates.revision, *closes.values())
    return snapshot.results.get_or_compute(("tracker", quoted_asset_ids), build_tracker, version)


def select_asset_closes(
    assets: Iterable[Asset], series_by_source_id: Mapping[str, CloseSeries]
) -> dict[UUID, CloseSeries]:
    return {
        asset.id: series_by_source_id[asset.quote_source_id]
        for asset in assets
        if asset.quote_source_id and asset.quote_source_id in series_by_source_id
    }


def load_benchmark_closes(session: Session, context: AppContext) -> dict[str, CloseSeries]:
    """Return the stored closes of each configured index, by its name."""
    provider = context.providers.market_data_provider
    benchmarks = provider.benchmarks if provider else []
    series = load_close_series(session, context, [item.quote_source_id for item in benchmarks])
    return {
        item.name: series[item.quote_source_id]
        for item in benchmarks
        if item.quote_source_id in series
    }
