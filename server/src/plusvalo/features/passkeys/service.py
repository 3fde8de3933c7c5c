"""WebAuthn ceremonies. A passkey's user handle is the user's random id."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from plusvalo.core.errors import ApiError, ConflictError, NotFoundError
from plusvalo.features.passkeys.challenges import (
    CHALLENGE_LIFETIME,
    consume_challenge,
    store_challenge,
)
from plusvalo.features.passkeys.models import PasskeyRecord
from plusvalo.features.passkeys.relying_party import RelyingParty
from plusvalo.features.passkeys.schemas import (
    PasskeyCredentialInput,
    PasskeyInput,
    PasskeyOptionsResponse,
)
from plusvalo.features.rate_limits.service import RateLimit, enforce_rate_limit
from plusvalo.features.users.service import get_user

_TIMEOUT_MILLISECONDS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)
# The limit of the WebAuthn specification.
_MAX_CREDENTIAL_ID_BYTES = 1023
_REGISTRATION_LIMIT = RateLimit("passkey_registrations", max_request_count=20)
_SIGN_IN_LIMIT = RateLimit("passkey_sign_ins", max_request_count=300)


def start_registration(
    session: Session, relying_party: RelyingParty, user_id: UUID, now: datetime
) -> PasskeyOptionsResponse:
    enforce_rate_limit(session, _REGISTRATION_LIMIT, str(user_id), now)
    options = webauthn.generate_registration_options(
        rp_id=relying_party.id,
        rp_name="Plusvalo",
        user_id=user_id.bytes,
        user_name=get_user(session, user_id).email,
        timeout=_TIMEOUT_MILLISECONDS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=passkey.credential_id)
            for passkey in load_passkeys(session, user_id)
        ],
    )
    challenge_id = store_challenge(session, options.challenge, user_id, now)
    return PasskeyOptionsResponse(challenge_id=challenge_id, options=options_to_json_dict(options))


def finish_registration(
    session: Session, relying_party: RelyingParty, user_id: UUID, body: PasskeyInput, now: datetime
) -> PasskeyRecord:
    challenge = consume_challenge(session, body.challenge_id, user_id, now)
    with _convert_webauthn_errors():
        registration = webauthn.verify_registration_response(
            credential=body.credential,
            expected_challenge=challenge,
            expected_rp_id=relying_party.id,
            expected_origin=relying_party.origins,
            require_user_verification=True,
        )
    if len(registration.credential_id) > _MAX_CREDENTIAL_ID_BYTES:
        raise _build_refusal(f"its id exceeds {_MAX_CREDENTIAL_ID_BYTES} bytes")
    passkey = session.scalar(
        insert(PasskeyRecord)
        .values(
            id=uuid4(),
            user_id=user_id,
            credential_id=registration.credential_id,
            public_key=registration.credential_public_key,
            sign_count=registration.sign_count,
            name=body.name,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(PasskeyRecord)
    )
    if passkey is None:
        raise ConflictError("passkey_already_registered", "The credential id is already registered")
    return passkey


def start_sign_in(
    session: Session, relying_party: RelyingParty, client_address: str, now: datetime
) -> PasskeyOptionsResponse:
    enforce_rate_limit(session, _SIGN_IN_LIMIT, client_address, now)
    options = webauthn.generate_authentication_options(
        rp_id=relying_party.id,
        timeout=_TIMEOUT_MILLISECONDS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    challenge_id = store_challenge(session, options.challenge, None, now)
    return PasskeyOptionsResponse(challenge_id=challenge_id, options=options_to_json_dict(options))


def finish_sign_in(
    session: Session, relying_party: RelyingParty, body: PasskeyCredentialInput, now: datetime
) -> UUID:
    """Verify the assertion in `body` and return the id of the passkey's user."""
    challenge = consume_challenge(session, body.challenge_id, None, now)
    with _convert_webauthn_errors():
        credential = parse_authentication_credential_json(body.credential)
    passkey = session.scalar(
        select(PasskeyRecord).filter_by(credential_id=credential.raw_id).with_for_update()
    )
    if passkey is None or credential.response.user_handle != passkey.user_id.bytes:
        raise ApiError("unknown_passkey", "No passkey has this credential id and user handle")
    with _convert_webauthn_errors():
        authentication = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=relying_party.id,
            expected_origin=relying_party.origins,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = authentication.new_sign_count
    passkey.last_used_at = now
    return passkey.user_id


def load_passkeys(session: Session, user_id: UUID) -> Sequence[PasskeyRecord]:
    query = select(PasskeyRecord).filter_by(user_id=user_id)
    return session.scalars(query.order_by(PasskeyRecord.created_at, PasskeyRecord.id)).all()


def remove_passkey(session: Session, user_id: UUID, passkey_id: UUID) -> None:
    statement = delete(PasskeyRecord).filter_by(id=passkey_id, user_id=user_id)
    if session.scalar(statement.returning(PasskeyRecord.id)) is None:
        raise NotFoundError("Passkey", passkey_id)


def _build_refusal(reason: str) -> ApiError:
    return ApiError("invalid_passkey", f"The credential is not valid: {reason}")


@contextmanager
def _convert_webauthn_errors() -> Iterator[None]:
    try:
        yield
    # The library lets built-in errors escape for some malformed base64, JSON and CBOR.
    except (WebAuthnException, ValueError, LookupError, TypeError) as error:
        raise _build_refusal(type(error).__name__) from error
