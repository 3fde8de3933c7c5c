import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from plusvalo.features.auth.sessions import SESSION_LIFETIME

PUBLIC_ROUTES = {
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /health",
    "GET /openapi.json",
    "POST /auth/code",
    "POST /auth/code/verify",
    "POST /auth/passkey/options",
    "POST /auth/passkey/verify",
    "POST /billing/app-store-notifications",
}


@pytest.fixture
def list_accessible_routes(api, client):
    """Return a function that lists the HTTP routes that do not answer 401 to a token."""

    def list_routes(token):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        accessible_routes = set()
        for route in iter_route_contexts(api.routes):
            for method in route.methods or ():
                path = re.sub(r"{\w+}", str(uuid4()), route.path)
                if client.request(method, path, headers=headers).status_code != 401:
                    accessible_routes.add(f"{method} {route.path}")
        return accessible_routes

    return list_routes


def test_missing_token_reaches_only_public_routes(list_accessible_routes):
    assert list_accessible_routes(None) == PUBLIC_ROUTES


def test_expired_token_reaches_only_public_routes(list_accessible_routes, user, clock):
    clock.advance_time(SESSION_LIFETIME)

    assert list_accessible_routes(user.token) == PUBLIC_ROUTES


def test_revoked_token_reaches_only_public_routes(list_accessible_routes, user):
    user.delete("/auth/session")

    assert list_accessible_routes(user.token) == PUBLIC_ROUTES
