from decimal import Decimal
from uuid import uuid4

import pytest

from plusvalo.statements.details import build_details
from tests.support.broker_reports import (
    CSV_REPORTS,
    build_ibkr_activity,
    build_ibkr_flex,
    build_ibkr_history,
)
from tests.support.statement_files import (
    build_text,
    format_fields,
    get_rejection,
    get_statuses,
    parse_valid_row,
)

FLEX_CASH_HEADER = "Type,SettleDate,ISIN,Description,Amount,CurrencyPrimary,LevelOfDetail"
ACTIONS_HEADER = "Corporate Actions,Header,Asset Category,Currency,Date/Time,Description,Quantity"


def test_spanish_activity_statement_joins_the_isin_and_ignores_repeats():
    content = build_text(
        "Operaciones,Header,DataDiscriminator,Categoría de activo,Divisa,Símbolo,Fecha/Hora,"
        "Cantidad,Precio trans.,Productos,Tarifa/com.",
        'Operaciones,Data,Order,Acciones,USD,NUB,"2025-03-14, 09:30:00","-1,200",5.5,6600,-1.25',
        "Operaciones,Data,ClosedLot,Acciones,USD,NUB,2024-01-15,1200,4,,",
        "Operaciones,SubTotal,,Acciones,USD,NUB,,-1200,,6600,-1.25",
        "Información de instrumento financiero,Header,Símbolo,Descripción,Id. de seguridad",
        "Información de instrumento financiero,Data,NUB,NUBE INC,US0000000011",
    )
    assert (
        format_fields(parse_valid_row(content), "type asset.isin quantity fees")
        == "sell US0000000011 1200 1.25"
    )


@pytest.mark.parametrize(
    ("category", "expected"),
    [
        ("Equity and Index Options", "derivative"),
        ("CFDs", "derivative"),
        ("Forex", "currency_trade"),
        ("Bonds", "bond"),
        ("Metals", "unknown_type"),
    ],
)
def test_categories_other_than_shares(category, expected):
    content = build_ibkr_activity(f"Trades,Data,Order,{category},USD,X,2025-03-14,1,2,-200,-1,O")
    assert get_statuses(content) == [expected]


def test_one_for_three_split_is_two_integers():
    content = build_ibkr_activity(
        ACTIONS_HEADER,
        "Corporate Actions,Data,Stocks,USD,2025-03-14,"
        '"NUB(US0000000011) Split 1 for 3 (NUB, NUBE, US0000000011)",-20',
    )
    split = build_details(parse_valid_row(content), uuid4())
    assert split.scale_quantity(Decimal(30)) == 10


def test_reverse_split_to_a_new_isin_keeps_less_than_one_share():
    prefix = 'Corporate Actions,Data,Stocks,USD,2025-03-14,"NUB(US0000000011) SPLIT 1 FOR 10'
    content = build_ibkr_activity(
        ACTIONS_HEADER,
        f'{prefix} (NUB.OLD, NUBE, US0000000011)",-4',
        f'{prefix} (NUB, NUBE, US0000000022)",0.4',
    )
    assert (
        format_fields(parse_valid_row(content), "type quantity target_asset.isin target_quantity")
        == "asset_exchange 4 US0000000022 0.4"
    )


def test_history_trade_is_in_its_price_currency_with_fees_in_the_base_currency():
    row = parse_valid_row(CSV_REPORTS["interactive_brokers_history"])
    assert (
        format_fields(row, "quantity unit_price currency fees fee_currency")
        == "1200 5.5 USD 1.14 EUR"
    )


def test_history_trade_with_no_price_currency_is_at_its_base_amount():
    content = build_ibkr_history(
        "Transaction History,Data,2025-03-14,NUBE,Sell,NUB,-10,11,-,100,-1,99"
    )
    assert (
        format_fields(parse_valid_row(content), "type unit_price amount currency")
        == "sell None 100 EUR"
    )


def test_cancelled_execution_removes_the_trade_that_it_reverses():
    content = build_ibkr_flex(
        "SELL,20250314,US0000000011,-10,5,-50,USD,-1,USD",
        "SELL (Ca.),20250314,US0000000011,10,5,50,USD,1,USD",
        "SELL,20250314,US0000000011,-10,6,-60,USD,-1,USD",
    )
    assert get_statuses(content) == ["cancelled", "cancelled", "sell"]


def test_cancellation_of_a_trade_in_another_file_needs_review():
    content = build_ibkr_flex("BUY (Ca.),20250314,US0000000011,-10,5,-50,USD,1,USD")
    assert get_statuses(content) == ["unmatched_cancellation"]


def test_flex_trade_with_no_isin_is_a_currency_trade():
    assert get_statuses(build_ibkr_flex("BUY,20250314,,1000,1.1,1100,USD,-2,EUR")) == [
        "currency_trade"
    ]


def test_summary_rows_do_not_double_cash_transactions():
    content = build_text(
        FLEX_CASH_HEADER,
        "Dividends,20250620,US0000000011,NUB,100,USD,SUMMARY",
        "Dividends,20250620,US0000000011,NUB,100,USD,DETAIL",
    )
    assert get_statuses(content) == ["repeated_in_file", "dividend"]


def test_corrected_withholding_is_netted():
    content = build_text(
        FLEX_CASH_HEADER,
        "Dividends,20250620,US0000000011,NUB,100,USD,",
        *(f"Withholding Tax,20250620,US0000000011,NUB,{amount},USD," for amount in (-30, 30, -15)),
    )
    assert parse_valid_row(content).foreign_withholding == 15


def test_return_of_capital_is_not_a_dividend():
    content = build_text(
        FLEX_CASH_HEADER, "Dividends,20250620,US0000000011,NUB (Return of Capital),9,USD,"
    )
    assert get_statuses(content) == ["capital_return"]


def test_flex_query_without_commissions_names_the_column():
    content = build_text("Buy/Sell,TradeDate,ISIN,Quantity,TradePrice,CurrencyPrimary")
    assert get_rejection(content).params["columns"] == "IBCommission"


def test_withholding_on_interest_is_foreign():
    content = build_ibkr_history(
        "Transaction History,Data,2025-03-05,EUR Credit Interest,Credit Interest,-,-,-,-,50,-,50",
        "Transaction History,Data,2025-03-05,Withholding @ 20% on Credit Interest,"
        "Foreign Tax Withholding,-,-,-,-,-10,-,-10",
    )
    row = parse_valid_row(content)
    assert format_fields(row, "amount foreign_withholding spanish_withholding") == "50 10 None"


@pytest.mark.parametrize(
    ("country", "withholding", "expected"),
    [("PL", "19", "19 None"), ("CL", "31.15", "31.15 None"), ("ES", "19", "None 19")],
)
def test_country_in_the_description_decides_the_withholding(country, withholding, expected):
    content = build_text(
        FLEX_CASH_HEADER,
        "Dividends,20250620,US0000000011,NUB CASH DIVIDEND,100.00,USD,",
        f"Withholding Tax,20250620,US0000000011,NUB DIVIDEND - {country} TAX,-{withholding},USD,",
    )
    row = parse_valid_row(content)
    assert format_fields(row, "foreign_withholding spanish_withholding") == expected


@pytest.mark.parametrize(("country", "expected"), [("GB", "19 None"), ("ES", "None 19")])
def test_isin_decides_a_withholding_that_names_no_country(country, expected):
    content = build_text(
        FLEX_CASH_HEADER,
        f"Dividends,20250620,{country}0000000011,NUB,100,EUR,",
        f"Withholding Tax,20250620,{country}0000000011,NUB,-19,EUR,",
    )
    row = parse_valid_row(content)
    assert format_fields(row, "foreign_withholding spanish_withholding") == expected


def test_abbreviated_withholding_on_interest_joins_its_payment():
    content = build_text(
        FLEX_CASH_HEADER,
        "Broker Interest Received,20250305,,EUR CREDIT INT FOR FEB-2025,50,EUR,",
        "Withholding Tax,20250305,,WITHHOLDING @ 20% ON CREDIT INT FOR FEB-2025,-10,EUR,",
    )
    row = parse_valid_row(content)
    assert format_fields(row, "amount foreign_withholding spanish_withholding") == "50 10 None"


@pytest.mark.parametrize(
    ("first_discriminator", "expected"),
    [("Order", ["buy", "repeated_in_file"]), ("Trade", ["buy", "buy"])],
)
def test_executions_are_repeats_only_beside_orders(first_discriminator, expected):
    content = build_ibkr_activity(
        f"Trades,Data,{first_discriminator},Stocks,USD,NUB,2025-03-14,10,5,-50,-1,O",
        "Trades,Data,Trade,Stocks,USD,NUB,2025-03-14,10,5,-50,-1,O",
    )
    assert get_statuses(content) == expected


def test_flex_cash_section_without_a_column_is_not_dropped():
    content = build_ibkr_flex(
        "BUY,20250314,US0000000011,10,5,50,USD,-1,USD",
        "Type,SettleDate,ISIN,Amount,CurrencyPrimary",
        "Dividends,20250620,US0000000011,12.5,USD",
    )
    assert get_rejection(content).params["columns"] == "Description"
