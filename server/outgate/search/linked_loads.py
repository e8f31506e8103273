"""Finds the loads that a term names, so that a file with no legible text is found by its load."""

from outgate.search.lexemes import Tag, build_tag, format_any_lexeme
from outgate.search.models import SearchType
from outgate.search.plan import TermPlan
from outgate.search.ranking import Hit, Rank
from outgate.search.retrieval import find_hits
from outgate.search.scope import Scope

MAX_LINKED_LOAD_COUNT = 100
# Each term costs a statement, so later terms match files only by their own text.
MAX_LINKED_TERM_COUNT = 8
MIN_LINKED_WORD_LENGTH = 4


def format_linked_loads(scope: Scope, terms: list[TermPlan]) -> list[str]:
    """Return a tsquery for the records of each term's latest loads, or "" if it names none."""
    tags: list[list[str]] = [[] for _ in terms]
    for index, item in enumerate(terms[:MAX_LINKED_TERM_COUNT]):
        # The loads of a lone customer name or city would bury the files that contain it.
        is_linked_word = len(terms) > 1 and len(item.term.word or "") >= MIN_LINKED_WORD_LENGTH
        if not item.word_tsquery or not (is_linked_word or item.term.is_identifier):
            continue
        label_tsquery = terms[index - 1].word_tsquery if index and item.term.is_identifier else ""
        for hit in _find_loads(scope, item.word_tsquery, label_tsquery):
            tag = build_tag(Tag.LOAD, hit.source_id)
            tags[index].append(tag)
            if hit.rank == Rank.IDENTIFIER:
                tags[index - 1].append(tag)
    return [format_any_lexeme(scope.reader.org_id, term_tags) for term_tags in tags]


def _find_loads(scope: Scope, tsquery: str, label_tsquery: str) -> list[Hit]:
    """A load has Rank.IDENTIFIER if it also matches `label_tsquery`, the `dr` of `dr 1012`."""
    key = tsquery, label_tsquery
    if key not in scope.linked_load_cache:
        tsqueries = {Rank.WORD: tsquery}
        if label_tsquery:
            tsqueries[Rank.IDENTIFIER] = f"{label_tsquery} & {tsquery}"
        # The query's filters apply to the files and not to their loads.
        scope.linked_load_cache[key] = find_hits(
            Scope(scope.reader), SearchType.LOADS, tsqueries, MAX_LINKED_LOAD_COUNT
        )
    return scope.linked_load_cache[key]
