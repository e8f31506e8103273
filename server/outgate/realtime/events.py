"""Authenticates sockets and puts them in their rooms."""

from contextlib import suppress

from flask import request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room
from jwt import PyJWTError
from pydantic import BaseModel
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from outgate.accounts.sessions import find_session_user, get_session_id
from outgate.conversations.access import Identity
from outgate.errors import ErrorCode
from outgate.extensions import socketio
from outgate.realtime.connections import Connection, connections_by_socket_id
from outgate.realtime.presence import create_lease, delete_lease
from outgate.realtime.publish import get_org_room, get_user_room
from outgate.transaction import commit_transaction


class SocketAuth(BaseModel):
    token: str


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO sets it.
    return socket_id


@socketio.on("connect")
def accept_connection(auth: object = None) -> None:
    try:
        session_id = get_session_id(decode_token(SocketAuth.model_validate(auth).token))
        if user := find_session_user(session_id):
            create_lease(get_socket_id(), user.id)
            commit_transaction()
    except (ValueError, PyJWTError, JWTExtendedException) as error:
        raise SocketRefusedError(ErrorCode.INVALID_TOKEN) from error
    except SQLAlchemyError as error:
        # Any other exception leaves the client waiting for an answer, so it would never retry.
        raise SocketRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
    if user is None:
        raise SocketRefusedError(ErrorCode.INVALID_TOKEN)

    connection = Connection(get_socket_id(), session_id, Identity(user.id, user.org_id))
    join_room(get_user_room(user.id))
    join_room(get_org_room(user.org_id))
    connections_by_socket_id[connection.socket_id] = connection


@socketio.on("disconnect")
def remove_connection(_reason: object = None) -> None:
    connections_by_socket_id.pop(get_socket_id(), None)
    # An exception would leave the socket in its rooms. The lease expires by itself.
    with suppress(SQLAlchemyError):
        delete_lease(get_socket_id())
        commit_transaction()
