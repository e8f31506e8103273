"""Compiles a parsed query to a tsquery for each term, and to highlight patterns."""

from collections.abc import Collection
from dataclasses import dataclass
from itertools import chain

from outgate.search.lexemes import join_with_or, quote_lexeme
from outgate.search.lexicon import Expansion, expand_slots
from outgate.search.models import SearchType
from outgate.search.optional_terms import list_required_indexes
from outgate.search.parser import ParsedQuery
from outgate.search.patterns import Clause, Slot, build_clauses
from outgate.search.terms import Term

ExpandedPattern = tuple[Expansion, ...]
ExpandedClause = list[ExpandedPattern]


@dataclass(frozen=True, slots=True)
class TermPlan:
    """A tsquery is empty if the lexicon has no word that can match it."""

    term: Term
    word_tsquery: str
    # Also matches completions, if the term may be unfinished.
    prefix_tsquery: str


@dataclass(frozen=True, slots=True)
class QueryPlan:
    terms: list[TermPlan]
    excluded_terms: list[TermPlan]
    highlight_patterns: frozenset[ExpandedPattern]
    mistyped_words: list[str]
    # True if `terms` lacks a required part of the query.
    is_partial: bool = False

    def list_required_terms(self, search_type: SearchType) -> list[TermPlan]:
        indexes = list_required_indexes([item.term for item in self.terms], search_type)
        return [self.terms[index] for index in indexes]


def build_plan(
    org_id: str,
    query: ParsedQuery,
    prefix_indexes: Collection[int] = (),
    typo_indexes: Collection[int] = (),
) -> QueryPlan:
    word_clauses = build_clauses(query.terms, (), typo_indexes)
    prefix_clauses = build_clauses(query.terms, prefix_indexes, typo_indexes)
    excluded_clauses = [build_clauses([term])[0] for term in query.excluded_terms]
    patterns = list(dict.fromkeys(chain(*word_clauses, *prefix_clauses)))
    expansions = expand_slots(org_id, chain(*patterns, *chain(*excluded_clauses)))

    def plan_term(term: Term, word_clause: Clause, prefix_clause: Clause) -> TermPlan:
        return TermPlan(
            term,
            word_tsquery=format_clause(org_id, expand_clause(word_clause, expansions)),
            prefix_tsquery=format_clause(org_id, expand_clause(prefix_clause, expansions)),
        )

    return QueryPlan(
        list(map(plan_term, query.terms, word_clauses, prefix_clauses)),
        list(map(plan_term, query.excluded_terms, excluded_clauses, excluded_clauses)),
        frozenset(expand_clause(patterns, expansions)),
        [query.terms[index].tokens[0].text for index in typo_indexes],
    )


def expand_clause(clause: Clause, expansions: dict[Slot, Expansion]) -> ExpandedClause:
    """Keep the distinct patterns in which every slot can match."""
    patterns = (
        tuple(expansions[slot] for slot in pattern)
        for pattern in clause
        if all(slot in expansions for slot in pattern)
    )
    return list(dict.fromkeys(patterns))


def format_clause(org_id: str, clause: Collection[ExpandedPattern]) -> str:
    return join_with_or(
        " <-> ".join(_format_expansion(org_id, expansion) for expansion in pattern)
        for pattern in clause
    )


def _format_expansion(org_id: str, expansion: Expansion) -> str:
    operands = [quote_lexeme(org_id, lexeme) for lexeme in sorted(expansion.lexemes)]
    if expansion.prefix:
        operands.append(f"{quote_lexeme(org_id, expansion.prefix)}:*")
    return join_with_or(operands)
