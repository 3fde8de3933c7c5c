from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from plusvalo.features.ledger.writer import lock_ledger
from tests.support.tax_account import select_fields


def add_loss_sales(account, days, **fields):
    account.add_purchase("2020-01-10", 100, 10, **fields)
    return [account.add_sale(day, 10, 8, **fields) for day in days]


def list_sale_dates(account, **params):
    return [window["saleDate"] for window in account.list_items("/wash-windows", **params)]


def test_active_windows_come_first_by_their_last_day(account):
    add_loss_sales(account, ["2025-01-10", "2026-01-10", "2026-11-10", "2026-12-10"])

    assert list_sale_dates(account) == ["2026-11-10", "2026-12-10", "2026-01-10", "2025-01-10"]
    assert list_sale_dates(account, activeOnly=True) == ["2026-11-10", "2026-12-10"]


def test_window_names_the_last_day_of_all_sales_of_its_asset(account):
    add_loss_sales(account, ["2026-11-10", "2026-12-10"])

    window = account.list_items("/wash-windows")[0]

    assert select_fields(window, "blockUntil", "assetBlockUntil") == ("2027-01-10", "2027-02-10")


def test_cached_window_clears_on_the_day_after_its_last(account, clock):
    add_loss_sales(account, ["2026-10-15"])
    (last_day_window,) = account.list_items("/wash-windows")

    clock.advance_time(timedelta(days=1))

    assert select_fields(last_day_window, "status", "daysLeft") == ("open", 0)
    assert account.list_items("/wash-windows")[0]["status"] == "cleared"


def test_windows_are_filtered_by_asset(account):
    other_asset_id = account.user.create_asset(name="Other SA")
    add_loss_sales(account, ["2026-11-10"])
    add_loss_sales(account, ["2026-12-10"], assetId=other_asset_id)

    assert list_sale_dates(account, assetId=other_asset_id) == ["2026-12-10"]


def test_transaction_id_finds_its_window_in_any_scope(account):
    account.user.set_plan("pro")
    child_id = account.user.create_portfolio(name="Child", kind="other")
    _, sale_id = add_loss_sales(account, ["2026-11-10", "2026-12-10"], portfolio_id=child_id)

    assert list_sale_dates(account, transactionId=sale_id) == ["2026-12-10"]
    assert list_sale_dates(account) == []


def test_windows_are_filtered_by_import(account, context):
    add_loss_sales(account, ["2026-11-10", "2026-12-10"])
    import_id = uuid4()
    with context.session_factory.begin() as session:
        writer = lock_ledger(session, context, account.user.id)
        last_sale = writer.ledger.transactions[-1]
        writer.write_transactions([replace(last_sale, import_batch_id=import_id)])

    assert list_sale_dates(account, importId=str(import_id)) == ["2026-12-10"]


def test_ids_of_another_user_are_not_found(account, other_user):
    (sale_id,) = add_loss_sales(account, ["2026-11-10"])

    for params in [{"assetId": account.asset_id}, {"transactionId": sale_id}]:
        assert other_user.get("/wash-windows", params=params).status_code == 404


def test_window_names_the_next_instalment_of_a_savings_plan(account):
    add_loss_sales(account, ["2026-12-10"])
    for day in ("2026-10-02", "2026-11-02", "2026-12-02"):
        account.add_purchase(day, 1, 9)

    (window,) = account.list_items("/wash-windows")

    assert select_fields(window, "lossAtStakeEur", "nextInstalmentDate") == ("16.00", "2027-01-02")
