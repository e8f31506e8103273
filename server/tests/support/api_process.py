"""A real gunicorn process, and a client that speaks Socket.IO over a bare WebSocket."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import websocket

from dev.database import SERVER_DIRECTORY

TIMEOUT_SECONDS = 120


@contextmanager
def run_api_process(settings, redis_url, log_path):
    """Yield the port. A connection to it waits until the process has started."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "FILE_DIRECTORY": str(settings.file_directory),
        "PLATFORM_URL": settings.platform_url,
        "PLATFORM_API_KEY": settings.platform_api_key.get_secret_value(),
        "PLATFORM_WEBHOOK_SECRET": settings.platform_webhook_secret.get_secret_value(),
    }
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        descriptor = listener.fileno()
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", f"--bind=fd://{descriptor}"],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[descriptor],
            stderr=log_file,
        )
        try:
            yield listener.getsockname()[1]
        finally:
            process.terminate()
            process.wait()


def open_websocket(port, token, **options):
    url = f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(url, TIMEOUT_SECONDS, suppress_origin=True, **options)
    connection.send(f"40{json.dumps({'token': token})}")
    while not connection.recv().startswith("4"):
        continue
    return connection


def send_event(connection, event_name, payload):
    connection.send(f"42{json.dumps([event_name, payload])}")


def receive_event(connection, event_name):
    """Return the payload of the next event with `event_name`."""
    while not (frame := connection.recv()).startswith(f'42["{event_name}"'):
        if frame == "2":
            # Engine.IO's ping and pong.
            connection.send("3")
    return json.loads(frame[2:])[1]
