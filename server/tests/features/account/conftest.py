import pytest

from tests.support.filled_account import fill_account


@pytest.fixture
def filled_user(user):
    fill_account(user)
    return user
