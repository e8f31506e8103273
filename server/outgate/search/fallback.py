"""The looser reading of a query that found nothing: unfinished words and typos.

Every decision here rests on documents that the reader can read, never on the lexicon alone.
"""

import re
from collections import Counter
from dataclasses import dataclass
from itertools import chain

from rapidfuzz.distance import OSA

from outgate.conversations.access import Identity
from outgate.search.folding import fold_characters
from outgate.search.lexicon import expand_slots
from outgate.search.models import SearchType
from outgate.search.optional_terms import list_required_indexes
from outgate.search.parser import ParsedQuery
from outgate.search.patterns import build_clauses
from outgate.search.plan import ExpandedClause, QueryPlan, build_plan, expand_clause, format_clause
from outgate.search.retrieval import count_matches
from outgate.search.schemas import SearchResultSchema
from outgate.search.scope import Scope
from outgate.search.spelling import list_correction_stems
from outgate.search.synonyms import list_trade_term_corrections
from outgate.search.tokenizer import stem_word

MAX_FALLBACK_TERM_COUNT = 8
CORRECTABLE_WORD_LENGTHS = range(4, 25)
WORD = re.compile(r"[A-Z]?[a-z]+|[^\W\d_]+")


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
    required_indexes = list_required_indexes(query.terms)
    words = {index: word for index in required_indexes if (word := query.terms[index].word)}
    clauses = build_clauses(query.terms, prefix_indexes)
    prefix_clauses = build_clauses(query.terms, words)
    expansions = expand_slots(reader.org_id, chain(*chain(*clauses, *prefix_clauses)))

    mistyped_words = {}
    for index, word in words.items():
        clause = expand_clause(clauses[index], expansions)
        prefix_clause = expand_clause(prefix_clauses[index], expansions)
        if _has_readable_match(reader, clause):
            continue
        if prefix_clause != clause and _has_readable_match(reader, prefix_clause):
            prefix_indexes.add(index)
        elif len(word) in CORRECTABLE_WORD_LENGTHS:
            mistyped_words[index] = word
    if prefix_indexes == tried_prefix_indexes and not mistyped_words:
        return None
    plan = build_plan(reader.org_id, query, prefix_indexes, mistyped_words)
    return Fallback(plan, list(mistyped_words.values()))


def correct_query(
    query_text: str, mistyped_words: list[str], results: list[SearchResultSchema]
) -> str | None:
    """Replace each mistyped word with the closest word that `results` show, if there is one."""
    texts = (item.text for result in results for item in (result.title, result.snippet) if item)
    word_counts = Counter(map(str.casefold, WORD.findall(fold_characters(" ".join(texts)))))
    corrected_text = typed_text = fold_characters(query_text)
    for typed in mistyped_words:
        stems = list_correction_stems(typed)
        candidates = [
            (OSA.distance(typed, word), -word_counts[word], word)
            for word in [*word_counts, *list_trade_term_corrections(typed)]
            if stem_word(word) in stems
        ]
        if candidates and results:
            whole_word = re.compile(rf"(?<![^\W_]){typed}(?![^\W_])", re.IGNORECASE)
            corrected_text = whole_word.sub(min(candidates)[-1], corrected_text)
    return None if corrected_text == typed_text else corrected_text


def _has_readable_match(reader: Identity, clause: ExpandedClause) -> bool:
    # A typo often splits into two real words, so only single words count as evidence.
    if not (word_patterns := [pattern for pattern in clause if len(pattern) == 1]):
        return False
    tsquery = format_clause(reader.org_id, word_patterns)
    return any(count_matches(Scope(reader), item, tsquery, limit=1) for item in SearchType)
