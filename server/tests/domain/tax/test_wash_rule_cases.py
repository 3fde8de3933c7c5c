"""Cases from the tax agency's manual, DGT rulings and faults of other calculators.

A trade is (date, quantity, total in euros after fees); a negative quantity is a sale. A year's
result is (gain, deferred loss, released loss, taxable gain).
"""

import pytest

from tests.support.tax_history import HistoryBuilder, parse_decimals

CASES = {
    "manual of 2025: full repurchase after one month": (
        [("2015-05-25", 1000, 16800), ("2025-07-16", -1000, 12000), ("2025-08-16", 1000, 16500)],
        {2025: (-4800, 4800, 0, 0)},
    ),
    "V3282-18: purchases keep blocking while sales gain": (
        [
            ("2017-02-05", 4000, 40000),
            ("2017-02-08", -4000, 40400),
            ("2017-02-15", 4000, 40000),
            ("2017-02-20", -2000, 19500),
            ("2017-03-15", 2000, 20000),
            ("2017-03-20", 2000, 20000),
            ("2017-03-24", 2000, 20000),
            ("2017-03-26", -2000, 19400),
            ("2017-03-28", 2000, 20000),
            ("2017-03-31", -2000, 20400),
            ("2017-04-01", 2000, 20000),
            ("2017-04-05", -2000, 20100),
        ],
        {2017: (-200, 1100, 0, 900)},
    ),
    "V0571-21: a late sale releases the oldest losses": (
        [
            ("2020-07-04", 6000, 60000),
            ("2020-07-05", -2000, 19200),
            ("2020-07-06", 5000, 50000),
            ("2020-07-08", -3000, 29500),
            ("2020-07-09", -3000, 29300),
            ("2020-08-10", 3000, 30000),
            ("2020-08-11", -2000, 20000),
            ("2020-08-11", 7000, 70000),
            ("2020-12-25", -3000, 29800),
        ],
        {2020: (-2200, 2000, "966.67", "-1166.67")},
    ),
    "V0046-20: older units release the loss": (
        [
            ("2018-06-01", 2500, 25000),
            ("2019-03-08", 500, 5000),
            ("2019-03-19", -500, "3066.70"),
            ("2019-03-20", 500, 5000),
            ("2019-11-18", -1500, "24172.38"),
            ("2019-11-19", -500, "9530.54"),
        ],
        {2019: ("11769.62", "1933.30", "1933.30", "11769.62")},
    ),
    "V0913-08: two exits with partial repurchases": (
        [
            ("2023-01-01", 105, 99750),
            ("2023-02-10", 900, 900000),
            ("2023-02-15", -1005, 854250),
            ("2023-03-01", 950, 940500),
            ("2023-03-10", 15, 14700),
            ("2023-04-01", -965, 916750),
            ("2023-04-05", 30, 27000),
            ("2023-04-16", 10, 8200),
        ],
        {2023: (-183950, 144800, 138500, -177650)},
    ),
    "repurchase after the releasing sale": (
        [
            ("2025-09-01", 1, 100),
            ("2025-10-01", -1, 80),
            ("2025-10-05", 1, 75),
            ("2025-10-10", -1, 70),
            ("2025-10-25", 1, 72),
            ("2026-03-01", -1, 73),
        ],
        {2025: (-25, 25, 0, 0), 2026: (1, 0, 25, -24)},
    ),
    "only purchase of a new position": (
        [("2025-03-01", 100, 1000), ("2025-03-15", -50, 400)],
        {2025: (-100, 0, 0, -100)},
    ),
    "earlier purchase that is later sold": (
        [
            ("2025-01-02", 100, 1000),
            ("2025-01-20", 100, 1000),
            ("2025-02-01", -100, 900),
            ("2025-02-10", -50, 450),
        ],
        {2025: (-150, 100, 50, -100)},
    ),
    "repurchase on the day of the sale": (
        [("2024-12-01", 100, 1000), ("2025-03-10", -100, 900), ("2025-03-10", 50, 500)],
        {2025: (-100, 50, 0, -50)},
    ),
    "sale of all recent purchases": (
        [("2026-03-02", 50, 500), ("2026-03-09", 50, 500), ("2026-03-20", -100, 800)],
        {2026: (-200, 0, 0, -200)},
    ),
    "release in proportion": (
        [
            ("2025-01-02", 100, 1000),
            ("2026-03-10", -100, 100),
            ("2026-04-20", 40, 400),
            ("2026-11-15", -25, 250),
        ],
        {2026: (-900, 360, 225, -765)},
    ),
    "losing lot in a gaining sale": (
        [
            ("2024-01-10", 50, 250),
            ("2024-06-10", 50, 500),
            ("2025-05-10", -100, 800),
            ("2025-06-20", 30, 240),
        ],
        {2025: (50, 60, 0, 110)},
    ),
    "repurchase on blockUntil": (
        [("2025-01-10", 100, 1000), ("2025-05-10", -100, 800), ("2025-07-10", 30, 240)],
        {2025: (-200, 60, 0, -140)},
    ),
    "repurchase one day after blockUntil": (
        [("2025-01-10", 100, 1000), ("2025-05-10", -100, 800), ("2025-07-11", 30, 240)],
        {2025: (-200, 0, 0, -200)},
    ),
}


@pytest.mark.parametrize(("trades", "expected_by_year"), CASES.values(), ids=CASES)
def test_published_case(trades, expected_by_year):
    history = HistoryBuilder()
    for day, quantity, total in trades:
        add_trade = history.add_purchase if quantity > 0 else history.add_sale
        add_trade(day, abs(quantity), 0, gross_amount=total)

    for year, expected in expected_by_year.items():
        totals = history.compute_totals(year)
        assert (
            totals.gain_eur,
            totals.deferred_loss_eur,
            totals.released_loss_eur,
            totals.taxable_gain_eur,
        ) == parse_decimals(*expected)
