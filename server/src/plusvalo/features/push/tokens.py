from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plusvalo.core.encryption import compute_lookup_hash
from plusvalo.core.errors import UnauthorizedError
from plusvalo.features.auth.models import AuthSessionRecord
from plusvalo.features.auth.sessions import CurrentUser
from plusvalo.features.push.models import PushTokenRecord


def register_token(session: Session, user: CurrentUser, token: str, now: datetime) -> None:
    # The lock keeps a concurrent sign-out from failing the insert.
    if session.get(AuthSessionRecord, user.session_id, with_for_update={"read": True}) is None:
        raise UnauthorizedError
    token_hash = compute_lookup_hash("push token", token)
    # A sign-out made offline leaves the device's token with its previous session.
    session.execute(
        delete(PushTokenRecord).where(
            PushTokenRecord.token_hash == token_hash, PushTokenRecord.session_id != user.session_id
        )
    )
    statement = insert(PushTokenRecord).values(
        session_id=user.session_id,
        user_id=user.id,
        token=token,
        token_hash=token_hash,
        registered_at=now,
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[PushTokenRecord.session_id], set_=statement.excluded
        )
    )


def delete_token(session: Session, session_id: UUID) -> None:
    session.execute(delete(PushTokenRecord).filter_by(session_id=session_id))
