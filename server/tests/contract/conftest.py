import pytest

from tests.support.sample_account import YEAR, SampleAccount


@pytest.fixture
def account(pro_user, store_rates):
    store_rates("USD", {f"{YEAR}-12-15": "1.10"})
    sample_account = SampleAccount(pro_user)
    sample_account.add_assets(2)
    return sample_account
