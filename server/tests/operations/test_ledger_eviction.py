"""A deleted user's decrypted ledger leaves an API process that did not serve the deletion."""

import pytest

from plusvalo import app
from plusvalo.features.users.service import get_user
from tests.support.importer import wait_until


@pytest.fixture(autouse=True)
def shorten_eviction_interval(monkeypatch):
    monkeypatch.setattr(app, "EVICTION_INTERVAL_SECONDS", 0.05)


def test_ledger_is_evicted_even_if_the_deletion_event_is_lost(context, user, other_user):
    user.get_json("/portfolios")
    other_user.get_json("/portfolios")

    with context.session_factory.begin() as session:
        session.delete(get_user(session, user.id))

    assert wait_until(lambda: context.ledger_cache.list_user_ids() == [other_user.id])
