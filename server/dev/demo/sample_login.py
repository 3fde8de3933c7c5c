from datetime import timedelta
from uuid import UUID

from dev.demo.history import write_sample_history
from plusvalo.context import AppContext
from plusvalo.domain.languages import Language
from plusvalo.features.users.models import Plan
from plusvalo.features.users.service import get_or_create_user

SAMPLE_EMAIL = "sample@plusvalo.test"


def seed_sample_login(context: AppContext, email: str = SAMPLE_EMAIL) -> UUID:
    """Create a Pro user with the sample history, and return its id. A repeat keeps any edits."""
    now = context.clock.get_now()
    with context.session_factory.begin() as session:
        user = get_or_create_user(session, email, Language.SPANISH, now)
        user.plan = Plan.PRO
        user.plan_expires_at = now + timedelta(days=365)
        if user.ledger_revision == 0:
            write_sample_history(session, context, user.id)
        return user.id
