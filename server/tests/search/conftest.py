import pytest

from tests.support.factories import create_channel
from tests.support.search import SearchClient


@pytest.fixture
def search(client, user):
    return SearchClient(client, user)


@pytest.fixture
def channel(user):
    return create_channel(user, name="Dispatch")
