import pytest

from outgate.accounts.models import Role
from tests.support.factories import create_channel, create_user


@pytest.fixture
def driver(org):
    return create_user(org, display_name="Darnell Price", role=Role.DRIVER)


@pytest.fixture
def channel(user, driver):
    return create_channel(user, [driver], name="dispatch")
