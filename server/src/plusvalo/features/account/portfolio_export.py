import re
from datetime import date
from uuid import UUID

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.languages import Language
from plusvalo.domain.ledger import Ledger
from plusvalo.features.ledger.reader import get_portfolio
from plusvalo.statements.template_writer import write_template


class PortfolioExportResponse(ApiModel):
    """A CSV file as a JSON string, because HTTP clients drop the byte order mark of a text body."""

    file_name: str
    content: str


def build_portfolio_export(
    ledger: Ledger, portfolio_id: UUID, language: Language, today: date
) -> PortfolioExportResponse:
    """Return the portfolio's transactions in the Plusvalo template."""
    name_words = re.findall(r"\w+", get_portfolio(ledger, portfolio_id).name.lower())
    content = write_template(
        (item.details for item in ledger.transactions if item.portfolio_id == portfolio_id),
        ledger.assets,
        {portfolio.id: portfolio.name for portfolio in ledger.portfolios.values()},
        language,
    )
    file_stem = "-".join(["plusvalo", *name_words, today.isoformat()])
    return PortfolioExportResponse(file_name=f"{file_stem}.csv", content=content.decode())
