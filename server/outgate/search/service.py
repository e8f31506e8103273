"""Search on behalf of one reader. Routes and operator tools call these functions."""

from collections.abc import Iterator

from outgate.conversations.access import Reader
from outgate.extensions import db
from outgate.search import names
from outgate.search.corrections import correct_query
from outgate.search.fallback import build_fallback_plan
from outgate.search.filters import build_scope
from outgate.search.identifiers import MIN_SUFFIX_LENGTH
from outgate.search.models import SearchType
from outgate.search.parser import STRAIGHT_QUOTES, ParsedQuery, parse_query
from outgate.search.partial_match import find_partial_plans
from outgate.search.people import list_matching_people
from outgate.search.plan import QueryPlan, build_plan
from outgate.search.rank_queries import build_rank_queries, count_plan_matches
from outgate.search.ranking import Hit, format_cursor, parse_cursor
from outgate.search.results import build_results
from outgate.search.retrieval import START_CURSOR, find_hits
from outgate.search.schemas import (
    SearchCountsQuery,
    SearchCountsSchema,
    SearchPageSchema,
    SearchQuery,
    SearchSuggestionsSchema,
)
from outgate.search.scope import Scope

MAX_RESULT_COUNT = 100
MAX_SUGGESTION_COUNT = 5


def search_records(
    reader: Reader, request: SearchQuery, *, allows_partial_match: bool = False
) -> SearchPageSchema:
    """Return one page of the readable records of `request.type` that match `request.q`.

    A caller that sets `allows_partial_match` must show the page's `corrected_query`.
    """
    query = _parse_request(request)
    if not query.terms and not query.filters:
        return SearchPageSchema(items=[], next_cursor=None)
    scope = build_scope(reader, query.filters)
    cursor, was_fallback = parse_cursor(request.cursor) if request.cursor else (START_CURSOR, False)
    for index, plan in enumerate(_generate_plans(scope, request.type, query, allows_partial_match)):
        is_fallback = index > 0
        if request.cursor and is_fallback != was_fallback:
            continue
        tsqueries = build_rank_queries(scope, plan, request.type)
        if hits := find_hits(scope, request.type, tsqueries, request.row_limit, cursor):
            return _build_page(scope.reader, request, plan, hits, is_fallback)
    return SearchPageSchema(items=[], next_cursor=None)


def count_results(reader: Reader, request: SearchCountsQuery) -> SearchCountsSchema:
    """Count each type's results, partial matches included, up to MAX_RESULT_COUNT."""
    query = _parse_request(request)
    is_empty = not query.terms and not query.filters
    counts = dict.fromkeys(SearchType, 0) if is_empty else _count_by_type(reader, query)
    return SearchCountsSchema(max_count=MAX_RESULT_COUNT, **counts)


def find_suggestions(reader: Reader, query_text: str) -> SearchSuggestionsSchema:
    """Find the channels and people that a query without filters names."""
    query = parse_query(query_text)
    if query.filters or not query.terms:
        return SearchSuggestionsSchema(channels=[], people=[])
    name = query_text.translate(STRAIGHT_QUOTES).replace('"', " ")
    channels = names.select_ranked_channels(reader, name).limit(MAX_SUGGESTION_COUNT)
    people = list_matching_people(reader.org_id, name)
    return SearchSuggestionsSchema(
        channels=db.session.scalars(channels).all(), people=people[:MAX_SUGGESTION_COUNT]
    )


def _parse_request(request: SearchCountsQuery) -> ParsedQuery:
    query = parse_query(request.q)
    query.filters += parse_query(request.filters).filters
    return query


def _choose_prefix_indexes(query: ParsedQuery) -> set[int]:
    """The last term may be unfinished. Only the fallback completes `125` or `1,250.00`."""
    if not query.terms or not query.is_last_term_open:
        return set()
    first, *rest = query.terms[-1].tokens
    has_separators = first.end - first.start > len(first.text)
    if rest and rest[-1].is_container_serial:
        return set()
    if first.is_number and not rest and (has_separators or len(first.text) < MIN_SUFFIX_LENGTH):
        return set()
    return {len(query.terms) - 1}


def _generate_plans(
    scope: Scope, search_type: SearchType, query: ParsedQuery, allows_partial_match: bool
) -> Iterator[QueryPlan]:
    """Yield ever looser plans. Each costs statements, so the caller stops at the first match."""
    prefix_indexes = _choose_prefix_indexes(query)
    plan = build_plan(scope.reader.org_id, query, prefix_indexes)
    yield plan
    if fallback_plan := build_fallback_plan(scope.reader, query, prefix_indexes):
        yield fallback_plan
    if allows_partial_match:
        yield from find_partial_plans(scope, [search_type], fallback_plan or plan).values()


def _build_page(
    reader: Reader, request: SearchQuery, plan: QueryPlan, hits: list[Hit], is_fallback: bool
) -> SearchPageSchema:
    page_hits = hits[: request.limit]
    items = build_results(reader, request.type, [hit.source_id for hit in page_hits], plan)
    has_more = len(hits) > request.limit
    return SearchPageSchema(
        items=items,
        next_cursor=format_cursor(page_hits[-1], is_fallback) if has_more else None,
        corrected_query=correct_query(request.q, plan, items),
    )


def _count_by_type(reader: Reader, query: ParsedQuery) -> dict[SearchType, int]:
    """Count the first plan of `_generate_plans` that matches, building each plan only once."""
    scope = build_scope(reader, query.filters)

    def count_plans(plans: dict[SearchType, QueryPlan]) -> dict[SearchType, int]:
        return {
            search_type: count_plan_matches(scope, search_type, plan, MAX_RESULT_COUNT)
            for search_type, plan in plans.items()
        }

    prefix_indexes = _choose_prefix_indexes(query)
    plan = build_plan(reader.org_id, query, prefix_indexes)
    counts = count_plans(dict.fromkeys(SearchType, plan))
    empty_types = [search_type for search_type, count in counts.items() if count == 0]
    if empty_types and (fallback_plan := build_fallback_plan(scope.reader, query, prefix_indexes)):
        plan = fallback_plan
        counts |= count_plans(dict.fromkeys(empty_types, plan))
    if not any(counts.values()):
        counts |= count_plans(find_partial_plans(scope, empty_types, plan))
    return counts
