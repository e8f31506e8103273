"""Records which of a thread's replies each user was sent, and which they have read."""

from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, or_
from sqlalchemy.dialects.postgresql import insert

from outgate.alerts.models import Alert, ThreadPosition
from outgate.alerts.read_state import mark_matching_alerts_read
from outgate.alerts.rules import Candidate
from outgate.alerts.schemas import ThreadChangeSchema
from outgate.conversations.access import Reader
from outgate.conversations.models import Conversation, NotifyLevel
from outgate.extensions import db
from outgate.messages.access import get_readable_message
from outgate.messages.models import Message
from outgate.realtime.publish import get_user_room, publish_event


@dataclass(frozen=True, slots=True, kw_only=True)
class _PositionChange:
    last_read_sequence: int = 0
    first_reply_sequence: int | None = None
    last_reply_sequence: int | None = None
    last_reply_at: datetime | None = None


def mark_thread_read(user: Reader, parent_id: UUID, sequence: int) -> None:
    parent = get_readable_message(user, parent_id)
    conversation = db.session.get_one(Conversation, parent.conversation_id)
    change = _PositionChange(last_read_sequence=min(sequence, conversation.revision))
    _merge_positions(conversation.id, parent.id, [user.id], change)


def record_reply(parent_id: UUID, reply: Message, recipients: Sequence[Candidate]) -> None:
    """The author's position stays, because a queued reply can follow replies they never saw."""
    user_ids = {user.id for user in recipients if user.level != NotifyLevel.MUTED}
    if not user_ids:
        return
    change = _PositionChange(
        first_reply_sequence=reply.sequence,
        last_reply_sequence=reply.sequence,
        last_reply_at=reply.created_at,
    )
    positions = _merge_positions(reply.conversation_id, parent_id, user_ids, change)
    if reply.mention_ids:
        # A mentioned user can read the reply before its job runs.
        reader_ids = [
            item.user_id for item in positions if item.last_read_sequence >= reply.sequence
        ]
        mark_matching_alerts_read(Alert.message_id == reply.id, Alert.user_id.in_(reader_ids))


def _merge_positions(
    conversation_id: UUID, parent_id: UUID, user_ids: Iterable[str], change: _PositionChange
) -> Sequence[ThreadPosition]:
    """Store and publish changes. The result does not depend on the order of jobs and reads."""
    # Sorted, so that concurrent jobs lock the rows in the same order.
    rows = [
        {"user_id": user_id, "parent_id": parent_id, **asdict(change)}
        for user_id in sorted(user_ids)
    ]
    statement = insert(ThreadPosition).values(rows)
    old, new = ThreadPosition, statement.excluded
    upsert = statement.on_conflict_do_update(
        constraint="pk_thread_positions",
        set_={
            "last_read_sequence": func.greatest(old.last_read_sequence, new.last_read_sequence),
            "first_reply_sequence": func.least(old.first_reply_sequence, new.first_reply_sequence),
            "last_reply_sequence": func.greatest(old.last_reply_sequence, new.last_reply_sequence),
            "last_reply_at": func.greatest(old.last_reply_at, new.last_reply_at),
        },
        where=or_(new.last_reply_at.is_not(None), new.last_read_sequence > old.last_read_sequence),
    ).returning(ThreadPosition)
    positions = db.session.scalars(upsert.execution_options(populate_existing=True)).all()
    for position in positions:
        payload = ThreadChangeSchema(
            conversation_id=conversation_id, parent_id=parent_id, has_unread=position.has_unread
        )
        publish_event("thread:update", payload, [get_user_room(position.user_id)])
    return positions
