"""Tracks this process's sockets and disconnects those whose session has ended."""

import logging
import time
from dataclasses import dataclass
from uuid import UUID

from flask import Flask

from outgate.accounts.sessions import find_ended_session_ids
from outgate.conversations.access import Identity
from outgate.extensions import get_socket_server
from outgate.realtime.presence import renew_leases
from outgate.transaction import commit_transaction

logger = logging.getLogger(__name__)

SESSION_CHECK_INTERVAL_SECONDS = 2


@dataclass(frozen=True, slots=True)
class Connection:
    socket_id: str
    session_id: UUID
    user: Identity


connections_by_socket_id: dict[str, Connection] = {}


def disconnect_ended_sessions() -> None:
    connections = list(connections_by_socket_id.values())
    ended_ids = find_ended_session_ids({connection.session_id for connection in connections})
    for connection in connections:
        if connection.session_id in ended_ids:
            get_socket_server().disconnect(connection.socket_id, ignore_queue=True)


def monitor_connections(app: Flask) -> None:
    """Poll PostgreSQL, so that revocation also takes effect while Redis is down."""
    while True:
        time.sleep(SESSION_CHECK_INTERVAL_SECONDS)
        try:
            with app.app_context():
                disconnect_ended_sessions()
                renew_leases(list(connections_by_socket_id))
                commit_transaction()
        except Exception:
            logger.exception("Socket session check failed")
