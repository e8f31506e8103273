"""A non-member of a private channel and a user of another org get nothing."""

import pytest

from tests.support.factories import (
    build_auth_headers,
    create_channel,
    create_message,
    create_org,
    create_user,
)


@pytest.fixture(params=["private", "public"])
def channel(request, user):
    return create_channel(user, visibility=request.param)


@pytest.fixture
def non_reader(org, channel):
    return create_user(create_org() if channel.is_public else org, role="admin")


def test_messages_are_not_found(client, channel, non_reader):
    headers = build_auth_headers(non_reader)

    assert client.get(f"/conversations/{channel.id}/messages", headers=headers).status_code == 404


def test_conversation_list_omits_the_channel(client, non_reader):
    assert client.get("/conversations", headers=build_auth_headers(non_reader)).json["items"] == []


def test_socket_receives_no_event(user, channel, non_reader, connect_socket):
    socket = connect_socket(non_reader)

    connect_socket(user).send_message(channel, mentionIds=[non_reader.id])

    assert socket.list_event_names() == []


def test_socket_cannot_send(channel, non_reader, connect_socket):
    assert connect_socket(non_reader).send_message(channel)["error"]["code"] == "not_found"


def test_reply_cannot_name_an_unreadable_parent(user, channel, non_reader, connect_socket):
    parent = create_message(channel, user)

    ack = connect_socket(non_reader).send_message(
        create_channel(non_reader), parentId=str(parent.id)
    )

    assert ack["error"]["code"] == "not_found"
