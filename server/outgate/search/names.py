"""Finds conversations, loads and customers by a name as it was typed."""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, case, func, or_, select

from outgate.conversations.access import Reader, is_readable_by
from outgate.conversations.models import Conversation, ConversationKind, Membership
from outgate.extensions import db
from outgate.loads.models import Customer, Load, build_match_key
from outgate.loads.predicates import has_identifier
from outgate.search.folding import compact_text
from outgate.search.people import find_person_ids
from outgate.text import fold_text

MAX_FILTER_MATCH_COUNT = 50
NAME_SEPARATORS = " -_#/.,'&\N{EN DASH}\N{EM DASH}\N{RIGHT SINGLE QUOTATION MARK}"
NAME_WORD = re.compile(f"[^{re.escape(NAME_SEPARATORS)}]+")


def select_ranked_channels(reader: Reader, name: str) -> Select[Conversation, int]:
    """Select readable channels whose name has every word of `name`, whole names first."""
    words = NAME_WORD.findall(fold_text(name))
    compact_name = func.translate(Conversation.folded_name, NAME_SEPARATORS, "", type_=Text)
    rank = case((compact_name == "".join(words), 0), else_=1)
    has_words = [compact_name.contains(word, autoescape=True) for word in words or [" "]]
    return (
        select(Conversation, rank)
        .where(*has_words, is_readable_by(reader))
        .order_by(rank, Conversation.archived, Conversation.folded_name, Conversation.id)
    )


def find_conversation_ids(reader: Reader, value: str) -> Sequence[UUID]:
    """Accept an id, a channel's name, or a person's name for the DMs with that person."""
    readable_ids = select(Conversation.id).where(is_readable_by(reader))
    if conversation_id := _parse_uuid(value):
        return db.session.scalars(readable_ids.where(Conversation.id == conversation_id)).all()
    has_name = Conversation.folded_name == fold_text(value.removeprefix("#"))
    if channel_ids := db.session.scalars(readable_ids.where(has_name)).all():
        return channel_ids
    channels = select_ranked_channels(reader, value).limit(MAX_FILTER_MATCH_COUNT)
    if (matches := db.session.execute(channels).all()) or value.startswith("#"):
        return [channel.id for channel, rank in matches if rank == matches[0][1]]
    person_ids = find_person_ids(reader, value)
    joined_ids = select(Membership.conversation_id).where(Membership.user_id.in_(person_ids))
    has_person = or_(Conversation.id.in_(joined_ids), Conversation.operator_ids.overlap(person_ids))
    is_dm = Conversation.kind == ConversationKind.DM
    return db.session.scalars(readable_ids.where(is_dm, has_person)).all()


def find_load_ids(reader: Reader, value: str) -> Sequence[str]:
    conditions = [Load.id == value]
    if key := compact_text(value):
        conditions += [
            has_identifier(value),
            or_(Load.reference_key.regexp_match(rf"\D{key}$"), Load.container_key.endswith(key)),
            or_(Load.reference_key.contains(key), Load.container_key.contains(key)),
        ]
    load_ids = select(Load.id).where(Load.org_id == reader.org_id)
    return _find_by_first_condition(load_ids.order_by(Load.updated_at.desc(), Load.id), conditions)


def find_customer_ids(reader: Reader, value: str) -> Sequence[str]:
    conditions = [Customer.id == value]
    if compact_text(value):
        key = build_match_key(value)
        conditions += [Customer.name_key == key, Customer.name_key.contains(key)]
    customer_ids = select(Customer.id).where(Customer.org_id == reader.org_id)
    return _find_by_first_condition(customer_ids.order_by(Customer.id), conditions)


def _find_by_first_condition(
    statement: Select[str], conditions: list[ColumnElement[bool]]
) -> Sequence[str]:
    for condition in conditions:
        matching_ids = statement.where(condition).limit(MAX_FILTER_MATCH_COUNT)
        if ids := db.session.scalars(matching_ids).all():
            return ids
    return []


def _parse_uuid(value: str) -> UUID | None:
    try:
        return UUID(value)
    except ValueError:
        return None
