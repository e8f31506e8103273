"""Shortens a query that no readable record of any type matches in full."""

from collections.abc import Collection
from dataclasses import replace

from outgate.search.models import SearchType
from outgate.search.parser import ParsedQuery
from outgate.search.plan import QueryPlan, build_plan
from outgate.search.rank_queries import count_plan_matches
from outgate.search.scope import Scope
from outgate.search.terms import is_identifying_number, split_terms

# Each shorter query costs a statement.
MAX_REQUIRED_TERM_COUNT = 5
MAX_COMPARED_MATCH_COUNT = 20
# Loads are first, because a correctly typed container or reference has a match there.
TYPE_ORDER = [SearchType.LOADS, SearchType.MESSAGES, SearchType.ACTIONS, SearchType.FILES]


def find_partial_plans(
    scope: Scope, search_types: Collection[SearchType], plan: QueryPlan
) -> dict[SearchType, QueryPlan]:
    """Shorten `plan` for `search_types`, in which it has no match, unless another type has one."""
    candidates = {item: _list_candidates(scope.reader.org_id, item, plan) for item in search_types}
    if not any(candidates.values()):
        return {}
    other_types = [item for item in TYPE_ORDER if item not in search_types]
    if any(count_plan_matches(scope, item, plan, limit=1) for item in other_types):
        return {}
    return {
        search_type: partial_plan
        for search_type, plans in candidates.items()
        if (partial_plan := _choose_candidate(scope, search_type, plans))
    }


def _choose_candidate(
    scope: Scope, search_type: SearchType, plans: list[QueryPlan]
) -> QueryPlan | None:
    """Of the plans that match, the one with the fewest matches is the most specific."""
    counts = [
        count_plan_matches(scope, search_type, plan, MAX_COMPARED_MATCH_COUNT) for plan in plans
    ]
    return plans[counts.index(min(filter(None, counts)))] if any(counts) else None


def _list_candidates(org_id: str, search_type: SearchType, plan: QueryPlan) -> list[QueryPlan]:
    required = replace(plan, terms=plan.list_required_terms(search_type), is_partial=True)
    if len(required.terms) > MAX_REQUIRED_TERM_COUNT:
        return []
    # The words of a sentence are chosen less deliberately than a pair of keywords.
    min_term_count = 1 if len(required.terms) < len(plan.terms) else 2
    return [*_omit_identifier_letters(org_id, required), *_omit_words(required, min_term_count)]


def _omit_identifier_letters(org_id: str, plan: QueryPlan) -> list[QueryPlan]:
    """The digits of `MKSU1234565` find the container although its owner code is mistyped."""
    plans = []
    for index, item in enumerate(plan.terms):
        *leading_tokens, last = item.term.tokens
        has_letters = not all(token.is_number for token in leading_tokens)
        if has_letters and is_identifying_number(last) and not item.term.is_quoted:
            digits = build_plan(org_id, ParsedQuery(split_terms(last.text)))
            terms = [*plan.terms[:index], *digits.terms, *plan.terms[index + 1 :]]
            patterns = plan.highlight_patterns | digits.highlight_patterns
            plans.append(replace(plan, terms=terms, highlight_patterns=patterns))
    return plans


def _omit_words(plan: QueryPlan, min_term_count: int) -> list[QueryPlan]:
    """Omit each word in turn, and then all words if an identifier remains."""
    terms = plan.terms
    remainders = [
        terms[:index] + terms[index + 1 :]
        for index, item in enumerate(terms)
        if item.term.word and len(terms) > min_term_count
    ]
    non_words = [item for item in terms if not item.term.word]
    if any(item.term.is_identifier for item in terms) and non_words not in [terms, *remainders]:
        remainders.append(non_words)
    return [replace(plan, terms=remainder) for remainder in remainders]
