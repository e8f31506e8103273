"""The looser reading of a query that found nothing: unfinished words and typos.

Every decision here rests on documents that the reader can read, never on the lexicon alone.
"""

import re
from collections import Counter
from dataclasses import dataclass
from itertools import chain

from rapidfuzz.distance import OSA
from sqlalchemy import func, select

from outgate.conversations.access import Identity
from outgate.extensions import db
from outgate.search.folding import fold_characters
from outgate.search.lexemes import remove_org_hash
from outgate.search.lexicon import expand_slots
from outgate.search.models import SearchDocument, SearchType
from outgate.search.parser import ParsedQuery
from outgate.search.patterns import build_clauses
from outgate.search.plan import ExpandedClause, QueryPlan, build_plan, expand_clause, format_clause
from outgate.search.ranking import Rank
from outgate.search.retrieval import find_hits
from outgate.search.scope import Scope
from outgate.search.spelling import list_corrections
from outgate.search.synonyms import list_trade_term_corrections
from outgate.search.tokenizer import stem_word, stem_words

MAX_FALLBACK_TERM_COUNT = 8
CORRECTABLE_WORD_LENGTHS = range(4, 25)


@dataclass(frozen=True, slots=True)
class Fallback:
    plan: QueryPlan
    mistyped_words: list[str]


def build_fallback(
    reader: Identity, query: ParsedQuery, tried_prefix_indexes: set[int]
) -> Fallback | None:
    """Loosen the words that match nothing readable. Return None if nothing can be loosened."""
    if not query.terms or len(query.terms) > MAX_FALLBACK_TERM_COUNT:
        return None
    prefix_indexes = {len(query.terms) - 1} if query.is_last_term_open else set()
    words = {index: term.word for index, term in enumerate(query.terms) if term.word}
    clauses = build_clauses(query.terms, prefix_indexes)
    prefix_clauses = build_clauses(query.terms, words)
    expansions = expand_slots(reader.org_id, chain(*chain(*clauses, *prefix_clauses)))

    mistyped_words = {}
    for index, word in words.items():
        if _has_readable_match(reader, expand_clause(clauses[index], expansions)):
            continue
        if _has_readable_match(reader, expand_clause(prefix_clauses[index], expansions)):
            prefix_indexes.add(index)
        elif len(word) in CORRECTABLE_WORD_LENGTHS:
            mistyped_words[index] = word
    if prefix_indexes == tried_prefix_indexes and not mistyped_words:
        return None
    plan = build_plan(reader.org_id, query, prefix_indexes, mistyped_words)
    return Fallback(plan, list(mistyped_words.values()))


def correct_query(
    query_text: str, fallback: Fallback, search_type: SearchType, source_ids: list[str]
) -> str | None:
    """Replace each mistyped word with the closest word in the documents that were found."""
    if not fallback.mistyped_words or not source_ids:
        return None
    word_counts = _count_words(fallback.plan.org_id, search_type, source_ids)
    corrected_text = fold_characters(query_text)
    for typed in fallback.mistyped_words:
        stems = set(stem_words(list_corrections(typed)))
        candidates = [
            (OSA.distance(typed, word), -word_counts[word], word)
            for word in [*word_counts, *list_trade_term_corrections(typed)]
            if stem_word(word) in stems
        ]
        if candidates:
            whole_word = re.compile(rf"(?<![^\W_]){typed}(?![^\W_])", re.IGNORECASE)
            corrected_text = whole_word.sub(min(candidates)[-1], corrected_text)
    return corrected_text


def _has_readable_match(reader: Identity, clause: ExpandedClause) -> bool:
    if not clause:
        return False
    tsqueries = {Rank.WORD: format_clause(reader.org_id, clause)}
    return any(find_hits(Scope(reader), item, tsqueries, limit=1) for item in SearchType)


def _count_words(org_id: str, search_type: SearchType, source_ids: list[str]) -> Counter[str]:
    statement = select(func.tsvector_to_array(SearchDocument.vector)).where(
        SearchDocument.source_id.in_(source_ids),
        SearchDocument.org_id == org_id,
        SearchDocument.type == search_type,
    )
    lexemes = map(remove_org_hash, chain(*db.session.scalars(statement)))
    return Counter(filter(str.isalpha, lexemes))
