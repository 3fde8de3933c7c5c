"""A MarketDataProvider for development and the demo. Its prices and headlines are invented."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.market_data.anchors import Anchors, collect_anchors
from dev.market_data.catalogue import LISTINGS, REFERENCE_DATE, REFERENCE_PRICES
from dev.market_data.random_walk import generate_closes
from plusvalo.context import AppContext
from plusvalo.domain.assets import Asset
from plusvalo.domain.languages import Language
from plusvalo.domain.performance.rates import ValuationRates
from plusvalo.features.assets.search import normalize_search_text
from plusvalo.features.fx_rates.service import load_fx_rates
from plusvalo.features.ledger.models import AssetRecord
from plusvalo.features.ledger.reader import load_ledger
from plusvalo.features.market_data.jobs import publish_prices_event
from plusvalo.features.market_data.models import QuoteSourceRecord
from plusvalo.features.market_data.price_refresh import update_closes
from plusvalo.features.users.models import UserRecord
from plusvalo.providers.market_data.protocol import Listing, NewsFeed, NewsItem

_INDEX_START_DATE = date(2000, 1, 1)
_HISTORY_BEFORE_FIRST_ANCHOR = timedelta(days=370)

_SPANISH_HEADLINES = (
    "Ejemplo: la semana de {name} en cinco claves",
    "Ejemplo: qué hay que saber sobre {name} este trimestre",
)
_ENGLISH_HEADLINES = (
    "Sample: the week of {name} in five points",
    "Sample: what to know about {name} this quarter",
)


class FakeMarketDataProvider:
    """Gives each asset with an ISIN or coin symbol its own series, through its trade prices.

    Assign `context` once it exists: the provider reads those trades from the database.
    """

    context: AppContext

    def __init__(self) -> None:
        self.refresh_interval = timedelta(hours=1)
        self.benchmarks: Sequence[Listing] = [item for item in LISTINGS if item.type is None]
        self._used_anchors: dict[str, Anchors] = {}
        self._checked_revisions: dict[UUID, int] = {}

    def search_listings(self, query: str) -> list[Listing]:
        return [
            listing
            for listing in LISTINGS
            if listing.type is not None
            and normalize_search_text(query)
            in normalize_search_text(f"{listing.name} {listing.ticker} {listing.isin or ''}")
        ]

    def find_listing(self, asset: Asset) -> Listing | None:
        return Listing(
            quote_source_id=f"dev:{asset.id}",
            name=asset.name,
            currency=asset.currency,
            type=asset.type,
            ticker=asset.ticker,
            isin=asset.isin,
        )

    def fetch_closes(
        self, listing: Listing, start_date: date | None, end_date: date
    ) -> dict[date, Decimal]:
        with self.context.session_factory() as session:
            anchors = self._load_anchors(session, listing.quote_source_id)
            rates = ValuationRates(load_fx_rates(session, self.context))
        if anchors != self._used_anchors.get(listing.quote_source_id):
            self._used_anchors[listing.quote_source_id] = anchors
            start_date = None
        prices = {
            day: float(converted_value)
            for day, (value, currency) in anchors.prices.items()
            if (converted_value := rates.convert_amount(value, currency, listing.currency, day))
        }
        identity = listing.isin or listing.ticker
        if not prices and (identity, listing.currency) in REFERENCE_PRICES:
            prices = {REFERENCE_DATE: REFERENCE_PRICES[identity, listing.currency]}
        if not prices:
            return {}
        first_date = (
            min(prices) - _HISTORY_BEFORE_FIRST_ANCHOR if listing.type else _INDEX_START_DATE
        )
        seed = identity or listing.name
        splits = anchors.splits.values()
        return generate_closes(
            seed, listing.type, prices, splits, start_date or first_date, end_date
        )

    def fetch_news(self, listing: Listing, language: Language, etag: str | None) -> NewsFeed:
        is_english = language == Language.ENGLISH
        midnight = datetime.combine(self.context.clock.get_today(), time.min, UTC)
        headlines = _ENGLISH_HEADLINES if is_english else _SPANISH_HEADLINES
        items = [
            NewsItem(
                id=f"{listing.name}/{midnight:%Y-%m}/{index}",
                title=headline.format(name=listing.name),
                url="https://example.com/",
                publisher="Illustrative news" if is_english else "Noticia ilustrativa",
                published_at=midnight - timedelta(days=3 * index, hours=len(listing.name)),
            )
            for index, headline in enumerate(headlines)
        ]
        return NewsFeed(items)

    def update_anchored_closes(self) -> None:
        """Regenerate each series whose asset has gained, lost or changed a trade or split."""
        with self.context.session_factory() as session:
            users = session.execute(select(UserRecord.id, UserRecord.ledger_revision)).all()
        for user_id, revision in users:
            if self._checked_revisions.get(user_id) == revision:
                continue
            listings = self._list_outdated_listings(user_id)
            changes = [update_closes(self.context, self, listing, None) for listing in listings]
            if any(changes):
                publish_prices_event(self.context, user_id)
            self._checked_revisions[user_id] = revision

    def _list_outdated_listings(self, user_id: UUID) -> list[Listing]:
        source_ids = select(AssetRecord.quote_source_id).filter_by(user_id=user_id)
        query = select(QuoteSourceRecord).where(QuoteSourceRecord.id.in_(source_ids))
        with self.context.session_factory() as session:
            return [
                record.build_listing()
                for record in session.scalars(query).all()
                if self._load_anchors(session, record.id) != self._used_anchors.get(record.id)
            ]

    def _load_anchors(self, session: Session, quote_source_id: str) -> Anchors:
        query = select(AssetRecord.user_id, AssetRecord.id).order_by(AssetRecord.id)
        anchors = Anchors()
        for user_id, asset_id in session.execute(query.filter_by(quote_source_id=quote_source_id)):
            snapshot = load_ledger(session, self.context, user_id)
            anchors_by_asset = snapshot.results.get_or_compute(
                "price_anchors", partial(collect_anchors, snapshot.ledger)
            )
            asset_anchors = anchors_by_asset.get(asset_id, Anchors())
            anchors.prices |= asset_anchors.prices
            anchors.splits |= asset_anchors.splits
        return anchors
