from datetime import datetime

import pytest

from tests.support.broker_reports import CSV_REPORTS, build_xtb_operations
from tests.support.statement_files import (
    build_workbook,
    format_fields,
    get_statuses,
    parse_active_rows,
    parse_rows,
    parse_valid_row,
)


def build_line(label, symbol, comment, amount, identifier=1):
    return f"{identifier};{label};14.03.2025 15:30:00;{symbol};{comment};{amount}"


def test_fill_is_the_first_number_of_a_partial_order():
    trade, _ = parse_active_rows(CSV_REPORTS["xtb_cash_operations"])
    assert format_fields(trade, "type quantity unit_price amount currency") == "buy 3 20.5 61.5 EUR"


def test_withholding_joins_its_dividend():
    _, dividend = parse_active_rows(CSV_REPORTS["xtb_cash_operations"])
    assert format_fields(dividend, "amount foreign_withholding") == "10 1.5"


def test_comment_decides_the_side_under_a_translated_label():
    content = build_xtb_operations(
        build_line("Venta de acciones", "NUB.US", "CLOSE BUY 5 @ 22.00", 100)
    )
    assert (
        format_fields(parse_valid_row(content), "type unit_price amount currency")
        == "sell None 100 EUR"
    )


def test_dollar_account_is_inferred_from_unconverted_trades():
    content = build_xtb_operations(
        build_line("Stock purchase", "NUB.US", "OPEN BUY 5 @ 22.00", -110)
    )
    assert parse_valid_row(content).currency == "USD"


def test_cfd_rows_with_a_share_ticker_are_called_out():
    content = build_xtb_operations(
        build_line("Swap", "NUB.US", "Swap of position #7", -1),
        build_line("Profit/Loss (FX/CFD)", "NUB.US", "Profit of position #7", 30),
    )
    assert get_statuses(content) == ["derivative", "derivative"]


@pytest.mark.parametrize(("profit", "expected"), [(10, "sell"), (3, "amount_mismatch")])
def test_sale_booked_as_cost_plus_profit_must_match_its_price(profit, expected):
    content = build_xtb_operations(
        build_line("Close trade", "CAN.ES", "Profit of position #7", profit),
        build_line("Stock sale", "CAN.ES", "CLOSE BUY 5 @ 22.00", 100),
    )
    assert get_statuses(content) == [expected, "merged"]
    assert parse_rows(content)[0].amount == 100 + profit


def test_commission_is_part_of_its_trade():
    content = build_xtb_operations(
        build_line("Commission", "CAN.ES", "Commission", -10, identifier=2),
        build_line("Stock purchase", "CAN.ES", "OPEN BUY 5 @ 22.00", -110),
    )
    assert parse_valid_row(content).fees == 10


def test_2025_workbook_with_swapped_columns_and_a_stated_currency():
    content = build_workbook(
        [[None, "Position", "Symbol", "Type", "Volume", "Open time", "Open price"]],
        [
            [None, "Name and surname", "Account", "Currency"],
            [None, "Ana Ejemplo", 1234, "USD"],
            [],
            [None, "ID", "Type", "Time", "Comment", "Symbol", "Amount"],
            [
                None,
                7,
                "DIVIDENT",
                datetime.fromisoformat("2025-03-04 12:00"),
                "NUB.US USD 0.25/ SHR",
                "NUB.US",
                1.125,
            ],
            [None, "Total", None, None, None, None, 1.125],
        ],
    )
    assert (
        format_fields(parse_valid_row(content), "type trade_date asset.ticker amount currency")
        == "dividend 2025-03-04 NUB.US 1.125 USD"
    )


def test_2026_workbook_with_serial_dates():
    content = build_workbook(
        [
            ["Account number", 1234],
            ["Type", "Instrument", "Ticker", "Category", "Time", "Amount", "ID", "Comment"],
            ["Stock purchase", "Mundo", "MUN.DE", "ETF", 45730.5, -40, 7, "OPEN BUY MUN.DE 4 @ 10"],
        ]
    )
    assert (
        format_fields(parse_valid_row(content), "trade_date execution_time asset.type quantity")
        == "2025-03-14 12:00:00 etf 4"
    )


def test_purchase_precedes_a_sale_in_the_same_second():
    content = build_xtb_operations(
        "1;Stock purchase;14.03.2025 15:30:07;CAN.ES;OPEN BUY 1 @ 20;-20",
        "1;Stock sale;14.03.2025 15:30:07;CAN.ES;CLOSE BUY 1 @ 20;20",
    )
    assert get_statuses(content) == ["buy", "sell"]


@pytest.mark.parametrize(("symbol", "expected"), [("CAN.ES", "None 19"), ("WIS.PL", "19 None")])
def test_market_suffix_decides_a_withholding_of_19_percent(symbol, expected):
    content = build_xtb_operations(
        build_line("Withholding tax", symbol, f"{symbol} EUR WHT 19%", -19, identifier=2),
        build_line("Dividend", symbol, f"{symbol} EUR 1.0000/ SHR", 100),
    )
    row = parse_valid_row(content)
    assert format_fields(row, "foreign_withholding spanish_withholding") == expected
