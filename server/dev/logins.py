"""Test logins. They sign in with an emailed code like any other account."""

from datetime import timedelta

from plusvalo.context import AppContext
from plusvalo.domain.languages import Language
from plusvalo.features.users.models import Plan
from plusvalo.features.users.service import get_or_create_user

FREE_EMAIL = "free@plusvalo.test"
PRO_EMAIL = "pro@plusvalo.test"


def seed_test_logins(context: AppContext) -> None:
    now = context.clock.get_now()
    with context.session_factory.begin() as session:
        get_or_create_user(session, FREE_EMAIL, Language.SPANISH, now)
        pro_user = get_or_create_user(session, PRO_EMAIL, Language.SPANISH, now)
        pro_user.plan = Plan.PRO
        pro_user.plan_expires_at = now + timedelta(days=365)
