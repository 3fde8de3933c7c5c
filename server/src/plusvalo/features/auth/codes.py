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
from plusvalo.features.rate_limits.service import (
    RateLimit,
    decrement_request_count,
    enforce_rate_limit,
)
from plusvalo.features.users.models import UserRecord
from plusvalo.features.users.service import compute_email_hash, get_or_create_user
from plusvalo.providers.errors import ProviderError

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


async def send_code(
    context: AppContext, email: str, language: Language, client_address: str
) -> None:
    """Email a new code, which replaces any earlier code of that address.

    A failed delivery stores no code and does not count against the address's limit.
    """
    await run_in_threadpool(_enforce_code_limits, context, email, client_address)
    code = f"{secrets.randbelow(10**6):06d}"
    try:
        await context.providers.email_sender.send_email(
            build_code_email(email, code, CODE_LIFETIME_MINUTES, language)
        )
    except ProviderError as error:
        logger.error("The sign-in email was not sent: %s", error)
        await run_in_threadpool(_decrement_address_count, context, email)
        raise ServiceUnavailableError("email_unavailable", str(error)) from error
    await run_in_threadpool(_store_code, context, email, code, language)


def _get_address_limit(context: AppContext) -> RateLimit:
    return RateLimit("codes_per_address", context.settings.hourly_codes_per_address)


def _enforce_code_limits(context: AppContext, email: str, client_address: str) -> None:
    now = context.clock.get_now()
    client_limit = RateLimit("codes_per_client", context.settings.hourly_codes_per_client)
    with context.session_factory.begin() as session:
        enforce_rate_limit(session, client_limit, client_address, now)
        enforce_rate_limit(session, _get_address_limit(context), email, now)


def _decrement_address_count(context: AppContext, email: str) -> None:
    with context.session_factory.begin() as session:
        decrement_request_count(session, _get_address_limit(context), email)


def _store_code(context: AppContext, email: str, code: str, language: Language) -> None:
    values = {
        "code_hash": compute_lookup_hash("code", email, code),
        "language": language,
        "attempt_count": 0,
        "expires_at": context.clock.get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    with context.session_factory.begin() as session:
        session.execute(
            insert(SignInCodeRecord)
            .values(email_hash=compute_email_hash(email), **values)
            .on_conflict_do_update(index_elements=[SignInCodeRecord.email_hash], set_=values)
        )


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
