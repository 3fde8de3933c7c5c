import os

from plusvalo.features.passkeys.relying_party import (
    PasskeySettings,
    RelyingParty,
    create_relying_party,
)


def create_development_relying_party() -> RelyingParty:
    """Use the PASSKEY_* settings if present, else accept the browser preview at DEV_WEB_ORIGIN."""
    web_origin = os.environ.get("DEV_WEB_ORIGIN", "http://localhost:8081")
    return create_relying_party(PasskeySettings()) or RelyingParty(
        id="localhost", origins=[web_origin]
    )
