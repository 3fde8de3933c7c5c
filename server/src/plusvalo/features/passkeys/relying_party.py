"""The domain that passkeys belong to and the apps that may use them."""

from dataclasses import dataclass, field
from typing import Annotated

from pydantic import BeforeValidator, Field, StringConstraints
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from webauthn.helpers import bytes_to_base64url

from plusvalo.core.settings import split_on_commas

_Fingerprint = Annotated[
    str, StringConstraints(to_upper=True, pattern=r"^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$")
]


class PasskeySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PASSKEY_", env_ignore_empty=True)

    domain: Annotated[str, StringConstraints(pattern=r"^[a-z0-9.-]+$")] | None = None
    apple_app_ids: Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)] = Field(
        default_factory=list
    )
    android_package_name: str = "com.plusvalo.app"
    android_fingerprints: Annotated[
        list[_Fingerprint], NoDecode, BeforeValidator(split_on_commas)
    ] = Field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class RelyingParty:
    id: str
    origins: list[str]
    apple_app_ids: list[str] = field(default_factory=list)
    android_package_name: str = ""
    android_fingerprints: list[str] = field(default_factory=list)


def create_relying_party(settings: PasskeySettings) -> RelyingParty | None:
    """Return None when `settings.domain` is not set."""
    if settings.domain is None:
        return None
    android_origins = map(_build_android_origin, settings.android_fingerprints)
    return RelyingParty(
        id=settings.domain,
        origins=[f"https://{settings.domain}", *android_origins],
        apple_app_ids=settings.apple_app_ids,
        android_package_name=settings.android_package_name,
        android_fingerprints=settings.android_fingerprints,
    )


def _build_android_origin(fingerprint: str) -> str:
    digest = bytes.fromhex(fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{bytes_to_base64url(digest)}"
