"""The looser reading of a query that found nothing: unfinished words and typos.

Every decision here rests on documents that the reader can read, never on the lexicon alone.
"""

from itertools import chain

from outgate.conversations.access import Identity
from outgate.search.lexicon import expand_slots
from outgate.search.models import SearchType
from outgate.search.optional_terms import list_required_indexes
from outgate.search.parser import ParsedQuery
from outgate.search.patterns import build_clauses
from outgate.search.plan import ExpandedClause, QueryPlan, build_plan, expand_clause, format_clause
from outgate.search.retrieval import count_matches
from outgate.search.scope import Scope

MAX_FALLBACK_TERM_COUNT = 8
CORRECTABLE_WORD_LENGTHS = range(4, 25)


def build_fallback_plan(
    reader: Identity, query: ParsedQuery, tried_prefix_indexes: set[int]
) -> QueryPlan | None:
    """Loosen the words that match nothing readable. Return None if nothing can be loosened."""
    if not query.terms or len(query.terms) > MAX_FALLBACK_TERM_COUNT:
        return None
    prefix_indexes = {len(query.terms) - 1} if query.is_last_term_open else set()
    required_indexes = list_required_indexes(query.terms)
    words = {index: word for index in required_indexes if (word := query.terms[index].word)}
    clauses = build_clauses(query.terms, prefix_indexes)
    prefix_clauses = build_clauses(query.terms, words)
    expansions = expand_slots(reader.org_id, chain(*chain(*clauses, *prefix_clauses)))

    typo_indexes = []
    for index, word in words.items():
        clause = expand_clause(clauses[index], expansions)
        prefix_clause = expand_clause(prefix_clauses[index], expansions)
        if _has_readable_match(reader, clause):
            continue
        if prefix_clause != clause and _has_readable_match(reader, prefix_clause):
            prefix_indexes.add(index)
        elif len(word) in CORRECTABLE_WORD_LENGTHS:
            typo_indexes.append(index)
    if prefix_indexes == tried_prefix_indexes and not typo_indexes:
        return None
    return build_plan(reader.org_id, query, prefix_indexes, typo_indexes)


def _has_readable_match(reader: Identity, clause: ExpandedClause) -> bool:
    # A typo often splits into two real words, so only single words count as evidence.
    if not (word_patterns := [pattern for pattern in clause if len(pattern) == 1]):
        return False
    tsquery = format_clause(reader.org_id, word_patterns)
    return any(count_matches(Scope(reader), item, tsquery, limit=1) for item in SearchType)
