from plusvalo.domain.performance.dividends import sum_payments


def list_forecast(builder):
    payments = builder.build_tracker().forecast_dividends()
    return [(payment.payment_date.isoformat(), payment.gross_eur) for payment in payments]


def test_received_dividend_is_converted_at_the_rate_of_its_day(builder):
    builder.set_rates("USD", {"2025-03-03": "1.25", "2025-12-31": "1"})
    withholdings = {"foreign_withholding": 15, "spanish_withholding": 10}
    builder.add_transaction("dividend", "2025-03-03", amount=100, currency="USD", **withholdings)

    (payment,) = builder.build_tracker().list_dividends()

    assert (payment.gross_eur, payment.withholding_eur, payment.net_eur) == (80, 20, 60)


def test_received_total_is_net_of_reversals_and_has_no_interest(builder):
    builder.add_transaction("dividend", "2025-03-03", amount=100, spanish_withholding=19)
    builder.add_transaction("dividend_reversal", "2025-03-10", amount=100, spanish_withholding=19)
    builder.add_transaction("dividend", "2025-03-10", amount=90)
    builder.add_transaction("interest", "2025-03-31", amount=7)

    total = sum_payments(builder.build_tracker().list_dividends())

    assert (total.gross_eur, total.net_eur) == (90, 90)


def test_forecast_repeats_only_the_last_twelve_months(builder):
    builder.add_buy("2024-01-02", 10, 100)
    for payment_date in ("2024-12-31", "2025-01-01", "2025-12-31"):
        builder.add_transaction("dividend", payment_date, amount=20)

    assert list_forecast(builder) == [("2026-01-01", 20), ("2026-12-31", 20)]


def test_forecast_scales_gross_and_net_to_the_units_held_now(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_transaction("dividend", "2025-03-03", amount=100, spanish_withholding=19)
    builder.add_buy("2025-03-03", 20, 100)

    (payment,) = builder.build_tracker().forecast_dividends()

    assert (payment.gross_eur, payment.net_eur) == (300, 243)


def test_forecast_leaves_out_a_sold_asset(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_transaction("dividend", "2025-03-03", amount=20)
    builder.add_sale("2025-06-02", 10, 100)

    assert list_forecast(builder) == []


def test_split_does_not_change_the_forecast(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_transaction("dividend", "2025-03-03", amount=20)
    builder.add_split("2025-06-02", 10, 1)

    assert list_forecast(builder) == [("2026-03-03", 20)]


def test_forecast_follows_a_change_of_isin(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_transaction("dividend", "2025-03-03", amount=20)
    fields = {"quantity": 10, "target_asset_id": builder.add_asset(), "target_quantity": 5}
    builder.add_transaction("asset_exchange", "2025-06-02", **fields)

    assert list_forecast(builder) == [("2026-03-03", 20)]


def test_forecast_repeats_a_corrected_dividend_once(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_transaction("dividend", "2025-03-03", amount=20)
    builder.add_transaction("dividend", "2025-04-01", amount=18)
    builder.add_transaction("dividend_reversal", "2025-04-01", amount=20)

    assert list_forecast(builder) == [("2026-04-01", 18)]


def test_forecast_counts_a_dividend_once_for_each_portfolio_that_received_it(builder):
    other_id = builder.add_portfolio()
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_buy("2025-01-02", 5, 100, portfolio_id=other_id)
    builder.add_transaction("dividend", "2025-03-03", amount=20)
    builder.add_transaction("dividend", "2025-03-05", other_id, amount=10)

    assert list_forecast(builder) == [("2026-03-03", 20), ("2026-03-05", 10)]


def test_forecast_follows_units_to_another_portfolio(builder):
    builder.add_buy("2025-01-02", 10, 100)
    builder.add_transaction("dividend", "2025-03-03", amount=20)
    builder.add_transaction(
        "custody_transfer", "2025-06-02", quantity=10, target_portfolio_id=builder.add_portfolio()
    )

    assert list_forecast(builder) == [("2026-03-03", 20)]
