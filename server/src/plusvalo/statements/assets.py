"""Asset references, and the inference of an asset's type from its name."""

import re
import unicodedata
from functools import lru_cache

from plusvalo.domain.assets import AssetType
from plusvalo.statements.fields.labels import normalize_label
from plusvalo.statements.rows import AssetReference

# The check digit is not verified: brokers' files contain well-formed ISINs that fail it.
ISIN_REGEX = r"[A-Z]{2}[A-Z0-9]{9}[0-9]"

_ISIN_PATTERN = re.compile(ISIN_REGEX)
_MAX_NAME_LENGTH = 200
_COIN_TICKERS = frozenset({"BTC", "ETH", "XRP", "DOGE", "USDT", "USDC"})
_FUND_DOMICILES = ("IE", "LU")
_ETF_PATTERN = re.compile(r"\b(etf|etc|etp|etn)\b")
_FUND_PATTERN = re.compile(r"\b(fund|fondo|fonds|fd|sicav|idx|fi$)\b")
_ETF_HINT_PATTERN = re.compile(
    r"\b(ishares|xtrackers|spdr|lyxor|vanguard|amundi|invesco|wisdomtree|vaneck|ucits|acc|dist)\b"
)


def is_isin(text: str) -> bool:
    return _ISIN_PATTERN.fullmatch(text.upper()) is not None


@lru_cache(maxsize=4096)
def build_asset_reference(
    isin: str = "", ticker: str = "", name: str = "", asset_type: AssetType | None = None
) -> AssetReference | None:
    """Return a reference, or None if the arguments are empty. A malformed `isin` is dropped."""
    isin = isin.upper() if is_isin(isin) else ""
    ticker = unicodedata.normalize("NFKC", ticker).upper()
    if asset_type is AssetType.CRYPTO or ticker.removesuffix(".") in _COIN_TICKERS:
        # A share keeps its final period, which tells London's `BA.` from New York's `BA`.
        ticker = ticker.removesuffix(".")
    name = " ".join(unicodedata.normalize("NFC", name).split())[:_MAX_NAME_LENGTH]
    if not (isin or ticker or name):
        return None
    return AssetReference(
        type=asset_type or infer_asset_type(isin, ticker, name),
        isin=isin or None,
        ticker=ticker or None,
        name=name or None,
    )


def infer_asset_type(
    isin: str, ticker: str, name: str, default: AssetType = AssetType.SHARE
) -> AssetType:
    label = normalize_label(name)
    if _ETF_PATTERN.search(label):
        return AssetType.ETF
    if _FUND_PATTERN.search(label):
        return AssetType.FUND
    if (not isin or isin.startswith(_FUND_DOMICILES)) and _ETF_HINT_PATTERN.search(label):
        return AssetType.ETF
    if not isin and ticker in _COIN_TICKERS:
        return AssetType.CRYPTO
    return default


def get_asset_key(asset: AssetReference | None) -> str | None:
    """Return the value that identifies `asset` among the rows of one file."""
    return (asset.isin or asset.ticker or asset.name) if asset else None
