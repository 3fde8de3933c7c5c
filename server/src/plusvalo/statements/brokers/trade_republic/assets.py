import re

from plusvalo.domain.assets import AssetType
from plusvalo.statements.assets import build_asset_reference, infer_asset_type, is_isin
from plusvalo.statements.rows import AssetReference

# The PDFs give a coin a pseudo-ISIN that contains its ticker, such as XF000BTC0017.
_COIN_ISIN_PATTERN = re.compile(r"XF0*([A-Z1-9][A-Z]+)\d+")


def build_asset(symbol: str, name: str, asset_class: str = "") -> AssetReference | None:
    """Return the same reference for an asset whichever of the three reports names it."""
    symbol = symbol.upper()
    if coin_match := _COIN_ISIN_PATTERN.fullmatch(symbol):
        return build_asset_reference("", coin_match[1], name, AssetType.CRYPTO)
    if asset_class == "crypto":
        return build_asset_reference("", symbol, name, AssetType.CRYPTO)
    if not is_isin(symbol):
        # On a transfer or a card payment, `name` is the counterparty.
        return None
    if asset_class == "stock":
        return build_asset_reference(symbol, "", name, AssetType.SHARE)
    default_type = AssetType.ETF if asset_class == "fund" else AssetType.SHARE
    return build_asset_reference(symbol, "", name, infer_asset_type(symbol, "", name, default_type))
