import pytest
from sqlalchemy import select

from outgate.accounts.models import AuthSession
from outgate.accounts.sessions import delete_ended_sessions
from outgate.conversations.audience import build_conversation_change
from outgate.extensions import db
from outgate.realtime.connections import disconnect_ended_sessions
from outgate.realtime.publish import publish_event
from outgate.transaction import commit_transaction, roll_back_transaction
from tests.support.clients import SocketClient
from tests.support.factories import (
    build_bearer_headers,
    create_channel,
    create_token,
    create_user,
    save_record,
)


@pytest.mark.parametrize("auth", [None, {}, {"token": 7}, {"token": "abc"}, "abc"])
def test_socket_without_a_valid_token_is_refused(app, app_context, auth):
    assert not SocketClient(app, auth).is_connected


def test_socket_of_an_inactive_user_is_refused(org, connect_socket):
    assert not connect_socket(create_user(org, active=False)).is_connected


def test_deactivation_disconnects_only_that_users_sockets(org, user, connect_socket):
    socket, teammate_socket = connect_socket(user), connect_socket(create_user(org))
    user.active = False
    save_record(user)

    disconnect_ended_sessions()

    assert (socket.is_connected, teammate_socket.is_connected) == (False, True)


def test_sign_out_disconnects_the_socket(app, client, user):
    token = create_token(user)
    socket = SocketClient(app, {"token": token})
    client.post("/auth/logout", headers=build_bearer_headers(token))

    disconnect_ended_sessions()

    assert not socket.is_connected


def test_purge_deletes_only_ended_sessions(client, user):
    create_token(user)
    client.post("/auth/logout", headers=build_bearer_headers(create_token(user)))

    delete_ended_sessions()

    statement = select(AuthSession.revoked).where(AuthSession.user_id == user.id)
    assert db.session.scalars(statement).all() == [False]


def test_socket_of_a_purged_session_is_disconnected(user, connect_socket):
    socket = connect_socket(user)
    user.active = False
    delete_ended_sessions()

    disconnect_ended_sessions()

    assert not socket.is_connected


def test_event_with_no_rooms_reaches_no_client(user, connect_socket):
    change = build_conversation_change(create_channel(user))
    socket = connect_socket(user)

    publish_event("conversation:update", change, [])
    commit_transaction()

    assert socket.list_event_names() == []


def test_event_of_a_rolled_back_transaction_is_not_sent(user, connect_socket):
    change = build_conversation_change(create_channel(user))
    socket = connect_socket(user)

    publish_event("conversation:update", change, [f"user:{user.id}"])
    roll_back_transaction()
    commit_transaction()

    assert socket.list_event_names() == []
