"""The tax bands of the savings base: state and regional scales together (arts. 66 and 76)."""

from dataclasses import dataclass
from decimal import Decimal

from plusvalo.domain.tax.arithmetic import ZERO_EUR, round_amount

FIRST_YEAR_WITH_BANDS = 2015
# A later year uses this year's bands, and its report is provisional.
LAST_YEAR_WITH_BANDS = 2026

# Each band is its lower bound in euros and its rate.
_BANDS_BY_FIRST_YEAR = {
    2015: [(0, "0.195"), (6_000, "0.215"), (50_000, "0.235")],
    2016: [(0, "0.19"), (6_000, "0.21"), (50_000, "0.23")],
    2021: [(0, "0.19"), (6_000, "0.21"), (50_000, "0.23"), (200_000, "0.26")],
    2023: [(0, "0.19"), (6_000, "0.21"), (50_000, "0.23"), (200_000, "0.27"), (300_000, "0.28")],
    2025: [(0, "0.19"), (6_000, "0.21"), (50_000, "0.23"), (200_000, "0.27"), (300_000, "0.30")],
}


@dataclass(frozen=True, slots=True)
class Band:
    """`base_eur` is the part of the savings base inside the band."""

    lower_eur: Decimal
    upper_eur: Decimal | None
    rate: Decimal
    base_eur: Decimal
    tax_eur: Decimal


@dataclass(frozen=True, slots=True)
class TaxEstimate:
    """`current_band` holds the last euro of the base. The top band has no distance or next rate."""

    tax_eur: Decimal
    bands: tuple[Band, ...]
    current_band: Band
    distance_to_next_band_eur: Decimal | None
    next_band_rate: Decimal | None


def estimate_tax(year: int, savings_base_eur: Decimal) -> TaxEstimate | None:
    """Return None for a year before FIRST_YEAR_WITH_BANDS."""
    if year < FIRST_YEAR_WITH_BANDS:
        return None
    bands = _fill_bands(year, savings_base_eur)
    tax_eur = sum((band.tax_eur for band in bands), ZERO_EUR)
    for index, band in enumerate(bands):
        if band.upper_eur is not None and savings_base_eur <= band.upper_eur:
            distance_eur = band.upper_eur - savings_base_eur
            return TaxEstimate(tax_eur, bands, band, distance_eur, bands[index + 1].rate)
    return TaxEstimate(tax_eur, bands, bands[-1], None, None)


def _fill_bands(year: int, savings_base_eur: Decimal) -> tuple[Band, ...]:
    first_year = max(first_year for first_year in _BANDS_BY_FIRST_YEAR if first_year <= year)
    bands: list[Band] = []
    upper_eur = None
    remaining_eur = savings_base_eur
    for lower_bound, rate_text in reversed(_BANDS_BY_FIRST_YEAR[first_year]):
        lower_eur, rate = ZERO_EUR + lower_bound, Decimal(rate_text)
        base_eur = max(ZERO_EUR, remaining_eur - lower_eur)
        bands.append(Band(lower_eur, upper_eur, rate, base_eur, round_amount(base_eur * rate)))
        remaining_eur -= base_eur
        upper_eur = lower_eur
    return tuple(reversed(bands))
