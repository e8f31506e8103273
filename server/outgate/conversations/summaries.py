"""Reads conversations with one user's unread counts and previews, in one statement."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    and_,
    any_,
    bindparam,
    case,
    func,
    select,
    tuple_,
)

from outgate.conversations.access import Reader, ReaderParameters, bind_reader, is_readable_by
from outgate.conversations.models import (
    Conversation,
    LinkType,
    Membership,
    NotifyLevel,
    NotifyPref,
    Visibility,
)
from outgate.conversations.schemas import ConversationListQuery, ConversationSchema
from outgate.database_json import build_row_json, select_row_json
from outgate.errors import NotFoundError
from outgate.extensions import db
from outgate.files.models import FileRecord
from outgate.messages.models import Message
from outgate.text import fold_text

MAX_UNREAD_COUNT = 100
MAX_PREVIEW_LENGTH = 160

_IS_TIMELINE_MESSAGE = and_(
    Message.conversation_id == Conversation.id, Message.parent_id.is_(None), ~Message.deleted
)

# Public names are unique in an org. Load channels, which outnumber the others, are last.
_BROWSE_SORT_KEY = (Conversation.link_type == LinkType.LOAD, Conversation.folded_name)


def get_conversation_summary(reader: Reader, conversation_id: UUID) -> ConversationSchema:
    parameters = bind_reader(reader, conversation_id=conversation_id)
    row = db.session.execute(_select_summary_by_id(), parameters).one_or_none()
    if row is None:
        raise NotFoundError(f"conversation_id={conversation_id} was not found")
    # The keys of `last_message` are aliases.
    return ConversationSchema.model_validate(row, by_alias=True, by_name=True)


def list_conversations_as_json(reader: Reader, query: ConversationListQuery) -> Sequence[str]:
    """Return the JSON of each ConversationSchema."""
    name = fold_text(query.name)
    statement = _select_page_json(query.scope, has_name=bool(name), has_cursor=bool(query.cursor))
    parameters = bind_reader(reader, name=name, cursor=query.cursor, row_limit=query.row_limit)
    return db.session.scalars(statement, parameters).all()


def list_versions_as_json(reader: Reader) -> Sequence[str]:
    """Return the JSON of each joined conversation's ConversationVersionSchema."""
    return db.session.scalars(_select_versions_json(), bind_reader(reader)).all()


@cache
def _select_summary_by_id() -> Select[*tuple[Any, ...]]:
    return _select_summaries().where(Conversation.id == bindparam("conversation_id"))


@cache
def _select_versions_json() -> Select[str]:
    return select_row_json(_select_versions().where(Membership.user_id.is_not(None)))


@cache
def _select_page_json(scope: str, *, has_name: bool, has_cursor: bool) -> Select[str]:
    """No scope is ordered by activity, which would change between pages."""
    sort_key = _BROWSE_SORT_KEY if scope == "public" else (Conversation.id,)
    statement = _select_summaries().order_by(*sort_key).limit(bindparam("row_limit"))
    if scope == "joined":
        statement = statement.where(Membership.user_id.is_not(None))
    if scope == "public":
        statement = statement.where(Conversation.visibility == Visibility.PUBLIC)
    if has_name:
        statement = statement.where(func.strpos(Conversation.folded_name, bindparam("name")) > 0)
    if has_cursor:
        statement = statement.where(_is_after_cursor(scope, bindparam("cursor")))
    return select_row_json(statement)


def _is_after_cursor(scope: str, cursor: ColumnElement[UUID]) -> ColumnElement[bool]:
    if scope != "public":
        return Conversation.id > cursor
    cursor_key = select(*_BROWSE_SORT_KEY).where(
        Conversation.id == cursor, is_readable_by(ReaderParameters)
    )
    return tuple_(*_BROWSE_SORT_KEY) > cursor_key.correlate(None).scalar_subquery()


@cache
def _select_versions() -> Select[*tuple[Any, ...]]:
    return (
        select(
            Conversation.id,
            Conversation.revision,
            func.coalesce(Membership.last_read_sequence, 0).label("last_read_sequence"),
            func.coalesce(NotifyPref.level, NotifyLevel.ALL).label("notify_level"),
        )
        .outerjoin(
            Membership,
            and_(
                Membership.conversation_id == Conversation.id,
                Membership.user_id == ReaderParameters.id,
            ),
        )
        .outerjoin(
            NotifyPref,
            and_(
                NotifyPref.conversation_id == Conversation.id,
                NotifyPref.user_id == ReaderParameters.id,
            ),
        )
        .where(is_readable_by(ReaderParameters))
    )


@cache
def _select_summaries() -> Select[*tuple[Any, ...]]:
    return _select_versions().add_columns(
        Conversation.org_id,
        Conversation.kind,
        Conversation.visibility,
        Conversation.name,
        Conversation.link_type,
        Conversation.link_id,
        Conversation.archived,
        Conversation.created_by,
        Conversation.created_at,
        func.array_cat(_select_user_ids(), Conversation.operator_ids).label("member_ids"),
        _count_unread().label("unread_count"),
        _count_unread(ReaderParameters.id == any_(Message.mention_ids)).label("mention_count"),
        _select_last_message().label("last_message"),
    )


def _select_user_ids() -> ColumnElement[Any]:
    user_ids = select(Membership.user_id).where(Membership.conversation_id == Conversation.id)
    return func.array(user_ids.correlate(Conversation).scalar_subquery())


def _count_unread(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    unread_messages = (
        select(Message.id)
        .where(
            # PostgreSQL tests this once, and then skips the scan of a read conversation.
            Conversation.revision > Membership.last_read_sequence,
            _IS_TIMELINE_MESSAGE,
            Message.sequence > Membership.last_read_sequence,
            Message.author_id != ReaderParameters.id,
            *conditions,
        )
        .correlate(Conversation, Membership)
        .limit(MAX_UNREAD_COUNT)
    )
    return select(func.count()).select_from(unread_messages.subquery()).scalar_subquery()


def _select_last_message() -> ScalarSelect[Any]:
    file_name = select(func.min(FileRecord.name)).where(FileRecord.message_id == Message.id)
    preview = (
        select(
            Message.id,
            Message.author_id,
            Message.author_kind,
            func.left(Message.body, MAX_PREVIEW_LENGTH).label("body"),
            case((Message.has_files, file_name.scalar_subquery())).label("file_name"),
            Message.sequence,
            Message.created_at,
        )
        .where(_IS_TIMELINE_MESSAGE)
        .correlate(Conversation)
        .order_by(Message.sequence.desc())
        .limit(1)
        .subquery()
    )
    return select(build_row_json(preview)).select_from(preview).scalar_subquery()
