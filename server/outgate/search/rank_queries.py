"""Builds the tsquery of each rank for one type of record."""

from itertools import pairwise

from outgate.search.folding import compact_text
from outgate.search.identifiers import build_reference_lexeme
from outgate.search.lexemes import (
    ANY_DOCUMENT_TAG,
    Tag,
    build_tag,
    format_any_lexeme,
    join_with_or,
    quote_lexeme,
)
from outgate.search.linked_loads import format_linked_loads
from outgate.search.models import SearchType
from outgate.search.plan import QueryPlan
from outgate.search.ranking import Rank
from outgate.search.retrieval import count_matches
from outgate.search.scope import Scope
from outgate.search.terms import Term


def build_rank_queries(scope: Scope, plan: QueryPlan, search_type: SearchType) -> dict[Rank, str]:
    """Each tsquery includes the better ranks' matches. A rank that cannot match is left out."""
    terms = [item.term for item in plan.terms]
    required_terms = plan.list_required_terms(search_type)
    exclusions = [item.word_tsquery for item in plan.excluded_terms]
    conditions = {
        Rank.WORD: [item.word_tsquery for item in plan.terms],
        Rank.RELAXED: [item.word_tsquery for item in required_terms],
        Rank.PREFIX: [item.prefix_tsquery for item in required_terms],
    }
    if lexemes := _list_identifier_lexemes(terms, search_type):
        has_identifier = format_any_lexeme(scope.reader.org_id, lexemes)
        conditions[Rank.IDENTIFIER] = [*conditions[Rank.WORD], has_identifier]
    if search_type == SearchType.FILES:
        linked_loads = format_linked_loads(scope, required_terms)
        for rank in (Rank.RELAXED, Rank.PREFIX):
            conditions[rank] = list(map(_add_alternative, conditions[rank], linked_loads))
        excluded_identifiers = [item for item in plan.excluded_terms if not item.term.word]
        exclusions += format_linked_loads(scope, excluded_identifiers)

    any_document = [quote_lexeme(scope.reader.org_id, ANY_DOCUMENT_TAG)]
    negations = [f"!{tsquery}" for tsquery in exclusions if tsquery]
    return {
        rank: " & ".join((tsqueries or any_document) + negations)
        for rank, tsqueries in conditions.items()
        if all(tsqueries)
    }


def count_plan_matches(scope: Scope, search_type: SearchType, plan: QueryPlan, limit: int) -> int:
    if not (tsqueries := build_rank_queries(scope, plan, search_type)):
        return 0
    # The last rank's tsquery includes every match.
    return count_matches(scope, search_type, tsqueries[max(tsqueries)], limit)


def _add_alternative(tsquery: str, alternative: str) -> str:
    return join_with_or([tsquery, alternative]) if alternative else tsquery


def _list_identifier_lexemes(terms: list[Term], search_type: SearchType) -> list[str]:
    """List the keys that the query names, or else its references that have a space in them."""
    if terms and search_type in (SearchType.LOADS, SearchType.FILES):
        keys = [compact_text("".join(token.text for token in term.tokens)) for term in terms]
        identifier_keys = [key for key in keys if not key.isalpha()]
        return [build_tag(Tag.KEY, key) for key in {"".join(keys), *identifier_keys}]
    references = (
        build_reference_lexeme(left.word, right.tokens[0].text)
        for left, right in pairwise(terms)
        if left.word and right.tokens[0].is_number
    )
    return list(filter(None, references))
