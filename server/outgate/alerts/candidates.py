"""Reads the users that the rules choose recipients from."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Result, Text, Uuid, and_, any_, bindparam, exists, func, or_, select

from outgate.accounts.models import User
from outgate.alerts.models import SilencedKind
from outgate.alerts.rules import Candidate
from outgate.conversations.access import is_readable_by
from outgate.conversations.models import Conversation, Membership, NotifyLevel, NotifyPref
from outgate.database import list_row_dicts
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
_MEMBER_IDS = select(Membership.user_id).where(Membership.conversation_id == _CONVERSATION_ID)
_SELECT_MEMBER_CANDIDATES = _SELECT_CANDIDATES.where(
    User.id
    == any_(
        func.array_cat(
            func.array(_MEMBER_IDS.correlate(None).scalar_subquery()),
            bindparam("other_ids", type_=ARRAY(Text)),
        )
    )
)


def list_candidates(org_id: str, conversation_id: UUID | None) -> list[Candidate]:
    """List the conversation's active readers, or every active user if there is no conversation."""
    parameters = {"org_id": org_id, "conversation_id": conversation_id}
    return _build_candidates(db.session.execute(_SELECT_CANDIDATES, parameters))


def list_member_candidates(
    conversation: Conversation, other_ids: Collection[str]
) -> list[Candidate]:
    """List the active readers who are members or in `other_ids`, without reading the whole org."""
    parameters = {
        "org_id": conversation.org_id,
        "conversation_id": conversation.id,
        "other_ids": list(other_ids),
    }
    return _build_candidates(db.session.execute(_SELECT_MEMBER_CANDIDATES, parameters))


def _build_candidates(result: Result[*tuple[Any, ...]]) -> list[Candidate]:
    return [Candidate(**row) for row in list_row_dicts(result)]
