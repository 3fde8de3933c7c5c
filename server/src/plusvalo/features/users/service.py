from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plusvalo.core.encryption import compute_lookup_hash
from plusvalo.core.errors import UnauthorizedError
from plusvalo.domain.languages import Language
from plusvalo.features.users.models import UserRecord


def compute_email_hash(email: str) -> bytes:
    return compute_lookup_hash("email", email)


def get_user(session: Session, user_id: UUID) -> UserRecord:
    """Return the user, or raise UnauthorizedError if the account has just been deleted."""
    user = session.get(UserRecord, user_id)
    if user is None:
        raise UnauthorizedError
    return user


def get_or_create_user(
    session: Session, email: str, language: Language, now: datetime
) -> UserRecord:
    email_hash = compute_email_hash(email)
    session.execute(
        insert(UserRecord)
        .values(email=email, email_hash=email_hash, language=language, created_at=now)
        .on_conflict_do_nothing()
    )
    return session.scalars(select(UserRecord).filter_by(email_hash=email_hash)).one()
