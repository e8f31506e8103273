import pytest

from outgate.accounts.models import Role
from outgate.conversations.audience import list_member_user_ids
from outgate.conversations.members import remove_member
from outgate.conversations.service import get_or_create_load_channel
from outgate.loads.sync import store_loads
from outgate.transaction import commit_transaction
from tests.support.factories import create_user, save_record
from tests.support.mock_platform import build_load_record


@pytest.fixture
def first_driver(org):
    return create_user(org, role=Role.DRIVER)


@pytest.fixture
def channel(org, first_driver):
    [change] = store_loads(org.id, [build_load_record(driverId=first_driver.id)])
    return save_record(get_or_create_load_channel(change.load))


@pytest.mark.parametrize("field_name", ["driverId", "dispatcherId"])
def test_new_assignee_joins_the_previous_members(org, user, first_driver, channel, field_name):
    store_loads(org.id, [build_load_record(**{field_name: user.id})])

    assert set(list_member_user_ids(channel.id)) == {first_driver.id, user.id}


@pytest.mark.usefixtures("channel")
def test_new_assignee_is_told_of_the_channel(org, user, connect_socket):
    socket = connect_socket(user)

    store_loads(org.id, [build_load_record(driverId=user.id)])
    commit_transaction()

    assert "conversation:update" in socket.list_event_names()


def test_other_change_does_not_add_an_assignee_who_left(org, first_driver, channel):
    remove_member(first_driver, channel.id, first_driver.id)

    store_loads(org.id, [build_load_record(driverId=first_driver.id, status="stuck")])

    assert list_member_user_ids(channel.id) == []


def test_unknown_assignee_is_not_added(org, first_driver, channel):
    store_loads(org.id, [build_load_record(driverId="unknown")])

    assert list_member_user_ids(channel.id) == [first_driver.id]
