import pytest


def test_without_deposits_purchases_are_contributions_and_receipts_withdrawals(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_sale("2025-03-03", 4, 100)
    builder.add_transaction("dividend", "2025-04-01", amount=100, spanish_withholding=19)

    valuation = builder.build_valuation()

    assert (valuation.cash_eur, valuation.net_contributions_eur) == (None, 1000 - 400 - 81)


def test_withdrawal_without_deposits_does_not_count_the_sale_twice(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_sale("2025-03-03", 10, 100)
    builder.add_transaction("withdrawal", "2025-03-05", amount=1000)

    assert builder.build_valuation().total_gain_eur == 0


def test_with_deposits_cash_is_part_of_the_value(builder):
    builder.add_transaction("deposit", "2025-01-02", amount=1500)
    builder.add_buy("2025-01-03", 10, 100, fees=2)

    valuation = builder.build_valuation()

    assert (valuation.cash_eur, valuation.value_eur) == (498, 1498)


def test_purchase_beyond_the_cash_implies_a_deposit(builder):
    builder.add_transaction("deposit", "2025-01-02", amount=600)
    builder.add_buy("2025-01-03", 10, 100)

    valuation = builder.build_valuation()

    assert (valuation.cash_eur, valuation.net_contributions_eur) == (0, 1000)


def test_deposit_listed_after_the_purchase_of_its_day_funds_it(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_transaction("deposit", "2025-01-02", amount=1000)

    assert builder.build_valuation().net_contributions_eur == 1000


@pytest.mark.parametrize(
    ("transaction_type", "fields", "expected_cash", "expected_gain"),
    [
        ("withdrawal", {}, 900, 0),
        ("fee", {}, 900, -100),
        ("interest", {"spanish_withholding": 19}, 1081, 81),
        ("dividend", {"foreign_withholding": 15}, 1085, 85),
        ("dividend_reversal", {"foreign_withholding": 15}, 915, -85),
        ("rights_sale", {"fees": 1, "spanish_withholding": 19}, 1080, 80),
        ("capital_return", {}, 1100, 100),
    ],
)
def test_cash_transaction_changes_cash_and_gain(
    builder, transaction_type, fields, expected_cash, expected_gain
):
    builder.add_transaction("deposit", "2025-01-02", amount=1000)
    builder.add_transaction(transaction_type, "2025-03-03", amount=100, **fields)

    valuation = builder.build_valuation()

    assert (valuation.cash_eur, valuation.total_gain_eur) == (expected_cash, expected_gain)


def test_foreign_purchase_is_paid_from_euros_at_the_rate_of_its_day(builder):
    builder.set_rates("USD", {"2025-01-02": "1.25", "2025-12-31": "1"})
    builder.add_transaction("deposit", "2025-01-02", amount=1000)
    builder.add_buy("2025-01-02", 10, 100, currency="USD")

    assert builder.build_valuation().cash_eur == 200


def test_foreign_deposit_stays_in_its_currency(builder):
    builder.set_rates("USD", {"2025-01-02": "1.25", "2025-06-02": "1"})
    builder.add_transaction("deposit", "2025-01-02", amount=1100, currency="USD")
    builder.add_buy("2025-06-02", 10, 100, currency="USD")

    valuation = builder.build_valuation()

    assert (valuation.cash_eur, valuation.net_contributions_eur) == (100, 880)


def test_foreign_cash_covers_a_purchase_in_euros(builder):
    builder.set_rates("USD", {"2025-01-02": "1.25"})
    builder.add_transaction("deposit", "2025-01-02", amount=1000, currency="USD")
    builder.add_buy("2025-01-03", 5, 100)

    valuation = builder.build_valuation()

    assert (valuation.cash_eur, valuation.net_contributions_eur) == (300, 800)
