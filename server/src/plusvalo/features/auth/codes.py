"""Sign-in by emailed code. Nothing here depends on whether the address has an account."""

import hmac
import logging
import secrets
from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.encryption import compute_lookup_hash
from plusvalo.core.errors import ApiError, ServiceUnavailableError
from plusvalo.domain.languages import Language
from plusvalo.features.auth.code_email import build_code_email
from plusvalo.features.auth.models import SignInCodeRecord
from plusvalo.features.rate_limits.service import RateLimit, enforce_rate_limit
from plusvalo.features.users.models import UserRecord
from plusvalo.features.users.service import compute_email_hash, get_or_create_user
from plusvalo.providers.errors import ProviderError

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


async def send_code(
    context: AppContext, email: str, language: Language, client_address: str
) -> None:
    """Email a new code, which replaces any earlier code of that address."""
    code = await run_in_threadpool(_store_new_code, context, email, language, client_address)
    try:
        await context.providers.email_sender.send_email(
            build_code_email(email, code, CODE_LIFETIME_MINUTES, language)
        )
    except ProviderError as error:
        logger.error("The sign-in email was not sent: %s", error)
        raise ServiceUnavailableError("email_unavailable", str(error)) from error


def _store_new_code(
    context: AppContext, email: str, language: Language, client_address: str
) -> str:
    now = context.clock.get_now()
    code = f"{secrets.randbelow(10**6):06d}"
    values = {
        "code_hash": compute_lookup_hash("code", email, code),
        "language": language,
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    client_limit = RateLimit("codes_per_client", context.settings.hourly_codes_per_client)
    address_limit = RateLimit("codes_per_address", context.settings.hourly_codes_per_address)
    with context.session_factory.begin() as session:
        enforce_rate_limit(session, client_limit, client_address, now)
        enforce_rate_limit(session, address_limit, email, now)
        session.execute(
            insert(SignInCodeRecord)
            .values(email_hash=compute_email_hash(email), **values)
            .on_conflict_do_update(index_elements=[SignInCodeRecord.email_hash], set_=values)
        )
    return code


def redeem_code(session: Session, context: AppContext, email: str, code: str) -> UserRecord:
    """Consume `code` and return the user of `email`, created if new."""
    now = context.clock.get_now()
    refusal = ApiError("invalid_code", "The code is wrong, expired or already used")
    record = session.get(SignInCodeRecord, compute_email_hash(email), with_for_update=True)
    if record is None or record.expires_at <= now or record.attempt_count >= MAX_ATTEMPT_COUNT:
        raise refusal
    if not hmac.compare_digest(record.code_hash, compute_lookup_hash("code", email, code)):
        record.attempt_count += 1
        # The refusal rolls the request back, which would undo the count.
        session.commit()
        raise refusal
    session.delete(record)
    return get_or_create_user(session, email, record.language, now)


def delete_expired_codes(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        now = context.clock.get_now()
        session.execute(delete(SignInCodeRecord).where(SignInCodeRecord.expires_at <= now))
