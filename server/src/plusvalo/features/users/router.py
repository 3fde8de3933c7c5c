from fastapi import APIRouter

from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.features.auth.dependencies import UserDependency
from plusvalo.features.users.schemas import AccountResponse, AccountUpdate, build_account_response
from plusvalo.features.users.service import get_user

router = APIRouter(tags=["account"])


@router.get("/account")
def get_account(
    user: UserDependency, session: SessionDependency, context: ContextDependency
) -> AccountResponse:
    return build_account_response(get_user(session, user.id), context.clock.get_now())


@router.patch("/account")
def update_account(
    body: AccountUpdate,
    user: UserDependency,
    session: SessionDependency,
    context: ContextDependency,
) -> AccountResponse:
    record = get_user(session, user.id)
    record.language = body.language
    return build_account_response(record, context.clock.get_now())
