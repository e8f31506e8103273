"""Loads one file on behalf of a reader."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select

from outgate.conversations.access import Reader, is_readable_by
from outgate.conversations.models import Conversation, Visibility
from outgate.errors import NotFoundError
from outgate.extensions import db
from outgate.files.models import FileRecord
from outgate.messages.access import LAZY_COLLECTIONS
from outgate.messages.models import Message


def get_readable_file(reader: Reader, file_id: UUID) -> FileRecord:
    is_own_upload = and_(FileRecord.message_id.is_(None), FileRecord.uploaded_by == reader.id)
    file = db.session.scalar(
        select(FileRecord)
        .outerjoin(Message, Message.id == FileRecord.message_id)
        .outerjoin(Conversation, Conversation.id == Message.conversation_id)
        .where(FileRecord.id == file_id, or_(is_own_upload, is_readable_by(reader)))
    )
    if file is None:
        raise NotFoundError(f"file_id={file_id} was not found")
    return file


def find_file_message(file_id: UUID) -> Message | None:
    statement = select(Message).join(Message.files).where(FileRecord.id == file_id)
    return db.session.scalar(statement.options(*LAZY_COLLECTIONS))


def find_shared_message(file: FileRecord) -> Message | None:
    """Return the message in the load channel that holds a copy of `file`."""
    return db.session.scalar(select(Message).join(Message.files).where(_is_copy_of(file)))


def can_share_file(file: FileRecord) -> bool:
    if file.load_id is None:
        return False
    visibility = db.session.scalar(
        select(Conversation.visibility)
        .join(Message)
        .where(Message.id == file.message_id, ~exists().where(_is_copy_of(file)))
    )
    return visibility == Visibility.PRIVATE


def _is_copy_of(file: FileRecord) -> ColumnElement[bool]:
    return and_(FileRecord.source_file_id == file.id, FileRecord.load_id == file.load_id)
