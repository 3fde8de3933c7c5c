import pytest
from sqlalchemy import text

from plusvalo.core.encryption import get_keyring
from tests.support.api_user import ApiUser, build_trade_body, get_refusal
from tests.support.filled_account import SECRET_AMOUNT, SECRET_WORD
from tests.support.importer import Importer, build_row, build_template

EMAIL = f"{SECRET_WORD.lower()}@example.com"


@pytest.fixture
def process(start_production):
    return start_production()


@pytest.fixture
def user(process, context, mailbox):
    """A user who has signed in to the production API with an emailed code."""
    user = ApiUser(process.connect_client(), context, EMAIL)
    user.post("/auth/code", json={"email": EMAIL})
    verification = {"email": EMAIL, "code": mailbox.get_last_code()}
    user.token = user.post_json("/auth/code/verify", verification)["token"]
    return user


def send_ordinary_requests(user):
    importer = Importer(user, user.create_portfolio(name=SECRET_WORD))
    importer.import_files(build_template(build_row("buy", "2025-03-03", "1", SECRET_AMOUNT)))
    importer.upload_files(f"{SECRET_WORD};{SECRET_AMOUNT}".encode())
    user.get_json("/transactions", query=SECRET_WORD)
    user.get_json("/tax-reports/2025")
    sale = build_trade_body("sell", user.create_asset(), "2025-03-03", SECRET_AMOUNT, "1")
    assert user.post_transaction(importer.portfolio_id, sale).is_client_error


def cause_smtp_refusal(user, mailbox):
    mailbox.reply = f"550 {EMAIL} is unknown"
    assert user.post("/auth/code", json={"email": EMAIL}).status_code == 503


def cause_unexpected_error(user):
    """Store a value that fails validation when read. Pydantic's message quotes it."""
    corrupt_value = get_keyring().encrypt_bytes(f'"{EMAIL} {SECRET_AMOUNT}"'.encode())
    with user.context.engine.begin() as connection:
        connection.execute(text("UPDATE assets SET asset = :value"), {"value": corrupt_value})
        connection.execute(text("UPDATE users SET ledger_revision = ledger_revision + 1"))
    assert get_refusal(user.get("/assets")) == (500, "internal_error")


def test_log_locates_failures_and_holds_no_user_data(process, user, mailbox):
    sign_in_code = mailbox.get_last_code()
    send_ordinary_requests(user)
    cause_smtp_refusal(user, mailbox)
    cause_unexpected_error(user)
    process.stop_process()

    log = process.read_log()

    secrets = [EMAIL, sign_in_code, mailbox.get_last_code(), user.token, SECRET_AMOUNT, SECRET_WORD]
    assert [secret for secret in secrets if secret in log] == []
    assert "ValidationError" in log
    assert "in load_ledger" in log
