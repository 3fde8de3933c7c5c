from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from plusvalo.core.pagination import Page, PageDependency
from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.features.auth.dependencies import ClientAddressDependency, UserDependency
from plusvalo.features.auth.schemas import TokenResponse
from plusvalo.features.auth.sessions import create_session_token
from plusvalo.features.passkeys import service
from plusvalo.features.passkeys.dependencies import RelyingPartyDependency
from plusvalo.features.passkeys.schemas import (
    PasskeyCredentialInput,
    PasskeyInput,
    PasskeyOptionsResponse,
    PasskeyResponse,
)

router = APIRouter(tags=["passkeys"])


@router.post("/auth/passkey/options")
def create_passkey_sign_in_options(
    relying_party: RelyingPartyDependency,
    client_address: ClientAddressDependency,
    session: SessionDependency,
    context: ContextDependency,
) -> PasskeyOptionsResponse:
    return service.start_sign_in(session, relying_party, client_address, context.clock.get_now())


@router.post("/auth/passkey/verify")
def verify_passkey(
    body: PasskeyCredentialInput,
    relying_party: RelyingPartyDependency,
    session: SessionDependency,
    context: ContextDependency,
) -> TokenResponse:
    user_id = service.finish_sign_in(session, relying_party, body, context.clock.get_now())
    return TokenResponse(token=create_session_token(session, context, user_id))


@router.post("/passkeys/options")
def create_passkey_registration_options(
    user: UserDependency,
    relying_party: RelyingPartyDependency,
    session: SessionDependency,
    context: ContextDependency,
) -> PasskeyOptionsResponse:
    return service.start_registration(session, relying_party, user.id, context.clock.get_now())


@router.post("/passkeys", status_code=HTTPStatus.CREATED)
def create_passkey(
    body: PasskeyInput,
    user: UserDependency,
    relying_party: RelyingPartyDependency,
    session: SessionDependency,
    context: ContextDependency,
) -> PasskeyResponse:
    now = context.clock.get_now()
    passkey = service.finish_registration(session, relying_party, user.id, body, now)
    return PasskeyResponse.model_validate(passkey)


@router.get("/passkeys")
def list_passkeys(
    user: UserDependency, session: SessionDependency, page: PageDependency
) -> Page[PasskeyResponse]:
    return page.build_page(service.load_passkeys(session, user.id), PasskeyResponse.model_validate)


@router.delete("/passkeys/{passkey_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_passkey(passkey_id: UUID, user: UserDependency, session: SessionDependency) -> None:
    service.remove_passkey(session, user.id, passkey_id)
