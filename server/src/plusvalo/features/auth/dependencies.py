from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID, uuid4, uuid5

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from plusvalo.core.errors import UnauthorizedError
from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.features.auth.sessions import CurrentUser, authenticate_token

_bearer_scheme = HTTPBearer(auto_error=False)


async def _get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


_TokenDependency = Annotated[str, Depends(_get_bearer_token)]


def _authenticate_request(
    token: _TokenDependency, session: SessionDependency, context: ContextDependency
) -> CurrentUser:
    return authenticate_token(session, context, token)


def _authenticate_in_own_session(
    token: _TokenDependency, context: ContextDependency
) -> CurrentUser:
    with context.session_factory() as session:
        return authenticate_token(session, context, token)


UserDependency = Annotated[CurrentUser, Depends(_authenticate_request)]
# For a route that waits for an outside service and must hold no database connection meanwhile.
DetachedUserDependency = Annotated[CurrentUser, Depends(_authenticate_in_own_session)]


async def _derive_resource_id(
    user: UserDependency,
    idempotency_key: Annotated[UUID | None, Header(alias="Idempotency-Key")] = None,
) -> UUID:
    """Return the id for a new resource. A retry with the same key gets the same id."""
    return uuid5(user.id, str(idempotency_key)) if idempotency_key else uuid4()


NewIdDependency = Annotated[UUID, Depends(_derive_resource_id)]


async def _get_client_address(request: Request) -> str:
    """Return the client's address. For IPv6 it is the /64 prefix, which one subscriber holds."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    if address.ipv4_mapped or address.is_loopback:
        return str(address.ipv4_mapped or address)
    return str(IPv6Network((int(address), 64), strict=False).network_address)


ClientAddressDependency = Annotated[str, Depends(_get_client_address)]
