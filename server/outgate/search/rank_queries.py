"""Builds the tsquery of each rank for one type of record."""

from itertools import pairwise

from outgate.conversations.access import Identity
from outgate.search.folding import compact_text
from outgate.search.identifiers import MIN_SUFFIX_LENGTH, build_reference_lexeme
from outgate.search.lexemes import Tag, build_tag, format_any_lexeme, join_with_or
from outgate.search.models import SearchType
from outgate.search.parser import Term
from outgate.search.plan import QueryPlan
from outgate.search.ranking import Rank
from outgate.search.retrieval import find_hits
from outgate.search.scope import Scope

MAX_LINKED_LOAD_COUNT = 20


def build_rank_queries(
    reader: Identity, plan: QueryPlan, search_type: SearchType
) -> dict[Rank, str]:
    """Each tsquery includes the matches of the better ranks."""
    conditions = dict(plan.conditions)
    if Rank.WORD in conditions:
        if lexemes := _list_identifier_lexemes(plan.terms, search_type):
            has_identifier = format_any_lexeme(plan.org_id, lexemes)
            conditions[Rank.IDENTIFIER] = [*conditions[Rank.WORD], has_identifier]
        if search_type == SearchType.FILES:
            conditions[Rank.PREFIX] = _include_linked_loads(reader, plan)
    return {rank: " & ".join(parts) for rank, parts in conditions.items()}


def _include_linked_loads(reader: Identity, plan: QueryPlan) -> list[str]:
    """Let the first identifier also match a file's load, which finds an illegible photo."""
    conditions = list(plan.conditions[max(plan.conditions)])
    index = next((index for index, term in enumerate(plan.terms) if _is_identifier(term)), None)
    if index is None:
        return conditions
    load_queries = {Rank.WORD: plan.conditions[Rank.WORD][index]}
    if hits := find_hits(Scope(reader), SearchType.LOADS, load_queries, MAX_LINKED_LOAD_COUNT):
        has_load = format_any_lexeme(
            plan.org_id, (build_tag(Tag.LOAD, hit.source_id) for hit in hits)
        )
        conditions[index] = join_with_or([conditions[index], has_load])
    return conditions


def _is_identifier(term: Term) -> bool:
    return any(token.is_number and len(token.text) >= MIN_SUFFIX_LENGTH for token in term.tokens)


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
