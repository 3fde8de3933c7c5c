import pytest

from tests.support.tax_account import TaxAccount


@pytest.fixture
def account(user):
    return TaxAccount(user)
