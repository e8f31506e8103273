from uuid import UUID

from sqlalchemy.exc import IntegrityError

from outgate.errors import ApiError
from outgate.messages.rate_limit import SendRateLimiter
from outgate.messages.schemas import MessageAckSchema, MessageSendRequest, ThreadReplyRequest
from outgate.messages.send import send_new_message, send_user_message
from outgate.realtime.connections import Connection
from outgate.realtime.handlers import register_event_handler
from outgate.transaction import roll_back_transaction

send_limiter = SendRateLimiter()


@register_event_handler("message:send", MessageSendRequest, response_event="message:ack")
def send_message(connection: Connection, request: MessageSendRequest) -> MessageAckSchema:
    return _send_within_rate_limit(connection, request, parent_id=None)


@register_event_handler("thread:reply", ThreadReplyRequest, response_event="message:ack")
def send_reply(connection: Connection, request: ThreadReplyRequest) -> MessageAckSchema:
    return _send_within_rate_limit(connection, request, request.parent_id)


def _send_within_rate_limit(
    connection: Connection, request: MessageSendRequest, parent_id: UUID | None
) -> MessageAckSchema:
    send_limiter.count_message(connection.user.id)
    try:
        message = send_new_message(connection.user, request, parent_id)
    except (IntegrityError, ApiError):
        # Retries are rare, so only a failure pays for the lookup. A retry can also fail
        # validation, because its first attempt attached its files.
        roll_back_transaction()
        message = send_user_message(connection.user, request, parent_id)
    return MessageAckSchema(client_id=request.client_id, message=message)
