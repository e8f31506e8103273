"""Changes a stored file, then indexes and publishes the change with its message."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from outgate.conversations.models import Conversation
from outgate.errors import NotFoundError
from outgate.extensions import db
from outgate.files.access import find_file_message
from outgate.files.models import FileRecord
from outgate.files.schemas import FileRecordSchema
from outgate.messages.access import lock_message
from outgate.messages.models import Message
from outgate.messages.service import record_message_change
from outgate.operators.triggers import schedule_document_checks
from outgate.search.index import index_message


@contextmanager
def edit_file(file_id: UUID) -> Iterator[FileRecord]:
    """Lock and reload a file for the block. Raise NotFoundError if it has been deleted."""
    # Sending and deleting lock the conversation before the file, so this does too.
    locked_records = _lock_file_message(file_id)
    file = db.session.get(FileRecord, file_id, with_for_update=True, populate_existing=True)
    if file is None:
        raise NotFoundError(f"file_id={file_id} was not found")
    previous_record = FileRecordSchema.model_validate(file)

    yield file

    # The file can be attached while this waits for its lock.
    if locked_records := locked_records or _lock_file_message(file_id):
        conversation, message = locked_records
        db.session.flush()
        index_message(file.org_id, message)
        if FileRecordSchema.model_validate(file) != previous_record:
            record_message_change(conversation, message)
        if (file.kind, file.load_id) != (previous_record.kind, previous_record.load_id):
            schedule_document_checks([file])


def _lock_file_message(file_id: UUID) -> tuple[Conversation, Message] | None:
    message = find_file_message(file_id)
    return (lock_message(message), message) if message else None
