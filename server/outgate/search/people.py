"""Finds users and operators by a name as it was typed."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any

from sqlalchemy import CompoundSelect, Row, bindparam, literal, null, select, union_all

from outgate.accounts.models import User
from outgate.conversations.access import Reader
from outgate.extensions import db
from outgate.messages.models import AuthorKind
from outgate.operators.models import Operator
from outgate.search.folding import compact_text, fold_characters
from outgate.search.schemas import SearchPersonSchema
from outgate.search.tokenizer import split_phrase
from outgate.search.tokens import Phrase

SELECT_PEOPLE: CompoundSelect[*tuple[Any, ...]] = union_all(
    select(
        User.id,
        User.display_name.label("name"),
        User.email,
        literal(AuthorKind.USER.value).label("kind"),
        User.role,
        User.active,
    ).where(User.org_id == bindparam("org_id")),
    select(
        Operator.id,
        Operator.name,
        literal(""),
        literal(AuthorKind.OPERATOR.value),
        null(),
        Operator.enabled,
    ).where(Operator.org_id == bindparam("org_id")),
)

PersonRow = Row[*tuple[Any, ...]]


def list_matching_people(org_id: str, name: str) -> list[SearchPersonSchema]:
    matches = _rank_people(_list_people(org_id), name)
    return [SearchPersonSchema.model_validate(person) for _, person in matches if person.active]


def find_person_ids(reader: Reader, value: str) -> list[str]:
    """Accept `me`, an id, an email address or a name. A name selects its best matches."""
    if compact_text(value) == "me":
        return [reader.id]
    people = _list_people(reader.org_id)
    for person_id, _, email, *_ in people:
        if person_id == value or email.lower() == value.lower():
            return [person_id]
    matches = _rank_people(people, value)
    return [person.id for rank, person in matches if rank == matches[0][0]]


def _list_people(org_id: str) -> Sequence[PersonRow]:
    return db.session.connection().execute(SELECT_PEOPLE, {"org_id": org_id}).all()


def _rank_people(people: Sequence[PersonRow], name: str) -> list[tuple[int, PersonRow]]:
    """Rank whole names first, then whole words, then prefixes."""
    typed_words = _split_words(name)
    matches = [
        (_rank_name(typed_words, _split_words(person.name)), person)
        for person in people
        if typed_words and _list_prefixes(person.name).issuperset(typed_words)
    ]
    return sorted(matches, key=lambda match: (match[0], match[1].name, match[1].id))


def _rank_name(typed_words: Phrase, name_words: Phrase) -> int:
    if "".join(typed_words) == "".join(name_words):
        return 0
    return 1 if set(typed_words) <= set(name_words) else 2


@lru_cache(maxsize=10_000)
def _list_prefixes(name: str) -> frozenset[str]:
    """A prefix starts at any word and can run on, so that `obrien` finds `Pat O'Brien`."""
    words = _split_words(name)
    endings = ("".join(words[index:]) for index in range(len(words)))
    return frozenset(ending[: index + 1] for ending in endings for index in range(len(ending)))


def _split_words(name: str) -> Phrase:
    return split_phrase(fold_characters(name))
