"""Posts a private conversation's file in its load's channel."""

from uuid import UUID

from outgate.conversations.access import Reader, get_readable_conversation
from outgate.conversations.members import join_if_public
from outgate.conversations.service import get_or_create_load_channel
from outgate.errors import ErrorCode, InvalidRequestError
from outgate.files.access import can_share_file, find_shared_message, get_readable_file
from outgate.files.uploads import copy_file
from outgate.loads.service import get_load
from outgate.messages.models import AuthorKind, Message
from outgate.messages.send import post_message


def share_file_to_load_channel(user: Reader, file_id: UUID) -> Message:
    """Post a copy, which outlives the original. A repeated call returns the same message."""
    file = get_readable_file(user, file_id)
    if file.load_id is None:
        raise InvalidRequestError(ErrorCode.INVALID_REQUEST, f"file_id={file_id} has no load_id")

    # This holds a lock until the commit, so concurrent calls post one copy.
    channel = get_or_create_load_channel(get_load(user.org_id, file.load_id))
    if not can_share_file(file):
        if shared_message := find_shared_message(file):
            return shared_message
        raise InvalidRequestError(
            ErrorCode.INVALID_REQUEST, f"file_id={file_id} is not in a private conversation"
        )

    copy = copy_file(user, file)
    message = Message(
        author_id=user.id,
        author_kind=AuthorKind.USER,
        client_id=copy.client_id,
        body="",
        files=[copy],
    )
    locked_channel = get_readable_conversation(user, channel.id, lock=True)
    join_if_public(user, locked_channel)
    return post_message(locked_channel, message)
