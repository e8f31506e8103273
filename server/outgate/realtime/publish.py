"""Sends socket events, from an API process or a worker."""

from collections.abc import Iterable
from functools import partial

from outgate.extensions import get_socket_server
from outgate.schemas import OutputSchema
from outgate.transaction import run_after_commit


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


def get_org_room(org_id: str) -> str:
    return f"org:{org_id}"


def publish_event(event_name: str, payload: OutputSchema, rooms: Iterable[str]) -> None:
    """Emit an event to `rooms`, in every API process, once the transaction has committed."""
    room_list = list(rooms)
    # emit(to=[]) broadcasts to every client.
    if not room_list:
        return
    data = payload.model_dump(mode="json", by_alias=True)
    run_after_commit(partial(get_socket_server().emit, event_name, data, to=room_list))


def emit_to_socket(event_name: str, payload: OutputSchema, socket_id: str) -> None:
    """Emit an event immediately to a socket of this process, without using Redis."""
    data = payload.model_dump(mode="json", by_alias=True)
    get_socket_server().emit(event_name, data, to=socket_id, ignore_queue=True)
