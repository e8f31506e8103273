from uuid import UUID

from outgate.messages.rate_limit import SendRateLimiter
from outgate.messages.schemas import MessageAckSchema, MessageSendRequest, ThreadReplyRequest
from outgate.messages.send import send_user_message
from outgate.realtime.connections import Connection
from outgate.realtime.handlers import register_event_handler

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
    message = send_user_message(connection.user, request, parent_id)
    return MessageAckSchema(client_id=request.client_id, message=message)
