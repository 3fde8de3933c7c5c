"""Single-use challenges. Synced passkeys have no sign count, so these are what stops a replay."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.errors import ApiError
from plusvalo.features.passkeys.models import PasskeyChallengeRecord

CHALLENGE_LIFETIME = timedelta(minutes=5)


def store_challenge(
    session: Session, challenge: bytes, user_id: UUID | None, now: datetime
) -> UUID:
    record = PasskeyChallengeRecord(
        id=uuid4(), user_id=user_id, challenge=challenge, expires_at=now + CHALLENGE_LIFETIME
    )
    session.add(record)
    return record.id


def consume_challenge(
    session: Session, challenge_id: UUID, user_id: UUID | None, now: datetime
) -> bytes:
    challenge = session.scalar(
        delete(PasskeyChallengeRecord)
        .filter_by(id=challenge_id, user_id=user_id)
        .where(PasskeyChallengeRecord.expires_at > now)
        .returning(PasskeyChallengeRecord.challenge)
    )
    if challenge is None:
        raise ApiError("passkey_challenge_expired", f"Challenge {challenge_id} is expired or used")
    # A failed verification rolls the request back, which would restore the challenge.
    session.commit()
    return challenge


def delete_expired_challenges(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        is_expired = PasskeyChallengeRecord.expires_at <= context.clock.get_now()
        session.execute(delete(PasskeyChallengeRecord).where(is_expired))
