from datetime import date, timedelta
from decimal import Decimal

from plusvalo.domain.assets import AssetType
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.protocol import Listing, NewsFeed

LISTED_ISIN = "ES0148396007"
LISTED_SOURCE_ID = "test:ITX"


class ScriptedMarketDataProvider:
    """Answers from `listings`, `closes` and `news`, which start empty, and records its calls."""

    def __init__(self):
        self.refresh_interval = timedelta(hours=1)
        self.benchmarks = []
        self.listings = []
        self.closes = {}
        self.news = {}
        self.is_failing = False
        self.calls = []

    def add_listing(self, close_by_date, **fields):
        """Add a listing, by default a share in euros with LISTED_ISIN, and return it."""
        defaults = {
            "quote_source_id": LISTED_SOURCE_ID,
            "name": "Inditex",
            "currency": "EUR",
            "type": AssetType.SHARE,
            "isin": LISTED_ISIN,
        }
        listing = Listing(**defaults | fields)
        self.listings.append(listing)
        self.set_closes(close_by_date, listing.quote_source_id)
        return listing

    def set_closes(self, close_by_date, quote_source_id=LISTED_SOURCE_ID):
        self.closes[quote_source_id] = {
            date.fromisoformat(day): Decimal(close) for day, close in close_by_date.items()
        }

    def search_listings(self, query):
        self._record_call("search_listings", query)
        return [item for item in self.listings if query.casefold() in item.name.casefold()]

    def find_listing(self, asset):
        identity = asset.isin or asset.ticker
        self._record_call("find_listing", identity)
        return next((item for item in self.listings if identity in (item.isin, item.ticker)), None)

    def fetch_closes(self, listing, start_date, end_date):
        self._record_call("fetch_closes", listing.quote_source_id, start_date)
        closes = self.closes.get(listing.quote_source_id, {})
        return {
            day: close for day, close in closes.items() if (start_date or day) <= day <= end_date
        }

    def fetch_news(self, listing, language, etag):
        self._record_call("fetch_news", listing.quote_source_id, language, etag)
        return NewsFeed(self.news.get((listing.quote_source_id, language), []), etag='"1"')

    def list_calls(self, method_name):
        return [arguments for name, arguments in self.calls if name == method_name]

    def _record_call(self, method_name, *arguments):
        self.calls.append((method_name, arguments))
        if self.is_failing:
            raise ProviderError("is_failing is set")
