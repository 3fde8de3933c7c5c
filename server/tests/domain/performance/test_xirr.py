from datetime import date
from decimal import Decimal

import pytest

from plusvalo.domain.performance.xirr import calculate_xirr


def test_xirr_matches_the_example_in_the_excel_documentation(builder):
    builder.add_buy("2008-01-01", 4, 2500)
    builder.add_sale("2008-03-01", 1, 2750)
    builder.add_sale("2008-10-30", 1, 4250)
    builder.add_sale("2009-02-15", 1, 3250)
    builder.set_closes({"2009-04-01": 2750})

    assert round(builder.build_valuation("2009-04-01").xirr, 4) == Decimal("0.3734")


@pytest.mark.parametrize(("today", "expected"), [("2025-01-30", None), ("2025-01-31", 0)])
def test_xirr_needs_thirty_days_of_history(builder, today, expected):
    builder.add_buy("2025-01-01", 10, 100)

    assert builder.build_valuation(today).xirr == expected


def test_xirr_is_none_for_a_portfolio_closed_within_thirty_days(builder):
    builder.add_buy("2025-01-01", 10, 100)
    builder.add_sale("2025-01-03", 10, 110)

    assert builder.build_valuation().xirr is None


def test_xirr_is_none_when_the_flows_have_no_root():
    # -100 + 50x - 100x² has a negative discriminant.
    contributions = {
        date(2021, 1, 1): Decimal(100),
        date(2022, 1, 1): Decimal(-50),
        date(2023, 1, 1): Decimal(100),
    }

    assert calculate_xirr(contributions, Decimal(0), date(2023, 1, 1)) is None


def test_uninvested_cash_lowers_the_xirr(builder):
    builder.add_transaction("deposit", "2024-12-31", amount=2000)
    builder.add_buy("2024-12-31", 10, 100)
    builder.set_closes({"2025-12-31": 110})

    assert builder.build_valuation().xirr == Decimal("0.05")
