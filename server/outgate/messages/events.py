from uuid import UUID

from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from outgate.errors import ErrorCode, RateLimitError
from outgate.messages.schemas import MessageAckSchema, MessageSendRequest, ThreadReplyRequest
from outgate.messages.send import send_user_message
from outgate.realtime.connections import Connection
from outgate.realtime.handlers import register_event_handler

SEND_RATE_LIMIT = RateLimitItemPerMinute(1200)

# Counted in each process, so that an ack never waits for Redis.
send_limiter = FixedWindowRateLimiter(MemoryStorage())


@register_event_handler("message:send", MessageSendRequest, response_event="message:ack")
def send_message(connection: Connection, request: MessageSendRequest) -> MessageAckSchema:
    return _send_within_rate_limit(connection, request, parent_id=None)


@register_event_handler("thread:reply", ThreadReplyRequest, response_event="message:ack")
def send_reply(connection: Connection, request: ThreadReplyRequest) -> MessageAckSchema:
    return _send_within_rate_limit(connection, request, request.parent_id)


def _send_within_rate_limit(
    connection: Connection, request: MessageSendRequest, parent_id: UUID | None
) -> MessageAckSchema:
    if not send_limiter.hit(SEND_RATE_LIMIT, connection.user.id):
        raise RateLimitError(ErrorCode.RATE_LIMITED, f"Sending exceeds {SEND_RATE_LIMIT}")
    message = send_user_message(connection.user, request, parent_id)
    return MessageAckSchema(client_id=request.client_id, message=message)
