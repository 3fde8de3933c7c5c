import pytest

from tests.support.api_user import build_trade_body, parse_success
from tests.support.importer import (
    ISIN,
    OTHER_ISIN,
    Importer,
    build_csv,
    build_degiro_transactions,
    build_row,
    build_template,
    build_trading212_history,
)

FILL = ("03-03-2025", 10, 100, 0)
PURCHASE = build_row("Buy", "2025-03-03", 10, 100)

DEGIRO_TRANSACTIONS = build_degiro_transactions(("03-03-2025", 10, 100, 2))
DEGIRO_ACCOUNT = build_csv(
    "Fecha,Hora,Fecha valor,Producto,ISIN,Descripción,Tipo,Variación,,Saldo,,ID Orden",
    f"03-03-2025,10:00,03-03-2025,EXAMPLE SA,{ISIN},Compra 10 EXAMPLE SA@100 EUR ({ISIN}),,"
    "EUR,-1000.00,EUR,0.00,order-03-03-2025",
)


def build_flex_query(*trades):
    """Interactive Brokers' report with ISINs. Each trade is (YYYYMMDD, ISIN, quantity, price)."""
    return build_csv(
        "Buy/Sell,TradeDate,ISIN,Quantity,TradePrice,TradeMoney,CurrencyPrimary,IBCommission,"
        "IBCommissionCurrency",
        *(
            f"BUY,{day},{isin},{quantity},{price},{quantity * price},EUR,-1,EUR"
            for day, isin, quantity, price in trades
        ),
    )


def build_transaction_history(*trades):
    """Its report without ISINs. Each trade is (YYYY-MM-DD, symbol, quantity, price)."""
    return build_csv(
        "Summary,Header,Field Name,Field Value",
        "Summary,Data,Base Currency,EUR",
        "Transaction History,Header,Date,Account,Description,Transaction Type,Symbol,Quantity,"
        "Price,Price Currency,Gross Amount ,Commission,Net Amount",
        *(
            f"Transaction History,Data,{day},U1,{symbol} SA,Buy,{symbol},{quantity},{price},EUR,"
            f"{-quantity * price},-1,{-quantity * price - 1}"
            for day, symbol, quantity, price in trades
        ),
    )


FLEX_QUERY = build_flex_query(("20250303", ISIN, 10, 100))
TRANSACTION_HISTORY = build_transaction_history(("2025-03-03", "EXA", 10, 100))

OVERLAPPING_REPORTS = [
    pytest.param(DEGIRO_TRANSACTIONS, DEGIRO_ACCOUNT, id="main report first"),
    pytest.param(DEGIRO_ACCOUNT, DEGIRO_TRANSACTIONS, id="secondary report first"),
    pytest.param(FLEX_QUERY, TRANSACTION_HISTORY, id="report with ISIN first"),
    pytest.param(TRANSACTION_HISTORY, FLEX_QUERY, id="report without ISIN first"),
]


def test_acceptance_check_6_reimport_lists_all_rows_as_unselected_duplicates(importer):
    statement = build_degiro_transactions(FILL, ("02-06-2025", -4, 130, 2))
    importer.import_files(statement)

    batch = importer.upload_files(statement)

    assert batch.list_values("status", "isSelected") == [("duplicate", False)] * 2
    assert batch.get_summary()["duplicateCount"] == 2


def test_identical_fills_in_one_file_are_both_new(importer):
    batch = importer.upload_files(build_degiro_transactions(FILL, FILL))

    assert batch.list_values("status") == ["new", "new"]


def test_duplicates_are_counted_by_occurrence(importer):
    importer.import_files(build_degiro_transactions(FILL, FILL))

    batch = importer.upload_files(build_degiro_transactions(FILL, FILL, FILL))

    assert batch.list_values("status") == ["duplicate", "duplicate", "new"]


def test_file_uploaded_twice_in_one_batch_is_imported_once(importer):
    importer.import_files(DEGIRO_TRANSACTIONS, DEGIRO_TRANSACTIONS)

    assert len(importer.list_transactions()) == 1


def test_different_row_ids_are_different_trades(importer):
    importer.import_files(build_trading212_history(("A1", "buy", "2025-03-03", 10, 100)))

    batch = importer.upload_files(build_trading212_history(("A2", "buy", "2025-03-03", 10, 100)))

    assert batch.list_values("status") == ["new"]


def test_equal_row_ids_are_one_trade_despite_a_changed_price(importer):
    importer.import_files(build_trading212_history(("A1", "buy", "2025-03-03", 10, 100)))

    batch = importer.upload_files(build_trading212_history(("A1", "buy", "2025-03-03", 10, 101)))

    assert batch.list_values("status") == ["duplicate"]


def test_row_id_reused_on_another_day_is_a_new_trade(importer):
    importer.import_files(build_trading212_history(("A1", "buy", "2025-03-03", 10, 100)))

    batch = importer.upload_files(build_trading212_history(("A1", "buy", "2025-04-03", 10, 100)))

    assert batch.list_values("status") == ["new"]


@pytest.mark.parametrize(
    ("columns", "expected_status"),
    [
        ({"Quantity": "10.0", "Price": "100.00"}, "duplicate"),
        ({"Price": "", "Gross amount": "1002"}, "duplicate"),
        ({"Price": "101"}, "new"),
        ({"Quantity": "11"}, "new"),
        ({"Date": "2025-03-04"}, "new"),
        ({"ISIN": OTHER_ISIN}, "new"),
    ],
)
def test_manual_transaction_is_matched_by_fingerprint(importer, user, columns, expected_status):
    trade = build_trade_body("buy", user.create_asset(isin=ISIN), "2025-03-03", "10", "100")
    user.create_transaction(importer.portfolio_id, trade)

    batch = importer.upload_files(build_template(PURCHASE | columns))

    assert batch.list_values("status") == [expected_status]


def test_priced_row_matches_a_transaction_imported_without_a_price(importer):
    importer.import_files(build_template(PURCHASE | {"Price": "", "Gross amount": "1002"}))

    assert importer.upload_files(DEGIRO_TRANSACTIONS).list_values("status") == ["duplicate"]


def test_cash_rows_in_different_currencies_are_different(importer):
    deposit = {"Date": "2025-03-03", "Type": "Deposit", "Amount": "500", "Currency": "EUR"}
    importer.import_files(build_template(deposit))

    batch = importer.upload_files(build_template(deposit | {"Currency": "USD"}, deposit))

    assert batch.list_values("status") == ["new", "duplicate"]


def test_edited_transaction_is_still_a_duplicate(importer, user):
    importer.import_files(DEGIRO_TRANSACTIONS)
    [transaction] = importer.list_transactions()
    edit = build_trade_body("buy", transaction["assetId"], "2025-03-05", "12", "99")
    parse_success(user.put(f"/transactions/{transaction['id']}", json=edit))

    assert importer.upload_files(DEGIRO_TRANSACTIONS).list_values("status") == ["duplicate"]


def test_row_corrected_in_review_is_still_a_duplicate(importer):
    statement = build_template(PURCHASE | {"Date": "soon"})
    batch = importer.upload_files(statement)
    batch.correct_row(0, tradeDate="2025-03-03")
    parse_success(batch.post_commit())

    assert importer.upload_files(statement).list_values("status") == ["duplicate"]


def test_deleted_transaction_can_be_imported_again(importer, user):
    importer.import_files(DEGIRO_TRANSACTIONS)
    user.delete(f"/transactions/{importer.list_transactions()[0]['id']}")

    assert importer.upload_files(DEGIRO_TRANSACTIONS).list_values("status") == ["new"]


def test_another_portfolio_has_no_duplicates(pro_user):
    Importer(pro_user).import_files(DEGIRO_TRANSACTIONS)

    assert Importer(pro_user).upload_files(DEGIRO_TRANSACTIONS).list_values("status") == ["new"]


def test_selected_duplicate_is_written(importer):
    importer.import_files(DEGIRO_TRANSACTIONS)

    parse_success(importer.upload_files(DEGIRO_TRANSACTIONS).post_commit([0]))

    assert len(importer.list_transactions()) == 2


@pytest.mark.parametrize(("first_report", "second_report"), OVERLAPPING_REPORTS)
def test_overlapping_reports_do_not_double_a_trade(importer, user, first_report, second_report):
    importer.import_files(first_report)
    importer.import_files(second_report)

    assert len(importer.list_transactions()) == 1
    assert [asset["isin"] for asset in user.get_json("/assets")["items"]] == [ISIN]


@pytest.mark.parametrize(("first_report", "second_report"), OVERLAPPING_REPORTS)
def test_overlapping_reports_in_one_batch_do_not_double_a_trade(
    importer, user, first_report, second_report
):
    importer.import_files(first_report, second_report)

    assert len(importer.list_transactions()) == 1
    assert [asset["isin"] for asset in user.get_json("/assets")["items"]] == [ISIN]


def test_overlap_identifies_the_asset_of_later_rows_without_an_isin(importer):
    importer.import_files(FLEX_QUERY)

    importer.import_files(
        build_transaction_history(("2025-04-01", "EXA", 5, 110), ("2025-03-03", "EXA", 10, 100))
    )

    first_purchase, second_purchase = importer.list_transactions()
    assert second_purchase["assetId"] == first_purchase["assetId"]


def test_equal_quantity_at_another_value_is_another_asset(importer):
    importer.import_files(FLEX_QUERY)

    batch = importer.upload_files(build_transaction_history(("2025-03-03", "OTH", 10, 40)))

    assert batch.list_values("status") == ["new"]


def test_main_report_completes_a_trade_from_a_secondary_report(importer):
    importer.import_files(DEGIRO_ACCOUNT)

    batch = importer.import_files(DEGIRO_TRANSACTIONS)

    assert batch.list_values("completesExisting") == [True]
    assert [item["fees"] for item in importer.list_transactions()] == ["2"]


def test_undo_restores_a_completed_trade(importer):
    importer.import_files(DEGIRO_ACCOUNT)

    parse_success(importer.import_files(DEGIRO_TRANSACTIONS).post_undo())

    assert [item["fees"] for item in importer.list_transactions()] == ["0"]


def test_main_report_keeps_an_edit_of_the_user(importer, user):
    importer.import_files(DEGIRO_ACCOUNT)
    [transaction] = importer.list_transactions()
    edit = build_trade_body("buy", transaction["assetId"], "2025-03-03", "10", "100", fees="7")
    parse_success(user.put(f"/transactions/{transaction['id']}", json=edit))

    importer.import_files(DEGIRO_TRANSACTIONS)

    assert [item["fees"] for item in importer.list_transactions()] == ["7"]


def test_dividend_in_the_base_currency_matches_the_one_in_its_own_currency(importer):
    description = f"EXA({ISIN}) Cash Dividend USD 1.10 per Share (Ordinary Dividend)"
    importer.import_files(
        build_csv(
            "Type,SettleDate,ISIN,Description,Amount,CurrencyPrimary",
            f"Dividends,20250303,{ISIN},{description},11,USD",
        )
    )
    dividend_line = (
        f"Transaction History,Data,2025-03-03,U1,{description},Dividend,EXA,-,-,-,10,-,10"
    )

    batch = importer.upload_files(build_transaction_history() + f"\n{dividend_line}".encode())

    assert batch.list_values("currency", "status") == [("EUR", "duplicate")]


def test_incoming_leg_of_a_recorded_fund_transfer_is_a_duplicate(importer):
    columns = {
        "Asset type": "Fund",
        "Target ISIN": OTHER_ISIN,
        "Target asset type": "Fund",
        "Target quantity": "8.5",
    }
    transfer = build_row("Fund transfer", "2025-12-29", 10, columns=columns)
    importer.import_files(build_template(PURCHASE | {"Asset type": "Fund"}, transfer))

    batch = importer.upload_files(
        build_csv(
            "Fecha de la orden;ISIN;Importe estimado;Nº de participaciones;Estado",
            f"14/01/2026;{OTHER_ISIN};1100.00 EUR;8,5;Finalizada",
        )
    )

    assert batch.list_values("status") == ["duplicate"]


def test_complete_row_is_not_a_duplicate_of_an_incomplete_row_in_an_earlier_file(importer):
    batch = importer.upload_files(
        build_template(build_row("Buy", "2025-03-03", 10)),
        build_template(build_row("Buy", "2025-03-03", 10, 100)),
    )

    assert batch.list_values("status", "errorCode") == [("error", "missing_value"), ("new", None)]
