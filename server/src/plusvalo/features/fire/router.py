"""The saved inputs of the financial-independence projection, which the app calculates."""

from fastapi import APIRouter

from plusvalo.dependencies import SessionDependency
from plusvalo.features.auth.dependencies import UserDependency
from plusvalo.features.fire.schemas import FireInputs, FireInputsResponse
from plusvalo.features.fire.service import load_fire_inputs, store_fire_inputs

router = APIRouter(prefix="/fire-inputs", tags=["fire"])


@router.get("")
def get_fire_inputs(user: UserDependency, session: SessionDependency) -> FireInputsResponse:
    return FireInputsResponse(inputs=load_fire_inputs(session, user.id))


@router.put("")
def save_fire_inputs(
    body: FireInputs, user: UserDependency, session: SessionDependency
) -> FireInputsResponse:
    store_fire_inputs(session, user.id, body)
    return FireInputsResponse(inputs=body)
