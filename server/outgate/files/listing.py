"""Lists the files of a load or a conversation, newest first."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, select, tuple_
from sqlalchemy.orm import aliased

from outgate.conversations.access import (
    Reader,
    ReaderParameters,
    bind_reader,
    get_readable_conversation,
    is_readable_by,
)
from outgate.conversations.models import Conversation, Visibility
from outgate.database import list_row_dicts, select_schema_fields
from outgate.extensions import db
from outgate.files.models import FileRecord
from outgate.files.schemas import FileListQuery, PostedFilePageSchema, PostedFileSchema
from outgate.messages.models import Message

PostedFileStatement = Select[*tuple[Any, ...]]


def list_load_files(reader: Reader, load_id: str) -> list[PostedFileSchema]:
    """A file that was shared to the load channel is listed once, as its public copy."""
    copy = aliased(FileRecord)
    is_shared = exists().where(copy.source_file_id == FileRecord.id, copy.load_id == load_id)
    return _fetch_posted_files(
        reader,
        _select_posted_files()
        .where(FileRecord.org_id == reader.org_id, FileRecord.load_id == load_id, ~is_shared)
        .order_by(FileRecord.created_at.desc()),
    )


def list_conversation_files(
    reader: Reader, conversation_id: UUID, query: FileListQuery
) -> PostedFilePageSchema:
    conversation = get_readable_conversation(reader, conversation_id)
    # Without this limit, PostgreSQL joins all of the conversation's files before it sorts them.
    message_ids = (
        select(Message.id)
        .where(Message.conversation_id == conversation.id, Message.has_files, ~Message.deleted)
        .order_by(Message.sequence.desc())
        # The cursor's own message may have no file left to list.
        .limit(query.row_limit + 1)
        .correlate(None)
    )
    statement = (
        _select_posted_files()
        .order_by(Message.sequence.desc(), FileRecord.id.desc())
        .limit(query.row_limit)
    )
    if query.cursor:
        sequence, file_id = query.cursor.split("_")
        cursor_keys = (int(sequence), UUID(file_id))
        statement = statement.where(tuple_(Message.sequence, FileRecord.id) < cursor_keys)
        message_ids = message_ids.where(Message.sequence <= int(sequence))
    files = _fetch_posted_files(reader, statement.where(Message.id.in_(message_ids)))
    return PostedFilePageSchema.from_items(
        files, query, lambda file: f"{file.sequence}_{file.id.hex}"
    )


@cache
def _select_posted_files() -> PostedFileStatement:
    return (
        select_schema_fields(
            PostedFileSchema,
            FileRecord,
            conversation_id=Message.conversation_id,
            parent_id=Message.parent_id,
            sequence=Message.sequence,
            is_private=Conversation.visibility == Visibility.PRIVATE,
        )
        .join_from(FileRecord, Message)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .where(is_readable_by(ReaderParameters))
    )


def _fetch_posted_files(reader: Reader, statement: PostedFileStatement) -> list[PostedFileSchema]:
    rows = list_row_dicts(db.session.execute(statement, bind_reader(reader)))
    return [PostedFileSchema.model_validate(row) for row in rows]
