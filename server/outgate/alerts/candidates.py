"""Reads the users that the rules choose recipients from."""

from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, exists, func, or_, select

from outgate.accounts.models import User
from outgate.alerts.models import SilencedKind
from outgate.alerts.rules import Candidate
from outgate.conversations.access import is_readable_by
from outgate.conversations.models import Conversation, Membership, NotifyLevel, NotifyPref
from outgate.extensions import db
from outgate.realtime.presence import has_open_socket

_CONVERSATION_ID = bindparam("conversation_id", type_=Uuid)
_SILENCED_KINDS = select(SilencedKind.kind).where(SilencedKind.user_id == User.id)

# Built once, because it runs for every message.
_SELECT_CANDIDATES = (
    select(
        User.id,
        User.role,
        Membership.user_id.is_not(None).label("is_member"),
        has_open_socket(User.id).label("is_connected"),
        func.coalesce(Membership.last_read_sequence, 0).label("last_read_sequence"),
        func.coalesce(NotifyPref.level, NotifyLevel.ALL).label("level"),
        func.array(_SILENCED_KINDS.scalar_subquery()).label("silenced_kinds"),
    )
    .select_from(User)
    .outerjoin(
        Membership,
        and_(Membership.user_id == User.id, Membership.conversation_id == _CONVERSATION_ID),
    )
    .outerjoin(
        NotifyPref,
        and_(NotifyPref.user_id == User.id, NotifyPref.conversation_id == _CONVERSATION_ID),
    )
    .where(
        User.org_id == bindparam("org_id"),
        User.active,
        or_(
            _CONVERSATION_ID.is_(None),
            exists().where(Conversation.id == _CONVERSATION_ID, is_readable_by(User)),
        ),
    )
)


def list_candidates(org_id: str, conversation_id: UUID | None) -> list[Candidate]:
    """List the conversation's active readers, or every active user if there is no conversation."""
    parameters = {"org_id": org_id, "conversation_id": conversation_id}
    return [
        Candidate(**row._asdict()) for row in db.session.execute(_SELECT_CANDIDATES, parameters)
    ]
