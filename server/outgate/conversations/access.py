"""Read access. Every query on messages, files, actions and search uses `is_readable_by`."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, bindparam, exists, or_, select
from sqlalchemy.orm import aliased

from outgate.accounts.models import User
from outgate.conversations.models import Conversation, Membership, Visibility
from outgate.errors import NotFoundError
from outgate.extensions import db


@dataclass(frozen=True, slots=True)
class Identity:
    """The immutable part of a user, which a socket keeps between events."""

    id: str
    org_id: str


Reader = User | Identity


class ReaderParameters:
    """The reader of a statement that is built once. `bind_reader` supplies the values."""

    id = bindparam("reader_id", type_=Text)
    org_id = bindparam("reader_org_id", type_=Text)


SqlReader = Reader | type[ReaderParameters]


def bind_reader(reader: Reader, **parameters: object) -> dict[str, object]:
    return {"reader_id": reader.id, "reader_org_id": reader.org_id, **parameters}


# The alias keeps the subquery independent of a join on Membership in the enclosing query.
_ReaderMembership = aliased(Membership, name="reader_membership")


def is_readable_by(reader: SqlReader | type[User]) -> ColumnElement[bool]:
    """Build a predicate on `Conversation`. Pass the `User` class to test each user of a query."""
    is_member = (
        exists()
        .where(
            _ReaderMembership.conversation_id == Conversation.id,
            _ReaderMembership.user_id == reader.id,
        )
        .correlate_except(_ReaderMembership)
    )
    is_public = Conversation.visibility == Visibility.PUBLIC
    return and_(Conversation.org_id == reader.org_id, or_(is_public, is_member))


_SELECT_READABLE_CONVERSATION = select(Conversation).where(
    Conversation.id == bindparam("conversation_id"), is_readable_by(ReaderParameters)
)
_LOCK_READABLE_CONVERSATION = _SELECT_READABLE_CONVERSATION.with_for_update(
    key_share=True
).execution_options(populate_existing=True)


def get_readable_conversation(
    reader: Reader, conversation_id: UUID, *, lock: bool = False
) -> Conversation:
    """Return the conversation or raise NotFoundError. A change to `revision` requires `lock`."""
    conversation = db.session.scalar(
        _LOCK_READABLE_CONVERSATION if lock else _SELECT_READABLE_CONVERSATION,
        bind_reader(reader, conversation_id=conversation_id),
    )
    if conversation is None:
        raise NotFoundError(f"conversation_id={conversation_id} was not found")
    return conversation


def lock_conversation(conversation_id: UUID) -> Conversation:
    """Lock a conversation without an access check, for a change that the server makes."""
    return db.session.get_one(
        Conversation, conversation_id, with_for_update={"key_share": True}, populate_existing=True
    )
