from contextlib import contextmanager

import pytest
from sqlalchemy import event, text

from outgate.extensions import db, get_socket_server
from outgate.realtime.publish import get_user_room
from tests.support.factories import build_auth_headers, create_channel, create_message
from tests.support.mail import find_free_port


@contextmanager
def refuse_connections():
    """Drop the pool's connections and direct new ones to a closed port."""

    def replace_address(_dialect, _record, _arguments, parameters):
        parameters.update(host="127.0.0.1", port=find_free_port())

    db.session.commit()
    db.engine.dispose()
    event.listen(db.engine, "do_connect", replace_address)
    try:
        yield
    finally:
        event.remove(db.engine, "do_connect", replace_address)


@contextmanager
def refuse_commits(condition_name):
    """Make PostgreSQL raise `condition_name` at the commit of any change to a message."""
    statement = f"""
        CREATE FUNCTION refuse_commit() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN RAISE {condition_name}; END';
        CREATE CONSTRAINT TRIGGER refuse_commit AFTER INSERT OR UPDATE ON messages
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refuse_commit()"""
    db.session.execute(text(statement))
    try:
        yield
    finally:
        db.session.execute(text("DROP FUNCTION refuse_commit CASCADE"))
        db.session.commit()


@pytest.fixture
def channel(user):
    return create_channel(user)


@pytest.fixture
def payload(channel):
    return {"clientId": "1", "conversationId": str(channel.id), "body": "Empty is in"}


def test_request_is_unavailable_until_postgresql_returns(client, user):
    headers = build_auth_headers(user)

    with refuse_connections():
        response = client.get("/users", headers=headers)

    assert (response.status_code, response.json["error"]["code"]) == (503, "service_unavailable")
    assert client.get("/users", headers=headers).status_code == 200


def test_send_is_unavailable_until_postgresql_returns(connect_socket, user, payload):
    socket = connect_socket(user)

    with refuse_connections():
        socket.emit_event("message:send", payload)
    socket.emit_event("message:send", payload)

    assert socket.list_error_codes() == ["service_unavailable"]
    assert len(socket.list_payloads("message:new")) == 1


def test_socket_that_closes_during_an_outage_leaves_its_rooms(connect_socket, user):
    socket = connect_socket(user)
    room = get_user_room(user.id)

    with refuse_connections():
        socket.close_connection()

    assert list(get_socket_server().manager.get_participants("/", room)) == []


def test_send_is_unavailable_until_the_disk_has_space(connect_socket, user, payload):
    socket = connect_socket(user)

    with refuse_commits("disk_full"):
        socket.emit_event("message:send", payload)
    socket.emit_event("message:send", payload)

    assert socket.list_error_codes() == ["service_unavailable"]
    assert len(socket.list_payloads("message:new")) == 1


@pytest.mark.parametrize(
    ("condition_name", "expected_code"),
    [("disk_full", "service_unavailable"), ("program_limit_exceeded", "internal_error")],
)
def test_failed_commit_replaces_the_response(client, user, channel, condition_name, expected_code):
    message = create_message(channel, user)

    with refuse_commits(condition_name):
        response = client.delete(f"/messages/{message.id}", headers=build_auth_headers(user))

    assert response.json["error"]["code"] == expected_code
