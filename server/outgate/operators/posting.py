"""Posts a message as an operator. Such a message never triggers an operator."""

from uuid import UUID, uuid4

from outgate.conversations.access import lock_conversation
from outgate.messages.models import AuthorKind, Message
from outgate.messages.send import post_message


def post_operator_message(
    operator_id: str, conversation_id: UUID, body: str, **message_fields: object
) -> Message:
    message = Message(
        author_id=operator_id,
        author_kind=AuthorKind.OPERATOR,
        client_id=str(uuid4()),
        body=body,
        **message_fields,
    )
    return post_message(lock_conversation(conversation_id), message)
