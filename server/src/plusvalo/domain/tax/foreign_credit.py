"""Income by country and the credit for tax withheld abroad (art. 80)."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from plusvalo.domain.assets import Asset
from plusvalo.domain.tax.arithmetic import ZERO_EUR, round_amount
from plusvalo.domain.tax.totals import Totals, TotalsByAsset, sum_totals

_ASSUMED_TREATY_RATE = Decimal("0.15")

# The most that each double taxation treaty lets the source country keep of a dividend.
_TREATY_RATE_BY_COUNTRY = {
    **dict.fromkeys(
        ["US", "DE", "FR", "NL", "CH", "IT", "PT", "BE", "LU", "CA", "SE", "NO", "FI"],
        Decimal("0.15"),
    ),
    "GB": Decimal("0.10"),
    "CN": Decimal("0.10"),
    "JP": Decimal("0.05"),
}


@dataclass(frozen=True, slots=True)
class CountryIncome:
    """`country` is None when unknown. `treaty_rate` is None when nothing was withheld abroad."""

    country: str | None
    gross_eur: Decimal
    spanish_withholding_eur: Decimal
    foreign_withholding_eur: Decimal
    treaty_rate: Decimal | None
    credit_eur: Decimal

    @property
    def is_treaty_rate_assumed(self) -> bool:
        return self.treaty_rate is not None and self.country not in _TREATY_RATE_BY_COUNTRY

    @property
    def uncredited_eur(self) -> Decimal:
        return max(ZERO_EUR, self.foreign_withholding_eur - self.credit_eur)


def compute_country_income(
    totals_by_asset: TotalsByAsset,
    assets: Mapping[UUID, Asset],
    tax_eur: Decimal,
    average_rate: Decimal,
) -> list[CountryIncome]:
    """Return the countries by descending income. Their credits never add up to above `tax_eur`."""
    countries: list[CountryIncome] = []
    remaining_tax_eur = tax_eur
    for country, totals in _sum_by_country(totals_by_asset, assets):
        gross_eur, withheld_eur = totals.gross_income_eur, totals.foreign_withholding_eur
        treaty_rate = _TREATY_RATE_BY_COUNTRY.get(country or "", _ASSUMED_TREATY_RATE)
        # Only income taxed abroad counts (art. 80.1.b). A reversal may state no withholding.
        taxed_eur = min(gross_eur, totals.foreign_taxed_income_eur)
        limit_eur = round_amount(taxed_eur * min(treaty_rate, average_rate))
        credit_eur = max(ZERO_EUR, min(withheld_eur, limit_eur, remaining_tax_eur))
        remaining_tax_eur -= credit_eur
        countries.append(
            CountryIncome(
                country=country,
                gross_eur=gross_eur,
                spanish_withholding_eur=totals.income_withholding_eur,
                foreign_withholding_eur=withheld_eur,
                treaty_rate=treaty_rate if withheld_eur > 0 else None,
                credit_eur=credit_eur,
            )
        )
    return countries


def _sum_by_country(
    totals_by_asset: TotalsByAsset, assets: Mapping[UUID, Asset]
) -> list[tuple[str | None, Totals]]:
    groups: defaultdict[str | None, list[Totals]] = defaultdict(list)
    for asset_id, totals in totals_by_asset.items():
        if (
            totals.gross_income_eur
            or totals.income_withholding_eur
            or totals.foreign_withholding_eur
        ):
            groups[assets[asset_id].get_income_country() if asset_id else None].append(totals)
    sums = [(country, sum_totals(group)) for country, group in groups.items()]
    return sorted(sums, key=lambda item: (-item[1].gross_income_eur, item[0] or ""))
