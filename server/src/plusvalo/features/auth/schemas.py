from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, StringConstraints

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.languages import Language


def _normalize_email(email: str) -> str:
    # `test_environment` skips the DNS lookup and accepts the reserved `.test` domain.
    return validate_email(email, test_environment=True).normalized.lower()


EmailAddress = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(_normalize_email)
]


class SignInCodeRequest(ApiModel):
    email: EmailAddress
    language: Language = Language.SPANISH


class SignInCodeVerification(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class TokenResponse(ApiModel):
    token: str
