from uuid import uuid4

import pytest

from outgate.accounts.models import Role
from outgate.conversations.audience import list_member_user_ids
from outgate.conversations.members import remove_member
from outgate.conversations.service import get_or_create_load_channel
from outgate.loads.sync import store_loads
from outgate.transaction import commit_transaction
from tests.support.factories import create_user, save_record
from tests.support.jobs import run_pending_jobs
from tests.support.mock_platform import build_load_record


@pytest.fixture
def first_driver(org):
    return create_user(org, role=Role.DRIVER)


@pytest.fixture
def channel(org, first_driver):
    [change] = store_loads(org.id, [build_load_record(driverId=first_driver.id)])
    return save_record(get_or_create_load_channel(change.load))


def sync_load(org, **fields):
    store_loads(org.id, [build_load_record(**fields)])
    commit_transaction()
    run_pending_jobs()


@pytest.mark.parametrize("field_name", ["driverId", "dispatcherId"])
def test_new_assignee_joins_the_previous_members(org, user, first_driver, channel, field_name):
    sync_load(org, **{field_name: user.id})

    assert set(list_member_user_ids(channel.id)) == {first_driver.id, user.id}


@pytest.mark.usefixtures("channel")
def test_new_assignee_receives_a_conversation_update(org, user, connect_socket):
    socket = connect_socket(user)

    sync_load(org, driverId=user.id)

    assert "conversation:update" in socket.list_event_names()


def test_other_change_does_not_add_an_assignee_who_left(org, first_driver, channel):
    remove_member(first_driver, channel.id, first_driver.id)

    sync_load(org, driverId=first_driver.id, status="stuck")

    assert list_member_user_ids(channel.id) == []


def test_unknown_assignee_is_not_added(org, first_driver, channel):
    sync_load(org, driverId="unknown")

    assert list_member_user_ids(channel.id) == [first_driver.id]


def test_assignee_stored_later_in_the_same_sync_is_added(org, channel):
    driver_id = uuid4().hex
    store_loads(org.id, [build_load_record(driverId=driver_id)])
    create_user(org, id=driver_id)

    run_pending_jobs()

    assert driver_id in list_member_user_ids(channel.id)
