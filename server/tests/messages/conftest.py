import pytest

from tests.support.factories import create_channel


@pytest.fixture
def channel(user):
    return create_channel(user)
