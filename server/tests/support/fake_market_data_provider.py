from datetime import timedelta

from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.protocol import NewsFeed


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
