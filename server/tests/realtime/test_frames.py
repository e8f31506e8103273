import pytest
from gevent.socket import socketpair

from outgate.realtime import frames
from outgate.realtime.frames import FrameWriter

# Larger than a socket's buffer.
LARGE_FRAME = b"x" * 5_000_000


@pytest.fixture
def sockets():
    server_socket, client_socket = socketpair()
    with server_socket, client_socket:
        client_socket.settimeout(60)
        yield server_socket, client_socket


def test_frames_behind_a_partial_write_keep_their_order(sockets):
    server_socket, client_socket = sockets
    writer = FrameWriter(server_socket)
    expected_data = LARGE_FRAME + b"second" + b"third"

    for frame in (LARGE_FRAME, b"second", b"third"):
        writer.write_frame(frame)

    assert client_socket.makefile("rb").read(len(expected_data)) == expected_data


def test_backlog_of_a_closed_socket_is_discarded(sockets):
    server_socket, client_socket = sockets
    writer = FrameWriter(server_socket)
    writer.write_frame(LARGE_FRAME)

    client_socket.close()
    writer.wait_for_backlog()

    assert not writer.pending_frames


def test_client_that_stops_reading_is_disconnected(sockets, monkeypatch):
    server_socket, client_socket = sockets
    monkeypatch.setattr(frames, "SEND_TIMEOUT_SECONDS", 0.01)
    writer = FrameWriter(server_socket)

    writer.write_frame(LARGE_FRAME)
    writer.wait_for_backlog()

    assert len(client_socket.makefile("rb").read()) < len(LARGE_FRAME)
