"""Kraken's asset codes. Only the listed ones have a prefix: XTZ and ZETA are whole tickers."""

FIAT_CURRENCIES = frozenset({"EUR", "USD", "GBP", "CHF", "CAD", "AUD", "JPY", "AED"})

_TICKER_BY_CODE = {
    **{f"Z{currency}": currency for currency in ("EUR", "USD", "GBP", "CAD", "AUD", "JPY")},
    **{
        f"X{coin}": coin for coin in ("ETH", "ETC", "LTC", "MLN", "REP", "XLM", "XMR", "XRP", "ZEC")
    },
    "XXBT": "BTC",
    "XBT": "BTC",
    "XXDG": "DOGE",
    "XDG": "DOGE",
    "ETH2": "ETH",
}
_PREFIXED_CODE_LENGTH = 4
_QUOTE_CODES = (
    "PYUSD",
    "USDT",
    "USDC",
    "EURC",
    "DAI",
    "XBT",
    "BTC",
    "ETH",
    "DOT",
    "SOL",
    *sorted(FIAT_CURRENCIES),
)


def normalize_asset_code(code: str) -> str:
    """Return the ticker of `code`. `DOT.S` and `DOT28.S` are staked balances of DOT."""
    code, _, suffix = code.upper().partition(".")
    if suffix == "S":
        code = code.rstrip("0123456789")
    return _TICKER_BY_CODE.get(code, code)


def split_pair(pair: str) -> tuple[str, str] | None:
    """Return the tickers of the base and the quote asset, or None for an unknown quote asset."""
    pair = pair.upper()
    base, separator, quote = pair.partition("/")
    if not separator:
        base, quote = pair[:_PREFIXED_CODE_LENGTH], pair[_PREFIXED_CODE_LENGTH:]
        is_prefixed = base in (*_TICKER_BY_CODE, "USDT") and quote in _TICKER_BY_CODE
        if not is_prefixed:
            quote = next(filter(pair.endswith, _QUOTE_CODES), "")
            base = pair.removesuffix(quote)
    return (normalize_asset_code(base), normalize_asset_code(quote)) if base and quote else None
