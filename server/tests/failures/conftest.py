import pytest


@pytest.fixture
def client(live_client):
    return live_client


@pytest.fixture
def settings(settings):
    """The smallest pool, which a connection held while waiting for a service would exhaust."""
    return settings.model_copy(update={"database_pool_size": 4})
