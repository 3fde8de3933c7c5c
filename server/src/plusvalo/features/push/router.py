from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter
from pydantic import StringConstraints

from plusvalo.core.schemas import ApiModel
from plusvalo.dependencies import ContextDependency, SessionDependency
from plusvalo.features.auth.dependencies import UserDependency
from plusvalo.features.push import tokens

router = APIRouter(prefix="/push-token", tags=["push"])


class PushTokenInput(ApiModel):
    token: Annotated[str, StringConstraints(pattern=r"^Expo(nent)?PushToken\[[!-~]{1,200}\]$")]


@router.put("", status_code=HTTPStatus.NO_CONTENT)
def register_push_token(
    body: PushTokenInput,
    user: UserDependency,
    session: SessionDependency,
    context: ContextDependency,
) -> None:
    """Send the user's alerts to this device until its session ends."""
    tokens.register_token(session, user, body.token, context.clock.get_now())


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_push_token(user: UserDependency, session: SessionDependency) -> None:
    tokens.delete_token(session, user.session_id)
