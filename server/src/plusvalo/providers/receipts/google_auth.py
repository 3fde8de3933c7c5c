"""OAuth access tokens of a Google service account."""

from datetime import datetime, timedelta
from http import HTTPStatus
from pathlib import Path
from threading import Lock

import httpx2
import jwt
from pydantic import BaseModel, ConfigDict, ValidationError

from plusvalo.providers.errors import ProviderError
from plusvalo.providers.http import send_request

REQUEST_TIMEOUT_SECONDS = 4
_TOKEN_URL = "https://oauth2.googleapis.com/token"
_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
_RENEWAL_MARGIN = timedelta(minutes=4)


class _ServiceAccountFile(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: str


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


class ServiceAccount:
    def __init__(self, client: httpx2.Client, key_file_path: Path) -> None:
        key_file = _ServiceAccountFile.model_validate_json(key_file_path.read_bytes())
        self._client = client
        self._email = key_file.client_email
        self._signing_key = jwt.Key.load(key_file.private_key, "RS256")
        self._lock = Lock()
        self._access_token = ""
        self._renew_at: datetime | None = None

    def get_access_token(self, now: datetime) -> str:
        with self._lock:
            if self._renew_at is None or self._renew_at <= now:
                token = self._request_token(now)
                self._access_token = token.access_token
                self._renew_at = now + token.expires_in - _RENEWAL_MARGIN
            return self._access_token

    def _request_token(self, now: datetime) -> _TokenResponse:
        claims = {
            "iss": self._email,
            "scope": _SCOPE,
            "aud": _TOKEN_URL,
            "iat": now,
            "exp": now + timedelta(hours=1),
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._signing_key, "RS256"),
        }
        request = self._client.build_request("POST", _TOKEN_URL, data=form)
        response = send_request(self._client, request, timeout_seconds=REQUEST_TIMEOUT_SECONDS)
        if response.status_code != HTTPStatus.OK:
            raise ProviderError(f"Google's token endpoint answered HTTP {response.status_code}")
        try:
            return _TokenResponse.model_validate_json(response.content)
        except ValidationError:
            raise ProviderError("Google's token response has an unexpected shape") from None
