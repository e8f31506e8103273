"""Creates conversations and updates channels."""

import hashlib
import json
from itertools import count
from uuid import UUID

from sqlalchemy import exists, select

from outgate.accounts.models import User
from outgate.accounts.service import filter_active_user_ids, require_office_role
from outgate.conversations import members
from outgate.conversations.access import Reader
from outgate.conversations.audience import publish_conversation_change, record_conversation_change
from outgate.conversations.lookups import (
    find_dm,
    find_load_channel,
    find_public_channel,
    lock_conversation_keys,
)
from outgate.conversations.members import Participants
from outgate.conversations.models import Conversation, ConversationKind, LinkType, Visibility
from outgate.conversations.schemas import ChannelUpdateRequest, ConversationCreateRequest
from outgate.errors import ConflictError, ErrorCode, InvalidRequestError
from outgate.extensions import db
from outgate.loads.models import Customer, Load
from outgate.text import fold_text

MIN_DM_PARTICIPANTS = 2
MAX_DM_PARTICIPANTS = 9


def create_conversation(user: User, request: ConversationCreateRequest) -> Conversation:
    if request.kind == ConversationKind.DM:
        return get_or_create_dm(user, set(request.member_ids))
    return _create_channel(user, request)


def get_or_create_dm(user: Reader, member_ids: set[str]) -> Conversation:
    participant_ids = member_ids | {user.id}
    if not MIN_DM_PARTICIPANTS <= len(participant_ids) <= MAX_DM_PARTICIPANTS:
        raise InvalidRequestError(
            ErrorCode.DM_SIZE_INVALID,
            f"participant_count={len(participant_ids)} is outside "
            f"{MIN_DM_PARTICIPANTS} to {MAX_DM_PARTICIPANTS}",
        )
    participants = members.resolve_participants(user.org_id, participant_ids)
    participant_hash = hashlib.sha256(json.dumps(sorted(participant_ids)).encode()).hexdigest()

    lock_conversation_keys(user.org_id)
    if dm := find_dm(user.org_id, participant_hash):
        return dm
    dm = Conversation(
        org_id=user.org_id,
        kind=ConversationKind.DM,
        visibility=Visibility.PRIVATE,
        participant_hash=participant_hash,
        created_by=user.id,
    )
    return _insert_conversation(dm, participants)


def get_or_create_load_channel(load: Load) -> Conversation:
    lock_conversation_keys(load.org_id)
    if channel := find_load_channel(load.org_id, load.id):
        return channel
    channel = _build_linked_channel(load.org_id, LinkType.LOAD, load.id, load.reference)
    user_ids = filter_active_user_ids(load.org_id, load.assignee_ids)
    return _insert_conversation(channel, Participants(user_ids, operator_ids=set()))


def get_or_create_customer_channel(
    org_id: str, customer_id: str, name: str, user_ids: set[str]
) -> Conversation:
    """Return the customer's oldest open public channel. `name` and `user_ids` are for a new one."""
    lock_conversation_keys(org_id)
    open_channels = select(Conversation).filter_by(
        org_id=org_id,
        visibility=Visibility.PUBLIC,
        link_type=LinkType.CUSTOMER,
        link_id=customer_id,
        archived=False,
    )
    if channel := db.session.scalar(open_channels.order_by(Conversation.created_at)):
        return channel
    channel = _build_linked_channel(org_id, LinkType.CUSTOMER, customer_id, name)
    return _insert_conversation(channel, Participants(user_ids, operator_ids=set()))


def update_channel(user: User, conversation_id: UUID, request: ChannelUpdateRequest) -> None:
    lock_conversation_keys(user.org_id)
    channel = members.lock_channel(user, conversation_id)
    members.require_channel_manager(user, channel)
    if request.name is not None:
        _set_channel_name(channel, request.name)
    if request.archived is not None:
        if channel.is_load_channel:
            raise InvalidRequestError(
                ErrorCode.INVALID_REQUEST,
                f"conversation_id={channel.id} is a load channel, which must accept paperwork",
            )
        channel.archived = request.archived
    record_conversation_change(channel)


def validate_link(org_id: str, link_type: LinkType, link_id: str | None) -> None:
    match link_type:
        case LinkType.NONE:
            is_valid = link_id is None
        case LinkType.TEAM | LinkType.LANE:
            is_valid = link_id is not None
        case LinkType.CUSTOMER:
            is_valid = _is_known_customer(org_id, link_id)
        case LinkType.LOAD:
            is_valid = db.session.get(Load, (org_id, link_id)) is not None
    if not is_valid:
        raise InvalidRequestError(
            ErrorCode.UNKNOWN_LINK, f"link_id={link_id!r} is not valid for link_type={link_type}"
        )


def _is_known_customer(org_id: str, customer_id: str | None) -> bool:
    """A load can name a customer whose record the platform has not sent."""
    has_record = exists().where(Customer.org_id == org_id, Customer.id == customer_id)
    has_load = exists().where(Load.org_id == org_id, Load.customer_id == customer_id)
    return bool(db.session.scalar(select(has_record | has_load)))


def _create_channel(user: User, request: ConversationCreateRequest) -> Conversation:
    require_office_role(user)
    if request.name is None:
        raise InvalidRequestError(ErrorCode.INVALID_REQUEST, "name is required for kind=channel")
    validate_link(user.org_id, request.link_type, request.link_id)
    participants = members.resolve_participants(user.org_id, {user.id, *request.member_ids})
    channel = Conversation(
        org_id=user.org_id,
        kind=ConversationKind.CHANNEL,
        visibility=request.visibility,
        link_type=request.link_type,
        link_id=request.link_id,
        created_by=user.id,
    )

    lock_conversation_keys(user.org_id)
    if channel.is_load_channel and find_load_channel(user.org_id, channel.load_id):
        raise ConflictError(
            ErrorCode.LOAD_CHANNEL_EXISTS, f"load_id={channel.load_id} has a public channel"
        )
    _set_channel_name(channel, request.name)
    return _insert_conversation(channel, participants)


def _build_linked_channel(
    org_id: str, link_type: LinkType, link_id: str, name: str
) -> Conversation:
    unused_name = _choose_unused_name(org_id, name)
    return Conversation(
        org_id=org_id,
        kind=ConversationKind.CHANNEL,
        visibility=Visibility.PUBLIC,
        name=unused_name,
        folded_name=fold_text(unused_name),
        link_type=link_type,
        link_id=link_id,
    )


def _insert_conversation(conversation: Conversation, participants: Participants) -> Conversation:
    conversation.operator_ids = sorted(participants.operator_ids)
    db.session.add(conversation)
    db.session.flush()
    members.insert_memberships(conversation, participants.user_ids)
    publish_conversation_change(conversation)
    return conversation


def _set_channel_name(channel: Conversation, name: str) -> None:
    if channel.is_public and find_public_channel(channel.org_id, name) not in (None, channel):
        raise ConflictError(ErrorCode.CHANNEL_NAME_TAKEN, f"A public channel has name={name!r}")
    channel.name = name
    channel.folded_name = fold_text(name)


def _choose_unused_name(org_id: str, preferred_name: str) -> str:
    name = preferred_name
    suffixes = count(2)
    while find_public_channel(org_id, name):
        name = f"{preferred_name} ({next(suffixes)})"
    return name
