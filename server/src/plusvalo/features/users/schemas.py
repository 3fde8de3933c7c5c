from datetime import datetime
from uuid import UUID

from plusvalo.core.schemas import ApiModel
from plusvalo.domain.languages import Language
from plusvalo.features.users.models import Plan, UserRecord


class AccountUpdate(ApiModel):
    language: Language


class AccountResponse(ApiModel):
    id: UUID
    email: str
    language: Language
    plan: Plan
    plan_expires_at: datetime | None
    created_at: datetime


def build_account_response(user: UserRecord, now: datetime) -> AccountResponse:
    response = AccountResponse.model_validate(user)
    response.plan = user.get_effective_plan(now)
    return response
