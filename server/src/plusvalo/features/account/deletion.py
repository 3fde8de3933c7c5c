from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.features.auth.models import SignInCodeRecord
from plusvalo.features.auth.sessions import revoke_sessions
from plusvalo.features.billing.subscriptions import release_revoked_subscriptions
from plusvalo.features.rate_limits.service import delete_rate_limits
from plusvalo.features.users.models import UserRecord
from plusvalo.features.users.service import get_user


def delete_user(session: Session, user_id: UUID) -> None:
    """Delete the user, the rows that cascade from it, and the rows keyed by its address or id."""
    user = get_user(session, user_id)
    session.execute(delete(SignInCodeRecord).filter_by(email_hash=user.email_hash))
    delete_rate_limits(session, user.email)
    delete_rate_limits(session, str(user_id))
    release_revoked_subscriptions(session, user_id)
    revoke_sessions(session, user_id)
    session.execute(delete(UserRecord).filter_by(id=user_id))


def evict_deleted_ledgers(context: AppContext) -> None:
    """Drop deleted users' ledgers from this process, which may not have received their event."""
    cached_ids = set(context.ledger_cache.list_user_ids())
    with context.session_factory() as session:
        existing_ids = set(
            session.scalars(select(UserRecord.id).where(UserRecord.id.in_(cached_ids)))
        )
    for user_id in cached_ids - existing_ids:
        context.ledger_cache.remove_snapshot(user_id)
