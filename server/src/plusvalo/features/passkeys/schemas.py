from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from plusvalo.core.schemas import ApiModel, TextLine


class PasskeyOptionsResponse(ApiModel):
    """`options` is WebAuthn's JSON form, which the app passes to the platform unchanged."""

    challenge_id: UUID
    options: dict[str, object]


class PasskeyCredentialInput(ApiModel):
    challenge_id: UUID
    credential: dict[str, object]


class PasskeyInput(PasskeyCredentialInput):
    name: Annotated[TextLine, Field(max_length=60)]


class PasskeyResponse(ApiModel):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None
