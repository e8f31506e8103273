"""Finds a conversation by one of its unique keys, without an access check."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from outgate.conversations.models import Conversation, LinkType, Visibility
from outgate.database import bind_text_array
from outgate.extensions import db
from outgate.text import fold_text
from outgate.transaction import acquire_advisory_lock

_SELECT_IN_ORG = select(Conversation).filter_by(org_id=bindparam("org_id"))
_SELECT_DM = _SELECT_IN_ORG.filter_by(participant_hash=bindparam("key"))
_SELECT_PUBLIC = _SELECT_IN_ORG.filter_by(visibility=Visibility.PUBLIC)
_SELECT_NAMED_CHANNEL = _SELECT_PUBLIC.filter_by(folded_name=bindparam("key"))
_SELECT_LOAD_CHANNELS = _SELECT_PUBLIC.filter_by(link_type=LinkType.LOAD)
_SELECT_LOAD_CHANNEL = _SELECT_LOAD_CHANNELS.filter_by(link_id=bindparam("key"))


def lock_conversation_keys(org_id: str) -> None:
    """Serialize an org's uniqueness checks on names, DMs and load channels until commit."""
    acquire_advisory_lock(f"conversations:{org_id}")


def find_dm(org_id: str, participant_hash: str) -> Conversation | None:
    return db.session.scalar(_SELECT_DM, {"org_id": org_id, "key": participant_hash})


def find_public_channel(org_id: str, name: str) -> Conversation | None:
    return db.session.scalar(_SELECT_NAMED_CHANNEL, {"org_id": org_id, "key": fold_text(name)})


def find_load_channel(org_id: str, load_id: str | None) -> Conversation | None:
    return db.session.scalar(_SELECT_LOAD_CHANNEL, {"org_id": org_id, "key": load_id})


def get_channel_ids_by_load_id(org_id: str, load_ids: Iterable[str]) -> dict[str, UUID]:
    statement = _SELECT_LOAD_CHANNELS.where(Conversation.link_id == any_(bind_text_array(load_ids)))
    channels = db.session.scalars(statement, {"org_id": org_id})
    return {channel.link_id: channel.id for channel in channels if channel.link_id}
