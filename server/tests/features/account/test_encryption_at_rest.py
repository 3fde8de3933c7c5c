from tests.support.filled_account import SECRET_AMOUNT, SECRET_WORD, read_stored_rows
from tests.support.importer import ISIN


def test_stored_rows_hold_no_readable_email_name_or_amount(filled_user, context, database_tables):
    secrets = [filled_user.email, SECRET_WORD, SECRET_AMOUNT, ISIN, "file-0.csv"]

    leaks = [
        (table_name, secret)
        for table_name, rows in read_stored_rows(context, database_tables).items()
        for secret in secrets
        if any(secret.lower() in str(value).lower() for row in rows for value in row)
    ]

    assert leaks == []
