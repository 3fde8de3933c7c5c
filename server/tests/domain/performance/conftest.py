import pytest

from tests.support.tracker_builder import TrackerBuilder


@pytest.fixture
def builder():
    return TrackerBuilder()
