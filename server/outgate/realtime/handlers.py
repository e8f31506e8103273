"""The wrapper around every socket event handler."""

import logging
from collections.abc import Callable
from functools import partial
from typing import TypeVar

from flask import Flask
from pydantic import ValidationError

from outgate.database_errors import is_database_unavailable, report_database_outage
from outgate.errors import ApiError, ErrorCode, ErrorDetailSchema, InvalidRequestError
from outgate.extensions import get_socket_server
from outgate.realtime.connections import Connection, connections_by_socket_id
from outgate.realtime.publish import emit_to_socket
from outgate.realtime.schemas import EventErrorSchema
from outgate.schemas import UNSTORABLE_CHARACTER, InputSchema, OutputSchema
from outgate.transaction import commit_transaction, roll_back_transaction, run_after_commit

logger = logging.getLogger(__name__)

Payload = TypeVar("Payload", bound=InputSchema)
EventHandler = Callable[[Connection, Payload], OutputSchema | None]

_handlers_by_event_name: dict[str, Callable[[str, object], None]] = {}


def register_event_handler(
    event_name: str, payload_type: type[Payload], *, response_event: str = "event:error"
) -> Callable[[EventHandler[Payload]], EventHandler[Payload]]:
    """Validate an event's payload and run its handler in one transaction.

    The sender receives the handler's return value, or its error, as `response_event`. That
    response precedes every other side effect and does not depend on Redis.
    """

    def decorate_handler(handler: EventHandler[Payload]) -> EventHandler[Payload]:
        def handle_event(socket_id: str, data: object) -> None:
            connection = connections_by_socket_id[socket_id]
            send_response = partial(emit_to_socket, response_event, socket_id=socket_id)
            log_fields = {"event": event_name, "user_id": connection.user.id}
            try:
                response = handler(connection, _parse_payload(payload_type, data))
                if response is not None:
                    run_after_commit(partial(send_response, response), prepend=True)
                    run_after_commit(partial(logger.info, "Event answered", extra=log_fields))
                commit_transaction()
            except Exception as error:
                detail = _describe_error(error)
                logger.info("Event refused", extra=log_fields | {"code": detail.code})
                client_id = _find_client_id(data)
                send_response(EventErrorSchema(event=event_name, client_id=client_id, error=detail))
                roll_back_transaction()

        _handlers_by_event_name[event_name] = handle_event
        return handler

    return decorate_handler


def install_event_handlers(app: Flask) -> None:
    """Run each handler in an application context, which costs less than a request context."""

    def dispatch_event(event_name: str, socket_id: str, data: object = None, *_: object) -> None:
        with app.app_context():
            _handlers_by_event_name[event_name](socket_id, data)

    for event_name in _handlers_by_event_name:
        get_socket_server().on(event_name, partial(dispatch_event, event_name))


def _parse_payload(payload_type: type[Payload], data: object) -> Payload:
    try:
        return payload_type.model_validate(data)
    except ValidationError as error:
        first_error = error.errors()[0]
        field_path = ".".join(map(str, first_error["loc"])) or "payload"
        message = f"{field_path}: {first_error['msg']}"
        raise InvalidRequestError(ErrorCode.INVALID_REQUEST, message) from error


def _describe_error(error: Exception) -> ErrorDetailSchema:
    if isinstance(error, ApiError):
        return error.detail
    if is_database_unavailable(error):
        return report_database_outage(error).detail
    logger.error("Event handler failed", exc_info=error)
    return ErrorDetailSchema(code=ErrorCode.INTERNAL_ERROR, message="Internal Server Error")


def _find_client_id(data: object) -> str | None:
    match data:
        case {"clientId": str(client_id)} if not UNSTORABLE_CHARACTER.search(client_id):
            return client_id
        case _:
            return None
