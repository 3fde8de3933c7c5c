from plusvalo.features.account.deletion import evict_deleted_ledgers
from plusvalo.features.users.service import get_user
from tests.support.api_user import ApiUser
from tests.support.filled_account import fill_account, is_user_owned, read_stored_rows


def test_deletion_leaves_no_row_in_any_table(filled_user, context, database_tables):
    rows_before = read_stored_rows(context, filter(is_user_owned, database_tables))
    unfilled_tables = [name for name, rows in rows_before.items() if not rows]
    assert unfilled_tables == [], "fill_account must add a row to every user-owned table"

    assert filled_user.delete("/account").status_code == 204

    rows_after = read_stored_rows(context, database_tables)
    assert {name for name, rows in rows_after.items() if rows} == {"used_keys", "rate_limits"}
    assert [row.name for row in rows_after["rate_limits"]] == ["codes_per_client"]


def test_deletion_keeps_the_rows_of_other_users(filled_user, other_user):
    fill_account(other_user, "monthly")
    export_before = other_user.get_json("/account/export")

    filled_user.delete("/account")

    assert other_user.get_json("/account/export") == export_before


def test_deletion_ends_every_session(client, context, user):
    second_device = ApiUser(client, context, user.email)

    user.delete("/account")

    assert user.get("/account").status_code == second_device.get("/account").status_code == 401


def test_same_address_starts_with_an_empty_account(client, context, pro_user):
    pro_user.create_portfolio()
    pro_user.delete("/account")

    new_user = ApiUser(client, context, pro_user.email)

    assert new_user.get_json("/portfolios")["items"] == []
    assert new_user.get_json("/account")["plan"] == "free"


def test_deletion_evicts_the_cached_ledger(context, user):
    user.get_json("/portfolios")
    assert context.ledger_cache.list_user_ids() == [user.id]

    user.delete("/account")

    assert context.ledger_cache.list_user_ids() == []


def test_job_evicts_the_ledger_of_a_user_deleted_by_another_process(context, user, other_user):
    user.get_json("/portfolios")
    other_user.get_json("/portfolios")
    with context.session_factory.begin() as session:
        session.delete(get_user(session, user.id))

    evict_deleted_ledgers(context)

    assert context.ledger_cache.list_user_ids() == [other_user.id]
