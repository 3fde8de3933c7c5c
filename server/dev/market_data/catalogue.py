"""The instruments that the fake provider can find, with an illustrative price for each."""

from datetime import date

from plusvalo.domain.assets import AssetType
from plusvalo.providers.market_data.protocol import Listing

REFERENCE_DATE = date(2025, 1, 2)

# Ticker, name, ISIN, currency, price on REFERENCE_DATE. The type None is an index.
_ROWS: dict[AssetType | None, list[tuple[str, str, str | None, str, float]]] = {
    AssetType.SHARE: [
        ("SAN", "Banco Santander", "ES0113900J37", "EUR", 4.4),
        ("BBVA", "BBVA", "ES0113211835", "EUR", 9.4),
        ("IBE", "Iberdrola", "ES0144580Y14", "EUR", 13.4),
        ("ITX", "Inditex", "ES0148396007", "EUR", 50),
        ("REP", "Repsol", "ES0173516115", "EUR", 12),
        ("TEF", "Telefónica", "ES0178430E18", "EUR", 4),
        ("ASML", "ASML Holding", "NL0010273215", "EUR", 690),
        ("SHEL", "Shell", "GB00BP6MXD84", "GBX", 2520),
        ("NESN", "Nestlé", "CH0038863350", "CHF", 75),
        ("AAPL", "Apple", "US0378331005", "USD", 244),
        ("MSFT", "Microsoft", "US5949181045", "USD", 419),
        ("NVDA", "NVIDIA", "US67066G1040", "USD", 138),
        ("KO", "Coca-Cola", "US1912161007", "USD", 62),
    ],
    AssetType.ETF: [
        ("IWDA", "iShares Core MSCI World", "IE00B4L5Y983", "EUR", 105),
        ("VWCE", "Vanguard FTSE All-World", "IE00BK5BQT80", "EUR", 134),
        ("SXR8", "iShares Core S&P 500", "IE00B5BMR087", "EUR", 608),
    ],
    AssetType.FUND: [
        ("VGSI", "Vanguard Global Stock Index", "IE00B03HD191", "EUR", 52),
        ("AMWI", "Amundi Index MSCI World", "LU0996182563", "EUR", 345),
    ],
    AssetType.CRYPTO: [
        ("BTC", "Bitcoin", None, "EUR", 94_000),
        ("ETH", "Ethereum", None, "EUR", 3350),
        ("SOL", "Solana", None, "EUR", 200),
    ],
    None: [
        ("IBEX", "IBEX 35", None, "EUR", 11_700),
        ("SP500", "S&P 500", None, "USD", 5870),
        ("WORLD", "MSCI World", None, "USD", 3700),
    ],
}

LISTINGS = [
    Listing(
        quote_source_id=f"dev:{ticker}",
        name=name,
        currency=currency,
        type=asset_type,
        ticker=ticker,
        isin=isin,
    )
    for asset_type, rows in _ROWS.items()
    for ticker, name, isin, currency, _ in rows
]

# By ISIN or ticker, and currency.
REFERENCE_PRICES: dict[tuple[str | None, str], float] = {
    (isin or ticker, currency): price
    for rows in _ROWS.values()
    for ticker, _, isin, currency, price in rows
}
