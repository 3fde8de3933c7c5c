from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plusvalo.features.fire.models import FireInputsRecord
from plusvalo.features.fire.schemas import FireInputs


def load_fire_inputs(session: Session, user_id: UUID) -> FireInputs | None:
    return session.scalar(select(FireInputsRecord.inputs).filter_by(user_id=user_id))


def store_fire_inputs(session: Session, user_id: UUID, inputs: FireInputs) -> None:
    statement = insert(FireInputsRecord).values(user_id=user_id, inputs=inputs)
    session.execute(
        statement.on_conflict_do_update(index_elements=["user_id"], set_=statement.excluded)
    )
