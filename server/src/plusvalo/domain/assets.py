from dataclasses import dataclass
from enum import StrEnum

from plusvalo.domain.values import AssetId


class AssetType(StrEnum):
    SHARE = "share"
    ETF = "etf"
    FUND = "fund"
    CRYPTO = "crypto"


@dataclass(frozen=True, slots=True, kw_only=True)
class Asset:
    """One user's record of a security or coin.

    `has_one_year_window` is True when the asset is unlisted or listed only outside the EU and the
    US, and None until the user has answered. `country` overrides the ISIN's prefix as the source of
    income. `aliases` are the tickers and names that imports matched to this asset.
    """

    id: AssetId
    type: AssetType
    name: str
    currency: str
    isin: str | None = None
    ticker: str | None = None
    country: str | None = None
    has_one_year_window: bool | None = None
    quote_source_id: str | None = None
    aliases: tuple[str, ...] = ()

    def get_identity(self) -> str | None:
        """Return the value that is unique among a user's assets: the ISIN, or a coin's symbol."""
        if self.type == AssetType.CRYPTO:
            return f"crypto:{(self.ticker or self.name).upper()}"
        return self.isin

    def get_income_country(self) -> str | None:
        return self.country or (self.isin[:2] if self.isin else None)
