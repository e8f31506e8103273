"""Search on behalf of one reader. Routes and operator tools call these functions."""

from outgate.conversations.access import Reader
from outgate.extensions import db
from outgate.search import names
from outgate.search.fallback import build_fallback, correct_query
from outgate.search.filters import build_scope
from outgate.search.identifiers import MIN_SUFFIX_LENGTH
from outgate.search.models import SearchType
from outgate.search.parser import STRAIGHT_QUOTES, ParsedQuery, parse_query
from outgate.search.people import list_matching_people
from outgate.search.plan import QueryPlan, build_plan
from outgate.search.rank_queries import build_rank_queries
from outgate.search.ranking import Hit, format_cursor, parse_cursor
from outgate.search.results import build_results
from outgate.search.retrieval import START_CURSOR, count_matches, find_hits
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


def search_records(reader: Reader, request: SearchQuery) -> SearchPageSchema:
    """Return one page of the readable records of `request.type` that match `request.q`."""
    query = _parse_request(request)
    if not query.terms and not query.filters:
        return SearchPageSchema(items=[], next_cursor=None)
    scope = build_scope(reader, query.filters)
    prefix_indexes = _choose_prefix_indexes(query)
    cursor, is_fallback = parse_cursor(request.cursor) if request.cursor else (START_CURSOR, False)

    def find_page_hits(plan: QueryPlan) -> list[Hit]:
        tsqueries = build_rank_queries(scope.reader, plan, request.type)
        return find_hits(scope, request.type, tsqueries, request.row_limit, cursor)

    plan = build_plan(reader.org_id, query, prefix_indexes)
    hits = [] if is_fallback else find_page_hits(plan)
    needs_fallback = is_fallback or not (hits or request.cursor)
    fallback = build_fallback(scope.reader, query, prefix_indexes) if needs_fallback else None
    if fallback:
        plan = fallback.plan
        hits = find_page_hits(plan)

    source_ids = [hit.source_id for hit in hits[: request.limit]]
    items = build_results(scope.reader, request.type, source_ids, plan)
    has_more = len(hits) > request.limit
    return SearchPageSchema(
        items=items,
        next_cursor=format_cursor(hits[request.limit - 1], bool(fallback)) if has_more else None,
        corrected_query=fallback and correct_query(request.q, fallback.mistyped_words, items),
    )


def count_results(reader: Reader, request: SearchCountsQuery) -> SearchCountsSchema:
    """Count what `search_records` returns for each type, up to MAX_RESULT_COUNT."""
    query = _parse_request(request)
    counts = dict.fromkeys(SearchType, 0)
    if query.terms or query.filters:
        scope = build_scope(reader, query.filters)
        prefix_indexes = _choose_prefix_indexes(query)
        plan = build_plan(reader.org_id, query, prefix_indexes)
        counts = {search_type: _count_hits(scope, search_type, plan) for search_type in SearchType}
        empty_types = [search_type for search_type, count in counts.items() if count == 0]
        if empty_types and (fallback := build_fallback(scope.reader, query, prefix_indexes)):
            counts |= {item: _count_hits(scope, item, fallback.plan) for item in empty_types}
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


def _count_hits(scope: Scope, search_type: SearchType, plan: QueryPlan) -> int:
    if not (tsqueries := build_rank_queries(scope.reader, plan, search_type)):
        return 0
    # The last rank's tsquery includes every match.
    return count_matches(scope, search_type, tsqueries[max(tsqueries)], MAX_RESULT_COUNT)
