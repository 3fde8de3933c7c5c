from decimal import Decimal

import pytest

from plusvalo.domain.tax.bands import estimate_tax
from tests.support.tax_history import HistoryBuilder


@pytest.fixture
def history():
    return HistoryBuilder()


def list_loss_amounts(losses):
    return [(loss.origin_year, loss.group, loss.amount_eur) for loss in losses]


@pytest.mark.parametrize(
    ("year", "base", "expected"),
    [
        (2025, 0, 0),
        (2025, 6_000, 1_140),
        (2025, 50_000, 10_380),
        (2025, 200_000, 44_880),
        (2025, 300_000, 71_880),
        (2026, 400_000, 71_880 + 30_000),
        (2030, 400_000, 71_880 + 30_000),
        (2024, 400_000, 71_880 + 28_000),
        (2023, 400_000, 71_880 + 28_000),
        (2022, 400_000, 44_880 + 52_000),
        (2021, 400_000, 44_880 + 52_000),
        (2020, 400_000, 44_880 + 46_000),
        (2016, 400_000, 44_880 + 46_000),
        (2015, 400_000, 1_170 + 9_460 + 82_250),
    ],
)
def test_tax_follows_the_bands_of_the_year(year, base, expected):
    assert estimate_tax(year, Decimal(base)).tax_eur == expected


@pytest.mark.parametrize(
    ("base", "rate", "distance"),
    [(0, "0.19", 6_000), (6_000, "0.19", 0), (10_000, "0.21", 40_000), (300_001, "0.30", None)],
)
def test_current_band_and_distance_to_the_next(base, rate, distance):
    estimate = estimate_tax(2025, Decimal(base))

    assert estimate.current_band.rate == Decimal(rate)
    assert estimate.distance_to_next_band_eur == distance


def test_year_before_2015_has_gains_and_no_estimate(history):
    history.add_gain(2014, 500)

    assessment = history.assess_year(2014)

    assert assessment.totals.gain_eur == 500
    assert (assessment.estimate, assessment.amount_due_eur) == (None, None)


def test_loss_reduces_income_by_a_quarter_and_the_rest_is_carried(history):
    history.add_gain(2025, -5000)
    history.add_net_income(2025, 4000)

    assessment = history.assess_year(2025)

    assert (assessment.savings_base.amount_eur, assessment.tax_eur) == (3000, 570)
    assert assessment.savings_base.carry_forward_eur == 4000


@pytest.mark.parametrize(
    ("year", "expected"), [(2014, 1000), (2015, 900), (2016, 850), (2017, 800), (2018, 750)]
)
def test_limit_between_the_groups_depends_on_the_year(history, year, expected):
    history.add_gain(year, -5000)
    history.add_net_income(year, 1000)

    assert history.assess_year(year).savings_base.amount_eur == expected


def test_offsets_follow_the_example_of_the_tax_agency(history):
    history.add_gain(2025, 5600)
    history.add_gain(2025, -1600)
    history.add_net_income(2025, -800)
    history.add_filed_loss(2021, "gains", 700)
    history.add_filed_loss(2022, "gains", 2100)
    history.add_filed_loss(2021, "income", 500)

    base = history.assess_year(2025).savings_base

    assert [offset.amount_eur for offset in base.offsets] == [800, 700, 2100, 200]
    assert base.amount_eur == 200
    assert list_loss_amounts(base.expired_losses) == [(2021, "income", 300)]


def test_oldest_loss_is_used_first(history):
    history.add_gain(2022, -300)
    history.add_gain(2023, -400)
    history.add_gain(2025, 500)

    base = history.assess_year(2025).savings_base

    assert list_loss_amounts(base.carried_losses) == [(2023, "gains", 200)]


@pytest.mark.parametrize(("gain_year", "expected"), [(2024, 0), (2025, 1000)])
def test_loss_expires_after_four_years(history, gain_year, expected):
    history.add_gain(2020, -1000)
    history.add_gain(gain_year, 1000)

    assert history.assess_year(gain_year).savings_base.amount_eur == expected


@pytest.mark.parametrize(("filed_amount", "expected"), [(250, 1750), (0, 2000)])
def test_filed_loss_replaces_the_computed_one(history, filed_amount, expected):
    history.add_gain(2024, -1000)
    history.add_gain(2025, 2000)
    history.add_filed_loss(2024, "gains", filed_amount)

    assert history.assess_year(2025).savings_base.amount_eur == expected


@pytest.mark.parametrize(
    ("today", "years", "expected"),
    [
        ("2026-06-30", [2025, 2026], 2025),
        ("2026-07-01", [2025, 2026], 2026),
        ("2026-06-30", [2023, 2026], 2026),
        ("2026-06-30", [2022, 2023], 2023),
        ("2026-06-30", [], 2026),
    ],
)
def test_default_year(today, years, expected):
    history = HistoryBuilder(today=today)
    for year in years:
        history.add_gain(year, 100)

    assert history.calculate_tax().get_default_year() == expected
