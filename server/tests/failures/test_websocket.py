"""Runs against gunicorn. Its Redis accepts connections and never answers, as a frozen one does."""

import socket
import struct
from uuid import uuid4

import pytest
from sqlalchemy import literal, select
from websocket import ABNF, STATUS_MESSAGE_TOO_BIG

from outgate.extensions import db
from outgate.realtime.presence import has_open_socket
from outgate.realtime.websocket import MAX_FRAME_BYTES, MAX_UNHANDLED_FRAMES
from tests.support.alerts import fetch_json
from tests.support.api_process import (
    open_websocket,
    receive_event,
    run_api_process,
    send_event,
)
from tests.support.factories import create_channel, create_token, create_user
from tests.support.polling import wait_until


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "api.log"


@pytest.fixture(scope="module")
def api_port(settings, log_path):
    with socket.create_server(("127.0.0.1", 0)) as frozen_redis:
        redis_url = f"redis://127.0.0.1:{frozen_redis.getsockname()[1]}"
        with run_api_process(settings, redis_url, log_path) as port:
            yield port


def send_messages(connection, channel, bodies):
    """Send every message before reading the first ack, and return the acks."""
    for body in bodies:
        payload = {"clientId": uuid4().hex, "conversationId": str(channel.id), "body": body}
        send_event(connection, "message:send", payload)
    return [receive_event(connection, "message:ack") for _ in bodies]


def test_burst_is_acknowledged_in_order(api_port, user):
    connection = open_websocket(api_port, create_token(user))
    bodies = [f"Update {index}" for index in range(3 * MAX_UNHANDLED_FRAMES)]

    acks = send_messages(connection, create_channel(user), bodies)

    assert [ack["message"]["body"] for ack in acks] == bodies


def test_deactivated_user_receives_a_disconnect_packet(api_port, user):
    connection = open_websocket(api_port, create_token(user))

    user.active = False
    db.session.commit()

    assert connection.recv() == "41"


def test_oversized_frame_is_refused_before_it_ends(api_port, user):
    connection = open_websocket(api_port, create_token(user))
    # A masked text frame that declares 50 MB, with a mask of zero.
    header = struct.pack("!BBQI", 0x81, 0xFF, 50_000_000, 0)

    connection.sock.sendall(header + b"x" * (MAX_FRAME_BYTES + 1))

    opcode, data = connection.recv_data()
    assert (opcode, int.from_bytes(data[:2])) == (ABNF.OPCODE_CLOSE, STATUS_MESSAGE_TOO_BIG)


def test_compression_is_declined(api_port, user):
    header = {"Sec-WebSocket-Extensions": "permessage-deflate"}

    connection = open_websocket(api_port, create_token(user), header=header)

    assert "sec-websocket-extensions" not in connection.getheaders()


def test_stalled_reader_is_disconnected_and_can_sync(client, api_port, log_path, org, user):
    reader = create_user(org)
    channel = create_channel(user, [reader])
    small_buffer = [(socket.SOL_SOCKET, socket.SO_RCVBUF, 4096)]
    stalled_connection = open_websocket(api_port, create_token(reader), sockopt=small_buffer)
    sender_connection = open_websocket(api_port, create_token(user))

    # JSON escapes each character as 12 bytes, so these events exceed the kernel's 4 MB buffer.
    for _ in range(120):
        send_messages(sender_connection, channel, ["🚚" * 4000])
    wait_until(lambda: "accepted no frame" in log_path.read_text())
    wait_until(lambda: not db.session.scalar(select(has_open_socket(literal(reader.id)))))
    stalled_connection.shutdown()

    path = f"/conversations/{channel.id}/changes"
    assert len(fetch_json(client, reader, path, afterRevision=0, limit=500)["items"]) == 120
