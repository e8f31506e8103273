"""Finds the loads that a term names, so that a file with no legible text is found by its load."""

from sqlalchemy import select

from outgate.conversations.access import Identity
from outgate.extensions import db
from outgate.loads.models import Customer, Load
from outgate.search.folding import compact_text
from outgate.search.lexemes import Tag, build_tag, format_any_lexeme
from outgate.search.models import SearchType
from outgate.search.plan import TermPlan
from outgate.search.ranking import Hit, Rank
from outgate.search.retrieval import find_hits
from outgate.search.scope import Scope

MAX_LINKED_LOAD_COUNT = 100
# Each term costs a statement, so later terms match files only by their own text.
MAX_LINKED_TERM_COUNT = 8
MIN_CUSTOMER_WORD_LENGTH = 4


def format_linked_loads(reader: Identity, terms: list[TermPlan]) -> list[str]:
    """Return a tsquery for the records of each term's latest loads, or "" if it names none."""
    load_ids: list[list[str]] = [[] for _ in terms]
    for index, item in enumerate(terms[:MAX_LINKED_TERM_COUNT]):
        # A customer's name alone would bury the files that contain it.
        if item.term.word and len(terms) > 1:
            load_ids[index] = _find_customer_load_ids(reader.org_id, item.term.word)
        elif item.term.is_identifier and item.word_tsquery:
            previous_tsquery = terms[index - 1].word_tsquery if index else ""
            for hit in _find_identified_loads(reader, item.word_tsquery, previous_tsquery):
                load_ids[index].append(hit.source_id)
                if hit.rank == Rank.IDENTIFIER:
                    load_ids[index - 1].append(hit.source_id)
    return [
        format_any_lexeme(reader.org_id, (build_tag(Tag.LOAD, load_id) for load_id in ids))
        for ids in load_ids
    ]


def _find_identified_loads(reader: Identity, tsquery: str, previous_tsquery: str) -> list[Hit]:
    """A load has Rank.IDENTIFIER if it also matches the previous term, as `dr` in `dr 1012`."""
    tsqueries = {Rank.WORD: tsquery}
    if previous_tsquery:
        tsqueries[Rank.IDENTIFIER] = f"{previous_tsquery} & {tsquery}"
    return find_hits(Scope(reader), SearchType.LOADS, tsqueries, MAX_LINKED_LOAD_COUNT)


def _find_customer_load_ids(org_id: str, word: str) -> list[str]:
    if len(word) < MIN_CUSTOMER_WORD_LENGTH:
        return []
    candidates = select(Customer.id, Customer.name).where(
        Customer.org_id == org_id, Customer.name_key.contains(word)
    )
    customer_ids = [
        customer_id
        for customer_id, name in db.session.execute(candidates)
        if word in map(compact_text, name.replace("-", " ").split())
    ]
    if not customer_ids:
        return []
    load_ids = select(Load.id).where(Load.org_id == org_id, Load.customer_id.in_(customer_ids))
    latest_ids = load_ids.order_by(Load.updated_at.desc(), Load.id).limit(MAX_LINKED_LOAD_COUNT)
    return list(db.session.scalars(latest_ids))
