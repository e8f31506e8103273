"""Loads one file on behalf of a reader."""

from uuid import UUID

from sqlalchemy import and_, bindparam, exists, or_, select

from outgate.conversations.access import Reader, ReaderParameters, bind_reader, is_readable_by
from outgate.conversations.models import Conversation, Visibility
from outgate.errors import NotFoundError
from outgate.extensions import db
from outgate.files.models import FileRecord
from outgate.messages.access import LAZY_COLLECTIONS
from outgate.messages.models import Message

_HAS_FILE_ID = FileRecord.id == bindparam("file_id")
_IS_OWN_UPLOAD = and_(
    FileRecord.message_id.is_(None), FileRecord.uploaded_by == ReaderParameters.id
)
_IS_SHARED_COPY = and_(
    FileRecord.source_file_id == bindparam("file_id"), FileRecord.load_id == bindparam("load_id")
)

_SELECT_READABLE_FILE = (
    select(FileRecord)
    .outerjoin(Message, Message.id == FileRecord.message_id)
    .outerjoin(Conversation, Conversation.id == Message.conversation_id)
    .where(_HAS_FILE_ID, or_(_IS_OWN_UPLOAD, is_readable_by(ReaderParameters)))
)
_SELECT_FILE_MESSAGE = (
    select(Message).options(*LAZY_COLLECTIONS).join(Message.files).where(_HAS_FILE_ID)
)
_SELECT_VISIBILITY_IF_UNSHARED = (
    select(Conversation.visibility)
    .join(Message)
    .where(Message.id == bindparam("message_id"), ~exists().where(_IS_SHARED_COPY))
)


def get_readable_file(reader: Reader, file_id: UUID) -> FileRecord:
    file = db.session.scalar(_SELECT_READABLE_FILE, bind_reader(reader, file_id=file_id))
    if file is None:
        raise NotFoundError(f"file_id={file_id} was not found")
    return file


def find_file_message(file_id: UUID) -> Message | None:
    return db.session.scalar(_SELECT_FILE_MESSAGE, {"file_id": file_id})


def find_shared_message(file: FileRecord) -> Message | None:
    """Return the message in the load channel that holds a copy of `file`."""
    statement = select(Message).join(Message.files).where(_IS_SHARED_COPY)
    return db.session.scalar(statement, {"file_id": file.id, "load_id": file.load_id})


def can_share_file(file: FileRecord) -> bool:
    if file.load_id is None:
        return False
    parameters = {"file_id": file.id, "load_id": file.load_id, "message_id": file.message_id}
    return db.session.scalar(_SELECT_VISIBILITY_IF_UNSHARED, parameters) == Visibility.PRIVATE
