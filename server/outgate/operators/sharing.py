"""What an operator may quote or attach: only what every reader of its conversation can read."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, select

from outgate.accounts.models import User
from outgate.conversations.access import is_readable_by
from outgate.conversations.models import Conversation, Membership, Visibility
from outgate.extensions import db
from outgate.files.models import FileKind, FileRecord
from outgate.messages.models import Message


def is_shareable_in(target: Conversation) -> ColumnElement[bool]:
    """Build a predicate on `Conversation`, the source of what is shared."""
    is_same_org = Conversation.org_id == target.org_id
    if target.is_public:
        return and_(is_same_org, Conversation.visibility == Visibility.PUBLIC)
    members_without_access = (
        select(User.id)
        .join(Membership)
        .where(Membership.conversation_id == target.id, ~is_readable_by(User))
        .correlate(Conversation)
    )
    return and_(is_same_org, ~members_without_access.exists())


def list_shareable_files(
    target: Conversation, load_ids: Collection[str], kind: FileKind
) -> list[FileRecord]:
    """A file that was shared to its load channel is listed once, as the copy."""
    files = db.session.scalars(
        select(FileRecord)
        .join(Message)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .where(
            FileRecord.org_id == target.org_id,
            FileRecord.load_id.in_(load_ids),
            FileRecord.kind == kind,
            is_shareable_in(target),
        )
        .order_by(FileRecord.created_at)
    ).all()
    copied_ids = {file.source_file_id for file in files}
    return [file for file in files if file.id not in copied_ids]
