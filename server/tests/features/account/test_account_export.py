from pydantic.alias_generators import to_camel

from tests.support.filled_account import (
    SECRET_AMOUNT,
    SECRET_WORD,
    is_user_owned,
    read_stored_rows,
)


def count_exported_rows(user):
    export = user.get_json("/account/export")
    return {name: len(rows) for name, rows in export.items() if isinstance(rows, list)}


def test_export_has_every_row_of_every_user_owned_table(filled_user, context, database_tables):
    stored_rows = read_stored_rows(context, filter(is_user_owned, database_tables))

    expected_counts = {to_camel(name): len(rows) for name, rows in stored_rows.items()}
    assert count_exported_rows(filled_user) == expected_counts


def test_export_has_no_row_of_another_user(filled_user, other_user):
    row_counts = count_exported_rows(other_user)

    assert {name: count for name, count in row_counts.items() if count} == {
        "users": 1,
        "authSessions": 1,
    }


def test_export_is_decrypted_and_follows_the_api_conventions(filled_user):
    export = filled_user.get_json("/account/export")

    trade = export["transactions"][0]["details"]
    assert export["users"][0]["email"] == filled_user.email
    assert export["portfolios"][0]["portfolio"]["name"] == SECRET_WORD
    assert export["fireInputs"][0]["inputs"]["annualSpend"] == SECRET_AMOUNT
    assert (trade["tradeDate"], trade["quantity"]) == ("2025-03-03", "0.00000001")


def test_free_user_gets_a_versioned_export(user):
    export = user.get_json("/account/export")

    assert (export["format"], export["version"]) == ("plusvalo-account", 1)
