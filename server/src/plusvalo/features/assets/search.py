import unicodedata

from plusvalo.domain.assets import Asset
from plusvalo.domain.ledger import Ledger


def normalize_search_text(text: str) -> str:
    """Remove case and accents, so that "telefonica" finds "Telefónica"."""
    characters = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in characters if not unicodedata.combining(character))


def search_assets(ledger: Ledger, query: str) -> list[Asset]:
    """Return the assets whose name, ticker, ISIN or alias contains `query`, sorted by name."""
    normalized_query = normalize_search_text(query.strip())
    matches = [
        asset
        for asset in ledger.assets.values()
        if any(
            normalized_query in normalize_search_text(text)
            for text in (asset.name, asset.ticker, asset.isin, *asset.aliases)
            if text
        )
    ]
    return sorted(matches, key=lambda asset: normalize_search_text(asset.name))
