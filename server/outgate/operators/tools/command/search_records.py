from textwrap import shorten

from sqlalchemy import select

from outgate.conversations.models import Conversation
from outgate.errors import InvalidRequestError
from outgate.extensions import db
from outgate.messages.models import AuthorKind, Message
from outgate.operators.catalog import SearchArguments
from outgate.operators.formatting import format_count, join_phrases
from outgate.operators.models import OperatorTurn
from outgate.operators.schemas import ActionCardSchema, ActionRowSchema, MessageLocationSchema
from outgate.operators.sharing import is_shareable_in
from outgate.operators.tools.cards import build_table
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import ToolError, ToolResult
from outgate.search import service
from outgate.search.models import SearchType
from outgate.search.schemas import MAX_QUERY_LENGTH, SearchQuery, SearchResultSchema

DEFAULT_TYPES = [SearchType.LOADS, SearchType.FILES, SearchType.MESSAGES]
RESULT_LIMIT = 50
MAX_SNIPPET_LENGTH = 70


def search_records(context: ToolContext, arguments: SearchArguments) -> ToolResult:
    query = arguments.query
    if len(query) > MAX_QUERY_LENGTH:
        raise ToolError(f"A search can have up to {MAX_QUERY_LENGTH} characters.", can_retry=False)
    search_types = [SearchType(arguments.record_type)] if arguments.record_type else DEFAULT_TYPES
    counts, rows = [], []
    for search_type in search_types:
        results, has_more = _find_shareable_results(context, query, search_type)
        if results:
            count = format_count(len(results), search_type.removesuffix("s"))
            counts.append(f"at least {count}" if has_more else count)
            rows += [_build_row(result) for result in results]
    return ToolResult(
        body=f'I found {join_phrases(counts) or "nothing that I can show here"} for "{query}".',
        summary=f'Searched for "{query}"',
        card=ActionCardSchema(
            title="Search results",
            table=build_table(["Result", "Found in"], rows, ends_with_number=False),
        ),
    )


def _find_shareable_results(
    context: ToolContext, query: str, search_type: SearchType
) -> tuple[list[SearchResultSchema], bool]:
    """Return the results, and whether the search stopped at RESULT_LIMIT."""
    if search_type == SearchType.FILES and context.find_load(query.upper()):
        # A load's files need not have its reference in their name or text.
        query = f'load:"{query}"'
    try:
        request = SearchQuery(q=query, type=search_type, limit=RESULT_LIMIT)
        page = service.search_records(context.asker, request)
    except InvalidRequestError as error:
        raise ToolError(f'I don\'t recognize a filter in "{query}".', can_retry=False) from error

    message_ids = [item.source.message_id for item in page.items if item.source]
    statement = (
        select(Message.id)
        .join(Conversation)
        .where(Message.id.in_(message_ids), is_shareable_in(context.conversation))
    )
    if search_type == SearchType.MESSAGES:
        # Requests to operators and their replies would match their own query.
        statement = statement.where(
            Message.author_kind != AuthorKind.OPERATOR,
            Message.pending_operator_ids == [],
            ~select(OperatorTurn).where(OperatorTurn.request_id == Message.id).exists(),
        )
    shareable_ids = set(db.session.scalars(statement))
    results = [
        item for item in page.items if not item.source or item.source.message_id in shareable_ids
    ]
    return results, page.next_cursor is not None


def _build_row(result: SearchResultSchema) -> ActionRowSchema:
    source, snippet = result.source, result.snippet
    return ActionRowSchema(
        cells=[result.title.text, source.conversation_name if source else "Loads"],
        detail=shorten(snippet.text, MAX_SNIPPET_LENGTH, placeholder="…") if snippet else None,
        load_id=None if source else result.load_id,
        message=MessageLocationSchema.model_validate(source) if source else None,
    )
