import pytest

from outgate.search.models import SearchType
from outgate.search.retrieval import RECENT_DOCUMENT_COUNTS
from tests.support.factories import create_channel
from tests.support.search import SearchClient


@pytest.fixture
def search(client, user):
    return SearchClient(client, user)


@pytest.fixture
def channel(user):
    return create_channel(user, name="Dispatch")


@pytest.fixture
def short_recent_period(monkeypatch):
    """Make a few documents enough to reach the GIN statements."""
    for search_type in SearchType:
        monkeypatch.setitem(RECENT_DOCUMENT_COUNTS, search_type, 2)
