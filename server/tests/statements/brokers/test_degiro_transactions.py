from decimal import Decimal
from pathlib import Path

import pytest

from tests.support.broker_pdfs import PDF_PAGES, build_degiro_page
from tests.support.broker_reports import CSV_REPORTS, build_degiro_transactions
from tests.support.statement_files import (
    build_pdf,
    build_text,
    format_fields,
    get_statuses,
    parse_active_rows,
    parse_rows,
    parse_valid_row,
)

TRADE_FIELDS = "type trade_date quantity unit_price amount currency fees fee_currency"


def build_action_line(isin, quantity, price, name="NUBE INC"):
    """Return a row with no order id, venue or fee."""
    value = -quantity * Decimal(price)
    return (
        f"16-06-2025,00:00,{name},{isin},MAD,,{quantity},{price},EUR,{value},EUR,"
        f"{value},,0,,{value},"
    )


def test_current_layout_is_returned_oldest_first():
    rows = parse_rows(CSV_REPORTS["degiro_transactions"])
    assert [format_fields(row, "line_number type execution_time order_id") for row in rows] == [
        "3 buy 09:05:00 a1",
        "2 sell 16:10:00 b2",
    ]


def test_autofx_trade_keeps_its_currency_and_counts_the_conversion_as_a_fee():
    sale = parse_rows(CSV_REPORTS["degiro_transactions"])[1]
    assert (
        format_fields(sale, f"{TRADE_FIELDS} eur_rate")
        == "sell 2025-05-21 4 310.5 1242 USD 4.88 EUR None"
    )


def test_older_layout_with_decimal_commas():
    content = build_text(
        "Fecha,Hora,Producto,ISIN,Bolsa de,Centro de ejecución,Número,Precio,,Valor local,,Valor,,"
        "Tipo de cambio,Costes de transacción,,Total,,ID Orden",
        '14-03-2021,15:30,NUBE,US0000000011,NDQ,XNAS,3,"20,50",USD,"-61,50",USD,"-50,00",EUR,'
        '"1,23","-0,51",EUR,"-50,51",EUR,a1',
    )
    assert (
        format_fields(parse_valid_row(content), TRADE_FIELDS)
        == "buy 2021-03-14 3 20.5 61.5 USD 0.51 EUR"
    )


def test_english_layout_with_the_order_id_after_its_header():
    content = build_text(
        "Date,Time,Product,ISIN,Reference,Venue,Quantity,Price,,Local value,,Value EUR,"
        "Exchange rate,AutoFX Fee,Transaction and/or third party fees EUR,Total EUR,Order ID,",
        "04-03-2025,15:30,NUBE,US0000000011,NDQ,,3,20,EUR,-60,EUR,-60,,0,,-60,,a1",
    )
    assert (
        format_fields(parse_valid_row(content), "type trade_date order_id") == "buy 2025-03-04 a1"
    )


def test_pence_become_pounds():
    content = build_degiro_transactions(
        "14-03-2025,10:00,THAMES PLC,GB0000000011,LSE,XLON,10,250,GBX,-2500,GBX,-29,86,0,-4,-33,a1"
    )
    assert format_fields(parse_valid_row(content), "unit_price amount currency") == "2.5 25 GBP"


def test_wrapped_cells_join_the_row_above():
    content = build_degiro_transactions(
        "14-03-2025,10:00,MUNDO UCITS,IE0000000011,XET,XETR,1,90,EUR,-90,EUR,-90,,0,,-90,ab-",
        ",,ETF ACC,,,,,,,,,,,,,,cd",
    )
    row = parse_valid_row(content)
    assert (row.asset.name, row.asset.type, row.order_id) == ("MUNDO UCITS ETF ACC", "etf", "ab-cd")


def test_identical_fills_are_both_kept():
    fill = "14-03-2025,10:00,NUBE,US0000000011,NDQ,XNAS,1,90,EUR,-90,EUR,-90,,0,,-90,a1"
    assert get_statuses(build_degiro_transactions(fill, fill)) == ["buy", "buy"]


def test_isin_change_is_an_exchange_and_not_a_sale():
    content = build_degiro_transactions(
        build_action_line("US0000000022", 5, "40"), build_action_line("US0000000011", -50, "4")
    )
    row = parse_valid_row(content)
    assert format_fields(row, "type asset.isin quantity target_asset.isin target_quantity") == (
        "asset_exchange US0000000011 50 US0000000022 5"
    )


def test_two_isin_changes_on_one_day_are_paired_by_value():
    content = build_degiro_transactions(
        build_action_line("US0000000022", 5, "40"),
        build_action_line("US0000000044", 90, "10"),
        build_action_line("US0000000033", -90, "10"),
        build_action_line("US0000000011", -50, "4"),
    )
    assert {(row.asset.isin, row.target_asset.isin) for row in parse_active_rows(content)} == {
        ("US0000000011", "US0000000022"),
        ("US0000000033", "US0000000044"),
    }


def test_reverse_split_sells_the_fraction_paid_in_cash():
    content = build_degiro_transactions(
        build_action_line("US0000000011", 2, "40"), build_action_line("US0000000011", -25, "4")
    )
    split, sale = parse_active_rows(content)
    assert format_fields(split, "type new_units old_units error") == "split 1 10 None"
    assert format_fields(sale, "type quantity amount error") == "sell 0.5 20 None"


def test_units_removed_without_an_order_need_review():
    content = build_degiro_transactions(build_action_line("US0000000011", -50, "4"))
    assert get_statuses(content) == ["unknown_corporate_action"]


def test_sale_of_allocated_rights_belongs_to_the_issuers_shares():
    content = build_degiro_transactions(
        "20-06-2025,10:00,CAÑADA D,ES0611111901,MAD,XMAD,-100,0.2,EUR,20,EUR,20,,0,-1,19,b2",
        build_action_line("ES0611111901", 100, "0", name="CAÑADA D"),
        "14-03-2025,10:00,CAÑADA,ES0111111014,MAD,XMAD,100,9,EUR,-900,EUR,-900,,0,,-900,a1",
    )
    assert get_statuses(content) == ["buy", "rights_allocation", "rights_sale"]
    assert format_fields(parse_rows(content)[2], "asset.isin amount fees") == "ES0111111014 20 1"


def test_rights_exchanged_at_no_cost_are_bonus_shares():
    content = build_degiro_transactions(
        build_action_line("ES0111111014", 2, "0"), build_action_line("ES0611111901", -100, "0")
    )
    assert (
        format_fields(parse_valid_row(content), "type asset.isin quantity")
        == "bonus_shares ES0111111014 2"
    )


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ("EUR/USD,EURUSD......,FX,,100,1.1,USD,-110,USD", "currency_trade"),
        ("IBX C9000.00 20JUN25,NL0000000011,MEF,XMRV,1,2,EUR,-200,EUR", "derivative"),
        ("REINO 3% 2030,ES0000000011,MAD,XMAD,1000,98,EUR,-980,EUR", "bond"),
        ("TURBO ENERGY SA,US0000000011,NDQ,XNAS,10,2,EUR,-20,EUR", "buy"),
        ("NUBE,US0000000011,NDQ,XNAS,10,2,EUR,-2000,EUR", "amount_mismatch"),
    ],
)
def test_product_classification(cells, expected):
    content = build_degiro_transactions(f"14-03-2025,10:00,{cells},-1,,0,,-1,a1")
    assert get_statuses(content) == [expected]


def test_row_truncated_before_its_fees_is_an_error():
    content = build_degiro_transactions(
        "14-03-2025,10:00,NUBE,US0000000011,NDQ,XNAS,1,9,EUR,-9,EUR"
    )
    assert get_statuses(content) == ["unreadable_row"]


@pytest.mark.parametrize(
    ("cells", "expected_fees"),
    [
        ("NDQ -1.000 USD 1,10 USD 1.100,00 EUR 1.000,00 1,1 EUR -3,50 EUR 996,50", "3.5"),
        ("NDQ -1.000 USD 1,10 USD 1.100,00 EUR 1.000,00 1,1 EUR 1.000,00", "None"),
        ("NDQ XNAS -1.000 1,10 USD 1.100,00 USD 1.000,00 EUR 1,1 -3,50 EUR 996,50 EUR", "3.5"),
        ("NDQ XNAS -1.000 1,10 USD 1.100,00 USD 1.000,00 EUR 1,1 1.000,00 EUR", "None"),
        ("NDQ XNAS -1.000 1,1000 USD 1.100,00 USD 1.000,00 1,1000 -2,50 -1,00 996,50", "3.5"),
        ("NDQ XNAS -1.000 1,1000 USD 1.100,00 USD 1.000,00 1,1000 -2,50 997,50", "2.5"),
    ],
)
def test_pdf_layouts(cells, expected_fees):
    table_row = {
        20: "04-03-2025 15:30\n",
        100: "NUBE INC -\nCLASS A",
        200: f"US0000000011 {cells}\n",
    }
    row = parse_valid_row(build_pdf(build_degiro_page("Transacciones", table_row)))
    assert row.asset.name == "NUBE INC - CLASS A"
    assert format_fields(row, "type trade_date quantity unit_price currency fees") == (
        f"sell 2025-03-04 1000 1.1 USD {expected_fees}"
    )


def test_pdf_header_and_footer_of_each_page_stay_out_of_product_names():
    page = PDF_PAGES["degiro_transactions"]
    assert [row.asset.name for row in parse_rows(build_pdf(page, page))] == ["CAÑADA SA"] * 2


def test_pdf_row_of_an_unknown_form_is_an_error():
    page = build_degiro_page("Transacciones", "04-03-2025 15:30 NUBE US0000000011 NDQ 5 ???")
    assert get_statuses(build_pdf(page)) == ["unreadable_row"]


def test_example_statement_has_only_valid_trades():
    content = (Path(__file__).parents[4] / "examples" / "degiro-transactions.csv").read_bytes()
    assert sorted(get_statuses(content)) == ["buy"] * 7 + ["sell"] * 4
