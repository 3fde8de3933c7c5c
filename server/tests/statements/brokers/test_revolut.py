from decimal import Decimal
from uuid import uuid4

import pytest

from plusvalo.statements.details import build_details
from tests.support.broker_reports import CSV_REPORTS, build_revolut_crypto, build_revolut_stocks
from tests.support.statement_files import (
    build_text,
    format_fields,
    get_statuses,
    parse_rows,
    parse_valid_row,
)


def build_coin_line(label, quantity, day=14):
    return f'ETH,{label},{quantity},,,,"Mar {day}, 2025, 3:30:00 PM"'


@pytest.mark.parametrize("total", ['"$1,317.06"', "USD 1317.06"])
def test_cost_is_the_total_under_a_byte_order_mark_and_a_lower_case_header(total):
    content = build_text(
        "\ufeffdate,ticker,type,quantity,price per share,total amount,currency,fx rate",
        f"2025-03-14T15:30:00Z,NUB,BUY - LIMIT,10,$131.50,{total},USD,1.1",
    )
    details = build_details(parse_valid_row(content), uuid4())
    assert details.get_gross_amount() == Decimal("1317.06")


def test_split_ratio_comes_from_the_units_held_and_added():
    _, split = parse_rows(CSV_REPORTS["revolut_stocks"])
    assert format_fields(split, "type new_units old_units error") == "split 4 1 None"


def test_split_with_no_holding_in_the_file_asks_for_its_ratio():
    content = build_revolut_stocks("2025-06-20T08:00:00Z,NUB,STOCK SPLIT,6,,$0,USD,1.1")
    assert get_statuses(content) == ["split_ratio_required"]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ("NUB,DIVIDEND,,,$8.50", "gross_amount_required"),
        ("NUB,DIVIDEND TAX (CORRECTION),,,-$0.50", "unmatched_withholding"),
        ("NUB,TRANSFER FROM REVOLUT TRADING LTD TO REVOLUT EUROPE,3,,$0", "internal_transfer"),
        (",CASH WITHDRAWAL,,,USD -12.34", "withdrawal"),
        (",CUSTODY FEE,,,-$0.12", "fee"),
    ],
)
def test_cash_classification(cells, expected):
    assert get_statuses(build_revolut_stocks(f"20/07/2021 10:35:42,{cells},USD,1.1")) == [expected]


def test_coin_purchase():
    row = parse_valid_row(CSV_REPORTS["revolut_crypto"])
    assert (
        format_fields(row, "trade_date execution_time asset.type amount currency fees")
        == "2025-03-14 15:30:00 crypto 1250 EUR 2.5"
    )


def test_staking_reward_asks_for_its_value():
    assert get_statuses(build_revolut_crypto(build_coin_line("Staking reward", 0.01))) == [
        "market_value_required"
    ]


def test_only_coins_received_beyond_those_sent_need_a_cost():
    content = build_revolut_crypto(
        build_coin_line("Send", 2),
        build_coin_line("Receive", 2, day=15),
        build_coin_line("Receive", 1, day=16),
    )
    assert get_statuses(content) == ["wallet_transfer", "wallet_transfer", "cost_required"]


@pytest.mark.parametrize(
    "timestamp", ["2025-03-14T23:15:00Z", "2025-03-15T04:45:00+05:30", "2025-03-14 19:15:00 -0400"]
)
def test_instant_reads_the_same_at_any_utc_offset(timestamp):
    row = parse_valid_row(build_revolut_stocks(f"{timestamp},,CASH TOP-UP,,,$5,USD,1.1"))
    assert format_fields(row, "trade_date execution_time") == "2025-03-14 23:15:00"
