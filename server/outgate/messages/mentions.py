"""Resolves the people and operators that a message mentions."""

import re
from collections import Counter
from collections.abc import Collection, Iterable, Mapping

from sqlalchemy import and_, bindparam, select

from outgate.accounts.models import User
from outgate.conversations.access import is_readable_by
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.operators.directory import list_enabled_operators
from outgate.text import fold_text

# An @ that follows a word character belongs to an email address.
MENTION_START = re.compile(r"(?<!\w)@")

_SELECT_ORG_USERS = (
    select(User.id, User.display_name, and_(User.active, is_readable_by(User)).label("is_reader"))
    .join_from(User, Conversation, Conversation.org_id == User.org_id)
    .where(Conversation.id == bindparam("conversation_id"))
)


def resolve_mention_ids(
    conversation: Conversation, body: str, picked_ids: Collection[str]
) -> list[str]:
    """Combine picked and typed mentions, leaving out users who cannot read the conversation."""
    if not picked_ids and "@" not in body:
        return []
    names_by_id = {item.id: item.name for item in list_enabled_operators(conversation.org_id)}
    non_reader_names = []
    for user in db.session.execute(_SELECT_ORG_USERS, {"conversation_id": conversation.id}):
        if user.is_reader:
            names_by_id[user.id] = user.display_name
        else:
            non_reader_names.append(user.display_name)
    typed_ids = find_typed_mentions(body, names_by_id, non_reader_names)
    return sorted(typed_ids | (names_by_id.keys() & picked_ids))


def find_typed_mentions(
    body: str, names_by_id: Mapping[str, str], non_reader_names: Iterable[str] = ()
) -> set[str]:
    """Match each `@` with the longest full or first name that identifies one person."""
    # A non-reader's full name mentions nobody, rather than a reader with the same first name.
    ids_by_alias = dict.fromkeys(map(fold_text, non_reader_names))
    ids_by_alias |= _build_unique_aliases(names_by_id)
    folded_body = fold_text(body)
    mention_ids = set()
    for start in MENTION_START.finditer(folded_body):
        aliases = [alias for alias in ids_by_alias if _is_word_at(folded_body, alias, start.end())]
        if aliases and (mention_id := ids_by_alias[max(aliases, key=len)]):
            mention_ids.add(mention_id)
    return mention_ids


def _is_word_at(text: str, word: str, index: int) -> bool:
    end_index = index + len(word)
    return text.startswith(word, index) and not text[end_index : end_index + 1].isalnum()


def _build_unique_aliases(names_by_id: Mapping[str, str]) -> dict[str, str]:
    full_names = {member_id: fold_text(name) for member_id, name in names_by_id.items()}
    first_names = {member_id: name.partition(" ")[0] for member_id, name in full_names.items()}
    # A full name wins, so a user named "Billing Desk" does not hide the Billing operator.
    return _invert_unique_names(first_names) | _invert_unique_names(full_names)


def _invert_unique_names(names_by_id: Mapping[str, str]) -> dict[str, str]:
    name_counts = Counter(names_by_id.values())
    return {
        name: member_id
        for member_id, name in names_by_id.items()
        if name and name_counts[name] == 1
    }
