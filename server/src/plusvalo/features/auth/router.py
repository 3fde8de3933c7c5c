from http import HTTPStatus

from fastapi import APIRouter

from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.features.auth.codes import redeem_code, send_code
from plusvalo.features.auth.dependencies import ClientAddressDependency, UserDependency
from plusvalo.features.auth.schemas import SignInCodeRequest, SignInCodeVerification, TokenResponse
from plusvalo.features.auth.sessions import create_session_token, revoke_sessions

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=HTTPStatus.NO_CONTENT)
async def request_code(
    body: SignInCodeRequest, context: ContextDependency, client_address: ClientAddressDependency
) -> None:
    await send_code(context, body.email, body.language, client_address)


@router.post("/code/verify")
def verify_code(
    body: SignInCodeVerification, session: SessionDependency, context: ContextDependency
) -> TokenResponse:
    user = redeem_code(session, context, body.email, body.code)
    return TokenResponse(token=create_session_token(session, context, user.id))


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
def revoke_session(user: UserDependency, session: SessionDependency) -> None:
    revoke_sessions(session, user.id, user.session_id)


@router.delete("/sessions", status_code=HTTPStatus.NO_CONTENT)
def revoke_all_sessions(user: UserDependency, session: SessionDependency) -> None:
    revoke_sessions(session, user.id)
