from typing import Annotated

from fastapi import Depends

from plusvalo.core.errors import ServiceUnavailableError
from plusvalo.dependencies import ContextDependency
from plusvalo.features.passkeys.relying_party import RelyingParty


async def _get_relying_party(context: ContextDependency) -> RelyingParty:
    if context.providers.relying_party is None:
        raise ServiceUnavailableError("passkeys_unavailable", "PASSKEY_DOMAIN is not set")
    return context.providers.relying_party


RelyingPartyDependency = Annotated[RelyingParty, Depends(_get_relying_party)]
