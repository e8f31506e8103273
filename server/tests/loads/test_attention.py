import pytest
from sqlalchemy import select

from outgate.extensions import db
from outgate.loads.attention import add_attention_requests, clear_attention_requests
from outgate.loads.models import Load
from outgate.loads.predicates import needs_user
from outgate.loads.publish import MAX_LOAD_EVENT_COUNT, publish_load_changes
from outgate.transaction import commit_transaction
from tests.support.factories import (
    build_auth_headers,
    create_channel,
    create_load,
    create_message,
    create_org,
    create_user,
)


@pytest.fixture
def load(org):
    return create_load(org, needs_user_ids=["platform-user"])


def request_attention(load, user, channel=None):
    message = create_message(channel or create_channel(user), user)
    add_attention_requests(message, load.id, [user.id])
    commit_transaction()
    return message


def is_user_needed(user, load):
    statement = select(Load.id).where(Load.org_id == user.org_id, needs_user(user))
    return load.id in db.session.scalars(statement).all()


def list_published_user_ids(socket):
    return [load["needsUserIds"] for load in socket.list_payloads("load:update")]


def test_load_needs_only_the_users_in_the_platform_list(org, user):
    load = create_load(org, needs_user_ids=[user.id])

    assert is_user_needed(user, load)
    assert not is_user_needed(create_user(org), load)


@pytest.mark.parametrize(
    ("status", "visibility", "is_member", "expected"),
    [
        ("stuck", "public", True, True),
        ("stuck", "public", False, False),
        ("stuck", "private", True, False),
        ("moving", "public", True, False),
    ],
)
def test_stuck_load_needs_the_members_of_its_load_channel(
    org, user, status, visibility, is_member, expected
):
    load = create_load(org, status=status)
    creator = user if is_member else create_user(org)
    create_channel(creator, visibility=visibility, link_type="load", link_id=load.id)

    assert is_user_needed(user, load) == expected


def test_request_adds_only_the_readers_own_id(client, org, user, load):
    request_attention(load, user)
    request_attention(load, create_user(org))

    page = client.get("/loads", headers=build_auth_headers(user)).json

    assert page["items"][0]["needsUserIds"] == ["platform-user", user.id]


def test_adding_and_clearing_are_published_to_that_user_only(connect_socket, org, user, load):
    socket, other_socket = connect_socket(user), connect_socket(create_user(org))

    clear_attention_requests(request_attention(load, user))
    commit_transaction()

    assert list_published_user_ids(socket) == [["platform-user", user.id], ["platform-user"]]
    assert list_published_user_ids(other_socket) == []


def test_repeated_request_publishes_nothing(connect_socket, user, load):
    message = request_attention(load, user)
    socket = connect_socket(user)

    add_attention_requests(message, load.id, [user.id])
    commit_transaction()

    assert socket.list_event_names() == []


def test_user_stays_needed_while_another_request_waits(user, load):
    request_attention(load, user)

    clear_attention_requests(request_attention(load, user))

    assert is_user_needed(user, load)


@pytest.mark.parametrize("field", ["user_id", "load_id"])
def test_clearing_for_another_user_or_load_keeps_the_request(user, load, field):
    clear_attention_requests(request_attention(load, user), **{field: "other"})

    assert is_user_needed(user, load)


def test_request_in_an_unreadable_message_has_no_effect(connect_socket, org, user, load):
    socket = connect_socket(user)

    request_attention(load, user, create_channel(create_user(org), visibility="private"))

    assert not is_user_needed(user, load)
    assert socket.list_event_names() == []


def test_deleting_the_message_clears_its_requests(client, user, load):
    message = request_attention(load, user)

    client.delete(f"/messages/{message.id}", headers=build_auth_headers(user))

    assert not is_user_needed(user, load)


def test_load_change_reaches_each_user_once_with_their_own_list(connect_socket, org, user, load):
    request_attention(load, user)
    socket, other_socket = connect_socket(user), connect_socket(create_user(org))

    publish_load_changes(org.id, [load.id])
    commit_transaction()

    assert list_published_user_ids(socket) == [["platform-user", user.id]]
    assert list_published_user_ids(other_socket) == [["platform-user"]]


def test_load_change_does_not_reach_another_org(connect_socket, org, load):
    socket = connect_socket(create_user(create_org()))

    publish_load_changes(org.id, [load.id])
    commit_transaction()

    assert socket.list_event_names() == []


@pytest.mark.parametrize(
    ("load_count", "expected_events"), [(0, []), (MAX_LOAD_EVENT_COUNT + 1, ["loads:refresh"])]
)
def test_empty_or_bulk_change_sends_no_load(connect_socket, org, user, load_count, expected_events):
    load_ids = [create_load(org).id for _ in range(load_count)]
    socket = connect_socket(user)

    publish_load_changes(org.id, load_ids)
    commit_transaction()

    assert socket.list_event_names() == expected_events
