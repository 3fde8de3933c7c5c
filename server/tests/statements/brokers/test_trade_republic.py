from uuid import uuid4

import pytest

from plusvalo.statements.details import build_details
from tests.support.broker_pdfs import (
    PDF_PAGES,
    build_trade_republic_confirmation,
    build_trade_republic_page,
    build_trade_republic_row,
)
from tests.support.broker_reports import build_trade_republic_transactions
from tests.support.statement_files import (
    build_pdf,
    format_fields,
    get_statuses,
    parse_rows,
    parse_valid_row,
)


def build_transactions(*lines):
    return build_trade_republic_transactions(
        *(f"2025-03-14T09:30:00Z,2025-03-14,{line}" for line in lines)
    )


def build_statement(*rows):
    return build_pdf(build_trade_republic_page(*(build_trade_republic_row(*row) for row in rows)))


def test_tax_on_a_purchase_is_part_of_its_cost():
    content = build_transactions("TRADING,BUY,STOCK,Cañada,ES0111111014,100,10,-1000,-1,-2,EUR,t1")
    assert (
        format_fields(parse_valid_row(content), "type amount fees spanish_withholding row_id")
        == "buy 1000 3 None t1"
    )


@pytest.mark.parametrize("asset", ["FUND,Mundo FI,ES0111111014", "STOCK,Cañada,ES0611111901"])
def test_tax_on_a_sale_of_a_fund_or_of_rights_is_spanish_withholding(asset):
    [row] = parse_rows(build_transactions(f"TRADING,SELL,{asset},-10,15,150,,-9.5,EUR,t1"))
    assert format_fields(row, "amount spanish_withholding") == "150 9.5"


@pytest.mark.parametrize(
    ("asset", "tax"), [("STOCK,Nube", "-13"), ("FUND,Mundo ETF", "-13"), ("FUND,Mundo FI", "13")]
)
def test_other_tax_on_a_sale_is_left_to_the_user(asset, tax):
    line = f"TRADING,SELL,{asset},US0000000011,-10,15,150,,{tax},EUR,t1"
    sale, tax_row = parse_rows(build_transactions(line))
    assert format_fields(sale, "type amount spanish_withholding error") == "sell 150 None None"
    assert (tax_row.amount, tax_row.error.code) == (13, "unmatched_withholding")


@pytest.mark.parametrize(("tax", "expected"), [("38", "38 None"), ("52.75", "None 52.75")])
def test_withholding_on_interest_is_spanish_only_at_the_spanish_rate(tax, expected):
    row = parse_valid_row(build_transactions(f"CASH,INTEREST_PAYMENT,,,,,,200,,-{tax},EUR,t1"))
    assert format_fields(row, "spanish_withholding foreign_withholding") == expected


def test_tax_on_a_fund_sale_is_not_spanish_where_interest_is_taxed_abroad():
    content = build_transactions(
        "CASH,INTEREST_PAYMENT,,,,,,200,,-52.75,EUR,t1",
        "TRADING,SELL,FUND,Mundo FI,IE0000000011,-10,15,150,,-13,EUR,t2",
    )
    _, sale, tax_row = parse_rows(content)
    assert (sale.spanish_withholding, tax_row.error.code) == (None, "unmatched_withholding")


def test_dollar_dividend_has_its_withholding_in_euros():
    content = build_transactions(
        "CASH,DIVIDEND,STOCK,Nube,US0000000011,50,,100,,-31.15,EUR,t1,110,USD,0.909"
    )
    assert (
        format_fields(
            parse_valid_row(content),
            "amount currency foreign_withholding spanish_withholding quantity",
        )
        == "100 EUR 15 16.15 None"
    )


def test_negative_dividend_is_a_reversal():
    content = build_transactions("CASH,DIVIDEND,STOCK,Nube,US0000000011,50,,-100,,15,EUR,t1")
    assert (
        format_fields(parse_valid_row(content), "type amount foreign_withholding")
        == "dividend_reversal 100 15"
    )


def test_merger_carries_the_units_to_the_new_isin():
    content = build_transactions(
        "CORPORATE_ACTION,MERGER,FUND,Mundo,LU0000000011,-6,,,,,,t1",
        "CORPORATE_ACTION,MERGER,FUND,Mundo,IE0000000011,1.5,,,,,,t2",
    )
    assert (
        format_fields(parse_valid_row(content), "type quantity target_asset.isin target_quantity")
        == "asset_exchange 6 IE0000000011 1.5"
    )


def test_free_delivery_asks_for_its_cost():
    [row] = parse_rows(
        build_transactions("DELIVERY,FREE_RECEIPT,STOCK,Nube,US0000000011,3,70,,,,EUR,t1")
    )
    assert format_fields(row, "error.code quantity unit_price") == "cost_required 3 None"


def test_purchase_with_no_price_costs_its_amount():
    row = parse_valid_row(
        build_transactions("TRADING,BUY,STOCK,Nube,US0000000011,4,,-100,,,EUR,t1")
    )
    assert format_fields(build_details(row, uuid4()), "unit_price gross_amount") == "25 100"


def test_ipo_purchase_takes_the_fee_of_its_prepayment():
    content = build_transactions(
        "CASH,IPO_SUBSCRIPTION,STOCK,Nube,US0000000011,,,-500,-1,,EUR,t1",
        "TRADING,BUY,STOCK,Nube,US0000000011,4,25,,,,EUR,t2",
    )
    assert format_fields(parse_valid_row(content), "type unit_price fees") == "buy 25 1"


@pytest.mark.parametrize(
    ("first_type", "second_type", "expected"),
    [
        ("DELIVERY,MIGRATION", "DELIVERY,MIGRATION", "internal_transfer"),
        ("CORPORATE_ACTION,BONUS_ISSUE", "CORPORATE_ACTION,BONUS_ISSUE_CANCELLED", "cancelled"),
    ],
)
def test_opposite_movements_leave_no_transaction(first_type, second_type, expected):
    content = build_transactions(
        f"{first_type},STOCK,Nube,US0000000011,5,,,,,,t1",
        f"{second_type},STOCK,Nube,US0000000011,-5,,,,,,t2",
    )
    assert get_statuses(content) == [expected, expected]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("CASH,TRANSFER_DIRECT_DEBIT_INBOUND,,,,,,-30,,,EUR", ["withdrawal"]),
        ("CASH,CARD_ORDERING_FEE,,,,,,0,-5,,EUR", ["fee"]),
        ("CASH,BENEFITS_SAVEBACK,FUND,Mundo,IE0000000011,,,5,,,EUR", ["deposit", "reward"]),
        ("CASH,TAX_OPTIMIZATION,,,,,,0,,3,EUR", ["unmatched_withholding"]),
        ("TRADING,BUY,DERIVATIVE,Turbo,DE0000000011,5,2,-10,,,EUR", ["derivative"]),
        ("CORPORATE_ACTION,SPIN_OFF,STOCK,Nube,US0000000011,5,,,,,", ["unknown_corporate_action"]),
    ],
)
def test_type_classification(line, expected):
    assert get_statuses(build_transactions(line)) == expected


def test_card_payment_is_a_withdrawal_with_no_merchant():
    row = parse_valid_row(
        build_transactions("CASH,CARD_TRANSACTION,,Farmacia,,,,-9,,,EUR,t1,,,,Farmacia")
    )
    assert row.type == "withdrawal"
    assert "Farmacia" not in repr(row)


@pytest.mark.parametrize(
    ("title_suffix", "order_type", "units", "cash", "expected"),
    [
        ("", "Market-OrderCompra", "1,25 tít.", "-1.001,00", "buy 1"),
        ("", "Limit-OrderVenta", "1,25 tít.", "999,00", "sell 1"),
        (" DEL PLAN DE INVERSIÓN", "Ejecución del plan", "1,25", "-1.000,00", "buy None"),
        (" EN SAVEBACK", "Ejecución del Saveback", "1,25", "-1.000,00", "buy None"),
    ],
)
def test_confirmation_layouts(title_suffix, order_type, units, cash, expected):
    position = f"Nube 500|{units}|800,00 EUR|1.000,00 EUR"
    row = parse_valid_row(
        build_pdf(build_trade_republic_confirmation(title_suffix, order_type, position, cash))
    )
    assert (
        format_fields(row, "trade_date asset.isin quantity unit_price type fees")
        == f"2025-03-14 US0000000011 1.25 800 {expected}"
    )


def test_merged_confirmations_give_a_row_each():
    page = PDF_PAGES["trade_republic_confirmation"]
    assert get_statuses(build_pdf(page, page)) == ["buy", "buy"]


def test_dividend_cancellation_notice_is_a_reversal():
    page = [
        "TRADE REPUBLIC BANK GMBH",
        "DATUM 27.06.2025",
        "STORNO DIVIDENDE",
        "POSITION ANZAHL ERTRAG BETRAG",
        "Nube Inc 50 Stk. 2,20 USD 110,00 USD",
        "ISIN: US0000000011",
        "BUCHUNG",
        "VERRECHNUNGSKONTO VALUTA BETRAG",
        "DE00000000000000000000 20.06.2025 -85,00 EUR",
    ]
    [row] = parse_rows(build_pdf(page))
    assert format_fields(row, "type trade_date asset.isin amount currency error.code") == (
        "dividend_reversal 2025-06-20 US0000000011 85 EUR gross_amount_required"
    )


def test_statement_reads_a_trade_at_its_net_cash():
    trade, _ = parse_rows(build_pdf(PDF_PAGES["trade_republic_statement"]))
    assert (
        format_fields(trade, "type trade_date asset.name quantity amount error")
        == "buy 2025-03-14 NUBE INC 2 102 None"
    )


def test_statement_asks_for_the_gross_amount_of_interest():
    _, interest = parse_rows(build_pdf(PDF_PAGES["trade_republic_statement"]))
    assert format_fields(interest, "type amount error.code") == "interest 8.1 gross_amount_required"


@pytest.mark.parametrize("day", ["14 mar 2025", "14 mar\n2025", "14\nmar\n2025"])
@pytest.mark.parametrize(
    "description",
    [
        "Sell trade US0000000011 NUBE INC, quantity: 12",
        "Sell trade US0000000011 NUBE INC, quantity:\n12",
        "Sell trade US0000000011\nNUBE INC,\nquantity: 12",
    ],
)
def test_statement_cells_wrap_over_up_to_three_lines(day, description):
    content = build_statement(
        (day, "Transacción\ncon\ntarjeta", "FARMACIA\nSOL", "-10,00", "4.990,00"),
        (day, "Comercio", description, "+1.200,00", "6.190,00"),
        (day, "Transferencia", "Incoming transfer from Ana", "+10,00", "6.200,00"),
    )
    rows = parse_rows(content)
    assert [format_fields(row, "trade_date type quantity amount error") for row in rows] == [
        "2025-03-14 withdrawal None 10 None",
        "2025-03-14 sell 12 1200 None",
        "2025-03-14 deposit None 10 None",
    ]
    assert "FARMACIA" not in repr(rows)


def test_statement_separates_a_quantity_that_touches_its_amount():
    line = "14 mar 2025 Comercio Buy trade US0000000011 NUBE, quantity: 1203.450,00 € 1.550,00 €"
    row = parse_valid_row(build_pdf(build_trade_republic_page(line)))
    assert format_fields(row, "quantity amount") == "120 3450"


def test_statement_finds_a_year_inside_the_description():
    line = "14 mar Comercio Buy trade US0000000011 NUBE 2025 INC, quantity: 2 50,00 € 4.950,00 €"
    row = parse_valid_row(build_pdf(build_trade_republic_page(line)))
    assert format_fields(row, "trade_date asset.name") == "2025-03-14 NUBE INC"


def test_statement_amount_that_contradicts_the_balance_is_an_error():
    content = build_statement(("14 mar 2025", "Transferencia", "Outgoing", "-10,00", "4.000,00"))
    assert get_statuses(content) == ["amount_mismatch"]


def test_statement_names_a_coin_by_its_ticker():
    description = "Buy trade XF000BTC0017 Bitcoin, quantity: 0.001"
    content = build_statement(("14 mar 2025", "Comercio", description, "-80,00", "4.920,00"))
    assert format_fields(parse_valid_row(content).asset, "type ticker isin") == "crypto BTC None"
