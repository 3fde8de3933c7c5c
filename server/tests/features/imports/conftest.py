from dataclasses import replace

import pytest

from tests.support.fake_extractor import FakeExtractor
from tests.support.importer import Importer


@pytest.fixture
def extractor():
    fake_extractor = FakeExtractor()
    yield fake_extractor
    fake_extractor.resume_event.set()


@pytest.fixture
def providers(providers, extractor):
    return replace(providers, statement_extractor=extractor)


@pytest.fixture
def importer(user):
    return Importer(user)
