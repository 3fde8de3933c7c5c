"""The sample history behind the demo and the sample login. Its prices are illustrative.

transactions.csv has the API's field names. A row with `daysAgo` is dated relative to today, which
keeps the Cellnex two-month window open. The Telefónica repurchase breaches its window.
"""

import csv
from datetime import date, timedelta
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.domain.assets import Asset, AssetType
from plusvalo.domain.portfolios import Portfolio
from plusvalo.domain.transactions import DETAILS_ADAPTER, Transaction
from plusvalo.features.ledger.writer import lock_ledger

PORTFOLIO_NAMES = {"shares": "Acciones", "long-term": "Largo plazo"}

# By slug: type, name, currency, ticker, ISIN.
ASSETS = {
    "apple": (AssetType.SHARE, "Apple", "USD", "AAPL", "US0378331005"),
    "cellnex": (AssetType.SHARE, "Cellnex", "EUR", "CLNX", "ES0105066007"),
    "iberdrola": (AssetType.SHARE, "Iberdrola", "EUR", "IBE", "ES0144580Y14"),
    "inditex": (AssetType.SHARE, "Inditex", "EUR", "ITX", "ES0148396007"),
    "telefonica": (AssetType.SHARE, "Telefónica", "EUR", "TEF", "ES0178430E18"),
    "world-etf": (AssetType.ETF, "iShares Core MSCI World", "EUR", "IWDA", "IE00B4L5Y983"),
    "amundi-fund": (AssetType.FUND, "Amundi Index MSCI World", "EUR", None, "LU0996182563"),
    "vanguard-fund": (AssetType.FUND, "Vanguard Global Stock Index", "EUR", None, "IE00B03HD191"),
    "bitcoin": (AssetType.CRYPTO, "Bitcoin", "EUR", "BTC", None),
}


def get_sample_id(slug: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"plusvalo:sample:{slug}")


def _build_transaction(sequence: int, row: dict[str, str], today: date) -> Transaction:
    fields = {name: value for name, value in row.items() if value}
    portfolio_id = get_sample_id(fields.pop("portfolio"))
    if "daysAgo" in fields:
        fields["tradeDate"] = str(today - timedelta(days=int(fields.pop("daysAgo"))))
    for name in ("asset", "targetAsset"):
        if name in fields:
            fields[f"{name}Id"] = str(get_sample_id(fields.pop(name)))
    details = DETAILS_ADAPTER.validate_python(fields)
    return Transaction(get_sample_id(f"transaction-{sequence}"), portfolio_id, sequence, details)


def write_sample_history(session: Session, context: AppContext, user_id: UUID) -> None:
    """Store the history with fixed ids, so only one user of a database can have it."""
    writer = lock_ledger(session, context, user_id)
    for slug, name in PORTFOLIO_NAMES.items():
        writer.save_portfolio(Portfolio(id=get_sample_id(slug), name=name))
    writer.save_assets(
        [
            Asset(
                id=get_sample_id(slug),
                type=asset_type,
                name=name,
                currency=currency,
                ticker=ticker,
                isin=isin,
            )
            for slug, (asset_type, name, currency, ticker, isin) in ASSETS.items()
        ]
    )
    lines = Path(__file__).with_name("transactions.csv").read_text(encoding="utf-8").splitlines()
    rows = enumerate(csv.DictReader(lines), start=1)
    writer.write_transactions(
        [_build_transaction(sequence, row, writer.today) for sequence, row in rows]
    )
