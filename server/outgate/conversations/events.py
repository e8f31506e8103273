from outgate.alerts.read_state import mark_conversation_alerts_read
from outgate.conversations import user_state
from outgate.conversations.schemas import ReadMarkRequest
from outgate.realtime.connections import Connection
from outgate.realtime.handlers import register_event_handler


@register_event_handler("read:mark", ReadMarkRequest)
def mark_read(connection: Connection, request: ReadMarkRequest) -> None:
    user_state.mark_read(connection.user, request.conversation_id, request.sequence)
    mark_conversation_alerts_read(connection.user, request.conversation_id, request.sequence)
