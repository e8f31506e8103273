from apiflask import APIBlueprint

from outgate.accounts.authentication import current_user
from outgate.extensions import limiter
from outgate.search import service
from outgate.search.commands import rebuild_index
from outgate.search.schemas import (
    SearchCountsQuery,
    SearchCountsSchema,
    SearchPageSchema,
    SearchQuery,
    SearchSuggestionsSchema,
    SearchTextQuery,
)

# Per user and route. A fast typist without debouncing stays below it.
SEARCH_RATE_LIMIT = "600 per minute"

blueprint = APIBlueprint("search", __name__, cli_group="search")
blueprint.cli.add_command(rebuild_index)
limit_search_rate = limiter.limit(lambda: SEARCH_RATE_LIMIT, key_func=lambda: current_user.id)


@blueprint.get("/search")
@limit_search_rate
@blueprint.input(SearchQuery, location="query", arg_name="query")
@blueprint.output(SearchPageSchema)
def search_records(query: SearchQuery) -> SearchPageSchema:
    """Search the messages, files, loads or operator actions that the current user can read."""
    return service.search_records(current_user, query, allows_partial_match=True)


@blueprint.get("/search/counts")
@limit_search_rate
@blueprint.input(SearchCountsQuery, location="query", arg_name="query")
@blueprint.output(SearchCountsSchema)
def count_search_results(query: SearchCountsQuery) -> SearchCountsSchema:
    """Count a query's results of each type."""
    return service.count_results(current_user, query)


@blueprint.get("/search/suggestions")
@limit_search_rate
@blueprint.input(SearchTextQuery, location="query", arg_name="query")
@blueprint.output(SearchSuggestionsSchema)
def list_search_suggestions(query: SearchTextQuery) -> SearchSuggestionsSchema:
    """List the channels and people whose names match a query."""
    return service.find_suggestions(current_user, query.q)
