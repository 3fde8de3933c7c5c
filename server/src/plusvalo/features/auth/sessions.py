"""Session tokens. A token is a JWT that names a row of `auth_sessions`."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.errors import ForbiddenError, UnauthorizedError
from plusvalo.core.events import EventTopic, publish_event
from plusvalo.domain.languages import Language
from plusvalo.features.auth.models import AuthSessionRecord
from plusvalo.features.users.models import Plan, UserRecord

SESSION_LIFETIME = timedelta(days=90)
_ALGORITHM = "HS256"


@dataclass(frozen=True)
class CurrentUser:
    id: UUID
    session_id: UUID
    language: Language
    is_pro: bool

    def require_pro(self, feature: str) -> None:
        """The one guard of all Pro features."""
        if not self.is_pro:
            raise ForbiddenError(
                "pro_required", f"{feature} requires the Pro plan", feature=feature
            )


def _load_signing_key(context: AppContext) -> jwt.Key:
    return jwt.Key.load(context.settings.session_secret.get_secret_value(), _ALGORITHM)


def create_session_token(session: Session, context: AppContext, user_id: UUID) -> str:
    now = context.clock.get_now()
    record = AuthSessionRecord(
        id=uuid4(), user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME
    )
    session.add(record)
    claims = {"sub": str(user_id), "jti": str(record.id), "exp": record.expires_at}
    return jwt.encode(claims, _load_signing_key(context), _ALGORITHM)


def authenticate_token(session: Session, context: AppContext, token: str) -> CurrentUser:
    try:
        # The session row decides expiry, so that it follows the injected clock.
        claims = jwt.decode(
            token,
            _load_signing_key(context),
            algorithms=[_ALGORITHM],
            options={"require": ["exp", "sub", "jti"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    now = context.clock.get_now()
    session_id = UUID(claims["jti"])
    user = session.scalar(
        select(UserRecord)
        .join(AuthSessionRecord)
        .where(AuthSessionRecord.id == session_id, AuthSessionRecord.expires_at > now)
    )
    if user is None:
        raise UnauthorizedError
    is_pro = user.get_effective_plan(now) != Plan.FREE
    return CurrentUser(user.id, session_id, user.language, is_pro)


def revoke_sessions(session: Session, user_id: UUID, session_id: UUID | None = None) -> None:
    """Revoke the session `session_id`, or all of the user's sessions when it is None."""
    statement = delete(AuthSessionRecord).filter_by(user_id=user_id)
    session.execute(statement.filter_by(id=session_id) if session_id else statement)
    publish_event(session, EventTopic.SESSION_ENDED, user_id, session_id)


def delete_expired_sessions(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        now = context.clock.get_now()
        session.execute(delete(AuthSessionRecord).where(AuthSessionRecord.expires_at <= now))
