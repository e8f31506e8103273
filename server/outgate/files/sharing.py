"""Posts a private conversation's file in its load's channel."""

from uuid import UUID, uuid4

from outgate.conversations.access import Reader
from outgate.conversations.service import get_or_create_load_channel
from outgate.errors import ErrorCode, InvalidRequestError
from outgate.files.access import can_share_file, find_shared_message, get_readable_file
from outgate.files.models import FileRecord, Variant
from outgate.files.storage import get_variant_path
from outgate.files.uploads import store_file
from outgate.loads.service import get_load
from outgate.messages.models import Message
from outgate.messages.schemas import MessageSendRequest
from outgate.messages.send import send_new_message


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

    copy = _copy_file(user, file)
    request = MessageSendRequest(
        client_id=copy.client_id, conversation_id=channel.id, body="", file_ids=[copy.id]
    )
    return send_new_message(user, request, parent_id=None)


def _copy_file(user: Reader, file: FileRecord) -> FileRecord:
    with get_variant_path(file.storage_key, Variant.ORIGINAL).open("rb") as stream:
        copy = store_file(user, stream, client_id=uuid4().hex, name=file.name, kind=file.kind)
    copy.source_file_id = file.id
    return copy
