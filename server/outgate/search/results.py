"""Turns hits, whose access is already checked, into the items that the app draws."""

from collections.abc import Iterator
from typing import Any

from outgate.conversations.access import Reader
from outgate.database import list_row_dicts
from outgate.extensions import db
from outgate.loads.summaries import list_load_summaries
from outgate.search import sources
from outgate.search.documents import list_load_details
from outgate.search.highlights import build_snippet, highlight_text
from outgate.search.models import SearchType
from outgate.search.page_snippets import find_page_snippet
from outgate.search.plan import QueryPlan
from outgate.search.schemas import HighlightedTextSchema, SearchResultSchema

DETAIL_SEPARATOR = " · "

SourceRow = dict[str, Any]


def build_results(
    reader: Reader, search_type: SearchType, source_ids: list[str], plan: QueryPlan
) -> list[SearchResultSchema]:
    """Keep the order of `source_ids`, and skip a record that was deleted since it was found."""
    if not source_ids:
        return []
    if search_type == SearchType.LOADS:
        results = _build_load_results(reader, source_ids, plan)
    else:
        statement, build_result = {
            SearchType.MESSAGES: (sources.SELECT_MESSAGES, _build_message_result),
            SearchType.FILES: (sources.SELECT_FILES, _build_file_result),
            SearchType.ACTIONS: (sources.SELECT_ACTIONS, _build_action_result),
        }[search_type]
        rows = db.session.execute(statement, {"source_ids": source_ids, "reader_id": reader.id})
        results = (build_result(row, plan) for row in list_row_dicts(rows))
    return sorted(results, key=lambda result: source_ids.index(result.id))


def _build_message_result(row: SourceRow, plan: QueryPlan) -> SearchResultSchema:
    return SearchResultSchema(
        id=str(row["message_id"]),
        type=SearchType.MESSAGES,
        title=HighlightedTextSchema(text=row["author_name"], highlights=[]),
        snippet=build_snippet(row["body"], plan.highlight_patterns),
        occurred_at=row["created_at"],
        load_id=row["load_id"],
        load_reference=row["load_reference"],
        source=row,
    )


def _build_file_result(row: SourceRow, plan: QueryPlan) -> SearchResultSchema:
    file = row["FileRecord"]
    page_number, snippet = find_page_snippet(file.pages, plan)
    return SearchResultSchema(
        id=str(file.id),
        type=SearchType.FILES,
        title=highlight_text(file.name, plan.highlight_patterns),
        snippet=snippet,
        page_number=page_number,
        occurred_at=file.created_at,
        load_id=file.load_id,
        load_reference=row["load_reference"],
        source=row,
        file=file,
    )


def _build_action_result(row: SourceRow, plan: QueryPlan) -> SearchResultSchema:
    action = row["OperatorAction"]
    return SearchResultSchema(
        id=str(action.id),
        type=SearchType.ACTIONS,
        title=highlight_text(action.summary, plan.highlight_patterns),
        occurred_at=action.created_at,
        load_id=action.load_id,
        load_reference=row["load_reference"],
        source=row,
        action=action,
    )


def _build_load_results(
    reader: Reader, load_ids: list[str], plan: QueryPlan
) -> Iterator[SearchResultSchema]:
    for load in list_load_summaries(reader, load_ids):
        details = DETAIL_SEPARATOR.join(list_load_details(load))
        yield SearchResultSchema(
            id=load.id,
            type=SearchType.LOADS,
            title=highlight_text(load.reference, plan.highlight_patterns),
            snippet=highlight_text(details, plan.highlight_patterns),
            occurred_at=load.updated_at,
            load_id=load.id,
            load_reference=load.reference,
            load=load,
        )
