import pytest

from tests.support.tax_history import HistoryBuilder


@pytest.fixture
def history():
    return HistoryBuilder(isin="US0000000001")


def test_income_is_gross_and_only_custody_fees_reduce_it(history):
    history.add_transaction("dividend", "2025-03-10", amount=100, spanish_withholding=19)
    history.add_transaction("interest", "2025-03-10", amount=50, asset_id=None)
    history.add_transaction("fee", "2025-03-10", amount=12, kind="custody", asset_id=None)
    history.add_transaction("fee", "2025-03-10", amount=7, kind="other")
    history.add_transaction("deposit", "2025-03-10", amount=1000)

    totals = history.compute_totals(2025)

    assert (totals.dividends_eur, totals.interest_eur, totals.net_income_eur) == (100, 50, 138)


def test_joint_account_scales_a_payment_and_its_withholdings(history):
    history.add_transaction(
        "dividend",
        "2025-03-10",
        portfolio_id=history.add_portfolio(ownership="0.5"),
        amount=250,
        spanish_withholding=40,
        foreign_withholding=35,
        currency="USD",
        eur_rate="1.25",
    )

    assert history.calculate_tax().list_payments(2025)[0].amounts == (100, 16, 14)


def test_reversal_cancels_its_dividend_although_the_rate_moved(history):
    history.add_rates("USD", {"2025-03-10": "1.1", "2025-03-20": "1.2"})
    payment = {"amount": 100, "foreign_withholding": 15, "currency": "USD"}
    history.add_transaction("dividend", "2025-03-10", **payment)
    history.add_transaction("dividend_reversal", "2025-03-20", **payment)

    assert not any(history.compute_totals(2025))


def test_reversal_without_its_dividend_gives_no_negative_credit(history):
    history.add_gain(2025, 1000)
    history.add_transaction("dividend_reversal", "2025-01-20", amount=100, foreign_withholding=15)

    assessment = history.assess_year(2025)

    assert (assessment.totals.dividends_eur, assessment.foreign_tax_credit_eur) == (-100, 0)


@pytest.mark.parametrize(
    ("country", "withheld", "expected", "is_assumed"),
    [
        (None, 300, 150, False),
        (None, 80, 80, False),
        ("GB", 300, 100, False),
        ("JP", 300, 50, False),
        ("DK", 270, 150, True),
    ],
)
def test_credit_is_limited_by_the_treaty(country, withheld, expected, is_assumed):
    history = HistoryBuilder(isin="US0000000001", country=country)
    history.add_gain(2025, 9000)
    history.add_transaction("dividend", "2025-03-10", amount=1000, foreign_withholding=withheld)

    (income,) = history.assess_year(2025).countries

    assert (income.country, income.credit_eur) == (country or "US", expected)
    assert income.is_treaty_rate_assumed == is_assumed


@pytest.mark.parametrize(("isin", "other_type"), [(None, "interest"), ("US0000000001", "dividend")])
def test_income_not_taxed_abroad_does_not_raise_the_credit(isin, other_type):
    history = HistoryBuilder(isin=isin)
    history.add_transaction("dividend", "2025-03-10", amount=1000, foreign_withholding=300)
    history.add_transaction(other_type, "2025-04-10", amount=1000, spanish_withholding=190)

    assert history.assess_year(2025).foreign_tax_credit_eur == 150


@pytest.mark.parametrize(("earlier_loss", "expected"), [(900, 19), (1000, 0)])
def test_credit_never_exceeds_the_tax(history, earlier_loss, expected):
    history.add_filed_loss(2024, "income", earlier_loss)
    history.add_transaction("dividend", "2025-03-10", amount=1000, foreign_withholding=150)

    assessment = history.assess_year(2025)

    assert (assessment.foreign_tax_credit_eur, assessment.amount_due_eur) == (expected, 0)


def test_amount_due_is_the_tax_less_the_credit_and_spanish_withholding(history):
    history.add_transaction(
        "dividend", "2025-03-10", amount=2000, foreign_withholding=300, spanish_withholding=323
    )
    history.add_purchase("2024-01-10", 1, 100)
    history.add_sale("2025-03-10", 1, 200, spanish_withholding=19)

    assert history.assess_year(2025).amount_due_eur == 399 - 300 - 323 - 19
