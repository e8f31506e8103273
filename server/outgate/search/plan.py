"""Compiles a parsed query to tsquery conditions and highlight patterns."""

from collections.abc import Collection
from dataclasses import dataclass
from itertools import chain

from outgate.search.lexemes import (
    ANY_DOCUMENT_TAG,
    join_with_or,
    quote_lexeme,
)
from outgate.search.lexicon import Expansion, expand_slots
from outgate.search.parser import ParsedQuery, Term
from outgate.search.patterns import Clause, Slot, build_clauses
from outgate.search.ranking import Rank

ExpandedPattern = tuple[Expansion, ...]
ExpandedClause = list[ExpandedPattern]


@dataclass(frozen=True, slots=True)
class QueryPlan:
    org_id: str
    terms: list[Term]
    # One tsquery per term, then one for the exclusions. A rank that cannot match is left out.
    conditions: dict[Rank, list[str]]
    highlight_patterns: set[ExpandedPattern]


def build_plan(
    org_id: str,
    query: ParsedQuery,
    prefix_indexes: Collection[int] = (),
    typo_indexes: Collection[int] = (),
) -> QueryPlan:
    clauses_by_rank = {Rank.WORD: build_clauses(query.terms, (), typo_indexes)}
    if prefix_indexes:
        clauses_by_rank[Rank.PREFIX] = build_clauses(query.terms, prefix_indexes, typo_indexes)
    excluded_patterns = [item for term in query.excluded_terms for item in build_clauses([term])[0]]
    all_patterns = chain(excluded_patterns, *chain(*clauses_by_rank.values()))
    expansions = expand_slots(org_id, chain(*all_patterns))

    excluded_clause = expand_clause(excluded_patterns, expansions)
    exclusions = [f"!{format_clause(org_id, excluded_clause)}"] if excluded_clause else []
    plan = QueryPlan(org_id, query.terms, {}, set())
    for rank, clauses in clauses_by_rank.items():
        expanded_clauses = [expand_clause(clause, expansions) for clause in clauses]
        if all(expanded_clauses):
            parts = [format_clause(org_id, clause) for clause in expanded_clauses]
            plan.conditions[rank] = (parts or [quote_lexeme(org_id, ANY_DOCUMENT_TAG)]) + exclusions
            plan.highlight_patterns.update(*expanded_clauses)
    return plan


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
